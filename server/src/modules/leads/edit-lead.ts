import type { Database } from '../../db/connection.ts';
import type { Lead } from '../../db/schema/leads.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildLeadSearchText } from '../../domain/lead-search.ts';
import { createConflictError, createNotFoundError } from '../../errors.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { assertNoDuplicate } from './assert-no-duplicate.ts';
import { announceAssignment, assertAssignable } from './assignment.ts';
import { lockLead } from './lock-lead.ts';
import type { LeadEdit } from './operator-schemas.ts';
import { publishLeadUpdate } from './record-activity.ts';
import { saveLeadChanges } from './save-lead-changes.ts';

/** The new assignee starts afresh; the former one's timeline stays private to them. */
async function reassignLead(tx: Database, lead: Lead, partnerId: string, now: Date): Promise<Lead> {
  if (lead.state === 'won') {
    throw createConflictError('lead_won', 'A lead in state won cannot be reassigned');
  }
  await assertAssignable(tx, partnerId);
  const reassignedLead = await saveLeadChanges(tx, lead, {
    assignedTo: partnerId,
    assignedAt: now,
    state: 'new',
    lostReason: null,
    followUpAt: null,
    contactedAt: null,
    closedAt: null,
  });
  await announceAssignment(tx, reassignedLead);
  return reassignedLead;
}

/** The operator's correction of a lead's details, and its reassignment when `assignedTo` differs. */
export async function editLead(
  { db, clock }: Dependencies,
  operator: Operator,
  leadId: string,
  { assignedTo, allowDuplicate, allowPartnerPageReassignment, ...fields }: LeadEdit,
): Promise<Lead> {
  const now = clock.getTime();
  return db.transaction(async (tx) => {
    const lead = await lockLead(tx, leadId);
    if (!lead) throw createNotFoundError('Lead');

    const isReassignment = assignedTo !== undefined && assignedTo !== lead.assignedTo;
    if (isReassignment && lead.source === 'partner_page' && !allowPartnerPageReassignment) {
      throw createConflictError(
        'partner_page_lead',
        "The lead came from a partner's own page; set allowPartnerPageReassignment to reassign it",
      );
    }
    if (fields.phone && fields.phone !== lead.phone && !allowDuplicate) {
      await assertNoDuplicate(tx, { phone: fields.phone });
    }

    const searchText = buildLeadSearchText({ ...lead, ...fields });
    const editedLead = await saveLeadChanges(tx, lead, { ...fields, searchText });
    await publishLeadUpdate(tx, lead);
    await recordAuditEntry(tx, {
      operatorId: operator.id,
      action: isReassignment ? 'lead.reassign' : 'lead.update',
      entityId: lead.id,
      details: {
        fieldNames: Object.keys(fields),
        ...(isReassignment && { formerAssignedTo: lead.assignedTo, assignedTo }),
      },
      createdAt: now,
    });
    return isReassignment ? reassignLead(tx, editedLead, assignedTo, now) : editedLead;
  });
}
