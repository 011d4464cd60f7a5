import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import { invalidateQueryRoots, PERSISTED } from '../query-client';
import { api, type Schemas } from './client';
import { CURSOR_PAGING, joinPages, type Page } from './paging';

export type Wallet = Schemas['Wallet'];
export type UpcomingPayout = Schemas['UpcomingPayout'];
export type Payout = Schemas['Payout'];
export type PayoutLine = Schemas['PayoutLine'];
export type PendingLine = Schemas['PendingLine'];
export type MaskedAccount = NonNullable<Wallet['account']>;

/** Inclusive. */
export interface PayDateRange {
  from: string;
  to: string;
}

type LinePage<Line> = Page<Line> & { totalMxn: number };

// These responses name an account only by its bank and last four digits, so they may be persisted.

export function useWallet() {
  return useQuery({ ...PERSISTED, queryKey: ['wallet'], queryFn: () => api.get('/wallet') });
}

export function usePayouts(excludedIds: (string | null)[]) {
  return useInfiniteQuery({
    ...PERSISTED,
    ...CURSOR_PAGING,
    queryKey: ['payouts', 'list'],
    queryFn: ({ pageParam }) => api.get('/payouts', { query: { cursor: pageParam } }),
    select: (data) => joinPages(data).filter((payout) => !excludedIds.includes(payout.id)),
  });
}

export function usePayout(id: string) {
  return useQuery({
    ...PERSISTED,
    queryKey: ['payouts', 'detail', id],
    queryFn: () => api.get('/payouts/{id}', { path: { id } }),
  });
}

function selectTotal(data: InfiniteData<LinePage<unknown>, unknown>) {
  return data.pages[0]?.totalMxn;
}

function useLines<Line>(
  keyParts: unknown[],
  fetchPage: (cursor: string | undefined) => Promise<LinePage<Line>>,
) {
  const options = infiniteQueryOptions({
    ...PERSISTED,
    ...CURSOR_PAGING,
    queryKey: ['wallet', 'lines', ...keyParts],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
  });
  const query = useInfiniteQuery({ ...options, select: joinPages<Line> });
  const { data: totalMxn } = useInfiniteQuery({ ...options, select: selectTotal });
  return { query, totalMxn };
}

export type Lines<Line> = ReturnType<typeof useLines<Line>>;

export function usePendingLines() {
  return useLines(['pending'], (cursor) => api.get('/wallet/pending-lines', { query: { cursor } }));
}

export function usePayoutLines({ from, to }: PayDateRange) {
  return useLines([from, to], (cursor) =>
    api.get('/wallet/lines', { query: { from, to, cursor } }),
  );
}

export function useCarryOverLines() {
  return useLines(['carry-over'], (cursor) =>
    api.get('/wallet/carry-over-lines', { query: { cursor } }),
  );
}

export function useReportMissingCheckIn() {
  return useMutation({
    mutationFn: (id: string) => api.post('/sales/{id}/missing-check-in-report', { path: { id } }),
    onSuccess: () => invalidateQueryRoots('wallet', 'sales'),
    meta: { hasInlineError: true },
  });
}

export function useOpenCfdi(id: string) {
  return useMutation({
    async mutationFn(format: 'pdf' | 'xml') {
      const link = await api.post('/payouts/{id}/cfdi-links', { path: { id }, body: { format } });
      await openBrowserAsync(link.url);
    },
  });
}

export function useOpenStatement() {
  return useMutation({
    async mutationFn(month: string) {
      const link = await api.post('/wallet/statement-links', { body: { month } });
      await openBrowserAsync(link.url);
    },
    meta: { hasInlineError: true },
  });
}
