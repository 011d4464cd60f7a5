import { getOnlyRow } from '../../db/query-helpers.ts';
import { type Lead, leads } from '../../db/schema/leads.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { PRIVACY_NOTICE_VERSION } from '../../domain/identity.ts';
import { buildLeadSearchText } from '../../domain/lead-search.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { assertNoDuplicate } from './assert-no-duplicate.ts';
import { announceAssignment, assertAssignable } from './assignment.ts';
import type { NewLead } from './operator-schemas.ts';

type LeadOrigin =
  { source: 'operator'; operator: Operator } | { source: 'partner_page'; productId?: string };

/** Creates a lead and assigns it. Without a `locale`, a Mexican number gets Spanish and others English. */
export async function createLead(
  { db, clock }: Dependencies,
  { allowDuplicate, ...fields }: NewLead,
  origin: LeadOrigin,
): Promise<Lead> {
  const now = clock.getTime();
  const isFromPartnerPage = origin.source === 'partner_page';
  return db.transaction(async (tx) => {
    await assertAssignable(tx, fields.assignedTo);
    if (!allowDuplicate) {
      // A traveller who writes through a partner's own page reaches that partner in any case.
      const partnerId = isFromPartnerPage ? fields.assignedTo : undefined;
      await assertNoDuplicate(tx, { phone: fields.phone, partnerId });
    }
    const rows = await tx
      .insert(leads)
      .values({
        ...fields,
        locale: fields.locale ?? (fields.phone.startsWith('+52') ? 'es' : 'en'),
        productId: isFromPartnerPage ? origin.productId : undefined,
        // The inquiry form is refused without the traveller's consent.
        privacyNoticeVersion: isFromPartnerPage ? PRIVACY_NOTICE_VERSION : undefined,
        searchText: buildLeadSearchText(fields),
        source: origin.source,
        state: 'new',
        assignedAt: now,
        createdAt: now,
      })
      .returning();
    const lead = getOnlyRow(rows);
    await announceAssignment(tx, lead);
    if (origin.source === 'operator') {
      await recordAuditEntry(tx, {
        operatorId: origin.operator.id,
        action: 'lead.create',
        entityId: lead.id,
        details: { assignedTo: lead.assignedTo },
        createdAt: now,
      });
    }
    return lead;
  });
}
