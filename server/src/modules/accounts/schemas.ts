import { z } from 'zod';
import { GETTING_STARTED_STEPS } from '../../domain/getting-started.ts';
import { KYC_STATES, PARTNER_TYPES } from '../../domain/partner.ts';
import { normalizeIdentifier } from '../../domain/text.ts';
import {
  createLineSchema,
  fromParser,
  localeSchema,
  nameSchema,
} from '../../http/field-schemas.ts';

export const codeSchema = fromParser<string>((input) => {
  const code = normalizeIdentifier(input);
  return /^\d{6}$/.test(code) ? { value: code } : { errorCode: 'code_incorrect' };
}, 'must be six digits');

export const tokensSchema = z
  .object({ sessionToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });

export const userSchema = z
  .object({
    id: z.string(),
    authSubject: z.string(),
    email: z.string(),
    name: z.string(),
    role: z.enum(['partner']),
    kycState: z.enum(KYC_STATES),
    kycRejectReason: z.string().nullable(),
    partnerType: z.enum(PARTNER_TYPES).nullable(),
    zone: z.string().nullable(),
    locale: localeSchema,
    isSuspended: z.boolean(),
    teamId: z.string().nullable(),
    teamName: z.string().nullable(),
    isTeamOwner: z.boolean(),
    teammatePercents: z.array(z.int()),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });

export const zoneSchema = createLineSchema(60);

export const userChangesSchema = z
  .object({
    name: nameSchema,
    partnerType: z.enum(PARTNER_TYPES),
    zone: zoneSchema,
    locale: localeSchema,
  })
  .partial();

export const gettingStartedSchema = z
  .object({
    isDismissed: z.boolean(),
    steps: z.array(z.object({ name: z.enum(GETTING_STARTED_STEPS), isComplete: z.boolean() })),
  })
  .meta({ id: 'GettingStarted' });
