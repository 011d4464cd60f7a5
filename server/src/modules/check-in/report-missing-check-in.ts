import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { missingCheckInReports } from '../../db/schema/check-in.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toCancunDate } from '../../domain/calendar.ts';
import { createConflictError, createNotFoundError } from '../../errors.ts';
import { lockSale } from '../sales/lock-sale.ts';
import { publishSaleUpdate } from '../sales/notify-sale.ts';

/** Flags a paid sale past its date for the operator. A repetition returns the first report's time. */
export async function reportMissingCheckIn(
  { db, clock }: Dependencies,
  partnerId: string,
  saleId: string,
) {
  const isOwnShare = and(
    eq(commissionShares.saleId, saleId),
    eq(commissionShares.userId, partnerId),
  );
  if ((await db.$count(commissionShares, isOwnShare)) === 0) throw createNotFoundError('Sale');

  const now = clock.getTime();
  return db.transaction(async (tx) => {
    const { state, date } = await lockSale(tx, saleId);
    if (state !== 'paid' || date >= toCancunDate(now)) {
      const message = `The sale must be paid and past its date, received state ${state} and date ${date}`;
      throw createConflictError('sale_not_overdue', message);
    }
    // The no-op update makes `returning` yield the existing row.
    const rows = await tx
      .insert(missingCheckInReports)
      .values({ saleId, createdAt: now })
      .onConflictDoUpdate({ target: missingCheckInReports.saleId, set: { saleId } })
      .returning({ reportedAt: missingCheckInReports.createdAt });
    await publishSaleUpdate(tx, saleId);
    return getOnlyRow(rows);
  });
}
