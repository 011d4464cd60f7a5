import type { Dependencies } from '../../src/dependencies.ts';
import { readSale } from '../../src/modules/sales/read-sale.ts';
import { startPayment } from '../../src/modules/sales/start-payment.ts';
import { syncPayment } from '../../src/modules/sales/sync-payment.ts';
import type { FakeGateway } from './start-fake-gateway.ts';

/** Pays a sale at the time of `dependencies.clock`, without a card form or a running server. */
export async function captureSalePayment(
  dependencies: Dependencies,
  gateway: FakeGateway,
  saleId: string,
) {
  const intent = await startPayment(dependencies, await readSale(dependencies.db, saleId));
  const capturedAt = dependencies.clock.getTime().toISOString();
  await gateway.overwriteIntent(intent.id, { state: 'succeeded', capturedAt });
  return syncPayment(dependencies, saleId);
}
