import type { ExpoConfig } from 'expo/config';

const BUNDLE_IDENTIFIER = 'mx.sacbe.partners';
const BRAND_COLOR = '#035DF9';

const config: ExpoConfig = {
  name: 'Sacbé',
  slug: 'sacbe',
  scheme: 'sacbe',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist',
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
};

export default config;
