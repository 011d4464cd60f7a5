import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/app';
import { startCrashlyticsReporter } from '@/services/device/crashlytics-reporter';
import { createKeylessServices } from '@/services/device/keyless-services';
import { createMapboxView } from '@/services/device/mapbox-view';
import type { Services } from '@/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services: Services = {
  ...createKeylessServices(apiUrl.replace(/\/+$/, '')),
  crashReporter: startCrashlyticsReporter(),
  MapView: createMapboxView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
};

registerRootComponent(() => createElement(App, { services }));
