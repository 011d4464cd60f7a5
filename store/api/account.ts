import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { invalidateQueryRoots, PERSISTED, queryClient } from '../query-client';
import { reportError } from '../report-error';
import { endSession, startSession } from '../session';
import { api, type BodyOf, type Schemas } from './client';

export type User = Schemas['User'];

const INLINE_ERROR = { hasInlineError: true };
const SIGN_OUT_TIMEOUT_MS = 3000;

export const meQueryOptions = queryOptions({
  queryKey: ['me'],
  queryFn: () => api.get('/me'),
  ...PERSISTED,
});

/** The signed-in partner. The navigator shows partner screens only once it is loaded. */
export function useMe(): User {
  const { data } = useQuery({ ...meQueryOptions, refetchOnMount: false });
  if (!data) throw new Error('useMe must be called inside the signed-in navigator');
  return data;
}

export function useUpdateMe({ hasInlineError = false } = {}) {
  return useMutation({
    mutationFn: (body: BodyOf<'patch', '/me'>) => api.patch('/me', { body }),
    onSuccess(user) {
      queryClient.setQueryData(meQueryOptions.queryKey, user);
      void invalidateQueryRoots('getting-started', 'personal-page', 'team');
    },
    meta: { hasInlineError },
  });
}

export function useSupport() {
  return useQuery({ queryKey: ['support'], queryFn: () => api.get('/support'), ...PERSISTED });
}

export function useRequestCode() {
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/request-code', { body: { email } }),
    meta: INLINE_ERROR,
  });
}

export function useSignIn() {
  return useMutation({
    mutationFn: async (body: BodyOf<'post', '/auth/verify'>) =>
      startSession(await api.post('/auth/verify', { body })),
    meta: INLINE_ERROR,
  });
}

export function useRequestReauthenticationCode() {
  return useMutation({
    mutationFn: () => api.post('/auth/reauthentication/request-code'),
    meta: INLINE_ERROR,
  });
}

export function useReauthenticate() {
  return useMutation({
    mutationFn: (code: string) => api.post('/auth/reauthentication/verify', { body: { code } }),
    meta: INLINE_ERROR,
  });
}

/** Signs out on this device even when the server cannot be told. */
export function useSignOut() {
  return useMutation({
    async mutationFn() {
      await api.post('/auth/sign-out', { timeout: SIGN_OUT_TIMEOUT_MS }).catch(reportError);
      await endSession();
    },
  });
}
