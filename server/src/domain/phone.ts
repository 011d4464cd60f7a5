import type { Parser } from './input.ts';
import { normalizeLine } from './text.ts';

/** The signature of libphonenumber-js's `parsePhoneNumberFromString`; domain/ imports no package. */
type ParsePhoneNumber = (text: string) => { number: string; isValid(): boolean } | undefined;

/**
 * Reduces a typed or pasted number to its digits and plus sign. The `00` and `011` exit codes
 * become `+`, and the prefixes that Mexico retired in 2019 (1, 01, 044, 045) are dropped.
 */
export function normalizePhoneInput(input: string): string {
  return normalizeLine(input)
    .replace(/^tel:/i, '')
    .replace(/[\s().\-/\u2010-\u2015]/g, '')
    .replace(/^(00|011)/, '+')
    .replace(/^\+52(?:1|01|044|045)(\d{10})$/, '+52$1');
}

/** The returned parser yields E.164 and never assumes a country. */
export function createPhoneParser(parsePhoneNumber: ParsePhoneNumber): Parser {
  return (input) => {
    const text = normalizePhoneInput(input);
    if (text === '') return { errorCode: 'required' };
    if (/^\d+$/.test(text)) return { errorCode: 'missing_country_code' };
    const phoneNumber = /^\+\d+$/.test(text) ? parsePhoneNumber(text) : undefined;
    return phoneNumber?.isValid() ? { value: phoneNumber.number } : { errorCode: 'invalid_phone' };
  };
}

/** A WhatsApp link to the E.164 number `phone`, with `text` prefilled. */
export function buildWhatsAppUrl(phone: string, text: string): string {
  return `https://wa.me/${phone.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`;
}
