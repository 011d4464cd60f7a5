import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/query-persist-client-core';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { getErrorMessage } from '@/utils/error-message';
import { showToast } from '@/utils/toast';
import { ApiError } from './api/api-error';
import { createQueryPersister } from './query-persister';
import { reportError } from './report-error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: {
      /** The calling component shows the failure while it is mounted; otherwise a toast does. */
      hasInlineError?: boolean;
      /** The partner did not ask for the write, so nothing shows its failure. */
      isSilent?: boolean;
    };
  }
}

/** Spread into a query's options to keep its data on disk. Never use it for identity or bank data. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity } as const;

/** Mutations whose screen or sheet closed, so that it can no longer show their failure. */
const unobservedMutations = new WeakSet<object>();

const mutationCache = new MutationCache({
  onError(error, _variables, _result, mutation) {
    reportError(error);
    const isShownInline = mutation.meta?.hasInlineError && !unobservedMutations.has(mutation);
    if (isShownInline || mutation.meta?.isSilent) return;
    showToast({ tone: 'danger', title: getErrorMessage(error) });
  },
});
mutationCache.subscribe((event) => {
  if (event.type === 'observerRemoved') unobservedMutations.add(event.mutation);
});

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportError }),
  mutationCache,
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof ApiError && error.isTransient,
    },
    // An offline write must fail with a message instead of waiting to run later.
    mutations: { networkMode: 'always' },
  },
});

const persistOptions = {
  queryClient,
  persister: createQueryPersister(reportError),
  // Another version of the app may expect another shape of data.
  buster: Constants.expoConfig?.version,
};

/** Restores the persisted queries and keeps them saved. Returns the function that stops saving. */
export async function restoreQueries(): Promise<() => void> {
  await persistQueryClientRestore({
    ...persistOptions,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED } },
  }).catch(reportError);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return persistQueryClientSubscribe({
    ...persistOptions,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => !!query.meta?.isPersisted && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

export async function eraseQueries(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}

/** Refetches every query whose key starts with one of `keyRoots`. */
export async function invalidateQueryRoots(...keyRoots: string[]): Promise<void> {
  await Promise.all(
    keyRoots.map((keyRoot) => queryClient.invalidateQueries({ queryKey: [keyRoot] })),
  );
}
