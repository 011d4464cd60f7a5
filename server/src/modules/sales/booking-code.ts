import { randomInt } from 'node:crypto';

/** Omits 0, O, 1, I and L, which look alike. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

export function generateBookingCode(): string {
  const pickCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}
