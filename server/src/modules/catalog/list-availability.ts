import { and, between, eq, gte } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { closedSlots, type Product, products } from '../../db/schema/catalog.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listBookableDates, listScheduledDepartures } from '../../domain/availability.ts';
import { getCatalog } from './catalog-cache.ts';
import { heldSeatCountSql, holdsSeatsSql, subtractHeldSeats } from './count-free-seats.ts';
import { getActiveProduct } from './get-product.ts';
import { toDepartureKey } from './lock-slot.ts';

interface DateRange {
  from: string;
  to: string;
}

/** Without `productId`, every product. */
type OccupancyScope = DateRange & { productId?: string };

function matchScope(table: typeof sales | typeof closedSlots, scope: OccupancyScope) {
  return and(
    between(table.date, scope.from, scope.to),
    scope.productId ? eq(table.productId, scope.productId) : undefined,
  );
}

function countHeldSeatsByDeparture(db: Database, scope: OccupancyScope) {
  const departureColumns = { productId: sales.productId, date: sales.date, slot: sales.slot };
  return db
    .select({ ...departureColumns, seatCount: heldSeatCountSql.as('seat_count') })
    .from(sales)
    .where(and(matchScope(sales, scope), holdsSeatsSql))
    .groupBy(...Object.values(departureColumns));
}

function selectClosures(db: Database, scope: OccupancyScope) {
  return db.select().from(closedSlots).where(matchScope(closedSlots, scope));
}

function selectFullDepartures(db: Database, scope: OccupancyScope) {
  const heldSeats = countHeldSeatsByDeparture(db, scope).as('held_seats');
  return db
    .select({ productId: heldSeats.productId, date: heldSeats.date, slot: heldSeats.slot })
    .from(heldSeats)
    .innerJoin(products, eq(products.id, heldSeats.productId))
    .where(gte(heldSeats.seatCount, products.slotCapacity));
}

/**
 * The departures that the schedule, cut-off and closures allow; a full one has 0 seats.
 * An absent bound of `range` is the booking window's.
 */
export async function listAvailability(
  dependencies: Dependencies,
  productId: string,
  range: Partial<DateRange>,
) {
  const product = await getActiveProduct(dependencies, productId);
  const now = dependencies.clock.getTime();
  const dates = listBookableDates(range, now);
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) return [];

  const scope = { productId, from, to };
  const [closures, heldSeats] = await Promise.all([
    selectClosures(dependencies.db, scope),
    product.slotCapacity === null ? [] : countHeldSeatsByDeparture(dependencies.db, scope),
  ]);
  const closedKeys = new Set(closures.map(toDepartureKey));
  const heldSeatCounts = new Map(heldSeats.map((row) => [toDepartureKey(row), row.seatCount]));
  return listScheduledDepartures(product, dates, now).flatMap(({ date, slot }) => {
    const key = toDepartureKey({ productId: product.id, date, slot });
    if (closedKeys.has(key)) return [];
    const heldSeatCount = heldSeatCounts.get(key) ?? 0;
    return {
      date,
      slot,
      remainingSeatCount: subtractHeldSeats(product.slotCapacity, heldSeatCount),
    };
  });
}

/** The active products that have at least one free seat on `date`. */
export async function listAvailableProductIds(dependencies: Dependencies, date: string) {
  const { db, clock } = dependencies;
  const range = { from: date, to: date };
  const [{ activeProductsById }, closures, fullDepartures] = await Promise.all([
    getCatalog(dependencies),
    selectClosures(db, range),
    selectFullDepartures(db, range),
  ]);
  const unavailableKeys = new Set([...closures, ...fullDepartures].map(toDepartureKey));
  const now = clock.getTime();
  const dates = listBookableDates(range, now);

  const hasFreeSeat = (product: Product) =>
    listScheduledDepartures(product, dates, now).some(
      ({ slot }) => !unavailableKeys.has(toDepartureKey({ productId: product.id, date, slot })),
    );
  return [...activeProductsById.values()].filter(hasFreeSeat).map(({ id }) => id);
}
