import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { emailSchema, idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { paymentCallbackRoute } from './callback-route.ts';
import { cancelSale } from './cancel-sale.ts';
import { countOpenSales } from './count-open-sales.ts';
import { createSale } from './create-sale.ts';
import { getSale } from './get-sale.ts';
import { listSales } from './list-sales.ts';
import { paymentLinkRoutes } from './payment-link-routes.ts';
import { resendVoucher } from './resend-voucher.ts';
import {
  newSaleHeadersSchema,
  newSaleSchema,
  saleCountsSchema,
  saleListQuerySchema,
  saleSchema,
  saleScopeQuerySchema,
  saleSummarySchema,
} from './schemas.ts';

export const saleRoutes = [
  defineRoute({
    method: 'post',
    path: '/sales',
    summary: 'Create a sale and its payment link',
    access: 'partner',
    headers: newSaleHeadersSchema,
    body: newSaleSchema,
    response: saleSchema,
    status: 201,
    handle: ({ dependencies, partner, headers, body, locale }) =>
      createSale(dependencies, {
        seller: partner,
        input: body,
        idempotencyKey: headers['idempotency-key'],
        locale,
      }),
  }),
  defineRoute({
    method: 'get',
    path: '/sales',
    summary: "The partner's or the team's sales, newest first",
    access: 'partner',
    query: saleListQuerySchema,
    response: createPageSchema(saleSummarySchema),
    handle: ({ dependencies, partner, query, locale }) =>
      listSales(dependencies, { readerId: partner.id, locale }, query),
  }),
  defineRoute({
    method: 'get',
    path: '/sales/counts',
    summary: 'How many sales await payment or check-in',
    access: 'partner',
    query: saleScopeQuerySchema,
    response: saleCountsSchema,
    handle: ({ dependencies, partner, query }) =>
      countOpenSales(dependencies, partner.id, query.scope),
  }),
  defineRoute({
    method: 'get',
    path: '/sales/:id',
    summary: 'A sale with its voucher and timeline',
    access: 'partner',
    params: idParamsSchema,
    response: saleSchema,
    handle: ({ dependencies, partner, params, locale }) =>
      getSale(dependencies, { readerId: partner.id, saleId: params.id, locale }),
  }),
  defineRoute({
    method: 'post',
    path: '/sales/:id/cancel',
    summary: 'Cancel an unpaid sale',
    access: 'partner',
    params: idParamsSchema,
    response: saleSchema,
    handle: async ({ dependencies, partner, params, locale }) => {
      await cancelSale(dependencies, partner.id, params.id);
      return getSale(dependencies, { readerId: partner.id, saleId: params.id, locale });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/sales/:id/voucher/resend',
    summary: 'Mail the voucher again, optionally to a corrected address',
    access: 'partner',
    params: idParamsSchema,
    body: z.object({ customerEmail: emailSchema.optional() }),
    response: saleSchema,
    handle: async ({ dependencies, partner, params, body, locale }) => {
      await resendVoucher(dependencies, partner.id, { ...body, saleId: params.id });
      return getSale(dependencies, { readerId: partner.id, saleId: params.id, locale });
    },
  }),
  ...paymentLinkRoutes,
  paymentCallbackRoute,
];
