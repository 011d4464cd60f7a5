import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type Sale, sales } from '../../db/schema/sales.ts';
import { createNotFoundError } from '../../errors.ts';

export async function readSale(db: Database, saleId: string): Promise<Sale> {
  const [sale] = await db.select().from(sales).where(eq(sales.id, saleId));
  if (!sale) throw createNotFoundError('Sale');
  return sale;
}

/** Only the seller acts on a sale; for anyone else it is not found. */
export async function readOwnSale(db: Database, sellerId: string, saleId: string): Promise<Sale> {
  const sale = await readSale(db, saleId);
  if (sale.sellerId !== sellerId) throw createNotFoundError('Sale');
  return sale;
}
