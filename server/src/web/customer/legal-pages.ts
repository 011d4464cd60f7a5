import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../domain/date-format.ts';
import { PRIVACY_NOTICE_VERSION } from '../../domain/identity.ts';
import { accountDeletionText } from '../../i18n/legal/account-deletion.ts';
import { legalPageText, type LegalText } from '../../i18n/legal/legal-document.ts';
import { privacyNoticeText } from '../../i18n/legal/privacy-notice.ts';
import { TERMS_VERSION, termsText } from '../../i18n/legal/terms.ts';
import { getPageLocale, sendCustomerPage } from './send-customer-page.ts';

const LEGAL_PAGES: { path: string; text: LegalText; version?: string }[] = [
  { path: '/terms', text: termsText, version: TERMS_VERSION },
  { path: '/privacy', text: privacyNoticeText, version: PRIVACY_NOTICE_VERSION },
  { path: '/delete-account', text: accountDeletionText },
];

export function createLegalRouter({ config }: Dependencies): Router {
  const party = { operatorName: config.OPERATOR_NAME, operatorRfc: config.OPERATOR_RFC };
  const router = Router();
  for (const { path, text, version } of LEGAL_PAGES) {
    router.get(path, (request, response) => {
      const locale = getPageLocale(request);
      const pageText = legalPageText[locale];
      const { title, summary, sections } = text[locale](party);
      const links = LEGAL_PAGES.filter((page) => page.path !== path).map((page) => ({
        url: `${page.path}?lang=${locale}`,
        label: page.text[locale](party).title,
      }));
      sendCustomerPage(config, response, {
        template: 'legal',
        locale,
        title,
        stylesheets: ['legal.css'],
        data: {
          summary,
          sections,
          links,
          navigationLabel: pageText.navigation,
          versionLabel: version && pageText.version(formatDate(version, locale, 'long')),
        },
      });
    });
  }
  return router;
}
