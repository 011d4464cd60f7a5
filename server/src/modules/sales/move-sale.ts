import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { type Sale, saleEvents, sales } from '../../db/schema/sales.ts';
import { publishSaleUpdate } from './notify-sale.ts';

/** Stores a locked sale's new date and slot. The caller has reserved the seats. */
export async function moveSale(
  tx: Database,
  sale: Sale,
  { date, slot, now }: { date: string; slot: string; now: Date },
): Promise<Sale> {
  // Reconciliation stops 30 days after the former date; a due sync schedules it for the new one.
  const rows = await tx
    .update(sales)
    .set({ date, slot, intentSyncDueAt: now })
    .where(eq(sales.id, sale.id))
    .returning();
  await tx.insert(saleEvents).values({ saleId: sale.id, type: 'rescheduled', createdAt: now });
  await publishSaleUpdate(tx, sale.id);
  return getOnlyRow(rows);
}
