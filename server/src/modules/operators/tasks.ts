import { lt } from 'drizzle-orm';
import { consoleSessions, consoleSubmissions } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds } from '../../domain/calendar.ts';
import { defineScheduledTask } from '../../jobs/define-job.ts';
import { CONSOLE_SESSION_LIFETIME_MS } from './console-sessions.ts';

async function deleteExpiredConsoleRows({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getTime();
  await db.delete(consoleSessions).where(lt(consoleSessions.expiresAt, now));
  // A form's CSRF token ends with its session, so an older form cannot be submitted again.
  const oldestSessionStart = addMilliseconds(now, -CONSOLE_SESSION_LIFETIME_MS);
  await db.delete(consoleSubmissions).where(lt(consoleSubmissions.createdAt, oldestSessionStart));
}

export const operatorTasks = [
  defineScheduledTask('delete_expired_console_rows', '23 * * * *', deleteExpiredConsoleRows),
];
