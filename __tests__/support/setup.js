import './disable-animations';
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { i18n } from '@/i18n';
import { endSession } from '@/store/session';
import { FakeWebSocket } from './fake-web-socket';
import { mockApi } from './mock-api';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

// FlashList renders only what it can measure, and Jest has no layout. This is the measurement part
// of the library's jestSetup.js, whose other part names an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasure(2000),
    measureFirstChildLayout: createMeasure(0),
    measureItemLayout: createMeasure(100),
  };
});

// FlashList sets state in the frame after its first layout, which can fall between a test's awaits.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () => {
  const { act } = require('@testing-library/react-native');
  const { useCallback } = require('react');
  const hooks = jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks',
  );
  return {
    ...hooks,
    useUnmountAwareAnimationFrame() {
      const { requestAnimationFrame } = hooks.useUnmountAwareAnimationFrame();
      const requestFrameInAct = useCallback(
        (callback) => requestAnimationFrame((timestamp) => act(() => callback(timestamp))),
        [requestAnimationFrame],
      );
      return { requestAnimationFrame: requestFrameInAct };
    },
  };
});

// The scroll view looks up its native node, and the backdrop follows a layout; Jest has neither.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetBackdrop: () => null,
  BottomSheetScrollView: require('react-native').ScrollView,
}));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));
global.WebSocket = FakeWebSocket;

beforeEach(async () => {
  jest.clearAllMocks();
  mockApi.reset();
  FakeWebSocket.instances = [];
  onlineManager.setOnline(true);
  await endSession();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
