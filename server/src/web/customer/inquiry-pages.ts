import type { ApiError } from '../../errors.ts';
import { toApiError } from '../../http/handle-errors.ts';
import { inquiryText } from '../../i18n/inquiry.ts';
import { getCatalog } from '../../modules/catalog/catalog-cache.ts';
import { listPageProducts } from '../../modules/partner-pages/list-page-products.ts';
import { buildPagePath } from '../../modules/partner-pages/page-links.ts';
import { type InquiryForm, inquiryFormSchema } from '../../modules/partner-pages/parse-inquiry.ts';
import { submitInquiry } from '../../modules/partner-pages/submit-inquiry.ts';
import { describeInquiryForm } from './describe-inquiry-form.ts';
import type { PageContext } from './partner-pages.ts';
import { sendPublicPage } from './send-public-page.ts';

/** The form on a page of its own, where a failed submission's errors are in view at once. */
export async function sendInquiryPage(
  { dependencies, response, page, locale }: PageContext,
  failure?: { values: InquiryForm; error: ApiError },
) {
  const pageProducts = await listPageProducts(dependencies, page, locale);
  const { activeProductsById } = await getCatalog(dependencies);
  // A shared product need not be among those that the page lists.
  const chosenProduct = activeProductsById.get(failure?.values.productId ?? '');
  const products = [
    ...(chosenProduct ? [{ id: chosenProduct.id, name: chosenProduct.name[locale] }] : []),
    ...pageProducts.filter(({ id }) => id !== chosenProduct?.id),
  ];
  const form = describeInquiryForm(dependencies, { page, locale, products, ...failure });
  sendPublicPage(dependencies.config, response.status(failure?.error.status ?? 200), {
    template: 'inquiry',
    locale,
    title: form.title,
    page,
    data: { form },
  });
}

export async function receiveInquiry(context: PageContext) {
  const { dependencies, request, response, page, locale } = context;
  const form = inquiryFormSchema.parse(request.body ?? {});
  try {
    await submitInquiry(dependencies, { page, form, locale, ipAddress: request.ip });
    response.redirect(303, `${buildPagePath(page)}/sent?lang=${locale}`);
  } catch (error) {
    await sendInquiryPage(context, { values: form, error: toApiError(error, dependencies.logger) });
  }
}

export function sendConfirmationPage({ dependencies, response, page, locale }: PageContext) {
  const text = inquiryText[locale];
  sendPublicPage(dependencies.config, response, {
    template: 'inquiry-sent',
    locale,
    title: text.sentTitle,
    page,
    data: { message: text.sentMessage(page.displayName), stepsTitle: text.nextSteps },
  });
}
