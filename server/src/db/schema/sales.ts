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
    /** Built by `buildSaleSearchText`. */
    searchText: text().notNull(),
    priceAdultMxn: integer().notNull(),
    priceChildMxn: integer().notNull(),
    totalMxn: integer().notNull(),
    commissionMxn: integer().notNull(),
    state: text({ enum: SALE_STATES }).notNull(),
    paymentIntentId: text().unique(),
    /** When reconciliation next reads the intent; null without an intent or once it is final. */
    intentSyncDueAt: instantColumn(),
    expiresAt: instantColumn().notNull(),
    expiryWarnedAt: instantColumn(),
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
    index().on(table.sellerId, table.state, table.createdAt, table.id),
    index()
      .on(table.teamId, table.state, table.createdAt, table.id)
      .where(sql`${table.teamId} is not null`),
    index().on(table.createdAt, table.id),
    index().on(table.state, table.createdAt, table.id),
    // Has every column that summing a day's seats reads, so that the scan can skip the table.
    index('sales_date_seats_index').on(
      table.date,
      table.state,
      table.productId,
      table.slot,
      table.adults,
      table.children,
    ),
    index().on(table.productId, table.date, table.slot),
    index()
      .on(table.intentSyncDueAt)
      .where(sql`${table.intentSyncDueAt} is not null`),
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

export const VOUCHER_DELIVERY_STATES = ['pending', 'sent', 'failed'] as const;

/** A voucher admits its customer only while the sale is `paid`. */
export const vouchers = pgTable(
  'vouchers',
  {
    id: idColumn(),
    saleId: uuid()
      .notNull()
      .unique()
      .references(() => sales.id),
    qrPayload: text().notNull().unique(),
    deliveryState: text({ enum: VOUCHER_DELIVERY_STATES }).notNull(),
    /** Grows with each resend, so that an older attempt cannot report on a newer one. */
    deliveryNumber: integer().notNull().default(1),
    queuedAt: instantColumn().notNull(),
    sentAt: instantColumn(),
  },
  (table) => [
    index()
      .on(table.deliveryState, table.queuedAt)
      .where(sql`${table.deliveryState} <> 'sent'`),
  ],
);
export type Voucher = typeof vouchers.$inferSelect;

const REFUND_CAUSES = ['operator', 'late_capture', 'capture_mismatch', 'gateway'] as const;
export type RefundCause = (typeof REFUND_CAUSES)[number];

/** A refund decision. It is final: a sale with this row never becomes `paid`. */
export const refunds = pgTable(
  'refunds',
  {
    saleId: uuid()
      .primaryKey()
      .references(() => sales.id),
    cause: text({ enum: REFUND_CAUSES }).notNull(),
    /** The operator's words. */
    reason: text(),
    amountMxn: integer().notNull(),
    decidedAt: instantColumn().notNull(),
    /** Null until the gateway reports the intent as refunded. */
    completedAt: instantColumn(),
    failureCount: integer().notNull().default(0),
  },
  (table) => [
    index()
      .on(table.decidedAt)
      .where(sql`${table.completedAt} is null`),
  ],
);
export type Refund = typeof refunds.$inferSelect;
