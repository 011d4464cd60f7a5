import { requestCameraPermissionsAsync } from 'expo-image-picker';

export async function requestCameraPermission(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}
