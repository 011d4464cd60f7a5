import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns.ts';

export const OPERATOR_ROLES = ['admin', 'scanner'] as const;
export type OperatorRole = (typeof OPERATOR_ROLES)[number];

export const operators = pgTable('operators', {
  id: idColumn(),
  email: text().notNull().unique(),
  role: text({ enum: OPERATOR_ROLES }).notNull(),
  apiKeyHash: text().notNull().unique(),
  createdAt: instantColumn().notNull(),
});
export type Operator = typeof operators.$inferSelect;

/** One row per browser that is signed in to the console. */
export const consoleSessions = pgTable('console_sessions', {
  tokenHash: text().primaryKey(),
  operatorId: uuid()
    .notNull()
    .references(() => operators.id),
  expiresAt: instantColumn().notNull(),
});

/** Console forms that were already submitted, so that a repeated POST has no second effect. */
export const consoleSubmissions = pgTable('console_submissions', {
  requestHash: text().primaryKey(),
  /** Null while the first request is running. */
  result: jsonb(),
  createdAt: instantColumn().notNull(),
});
