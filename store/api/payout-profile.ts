import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { BANK_CODE_LENGTH } from '@domain/clabe';
import { invalidateQueryRoots, queryClient } from '../query-client';
import { api, type BodyOf, type Schemas } from './client';

export type PayoutProfile = Schemas['PayoutProfile'];

// Bank and tax data must never be PERSISTED.
const payoutProfileQueryOptions = queryOptions({
  queryKey: ['payout-profile'],
  queryFn: () => api.get('/payout-profile'),
});

export function usePayoutProfile() {
  return useQuery(payoutProfileQueryOptions);
}

/** The server keeps every field that the body omits. */
export function useSavePayoutProfile() {
  return useMutation({
    mutationFn: (body: BodyOf<'put', '/payout-profile'>) => api.put('/payout-profile', { body }),
    onSuccess(profile) {
      queryClient.setQueryData(payoutProfileQueryOptions.queryKey, profile);
      void invalidateQueryRoots('wallet', 'payouts', 'sales', 'getting-started');
    },
    meta: { hasInlineError: true },
  });
}

/** The bank of a CLABE that is being typed, once `digits` holds a listed bank code. */
export function useBankName(digits: string): string | undefined {
  const code = digits.slice(0, BANK_CODE_LENGTH);
  const { data: bank } = useQuery({
    queryKey: ['banks', code],
    queryFn: () => api.get('/banks/{code}', { path: { code } }),
    enabled: /^\d{3}$/.test(code),
    staleTime: Infinity,
  });
  return bank?.name ?? undefined;
}
