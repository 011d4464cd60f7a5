import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { downloadRoutes } from './download-routes.ts';
import { getPayoutDetail } from './get-payout-detail.ts';
import { getWallet } from './get-wallet.ts';
import { listCarryOverLines, listLinesByPayDate } from './list-lines.ts';
import { listPayouts } from './list-payouts.ts';
import { listPendingLines } from './pending-lines.ts';
import {
  payDateRangeQuerySchema,
  payoutDetailSchema,
  payoutLinePageSchema,
  payoutSchema,
  pendingLinePageSchema,
  walletSchema,
} from './schemas.ts';

export const payoutRoutes = [
  defineRoute({
    method: 'get',
    path: '/wallet',
    summary: "The partner's upcoming payouts and pending commission",
    access: 'partner',
    response: walletSchema,
    handle: ({ dependencies, partner }) => getWallet(dependencies, partner.id),
  }),
  defineRoute({
    method: 'get',
    path: '/wallet/pending-lines',
    summary: 'The shares that add up to pendingCheckInMxn',
    access: 'partner',
    query: pageQuerySchema,
    response: pendingLinePageSchema,
    handle: ({ dependencies, partner, query, locale }) =>
      listPendingLines(dependencies, { ...query, userId: partner.id, locale }),
  }),
  defineRoute({
    method: 'get',
    path: '/wallet/lines',
    summary: 'The lines of the past and upcoming payouts in a range of pay dates',
    access: 'partner',
    query: payDateRangeQuerySchema,
    response: payoutLinePageSchema,
    handle: ({ dependencies, partner, query, locale }) =>
      listLinesByPayDate(dependencies.db, { ...query, userId: partner.id, locale }),
  }),
  defineRoute({
    method: 'get',
    path: '/wallet/carry-over-lines',
    summary: 'The lines that add up to carryOverMxn',
    access: 'partner',
    query: pageQuerySchema,
    response: payoutLinePageSchema,
    handle: ({ dependencies, partner, query, locale }) =>
      listCarryOverLines(dependencies.db, { ...query, userId: partner.id, locale }),
  }),
  defineRoute({
    method: 'get',
    path: '/payouts',
    summary: "The partner's payouts, latest first",
    access: 'partner',
    query: pageQuerySchema,
    response: createPageSchema(payoutSchema),
    handle: ({ dependencies, partner, query }) =>
      listPayouts(dependencies, { ...query, userId: partner.id }),
  }),
  defineRoute({
    method: 'get',
    path: '/payouts/:id',
    summary: 'A payout with its lines',
    access: 'partner',
    params: idParamsSchema,
    response: payoutDetailSchema,
    handle: ({ dependencies, partner, params, locale }) =>
      getPayoutDetail(dependencies.db, { payoutId: params.id, userId: partner.id, locale }),
  }),
  ...downloadRoutes,
];
