import { type ComponentType, createContext, useContext } from 'react';

export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

/** A view-only map that fills its parent. */
export interface MapViewProps {
  lat: number;
  lng: number;
  /** Called when the map cannot be shown; the caller then shows the address alone. */
  onError(): void;
}

/** Opens when it mounts. Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onSelect(value: string): void;
  /** Called last, with or without a selection; the caller then unmounts the picker. */
  onClose(): void;
}

/** What the app needs from the device. An entry point hands in the implementations. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Opens the system share sheet. */
  shareText(message: string): Promise<void>;
  /** Shows the system's prompt if it may still ask. Resolves to whether the camera is allowed. */
  requestCameraPermission(): Promise<boolean>;
  /** Turns a local JPEG into a value for `FormData.append`. */
  createUploadPart(uri: string, fileName: string): Promise<Blob>;
  /** Deletes the app's copies of every photo that was taken or chosen. */
  deletePickedPhotos(): Promise<void>;
  /** Calls `listener` now and on each change. Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
