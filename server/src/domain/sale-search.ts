import { normalizeSearchText } from './text.ts';

/**
 * Applies to a sale's text and to the query alike. It also removes the punctuation with which
 * people write a booking code or a phone number.
 */
export function normalizeSaleSearchText(text: string): string {
  return normalizeSearchText(text).replace(/[-\u2010-\u2015().#]/g, '');
}
