import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { readSnapshot } from '../../db/read-snapshot.ts';
import { payoutLines } from '../../db/schema/payouts.ts';
import type { Locale } from '../../domain/locale.ts';
import { selectLines } from './select-lines.ts';
import { getPayout } from './select-payouts.ts';

export function getPayoutDetail(
  db: Database,
  { payoutId, userId, locale }: { payoutId: string; userId?: string; locale: Locale },
) {
  return readSnapshot(db, async (tx) => ({
    ...(await getPayout(tx, payoutId, userId)),
    lines: await selectLines(tx, eq(payoutLines.payoutId, payoutId), locale),
  }));
}
