import type { Request, Response } from 'express';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { DAY_MS, toCancunDate } from '../../domain/calendar.ts';
import { isLocale } from '../../domain/locale.ts';
import { consoleText } from '../../i18n/console/console-text.ts';
import { getPageLocale } from '../customer/send-customer-page.ts';
import { readCookie, setCookie } from './cookies.ts';
import type { BaseContext } from './define-page.ts';
import { createFormatter } from './formatter.ts';

const LOCALE_COOKIE_LIFETIME_MS = 365 * DAY_MS;

export type RequestContext = BaseContext & { operator?: Operator };

/** The language is `?lang=`, which a cookie then remembers, or else the browser's. */
export function createContext(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): RequestContext {
  const savedLocale = readCookie(request, 'sacbe_locale');
  const locale = getPageLocale(request, isLocale(savedLocale) ? savedLocale : undefined);
  if (isLocale(request.query.lang)) {
    setCookie({ dependencies, response }, 'sacbe_locale', locale, LOCALE_COOKIE_LIFETIME_MS);
  }
  const today = toCancunDate(dependencies.clock.getTime());
  const format = createFormatter(locale, today);
  return { dependencies, locale, text: consoleText[locale], format, today, request, response };
}
