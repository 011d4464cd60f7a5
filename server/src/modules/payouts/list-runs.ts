import { desc, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import { payoutRuns } from '../../db/schema/payouts.ts';
import { getPeriod } from '../../domain/payout.ts';
import { dateSchema } from '../../http/field-schemas.ts';
import { decodeCursor, type PageQuery, toPage } from '../../http/pagination.ts';

export async function listPayoutRuns(db: Database, { limit, cursor }: PageQuery) {
  const [cursorWeek] = cursor ? decodeCursor(cursor, z.tuple([dateSchema])) : [];
  const rows = await db
    .select()
    .from(payoutRuns)
    .where(cursorWeek ? lt(payoutRuns.periodStart, cursorWeek) : undefined)
    .orderBy(desc(payoutRuns.periodStart))
    .limit(limit + 1);
  const runs = rows.map((run) => ({ ...run, ...getPeriod(run.periodStart) }));
  return toPage(runs, limit, (run) => [run.periodStart]);
}
