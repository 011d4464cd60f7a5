import { z } from 'zod';
import { LINE_KINDS } from '../../db/schema/payouts.ts';
import { PAYOUT_STATES, PAYOUT_STATUSES } from '../../domain/payout.ts';
import { dateSchema } from '../../http/field-schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { CFDI_STATUSES } from './payout-expressions.ts';

export const holdReasonSchema = z.enum(['missing_clabe']).nullable();

export const maskedAccountSchema = z.object({
  bankName: z.string().nullable(),
  lastDigits: z.string(),
});

export const periodSchema = z.object({
  periodStart: z.iso.date(),
  periodEnd: z.iso.date(),
  payDate: z.iso.date(),
});

const lineSchema = z.object({
  id: z.string(),
  saleId: z.string(),
  code: z.string(),
  productName: z.string(),
  date: z.iso.date(),
  customerName: z.string().nullable().meta({ description: "Null for a teammate's sale" }),
  amountMxn: z.int(),
});

export const payoutLineSchema = lineSchema
  .extend({
    kind: z.enum(LINE_KINDS),
    occurredAt: z.date().meta({ description: 'The check-in, or the refund of an adjustment' }),
  })
  .meta({ id: 'PayoutLine' });

export const payoutLinePageSchema = createPageSchema(payoutLineSchema).extend({
  totalMxn: z.int(),
});

const pendingLineSchema = lineSchema
  .extend({
    slot: z.string(),
    isOverdue: z.boolean(),
    missingCheckInReportedAt: z.date().nullable(),
  })
  .meta({ id: 'PendingLine' });

export const pendingLinePageSchema = createPageSchema(pendingLineSchema).extend({
  totalMxn: z.int(),
});

export const payDateRangeQuerySchema = pageQuerySchema.extend({ from: dateSchema, to: dateSchema });

export const payoutSchema = periodSchema
  .extend({
    id: z.string(),
    userId: z.string(),
    amountMxn: z.int(),
    saleCount: z.int(),
    state: z.enum(PAYOUT_STATES),
    status: z.enum(PAYOUT_STATUSES),
    holdReason: holdReasonSchema,
    account: maskedAccountSchema.nullable(),
    failureReason: z.string().nullable(),
    paidAt: z.date().nullable(),
    cfdiStatus: z.enum(CFDI_STATUSES),
    cfdiUuid: z.string().nullable(),
  })
  .meta({ id: 'Payout' });

export const payoutDetailSchema = payoutSchema
  .extend({ lines: z.array(payoutLineSchema) })
  .meta({ id: 'PayoutDetail' });

const upcomingPayoutSchema = z
  .object({
    payoutId: z.string().nullable().meta({ description: 'Null until the week is run' }),
    payDate: z.iso.date(),
    amountMxn: z.int(),
    saleCount: z.int(),
    status: z.enum(PAYOUT_STATUSES),
    holdReason: holdReasonSchema,
    account: maskedAccountSchema.nullable(),
  })
  .meta({ id: 'UpcomingPayout' });

export const walletSchema = z
  .object({
    today: z.iso.date(),
    pendingCheckInMxn: z.int(),
    pendingCheckInCount: z.int(),
    overdueCheckInCount: z.int(),
    upcomingPayouts: z.array(upcomingPayoutSchema).meta({
      description: 'Every payout not yet paid, held and failed ones included, soonest first',
    }),
    carryOverMxn: z.int().meta({ description: 'A balance that is negative or under 1 MXN' }),
    recentWeeks: z.array(z.object({ payDate: z.iso.date(), amountMxn: z.int() })),
    account: maskedAccountSchema.nullable().meta({ description: 'Where the next export pays' }),
    firstEarnedOn: z.iso.date().nullable(),
  })
  .meta({ id: 'Wallet' });

export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'must be YYYY-MM');

export const cfdiFormatSchema = z.enum(['pdf', 'xml']);
export type CfdiFormat = z.output<typeof cfdiFormatSchema>;

export const downloadLinkSchema = z
  .object({ url: z.string(), expiresAt: z.date() })
  .meta({ id: 'DownloadLink' });
