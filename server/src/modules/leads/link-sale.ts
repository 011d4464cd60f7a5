import type { Database } from '../../db/connection.ts';
import { createValidationError } from '../../errors.ts';
import { lockLead } from './lock-lead.ts';
import { recordActivity } from './record-activity.ts';

/** Call it before inserting the sale, so that an unknown `leadId` is a 422 and not a key violation. */
export async function linkSaleToLead(
  tx: Database,
  link: { leadId: string; sellerId: string; saleId: string; now: Date },
): Promise<void> {
  const lead = await lockLead(tx, link.leadId);
  if (lead?.assignedTo !== link.sellerId) {
    throw createValidationError({
      path: 'leadId',
      code: 'lead_not_assigned',
      message: 'must be a lead that is assigned to the seller',
    });
  }
  await recordActivity(tx, lead, {
    type: 'sale_created',
    saleId: link.saleId,
    createdAt: link.now,
  });
}
