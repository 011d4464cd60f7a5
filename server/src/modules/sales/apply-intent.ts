import { and, eq, isNull } from 'drizzle-orm';
import type { PaymentIntent } from '../../adapters/payment-gateway.ts';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { products } from '../../db/schema/catalog.ts';
import { refunds, type Sale, sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  toCancunDate,
  toInstant,
} from '../../domain/calendar.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { hasFreeSeats } from '../catalog/count-free-seats.ts';
import { decideRefund } from './decide-refund.ts';
import { expireSale } from './expire-sale.ts';
import { cancelIntentJob } from './jobs.ts';
import { lockSale } from './lock-sale.ts';
import { markSalePaid } from './mark-sale-paid.ts';

const PAID_RECONCILIATION_DAY_COUNT = 30;

/** An expired sale released its seats, so it is reinstated only if it could still be booked. */
async function canReinstateSale(tx: Database, sale: Sale, now: Date): Promise<boolean> {
  const { date, slot } = sale;
  if (toInstant(date, slot) <= now) return false;
  if ((await tx.$count(refunds, eq(refunds.saleId, sale.id))) > 0) return false;
  const product = getOnlyRow(
    await tx.select().from(products).where(eq(products.id, sale.productId)),
  );
  return hasFreeSeats(tx, { product, date, slot, party: sale });
}

async function applyCapture(tx: Database, sale: Sale, intent: PaymentIntent, now: Date) {
  const { amountMxn } = intent;
  if (amountMxn !== sale.totalMxn || intent.merchantReference !== sale.id) {
    return decideRefund(tx, sale, { cause: 'capture_mismatch', amountMxn, now });
  }
  if (sale.paidAt) return sale;

  const isCapturedInTime = (intent.capturedAt ?? now) <= sale.expiresAt;
  const isAccepted =
    isCapturedInTime &&
    (sale.state === 'awaiting_payment' ||
      (sale.state === 'expired' && (await canReinstateSale(tx, sale, now))));
  return isAccepted
    ? markSalePaid(tx, sale, now)
    : decideRefund(tx, sale, { cause: 'late_capture', now });
}

async function applyRefund(tx: Database, sale: Sale, intent: PaymentIntent, now: Date) {
  // Recording a refund made at the gateway stops an older, concurrent read from paying the sale.
  const { amountMxn } = intent;
  const refundedSale = await decideRefund(tx, sale, { cause: 'gateway', amountMxn, now });
  await tx
    .update(refunds)
    .set({ completedAt: now })
    .where(and(eq(refunds.saleId, sale.id), isNull(refunds.completedAt)));
  return refundedSale;
}

async function applyIntentState(tx: Database, sale: Sale, intent: PaymentIntent, now: Date) {
  const isAwaitingPayment = sale.state === 'awaiting_payment';
  switch (intent.state) {
    case 'succeeded':
      return applyCapture(tx, sale, intent, now);
    case 'refunded':
      return applyRefund(tx, sale, intent, now);
    case 'cancelled':
      return isAwaitingPayment ? expireSale(tx, sale, now) : sale;
    case 'pending':
      return sale;
  }
}

/** A pending intent is read by every reconciliation, a captured one daily, a final one never. */
function calculateSyncDueTime(sale: Sale, intent: PaymentIntent, now: Date): Date | null {
  if (intent.state === 'pending') return now;
  const isRecent = toCancunDate(now) <= addDays(sale.date, PAID_RECONCILIATION_DAY_COUNT);
  return intent.state === 'succeeded' && isRecent ? addMilliseconds(now, DAY_MS) : null;
}

/** Applies what the gateway just reported. Repeated and out-of-order reports are harmless. */
export function applyIntent(
  { db, clock }: Dependencies,
  saleId: string,
  intent: PaymentIntent,
): Promise<Sale> {
  return db.transaction(async (tx) => {
    // The callback, the return page, cancel, expiry and reconciliation can run concurrently.
    const sale = await lockSale(tx, saleId);
    const now = clock.getTime();
    await applyIntentState(tx, sale, intent, now);
    // Covers a sale that ended while its intent was being created, and a lost cancellation job.
    if (intent.state === 'pending' && ['cancelled', 'expired'].includes(sale.state)) {
      await enqueueJobs(tx, cancelIntentJob, [{ saleId }]);
    }
    const rows = await tx
      .update(sales)
      .set({ paymentIntentId: intent.id, intentSyncDueAt: calculateSyncDueTime(sale, intent, now) })
      .where(eq(sales.id, saleId))
      .returning();
    return getOnlyRow(rows);
  });
}
