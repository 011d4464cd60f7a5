import {
  type InfiniteData,
  type MutationMeta,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { type ContactChannel, isLeadOpen, LEAD_URGENCIES, type LeadFilter } from '@domain/lead';
import { searchLeads } from '@domain/lead-search';
import { invalidateQueryRoots, PERSISTED, queryClient } from '../query-client';
import { api, type BodyOf, type Schemas } from './client';
import { CURSOR_PAGING, joinPages, type Page } from './paging';

export type Lead = Schemas['Lead'];
export type LeadDetail = Schemas['LeadDetail'];
export type LeadActivity = Schemas['LeadActivity'];
export type LeadCounts = Schemas['LeadCounts'];

const LIST_KEY = ['leads', 'list'];

interface LeadCriteria {
  /** Absent for open and closed leads alike. */
  state?: LeadFilter;
  q?: string;
}

type LeadPages = InfiniteData<Page<Lead>, string | undefined>;

/** The leads of the cached lists, each once, as the most recently loaded list has it. */
function listCachedLeads(): Lead[] {
  const oldestFirstLeads = queryClient
    .getQueryCache()
    .findAll({ queryKey: LIST_KEY })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => queryClient.getQueryData<LeadPages>(queryKey)?.pages ?? [])
    .flatMap((page) => page.items);
  return [...new Map(oldestFirstLeads.map((lead) => [lead.id, lead])).values()];
}

/** Undefined without a match, because the server may have leads that were never loaded. */
function filterCachedLeads({ state, q = '' }: LeadCriteria): LeadPages | undefined {
  const getUrgencyIndex = (lead: Lead) => LEAD_URGENCIES.indexOf(lead.urgency);
  const items = searchLeads(listCachedLeads(), q)
    .filter((lead) => !state || (state === 'open' ? isLeadOpen(lead) : lead.state === state))
    .sort((first, second) => getUrgencyIndex(first) - getUrgencyIndex(second));
  if (items.length === 0) return undefined;
  return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
}

/** Until the server answers, as when offline, `data` holds the matches from the other cached lists. */
export function useLeads({ state, q }: LeadCriteria) {
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, state ?? 'all', q ?? ''],
    queryFn: ({ pageParam, signal }) =>
      api.get('/leads', { query: { state, q: q || undefined, cursor: pageParam }, signal }),
    select: joinPages<Lead>,
    ...CURSOR_PAGING,
    placeholderData: () => filterCachedLeads({ state, q }),
    ...(!q && PERSISTED),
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
  const lead: Lead | undefined = query.data ?? listCachedLeads().find(({ id }) => id === leadId);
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
  meta?: MutationMeta,
) {
  return useMutation({
    mutationFn,
    onSuccess: (lead) => queryClient.setQueryData(createLeadQueryOptions(lead.id).queryKey, lead),
    // Also after a failure, which may mean that the lead was reassigned or closed.
    onSettled: () => void refreshLeads(),
    meta,
  });
}

export function useUpdateLead(leadId: string, meta?: MutationMeta) {
  return useLeadMutation(
    (body: BodyOf<'patch', '/leads/{id}'>) =>
      api.patch('/leads/{id}', { path: { id: leadId }, body }),
    meta,
  );
}

/** The caller reports a failure, because its message names the lead. */
export function useRecordContact() {
  return useLeadMutation(
    ({ leadId, channel }: { leadId: string; channel: ContactChannel }) =>
      api.post('/leads/{id}/contacts', { path: { id: leadId }, body: { channel } }),
    { isSilent: true },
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
