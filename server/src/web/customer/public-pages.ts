import express, { type RequestHandler, Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { publicPagesText } from '../../i18n/public-pages.ts';
import { findPublishedPage } from '../../modules/partner-pages/find-published-page.ts';
import { receiveInquiry, sendConfirmationPage, sendInquiryPage } from './inquiry-pages.ts';
import { type PageContext, sendCardPage, sendPartnerPage } from './partner-pages.ts';
import { createProductPageHandler } from './product-page.ts';
import { getPageLocale } from './send-customer-page.ts';
import { sendPublicPage } from './send-public-page.ts';

const parseForm = express.urlencoded({ limit: '16kb' });

export function createPublicRouter(dependencies: Dependencies): Router {
  /** An unknown slug and a page that is off or suspended get the same answer. */
  function requirePage(
    handle: (context: PageContext) => void | Promise<void>,
  ): RequestHandler<{ slug: string }> {
    return async (request, response) => {
      const locale = getPageLocale(request);
      const page = await findPublishedPage(dependencies.db, request.params.slug);
      if (page) return handle({ dependencies, request, response, page, locale });
      const { title, message } = publicPagesText[locale].pageUnavailable;
      sendPublicPage(dependencies.config, response.status(404), {
        template: 'unavailable',
        locale,
        title,
        data: { message, iconName: 'moon' },
      });
    };
  }

  return Router()
    .get('/p/:productId', createProductPageHandler(dependencies))
    .get('/with/:slug', requirePage(sendPartnerPage))
    .get('/with/:slug/card', requirePage(sendCardPage))
    .get('/with/:slug/ask', requirePage(sendInquiryPage))
    .post('/with/:slug/ask', parseForm, requirePage(receiveInquiry))
    .get('/with/:slug/sent', requirePage(sendConfirmationPage));
}
