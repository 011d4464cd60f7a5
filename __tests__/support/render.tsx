import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Linking, View } from 'react-native';
import { AppProviders } from '@/app/app-providers';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { meQueryOptions, type User } from '@/store/api/account';
import { queryClient } from '@/store/query-client';
import { setCrashReporter } from '@/store/report-error';
import { useSessionStore } from '@/store/session';
import { mockApi } from './mock-api';
import { createTestServices, TEST_TOKENS } from './test-services';

// Retries and garbage collection would leave timers running after a test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    authSubject: 'subject-1',
    email: 'valeria@example.com',
    name: 'Valeria Ríos',
    role: 'partner',
    kycState: 'approved',
    kycRejectReason: null,
    partnerType: 'concierge',
    zone: 'Cancún',
    locale: 'en',
    isSuspended: false,
    teamId: null,
    teamName: null,
    isTeamOwner: false,
    teammatePercents: [],
    createdAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Answers the requests that every signed-in screen may make. */
export function mockAccount(user: User): void {
  mockApi.onGet('/me').reply(200, user);
  mockApi.onGet('/support').reply(200, { operatorName: 'Sacbé', supportPhone: '+529985550100' });
  jest.mocked(Linking.openURL).mockResolvedValue(true);
}

const Stack = createNativeStackNavigator();

interface RenderScreenOptions {
  params?: object;
  me?: Partial<User>;
  /** Routes that the screen navigates to; they render nothing. Read them with `getCurrentRoute`. */
  routeNames?: string[];
}

/** Renders one screen for a signed-in partner, pushed on an empty `Tabs` route. */
export async function renderScreen(
  screen: ComponentType<never>,
  { params, me, routeNames = [] }: RenderScreenOptions = {},
) {
  const services = createTestServices(TEST_TOKENS);
  const user = createUser(me);
  mockAccount(user);
  setCrashReporter(services.crashReporter);
  useSessionStore.setState({ tokens: TEST_TOKENS });
  queryClient.setQueryData(meQueryOptions.queryKey, user);

  render(
    <AppProviders services={services}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {[...new Set(['Tabs', ...routeNames])].map((name) => (
          <Stack.Screen key={name} name={name}>
            {() => <View />}
          </Stack.Screen>
        ))}
        <Stack.Screen
          name="ScreenUnderTest"
          component={screen as ComponentType}
          initialParams={params}
        />
      </Stack.Navigator>
    </AppProviders>,
  );
  await act(async () => navigationRef.navigate('ScreenUnderTest' as never));
  return { services };
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}
