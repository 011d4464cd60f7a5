import type { Sale } from '../../db/schema/sales.ts';
import { toCancunDate } from '../../domain/calendar.ts';
import { createConflictError } from '../../errors.ts';

/** Throws 409 when the sale is for another day than `now`'s, unless `allowDateMismatch` is set. */
export function assertSaleDate(sale: Sale, now: Date, allowDateMismatch = false): void {
  const today = toCancunDate(now);
  if (sale.date === today || allowDateMismatch) return;
  throw createConflictError(
    'date_mismatch',
    `The sale's date is ${sale.date} and today is ${today}; set allowDateMismatch to continue`,
    { saleId: sale.id, date: sale.date },
  );
}
