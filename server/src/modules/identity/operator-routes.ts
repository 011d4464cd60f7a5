import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { decideKycSubmission } from './decide-kyc-submission.ts';
import { getKycSubmission } from './get-kyc-submission.ts';
import { listKycSubmissions } from './list-kyc-submissions.ts';
import { readKycPhoto } from './read-kyc-photo.ts';
import {
  kycDecisionSchema,
  kycPhotoParamsSchema,
  kycSubmissionQuerySchema,
  operatorKycSubmissionSchema,
} from './schemas.ts';

export const identityOperatorRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/kyc-submissions',
    summary: 'Identity submissions; state=pending is the review queue, oldest first',
    access: 'admin',
    query: kycSubmissionQuerySchema,
    response: createPageSchema(operatorKycSubmissionSchema),
    handle: ({ dependencies, query }) => listKycSubmissions(dependencies.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/kyc-submissions/:id',
    summary: 'An identity submission',
    access: 'admin',
    params: idParamsSchema,
    response: operatorKycSubmissionSchema,
    handle: ({ dependencies, params }) => getKycSubmission(dependencies.db, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/kyc-submissions/:id/photos/:photoName',
    summary: 'An identity photo; each access is recorded in the audit log',
    access: 'admin',
    params: kycPhotoParamsSchema,
    responseContentType: 'image/jpeg',
    handle: async ({ dependencies, operator, params, response }) => {
      const photo = await readKycPhoto(dependencies, operator, params);
      response.setHeader('Cache-Control', 'no-store').type('jpeg').send(photo);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/kyc-submissions/:id/decision',
    summary: 'Approve or reject a pending submission',
    access: 'admin',
    params: idParamsSchema,
    body: kycDecisionSchema,
    response: operatorKycSubmissionSchema,
    handle: ({ dependencies, operator, params, body }) =>
      decideKycSubmission(dependencies, operator, params.id, body),
  }),
];
