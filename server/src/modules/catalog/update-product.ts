import { eq } from 'drizzle-orm';
import { products } from '../../db/schema/catalog.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { commitProductChange, lockProduct } from './change-product.ts';
import { getOperatorProduct } from './get-product.ts';
import type { ProductChanges } from './operator-schemas.ts';
import { resolveProductZone } from './resolve-zone.ts';
import { validateProduct } from './validate-product.ts';

export async function updateProduct(
  dependencies: Dependencies,
  operator: Pick<Operator, 'id'>,
  productId: string,
  changes: ProductChanges,
) {
  const { priceAdultMxn, priceChildMxn, commissionType, commissionValue, active } = changes;
  const details = {
    fields: Object.keys(changes),
    priceAdultMxn,
    priceChildMxn,
    commissionType,
    commissionValue,
    active,
  };
  await commitProductChange(
    dependencies,
    { operator, productId, action: 'product.update', details },
    async (tx, now) => {
      validateProduct({ ...(await lockProduct(tx, productId, now)), ...changes });
      const zone = changes.zone && (await resolveProductZone(tx, productId, changes.zone));
      await tx
        .update(products)
        .set({ ...changes, zone, updatedAt: now })
        .where(eq(products.id, productId));
    },
  );
  return getOperatorProduct(dependencies, productId);
}
