import {
  type CountryCode,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { createPhoneParser, normalizePhoneInput } from '@domain/phone';
import { createPhoneInputParser, hasAmbiguousPrefix } from '@domain/phone-input';

/** What the phone field holds. `text` may itself start with a country code, which then wins. */
export interface PhoneInput {
  country: CountryCode | null;
  text: string;
}

const parseInternationalPhone = createPhoneParser(parsePhoneNumberFromString);

/** `+12125550123` is shown as `+1 212 555 0123`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export const parsePhoneInput = createPhoneInputParser<CountryCode>({
  getCountryCallingCode,
  parsePhoneNumberFromString,
});

/** Moves the country code of a complete international number from `text` to the selector. */
export function toPhoneInput(text: string, country: CountryCode | null = null): PhoneInput {
  if (country && hasAmbiguousPrefix(text)) return { country, text };
  const result = parseInternationalPhone(text);
  const phoneNumber = 'value' in result ? parsePhoneNumberFromString(result.value) : undefined;
  if (phoneNumber?.country) {
    return {
      country: phoneNumber.country,
      text: phoneNumber.formatInternational().replace(/^\S+ /, ''),
    };
  }
  return { country: normalizePhoneInput(text).startsWith('+') ? null : country, text };
}
