import { readFile } from 'node:fs/promises';
import type { Operator } from '../../../src/db/schema/operators.ts';
import type { Dependencies } from '../../../src/dependencies.ts';
import { addDays, toCancunDate } from '../../../src/domain/calendar.ts';
import { addProductPhoto } from '../../../src/modules/catalog/add-product-photo.ts';
import { createProduct } from '../../../src/modules/catalog/create-product.ts';
import { newProductSchema } from '../../../src/modules/catalog/operator-schemas.ts';
import type { DemoProduct } from './demo-product.ts';
import { DEMO_PRODUCTS } from './demo-products.ts';

/** Creates every demo product with its photos and returns the id of each. */
export async function seedDemoCatalog(
  dependencies: Dependencies,
  operator: Pick<Operator, 'id'>,
): Promise<Map<DemoProduct, string>> {
  const now = dependencies.clock.getTime();

  async function seedProduct(product: DemoProduct, index: number) {
    // The catalog lists the newest first, so each product is one second older than the previous.
    const clock = { getTime: () => new Date(now.getTime() - index * 1000) };
    const closedDates = product.closedDayOffsets?.map((offset) =>
      addDays(toCancunDate(now), offset),
    );
    const input = newProductSchema.parse({ ...product, closedDates });
    const { id } = await createProduct({ ...dependencies, clock }, operator, input);
    for (const photoName of product.photoNames) {
      const content = await readFile(new URL(`../photos/${photoName}.jpg`, import.meta.url));
      await addProductPhoto(dependencies, operator, id, content);
    }
    return [product, id] as const;
  }

  return new Map(await Promise.all(DEMO_PRODUCTS.map(seedProduct)));
}
