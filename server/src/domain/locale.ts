export const LOCALES = ['es', 'en'] as const;
export type Locale = (typeof LOCALES)[number];
export type Localized<Value = string> = Record<Locale, Value>;

export const DEFAULT_LOCALE: Locale = 'es';

export function isLocale(value: unknown): value is Locale {
  return LOCALES.some((locale) => locale === value);
}

/** Calls `createValue` once for each locale. */
export function mapLocales<Value>(createValue: (locale: Locale) => Value): Localized<Value> {
  return { es: createValue('es'), en: createValue('en') };
}
