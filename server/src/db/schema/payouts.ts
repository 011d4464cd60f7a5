import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  pgView,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { MIN_PAYOUT_MXN, PAYOUT_STATES } from '../../domain/payout.ts';
import { dateColumn, idColumn, instantColumn } from '../columns.ts';
import { users } from './accounts.ts';
import { files } from './files.ts';
import { sales } from './sales.ts';

/** A sum of shares can exceed the range of `integer`. */
const sumColumn = () => bigint({ mode: 'number' });

/** One row per run. Every week up to the latest row counts as run. */
export const payoutRuns = pgTable('payout_runs', {
  periodStart: dateColumn().primaryKey(),
  /** Like `totalMxn`, as of the run: a later refund does not change it. */
  payoutCount: integer().notNull(),
  totalMxn: sumColumn().notNull(),
  createdAt: instantColumn().notNull(),
});

export const payoutBatches = pgTable(
  'payout_batches',
  {
    id: idColumn(),
    payoutCount: integer().notNull(),
    totalMxn: sumColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.createdAt, table.id)],
);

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
    amountMxn: sumColumn().notNull(),
    saleCount: integer().notNull(),
    state: text({ enum: PAYOUT_STATES }).notNull(),
    /** The batch of the latest export. Once it is set, the amount and the lines are frozen. */
    batchId: uuid().references(() => payoutBatches.id),
    cfdiUuid: text().unique('payouts_cfdi_uuid_unique'),
    cfdiPdfKey: uuid().references(() => files.id),
    cfdiXmlKey: uuid().references(() => files.id),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique().on(table.userId, table.payDate),
    index().on(table.payDate, table.id),
    index('payouts_unpaid_index')
      .on(table.payDate, table.id)
      .where(sql`${table.state} <> 'paid'`),
    check('payouts_minimum_check', sql`${table.amountMxn} >= ${sql.raw(String(MIN_PAYOUT_MXN))}`),
    check(
      'payouts_export_check',
      sql`${table.state} = 'scheduled' or ${table.batchId} is not null`,
    ),
  ],
);

export const ATTEMPT_STATES = ['pending', 'paid', 'failed'] as const;

/** One export of a payout, with the account that it was sent to. */
export const payoutAttempts = pgTable(
  'payout_attempts',
  {
    batchId: uuid()
      .notNull()
      .references(() => payoutBatches.id),
    payoutId: uuid()
      .notNull()
      .references(() => payouts.id),
    clabe: text().notNull(),
    legalName: text().notNull(),
    state: text({ enum: ATTEMPT_STATES }).notNull(),
    failureReason: text(),
    resolvedAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.payoutId, table.batchId] }),
    index().on(table.batchId, table.state),
    // A payout cannot be sent again while a transfer is pending or has succeeded.
    uniqueIndex('payout_attempts_unfailed_unique')
      .on(table.payoutId)
      .where(sql`${table.state} <> 'failed'`),
  ],
);

/** What a share and an adjustment have in common: a sale and the partner who is owed. */
const lineColumns = () => ({
  id: idColumn(),
  saleId: uuid()
    .notNull()
    .references(() => sales.id),
  userId: uuid()
    .notNull()
    .references(() => users.id),
});

export const commissionShares = pgTable(
  'commission_shares',
  {
    ...lineColumns(),
    percent: integer().notNull(),
    amountMxn: integer().notNull(),
    /** The sale's check-in time. A refund before the share is exported clears it. */
    earnedAt: instantColumn(),
    payoutId: uuid().references(() => payouts.id, { onDelete: 'set null' }),
  },
  (table) => [
    unique().on(table.saleId, table.userId),
    index().on(table.userId, table.earnedAt),
    index()
      .on(table.payoutId)
      .where(sql`${table.payoutId} is not null`),
    index('commission_shares_open_index')
      .on(table.userId)
      .where(sql`${table.earnedAt} is not null and ${table.payoutId} is null`),
    check(
      'commission_shares_earned_check',
      sql`${table.payoutId} is null or ${table.earnedAt} is not null`,
    ),
  ],
);

/** Reverses a share whose sale was refunded after its payout was exported. */
export const payoutAdjustments = pgTable(
  'payout_adjustments',
  {
    ...lineColumns(),
    amountMxn: integer().notNull(),
    payoutId: uuid().references(() => payouts.id, { onDelete: 'set null' }),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique().on(table.saleId, table.userId),
    index().on(table.userId, table.createdAt),
    index().on(table.payoutId),
    check('payout_adjustments_negative_check', sql`${table.amountMxn} < 0`),
  ],
);

export const LINE_KINDS = ['share', 'adjustment'] as const;

/** The ledger: every earned share and every adjustment. A line without `payoutId` is open. */
export const payoutLines = pgView('payout_lines', {
  id: uuid('id').notNull(),
  kind: text('kind', { enum: LINE_KINDS }).notNull(),
  saleId: uuid('sale_id').notNull(),
  userId: uuid('user_id').notNull(),
  amountMxn: integer('amount_mxn').notNull(),
  payoutId: uuid('payout_id'),
  occurredAt: instantColumn().notNull(),
}).as(sql`
  select id, 'share' as kind, sale_id, user_id, amount_mxn, payout_id, earned_at as occurred_at
  from commission_shares where earned_at is not null
  union all
  select id, 'adjustment', sale_id, user_id, amount_mxn, payout_id, created_at
  from payout_adjustments`);
