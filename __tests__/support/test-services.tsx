import { onlineManager } from '@tanstack/react-query';
import { TextInput, View } from 'react-native';
import type { DatePickerProps, MapViewProps, Services, Tokens } from '@/services/services';

export const TEST_TOKENS = { sessionToken: 'session-token', refreshToken: 'refresh-token' };

/** Choose a value with `fireEvent.changeText(screen.getByTestId('picker-input'), '2027-01-20')`. */
function TestDatePicker({ onSelect, onClose }: DatePickerProps) {
  const chooseValue = (value: string) => {
    onSelect(value);
    onClose();
  };
  return <TextInput testID="picker-input" onChangeText={chooseValue} />;
}

/** Fail it with `fireEvent(screen.getByTestId('map'), 'error')`. */
function TestMapView(_props: MapViewProps) {
  return <View testID="map" />;
}

export function createTestServices(initialTokens: Tokens | null = null) {
  let tokens = initialTokens;
  return {
    apiUrl: 'https://api.sacbe.test',
    tokenStorage: {
      read: async () => tokens,
      write: async (newTokens: Tokens) => void (tokens = newTokens),
      clear: async () => void (tokens = null),
    },
    crashReporter: { recordError: jest.fn() },
    MapView: TestMapView,
    DatePicker: TestDatePicker,
    shareText: jest.fn(async (_message: string) => undefined),
    requestCameraPermission: jest.fn(async () => true),
    createUploadPart: jest.fn(async (uri: string) => new Blob([uri])),
    deletePickedPhotos: jest.fn(async () => undefined),
    subscribeToConnectivity(listener: (isOnline: boolean) => void) {
      listener(onlineManager.isOnline());
      return () => undefined;
    },
  } satisfies Services;
}
