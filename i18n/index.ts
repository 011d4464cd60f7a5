import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { DEFAULT_LOCALE, isLocale, type Locale } from '@domain/locale';
import en from './en.json';
import es from './es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

function getDeviceLocale(): Locale {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLocale) ?? DEFAULT_LOCALE
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { es: { translation: es }, en: { translation: en satisfies typeof es } },
  lng: getDeviceLocale(),
  fallbackLng: DEFAULT_LOCALE,
  initAsync: false,
  // React Native renders text, never markup; and a name that contains `{{` must stay text.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function getLocale(): Locale {
  return isLocale(i18n.language) ? i18n.language : DEFAULT_LOCALE;
}
