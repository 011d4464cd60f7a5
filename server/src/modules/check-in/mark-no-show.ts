import type { Operator } from '../../db/schema/operators.ts';
import type { Sale } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { checkInText } from '../../i18n/check-in.ts';
import { changeSaleState } from '../sales/change-sale-state.ts';
import { notifyShareHolders } from '../sales/notify-sale.ts';
import { assertSaleDate } from './assert-sale-date.ts';
import { lockPaidSale } from './lock-paid-sale.ts';
import { recordSaleAction } from './record-sale-action.ts';

/** The sale earns no commission, unless a later check-in corrects it. */
export function markNoShow(
  { db, clock }: Dependencies,
  operator: Operator,
  saleId: string,
  { allowDateMismatch }: { allowDateMismatch?: boolean } = {},
): Promise<Sale> {
  const now = clock.getTime();
  return db.transaction(async (tx) => {
    const sale = await lockPaidSale(tx, saleId, 'become no_show');
    assertSaleDate(sale, now, allowDateMismatch);
    const noShowSale = await changeSaleState(tx, sale, { state: 'no_show', now });
    await notifyShareHolders(tx, sale, {
      kind: 'sale_no_show',
      now,
      getText: (locale, labels) => checkInText[locale].noShow(labels),
    });
    const details = { code: sale.code };
    await recordSaleAction(tx, { operator, now }, { verb: 'no_show', saleId, details });
    return noShowSale;
  });
}
