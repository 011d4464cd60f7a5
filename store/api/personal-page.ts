import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { PERSISTED, queryClient } from '../query-client';
import { useMe } from './account';
import { api, type BodyOf, type Schemas } from './client';

export type PersonalPage = Schemas['PersonalPage'];

const personalPageQueryOptions = queryOptions({
  queryKey: ['personal-page'],
  queryFn: () => api.get('/personal-page'),
  ...PERSISTED,
});

/** Stays idle for a partner who is unverified or suspended, and so has no page. */
export function usePersonalPage() {
  const { kycState, isSuspended } = useMe();
  return useQuery({
    ...personalPageQueryOptions,
    enabled: kycState === 'approved' && !isSuspended,
  });
}

export function useUpdatePersonalPage({ hasInlineError = false } = {}) {
  return useMutation({
    mutationFn: (body: BodyOf<'patch', '/personal-page'>) => api.patch('/personal-page', { body }),
    onSuccess: (page) => queryClient.setQueryData(personalPageQueryOptions.queryKey, page),
    meta: { hasInlineError },
  });
}
