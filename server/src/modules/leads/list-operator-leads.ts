import { and, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { leads } from '../../db/schema/leads.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { matchOlderThanCursor, toPage } from '../../http/pagination.ts';
import { isActivePartner } from '../accounts/active-partner.ts';
import { matchLeadFilter, matchLeadSearch } from './lead-filters.ts';
import type { OperatorLeadListQuery } from './operator-schemas.ts';

function selectLeadsWithAssignee(db: Database) {
  return db
    .select({
      ...getTableColumns(leads),
      assigneeName: users.name,
      isAssigneeActive: sql<boolean>`${isActivePartner}`,
    })
    .from(leads)
    .innerJoin(users, eq(users.id, leads.assignedTo));
}

export async function getOperatorLead({ db }: Dependencies, leadId: string) {
  const [lead] = await selectLeadsWithAssignee(db).where(eq(leads.id, leadId));
  if (!lead) throw createNotFoundError('Lead');
  return lead;
}

/** Every partner's leads, newest first. Private notes are not included. */
export async function listOperatorLeads({ db }: Dependencies, query: OperatorLeadListQuery) {
  const rows = await selectLeadsWithAssignee(db)
    .where(
      and(
        matchLeadFilter(query.state),
        matchLeadSearch(query.q),
        query.assignedTo ? eq(leads.assignedTo, query.assignedTo) : undefined,
        query.source && eq(leads.source, query.source),
        query.assignee && not(sql`${isActivePartner}`),
        matchOlderThanCursor(leads.createdAt, leads.id, query.cursor),
      ),
    )
    .orderBy(desc(leads.createdAt), desc(leads.id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (lead) => [lead.createdAt, lead.id]);
}
