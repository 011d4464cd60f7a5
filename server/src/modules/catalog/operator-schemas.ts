import { z } from 'zod';
import { COMMISSION_TYPES } from '../../domain/commission.ts';
import { PARTNER_TYPES } from '../../domain/partner.ts';
import { INCLUSION_KINDS, PRODUCT_CATEGORIES, TRAVELLER_TAGS } from '../../domain/product.ts';
import {
  createLineSchema,
  createMultilineSchema,
  dateSchema,
  idSchema,
  nameSchema,
  searchQuerySchema,
  slotSchema,
} from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { zoneSchema } from '../accounts/schemas.ts';
import { createProductShape, MAX_PRICE_MXN } from './schemas.ts';

export const MAX_PHOTO_COUNT = 10;
const MAX_LIST_LENGTH = 12;
const MAX_PERIOD_MINUTES = 30 * 24 * 60;

function createLocalizedSchema<Text extends z.ZodType>(textSchema: Text) {
  return z.object({ es: textSchema, en: textSchema });
}

function createTextListSchema(maxTextLength: number) {
  return z.array(createLocalizedSchema(createLineSchema(maxTextLength))).max(MAX_LIST_LENGTH);
}

const removeDuplicates = <Value>(values: Value[]) => [...new Set(values)];
const sortUnique = <Value>(values: Value[]) => removeDuplicates(values).sort();

const ageSchema = z.int().min(0).max(99).nullish();

export const newProductSchema = z.object({
  name: createLocalizedSchema(nameSchema),
  description: createLocalizedSchema(createMultilineSchema(2000)),
  meetingPoint: createLocalizedSchema(createLineSchema(300)),
  category: z.enum(PRODUCT_CATEGORIES),
  zone: zoneSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  priceAdultMxn: z.int().min(1).max(MAX_PRICE_MXN),
  priceChildMxn: z.int().min(0).max(MAX_PRICE_MXN),
  commissionType: z.enum(COMMISSION_TYPES),
  commissionValue: z.int().min(0).max(MAX_PRICE_MXN),
  slots: z.array(slotSchema).min(1).max(48).transform(sortUnique),
  operatingDaysOfWeek: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(7)
    .transform(sortUnique)
    .meta({ description: 'Monday is 1 and Sunday is 7' })
    .optional(),
  closedDates: z.array(dateSchema).max(366).transform(sortUnique).optional(),
  cutoffMinutes: z.int().min(0).max(MAX_PERIOD_MINUTES).optional(),
  slotCapacity: z.int().min(1).max(10_000).nullish(),
  durationMinutes: z.int().min(1).max(MAX_PERIOD_MINUTES).nullish(),
  languages: z
    .array(
      z
        .string()
        .trim()
        .toLowerCase()
        .regex(/^[a-z]{2}$/, 'must be an ISO 639-1 code'),
    )
    .max(MAX_LIST_LENGTH)
    .transform(removeDuplicates)
    .optional(),
  tags: z.array(z.enum(TRAVELLER_TAGS)).max(MAX_LIST_LENGTH).transform(removeDuplicates).optional(),
  partnerTypes: z
    .array(z.enum(PARTNER_TYPES))
    .max(MAX_LIST_LENGTH)
    .transform(removeDuplicates)
    .optional(),
  minimumAge: ageSchema,
  maximumChildAge: ageSchema,
  inclusions: z
    .array(
      z.object({
        kind: z.enum(INCLUSION_KINDS),
        label: createLocalizedSchema(createLineSchema(80)),
      }),
    )
    .max(MAX_LIST_LENGTH)
    .optional(),
  exclusions: createTextListSchema(160).optional(),
  whatToBring: createTextListSchema(160).optional(),
  sellingTips: createTextListSchema(300).optional(),
  instructions: createLocalizedSchema(createMultilineSchema(1000)).nullish(),
  cancellationPolicy: createLocalizedSchema(createMultilineSchema(1000)).nullish(),
  active: z.boolean().optional(),
});
export type NewProduct = z.output<typeof newProductSchema>;

export const productChangesSchema = newProductSchema.partial();
export type ProductChanges = z.output<typeof productChangesSchema>;

export const photoOrderSchema = z.object({ photoIds: z.array(idSchema).max(MAX_PHOTO_COUNT) });

export const operatorProductQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema,
  category: z.enum(PRODUCT_CATEGORIES).optional(),
  zone: z.string().max(60).optional(),
  active: z.stringbool().optional(),
});
export type OperatorProductQuery = z.output<typeof operatorProductQuerySchema>;

export const operatorProductSchema = z
  .object({
    ...createProductShape(createLocalizedSchema(z.string())),
    createdAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: 'OperatorProduct' });
