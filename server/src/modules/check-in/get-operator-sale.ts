import { desc, eq, getTableColumns } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import { refunds, saleEvents, sales, vouchers } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import { createNotFoundError } from '../../errors.ts';
import { selectOperatorSales } from './list-operator-sales.ts';

/** A sale with its voucher, refund, shares and timeline; for admins only. */
export async function getOperatorSale({ db, clock }: Dependencies, saleId: string, locale: Locale) {
  const [[sale], [voucher = null], [refund = null], shares, timeline] = await Promise.all([
    selectOperatorSales(db, locale).where(eq(sales.id, saleId)),
    db.select().from(vouchers).where(eq(vouchers.saleId, saleId)),
    db.select().from(refunds).where(eq(refunds.saleId, saleId)),
    db
      .select({ ...getTableColumns(commissionShares), partnerName: users.name })
      .from(commissionShares)
      .innerJoin(users, eq(users.id, commissionShares.userId))
      .where(eq(commissionShares.saleId, saleId))
      .orderBy(desc(commissionShares.percent)),
    db.select().from(saleEvents).where(eq(saleEvents.saleId, saleId)).orderBy(saleEvents.id),
  ]);
  if (!sale) throw createNotFoundError('Sale');
  const state = getEffectiveState(sale, clock.getTime());
  return { ...sale, state, voucher, refund, shares, timeline };
}
export type OperatorSale = Awaited<ReturnType<typeof getOperatorSale>>;
