import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

/** `BUILD_PROFILE` selects one. Their identifiers differ, so both can be installed on one phone. */
const BUILD_PROFILES = {
  store: { name: 'Sacbé', bundleIdentifier: 'mx.sacbe.partners' },
  development: { name: 'Sacbé Dev', bundleIdentifier: 'mx.sacbe.partners.dev' },
};

const BRAND_COLOR = '#035DF9';
/** Android's default of 6 MB would not hold a catalog of 2,000 products. */
const ASYNC_STORAGE_MEGABYTES = '50';

const PERMISSION_TEXTS = {
  es: {
    NSCameraUsageDescription:
      'Usamos la cámara para fotografiar tu identificación y tomar tu selfie.',
    NSPhotoLibraryUsageDescription: 'Usamos las fotos que elijas para verificar tu identidad.',
  },
  en: {
    NSCameraUsageDescription: 'We use the camera to photograph your ID and take your selfie.',
    NSPhotoLibraryUsageDescription: 'We use the photos that you choose to verify your identity.',
  },
};

function getBuildProfile(name = 'store') {
  if (name !== 'store' && name !== 'development') {
    throw new Error(`BUILD_PROFILE must be store or development, received ${name}`);
  }
  return BUILD_PROFILES[name];
}

const profile = getBuildProfile(process.env.BUILD_PROFILE);
const buildNumber = process.env.BUILD_NUMBER ?? '1';

const config: ExpoConfig = {
  name: profile.name,
  slug: 'sacbe',
  scheme: 'sacbe',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: { es: { ios: PERMISSION_TEXTS.es }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: profile.bundleIdentifier,
    buildNumber,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: profile.bundleIdentifier,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
    // The offline cache holds customers' contact data, which must stay on this phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries and Expo's template declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.es.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.es.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: { colorAccent: { light: BRAND_COLOR } },
          timePicker: { numbersSelectorColor: { light: BRAND_COLOR } },
        },
      },
    ],
    '@rnmapbox/maps',
    // Firebase's Swift packages cannot be linked into static frameworks, so it comes from CocoaPods.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
  ],
};

export default withGradleProperties(config, (modConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const otherItems = modConfig.modResults.filter(
    (item) => item.type !== 'property' || item.key !== key,
  );
  modConfig.modResults = [...otherItems, { type: 'property', key, value: ASYNC_STORAGE_MEGABYTES }];
  return modConfig;
});
