import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/app/app';
import type { User } from '@/store/api/account';
import { runOnFirstLaunch } from '@/store/device-settings';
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
  render(<App services={services} />);
  return { services };
}
