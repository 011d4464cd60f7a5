import {
  type InfiniteData,
  keepPreviousData,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { ContactChannel, LeadFilter } from '@domain/lead';
import { invalidateQueryRoots, PERSISTED, queryClient } from '../query-client';
import { api, type BodyOf, type Schemas } from './client';
import { CURSOR_PAGING, joinPages, type Page } from './paging';

export type Lead = Schemas['Lead'];
export type LeadDetail = Schemas['LeadDetail'];
export type LeadActivity = Schemas['LeadActivity'];
export type LeadCounts = Schemas['LeadCounts'];

const LIST_KEY = ['leads', 'list'];

/** Without `state`, open and closed leads alike. */
export function useLeads({ state, q }: { state?: LeadFilter; q?: string }) {
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, state ?? 'all', q ?? ''],
    queryFn: ({ pageParam, signal }) =>
      api.get('/leads', { query: { state, q: q || undefined, cursor: pageParam }, signal }),
    select: joinPages<Lead>,
    ...CURSOR_PAGING,
    ...(q ? { placeholderData: keepPreviousData } : PERSISTED),
  });
}

export function useOpenLeads(q?: string) {
  return useLeads({ state: 'open', q });
}

export function useLeadCounts() {
  return useQuery({
    queryKey: ['leads', 'counts'],
    queryFn: () => api.get('/leads/counts'),
    ...PERSISTED,
  });
}

/** The leads that are new or whose follow-up is due. */
export function useLeadBadgeCount(): number {
  return useLeadCounts().data?.actionable ?? 0;
}

export function refreshLeads(): Promise<void> {
  return invalidateQueryRoots('leads');
}

function findListedLead(leadId: string): Lead | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Lead>>>({ queryKey: LIST_KEY })
    .flatMap(([, data]) => (data ? joinPages(data) : []))
    .find((lead) => lead.id === leadId);
}

// Not persisted: a reassigned lead would stay on disk, because nothing would refetch it.
function createLeadQueryOptions(leadId: string) {
  return queryOptions({
    queryKey: ['leads', 'detail', leadId],
    queryFn: () => api.get('/leads/{id}', { path: { id: leadId } }),
  });
}

/** `lead` comes from a cached list until the detail loads, so it shows at once and offline. */
export function useLead(leadId: string) {
  const query = useQuery(createLeadQueryOptions(leadId));
  const lead: Lead | undefined = query.data ?? findListedLead(leadId);
  return { query, lead };
}

export function useProductName(productId: string | undefined) {
  return useQuery({
    queryKey: ['leads', 'product-name', productId],
    queryFn: productId
      ? () => api.get('/products/{id}/name', { path: { id: productId } })
      : skipToken,
  });
}

function useLeadMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<LeadDetail>,
  { hasInlineError = false } = {},
) {
  return useMutation({
    mutationFn,
    onSuccess: (lead) => queryClient.setQueryData(createLeadQueryOptions(lead.id).queryKey, lead),
    // Also after a failure, which may mean that the lead was reassigned or closed.
    onSettled: () => void refreshLeads(),
    meta: { hasInlineError },
  });
}

export function useUpdateLead(leadId: string, options?: { hasInlineError: boolean }) {
  return useLeadMutation(
    (body: BodyOf<'patch', '/leads/{id}'>) =>
      api.patch('/leads/{id}', { path: { id: leadId }, body }),
    options,
  );
}

export function useRecordContact() {
  return useLeadMutation(
    ({ leadId, channel }: { leadId: string; channel: ContactChannel }) =>
      api.post('/leads/{id}/contacts', { path: { id: leadId }, body: { channel } }),
    { hasInlineError: true },
  );
}

/** `onSaved` runs even if the calling component unmounts during the request. */
export function useAddNote(leadId: string, { onSaved }: { onSaved: () => void }) {
  return useLeadMutation(
    async (text: string) => {
      const lead = await api.post('/leads/{id}/notes', { path: { id: leadId }, body: { text } });
      onSaved();
      return lead;
    },
    { hasInlineError: true },
  );
}

export function useDeleteNote(leadId: string) {
  return useLeadMutation(
    (noteId: number) => api.delete('/leads/{id}/notes/{noteId}', { path: { id: leadId, noteId } }),
    { hasInlineError: true },
  );
}
