import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { Locale } from '../../domain/locale.ts';
import { publicPagesText } from '../../i18n/public-pages.ts';
import type { PublishedPage } from '../../modules/partner-pages/find-published-page.ts';
import { buildPagePath } from '../../modules/partner-pages/page-links.ts';
import { type CustomerPage, sendCustomerPage } from './send-customer-page.ts';

/** All that a traveller may learn about the partner. */
function describePartner(page: PublishedPage, locale: Locale) {
  const [initial = ''] = page.displayName.match(/[\p{L}\p{N}]/u) ?? [];
  return {
    name: page.displayName,
    initial: initial.toUpperCase(),
    pageUrl: `${buildPagePath(page)}?lang=${locale}`,
  };
}

/** Sends a page that anyone may open. Its template also gets `text`, and `partner` from `page`. */
export function sendPublicPage(
  config: Config,
  response: Response,
  { page, data, ...customerPage }: CustomerPage & { page?: PublishedPage },
): void {
  const { locale } = customerPage;
  sendCustomerPage(config, response, {
    stylesheets: ['public.css'],
    scripts: ['public.js'],
    ...customerPage,
    data: {
      ...data,
      text: publicPagesText[locale],
      partner: page && describePartner(page, locale),
    },
  });
}
