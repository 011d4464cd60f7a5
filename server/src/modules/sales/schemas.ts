import { z } from 'zod';
import { SALE_EVENT_TYPES, VOUCHER_DELIVERY_STATES } from '../../db/schema/sales.ts';
import { countSeats, MAX_PARTY_SIZE } from '../../domain/commission.ts';
import { PRODUCT_CATEGORIES } from '../../domain/product.ts';
import {
  MAX_PICKUP_LOCATION_LENGTH,
  MAX_SALE_NOTES_LENGTH,
  parseFlightNumber,
  parsePickupLocation,
  parseSaleNotes,
} from '../../domain/sale-input.ts';
import { SALE_STATES } from '../../domain/sale-state.ts';
import {
  dateSchema,
  emailSchema,
  fromOptionalParser,
  idSchema,
  localeSchema,
  nameSchema,
  phoneSchema,
  searchQuerySchema,
  slotSchema,
} from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { productPhotoSchema } from '../catalog/schemas.ts';
import { shareStatusSchema } from '../payouts/share-status.ts';

export const newSaleSchema = z
  .object({
    productId: idSchema,
    date: dateSchema,
    slot: slotSchema,
    adults: z.int().min(1).max(MAX_PARTY_SIZE),
    children: z.int().min(0).max(MAX_PARTY_SIZE),
    customerName: nameSchema,
    customerPhone: phoneSchema,
    customerEmail: emailSchema,
    customerLocale: localeSchema.optional().meta({ description: "Defaults to the seller's" }),
    flightNumber: fromOptionalParser(parseFlightNumber, 'must be a flight number such as AA1234'),
    pickupLocation: fromOptionalParser(
      parsePickupLocation,
      `must have at most ${MAX_PICKUP_LOCATION_LENGTH} characters`,
    ),
    notes: fromOptionalParser(
      parseSaleNotes,
      `must have at most ${MAX_SALE_NOTES_LENGTH} characters`,
    ),
    leadId: idSchema.nullish(),
    expectedTotalMxn: z.int().min(0).optional(),
    expectedShareMxn: z.int().min(0).optional(),
  })
  .refine((party) => countSeats(party) <= MAX_PARTY_SIZE, {
    path: ['adults'],
    message: `adults plus children must be at most ${MAX_PARTY_SIZE}`,
    params: { code: 'party_too_large' },
  })
  .meta({ id: 'NewSale' });
export type NewSale = z.output<typeof newSaleSchema>;

export const newSaleHeadersSchema = z.object({ 'idempotency-key': z.string().min(1).max(200) });

export const saleScopeQuerySchema = z.object({ scope: z.enum(['own', 'team']).default('own') });
export type SaleScope = z.output<typeof saleScopeQuerySchema>['scope'];

export const saleListQuerySchema = pageQuerySchema.extend({
  ...saleScopeQuerySchema.shape,
  state: z.enum(SALE_STATES).optional(),
  q: searchQuerySchema,
  leadId: idSchema.optional(),
});
export type SaleListQuery = z.output<typeof saleListQuerySchema>;

export const saleCountsSchema = z
  .object({ awaiting_payment: z.int(), paid: z.int() })
  .meta({ id: 'SaleCounts' });

/** What every holder of a share may read. */
const sharedSummaryFields = {
  id: z.string(),
  code: z.string(),
  state: z.enum(SALE_STATES),
  productId: z.string(),
  productName: z.string(),
  category: z.enum(PRODUCT_CATEGORIES),
  coverPhoto: productPhotoSchema.or(z.null()),
  date: z.string(),
  shareMxn: z.int(),
  sharePercent: z.int(),
  isOwnSale: z.boolean(),
  createdAt: z.date(),
};

const sharedDetailFields = {
  ...sharedSummaryFields,
  meetingPoint: z.string(),
  commissionStatus: shareStatusSchema.or(z.null()),
  missingCheckInReportedAt: z.date().nullable(),
  timeline: z.array(z.object({ type: z.enum(SALE_EVENT_TYPES), createdAt: z.date() })),
};

/** What only the seller and the owner of the sale's team may read. */
const privateSummaryFields = {
  slot: z.string(),
  adults: z.int(),
  children: z.int(),
  customerName: z.string(),
  sellerId: z.string(),
  sellerName: z.string(),
  teamId: z.string().nullable(),
  leadId: z.string().nullable(),
  totalMxn: z.int(),
  commissionMxn: z.int(),
  expiresAt: z.date(),
};

const privateDetailFields = {
  ...privateSummaryFields,
  customerPhone: z.string(),
  customerEmail: z.string(),
  customerLocale: localeSchema,
  customerProductName: z.string().meta({ description: 'The product name in customerLocale' }),
  flightNumber: z.string().nullable(),
  pickupLocation: z.string().nullable(),
  notes: z.string().nullable(),
  priceAdultMxn: z.int(),
  priceChildMxn: z.int(),
  paymentLinkUrl: z.string(),
  paymentIntentId: z.string().nullable(),
  paidAt: z.date().nullable(),
  checkedInAt: z.date().nullable(),
  voucher: z
    .object({
      id: z.string(),
      qrPayload: z.string(),
      deliveryState: z.enum(VOUCHER_DELIVERY_STATES),
      sentAt: z.date().nullable(),
    })
    .nullable(),
};

/** Schemas that replace the value of each of `fields` with null. */
function redactFields<Name extends string>(fields: Record<Name, z.ZodType>) {
  const redactedSchema = z.preprocess(() => null, z.null());
  const entries = Object.keys(fields).map((name) => [name, redactedSchema]);
  return Object.fromEntries(entries) as Record<Name, typeof redactedSchema>;
}

/** Parsing a `share_only` sale erases its private fields, so no route can leak them. */
function createSaleSchema<Shared extends z.ZodRawShape, Private extends Record<string, z.ZodType>>(
  sharedFields: Shared,
  privateFields: Private,
) {
  return z.union([
    z.object({ visibility: z.literal('full'), ...sharedFields, ...privateFields }),
    z.object({
      visibility: z.literal('share_only'),
      ...sharedFields,
      ...redactFields<keyof Private & string>(privateFields),
    }),
  ]);
}

export const saleSummarySchema = createSaleSchema(sharedSummaryFields, privateSummaryFields).meta({
  id: 'SaleSummary',
});

export const saleSchema = createSaleSchema(sharedDetailFields, privateDetailFields).meta({
  id: 'Sale',
});
