import { eq, lte, or } from 'drizzle-orm';
import { leads } from '../../db/schema/leads.ts';
import { countWhere, getOnlyRow } from '../../db/query-helpers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { matchLeadFilter } from './lead-filters.ts';

export async function countLeads({ db, clock }: Dependencies, partnerId: string) {
  const rows = await db
    .select({
      open: countWhere(matchLeadFilter('open')),
      new: countWhere(matchLeadFilter('new')),
      contacted: countWhere(matchLeadFilter('contacted')),
      won: countWhere(matchLeadFilter('won')),
      lost: countWhere(matchLeadFilter('lost')),
      actionable: countWhere(or(matchLeadFilter('new'), lte(leads.followUpAt, clock.getTime()))),
    })
    .from(leads)
    .where(eq(leads.assignedTo, partnerId));
  return getOnlyRow(rows);
}
