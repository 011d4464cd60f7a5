import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@domain/locale';
import { i18n } from '@/i18n';

// These values belong to the device and survive a sign-out.
const LANGUAGE_KEY = 'device:language';
const INSTALLED_KEY = 'device:installed';

/** Overrides the phone's language from now on. */
export async function setLanguage(locale: Locale): Promise<void> {
  await i18n.changeLanguage(locale);
  await AsyncStorage.setItem(LANGUAGE_KEY, locale);
}

export async function restoreLanguage(): Promise<void> {
  const locale = await AsyncStorage.getItem(LANGUAGE_KEY);
  if (locale) await i18n.changeLanguage(locale);
}

/** Runs `action` on the first launch after an install. */
export async function runOnFirstLaunch(action: () => Promise<void>): Promise<void> {
  if (await AsyncStorage.getItem(INSTALLED_KEY)) return;
  await action();
  await AsyncStorage.setItem(INSTALLED_KEY, 'true');
}
