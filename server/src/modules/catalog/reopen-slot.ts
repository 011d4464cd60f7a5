import { closedSlots } from '../../db/schema/catalog.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { commitProductChange } from './change-product.ts';
import { matchClosedSlot } from './close-slot.ts';
import type { ProductDeparture } from './lock-slot.ts';

export async function reopenSlot(
  dependencies: Dependencies,
  operator: Pick<Operator, 'id'>,
  departure: ProductDeparture,
): Promise<void> {
  const { productId, date, slot } = departure;
  await commitProductChange(
    dependencies,
    { operator, productId, action: 'product.reopen_slot', details: { date, slot } },
    async (tx) => {
      const rows = await tx.delete(closedSlots).where(matchClosedSlot(departure)).returning();
      if (rows.length === 0) throw createNotFoundError('Closed slot');
    },
  );
}
