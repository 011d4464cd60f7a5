import { eq, inArray, type SQL } from 'drizzle-orm';
import { matchSearchTerms } from '../../db/query-helpers.ts';
import { type Lead, leads } from '../../db/schema/leads.ts';
import { type LeadFilter, OPEN_LEAD_STATES } from '../../domain/lead.ts';
import { normalizePhoneInput } from '../../domain/phone.ts';
import { normalizeSearchText } from '../../domain/text.ts';

export const isOpen = inArray(leads.state, OPEN_LEAD_STATES);

export function matchLeadFilter(filter: LeadFilter | undefined): SQL | undefined {
  return filter === 'open' ? isOpen : filter && eq(leads.state, filter);
}

export function buildSearchText(
  lead: Pick<Lead, 'name' | 'phone' | 'interest'> & { email?: string | null },
): string {
  return normalizeSearchText([lead.name, lead.phone, lead.email, lead.interest].join(' '));
}

/** A query that is a phone number matches however its digits are grouped. */
export function matchLeadSearch(query = ''): SQL | undefined {
  const phone = normalizePhoneInput(query);
  return matchSearchTerms(leads.searchText, /^\+?\d+$/.test(phone) ? phone : query);
}
