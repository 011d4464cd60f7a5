import type { ParseResult } from './input.ts';
import { normalizeIdentifier } from './text.ts';

const CLABE_LENGTH = 18;
export const BANK_CODE_LENGTH = 3;

const CARD_NUMBER_LENGTH = 16;
const DIGIT_WEIGHTS = [3, 7, 1];

/** The check digit brings the weighted sum of all 18 digits to a multiple of 10. */
function hasValidCheckDigit(clabe: string): boolean {
  const weightedSum = [...clabe].reduce(
    (sum, digit, index) => sum + Number(digit) * (DIGIT_WEIGHTS[index % 3] ?? 0),
    0,
  );
  return weightedSum % 10 === 0;
}

export function parseClabe(input: string): ParseResult {
  const digits = normalizeIdentifier(input);
  if (digits === '') return { errorCode: 'required' };
  if (!/^\d+$/.test(digits)) return { errorCode: 'clabe_not_numeric' };
  if (digits.length === CARD_NUMBER_LENGTH) return { errorCode: 'clabe_is_card_number' };
  if (digits.length !== CLABE_LENGTH) return { errorCode: 'clabe_wrong_length' };
  return hasValidCheckDigit(digits) ? { value: digits } : { errorCode: 'clabe_check_digit' };
}

/** The part of a CLABE that identifies the account in mail and lists. */
export function getClabeLastDigits(clabe: string): string {
  return clabe.slice(-4);
}
