import { sql } from 'drizzle-orm';
import { bigserial, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { LOCALES } from '../../domain/locale.ts';
import { SALE_STATES } from '../../domain/sale-state.ts';
import { dateColumn, idColumn, instantColumn } from '../columns.ts';
import { users } from './accounts.ts';
import { products } from './catalog.ts';
import { leads } from './leads.ts';
import { teams } from './teams.ts';

export const sales = pgTable(
  'sales',
  {
    id: idColumn(),
    code: text().notNull().unique(),
    linkToken: text().notNull().unique(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    teamId: uuid().references(() => teams.id),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    leadId: uuid().references(() => leads.id),
    idempotencyKey: text().notNull(),
    requestHash: text().notNull(),
    date: dateColumn().notNull(),
    slot: text().notNull(),
    adults: integer().notNull(),
    children: integer().notNull(),
    customerName: text().notNull(),
    customerPhone: text().notNull(),
    customerEmail: text().notNull(),
    customerLocale: text({ enum: LOCALES }).notNull(),
    flightNumber: text(),
    pickupLocation: text(),
    notes: text(),
    priceAdultMxn: integer().notNull(),
    priceChildMxn: integer().notNull(),
    totalMxn: integer().notNull(),
    commissionMxn: integer().notNull(),
    state: text({ enum: SALE_STATES }).notNull(),
    paymentIntentId: text().unique(),
    expiresAt: instantColumn().notNull(),
    paidAt: instantColumn(),
    checkedInAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique().on(table.sellerId, table.idempotencyKey),
    index().on(table.sellerId, table.createdAt, table.id),
    index()
      .on(table.teamId, table.createdAt, table.id)
      .where(sql`${table.teamId} is not null`),
    index().on(table.productId, table.date, table.slot),
    index()
      .on(table.leadId)
      .where(sql`${table.leadId} is not null`),
    check('sales_commission_check', sql`${table.commissionMxn} between 0 and ${table.totalMxn}`),
  ],
);
export type Sale = typeof sales.$inferSelect;

export const SALE_EVENT_TYPES = [
  'created',
  'paid',
  'checked_in',
  'no_show',
  'cancelled',
  'refunded',
  'expired',
  'rescheduled',
] as const;

/** A sale's timeline. */
export const saleEvents = pgTable(
  'sale_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    saleId: uuid()
      .notNull()
      .references(() => sales.id),
    type: text({ enum: SALE_EVENT_TYPES }).notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.saleId)],
);

export const vouchers = pgTable('vouchers', {
  id: idColumn(),
  saleId: uuid()
    .notNull()
    .unique()
    .references(() => sales.id),
  qrPayload: text().notNull().unique(),
  deliveryState: text({ enum: ['pending', 'sent', 'failed'] }).notNull(),
  sentAt: instantColumn(),
});
