import { lt } from 'drizzle-orm';
import { consoleSessions, consoleSubmissions } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../domain/calendar.ts';
import { defineJobTask, defineScheduledTask } from '../../jobs/define-job.ts';
import { sendConsoleCode, sendConsoleCodeJob } from './send-console-code.ts';

/** Longer than a session, because a form that stays open can be submitted in the next one. */
const SUBMISSION_RETENTION_MS = 7 * DAY_MS;

async function deleteExpiredConsoleRows({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getTime();
  await db.delete(consoleSessions).where(lt(consoleSessions.expiresAt, now));
  const retentionStart = addMilliseconds(now, -SUBMISSION_RETENTION_MS);
  await db.delete(consoleSubmissions).where(lt(consoleSubmissions.createdAt, retentionStart));
}

export const operatorTasks = [
  defineJobTask(sendConsoleCodeJob, sendConsoleCode),
  defineScheduledTask('delete_expired_console_rows', '23 * * * *', deleteExpiredConsoleRows),
];
