import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns.ts';
import { users } from './accounts.ts';

export const payoutProfiles = pgTable('payout_profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  clabe: text(),
  rfc: text(),
  taxLegalName: text(),
  taxRegime: text(),
  taxPostalCode: text(),
  wantsCfdi: boolean().notNull().default(false),
});
export type PayoutProfile = typeof payoutProfiles.$inferSelect;

/** One row per saved CLABE, so that a mail that is sent late still names the account it is about. */
export const clabeChanges = pgTable('clabe_changes', {
  id: idColumn(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  bankName: text(),
  lastDigits: text().notNull(),
  createdAt: instantColumn().notNull(),
});
