import { and, eq, exists, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow, memoizeByKey } from '../../db/query-helpers.ts';
import { closedSlots, type Product } from '../../db/schema/catalog.ts';
import { sales } from '../../db/schema/sales.ts';
import { type Departure, hasSeatsFor } from '../../domain/availability.ts';
import { countSeats, type Party } from '../../domain/commission.ts';
import { SEAT_HOLDING_STATES } from '../../domain/sale-state.ts';
import { matchClosedSlot } from './close-slot.ts';
import { lockSlot, lockSlotShared } from './lock-slot.ts';

export interface SeatRequest extends Departure {
  product: Pick<Product, 'id' | 'slotCapacity'>;
  party: Party;
  /** A sale whose seats are not counted, because it is the one being moved. */
  excludedSaleId?: string;
}

export const heldSeatCountSql = sql<number>`coalesce(sum(${sales.adults} + ${sales.children}), 0)::int`;
export const holdsSeatsSql = inArray(sales.state, SEAT_HOLDING_STATES);

/** Never negative: the operator can lower `slotCapacity` below the seats already sold. */
export function subtractHeldSeats(slotCapacity: number | null, heldSeatCount: number) {
  return slotCapacity === null ? null : Math.max(0, slotCapacity - heldSeatCount);
}

const DEPARTURE_PLACEHOLDERS = {
  productId: sql.placeholder('productId'),
  date: sql.placeholder('date'),
  slot: sql.placeholder('slot'),
};

const getOccupancyQueries = memoizeByKey((tx: Database) => {
  const selectClosure = () =>
    tx
      .select({ slot: closedSlots.slot })
      .from(closedSlots)
      .where(matchClosedSlot(DEPARTURE_PLACEHOLDERS));
  return {
    closure: selectClosure().prepare('find_closed_slot'),
    // One round trip, because every other sale of the slot is waiting for its lock.
    occupancy: tx
      .select({ isClosed: exists(selectClosure()).mapWith(Boolean), seatCount: heldSeatCountSql })
      .from(sales)
      .where(
        and(
          eq(sales.productId, DEPARTURE_PLACEHOLDERS.productId),
          eq(sales.date, DEPARTURE_PLACEHOLDERS.date),
          eq(sales.slot, DEPARTURE_PLACEHOLDERS.slot),
          holdsSeatsSql,
          sql`${sales.id} is distinct from ${sql.placeholder('excludedSaleId')}`,
        ),
      )
      .prepare('read_slot_occupancy'),
  };
});

/** Locks the slot, so that the result stays true until `tx` ends. */
export async function countFreeSeats(tx: Database, request: SeatRequest) {
  const { product, date, slot, excludedSaleId = null } = request;
  const departure = { productId: product.id, date, slot };
  const queries = getOccupancyQueries(tx);
  if (product.slotCapacity === null) {
    await lockSlotShared(tx, departure);
    const closures = await queries.closure.execute(departure);
    return { isClosed: closures.length > 0, remainingSeatCount: null };
  }

  await lockSlot(tx, departure);
  const { isClosed, seatCount } = getOnlyRow(
    await queries.occupancy.execute({ excludedSaleId, ...departure }),
  );
  return { isClosed, remainingSeatCount: subtractHeldSeats(product.slotCapacity, seatCount) };
}

/** Checks the capacity and closures only, not the schedule. Locks the slot until `tx` ends. */
export async function hasFreeSeats(tx: Database, request: SeatRequest): Promise<boolean> {
  const { isClosed, remainingSeatCount } = await countFreeSeats(tx, request);
  return !isClosed && hasSeatsFor(remainingSeatCount, countSeats(request.party));
}
