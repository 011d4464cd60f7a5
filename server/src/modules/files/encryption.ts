import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// An encrypted value is the nonce, the authentication tag and the ciphertext, in that order.
const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const HEADER_LENGTH = NONCE_LENGTH + 16;

export function encryptContent(key: Buffer, content: Buffer): Buffer {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  const ciphertext = Buffer.concat([cipher.update(content), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

export function decryptContent(key: Buffer, encrypted: Buffer): Buffer {
  const decipher = createDecipheriv(ALGORITHM, key, encrypted.subarray(0, NONCE_LENGTH));
  decipher.setAuthTag(encrypted.subarray(NONCE_LENGTH, HEADER_LENGTH));
  return Buffer.concat([decipher.update(encrypted.subarray(HEADER_LENGTH)), decipher.final()]);
}
