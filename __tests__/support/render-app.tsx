import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/app/app';
import type { User } from '@/store/api/account';
import { runOnFirstLaunch } from '@/store/device-settings';
import { endSession } from '@/store/session';
import { createUser, mockAccount } from './render';
import { createTestServices, TEST_TOKENS } from './test-services';

interface RenderAppOptions {
  me?: Partial<User>;
  isSignedIn?: boolean;
  /** The link that starts the app. */
  initialUrl?: string;
}

/** Starts the whole app, as after an earlier launch. */
export async function renderApp({ me, isSignedIn = true, initialUrl }: RenderAppOptions = {}) {
  const services = createTestServices(isSignedIn ? TEST_TOKENS : null);
  mockAccount(createUser(me));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl ?? null);
  await runOnFirstLaunch(async () => undefined);
  await renderAsync(<App services={services} />);
  return { services };
}

/** Ends the running app as a killed process would: its memory is lost and its disk is kept. */
export async function terminateApp(): Promise<void> {
  // The pending writes reach the disk first.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.unmountAsync();
  await endSession();
  await AsyncStorage.multiSet(storedEntries as [string, string][]);
}
