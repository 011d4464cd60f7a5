import { and, eq, isNull, sql } from 'drizzle-orm';
import { refunds, sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { applyIntent } from './apply-intent.ts';

/** Executes a refund decision at the gateway. Throws until the gateway confirms it. */
export async function completeRefund(dependencies: Dependencies, saleId: string): Promise<void> {
  const { db, paymentGateway } = dependencies;
  const [pendingRefund] = await db
    .select({ paymentIntentId: sales.paymentIntentId })
    .from(refunds)
    .innerJoin(sales, eq(sales.id, refunds.saleId))
    .where(and(eq(refunds.saleId, saleId), isNull(refunds.completedAt)));
  if (!pendingRefund?.paymentIntentId) return;

  try {
    const intent = await paymentGateway.refundIntent(pendingRefund.paymentIntentId);
    if (intent.state !== 'refunded') {
      throw new Error(`Intent ${intent.id} is ${intent.state} after refund`);
    }
    await applyIntent(dependencies, saleId, intent);
  } catch (error) {
    await db
      .update(refunds)
      .set({ failureCount: sql`${refunds.failureCount} + 1` })
      .where(eq(refunds.saleId, saleId));
    throw error;
  }
}
