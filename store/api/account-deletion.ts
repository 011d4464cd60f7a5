import { useMutation, useQuery } from '@tanstack/react-query';
import { i18n } from '@/i18n';
import { showToast } from '@/utils/toast';
import { invalidateQueryRoots } from '../query-client';
import { endSession } from '../session';
import { api, type Schemas } from './client';

export type DeletionBlockers = Schemas['DeletionBlockers'];

export function useDeletionBlockers() {
  return useQuery({
    queryKey: ['deletion-blockers'],
    queryFn: () => api.get('/me/deletion-blockers'),
    staleTime: 0,
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: () => api.delete('/me'),
    // The screen is gone once the session ends, so the confirmation is shown from here.
    async onSuccess() {
      await endSession();
      showToast({ tone: 'success', title: i18n.t('accountDeletion.deleted') });
    },
    onError: () => void invalidateQueryRoots('deletion-blockers'),
    meta: { hasInlineError: true },
  });
}
