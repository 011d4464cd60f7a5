import { and, eq, inArray, ne, sql } from 'drizzle-orm';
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

async function countHeldSeats(tx: Database, { product, date, slot, excludedSaleId }: SeatRequest) {
  const rows = await tx
    .select({ seatCount: heldSeatCountSql })
    .from(sales)
    .where(
      and(
        eq(sales.productId, product.id),
        eq(sales.date, date),
        eq(sales.slot, slot),
        holdsSeatsSql,
        excludedSaleId ? ne(sales.id, excludedSaleId) : undefined,
      ),
    );
  return getOnlyRow(rows).seatCount;
}

const getClosureQuery = memoizeByKey((tx: Database) =>
  tx
    .select({ slot: closedSlots.slot })
    .from(closedSlots)
    .where(
      matchClosedSlot({
        productId: sql.placeholder('productId'),
        date: sql.placeholder('date'),
        slot: sql.placeholder('slot'),
      }),
    )
    .prepare('find_closed_slot'),
);

/** Locks the slot, so that the result stays true until `tx` ends. */
export async function countFreeSeats(tx: Database, request: SeatRequest) {
  const { product, date, slot } = request;
  const departure = { productId: product.id, date, slot };
  const isUnlimited = product.slotCapacity === null;
  await (isUnlimited ? lockSlotShared : lockSlot)(tx, departure);

  const closures = await getClosureQuery(tx).execute(departure);
  const heldSeatCount = isUnlimited ? 0 : await countHeldSeats(tx, request);
  return {
    isClosed: closures.length > 0,
    remainingSeatCount: subtractHeldSeats(product.slotCapacity, heldSeatCount),
  };
}

/** Checks the capacity and closures only, not the schedule. Locks the slot until `tx` ends. */
export async function hasFreeSeats(tx: Database, request: SeatRequest): Promise<boolean> {
  const { isClosed, remainingSeatCount } = await countFreeSeats(tx, request);
  return !isClosed && hasSeatsFor(remainingSeatCount, countSeats(request.party));
}
