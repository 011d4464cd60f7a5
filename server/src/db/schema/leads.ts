import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    source: text({ enum: ['operator', 'partner_page'] }).notNull(),
    state: text({ enum: ['new', 'contacted', 'won', 'lost'] }).notNull(),
    lostReason: text(),
    followUpAt: instantColumn(),
    contactedAt: instantColumn(),
    assignedAt: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.assignedTo, table.state), index().on(table.phone)],
);
export type Lead = typeof leads.$inferSelect;
