import type { Database } from '../../db/connection.ts';
import type { Lead } from '../../db/schema/leads.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../domain/calendar.ts';
import { isLeadOpen, MAX_FOLLOW_UP_DAYS } from '../../domain/lead.ts';
import { createConflictError, createValidationError } from '../../errors.ts';
import { type AssignedLeadKey, lockAssignedLead } from './lock-lead.ts';
import { recordActivity } from './record-activity.ts';
import { saveLeadChanges } from './save-lead-changes.ts';
import type { LeadChanges } from './schemas.ts';

async function markLeadLost(
  tx: Database,
  lead: Lead,
  lostReason: string | null | undefined,
  now: Date,
): Promise<Lead> {
  if (!lostReason) {
    throw createValidationError({
      path: 'lostReason',
      code: 'required',
      message: 'is required when state is lost',
    });
  }
  if (lead.lostReason === lostReason) return lead;
  await recordActivity(tx, lead, { type: 'lost', text: lostReason, createdAt: now });
  return saveLeadChanges(tx, lead, { state: 'lost', lostReason, closedAt: now, followUpAt: null });
}

async function setOpenState(
  tx: Database,
  lead: Lead,
  state: 'new' | 'contacted',
  now: Date,
): Promise<Lead> {
  if (lead.state === state) return lead;
  if (lead.state === 'contacted') {
    throw createConflictError('lead_contacted', 'A lead in state contacted cannot return to new');
  }
  const type = lead.state === 'lost' ? 'reopened' : 'contacted';
  await recordActivity(tx, lead, { type, createdAt: now });
  const contactedAt = lead.contactedAt ?? (state === 'contacted' ? now : null);
  return saveLeadChanges(tx, lead, { state, contactedAt, lostReason: null, closedAt: null });
}

function assertFollowUpAllowed(lead: Lead, followUpAt: Date, now: Date): void {
  if (!isLeadOpen(lead)) {
    throw createConflictError('lead_closed', `A lead in state ${lead.state} takes no followUpAt`);
  }
  if (followUpAt <= now || followUpAt > addMilliseconds(now, MAX_FOLLOW_UP_DAYS * DAY_MS)) {
    throw createValidationError({
      path: 'followUpAt',
      code: 'follow_up_out_of_range',
      message: `must be in the next ${MAX_FOLLOW_UP_DAYS} days`,
    });
  }
}

async function setFollowUp(tx: Database, lead: Lead, followUpAt: Date | null, now: Date) {
  if (followUpAt?.getTime() === lead.followUpAt?.getTime()) return;
  if (followUpAt) assertFollowUpAllowed(lead, followUpAt, now);
  await saveLeadChanges(tx, lead, { followUpAt, remindedAt: null });
  const type = followUpAt ? 'follow_up_set' : 'follow_up_cleared';
  await recordActivity(tx, lead, { type, followUpAt, createdAt: now });
}

/** The assignee's change of state or follow-up time. Repeating a request changes nothing. */
export async function updateLead(
  { db, clock }: Dependencies,
  key: AssignedLeadKey,
  { state, lostReason, followUpAt }: LeadChanges,
): Promise<void> {
  const now = clock.getTime();
  await db.transaction(async (tx) => {
    let lead = await lockAssignedLead(tx, key);
    if (state && lead.state === 'won') {
      throw createConflictError('lead_won', `A lead in state won cannot become ${state}`);
    }
    if (state === 'lost') lead = await markLeadLost(tx, lead, lostReason, now);
    else if (state) lead = await setOpenState(tx, lead, state, now);
    if (followUpAt !== undefined) await setFollowUp(tx, lead, followUpAt, now);
  });
}
