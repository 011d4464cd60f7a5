import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { Split } from '@domain/split';
import { invalidateQueryRoots, PERSISTED } from '../query-client';
import { hasErrorCode } from './api-error';
import { api, type BodyOf, type Schemas } from './client';
import { CURSOR_PAGING, joinPages } from './paging';

export type Team = Schemas['Team'];
export type TeamMember = Schemas['TeamMember'];
export type TeamInvitation = Schemas['TeamInvitation'];
export type ReceivedInvitation = Schemas['ReceivedInvitation'];
export type TeamChange = Schemas['TeamChange'];
export type TeamWeek = Schemas['TeamWeek'];

async function fetchTeam(): Promise<Team | null> {
  try {
    return await api.get('/team');
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** `data` is null for a partner without a team. */
export function useTeam() {
  return useQuery({ queryKey: ['team', 'detail'], queryFn: fetchTeam, ...PERSISTED });
}

/** The newest invitations to the partner's address, recently revoked ones included. */
export function useReceivedInvitations() {
  return useQuery({
    queryKey: ['team', 'invitations'],
    queryFn: async () => (await api.get('/team/invitations')).items,
  });
}

export function useTeamWeek(teamId: string) {
  return useQuery({
    queryKey: ['team', 'week', teamId],
    queryFn: () => api.get('/team/week'),
    ...PERSISTED,
  });
}

export function useTeamChanges(teamId: string | null) {
  return useInfiniteQuery({
    queryKey: ['team', 'changes', teamId],
    queryFn: ({ pageParam }) => api.get('/team/changes', { query: { cursor: pageParam } }),
    select: joinPages,
    ...CURSOR_PAGING,
  });
}

/** `me` carries the percentages that shares are previewed from; ownership decides who reads `sales`. */
export function refetchTeam(): Promise<void> {
  return invalidateQueryRoots('team', 'me', 'sales');
}

/** Refetches after a refusal too, because its usual cause is a team that changed meanwhile. */
function useTeamMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  { hasInlineError = true } = {},
) {
  return useMutation({
    mutationFn,
    onSuccess: refetchTeam,
    // Not awaited: an offline refetch is paused, and would keep the failure from being shown.
    onError: () => void refetchTeam(),
    meta: { hasInlineError },
  });
}

export function useCreateTeam() {
  return useTeamMutation((name: string) => api.post('/team', { body: { name } }));
}

export function useRenameTeam() {
  return useTeamMutation((name: string) => api.patch('/team', { body: { name } }));
}

export function useUpdateSplits() {
  return useTeamMutation((splits: Split[]) => api.put('/team/splits', { body: { splits } }));
}

export function useInvitePartner() {
  return useTeamMutation((body: BodyOf<'post', '/team/invitations'>) =>
    api.post('/team/invitations', { body }),
  );
}

export function useResendInvitation() {
  return useTeamMutation(
    (id: string) => api.post('/team/invitations/{id}/resend', { path: { id } }),
    { hasInlineError: false },
  );
}

export function useRevokeInvitation() {
  return useTeamMutation((id: string) => api.delete('/team/invitations/{id}', { path: { id } }));
}

export function useAcceptInvitation() {
  return useTeamMutation(
    (id: string) => api.post('/team/invitations/{id}/accept', { path: { id } }),
    { hasInlineError: false },
  );
}

export function useDeclineInvitation() {
  return useTeamMutation(
    (id: string) => api.post('/team/invitations/{id}/decline', { path: { id } }),
    { hasInlineError: false },
  );
}

/** With the partner's own id it leaves the team. */
export function useRemoveMember() {
  return useTeamMutation((userId: string) =>
    api.delete('/team/members/{userId}', { path: { userId } }),
  );
}

export function useTransferOwnership() {
  return useTeamMutation((userId: string) => api.put('/team/owner', { body: { userId } }));
}

export function useDissolveTeam() {
  return useTeamMutation(() => api.delete('/team'));
}
