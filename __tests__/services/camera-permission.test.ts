import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { requestCameraPermission } from '@/services/device/camera-permission';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));

it.each([
  { granted: true, canAskAgain: true },
  { granted: false, canAskAgain: true },
  { granted: false, canAskAgain: false },
])('returns $granted for granted $granted and canAskAgain $canAskAgain', async (response) => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(response as never);
  expect(await requestCameraPermission()).toBe(response.granted);
});
