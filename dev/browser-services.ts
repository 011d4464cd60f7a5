import * as Clipboard from 'expo-clipboard';
import type { Services } from '@/services/services';
import { showToast } from '@/utils/toast';
import { BrowserDatePicker } from './browser-date-picker';

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices(
  defaultApiUrl: string,
): Omit<Services, 'crashReporter' | 'MapView'> {
  return {
    // Each end-to-end test points the one preview at its own server.
    apiUrl: localStorage.getItem('preview:apiUrl') ?? defaultApiUrl,
    tokenStorage: {
      read: async () => JSON.parse(localStorage.getItem('preview:tokens') ?? 'null'),
      write: async (tokens) => localStorage.setItem('preview:tokens', JSON.stringify(tokens)),
      clear: async () => localStorage.removeItem('preview:tokens'),
    },
    DatePicker: BrowserDatePicker,
    async shareText(message) {
      await Clipboard.setStringAsync(message);
      showToast({ title: 'Share sheet (copied instead)', message });
    },
    // The picker's file input needs no permission, so only a camera that is blocked counts.
    requestCameraPermission: async () =>
      (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
    createUploadPart: async (uri, fileName) =>
      new File([await (await fetch(uri)).blob()], fileName, { type: 'image/jpeg' }),
    // A browser keeps the picked photos in memory only.
    deletePickedPhotos: async () => undefined,
    subscribeToConnectivity(listener) {
      // The end-to-end tests' airplane mode must outlast a reload, which a browser's own does not allow.
      const reportConnectivity = () =>
        listener(navigator.onLine && sessionStorage.getItem('preview:isOffline') !== 'true');
      const controller = new AbortController();
      window.addEventListener('online', reportConnectivity, controller);
      window.addEventListener('offline', reportConnectivity, controller);
      reportConnectivity();
      return () => controller.abort();
    },
  };
}
