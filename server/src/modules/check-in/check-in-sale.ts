import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import type { Operator } from '../../db/schema/operators.ts';
import { type Sale, sales, vouchers } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getPayDate, toCancunDate } from '../../domain/calendar.ts';
import { formatDate } from '../../domain/date-format.ts';
import { canTransition, getEffectiveState } from '../../domain/sale-state.ts';
import { createConflictError, createNotFoundError } from '../../errors.ts';
import { checkInText } from '../../i18n/check-in.ts';
import { earnShares } from '../payouts/earn-shares.ts';
import { changeSaleState } from '../sales/change-sale-state.ts';
import { lockSale } from '../sales/lock-sale.ts';
import { notifyShareHolders } from '../sales/notify-sale.ts';
import { assertSaleDate } from './assert-sale-date.ts';
import { recordSaleAction } from './record-sale-action.ts';
import type { CheckInInput } from './schemas.ts';

async function findSaleId(db: Database, { qrPayload, bookingCode = '' }: CheckInInput) {
  const [row] = await (qrPayload
    ? db.select({ id: vouchers.saleId }).from(vouchers).where(eq(vouchers.qrPayload, qrPayload))
    : db.select({ id: sales.id }).from(sales).where(eq(sales.code, bookingCode)));
  if (!row) throw createNotFoundError('Voucher');
  return row.id;
}

/** Each refusal's `details` name the sale, so that the caller can show whose voucher it is. */
function assertAdmissible(sale: Sale, input: CheckInInput, now: Date): void {
  const state = getEffectiveState(sale, now);
  const details = { saleId: sale.id, state };
  if (sale.checkedInAt && state === 'checked_in') {
    const checkedInAt = sale.checkedInAt.toISOString();
    const message = `The voucher was already checked in at ${checkedInAt}`;
    throw createConflictError('already_checked_in', message, { ...details, checkedInAt });
  }
  if (state === 'refunded') {
    throw createConflictError('sale_refunded', 'The sale was refunded', details);
  }
  if (!canTransition(state, 'checked_in')) {
    throw createConflictError('sale_not_paid', `The sale's state is ${state}`, details);
  }
  if (input.productId && input.productId !== sale.productId) {
    const message = `The voucher is for productId ${sale.productId}, received ${input.productId}`;
    throw createConflictError('product_mismatch', message, details);
  }
  assertSaleDate(sale, now, input.allowDateMismatch);
}

/** Admits a voucher once, which earns its commission. It also corrects a no-show. */
export async function checkInSale(
  { db, clock }: Dependencies,
  operator: Operator,
  input: CheckInInput,
): Promise<Sale> {
  const saleId = await findSaleId(db, input);
  return db.transaction(async (tx) => {
    const sale = await lockSale(tx, saleId);
    const now = clock.getTime();
    assertAdmissible(sale, input, now);

    const checkedInSale = await changeSaleState(tx, sale, { state: 'checked_in', now });
    await earnShares(tx, { saleId, earnedAt: now });
    const today = toCancunDate(now);
    await notifyShareHolders(tx, sale, {
      kind: 'sale_checked_in',
      now,
      getText: (locale, labels) =>
        checkInText[locale].checkedIn(
          labels,
          formatDate(getPayDate(today), locale, 'longWeekdayDayMonth'),
        ),
    });
    const details = { code: sale.code, formerState: sale.state, isOnSaleDate: sale.date === today };
    await recordSaleAction(tx, { operator, now }, { verb: 'check_in', saleId, details });
    return checkedInSale;
  });
}
