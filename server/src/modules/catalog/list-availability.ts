import { and, between, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { closedSlots, type Product } from '../../db/schema/catalog.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  hasSeatsFor,
  listBookableDates,
  listScheduledDepartures,
} from '../../domain/availability.ts';
import { getCatalog } from './catalog-cache.ts';
import { heldSeatCountSql, holdsSeatsSql, subtractHeldSeats } from './count-free-seats.ts';
import { getActiveProduct } from './get-product.ts';
import { toDepartureKey } from './lock-slot.ts';

type DateRange = { from: string; to: string };

function toIdArray(products: Product[]) {
  return sql`${sql.param(products.map(({ id }) => id))}::uuid[]`;
}

async function findClosedDepartureKeys(db: Database, products: Product[], range: DateRange) {
  const rows = await db
    .select()
    .from(closedSlots)
    .where(
      and(
        sql`${closedSlots.productId} = any(${toIdArray(products)})`,
        between(closedSlots.date, range.from, range.to),
      ),
    );
  return new Set(rows.map(toDepartureKey));
}

async function countHeldSeatsByDeparture(db: Database, products: Product[], range: DateRange) {
  const limitedProducts = products.filter((product) => product.slotCapacity !== null);
  if (limitedProducts.length === 0) return new Map<string, number>();
  const departureColumns = { productId: sales.productId, date: sales.date, slot: sales.slot };
  const rows = await db
    .select({ ...departureColumns, seatCount: heldSeatCountSql })
    .from(sales)
    .where(
      and(
        sql`${sales.productId} = any(${toIdArray(limitedProducts)})`,
        between(sales.date, range.from, range.to),
        holdsSeatsSql,
      ),
    )
    .groupBy(...Object.values(departureColumns));
  return new Map(rows.map((row) => [toDepartureKey(row), row.seatCount]));
}

/** The departures that the schedule, cut-off and closures allow; a full one has 0 seats. */
async function listOpenDepartures(
  { db, clock }: Dependencies,
  products: Product[],
  requestedRange: Partial<DateRange>,
) {
  const now = clock.getTime();
  const dates = listBookableDates(requestedRange, now);
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) return [];

  const [closedKeys, heldSeatCounts] = await Promise.all([
    findClosedDepartureKeys(db, products, { from, to }),
    countHeldSeatsByDeparture(db, products, { from, to }),
  ]);
  return products.flatMap((product) =>
    listScheduledDepartures(product, dates, now).flatMap(({ date, slot }) => {
      const key = toDepartureKey({ productId: product.id, date, slot });
      if (closedKeys.has(key)) return [];
      const heldSeatCount = heldSeatCounts.get(key) ?? 0;
      const remainingSeatCount = subtractHeldSeats(product.slotCapacity, heldSeatCount);
      return { productId: product.id, date, slot, remainingSeatCount };
    }),
  );
}

/** An absent bound of `range` is the booking window's. */
export async function listAvailability(
  dependencies: Dependencies,
  productId: string,
  range: Partial<DateRange>,
) {
  return listOpenDepartures(dependencies, [await getActiveProduct(dependencies, productId)], range);
}

/** The active products that have at least one free seat on `date`. */
export async function listAvailableProductIds(dependencies: Dependencies, date: string) {
  const products = [...(await getCatalog(dependencies)).activeProductsById.values()];
  const departures = await listOpenDepartures(dependencies, products, { from: date, to: date });
  const productIds = departures
    .filter(({ remainingSeatCount }) => hasSeatsFor(remainingSeatCount, 1))
    .map(({ productId }) => productId);
  return [...new Set(productIds)];
}
