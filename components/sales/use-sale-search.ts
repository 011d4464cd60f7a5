import { useMemo } from 'react';
import type { SaleState } from '@domain/sale-state';
import { normalizeSaleSearchText } from '@domain/sale-search';
import { containsTerms, splitSearchTerms } from '@domain/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { type SaleScope, type SaleSummary, useSales } from '@/store/api/sales';

function searchSales(sales: SaleSummary[], searchText: string): SaleSummary[] {
  const terms = splitSearchTerms(normalizeSaleSearchText(searchText));
  return sales.filter(({ code, customerName }) => {
    const saleText = normalizeSaleSearchText(`${code} ${customerName ?? ''}`);
    return containsTerms(saleText, terms);
  });
}

/** The sales that match `searchText`: from the server, or from the cached list while offline. */
export function useSaleSearch(scope: SaleScope, state: SaleState | undefined, searchText: string) {
  const isOnline = useIsOnline();
  const query = useSales({ scope, state, q: isOnline ? searchText : undefined });
  const data = useMemo(
    () => (isOnline || !query.data ? query.data : searchSales(query.data, searchText)),
    [isOnline, query.data, searchText],
  );
  return { ...query, data };
}
