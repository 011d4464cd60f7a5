import { ne } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { products } from '../../db/schema/catalog.ts';
import { normalizeSearchText } from '../../domain/text.ts';

/** The spelling in `zones` of `zone`, ignoring case and accents; `zone` itself when it is new. */
export function resolveZone(zones: string[], zone: string): string {
  if (zones.includes(zone)) return zone;
  const normalizedZone = normalizeSearchText(zone);
  return zones.find((candidate) => normalizeSearchText(candidate) === normalizedZone) ?? zone;
}

/** The spelling to store for a product, so that `cancun` does not appear beside `Cancún`. */
export async function resolveProductZone(
  tx: Database,
  productId: string,
  zone: string,
): Promise<string> {
  const rows = await tx
    .selectDistinct({ zone: products.zone })
    .from(products)
    .where(ne(products.id, productId));
  const otherZones = rows.map((row) => row.zone);
  return resolveZone(otherZones, zone);
}
