import { randomUUID } from 'node:crypto';
import { products } from '../../db/schema/catalog.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { commitProductChange } from './change-product.ts';
import { getOperatorProduct } from './get-product.ts';
import type { NewProduct } from './operator-schemas.ts';
import { resolveProductZone } from './resolve-zone.ts';
import { validateProduct } from './validate-product.ts';

export async function createProduct(
  dependencies: Dependencies,
  operator: Pick<Operator, 'id'>,
  product: NewProduct,
) {
  validateProduct(product);
  const productId = randomUUID();
  await commitProductChange(
    dependencies,
    { operator, productId, action: 'product.create' },
    async (tx, now) => {
      const zone = await resolveProductZone(tx, productId, product.zone);
      await tx
        .insert(products)
        .values({ ...product, id: productId, zone, createdAt: now, updatedAt: now });
    },
  );
  return getOperatorProduct(dependencies, productId);
}
