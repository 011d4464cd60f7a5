import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { consoleSessions, type Operator, operators } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, HOUR_MS } from '../../domain/calendar.ts';
import { generateToken, hashToken } from '../../tokens.ts';

export const CONSOLE_SESSION_LIFETIME_MS = 12 * HOUR_MS;

/** Returns the new session's token. */
export async function createConsoleSession(
  { db, clock }: Dependencies,
  operatorId: string,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(clock.getTime(), CONSOLE_SESSION_LIFETIME_MS);
  await db.insert(consoleSessions).values({ tokenHash: hashToken(token), operatorId, expiresAt });
  return token;
}

export async function findOperatorBySession(
  { db, clock }: Dependencies,
  token: string,
): Promise<Operator | undefined> {
  const [row] = await db
    .select({ operator: operators })
    .from(consoleSessions)
    .innerJoin(operators, eq(operators.id, consoleSessions.operatorId))
    .where(
      and(
        eq(consoleSessions.tokenHash, hashToken(token)),
        gt(consoleSessions.expiresAt, clock.getTime()),
      ),
    );
  return row?.operator;
}

export async function deleteConsoleSession(db: Database, token: string): Promise<void> {
  await db.delete(consoleSessions).where(eq(consoleSessions.tokenHash, hashToken(token)));
}
