import { sql } from 'drizzle-orm';
import { bigserial, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LEAD_ACTIVITY_TYPES, LEAD_SOURCES, LEAD_STATES } from '../../domain/lead.ts';
import { LOCALES } from '../../domain/locale.ts';
import { dateColumn, idColumn, instantColumn } from '../columns.ts';
import { users } from './accounts.ts';
import { products } from './catalog.ts';

export const leads = pgTable(
  'leads',
  {
    id: idColumn(),
    assignedTo: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    phone: text().notNull(),
    email: text(),
    locale: text({ enum: LOCALES }).notNull(),
    interest: text().notNull(),
    /** The product that the traveller asked about on a public page. */
    productId: uuid().references(() => products.id),
    arrivalDate: dateColumn().notNull(),
    partySize: integer().notNull(),
    searchText: text().notNull().default(''),
    source: text({ enum: LEAD_SOURCES }).notNull(),
    /** The privacy notice that the traveller accepted on the inquiry form, at `createdAt`. */
    privacyNoticeVersion: text(),
    state: text({ enum: LEAD_STATES }).notNull(),
    lostReason: text(),
    followUpAt: instantColumn(),
    /** When the reminder for the current `followUpAt` was sent. */
    remindedAt: instantColumn(),
    /** The current assignee's first contact. */
    contactedAt: instantColumn(),
    closedAt: instantColumn(),
    assignedAt: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.assignedTo, table.state),
    index().on(table.phone),
    index().on(table.createdAt, table.id),
    index('leads_pending_reminder_index')
      .on(table.followUpAt)
      .where(sql`${table.followUpAt} is not null and ${table.remindedAt} is null`),
    check(
      'leads_follow_up_check',
      sql`${table.followUpAt} is null or ${table.state} in ('new', 'contacted')`,
    ),
  ],
);
export type Lead = typeof leads.$inferSelect;

/** A lead's timeline, private notes included. */
export const leadActivities = pgTable(
  'lead_activities',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    leadId: uuid()
      .notNull()
      .references(() => leads.id),
    /** The assignee at the time, who is the only partner that can read the row. */
    partnerId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: LEAD_ACTIVITY_TYPES }).notNull(),
    /** The text of a `note` or the reason of a `lost`. */
    text: text(),
    followUpAt: instantColumn(),
    /** Has no foreign key, because a sale is linked before its row is inserted. */
    saleId: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.partnerId, table.leadId, table.id)],
);
