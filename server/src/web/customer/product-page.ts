import type { RequestHandler } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { publicPagesText } from '../../i18n/public-pages.ts';
import { getCatalog } from '../../modules/catalog/catalog-cache.ts';
import { localizeProduct } from '../../modules/catalog/product-views.ts';
import { findPublishedPage } from '../../modules/partner-pages/find-published-page.ts';
import { describeInquiryForm } from './describe-inquiry-form.ts';
import { describeProduct } from './describe-product.ts';
import { getPageLocale } from './send-customer-page.ts';
import { sendPublicPage } from './send-public-page.ts';

/** `?partner=<slug>` adds the inquiry form, while that partner's page is published. */
export function createProductPageHandler(
  dependencies: Dependencies,
): RequestHandler<{ productId: string }> {
  const { db, config } = dependencies;
  return async (request, response) => {
    const locale = getPageLocale(request);
    const text = publicPagesText[locale];
    const slug = request.query.partner;
    const page = typeof slug === 'string' ? await findPublishedPage(db, slug) : undefined;
    const { activeProductsById } = await getCatalog(dependencies);
    const activeProduct = activeProductsById.get(request.params.productId.toLowerCase());
    if (!activeProduct) {
      const { title, message } = text.productUnavailable;
      const data = { message, iconName: 'boat' };
      sendPublicPage(config, response.status(404), {
        template: 'unavailable',
        locale,
        title,
        page,
        data,
      });
      return;
    }

    const product = describeProduct(localizeProduct(activeProduct, locale), locale);
    const values = { productId: product.id };
    sendPublicPage(config, response, {
      template: 'product',
      locale,
      title: product.name,
      preview: {
        title: product.name,
        description: `${product.price} ${text.perAdult} · ${product.facts}`,
        imageUrl: product.photoUrl,
      },
      page,
      data: { product, form: page && describeInquiryForm(dependencies, { page, locale, values }) },
    });
  };
}
