import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { SaleState } from '@domain/sale-state';
import { invalidateQueryRoots, PERSISTED, queryClient } from '../query-client';
import { api, type Schemas } from './client';
import { CURSOR_PAGING, joinPages, type Page } from './paging';

export type Sale = Schemas['Sale'];
export type SaleSummary = Schemas['SaleSummary'];
/** A sale whose customer the partner may read. */
export type FullSale = Extract<Sale, { visibility: 'full' }>;
export type NewSale = Schemas['NewSale'];
export type SaleScope = 'own' | 'team';

interface SaleFilter {
  scope?: SaleScope;
  state?: SaleState;
  q?: string;
  leadId?: string;
}

const LIST_KEY = ['sales', 'list'];
const getDetailKey = (saleId: string) => ['sales', 'detail', saleId];

export function useSales({ q, ...filter }: SaleFilter) {
  const query = { ...filter, q: q || undefined };
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, query],
    queryFn: ({ pageParam, signal }) =>
      api.get('/sales', { query: { ...query, cursor: pageParam }, signal }),
    ...CURSOR_PAGING,
    select: joinPages<SaleSummary>,
    ...(q ? { placeholderData: keepPreviousData } : PERSISTED),
  });
}

export function useSaleCounts(scope: SaleScope) {
  return useQuery({
    queryKey: ['sales', 'counts', scope],
    queryFn: () => api.get('/sales/counts', { query: { scope } }),
    ...PERSISTED,
  });
}

export function useSale(saleId: string) {
  return useQuery({
    queryKey: getDetailKey(saleId),
    queryFn: () => api.get('/sales/{id}', { path: { id: saleId } }),
    ...PERSISTED,
  });
}

/** The sale's row in any loaded list, for a sale whose detail is not cached. */
export function findCachedSaleSummary(saleId: string): SaleSummary | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<SaleSummary>>>({ queryKey: LIST_KEY })
    .flatMap(([, data]) => (data ? joinPages(data) : []))
    .find((sale) => sale.id === saleId);
}

function storeChangedSale(sale: Sale): void {
  void invalidateQueryRoots('sales', 'availability', 'leads', 'wallet', 'team', 'getting-started');
  queryClient.setQueryData(getDetailKey(sale.id), sale);
}

export function useCreateSale() {
  return useMutation({
    mutationFn: ({ body, idempotencyKey }: { body: NewSale; idempotencyKey: string }) =>
      api.post('/sales', { body, header: { 'idempotency-key': idempotencyKey } }),
    onSuccess: storeChangedSale,
    // A refusal can mean that the prices, the seats, the split or the partner's standing changed.
    onError: () => void invalidateQueryRoots('catalog', 'availability', 'me'),
    meta: { hasInlineError: true },
  });
}

export function useCancelSale(saleId: string) {
  return useMutation({
    mutationFn: () => api.post('/sales/{id}/cancel', { path: { id: saleId } }),
    onSuccess: storeChangedSale,
    // The customer may have paid a moment earlier.
    onError: () => void invalidateQueryRoots('sales'),
    meta: { hasInlineError: true },
  });
}

export function useResendVoucher(saleId: string) {
  return useMutation({
    mutationFn: (customerEmail: string) =>
      api.post('/sales/{id}/voucher/resend', { path: { id: saleId }, body: { customerEmail } }),
    onSuccess: storeChangedSale,
    meta: { hasInlineError: true },
  });
}
