import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import { teamChanges } from '../../db/schema/teams.ts';
import { decodeCursor, type PageQuery, toPage } from '../../http/pagination.ts';
import { findPartnerNames, getTeamOfMember } from './team-queries.ts';

function matchBeforeCursor(cursor: string | undefined) {
  if (!cursor) return undefined;
  const [changeId] = decodeCursor(cursor, z.tuple([z.int()]));
  return lt(teamChanges.id, changeId);
}

/** The history of the team of `userId`, newest first. */
export async function listTeamChanges(db: Database, userId: string, { limit, cursor }: PageQuery) {
  const team = await getTeamOfMember(db, userId);
  const rows = await db
    .select()
    .from(teamChanges)
    .where(and(eq(teamChanges.teamId, team.id), matchBeforeCursor(cursor)))
    .orderBy(desc(teamChanges.id))
    .limit(limit + 1);
  const namesById = await findPartnerNames(
    db,
    rows.flatMap((row) => [
      row.actorId,
      row.subjectId,
      ...row.splitChanges.map((split) => split.userId),
    ]),
  );
  const getName = (partnerId: string) => namesById.get(partnerId) ?? '';
  const changes = rows.map((row) => ({
    ...row,
    id: String(row.id),
    actorName: getName(row.actorId),
    subjectName: getName(row.subjectId),
    splitChanges: row.splitChanges.map((split) => ({ ...split, name: getName(split.userId) })),
  }));
  return toPage(changes, limit, (change) => [Number(change.id)]);
}
