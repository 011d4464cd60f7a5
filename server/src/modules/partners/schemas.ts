import { z } from 'zod';
import { KYC_STATES, PARTNER_TYPES } from '../../domain/partner.ts';
import { localeSchema, searchQuerySchema } from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { zoneSchema } from '../accounts/schemas.ts';
import { kycSubmissionSchema } from '../identity/schemas.ts';

const partnerShape = {
  id: z.string(),
  name: z.string(),
  email: z.string(),
  partnerType: z.enum(PARTNER_TYPES).nullable(),
  zone: z.string().nullable(),
  locale: localeSchema,
  kycState: z.enum(KYC_STATES),
  teamId: z.string().nullable(),
  teamName: z.string().nullable(),
  hasClabe: z.boolean(),
  suspendedAt: z.date().nullable(),
  deletedAt: z.date().nullable(),
  createdAt: z.date(),
};

export const partnerSchema = z.object(partnerShape).meta({ id: 'Partner' });

export const partnerDetailSchema = z
  .object({
    ...partnerShape,
    kycSubmission: kycSubmissionSchema.nullable(),
    saleCount: z.int(),
    owedMxn: z.int(),
  })
  .meta({ id: 'PartnerDetail' });

export const partnerQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema,
  partnerType: z.enum(PARTNER_TYPES).optional(),
  zone: zoneSchema.optional(),
  kycState: z.enum(KYC_STATES).optional(),
  status: z.enum(['active', 'suspended']).optional(),
});
export type PartnerQuery = z.output<typeof partnerQuerySchema>;
