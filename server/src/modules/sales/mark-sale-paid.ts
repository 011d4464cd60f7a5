import type { Database } from '../../db/connection.ts';
import { type Sale, vouchers } from '../../db/schema/sales.ts';
import { salesText } from '../../i18n/sales.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { generateToken } from '../../tokens.ts';
import { markLeadWon } from '../leads/mark-lead-won.ts';
import { changeSaleState } from './change-sale-state.ts';
import { deliverVoucherJob } from './jobs.ts';
import { notifySeller } from './notify-sale.ts';

/** Accepts a locked sale's capture: issues the voucher, wins the lead and tells the seller. */
export async function markSalePaid(tx: Database, sale: Sale, now: Date): Promise<Sale> {
  const saleId = sale.id;
  const paidSale = await changeSaleState(tx, sale, { state: 'paid', now });
  await tx
    .insert(vouchers)
    .values({ saleId, qrPayload: generateToken(), deliveryState: 'pending', queuedAt: now });
  await enqueueJobs(tx, deliverVoucherJob, [{ saleId }]);
  if (sale.leadId) await markLeadWon(tx, { leadId: sale.leadId, saleId, now });
  await notifySeller(tx, sale, {
    kind: 'sale_paid',
    now,
    getText: (locale, labels) => salesText[locale].paid(labels),
  });
  return paidSale;
}
