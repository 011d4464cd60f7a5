import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { sessions, tokenPairs } from '../../db/schema/accounts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds } from '../../domain/calendar.ts';
import { createUnauthorizedError } from '../../errors.ts';
import { hashToken } from '../../tokens.ts';
import { issueTokens, type Tokens } from './create-session.ts';
import { REFRESH_TOKEN_LIFETIME_MS } from './lifetimes.ts';

/** A refresh token works until one of its successors is used, so a lost response costs nothing. */
export function refreshSession({ db, clock }: Dependencies, refreshToken: string): Promise<Tokens> {
  const now = clock.getTime();
  return db.transaction(async (tx) => {
    // Lock the session row: a sign-out can delete it concurrently.
    const [pair] = await tx
      .select({ id: tokenPairs.id, sessionId: sessions.id })
      .from(tokenPairs)
      .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
      .where(
        and(
          eq(tokenPairs.refreshTokenHash, hashToken(refreshToken)),
          gt(tokenPairs.issuedAt, addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS)),
        ),
      )
      .for('update', { of: sessions });
    if (!pair) throw createUnauthorizedError('refreshToken is invalid or expired');

    await tx
      .delete(tokenPairs)
      .where(
        and(
          eq(tokenPairs.sessionId, pair.sessionId),
          ne(tokenPairs.id, pair.id),
          sql`${tokenPairs.predecessorId} is distinct from ${pair.id}`,
        ),
      );
    return issueTokens(tx, { sessionId: pair.sessionId, predecessorId: pair.id, issuedAt: now });
  });
}
