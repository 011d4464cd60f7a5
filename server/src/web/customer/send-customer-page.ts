import type { Request, Response } from 'express';
import type { Config } from '../../config.ts';
import { isLocale, type Locale } from '../../domain/locale.ts';
import { buildWhatsAppUrl } from '../../domain/phone.ts';
import { getRequestLocale } from '../../http/request-locale.ts';
import { customerLayoutText } from '../../i18n/customer-layout.ts';
import { formatSupportPhone } from '../../rendering/format-support-phone.ts';
import { renderTemplate } from '../../rendering/render-template.ts';
import { setPageHeaders } from '../page-headers.ts';

export interface CustomerPage {
  /** A file in templates/customer. */
  template: string;
  locale: Locale;
  title: string;
  /** What a messaging app shows for the link. It skips an image as large as a photo's hero size. */
  preview?: { title: string; description: string; imageUrl?: string };
  stylesheets?: string[];
  scripts?: string[];
  frameSource?: string;
  /** The template's own values. */
  data?: object;
}

/** `?lang=` wins over `defaultLocale`, which is the browser's language unless given. */
export function getPageLocale(request: Request, defaultLocale = getRequestLocale(request)): Locale {
  return isLocale(request.query.lang) ? request.query.lang : defaultLocale;
}

export function sendCustomerPage(
  config: Config,
  response: Response,
  { data, ...page }: CustomerPage,
): void {
  const layoutText = customerLayoutText[page.locale];
  const otherLocale = page.locale === 'es' ? 'en' : 'es';
  const otherLocaleQuery = new URLSearchParams(response.req.originalUrl.split('?')[1]);
  otherLocaleQuery.set('lang', otherLocale);

  setPageHeaders(response, page.frameSource);
  response.send(
    renderTemplate(`customer/${page.template}`, {
      ...page,
      layoutText,
      otherLocale,
      otherLocaleUrl: `?${otherLocaleQuery}`,
      operatorName: config.OPERATOR_NAME,
      supportPhone: formatSupportPhone(config),
      supportUrl: buildWhatsAppUrl(config.SUPPORT_PHONE, layoutText.supportGreeting),
      ...data,
    }),
  );
}
