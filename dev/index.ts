import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/app';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { createKeylessServices } from '@/services/device/keyless-services';
import type { Services } from '@/services/services';
import { createBrowserServices } from './browser-services';
import { DrawnMapView } from './drawn-map-view';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';

const services: Services = {
  ...(Platform.OS === 'web' ? createBrowserServices(apiUrl) : createKeylessServices(apiUrl)),
  crashReporter: { recordError: (error) => console.warn('Crash report:', error) },
  MapView: DrawnMapView,
};

// The screenshot specs open screens through this.
Object.assign(globalThis, { navigationRef });

registerRootComponent(() => createElement(App, { services }));
