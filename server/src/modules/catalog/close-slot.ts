import { and, eq, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { closedSlots } from '../../db/schema/catalog.ts';
import { publishEvents } from '../../realtime/publish-events.ts';
import { lockSlot, type ProductDeparture } from './lock-slot.ts';

export function matchClosedSlot({
  productId,
  date,
  slot,
}: Record<keyof ProductDeparture, string | SQLWrapper>) {
  return and(
    eq(closedSlots.productId, productId),
    eq(closedSlots.date, date),
    eq(closedSlots.slot, slot),
  );
}

/** Waits for the sales being created on `departure`; once `tx` commits, no other can be. */
export async function markSlotClosed(tx: Database, departure: ProductDeparture): Promise<void> {
  const { productId, date, slot } = departure;
  await lockSlot(tx, departure);
  await tx.insert(closedSlots).values({ productId, date, slot }).onConflictDoNothing();
  await publishEvents(tx, [{ type: 'product.updated', id: productId, userId: null }]);
}
