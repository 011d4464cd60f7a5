import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { sessions, tokenPairs } from '../../db/schema/accounts.ts';
import { generateToken, hashToken } from '../../tokens.ts';

export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

export async function issueTokens(
  db: Database,
  pair: { sessionId: string; predecessorId?: string; issuedAt: Date },
): Promise<Tokens> {
  const sessionToken = generateToken();
  const refreshToken = generateToken();
  await db.insert(tokenPairs).values({
    ...pair,
    sessionTokenHash: hashToken(sessionToken),
    refreshTokenHash: hashToken(refreshToken),
  });
  return { sessionToken, refreshToken };
}

export async function createSession(db: Database, userId: string, now: Date): Promise<Tokens> {
  const session = getOnlyRow(
    await db.insert(sessions).values({ userId, codeVerifiedAt: now }).returning(),
  );
  return issueTokens(db, { sessionId: session.id, issuedAt: now });
}
