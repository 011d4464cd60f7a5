import { z } from 'zod';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { checkInSale } from './check-in-sale.ts';
import { closeDeparture } from './close-departure.ts';
import { getManifest } from './get-manifest.ts';
import { getOperatorSale } from './get-operator-sale.ts';
import { listOperatorSales } from './list-operator-sales.ts';
import { markNoShow } from './mark-no-show.ts';
import { refundSale } from './refund-sale.ts';
import { rescheduleSale } from './reschedule-sale.ts';
import { resendSaleVoucher } from './resend-sale-voucher.ts';
import {
  bookingSchema,
  checkInSchema,
  closureSchema,
  departureSchema,
  manifestQuerySchema,
  manifestSchema,
  noShowSchema,
  operatorSaleQuerySchema,
  operatorSaleSchema,
  operatorSaleSummarySchema,
  refundSchema,
  voucherResendSchema,
} from './schemas.ts';
import { getBooking } from './select-bookings.ts';

const saleForRoleSchema = z.union([operatorSaleSchema, bookingSchema]);

/** An admin gets the whole sale; a scanner, only its booking. */
function getSaleForRole(
  context: { dependencies: Dependencies; operator: Operator; locale: Locale },
  saleId: string,
) {
  const getSale = context.operator.role === 'admin' ? getOperatorSale : getBooking;
  return getSale(context.dependencies, saleId, context.locale);
}

export const checkInOperatorRoutes = [
  defineRoute({
    method: 'post',
    path: '/operator/check-ins',
    summary: 'Check in a voucher by its QR payload or booking code',
    access: 'scanner',
    body: checkInSchema,
    response: saleForRoleSchema,
    handle: async (context) => {
      const sale = await checkInSale(context.dependencies, context.operator, context.body);
      return getSaleForRole(context, sale.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/sales/:id/no-show',
    summary: 'Mark a paid sale as a no-show',
    access: 'scanner',
    params: idParamsSchema,
    body: noShowSchema,
    response: saleForRoleSchema,
    handle: async (context) => {
      await markNoShow(context.dependencies, context.operator, context.params.id, context.body);
      return getSaleForRole(context, context.params.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/operator/manifest',
    summary: "A day's departures and bookings",
    access: 'scanner',
    query: manifestQuerySchema,
    response: manifestSchema,
    handle: ({ dependencies, operator, query, locale }) =>
      getManifest(dependencies, operator, query, locale),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/sales',
    summary: "Search every partner's sales",
    access: 'admin',
    query: operatorSaleQuerySchema,
    response: createPageSchema(operatorSaleSummarySchema),
    handle: ({ dependencies, query, locale }) => listOperatorSales(dependencies, query, locale),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/sales/:id',
    summary: 'A sale with its shares, refund and timeline',
    access: 'admin',
    params: idParamsSchema,
    response: operatorSaleSchema,
    handle: ({ dependencies, params, locale }) => getOperatorSale(dependencies, params.id, locale),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/sales/:id/refund',
    summary: 'Refund a sale in full',
    access: 'admin',
    params: idParamsSchema,
    body: refundSchema,
    response: operatorSaleSchema,
    handle: async ({ dependencies, operator, params, body, locale }) => {
      await refundSale(dependencies, operator, params.id, body);
      return getOperatorSale(dependencies, params.id, locale);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/sales/:id/reschedule',
    summary: 'Move a paid sale to another date or slot',
    access: 'admin',
    params: idParamsSchema,
    body: departureSchema,
    response: operatorSaleSchema,
    handle: async ({ dependencies, operator, params, body, locale }) => {
      await rescheduleSale(dependencies, operator, params.id, body);
      return getOperatorSale(dependencies, params.id, locale);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/sales/:id/voucher/resend',
    summary: "Mail a paid sale's voucher again",
    access: 'admin',
    params: idParamsSchema,
    body: voucherResendSchema,
    response: operatorSaleSchema,
    handle: async ({ dependencies, operator, params, body, locale }) => {
      await resendSaleVoucher(dependencies, operator, params.id, body);
      return getOperatorSale(dependencies, params.id, locale);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/slot-closures',
    summary: 'Close a departure: cancel its unpaid sales, and refund or move the paid ones',
    access: 'admin',
    body: closureSchema,
    response: z.object({ cancelledCount: z.int(), movedCount: z.int(), refundedCount: z.int() }),
    handle: ({ dependencies, operator, body }) => closeDeparture(dependencies, operator, body),
  }),
];
