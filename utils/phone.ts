import {
  type CountryCode,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import type { ParseResult } from '@domain/input';
import { createPhoneParser, normalizePhoneInput } from '@domain/phone';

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

export function parsePhoneInput({ country, text }: PhoneInput): ParseResult {
  const result = parseInternationalPhone(text);
  if ('value' in result || !country || result.errorCode === 'required') return result;
  // The first form drops Mexico's retired prefixes; the second allows a repeated country code.
  const candidates = [
    `+${getCountryCallingCode(country)}${text}`,
    parsePhoneNumberFromString(text, country)?.number ?? '',
  ];
  return (
    candidates.map(parseInternationalPhone).find((candidate) => 'value' in candidate) ?? {
      errorCode: 'invalid_phone',
    }
  );
}

/** Moves the country code of a complete international number from `text` to the selector. */
export function toPhoneInput(text: string, country: CountryCode | null = null): PhoneInput {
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
