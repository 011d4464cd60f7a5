import type { ParseResult } from './input.ts';
import { normalizeIdentifier } from './text.ts';

const RFC_PATTERN = /^[A-ZÑ&]{3,4}\d{2}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])[A-Z\d]{3}$/;

/** SAT's placeholders for the general public and for foreigners identify no taxpayer. */
const GENERIC_RFCS = ['XAXX010101000', 'XEXX010101000'];

/** The RFC rules that need no package. The check digit is ignored: issued RFCs can fail it. */
export function parseRfcFormat(input: string): ParseResult {
  const rfc = normalizeIdentifier(input);
  if (rfc === '') return { errorCode: 'required' };
  if (GENERIC_RFCS.includes(rfc)) return { errorCode: 'generic_rfc' };
  return RFC_PATTERN.test(rfc) ? { value: rfc } : { errorCode: 'invalid_rfc' };
}
