import { and, between, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { closedSlots, type Product } from '../../db/schema/catalog.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  type Departure,
  hasSeatsFor,
  listBookableDates,
  listScheduledDepartures,
} from '../../domain/availability.ts';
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
    .select({ ...departureColumns, seatCount: heldSeatCountSql })
    .from(sales)
    .where(and(matchScope(sales, scope), holdsSeatsSql))
    .groupBy(...Object.values(departureColumns));
}

/** Reads the closures and the held seats in `scope`, to answer for any of its departures. */
async function loadOccupancy(db: Database, scope: OccupancyScope, products: Product[]) {
  const hasCapacity = products.some((product) => product.slotCapacity !== null);
  const [closures, heldSeats] = await Promise.all([
    db.select().from(closedSlots).where(matchScope(closedSlots, scope)),
    hasCapacity ? countHeldSeatsByDeparture(db, scope) : [],
  ]);
  const closedKeys = new Set(closures.map(toDepartureKey));
  const heldSeatCounts = new Map(heldSeats.map((row) => [toDepartureKey(row), row.seatCount]));

  return (product: Product, { date, slot }: Departure) => {
    const key = toDepartureKey({ productId: product.id, date, slot });
    return {
      isClosed: closedKeys.has(key),
      remainingSeatCount: subtractHeldSeats(product.slotCapacity, heldSeatCounts.get(key) ?? 0),
    };
  };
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

  const getOccupancy = await loadOccupancy(dependencies.db, { productId, from, to }, [product]);
  return listScheduledDepartures(product, dates, now).flatMap((departure) => {
    const { isClosed, remainingSeatCount } = getOccupancy(product, departure);
    return isClosed ? [] : { ...departure, remainingSeatCount };
  });
}

/** The active products that have at least one free seat on `date`. */
export async function listAvailableProductIds(dependencies: Dependencies, date: string) {
  const products = [...(await getCatalog(dependencies)).activeProductsById.values()];
  const now = dependencies.clock.getTime();
  const range = { from: date, to: date };
  const dates = listBookableDates(range, now);
  const getOccupancy = await loadOccupancy(dependencies.db, range, products);

  const hasFreeSeat = (product: Product) =>
    listScheduledDepartures(product, dates, now).some((departure) => {
      const { isClosed, remainingSeatCount } = getOccupancy(product, departure);
      return !isClosed && hasSeatsFor(remainingSeatCount, 1);
    });
  return products.filter(hasFreeSeat).map(({ id }) => id);
}
