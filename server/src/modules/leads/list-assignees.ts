import { and, eq, gte, inArray, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { countWhere } from '../../db/query-helpers.ts';
import { users } from '../../db/schema/accounts.ts';
import { leads } from '../../db/schema/leads.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../domain/calendar.ts';
import { idSchema } from '../../http/field-schemas.ts';
import { decodeCursor, toPage } from '../../http/pagination.ts';
import { isActivePartner } from '../accounts/active-partner.ts';
import { isOpen, matchLeadFilter } from './lead-filters.ts';
import type { AssigneeListQuery } from './operator-schemas.ts';

const STATISTICS_WINDOW_DAYS = 90;

const cursorSchema = z.tuple([z.int32(), idSchema]);

/** Approved, active partners with their lead figures, those with the fewest open leads first. */
export async function listAssignees(
  { db, clock }: Dependencies,
  { partnerType, zone, limit, cursor }: AssigneeListQuery,
) {
  const windowStart = addMilliseconds(clock.getTime(), -STATISTICS_WINDOW_DAYS * DAY_MS);
  const isRecent = gte(leads.assignedAt, windowStart);
  const openCount = countWhere(isOpen);
  // The statistics are costly, so they are computed only for the partners of the page.
  const page = db
    .select({ id: users.id })
    .from(users)
    .leftJoin(leads, and(eq(leads.assignedTo, users.id), isOpen))
    .where(
      and(
        isActivePartner,
        eq(users.kycState, 'approved'),
        partnerType && eq(users.partnerType, partnerType),
        zone ? eq(users.zone, zone) : undefined,
      ),
    )
    .groupBy(users.id)
    .having(
      cursor ? sql`(${openCount}, ${users.id}) > ${decodeCursor(cursor, cursorSchema)}` : undefined,
    )
    .orderBy(openCount, users.id)
    .limit(limit + 1);
  const rows = await db
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      partnerType: users.partnerType,
      zone: users.zone,
      openCount,
      assignedCount: countWhere(isRecent),
      wonCount: countWhere(isRecent, matchLeadFilter('won')),
      medianResponseMinutes: sql<number | null>`round(extract(epoch from
        percentile_cont(0.5) within group (order by ${leads.contactedAt} - ${leads.assignedAt})
        filter (where ${isRecent})) / 60)::integer`,
    })
    .from(users)
    .leftJoin(leads, and(eq(leads.assignedTo, users.id), or(isOpen, isRecent)))
    .where(inArray(users.id, page))
    .groupBy(users.id)
    .orderBy(openCount, users.id);

  const assignees = rows.map((row) => ({
    ...row,
    conversionPercent: row.assignedCount
      ? Math.round((row.wonCount * 100) / row.assignedCount)
      : null,
  }));
  return toPage(assignees, limit, (assignee) => [assignee.openCount, assignee.id]);
}
