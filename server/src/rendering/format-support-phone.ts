import { parsePhoneNumberWithError } from 'libphonenumber-js';
import type { Config } from '../config.ts';

/** `+529985550100` is shown as `+52 998 555 0100`. */
export function formatSupportPhone(config: Config): string {
  return parsePhoneNumberWithError(config.SUPPORT_PHONE).formatInternational();
}
