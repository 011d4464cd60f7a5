import { and } from 'drizzle-orm';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SaleState } from '../../domain/sale-state.ts';
import { matchEffectiveState } from './sale-filters.ts';
import { buildScopeFilter } from './sale-scope.ts';
import type { SaleScope } from './schemas.ts';

/** Counts only the states that still need attention; the final ones grow without limit. */
export async function countOpenSales(
  { db, clock }: Dependencies,
  readerId: string,
  scope: SaleScope,
) {
  const now = clock.getTime();
  const { condition } = await buildScopeFilter(db, readerId, scope);
  const countSales = (state: SaleState) =>
    db.$count(sales, and(condition, matchEffectiveState(state, now)));
  return { awaiting_payment: await countSales('awaiting_payment'), paid: await countSales('paid') };
}
