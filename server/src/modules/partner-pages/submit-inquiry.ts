import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { ApiError } from '../../errors.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { inquiryText } from '../../i18n/inquiry.ts';
import { getCatalog } from '../catalog/catalog-cache.ts';
import { createLead } from '../leads/create-lead.ts';
import type { PublishedPage } from './find-published-page.ts';
import { type InquiryForm, parseInquiry } from './parse-inquiry.ts';
import { recordRepeatInquiry } from './record-repeat-inquiry.ts';

/** The guests of one hotel share an IP address. */
export const ADDRESS_RATE_LIMIT = {
  name: 'inquiry_address',
  maxRequestCount: 20,
  windowMinutes: 60,
};
export const PARTNER_RATE_LIMIT = {
  name: 'inquiry_partner',
  maxRequestCount: 100,
  windowMinutes: 60,
};

interface InquiryRequest {
  page: PublishedPage;
  form: InquiryForm;
  /** The language in which the traveller reads the page. */
  locale: Locale;
  ipAddress?: string;
}

/** Makes the traveller a lead of the page's partner. The caller cannot tell whether they were one. */
export async function submitInquiry(
  dependencies: Dependencies,
  { page: { partner }, form, locale, ipAddress }: InquiryRequest,
): Promise<void> {
  const { activeProductsById } = await getCatalog(dependencies);
  const { product, ...fields } = parseInquiry(
    form,
    activeProductsById,
    dependencies.clock.getTime(),
  );
  // The address comes first, so that one sender cannot use up the partner's allowance.
  await consumeRateLimit(dependencies, ADDRESS_RATE_LIMIT, ipAddress);
  await consumeRateLimit(dependencies, PARTNER_RATE_LIMIT, partner.id);

  const interest = product?.name[partner.locale] ?? inquiryText[partner.locale].generalInterest;
  const inquiry = { ...fields, assignedTo: partner.id, locale, interest };
  try {
    await createLead(dependencies, inquiry, { source: 'partner_page', productId: product?.id });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'duplicate_lead')) throw error;
    const leadId = String(error.extra.details?.leadId);
    await recordRepeatInquiry(dependencies, { leadId, inquiry, partnerLocale: partner.locale });
  }
}
