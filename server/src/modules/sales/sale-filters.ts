import { and, type Column, eq, gt, lte, or, type SQL } from 'drizzle-orm';
import { matchSearchTerms } from '../../db/query-helpers.ts';
import { type Sale, sales } from '../../db/schema/sales.ts';
import type { SaleState } from '../../domain/sale-state.ts';
import { normalizeSaleSearchText } from '../../domain/sale-search.ts';

export function buildSaleSearchText(
  sale: Pick<Sale, 'code' | 'customerName' | 'customerPhone'>,
): string {
  return normalizeSaleSearchText(`${sale.code} ${sale.customerName} ${sale.customerPhone}`);
}

/** Matches the booking code and the customer's name and phone, unless `searchText` narrows them. */
export function matchSaleSearch(
  query = '',
  searchText: Column | SQL = sales.searchText,
): SQL | undefined {
  return matchSearchTerms(searchText, normalizeSaleSearchText(query));
}

/** Unpaid sales past `expiresAt` whose expiry is not stored yet. */
export function matchOverdueSales(now: Date): SQL | undefined {
  return and(eq(sales.state, 'awaiting_payment'), lte(sales.expiresAt, now));
}

/** The SQL counterpart of `getEffectiveState`. */
export function matchEffectiveState(state: SaleState | undefined, now: Date): SQL | undefined {
  switch (state) {
    case undefined:
      return undefined;
    case 'awaiting_payment':
      return and(eq(sales.state, state), gt(sales.expiresAt, now));
    case 'expired':
      return or(eq(sales.state, state), matchOverdueSales(now));
    default:
      return eq(sales.state, state);
  }
}
