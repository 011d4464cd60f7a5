import { eq } from 'drizzle-orm';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { createSaleStateError } from './change-sale-state.ts';
import { lockSale } from './lock-sale.ts';
import { publishSaleUpdate } from './notify-sale.ts';
import { queueVoucherDelivery } from './queue-voucher-delivery.ts';
import { readOwnSale } from './read-sale.ts';

/** Per sale, so that a voucher cannot be used to flood an inbox. */
const RESEND_RATE_LIMIT: RateLimit = {
  name: 'voucher_resend',
  maxRequestCount: 10,
  windowMinutes: 60,
};

/** Mails a paid sale's voucher again. `customerEmail` replaces the sale's address. */
export async function resendVoucher(
  dependencies: Dependencies,
  sellerId: string,
  { saleId, customerEmail }: { saleId: string; customerEmail?: string },
): Promise<void> {
  const { db, clock } = dependencies;
  await readOwnSale(db, sellerId, saleId);
  await consumeRateLimit(dependencies, RESEND_RATE_LIMIT, saleId);

  await db.transaction(async (tx) => {
    const now = clock.getTime();
    const state = getEffectiveState(await lockSale(tx, saleId), now);
    if (state !== 'paid') throw createSaleStateError(state, 'resend its voucher');
    if (customerEmail) await tx.update(sales).set({ customerEmail }).where(eq(sales.id, saleId));
    await queueVoucherDelivery(tx, saleId, now);
    await publishSaleUpdate(tx, saleId);
  });
}
