import { z } from 'zod';
import { parseEmail } from '../../domain/input.ts';
import { LEAD_SOURCES, MAX_INTEREST_LENGTH, MAX_LEAD_PARTY_SIZE } from '../../domain/lead.ts';
import { PARTNER_TYPES } from '../../domain/partner.ts';
import {
  createLineSchema,
  dateSchema,
  fromOptionalParser,
  idSchema,
  localeSchema,
  nameSchema,
  phoneSchema,
} from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { zoneSchema } from '../accounts/schemas.ts';
import { leadFieldsSchema, leadListQuerySchema } from './schemas.ts';

export const newLeadSchema = z.object({
  assignedTo: idSchema,
  name: nameSchema,
  phone: phoneSchema,
  email: fromOptionalParser(parseEmail, 'must be an email address'),
  locale: localeSchema.optional(),
  interest: createLineSchema(MAX_INTEREST_LENGTH),
  arrivalDate: dateSchema,
  partySize: z.int().min(1).max(MAX_LEAD_PARTY_SIZE),
  allowDuplicate: z.boolean().optional(),
});
export type NewLead = z.output<typeof newLeadSchema>;

export const leadEditSchema = newLeadSchema
  .extend({ allowPartnerPageReassignment: z.boolean() })
  .partial();
export type LeadEdit = z.output<typeof leadEditSchema>;

export const operatorLeadListQuerySchema = leadListQuerySchema.extend({
  assignedTo: idSchema.optional(),
  source: z.enum(LEAD_SOURCES).optional(),
  assignee: z
    .literal('inactive')
    .optional()
    .meta({ description: 'Keeps the leads whose partner is suspended or deleted' }),
});
export type OperatorLeadListQuery = z.output<typeof operatorLeadListQuerySchema>;

export const assigneeListQuerySchema = pageQuerySchema.extend({
  partnerType: z.enum(PARTNER_TYPES).optional(),
  zone: zoneSchema.optional(),
});
export type AssigneeListQuery = z.output<typeof assigneeListQuerySchema>;

export const operatorLeadSchema = leadFieldsSchema
  .extend({
    assigneeName: z.string(),
    isAssigneeActive: z.boolean(),
    privacyNoticeVersion: z.string().nullable().meta({
      description: 'The notice that the traveller accepted on the inquiry form, at createdAt',
    }),
    createdAt: z.date(),
  })
  .meta({ id: 'OperatorLead' });

export const assigneeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string(),
    partnerType: z.enum(PARTNER_TYPES).nullable(),
    zone: z.string().nullable(),
    openCount: z.int(),
    assignedCount: z.int(),
    wonCount: z.int(),
    conversionPercent: z.int().nullable(),
    medianResponseMinutes: z.int().nullable(),
  })
  .meta({
    id: 'LeadAssignee',
    description: 'Every figure but openCount covers the leads assigned in the last 90 days',
  });
