import NetInfo from '@react-native-community/netinfo';
import { recordError } from '@react-native-firebase/crashlytics';
import { AppState, Share } from 'react-native';
import { startCrashlyticsReporter } from '@/services/device/crashlytics-reporter';
import { createKeylessServices } from '@/services/device/keyless-services';
import { TEST_TOKENS } from '../support/test-services';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

const createServices = () => createKeylessServices('https://api.sacbe.test');

describe('token storage', () => {
  it('returns the tokens that it stored', async () => {
    const { tokenStorage } = createServices();
    await tokenStorage.write(TEST_TOKENS);
    expect(await tokenStorage.read()).toEqual(TEST_TOKENS);
  });

  it('returns null after it was cleared', async () => {
    const { tokenStorage } = createServices();
    await tokenStorage.write(TEST_TOKENS);
    await tokenStorage.clear();
    expect(await tokenStorage.read()).toBeNull();
  });
});

describe('connectivity', () => {
  it('probes our own server', () => {
    createServices();
    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.sacbe.test/health' }),
    );
  });

  it.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as online: %s', (state, expected) => {
    const listener = jest.fn();
    createServices().subscribeToConnectivity(listener);
    NetInfo.addEventListener.mock.calls[0][0](state);
    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('probes again when the app returns to the foreground', () => {
    createServices().subscribeToConnectivity(jest.fn());
    const [, changeAppState] = AppState.addEventListener.mock.lastCall;
    changeAppState('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('sharing and uploads', () => {
  it('passes the message to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await createServices().shareText('Hello');
    expect(share).toHaveBeenCalledWith({ message: 'Hello' });
  });

  it("describes a file as React Native's FormData expects", async () => {
    const part = await createServices().createUploadPart('file:///selfie.jpg', 'selfie.jpg');
    expect(part).toEqual({ uri: 'file:///selfie.jpg', name: 'selfie.jpg', type: 'image/jpeg' });
  });
});

describe('the crash reporter', () => {
  it('records the error in Crashlytics', () => {
    const error = new Error('Failure');
    startCrashlyticsReporter().recordError(error);
    expect(recordError).toHaveBeenCalledWith('crashlytics', error);
  });

  it('masks an uncaught error before the handler of Crashlytics receives it', () => {
    const handleUncaughtError = jest.fn();
    ErrorUtils.setGlobalHandler(handleUncaughtError);
    startCrashlyticsReporter();
    ErrorUtils.getGlobalHandler()(new Error('Cannot read emily@example.com'), true);
    expect(handleUncaughtError).toHaveBeenCalledWith(new Error('Cannot read [masked]'), true);
  });
});
