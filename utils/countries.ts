import englishNames from 'i18n-iso-countries/langs/en.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';
import { type CountryCode, getCountries, getCountryCallingCode } from 'libphonenumber-js';
import type { Locale, Localized } from '@domain/locale';
import { FREQUENT_COUNTRIES } from '@domain/phone-input';
import { containsTerms, normalizeSearchText, splitSearchTerms } from '@domain/text';

export interface Country {
  code: CountryCode;
  name: string;
  /** With its plus sign. */
  callingCode: string;
}

/** Each country has one name or several, the usual one first. */
const NAMES: Localized<Record<string, string | string[]>> = {
  es: spanishNames.countries,
  en: englishNames.countries,
};

// prettier-ignore
const SPANISH_SPEAKING_COUNTRIES: CountryCode[] = [
  'AR', 'BO', 'CL', 'CO', 'CR', 'CU', 'DO', 'EC', 'ES', 'GQ', 'GT', 'HN', 'MX', 'NI', 'PA', 'PE', 'PR', 'PY', 'SV', 'UY', 'VE',
];

const listNames = (code: CountryCode, locale: Locale) => [NAMES[locale][code] ?? []].flat();

function getRank(code: CountryCode): number {
  const index = FREQUENT_COUNTRIES.findIndex((frequentCode) => frequentCode === code);
  return index === -1 ? FREQUENT_COUNTRIES.length : index;
}

/** Matches a name in either language, the ISO code or the calling code. Frequent countries come first. */
export function searchCountries(query: string, locale: Locale): Country[] {
  // Hermes creates a native collator for each `localeCompare` call.
  const collator = new Intl.Collator(locale);
  const terms = splitSearchTerms(query);
  return getCountries()
    .flatMap((code) => {
      const [name] = listNames(code, locale);
      const callingCode = `+${getCountryCallingCode(code)}`;
      const searchText = normalizeSearchText(
        [code, callingCode, ...listNames(code, 'es'), ...listNames(code, 'en')].join(' '),
      );
      return name && containsTerms(searchText, terms) ? [{ code, name, callingCode }] : [];
    })
    .sort(
      (left, right) =>
        getRank(left.code) - getRank(right.code) || collator.compare(left.name, right.name),
    );
}

export function getCountryLocale(code: CountryCode): Locale {
  return SPANISH_SPEAKING_COUNTRIES.includes(code) ? 'es' : 'en';
}
