import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LOCALES } from '../../domain/locale.ts';
import { KYC_STATES, PARTNER_TYPES } from '../../domain/partner.ts';
import { idColumn, instantColumn } from '../columns.ts';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    authSubject: text()
      .notNull()
      .default(sql`gen_random_uuid()::text`),
    email: text().notNull().unique(),
    /** Empty until the partner completes onboarding. */
    name: text().notNull().default(''),
    role: text({ enum: ['partner'] })
      .notNull()
      .default('partner'),
    kycState: text({ enum: KYC_STATES }).notNull().default('none'),
    kycRejectReason: text(),
    partnerType: text({ enum: PARTNER_TYPES }),
    zone: text(),
    locale: text({ enum: LOCALES }).notNull().default('es'),
    suspendedAt: instantColumn(),
    deletedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.createdAt, table.id)],
);
export type User = typeof users.$inferSelect;

/** One row per signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    codeVerifiedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type Session = typeof sessions.$inferSelect;

export const tokenPairs = pgTable(
  'token_pairs',
  {
    id: idColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The pair whose refresh token issued this one. */
    predecessorId: uuid(),
    sessionTokenHash: text().notNull().unique(),
    refreshTokenHash: text().notNull().unique(),
    issuedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

const CODE_PURPOSES = ['sign_in', 'reauthentication', 'console'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    id: idColumn(),
    email: text().notNull(),
    purpose: text({ enum: CODE_PURPOSES }).notNull(),
    codeHash: text().notNull(),
    wrongTryCount: integer().notNull(),
    createdAt: instantColumn().notNull(),
    voidedAt: instantColumn(),
  },
  (table) => [index().on(table.email, table.purpose)],
);

export const wrongCodeAttempts = pgTable(
  'wrong_code_attempts',
  {
    id: idColumn(),
    email: text().notNull(),
    purpose: text({ enum: CODE_PURPOSES }).notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.email, table.purpose)],
);
