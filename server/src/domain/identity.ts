import type { ParseResult } from './input.ts';
import { normalizeIdentifier } from './text.ts';

/** Recorded with each consent. Change it whenever the notice's text changes. */
export const PRIVACY_NOTICE_VERSION = '2027-01-10';

const CURP_LENGTH = 18;
export const MINIMUM_AGE = 18;

const CURP_PATTERN = /^[A-Z]{4}\d{6}[HMX][A-Z]{5}[A-Z\d]\d$/;

/** The CURP rules that need no package; the server also checks the state and the check digit. */
export function parseCurpFormat(input: string): ParseResult {
  const curp = normalizeIdentifier(input);
  if (curp === '') return { errorCode: 'required' };
  if (curp.length !== CURP_LENGTH) return { errorCode: 'curp_length' };
  return CURP_PATTERN.test(curp) ? { value: curp } : { errorCode: 'invalid_curp' };
}

/** The 17th character is a digit for births before 2000 and a letter from then on. */
export function getCurpBirthDate(curp: string): string {
  const century = /\d/.test(curp.charAt(16)) ? '19' : '20';
  return `${century}${curp.slice(4, 6)}-${curp.slice(6, 8)}-${curp.slice(8, 10)}`;
}

/** The birth date of the youngest person who is of age on `today`. */
export function getLatestBirthDate(today: string): string {
  const monthAndDay = today.slice(5) === '02-29' ? '02-28' : today.slice(5);
  return `${Number(today.slice(0, 4)) - MINIMUM_AGE}-${monthAndDay}`;
}
