import type { Database } from '../../db/connection.ts';
import { type RefundCause, refunds, type Sale } from '../../db/schema/sales.ts';
import { canTransition } from '../../domain/sale-state.ts';
import { salesText } from '../../i18n/sales.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { voidShares } from '../payouts/void-shares.ts';
import { changeSaleState } from './change-sale-state.ts';
import { expireSale } from './expire-sale.ts';
import { completeRefundJob, mailRefundNoticeJob } from './jobs.ts';
import { notifyShareHolders } from './notify-sale.ts';

interface RefundDecision {
  cause: RefundCause;
  reason?: string;
  /** The captured amount; defaults to the sale's total. */
  amountMxn?: number;
  now: Date;
}

/**
 * Stores the final decision to refund a locked sale, which voids its voucher and commission at
 * once. A job completes it at the gateway. A second decision changes nothing.
 */
export async function decideRefund(
  tx: Database,
  sale: Sale,
  { cause, reason, amountMxn = sale.totalMxn, now }: RefundDecision,
): Promise<Sale> {
  const saleId = sale.id;
  const [refund] = await tx
    .insert(refunds)
    .values({ saleId, cause, reason, amountMxn, decidedAt: now })
    .onConflictDoNothing()
    .returning();
  if (!refund) return sale;

  await enqueueJobs(tx, completeRefundJob, [{ saleId }]);
  await enqueueJobs(tx, mailRefundNoticeJob, [{ saleId }]);
  if (cause !== 'operator') {
    await recordAuditEntry(tx, {
      action: 'sale.refund',
      entityId: saleId,
      details: { cause, amountMxn, totalMxn: sale.totalMxn },
      createdAt: now,
    });
  }

  // A sale has one intent, so an unpaid sale whose capture is refunded can never be paid.
  if (sale.state === 'awaiting_payment') return expireSale(tx, sale, now);
  if (!canTransition(sale.state, 'refunded')) return sale;

  const refundedSale = await changeSaleState(tx, sale, { state: 'refunded', now });
  await voidShares(tx, { saleId, now });
  await notifyShareHolders(tx, sale, {
    kind: 'sale_refunded',
    now,
    getText: (locale, labels) => salesText[locale].refunded(labels),
  });
  return refundedSale;
}
