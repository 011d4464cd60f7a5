import { and, eq, exists, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { closedSlots, type Product, products } from '../../db/schema/catalog.ts';
import { sales } from '../../db/schema/sales.ts';
import { type Departure, hasSeatsFor } from '../../domain/availability.ts';
import { countSeats, type Party } from '../../domain/commission.ts';
import { SEAT_HOLDING_STATES } from '../../domain/sale-state.ts';
import { matchClosedSlot } from './close-slot.ts';
import { lockSlot, lockSlotShared, type ProductDeparture } from './lock-slot.ts';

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

export interface Occupancy {
  isClosed: boolean;
  /** 0 for a departure without a capacity, whose seats are not summed. */
  heldSeatCount: number;
}

type OccupancyKey = keyof ProductDeparture | 'slotCapacity' | 'excludedSaleId';

/**
 * The fields of an `Occupancy`. Read them in a statement after `lockSeats`: a statement that waits
 * for the lock itself would not see the sale that held it.
 */
export function buildOccupancyFields(tx: Database, keys: Record<OccupancyKey, SQLWrapper>) {
  const heldSeats = tx
    .select({ seatCount: heldSeatCountSql })
    .from(sales)
    .where(
      and(
        sql`${keys.slotCapacity}::int is not null`,
        eq(sales.productId, keys.productId),
        eq(sales.date, keys.date),
        eq(sales.slot, keys.slot),
        holdsSeatsSql,
        sql`${sales.id} is distinct from ${keys.excludedSaleId}`,
      ),
    );
  const closure = tx.select().from(closedSlots).where(matchClosedSlot(keys));
  return { isClosed: exists(closure).mapWith(Boolean), heldSeatCount: sql<number>`${heldSeats}` };
}

/** Keeps the departure's `Occupancy` true until `tx` ends. */
export function lockSeats(tx: Database, { product, date, slot }: SeatRequest): Promise<void> {
  const departure = { productId: product.id, date, slot };
  return product.slotCapacity === null ? lockSlotShared(tx, departure) : lockSlot(tx, departure);
}

/** Call `lockSeats` first. */
export async function readOccupancy(tx: Database, request: SeatRequest): Promise<Occupancy> {
  const { product, date, slot, excludedSaleId = null } = request;
  const fields = buildOccupancyFields(tx, {
    productId: products.id,
    date: sql.param(date),
    slot: sql.param(slot),
    slotCapacity: sql.param(product.slotCapacity),
    excludedSaleId: sql.param(excludedSaleId),
  });
  return getOnlyRow(await tx.select(fields).from(products).where(eq(products.id, product.id)));
}

/** Checks the capacity and closures only, not the schedule. Locks the slot until `tx` ends. */
export async function hasFreeSeats(tx: Database, request: SeatRequest): Promise<boolean> {
  await lockSeats(tx, request);
  const { isClosed, heldSeatCount } = await readOccupancy(tx, request);
  const remainingSeatCount = subtractHeldSeats(request.product.slotCapacity, heldSeatCount);
  return !isClosed && hasSeatsFor(remainingSeatCount, countSeats(request.party));
}
