import { Share } from 'react-native';
import type { Services } from '../services';
import { requestCameraPermission } from './camera-permission';
import { createConnectivitySubscriber } from './connectivity';
import { NativeDatePicker } from './native-date-picker';
import { deletePickedPhotos } from './picked-photos';
import { secureTokenStorage } from './secure-token-storage';

/** The device services that need none of the operator's vendor keys. */
export function createKeylessServices(apiUrl: string): Omit<Services, 'crashReporter' | 'MapView'> {
  return {
    apiUrl,
    tokenStorage: secureTokenStorage,
    DatePicker: NativeDatePicker,
    requestCameraPermission,
    deletePickedPhotos,
    subscribeToConnectivity: createConnectivitySubscriber(apiUrl),
    async shareText(message) {
      await Share.share({ message });
    },
    async createUploadPart(uri, fileName) {
      // React Native's FormData streams the file that such an object names; its types expect a Blob.
      return { uri, name: fileName, type: 'image/jpeg' } as unknown as Blob;
    },
  };
}
