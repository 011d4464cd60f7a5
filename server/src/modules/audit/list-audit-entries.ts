import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { auditEntries } from '../../db/schema/audit.ts';
import { products } from '../../db/schema/catalog.ts';
import { kycSubmissions } from '../../db/schema/identity.ts';
import { leads } from '../../db/schema/leads.ts';
import { operators } from '../../db/schema/operators.ts';
import { payouts } from '../../db/schema/payouts.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Locale } from '../../domain/locale.ts';
import { createLineSchema } from '../../http/field-schemas.ts';
import { matchOlderThanCursor, pageQuerySchema, toPage } from '../../http/pagination.ts';

export const auditQuerySchema = pageQuerySchema.extend({
  /** The part of `action` before the dot, such as `sale`. */
  entityType: createLineSchema(50).optional(),
  entityId: createLineSchema(100).optional(),
});

const entityTypeSql = sql`split_part(${auditEntries.action}, '.', 1)`;

/** The current name of the entry's product, lead or partner, or its sale's code. */
function selectEntityName(locale: Locale) {
  const entityId = sql`${auditEntries.entityId}::uuid`;
  const selectOwnerName = (table: typeof kycSubmissions | typeof payouts) =>
    sql`(select ${users.name} from ${table} join ${users} on ${users.id} = ${table.userId} where ${table.id} = ${entityId})`;
  return sql<string | null>`case ${entityTypeSql}
    when 'sale' then (select ${sales.code} from ${sales} where ${sales.id} = ${entityId})
    when 'product' then (select ${products.name} ->> ${locale} from ${products} where ${products.id} = ${entityId})
    when 'lead' then (select ${leads.name} from ${leads} where ${leads.id} = ${entityId})
    when 'partner' then (select ${users.name} from ${users} where ${users.id} = ${entityId})
    when 'kyc_submission' then ${selectOwnerName(kycSubmissions)}
    when 'payout' then ${selectOwnerName(payouts)}
  end`;
}

/** Newest first. */
export async function listAuditEntries(
  db: Database,
  { entityType, entityId, cursor, limit }: z.output<typeof auditQuerySchema>,
  locale: Locale,
) {
  const rows = await db
    .select({
      ...getTableColumns(auditEntries),
      operatorEmail: operators.email,
      entityName: selectEntityName(locale),
    })
    .from(auditEntries)
    .leftJoin(operators, eq(operators.id, auditEntries.operatorId))
    .where(
      and(
        entityType ? eq(entityTypeSql, entityType) : undefined,
        entityId ? eq(auditEntries.entityId, entityId) : undefined,
        matchOlderThanCursor(auditEntries.createdAt, auditEntries.id, cursor),
      ),
    )
    .orderBy(desc(auditEntries.createdAt), desc(auditEntries.id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
