import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type Sale, sales } from '../../db/schema/sales.ts';
import { createNotFoundError } from '../../errors.ts';

/** Reads the sale and serializes its changes until `tx` ends. */
export async function lockSale(tx: Database, saleId: string): Promise<Sale> {
  // `for update` would also block a payout run that only inserts rows referring to the sale.
  const [sale] = await tx.select().from(sales).where(eq(sales.id, saleId)).for('no key update');
  if (!sale) throw createNotFoundError('Sale');
  return sale;
}
