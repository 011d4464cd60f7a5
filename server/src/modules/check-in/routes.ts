import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { reportMissingCheckIn } from './report-missing-check-in.ts';

export const checkInRoutes = [
  defineRoute({
    method: 'post',
    path: '/sales/:id/missing-check-in-report',
    summary: 'Tell the operator that a paid sale past its date lacks its check-in',
    access: 'partner',
    params: idParamsSchema,
    response: z.object({ reportedAt: z.date() }),
    handle: ({ dependencies, partner, params }) =>
      reportMissingCheckIn(dependencies, partner.id, params.id),
  }),
];
