import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import { auditEntries } from '../../db/schema/audit.ts';
import { operators } from '../../db/schema/operators.ts';
import { createLineSchema } from '../../http/field-schemas.ts';
import { matchOlderThanCursor, pageQuerySchema, toPage } from '../../http/pagination.ts';

export const auditQuerySchema = pageQuerySchema.extend({
  /** The part of `action` before the dot, such as `sale`. */
  entityType: createLineSchema(50).optional(),
  entityId: createLineSchema(100).optional(),
});

/** Newest first. */
export async function listAuditEntries(
  db: Database,
  { entityType, entityId, cursor, limit }: z.output<typeof auditQuerySchema>,
) {
  const rows = await db
    .select({ ...getTableColumns(auditEntries), operatorEmail: operators.email })
    .from(auditEntries)
    .leftJoin(operators, eq(operators.id, auditEntries.operatorId))
    .where(
      and(
        entityType ? sql`split_part(${auditEntries.action}, '.', 1) = ${entityType}` : undefined,
        entityId ? eq(auditEntries.entityId, entityId) : undefined,
        matchOlderThanCursor(auditEntries.createdAt, auditEntries.id, cursor),
      ),
    )
    .orderBy(desc(auditEntries.createdAt), desc(auditEntries.id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
