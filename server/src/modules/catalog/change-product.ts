import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type Product, products } from '../../db/schema/catalog.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { publishEvents } from '../../realtime/publish-events.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { invalidateProduct } from './catalog-cache.ts';

interface ProductChange {
  operator: Pick<Operator, 'id'>;
  productId: string;
  action: `product.${string}`;
  details?: Record<string, unknown>;
}

/** Runs `write` in a transaction that also audits the change and publishes it to every process. */
export async function commitProductChange<Result>(
  dependencies: Dependencies,
  { operator, productId, action, details }: ProductChange,
  write: (tx: Database, now: Date) => Promise<Result>,
): Promise<Result> {
  const now = dependencies.clock.getTime();
  const result = await dependencies.db.transaction(async (tx) => {
    const writeResult = await write(tx, now);
    await recordAuditEntry(tx, {
      operatorId: operator.id,
      action,
      entityId: productId,
      details,
      createdAt: now,
    });
    await publishEvents(tx, [{ type: 'product.updated', id: productId, userId: null }]);
    return writeResult;
  });
  // The NOTIFY arrives asynchronously, and the operator's next request must see this write.
  invalidateProduct(dependencies, productId);
  return result;
}

/** Sets `updatedAt`, which locks the row against concurrent edits, and returns the product. */
export async function lockProduct(tx: Database, productId: string, now: Date): Promise<Product> {
  const [product] = await tx
    .update(products)
    .set({ updatedAt: now })
    .where(eq(products.id, productId))
    .returning();
  if (!product) throw createNotFoundError('Product');
  return product;
}
