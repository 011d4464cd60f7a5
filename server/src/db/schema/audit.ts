import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns.ts';
import { operators } from './operators.ts';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: idColumn(),
    /** Null when a scheduled job acted. */
    operatorId: uuid().references(() => operators.id),
    /** `<entity>.<verb>`, such as `sale.refund`. */
    action: text().notNull(),
    entityId: text().notNull(),
    details: jsonb().$type<Record<string, unknown>>().notNull().default({}),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.entityId),
    index('audit_entries_entity_type_index').on(
      sql`split_part(${table.action}, '.', 1)`,
      table.createdAt,
      table.id,
    ),
  ],
);
