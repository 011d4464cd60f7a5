import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { memoizeByKey } from '../../db/query-helpers.ts';
import { sessions, tokenPairs, users } from '../../db/schema/accounts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds } from '../../domain/calendar.ts';
import { hashToken } from '../../tokens.ts';
import { SESSION_TOKEN_LIFETIME_MS } from './lifetimes.ts';

const getSessionQuery = memoizeByKey((db: Database) =>
  db
    .select({ partner: users, session: sessions, issuedAt: tokenPairs.issuedAt })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(tokenPairs.sessionTokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export async function findSession({ db, clock }: Dependencies, sessionToken: string) {
  const [row] = await getSessionQuery(db).execute({ tokenHash: hashToken(sessionToken) });
  if (!row) return undefined;
  const tokenExpiresAt = addMilliseconds(row.issuedAt, SESSION_TOKEN_LIFETIME_MS);
  if (tokenExpiresAt <= clock.getTime()) return undefined;
  return { partner: row.partner, session: row.session, tokenExpiresAt };
}
