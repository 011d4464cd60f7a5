import { z } from 'zod';
import { ATTEMPT_STATES } from '../../db/schema/payouts.ts';
import { getDayOfWeek } from '../../domain/calendar.ts';
import { createLineParser } from '../../domain/input.ts';
import { PAYOUT_STATES, PAYOUT_STATUSES } from '../../domain/payout.ts';
import { dateSchema, fromOptionalParser, idSchema } from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  holdReasonSchema,
  maskedAccountSchema,
  payoutLineSchema,
  payoutSchema,
  periodSchema,
} from './schemas.ts';

export const payoutRunInputSchema = z.object({
  periodStart: dateSchema.refine((date) => getDayOfWeek(date) === 1, {
    message: 'must be a Monday',
    params: { code: 'not_monday' },
    when: ({ issues }) => issues.length === 0,
  }),
});
export type PayoutRunInput = z.output<typeof payoutRunInputSchema>;

const totalsShape = { payoutCount: z.int(), totalMxn: z.int() };

export const payoutRunSchema = periodSchema.extend(totalsShape).meta({ id: 'PayoutRun' });

export const payoutRunPreviewSchema = payoutRunSchema.extend({
  isClosed: z.boolean(),
  isRun: z.boolean(),
  heldCount: z.int(),
  carryOverCount: z.int(),
  items: z.array(
    z.object({
      userId: z.string(),
      partnerName: z.string(),
      payDate: z.iso.date(),
      amountMxn: z.int(),
      saleCount: z.int(),
      holdReason: holdReasonSchema,
    }),
  ),
});

export const operatorPayoutQuerySchema = pageQuerySchema.extend({
  filter: z.enum([...PAYOUT_STATUSES, 'due', 'cfdi_due']).optional(),
  state: z.enum(PAYOUT_STATES).optional(),
  batchId: idSchema.optional(),
  userId: idSchema.optional(),
  periodStart: dateSchema.optional(),
});
export type PayoutQuery = z.output<typeof operatorPayoutQuerySchema>;

export const operatorPayoutSchema = payoutSchema
  .extend({
    partnerName: z.string(),
    partnerEmail: z.string(),
    partnerDeletedAt: z
      .date()
      .nullable()
      .meta({ description: 'A deleted account has no CLABE, so its payouts stay held' }),
    batchId: z.string().nullable(),
  })
  .meta({ id: 'OperatorPayout' });

const attemptShape = {
  account: maskedAccountSchema,
  state: z.enum(ATTEMPT_STATES),
  failureReason: z.string().nullable(),
};

export const operatorPayoutDetailSchema = operatorPayoutSchema.extend({
  lines: z.array(payoutLineSchema),
  attempts: z.array(
    z.object({
      ...attemptShape,
      batchId: z.string(),
      exportedAt: z.date(),
      resolvedAt: z.date().nullable(),
    }),
  ),
  taxData: z
    .object({
      rfc: z.string().nullable(),
      taxLegalName: z.string().nullable(),
      taxRegime: z.string().nullable(),
      taxPostalCode: z.string().nullable(),
    })
    .nullable(),
});

export const payoutBatchSchema = z
  .object({ id: z.string(), ...totalsShape, createdAt: z.date() })
  .meta({ id: 'PayoutBatch' });

export const payoutBatchProgressSchema = payoutBatchSchema.extend({
  pendingCount: z.int(),
  paidCount: z.int(),
  failedCount: z.int(),
});

export const payoutBatchDetailSchema = payoutBatchProgressSchema.extend({
  transfers: z.array(
    z.object({
      ...attemptShape,
      payoutId: z.string(),
      userId: z.string(),
      legalName: z.string(),
      amountMxn: z.int(),
      payDate: z.iso.date(),
    }),
  ),
});

export const transferFileQuerySchema = z.object({
  format: z.enum(['plain', 'excel']).default('plain').meta({
    description:
      'plain is for an importer; excel writes the CLABE as ="…", which a spreadsheet keeps as text',
  }),
});
export type TransferFileFormat = z.output<typeof transferFileQuerySchema>['format'];

export const batchResultSchema = z.object({
  state: z.enum(['paid', 'failed']),
  reason: fromOptionalParser(createLineParser(300), 'must have at most 300 characters'),
});
export type TransferResult = z.output<typeof batchResultSchema>;

export const payoutResultSchema = batchResultSchema.extend({ batchId: idSchema });

export const CFDI_UPLOAD = { fileNames: ['xml', 'pdf'], maxFileMegabytes: 5 } as const;

export const cfdiFieldsSchema = z.object({
  replacesUuid: z
    .guid()
    .toUpperCase()
    .optional()
    .meta({ description: 'The UUID of the attached CFDI, to replace it' }),
});
