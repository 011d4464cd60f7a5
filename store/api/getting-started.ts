import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { GettingStartedAction } from '@domain/getting-started';
import { PERSISTED, queryClient } from '../query-client';
import { api, type Schemas } from './client';

export type StepProgress = Schemas['GettingStarted']['steps'][number];

const gettingStartedQueryOptions = queryOptions({
  queryKey: ['getting-started'],
  queryFn: () => api.get('/getting-started'),
  ...PERSISTED,
});

export function useGettingStarted() {
  return useQuery(gettingStartedQueryOptions);
}

/** Fails silently unless `hasErrorToast`: most actions are recorded without the partner asking. */
export function useRecordGettingStartedAction({ hasErrorToast = false } = {}) {
  return useMutation({
    mutationFn: (action: GettingStartedAction) =>
      api.post('/getting-started/actions', { body: { action } }),
    onSuccess: (progress) =>
      queryClient.setQueryData(gettingStartedQueryOptions.queryKey, progress),
    meta: { isSilent: !hasErrorToast },
  });
}
