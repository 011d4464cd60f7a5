import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.ts';
import { users } from './accounts.ts';

export const partnerPages = pgTable('partner_pages', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  /** Never changes, because printed cards carry it. */
  slug: text().notNull().unique(),
  displayName: text().notNull(),
  isEnabled: boolean().notNull(),
  createdAt: instantColumn().notNull(),
});
export type PartnerPage = typeof partnerPages.$inferSelect;
