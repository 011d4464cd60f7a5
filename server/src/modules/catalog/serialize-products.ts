import { memoizeByKey } from '../../db/query-helpers.ts';
import type { Page } from '../../http/pagination.ts';
import type { LocalizedProduct } from './schemas.ts';

// Cached products are immutable, so each is encoded once and responses only concatenate bytes.
const serializeProduct = memoizeByKey((product: LocalizedProduct) =>
  Buffer.from(JSON.stringify(product)),
);

const COMMA = Buffer.from(',');

function joinJsonItems(prefix: string, items: Buffer[], suffix: string): Buffer {
  const separatedItems = items.flatMap((item) => [COMMA, item]).slice(1);
  return Buffer.concat([Buffer.from(prefix), ...separatedItems, Buffer.from(suffix)]);
}

export function serializeProducts(products: LocalizedProduct[]): Buffer {
  return joinJsonItems('[', products.map(serializeProduct), ']');
}

export function serializeProductPage({ items, nextCursor }: Page<LocalizedProduct>): Buffer {
  const suffix = `],"nextCursor":${JSON.stringify(nextCursor)}}`;
  return joinJsonItems('{"items":[', items.map(serializeProduct), suffix);
}

export function serializeSegments(
  segments: { version: string; products: LocalizedProduct[] | null }[],
): Buffer {
  const items = segments.map(({ version, products }) =>
    products
      ? joinJsonItems(`{"version":"${version}","products":`, [serializeProducts(products)], '}')
      : Buffer.from(JSON.stringify({ version, products })),
  );
  return joinJsonItems('{"segments":[', items, ']}');
}
