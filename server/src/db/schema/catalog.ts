import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { COMMISSION_TYPES } from '../../domain/commission.ts';
import type { Localized } from '../../domain/locale.ts';
import { PARTNER_TYPES } from '../../domain/partner.ts';
import { type InclusionKind, PRODUCT_CATEGORIES, TRAVELLER_TAGS } from '../../domain/product.ts';
import { dateColumn, idColumn, instantColumn } from '../columns.ts';
import { users } from './accounts.ts';
import { files } from './files.ts';

export const products = pgTable(
  'products',
  {
    id: idColumn(),
    name: jsonb().$type<Localized>().notNull(),
    description: jsonb().$type<Localized>().notNull(),
    meetingPoint: jsonb().$type<Localized>().notNull(),
    category: text({ enum: PRODUCT_CATEGORIES }).notNull(),
    zone: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    priceAdultMxn: integer().notNull(),
    priceChildMxn: integer().notNull(),
    commissionType: text({ enum: COMMISSION_TYPES }).notNull(),
    commissionValue: integer().notNull(),
    slots: text().array().notNull(),
    /** Monday is 1 and Sunday is 7. */
    operatingDaysOfWeek: integer().array().notNull().default([1, 2, 3, 4, 5, 6, 7]),
    closedDates: text().array().notNull().default([]),
    cutoffMinutes: integer().notNull().default(0),
    /** Null when unlimited. */
    slotCapacity: integer(),
    durationMinutes: integer(),
    /** ISO 639-1 codes of the languages that the staff speak. */
    languages: text().array().notNull().default([]),
    /** The `adults_only` tag also forbids children in a sale. */
    tags: text({ enum: TRAVELLER_TAGS }).array().notNull().default([]),
    partnerTypes: text({ enum: PARTNER_TYPES }).array().notNull().default([]),
    minimumAge: integer(),
    /** The greatest age that pays the child price. */
    maximumChildAge: integer(),
    inclusions: jsonb().$type<{ kind: InclusionKind; label: Localized }[]>().notNull().default([]),
    exclusions: jsonb().$type<Localized[]>().notNull().default([]),
    whatToBring: jsonb().$type<Localized[]>().notNull().default([]),
    sellingTips: jsonb().$type<Localized[]>().notNull().default([]),
    /** Printed on the voucher. */
    instructions: jsonb().$type<Localized>(),
    cancellationPolicy: jsonb().$type<Localized>(),
    active: boolean().notNull().default(true),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    check('products_price_check', sql`${table.priceAdultMxn} > 0 and ${table.priceChildMxn} >= 0`),
    check(
      'products_commission_check',
      sql`${table.commissionValue} between 0 and case ${table.commissionType} when 'percent' then 100 else ${table.priceAdultMxn} end`,
    ),
  ],
);
export type Product = typeof products.$inferSelect;

export const productPhotos = pgTable(
  'product_photos',
  {
    id: idColumn(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    /** The photo at position 0 is the cover. */
    position: integer().notNull(),
    cardFileId: uuid()
      .notNull()
      .references(() => files.id),
    heroFileId: uuid()
      .notNull()
      .references(() => files.id),
    /** A base64 ThumbHash. */
    placeholderHash: text().notNull(),
  },
  (table) => [index().on(table.productId, table.position)],
);

/** Single departures that the operator closed. */
export const closedSlots = pgTable(
  'closed_slots',
  {
    productId: uuid()
      .notNull()
      .references(() => products.id),
    date: dateColumn().notNull(),
    slot: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.productId, table.date, table.slot] })],
);

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);
