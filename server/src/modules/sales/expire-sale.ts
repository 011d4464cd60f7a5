import type { Database } from '../../db/connection.ts';
import type { Sale } from '../../db/schema/sales.ts';
import { salesText } from '../../i18n/sales.ts';
import { changeSaleState } from './change-sale-state.ts';
import { notifySeller } from './notify-sale.ts';

/** Expires a locked `awaiting_payment` sale, which frees its seats, and tells the seller. */
export async function expireSale(tx: Database, sale: Sale, now: Date): Promise<Sale> {
  await notifySeller(tx, sale, {
    kind: 'sale_expired',
    now,
    getText: (locale, labels) => salesText[locale].expired(labels),
  });
  return changeSaleState(tx, sale, { state: 'expired', now });
}
