import { z } from 'zod';
import { SALE_EVENT_TYPES, VOUCHER_DELIVERY_STATES } from '../../db/schema/sales.ts';
import { SALE_STATES } from '../../domain/sale-state.ts';
import { normalizeIdentifier } from '../../domain/text.ts';
import {
  createLineSchema,
  createMultilineSchema,
  dateSchema,
  emailSchema,
  idSchema,
  localeSchema,
  searchQuerySchema,
  slotSchema,
} from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

const reasonSchema = createMultilineSchema(500);

export const noShowSchema = z.object({ allowDateMismatch: z.boolean().optional() });

export const checkInSchema = noShowSchema
  .extend({
    qrPayload: createLineSchema(500).optional(),
    bookingCode: createLineSchema(40).transform(normalizeIdentifier).optional(),
    productId: idSchema.optional().meta({ description: "Refuses another product's voucher" }),
  })
  .refine(
    ({ qrPayload, bookingCode }) => (qrPayload === undefined) !== (bookingCode === undefined),
    {
      path: ['qrPayload'],
      message: 'exactly one of qrPayload and bookingCode is required',
      params: { code: 'required' },
    },
  );
export type CheckInInput = z.output<typeof checkInSchema>;

export const refundSchema = z.object({ reason: reasonSchema });

export const departureSchema = z.object({ date: dateSchema, slot: slotSchema });

export const productDepartureSchema = departureSchema.extend({ productId: idSchema });

export const closureSchema = productDepartureSchema.extend({
  reason: reasonSchema,
  moveTo: departureSchema
    .optional()
    .meta({ description: 'Where the paid sales move; without it they are refunded' }),
});
export type Closure = z.output<typeof closureSchema>;

export const voucherResendSchema = z.object({ customerEmail: emailSchema.optional() });

export const manifestQuerySchema = z.object({
  date: dateSchema.optional().meta({ description: 'Defaults to today' }),
  productId: idSchema.optional(),
  slot: slotSchema.optional(),
});
export type ManifestQuery = z.output<typeof manifestQuerySchema>;

export const SALE_PROBLEMS = [
  'past_date',
  'reported_missing_check_in',
  'voucher_failed',
  'refund_failing',
  'capture_mismatch',
] as const;
export type SaleProblem = (typeof SALE_PROBLEMS)[number];

export const operatorSaleQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema,
  state: z.enum(SALE_STATES).optional(),
  date: dateSchema.optional(),
  productId: idSchema.optional(),
  sellerId: idSchema.optional(),
  problem: z
    .enum(SALE_PROBLEMS)
    .optional()
    .meta({ description: 'past_date is the queue of paid sales whose date has passed' }),
});
export type OperatorSaleQuery = z.output<typeof operatorSaleQuerySchema>;

const bookingShape = {
  id: z.string(),
  code: z.string(),
  state: z.enum(SALE_STATES),
  productId: z.string(),
  productName: z.string(),
  date: z.string(),
  slot: z.string(),
  adults: z.int(),
  children: z.int(),
  customerName: z.string(),
  customerLocale: localeSchema,
  flightNumber: z.string().nullable(),
  pickupLocation: z.string().nullable(),
  notes: z.string().nullable(),
  checkedInAt: z.date().nullable(),
};

export const bookingSchema = z.object(bookingShape).meta({
  id: 'Booking',
  description: 'What a scanner may read of a sale: no contact details, amounts or seller',
});

export const operatorSaleSummarySchema = z
  .object({
    ...bookingShape,
    sellerId: z.string(),
    sellerName: z.string(),
    totalMxn: z.int(),
    commissionMxn: z.int(),
    missingCheckInReportedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'OperatorSaleSummary' });

export const operatorSaleSchema = z
  .object({
    ...operatorSaleSummarySchema.shape,
    teamId: z.string().nullable(),
    leadId: z.string().nullable(),
    customerPhone: z.string(),
    customerEmail: z.string(),
    paymentIntentId: z.string().nullable(),
    expiresAt: z.date(),
    paidAt: z.date().nullable(),
    voucher: z
      .object({ deliveryState: z.enum(VOUCHER_DELIVERY_STATES), sentAt: z.date().nullable() })
      .nullable(),
    refund: z
      .object({
        cause: z.string(),
        reason: z.string().nullable(),
        amountMxn: z.int(),
        decidedAt: z.date(),
        completedAt: z.date().nullable(),
        failureCount: z.int(),
      })
      .nullable(),
    shares: z.array(
      z.object({
        userId: z.string(),
        partnerName: z.string(),
        percent: z.int(),
        amountMxn: z.int(),
        payoutId: z.string().nullable(),
      }),
    ),
    timeline: z.array(z.object({ type: z.enum(SALE_EVENT_TYPES), createdAt: z.date() })),
  })
  .meta({ id: 'OperatorSale' });

export const manifestSchema = z
  .object({
    date: z.string(),
    departures: z.array(
      z.object({
        productId: z.string(),
        productName: z.string(),
        slot: z.string(),
        isClosed: z.boolean(),
        bookingCount: z.int(),
        guestCount: z.int(),
        checkedInGuestCount: z.int(),
      }),
    ),
    bookings: z.array(bookingSchema),
  })
  .meta({ id: 'Manifest' });
