import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { createPhoneParser } from '@domain/phone';

export const parsePhone = createPhoneParser(parsePhoneNumberFromString);

/** `+12125550123` is shown as `+1 212 555 0123`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
