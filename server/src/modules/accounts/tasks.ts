import { eq, lt, notExists } from 'drizzle-orm';
import { oneTimeCodes, sessions, tokenPairs, wrongCodeAttempts } from '../../db/schema/accounts.ts';
import { rateLimits } from '../../db/schema/rate-limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../domain/calendar.ts';
import { defineScheduledTask } from '../../jobs/define-job.ts';
import { REFRESH_TOKEN_LIFETIME_MS } from './lifetimes.ts';

async function deleteExpiredCredentials({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getTime();
  const dayAgo = addMilliseconds(now, -DAY_MS);
  await db.delete(oneTimeCodes).where(lt(oneTimeCodes.createdAt, dayAgo));
  await db.delete(wrongCodeAttempts).where(lt(wrongCodeAttempts.createdAt, dayAgo));
  await db.delete(rateLimits).where(lt(rateLimits.expire, dayAgo.getTime()));
  await db
    .delete(tokenPairs)
    .where(lt(tokenPairs.issuedAt, addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS)));
  await db
    .delete(sessions)
    .where(notExists(db.select().from(tokenPairs).where(eq(tokenPairs.sessionId, sessions.id))));
}

export const accountTasks = [
  defineScheduledTask('delete_expired_credentials', '17 * * * *', deleteExpiredCredentials),
];
