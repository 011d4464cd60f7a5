import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';

/** A job that fails once or twice usually recovers by itself. */
const MIN_ATTEMPT_COUNT = 3;

/** The queued jobs that keep failing, grouped by task. */
export async function listFailingJobs(db: Database) {
  const { rows } = await db.execute<{
    taskName: string;
    jobCount: number;
    attemptCount: number;
    lastError: string;
  }>(sql`
    select task_identifier as "taskName", count(*)::int as "jobCount",
      max(attempts) as "attemptCount",
      (array_agg(last_error order by updated_at desc))[1] as "lastError"
    from graphile_worker.jobs
    where attempts >= ${MIN_ATTEMPT_COUNT} and last_error is not null
    group by task_identifier
    order by task_identifier`);
  return rows;
}
