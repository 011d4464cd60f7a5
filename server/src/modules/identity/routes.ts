import { createNotFoundError } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { MAX_IMAGE_MEGABYTES } from '../files/reencode-image.ts';
import { findLatestKycSubmission } from './find-latest-kyc-submission.ts';
import { KYC_PHOTO_NAMES, kycInputSchema, kycSubmissionSchema } from './schemas.ts';
import { submitKyc } from './submit-kyc.ts';

/** Per partner: each attempt decodes two images. */
const KYC_RATE_LIMIT: RateLimit = { name: 'kyc', maxRequestCount: 60, windowMinutes: 60 };

export const identityRoutes = [
  defineRoute({
    method: 'post',
    path: '/kyc',
    summary: 'Submit identity details and photos for review',
    access: 'partner',
    body: kycInputSchema,
    upload: { fileNames: KYC_PHOTO_NAMES, maxFileMegabytes: MAX_IMAGE_MEGABYTES },
    response: kycSubmissionSchema,
    status: 201,
    handle: async ({ dependencies, partner, body, files }) => {
      await consumeRateLimit(dependencies, KYC_RATE_LIMIT, partner.id);
      return submitKyc(dependencies, partner, { ...body, ...files });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/kyc',
    summary: "The partner's latest submission; 404 before the first",
    access: 'partner',
    response: kycSubmissionSchema,
    handle: async ({ dependencies, partner }) => {
      const submission = await findLatestKycSubmission(dependencies.db, partner.id);
      if (!submission) throw createNotFoundError('KycSubmission');
      return submission;
    },
  }),
];
