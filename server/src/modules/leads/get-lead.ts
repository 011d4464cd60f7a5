import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { products } from '../../db/schema/catalog.ts';
import { leadActivities, leads } from '../../db/schema/leads.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import { createNotFoundError } from '../../errors.ts';
import { selectPriority, toUrgency } from './lead-urgency.ts';
import type { AssignedLeadKey } from './lock-lead.ts';

const MAX_TIMELINE_LENGTH = 500;
const MAX_LINKED_SALE_COUNT = 100;

export function matchOwnActivities({ leadId, partnerId }: AssignedLeadKey) {
  return and(eq(leadActivities.partnerId, partnerId), eq(leadActivities.leadId, leadId));
}

function listOwnSales(db: Database, { leadId, partnerId }: AssignedLeadKey) {
  return db
    .select({
      id: sales.id,
      code: sales.code,
      productName: products.name,
      date: sales.date,
      state: sales.state,
      expiresAt: sales.expiresAt,
      totalMxn: sales.totalMxn,
      shareMxn: commissionShares.amountMxn,
    })
    .from(sales)
    .innerJoin(products, eq(products.id, sales.productId))
    .innerJoin(
      commissionShares,
      and(eq(commissionShares.saleId, sales.id), eq(commissionShares.userId, partnerId)),
    )
    .where(and(eq(sales.leadId, leadId), eq(sales.sellerId, partnerId)))
    .orderBy(desc(sales.createdAt))
    .limit(MAX_LINKED_SALE_COUNT);
}

/** A lead with the assignee's own timeline and sales, never those of a former assignee. */
export async function getLead({ db, clock }: Dependencies, key: AssignedLeadKey, locale: Locale) {
  const now = clock.getTime();
  const [lead] = await db
    .select({ ...getTableColumns(leads), priority: selectPriority(now) })
    .from(leads)
    .where(and(eq(leads.id, key.leadId), eq(leads.assignedTo, key.partnerId)));
  if (!lead) throw createNotFoundError('Lead');

  const [activities, ownSales] = await Promise.all([
    db
      .select()
      .from(leadActivities)
      .where(matchOwnActivities(key))
      .orderBy(desc(leadActivities.id))
      .limit(MAX_TIMELINE_LENGTH),
    listOwnSales(db, key),
  ]);
  return {
    ...lead,
    urgency: toUrgency(lead.priority),
    activities: activities.map((activity) => ({
      ...activity,
      // A former assignee's sale can still win the lead.
      saleId: ownSales.find((sale) => sale.id === activity.saleId)?.id ?? null,
    })),
    sales: ownSales.map((sale) => ({
      ...sale,
      productName: sale.productName[locale],
      state: getEffectiveState(sale, now),
    })),
  };
}
