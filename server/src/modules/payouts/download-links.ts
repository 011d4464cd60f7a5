import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../domain/calendar.ts';
import { ApiError, createNotFoundError } from '../../errors.ts';
import { isSameSecret, signMessage } from '../../tokens.ts';

// The phone's browser cannot send a bearer token, so a download is authorized by its URL.

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

export const linkSignatureSchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string().max(64),
});

function signLink({ config }: Dependencies, path: string, expires: number): string {
  return signMessage(config.ENCRYPTION_KEY, `download:${path}:${expires}`);
}

export function createDownloadLink(dependencies: Dependencies, path: string) {
  const expiresAt = addMilliseconds(dependencies.clock.getTime(), LINK_LIFETIME_MS);
  const expires = expiresAt.getTime();
  const signature = signLink(dependencies, path, expires);
  const url = `${dependencies.config.PUBLIC_URL}${path}?expires=${expires}&signature=${signature}`;
  return { url, expiresAt };
}

export function verifyDownloadLink(
  dependencies: Dependencies,
  path: string,
  { expires, signature }: z.output<typeof linkSignatureSchema>,
): void {
  if (!isSameSecret(signature, signLink(dependencies, path, expires))) {
    throw createNotFoundError('Download');
  }
  if (expires <= dependencies.clock.getTime().getTime()) {
    throw new ApiError(410, 'link_expired', 'The download link has expired; request a new one');
  }
}
