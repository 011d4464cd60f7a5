import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { sendCsv } from '../../rendering/render-csv.ts';
import { attachCfdi } from './attach-cfdi.ts';
import { createPayoutBatch } from './create-batch.ts';
import { exportBatchCsv } from './export-batch-csv.ts';
import { getPayoutBatch } from './get-batch.ts';
import { getOperatorPayout } from './get-operator-payout.ts';
import { listPayoutBatches } from './list-batches.ts';
import { listPayouts } from './list-payouts.ts';
import { listPayoutRuns } from './list-runs.ts';
import {
  batchResultSchema,
  CFDI_UPLOAD,
  cfdiFieldsSchema,
  operatorPayoutDetailSchema,
  operatorPayoutQuerySchema,
  operatorPayoutSchema,
  payoutBatchDetailSchema,
  payoutBatchProgressSchema,
  payoutBatchSchema,
  payoutResultSchema,
  payoutRunInputSchema,
  payoutRunPreviewSchema,
  payoutRunSchema,
  transferFileQuerySchema,
} from './operator-schemas.ts';
import { previewPayoutRun } from './preview-run.ts';
import { recordBatchResult, recordPayoutResult } from './record-results.ts';
import { runPayouts } from './run-payouts.ts';

export const payoutOperatorRoutes = [
  defineRoute({
    method: 'post',
    path: '/operator/payout-runs',
    summary: 'Create the payouts of a closed week, and of any earlier week not yet run',
    access: 'admin',
    body: payoutRunInputSchema,
    response: payoutRunSchema,
    handle: ({ dependencies, operator, body }) => runPayouts(dependencies, operator, body),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payout-runs',
    summary: 'The weekly runs, latest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(payoutRunSchema),
    handle: ({ dependencies, query }) => listPayoutRuns(dependencies.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payout-runs/preview',
    summary: 'What running a week would create',
    access: 'admin',
    query: payoutRunInputSchema,
    response: payoutRunPreviewSchema,
    handle: ({ dependencies, query }) => previewPayoutRun(dependencies, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/payout-batches',
    summary: 'Export the payouts that are due',
    access: 'admin',
    response: payoutBatchSchema,
    status: 201,
    handle: ({ dependencies, operator }) => createPayoutBatch(dependencies, operator),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payout-batches',
    summary: 'The batches, latest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(payoutBatchProgressSchema),
    handle: ({ dependencies, query }) => listPayoutBatches(dependencies.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payout-batches/:id',
    summary: 'A batch with its transfers',
    access: 'admin',
    params: idParamsSchema,
    response: payoutBatchDetailSchema,
    handle: ({ dependencies, params }) => getPayoutBatch(dependencies.db, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payout-batches/:id/csv',
    summary: "A batch's transfer file",
    access: 'admin',
    params: idParamsSchema,
    query: transferFileQuerySchema,
    responseContentType: 'text/csv',
    handle: async ({ dependencies, operator, params, query, response }) =>
      sendCsv(response, await exportBatchCsv(dependencies, operator, params.id, query.format)),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/payout-batches/:id/result',
    summary: 'Record one result for every transfer of a batch that has none',
    access: 'admin',
    params: idParamsSchema,
    body: batchResultSchema,
    response: z.object({ payoutCount: z.int() }),
    handle: ({ dependencies, operator, params, body }) =>
      recordBatchResult(dependencies, operator, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payouts',
    summary: "Every partner's payouts, latest first",
    access: 'admin',
    query: operatorPayoutQuerySchema,
    response: createPageSchema(operatorPayoutSchema),
    handle: ({ dependencies, query }) => listPayouts(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payouts/:id',
    summary: 'A payout with its lines, exports and tax data',
    access: 'admin',
    params: idParamsSchema,
    response: operatorPayoutDetailSchema,
    handle: ({ dependencies, params, locale }) =>
      getOperatorPayout(dependencies, params.id, locale),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/payouts/:id/result',
    summary: "Record the bank's result for a payout in one batch",
    access: 'admin',
    params: idParamsSchema,
    body: payoutResultSchema,
    response: operatorPayoutSchema,
    handle: ({ dependencies, operator, params, body }) =>
      recordPayoutResult(dependencies, operator, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/payouts/:id/cfdi',
    summary: 'Attach a stamped CFDI to an exported payout',
    access: 'admin',
    params: idParamsSchema,
    body: cfdiFieldsSchema,
    upload: CFDI_UPLOAD,
    response: operatorPayoutSchema,
    handle: ({ dependencies, operator, params, body, files }) =>
      attachCfdi(dependencies, operator, params.id, { ...body, ...files }),
  }),
];
