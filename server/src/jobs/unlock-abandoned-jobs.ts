import { sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';

/**
 * Releases the jobs of a killed process, which graphile-worker would leave locked for four hours.
 * Every statement and outbound call has a timeout, so no running job is 15 minutes old. `locked_at`
 * comes from the database's clock, not from `Clock`.
 */
export async function unlockAbandonedJobs({ db }: Dependencies): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '15 minutes'
    ))`);
}
