import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { sales } from '../../db/schema/sales.ts';
import { createNotFoundError } from '../../errors.ts';
import { findLatestKycSubmission } from '../identity/find-latest-kyc-submission.ts';
import { getOwedAmount } from '../payouts/get-owed-amount.ts';
import { selectPartners } from './select-partners.ts';

/** Also finds a deleted account, because its sales and payouts still refer to it. */
export async function getPartner(db: Database, partnerId: string) {
  const [partner] = await selectPartners(db).where(eq(users.id, partnerId));
  if (!partner) throw createNotFoundError('Partner');
  return {
    ...partner,
    kycSubmission: (await findLatestKycSubmission(db, partnerId)) ?? null,
    saleCount: await db.$count(sales, eq(sales.sellerId, partnerId)),
    owedMxn: await getOwedAmount(db, partnerId),
  };
}
