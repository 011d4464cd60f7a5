import { gte } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { payoutRuns } from '../../db/schema/payouts.ts';

/** A run covers every earlier week too. */
export async function isWeekRun(db: Database, periodStart: string): Promise<boolean> {
  return (await db.$count(payoutRuns, gte(payoutRuns.periodStart, periodStart))) > 0;
}
