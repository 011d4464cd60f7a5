import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import { leads } from '../../db/schema/leads.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toCancunDate } from '../../domain/calendar.ts';
import { idSchema, instantInputSchema } from '../../http/field-schemas.ts';
import { decodeCursor, toPage } from '../../http/pagination.ts';
import { isOpen, matchLeadFilter, matchLeadSearch } from './lead-filters.ts';
import { selectPriority, toUrgency } from './lead-urgency.ts';
import type { LeadListQuery } from './schemas.ts';

/** The first page's time, then the last row's sort key. */
const cursorSchema = z.tuple([
  instantInputSchema,
  z.int32(),
  z.int32(),
  instantInputSchema,
  idSchema,
]);

/** Orders by urgency, then open leads by how near their arrival is, then the latest first. */
export async function listLeads(
  { db, clock }: Dependencies,
  partnerId: string,
  { state, q, limit, cursor }: LeadListQuery,
) {
  // Urgency depends on the time, so later pages reuse the first page's: no lead is skipped or repeated.
  const [referenceTime, ...lastSortKey] = cursor
    ? decodeCursor(cursor, cursorSchema)
    : ([clock.getTime()] as const);
  const today = toCancunDate(referenceTime);
  const priority = selectPriority(referenceTime);
  const proximity = sql<number>`case when ${isOpen} then -abs(${leads.arrivalDate} - ${today}::date) else 0 end`;
  const changedAt = sql`coalesce(${leads.closedAt}, ${leads.assignedAt})`;

  // No index has this order, so the sort reads every matching lead: keep its rows narrow.
  const page = db
    .select({
      leadId: leads.id,
      priority: priority.as('priority'),
      proximity: proximity.as('proximity'),
    })
    .from(leads)
    .where(
      and(
        eq(leads.assignedTo, partnerId),
        matchLeadFilter(state),
        matchLeadSearch(q),
        cursor ? sql`${[priority, proximity, changedAt, leads.id]} < ${lastSortKey}` : undefined,
      ),
    )
    .orderBy((keys) => [keys.priority, keys.proximity, changedAt, leads.id].map(desc))
    .limit(limit + 1)
    .as('page');
  const rows = await db
    .select({ ...getTableColumns(leads), priority: page.priority, proximity: page.proximity })
    .from(page)
    .innerJoin(leads, eq(leads.id, page.leadId))
    .orderBy(...[page.priority, page.proximity, changedAt, leads.id].map(desc));

  return toPage(
    rows.map((row) => ({ ...row, urgency: toUrgency(row.priority) })),
    limit,
    (row) => [referenceTime, row.priority, row.proximity, row.closedAt ?? row.assignedAt, row.id],
  );
}
