import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
