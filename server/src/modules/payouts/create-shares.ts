import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { memoizeByKey } from '../../db/query-helpers.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import type { Share } from '../../domain/split.ts';

/** Most sales are solo, and their one share has a fixed statement. */
const getSoloInsertQuery = memoizeByKey((tx: Database) =>
  tx
    .insert(commissionShares)
    .values({
      saleId: sql.placeholder('saleId'),
      userId: sql.placeholder('userId'),
      percent: sql.placeholder('percent'),
      amountMxn: sql.placeholder('amountMxn'),
    })
    .prepare('insert_solo_share'),
);

export async function createShares(
  tx: Database,
  saleId: string,
  shares: readonly Share[],
): Promise<void> {
  const rows = shares.map((share) => ({ ...share, saleId }));
  if (rows.length === 1) await getSoloInsertQuery(tx).execute(rows[0]);
  else await tx.insert(commissionShares).values(rows);
}
