import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { products } from '../../db/schema/catalog.ts';
import { leadActivities, leads } from '../../db/schema/leads.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { createNotFoundError } from '../../errors.ts';
import { selectPriority, toUrgency } from './lead-urgency.ts';
import type { AssignedLeadKey } from './lock-lead.ts';

const MAX_TIMELINE_LENGTH = 500;

export function matchOwnActivities({ leadId, partnerId }: AssignedLeadKey) {
  return and(eq(leadActivities.partnerId, partnerId), eq(leadActivities.leadId, leadId));
}

/** A lead with the assignee's own timeline, never that of a former assignee. */
export async function getLead({ db, clock }: Dependencies, key: AssignedLeadKey, locale: Locale) {
  const [lead] = await db
    .select({ ...getTableColumns(leads), priority: selectPriority(clock.getTime()) })
    .from(leads)
    .where(and(eq(leads.id, key.leadId), eq(leads.assignedTo, key.partnerId)));
  if (!lead) throw createNotFoundError('Lead');

  const activities = await db
    .select({
      ...getTableColumns(leadActivities),
      saleId: sales.id,
      productName: sql<string | null>`${products.name} ->> ${locale}`,
    })
    .from(leadActivities)
    // A former assignee's sale can still win the lead, and must stay hidden.
    .leftJoin(sales, and(eq(sales.id, leadActivities.saleId), eq(sales.sellerId, key.partnerId)))
    .leftJoin(products, eq(products.id, sales.productId))
    .where(matchOwnActivities(key))
    .orderBy(desc(leadActivities.id))
    .limit(MAX_TIMELINE_LENGTH);
  return { ...lead, urgency: toUrgency(lead.priority), activities };
}
