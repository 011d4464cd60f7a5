import type { Database } from '../../db/connection.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import type { Share } from '../../domain/split.ts';

export async function createShares(
  tx: Database,
  saleId: string,
  shares: readonly Share[],
): Promise<void> {
  await tx.insert(commissionShares).values(shares.map((share) => ({ ...share, saleId })));
}
