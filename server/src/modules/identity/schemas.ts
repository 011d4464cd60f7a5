import { stdnum } from 'stdnum';
import { z } from 'zod';
import { KYC_SUBMISSION_STATES } from '../../db/schema/identity.ts';
import { parseCurpFormat } from '../../domain/identity.ts';
import { createMultilineParser, type ParseResult } from '../../domain/input.ts';
import { PARTNER_TYPES } from '../../domain/partner.ts';
import {
  dateSchema,
  fromOptionalParser,
  fromParser,
  idSchema,
  localeSchema,
  nameSchema,
} from '../../http/field-schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { rfcSchema } from './rfc-schema.ts';

const MAX_REJECT_REASON_LENGTH = 500;

export const KYC_PHOTO_NAMES = ['idPhoto', 'selfie'] as const;
export type KycPhotoName = (typeof KYC_PHOTO_NAMES)[number];

function parseCurp(input: string): ParseResult {
  const result = parseCurpFormat(input);
  if ('errorCode' in result) return result;
  const validation = stdnum.MX?.curp?.validate(result.value);
  return validation?.isValid ? result : { errorCode: 'invalid_curp' };
}

function parseConsent(input: string): ParseResult<true> {
  return input === 'true' ? { value: true } : { errorCode: 'consent_required' };
}

export const kycInputSchema = z.object({
  legalName: nameSchema,
  birthDate: dateSchema,
  curp: fromParser(parseCurp, 'must be a CURP of 18 characters with a matching check digit'),
  rfc: rfcSchema,
  hasConsented: fromParser(parseConsent, 'must be "true"'),
});
export type KycInput = z.output<typeof kycInputSchema>;

const submissionShape = {
  id: z.string(),
  userId: z.string(),
  legalName: z.string(),
  birthDate: z.string(),
  curp: z.string(),
  rfc: z.string().nullable(),
  privacyNoticeVersion: z.string(),
  state: z.enum(KYC_SUBMISSION_STATES),
  rejectReason: z.string().nullable(),
  submittedAt: z.date(),
  decidedAt: z.date().nullable(),
};

export const kycSubmissionSchema = z.object(submissionShape).meta({ id: 'KycSubmission' });

export const operatorKycSubmissionSchema = z
  .object({
    ...submissionShape,
    partner: z.object({
      name: z.string(),
      email: z.string(),
      partnerType: z.enum(PARTNER_TYPES).nullable(),
      zone: z.string().nullable(),
      locale: localeSchema,
    }),
    isCurpInUse: z.boolean().meta({ description: 'Another account is approved with this CURP' }),
  })
  .meta({ id: 'OperatorKycSubmission' });

export const kycSubmissionQuerySchema = pageQuerySchema.extend({
  state: z.enum(KYC_SUBMISSION_STATES).optional(),
  userId: idSchema.optional(),
});
export type KycSubmissionQuery = z.output<typeof kycSubmissionQuerySchema>;

export const kycPhotoParamsSchema = z.object({ id: idSchema, photoName: z.enum(KYC_PHOTO_NAMES) });

export const kycDecisionSchema = z
  .object({
    state: z.enum(['approved', 'rejected']),
    reason: fromOptionalParser(
      createMultilineParser(MAX_REJECT_REASON_LENGTH),
      `must have at most ${MAX_REJECT_REASON_LENGTH} characters`,
    ),
  })
  .refine(({ state, reason }) => state === 'approved' || reason, {
    path: ['reason'],
    message: 'is required when state is rejected',
    params: { code: 'required' },
  });
export type KycDecision = z.output<typeof kycDecisionSchema>;
