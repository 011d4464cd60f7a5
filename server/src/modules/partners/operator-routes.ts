import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { changePartnerStatus } from './change-partner-status.ts';
import { getPartner } from './get-partner.ts';
import { listPartners } from './list-partners.ts';
import { partnerDetailSchema, partnerQuerySchema, partnerSchema } from './schemas.ts';

export const partnerOperatorRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/partners',
    summary: 'Partners, by name or email, type, zone, identity state and status',
    access: 'admin',
    query: partnerQuerySchema,
    response: createPageSchema(partnerSchema),
    handle: ({ dependencies, query }) => listPartners(dependencies.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/partners/:id',
    summary: 'A partner, with their latest identity submission and totals',
    access: 'admin',
    params: idParamsSchema,
    response: partnerDetailSchema,
    handle: ({ dependencies, params }) => getPartner(dependencies.db, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/partners/:id/suspend',
    summary: 'Stop a partner from creating sales',
    access: 'admin',
    params: idParamsSchema,
    response: partnerDetailSchema,
    handle: ({ dependencies, operator, params }) =>
      changePartnerStatus(dependencies, operator, params.id, 'suspend'),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/partners/:id/restore',
    summary: 'Let a suspended partner create sales again',
    access: 'admin',
    params: idParamsSchema,
    response: partnerDetailSchema,
    handle: ({ dependencies, operator, params }) =>
      changePartnerStatus(dependencies, operator, params.id, 'restore'),
  }),
];
