import { MAX_PARTY_SIZE } from '@domain/commission';
import type { SalePrefill } from '@/app/navigation/routes';
import type { Lead } from '@/store/api/leads';

/** A lead has no ages, so everyone counts as an adult, up to the size of one sale. */
export function getLeadParty(lead: Lead) {
  return { adults: Math.min(lead.partySize, MAX_PARTY_SIZE), children: 0 };
}

export function toSalePrefill(lead: Lead): SalePrefill {
  return {
    ...getLeadParty(lead),
    date: lead.arrivalDate,
    customerName: lead.name,
    customerPhone: lead.phone,
    customerEmail: lead.email ?? undefined,
    customerLocale: lead.locale,
    leadId: lead.id,
  };
}
