import { type Placeholder, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { commissionShares } from '../../db/schema/payouts.ts';

/**
 * The statement that stores a new sale's unearned shares, for use inside the sale's own insert.
 * `sharesJson` takes a JSON array of `Share`, so one prepared statement serves a team of any size.
 */
export function buildSharesInsert(tx: Database, saleId: Placeholder, sharesJson: Placeholder) {
  return tx.insert(commissionShares).select(sql`
    select gen_random_uuid() as id, ${saleId}::uuid as sale_id, "userId", percent, "amountMxn",
      null as earned_at, null as payout_id
    from json_to_recordset(${sharesJson}) as share("userId" uuid, percent int, "amountMxn" int)`);
}
