import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { memoizeByKey } from '../../db/query-helpers.ts';
import type { Departure } from '../../domain/availability.ts';

export type ProductDeparture = Departure & { productId: string };

export function toDepartureKey({ productId, date, slot }: ProductDeparture): string {
  return `slot:${productId}:${date}:${slot}`;
}

const getLockQueries = memoizeByKey((tx: Database) => {
  const lockId = sql`hashtextextended(${sql.placeholder('key')}, 0)`;
  return {
    exclusive: tx
      .select({})
      .from(sql`pg_advisory_xact_lock(${lockId})`)
      .prepare('lock_slot'),
    shared: tx
      .select({})
      .from(sql`pg_advisory_xact_lock_shared(${lockId})`)
      .prepare('lock_slot_shared'),
  };
});

/** Excludes every other sale and closure of `departure` until `tx` ends. */
export async function lockSlot(tx: Database, departure: ProductDeparture): Promise<void> {
  await getLockQueries(tx).exclusive.execute({ key: toDepartureKey(departure) });
}

/** Excludes only `lockSlot`: sales without a capacity run in parallel, but never beside a closure. */
export async function lockSlotShared(tx: Database, departure: ProductDeparture): Promise<void> {
  await getLockQueries(tx).shared.execute({ key: toDepartureKey(departure) });
}
