import { z } from 'zod';
import {
  LEAD_ACTIVITY_TYPES,
  LEAD_FILTERS,
  LEAD_SOURCES,
  LEAD_STATES,
  LEAD_URGENCIES,
  MAX_LOST_REASON_LENGTH,
  parseLostReason,
} from '../../domain/lead.ts';
import {
  fromOptionalParser,
  instantInputSchema,
  localeSchema,
  searchQuerySchema,
} from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

export const leadFieldsSchema = z.object({
  id: z.string(),
  assignedTo: z.string(),
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  locale: localeSchema,
  interest: z.string(),
  productId: z.string().nullable(),
  arrivalDate: z.string(),
  partySize: z.int(),
  source: z.enum(LEAD_SOURCES),
  state: z.enum(LEAD_STATES),
  lostReason: z.string().nullable(),
  followUpAt: z.date().nullable(),
  contactedAt: z.date().nullable(),
  closedAt: z.date().nullable(),
  assignedAt: z.date(),
});

export const leadSchema = leadFieldsSchema
  .extend({ urgency: z.enum(LEAD_URGENCIES) })
  .meta({ id: 'Lead' });

const activitySchema = z
  .object({
    id: z.int(),
    type: z.enum(LEAD_ACTIVITY_TYPES),
    text: z.string().nullable(),
    followUpAt: z.date().nullable(),
    saleId: z.string().nullable(),
    productName: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'LeadActivity' });

export const leadDetailSchema = z
  .object({
    ...leadSchema.shape,
    activities: z.array(activitySchema),
  })
  .meta({ id: 'LeadDetail' });

export const leadCountsSchema = z
  .object({
    open: z.int(),
    new: z.int(),
    contacted: z.int(),
    won: z.int(),
    lost: z.int(),
    actionable: z.int().meta({ description: 'Leads that are new or whose follow-up is due' }),
  })
  .meta({ id: 'LeadCounts' });

export const leadListQuerySchema = pageQuerySchema.extend({
  state: z.enum(LEAD_FILTERS).optional(),
  q: searchQuerySchema,
});
export type LeadListQuery = z.output<typeof leadListQuerySchema>;

export const leadChangesSchema = z
  .object({
    state: z.enum(LEAD_STATES).exclude(['won']).optional(),
    lostReason: fromOptionalParser(
      parseLostReason,
      `must have at most ${MAX_LOST_REASON_LENGTH} characters`,
    ),
    followUpAt: instantInputSchema.nullish(),
  })
  .refine((changes) => !changes.lostReason || changes.state === 'lost', {
    path: ['lostReason'],
    message: 'requires state lost',
  });
export type LeadChanges = z.output<typeof leadChangesSchema>;
