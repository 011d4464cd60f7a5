import { eq, inArray, type SQL } from 'drizzle-orm';
import { matchSearchTerms } from '../../db/query-helpers.ts';
import { leads } from '../../db/schema/leads.ts';
import { type LeadFilter, OPEN_LEAD_STATES } from '../../domain/lead.ts';
import { normalizeLeadQuery } from '../../domain/lead-search.ts';

export const isOpen = inArray(leads.state, OPEN_LEAD_STATES);

export function matchLeadFilter(filter: LeadFilter | undefined): SQL | undefined {
  return filter === 'open' ? isOpen : filter && eq(leads.state, filter);
}

export function matchLeadSearch(query = ''): SQL | undefined {
  return matchSearchTerms(leads.searchText, normalizeLeadQuery(query));
}
