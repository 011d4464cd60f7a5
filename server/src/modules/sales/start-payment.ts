import type { PaymentIntent } from '../../adapters/payment-gateway.ts';
import type { Sale } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import { applyIntent } from './apply-intent.ts';
import { createSaleStateError } from './change-sale-state.ts';
import { buildPaymentLinkUrl } from './sale-links.ts';

function assertPayable(sale: Sale, now: Date): void {
  const state = getEffectiveState(sale, now);
  if (state !== 'awaiting_payment') throw createSaleStateError(state, 'be paid');
}

/** Returns the sale's only intent, which it creates on the first call. */
export async function startPayment(dependencies: Dependencies, sale: Sale): Promise<PaymentIntent> {
  const { clock, config, paymentGateway } = dependencies;
  assertPayable(sale, clock.getTime());
  const intent = sale.paymentIntentId
    ? await paymentGateway.getIntent(sale.paymentIntentId)
    : await paymentGateway.createIntent({
        amountMxn: sale.totalMxn,
        merchantReference: sale.id,
        locale: sale.customerLocale,
        returnUrl: `${buildPaymentLinkUrl(config, sale)}/return`,
      });
  // The sale may have been paid, cancelled or expired during the call.
  assertPayable(await applyIntent(dependencies, sale.id, intent), clock.getTime());
  return intent;
}
