import type { Request, Response } from 'express';
import QRCode from 'qrcode';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { publicPagesText } from '../../i18n/public-pages.ts';
import type { PublishedPage } from '../../modules/partner-pages/find-published-page.ts';
import { listPageProducts } from '../../modules/partner-pages/list-page-products.ts';
import { buildPageLinks } from '../../modules/partner-pages/page-links.ts';
import { describeInquiryForm } from './describe-inquiry-form.ts';
import { describeProductCard } from './describe-product.ts';
import { sendPublicPage } from './send-public-page.ts';

/** A request under /with/:slug whose page is published. */
export interface PageContext {
  dependencies: Dependencies;
  request: Request;
  response: Response;
  page: PublishedPage;
  locale: Locale;
}

export async function sendPartnerPage({ dependencies, response, page, locale }: PageContext) {
  const text = publicPagesText[locale];
  const title = text.pageTitle(page.displayName);
  const pageProducts = await listPageProducts(dependencies, page, locale);
  const products = pageProducts.map((product) => describeProductCard(product, locale, page.slug));
  const cover = pageProducts.find(({ photos }) => photos.length > 0)?.photos;
  sendPublicPage(dependencies.config, response, {
    template: 'partner',
    locale,
    title,
    preview: { title, description: text.pageIntro, imageUrl: cover?.[0]?.cardUrl },
    page,
    data: {
      products,
      // The product's first photo is on its card, right below.
      coverUrl: cover?.at(-1)?.heroUrl,
      form: describeInquiryForm(dependencies, { page, locale, products }),
    },
  });
}

/** The card itself is in both languages, because any passenger may pick it up. */
export async function sendCardPage({ dependencies, response, page, locale }: PageContext) {
  const { url } = buildPageLinks(dependencies.config, page);
  const qrSvg = await QRCode.toString(url, { type: 'svg', errorCorrectionLevel: 'Q', margin: 4 });
  sendPublicPage(dependencies.config, response, {
    template: 'qr-card',
    locale,
    title: publicPagesText[locale].cardTitle,
    stylesheets: ['qr-card.css'],
    page,
    data: {
      qrUrl: `data:image/svg+xml,${encodeURIComponent(qrSvg)}`,
      address: url.replace(/^https?:\/\//, ''),
      prompts: { en: publicPagesText.en.cardPrompt, es: publicPagesText.es.cardPrompt },
    },
  });
}
