import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

/** 192 random bits, safe in a URL. */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** The hex HMAC-SHA256 of `message`. */
export function signMessage(key: Buffer | string, message: Buffer | string): string {
  return createHmac('sha256', key).update(message).digest('hex');
}

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}
