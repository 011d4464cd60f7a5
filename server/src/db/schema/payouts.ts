import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { dateColumn, idColumn, instantColumn } from '../columns.ts';
import { users } from './accounts.ts';
import { files } from './files.ts';
import { sales } from './sales.ts';

export const payouts = pgTable(
  'payouts',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    periodStart: dateColumn().notNull(),
    periodEnd: dateColumn().notNull(),
    payDate: dateColumn().notNull(),
    amountMxn: integer().notNull(),
    state: text({ enum: ['scheduled', 'paid', 'failed'] }).notNull(),
    cfdiUuid: text().unique(),
    cfdiPdfKey: uuid().references(() => files.id),
    cfdiXmlKey: uuid().references(() => files.id),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique().on(table.userId, table.periodStart)],
);

export const commissionShares = pgTable(
  'commission_shares',
  {
    id: idColumn(),
    saleId: uuid()
      .notNull()
      .references(() => sales.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    percent: integer().notNull(),
    amountMxn: integer().notNull(),
    /** The sale's check-in time. */
    earnedAt: instantColumn(),
    payoutId: uuid().references(() => payouts.id),
  },
  (table) => [unique().on(table.saleId, table.userId), index().on(table.userId)],
);
