import { type CountryCode, getCountries, getCountryCallingCode } from 'libphonenumber-js';
import type { Dependencies } from '../../dependencies.ts';
import { MAX_LEAD_PARTY_SIZE } from '../../domain/lead.ts';
import { type Locale, mapLocales } from '../../domain/locale.ts';
import { getInquiryWindow } from '../../domain/partner-page.ts';
import { FREQUENT_COUNTRIES } from '../../domain/phone-input.ts';
import type { ApiError } from '../../errors.ts';
import { inquiryText } from '../../i18n/inquiry.ts';
import type { PublishedPage } from '../../modules/partner-pages/find-published-page.ts';
import { buildPagePath } from '../../modules/partner-pages/page-links.ts';
import type { InquiryForm } from '../../modules/partner-pages/parse-inquiry.ts';

const DEFAULT_PARTY_SIZE = '2';

const COUNTRY_GROUPS = mapLocales((locale) => {
  const text = inquiryText[locale];
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  const toOption = (code: CountryCode) => ({
    code,
    label: `${countryNames.of(code)} (+${getCountryCallingCode(code)})`,
  });
  const allOptions = getCountries()
    .map(toOption)
    .sort((first, second) => first.label.localeCompare(second.label, locale));
  return [
    { label: text.frequentCountries, options: FREQUENT_COUNTRIES.map(toOption) },
    { label: text.allCountries, options: allOptions },
  ];
});

function describeFailure(error: ApiError, locale: Locale) {
  const text = inquiryText[locale];
  const { fieldErrors } = error.extra;
  if (!fieldErrors) return { alert: error.status === 429 ? text.rateLimited : text.failed };
  const invalidFields = fieldErrors.map(({ path, code }) =>
    code === 'missing_country_code' ? 'country' : path,
  );
  return { alert: text.invalidForm, invalidFields };
}

interface InquiryFormOptions {
  page: PublishedPage;
  locale: Locale;
  values?: Partial<InquiryForm>;
  /** The options of the product selector. Without them the form asks about `values.productId`. */
  products?: { id: string; name: string }[];
  /** Why the submission of `values` failed. */
  error?: ApiError;
}

/** The values of templates/customer/inquiry-form.eta. */
export function describeInquiryForm(
  { config, clock }: Dependencies,
  { page, locale, values, products, error }: InquiryFormOptions,
) {
  const text = inquiryText[locale];
  return {
    text,
    title: text.title(page.displayName),
    consentLabel: text.consent(page.displayName, config.OPERATOR_NAME),
    action: `${buildPagePath(page)}/ask?lang=${locale}`,
    privacyUrl: `/privacy?lang=${locale}`,
    values: { partySize: DEFAULT_PARTY_SIZE, ...values },
    products,
    countryGroups: COUNTRY_GROUPS[locale],
    dateWindow: getInquiryWindow(clock.getTime()),
    maxPartySize: MAX_LEAD_PARTY_SIZE,
    ...(error && describeFailure(error, locale)),
  };
}
