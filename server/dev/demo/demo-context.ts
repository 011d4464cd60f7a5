import type { User } from '../../src/db/schema/accounts.ts';
import type { Operator, OperatorRole } from '../../src/db/schema/operators.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { FakeGateway } from '../fake-gateway/start-fake-gateway.ts';
import type { DemoProduct } from './catalog/demo-product.ts';
import type { PartnerKey } from './test-logins.ts';
import type { Timeline } from './timeline.ts';

export const HISTORY_WEEK_COUNT = 10;
export const MINUTES_PER_DAY = 24 * 60;

/** What every step of the demo history needs. */
export interface DemoContext {
  /** Its clock follows `timeline`, and it discards mail and pushes. */
  dependencies: Dependencies;
  gateway: FakeGateway;
  timeline: Timeline;
  operators: Record<OperatorRole, Operator>;
  partners: Record<PartnerKey, User>;
  productIds: Map<DemoProduct, string>;
}

export function getProductId({ productIds }: DemoContext, product: DemoProduct): string {
  const productId = productIds.get(product);
  if (!productId) throw new Error(`DEMO_PRODUCTS does not list ${product.name.en}`);
  return productId;
}

/** Treats `items` as repeating endlessly. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`items has no element for index ${index}`);
  return item;
}
