import { sql } from 'drizzle-orm';
import { leads } from '../../db/schema/leads.ts';
import { addDays, toCancunDate } from '../../domain/calendar.ts';
import { LEAD_URGENCIES, type LeadUrgency } from '../../domain/lead.ts';
import { isOpen } from './lead-filters.ts';

const ARRIVING_SOON_DAYS = 3;

/** A traveller is assumed to be in the area for this long after arriving. */
const TYPICAL_STAY_DAYS = 7;

const URGENCIES_BY_PRIORITY = LEAD_URGENCIES.toReversed();

function toPriority(urgency: LeadUrgency) {
  return sql.raw(String(URGENCIES_BY_PRIORITY.indexOf(urgency)));
}

export function toUrgency(priority: number): LeadUrgency {
  return URGENCIES_BY_PRIORITY[priority] ?? 'closed';
}

/** A lead's urgency at `now` as a number; the greatest is the most urgent. */
export function selectPriority(now: Date) {
  const today = toCancunDate(now);
  return sql<number>`case
    when not ${isOpen} then ${toPriority('closed')}
    when ${leads.followUpAt} <= ${now.toISOString()} then ${toPriority('follow_up_due')}
    when ${leads.arrivalDate} < ${addDays(today, -TYPICAL_STAY_DAYS)} then ${toPriority('arrival_passed')}
    when ${leads.arrivalDate} <= ${addDays(today, ARRIVING_SOON_DAYS)} then ${toPriority('arriving_soon')}
    when ${leads.state} = 'new' then ${toPriority('new')}
    else ${toPriority('later')} end`;
}
