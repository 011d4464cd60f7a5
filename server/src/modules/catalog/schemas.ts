import { z } from 'zod';
import { DURATION_RANGES, PRODUCT_SORTS } from '../../domain/catalog-filter.ts';
import { COMMISSION_TYPES } from '../../domain/commission.ts';
import { PARTNER_TYPES } from '../../domain/partner.ts';
import { INCLUSION_KINDS, PRODUCT_CATEGORIES, TRAVELLER_TAGS } from '../../domain/product.ts';
import { dateSchema, searchQuerySchema } from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

/** The total of the largest party must fit PostgreSQL's integer. */
export const MAX_PRICE_MXN = 100_000_000;

export const productPhotoSchema = z
  .object({
    id: z.string(),
    cardUrl: z.string(),
    heroUrl: z.string(),
    placeholderHash: z.string().meta({ description: 'A base64 ThumbHash' }),
  })
  .meta({ id: 'ProductPhoto' });

/** A product's fields, with each text in one language or in both, as `textSchema` says. */
export function createProductShape<Text extends z.ZodType>(textSchema: Text) {
  return {
    id: z.string(),
    name: textSchema,
    description: textSchema,
    meetingPoint: textSchema,
    category: z.enum(PRODUCT_CATEGORIES),
    zone: z.string(),
    lat: z.number(),
    lng: z.number(),
    priceAdultMxn: z.int(),
    priceChildMxn: z.int(),
    commissionType: z.enum(COMMISSION_TYPES),
    commissionValue: z.int(),
    slots: z.array(z.string()),
    operatingDaysOfWeek: z.array(z.int()),
    closedDates: z.array(z.string()),
    cutoffMinutes: z.int(),
    slotCapacity: z.int().nullable(),
    durationMinutes: z.int().nullable(),
    languages: z.array(z.string()),
    tags: z.array(z.enum(TRAVELLER_TAGS)),
    partnerTypes: z.array(z.enum(PARTNER_TYPES)),
    minimumAge: z.int().nullable(),
    maximumChildAge: z.int().nullable(),
    inclusions: z.array(z.object({ kind: z.enum(INCLUSION_KINDS), label: textSchema })),
    exclusions: z.array(textSchema),
    whatToBring: z.array(textSchema),
    sellingTips: z.array(textSchema),
    instructions: textSchema.nullable(),
    cancellationPolicy: textSchema.nullable(),
    photos: z.array(productPhotoSchema),
    pageUrl: z.string().meta({ description: 'The public page, which shows no commission' }),
    active: z.boolean(),
  };
}

export const productSchema = z
  .object({
    ...createProductShape(z.string()),
    searchTitle: z.string().meta({ description: 'Normalized names, category and zone' }),
    searchText: z.string().meta({ description: 'Every searchable word in both languages' }),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Product' });
export type LocalizedProduct = z.output<typeof productSchema>;

function createCommaListSchema<Item>(itemSchema: z.ZodType<Item, string>) {
  return z
    .string()
    .max(1000)
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(itemSchema))
    .meta({ description: 'Comma-separated' })
    .optional();
}

const priceBoundSchema = z.coerce.number().int().min(0).max(MAX_PRICE_MXN).optional();

export const productQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema,
  category: z.enum(PRODUCT_CATEGORIES).optional(),
  zone: z.string().max(60).optional(),
  minPriceMxn: priceBoundSchema,
  maxPriceMxn: priceBoundSchema,
  durations: createCommaListSchema(z.enum(DURATION_RANGES)),
  tags: createCommaListSchema(z.enum(TRAVELLER_TAGS)),
  recommended: z.stringbool().optional(),
  sort: z.enum(PRODUCT_SORTS).optional(),
});

export const catalogQuerySchema = z.object({ knownVersions: createCommaListSchema(z.string()) });

export const catalogSchema = z
  .object({
    segments: z.array(
      z.object({
        version: z.string(),
        products: z
          .array(productSchema)
          .nullable()
          .meta({ description: 'Null when version is in knownVersions' }),
      }),
    ),
  })
  .meta({ id: 'Catalog' });

export const availabilityQuerySchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'must not be before from',
  });

export const slotAvailabilitySchema = z
  .object({
    date: z.string(),
    slot: z.string(),
    remainingSeatCount: z.int().nullable().meta({ description: 'Null when unlimited' }),
  })
  .meta({ id: 'SlotAvailability' });

export const productIdsSchema = z
  .object({ productIds: z.array(z.string()) })
  .meta({ id: 'ProductIds' });
