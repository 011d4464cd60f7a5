import type { Dependencies } from '../../dependencies.ts';
import { applyIntent } from './apply-intent.ts';
import { readSale } from './read-sale.ts';

/** Closes the card form of a cancelled or expired sale. The gateway may answer with a capture. */
export async function cancelIntent(dependencies: Dependencies, saleId: string): Promise<void> {
  const { paymentIntentId } = await readSale(dependencies.db, saleId);
  if (!paymentIntentId) return;
  const intent = await dependencies.paymentGateway.cancelIntent(paymentIntentId);
  if (intent.state === 'pending') throw new Error(`Intent ${intent.id} is pending after cancel`);
  await applyIntent(dependencies, saleId, intent);
}
