import { randomInt } from 'node:crypto';
import { getFirstName, normalizeSearchText } from '../../domain/text.ts';

/** No vowels, which could spell a word, and no look-alike characters. */
const SUFFIX_ALPHABET = 'bcdfghjkmnpqrstvwxyz23456789';
const SUFFIX_LENGTH = 7;
const MAX_NAME_LENGTH = 16;

export const SLUG_PATTERN = /^[a-z\d-]{1,40}$/;

/** `valeria-k7m4q9x`. The suffix has 33 random bits, so a name alone does not find a page. */
export function generateSlug(partnerName: string): string {
  const name = normalizeSearchText(getFirstName(partnerName))
    .replace(/[^a-z\d]/g, '')
    .slice(0, MAX_NAME_LENGTH);
  const suffix = Array.from({ length: SUFFIX_LENGTH }, () =>
    SUFFIX_ALPHABET.charAt(randomInt(SUFFIX_ALPHABET.length)),
  ).join('');
  return name ? `${name}-${suffix}` : suffix;
}
