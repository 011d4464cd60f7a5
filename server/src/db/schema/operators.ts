import { pgTable, text } from 'drizzle-orm/pg-core';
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
