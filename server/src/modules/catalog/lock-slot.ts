import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { acquireLock } from '../../db/query-helpers.ts';
import type { Departure } from '../../domain/availability.ts';

export type ProductDeparture = Departure & { productId: string };

export function toDepartureKey({ productId, date, slot }: ProductDeparture): string {
  return `slot:${productId}:${date}:${slot}`;
}

/** Excludes every other sale and closure of `departure` until `tx` ends. */
export async function lockSlot(tx: Database, departure: ProductDeparture): Promise<void> {
  await acquireLock(tx, toDepartureKey(departure));
}

/** Excludes only `lockSlot`: sales without a capacity run in parallel, but never beside a closure. */
export async function lockSlotShared(tx: Database, departure: ProductDeparture): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock_shared(hashtextextended(${toDepartureKey(departure)}, 0))`,
  );
}
