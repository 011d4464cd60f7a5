import type { Request } from 'express';
import { DEFAULT_LOCALE, isLocale, type Locale, LOCALES } from '../domain/locale.ts';

export function getRequestLocale(request: Request): Locale {
  const language = request.acceptsLanguages(...LOCALES);
  return isLocale(language) ? language : DEFAULT_LOCALE;
}
