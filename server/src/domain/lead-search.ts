import { normalizePhoneInput } from './phone.ts';
import { containsTerms, normalizeSearchText, splitSearchTerms } from './text.ts';

interface SearchableLead {
  name: string;
  phone: string;
  email?: string | null;
  interest: string;
}

export function buildLeadSearchText(lead: SearchableLead): string {
  return normalizeSearchText([lead.name, lead.phone, lead.email, lead.interest].join(' '));
}

/** A query that is a phone number matches however its digits are grouped. */
export function normalizeLeadQuery(query: string): string {
  const phone = normalizePhoneInput(query);
  return /^\+?\d+$/.test(phone) ? phone : query;
}

/** The in-memory equivalent of the server's SQL search, for the app's cached leads. */
export function searchLeads<Lead extends SearchableLead>(leads: Lead[], query: string): Lead[] {
  const terms = splitSearchTerms(normalizeLeadQuery(query));
  return leads.filter((lead) => containsTerms(buildLeadSearchText(lead), terms));
}
