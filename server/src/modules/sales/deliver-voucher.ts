import { and, eq, notInArray } from 'drizzle-orm';
import { type Sale, type Voucher, vouchers } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { salesText } from '../../i18n/sales.ts';
import { notifySeller, publishSaleUpdate } from './notify-sale.ts';
import { readBooking } from './read-booking.ts';
import { renderVoucherMail } from './render-voucher-mail.ts';

/** Ignores a result that a resend has superseded, and a repeated failure. */
function recordDeliveryResult(
  { db, clock }: Dependencies,
  { sale, voucher }: { sale: Sale; voucher: Voucher },
  deliveryState: 'sent' | 'failed',
): Promise<void> {
  const now = clock.getTime();
  return db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(vouchers)
      .set({ deliveryState, sentAt: deliveryState === 'sent' ? now : undefined })
      .where(
        and(
          eq(vouchers.id, voucher.id),
          eq(vouchers.deliveryNumber, voucher.deliveryNumber),
          notInArray(vouchers.deliveryState, ['sent', deliveryState]),
        ),
      );
    if (rowCount === 0) return;
    await publishSaleUpdate(tx, sale.id);
    if (deliveryState === 'failed') {
      await notifySeller(tx, sale, {
        kind: 'voucher_failed',
        now,
        getText: (locale, labels) => salesText[locale].voucherFailed(labels),
      });
    }
  });
}

/** Mails the voucher unless it is sent or void. Throws when the mail fails, so the job is retried. */
export async function deliverVoucher(dependencies: Dependencies, saleId: string): Promise<void> {
  const { db, config, mailer } = dependencies;
  const booking = await readBooking(db, saleId);
  const { sale, voucher } = booking;
  if (!voucher || voucher.deliveryState === 'sent' || sale.state === 'refunded') return;

  try {
    await mailer.send(await renderVoucherMail(config, booking, voucher.qrPayload));
  } catch (error) {
    await recordDeliveryResult(dependencies, { sale, voucher }, 'failed');
    throw error;
  }
  await recordDeliveryResult(dependencies, { sale, voucher }, 'sent');
}
