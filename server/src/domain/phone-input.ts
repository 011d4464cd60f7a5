import type { ParseResult } from './input.ts';
import { createPhoneParser } from './phone.ts';

/** Where most of Cancún's visitors come from. Country selectors list them first. */
// prettier-ignore
export const FREQUENT_COUNTRIES = ['US', 'MX', 'CA', 'GB', 'AR', 'CO', 'ES', 'BR', 'FR', 'DE'] as const;

/** The functions of libphonenumber-js that the parser needs; domain/ imports no package. */
interface PhoneLibrary<Country> {
  getCountryCallingCode(country: Country): string;
  parsePhoneNumberFromString(
    text: string,
    country?: Country,
  ): { number: string; isValid(): boolean } | undefined;
}

/** `011` is North America's exit code, but also starts the national numbers of São Paulo, for one. */
export function hasAmbiguousPrefix(text: string): boolean {
  return /^[^\d+]*011/.test(text);
}

/** Parses a country selector and a number to E.164. A country code in `text` wins over `country`. */
export function createPhoneInputParser<Country>(library: PhoneLibrary<Country>) {
  const parseInternationalPhone = createPhoneParser(library.parsePhoneNumberFromString);

  return ({ country, text }: { country: Country | null; text: string }): ParseResult => {
    const result = parseInternationalPhone(text);
    if (!country || ('errorCode' in result && result.errorCode === 'required')) return result;
    // The first form drops Mexico's retired prefixes; the second allows a repeated country code.
    const nationalForms = [
      `+${library.getCountryCallingCode(country)}${text}`,
      library.parsePhoneNumberFromString(text, country)?.number ?? '',
    ];
    const forms = hasAmbiguousPrefix(text) ? [...nationalForms, text] : [text, ...nationalForms];
    const validResult = forms.map(parseInternationalPhone).find((form) => 'value' in form);
    return validResult ?? { errorCode: 'invalid_phone' };
  };
}
