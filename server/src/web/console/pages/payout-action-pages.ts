import { z } from 'zod';
import { formatMoney } from '../../../domain/money.ts';
import { idParamsSchema, idSchema } from '../../../http/field-schemas.ts';
import { attachCfdi } from '../../../modules/payouts/attach-cfdi.ts';
import { getBatchProgress } from '../../../modules/payouts/get-batch.ts';
import { getOperatorPayout } from '../../../modules/payouts/get-operator-payout.ts';
import {
  batchResultSchema,
  CFDI_UPLOAD,
  cfdiFieldsSchema,
  payoutResultSchema,
} from '../../../modules/payouts/operator-schemas.ts';
import { sendCfdiFile } from '../../../modules/payouts/send-cfdi-file.ts';
import { recordBatchResult, recordPayoutResult } from '../../../modules/payouts/record-results.ts';
import { getPayout } from '../../../modules/payouts/select-payouts.ts';
import { createConfirmView, createOptions } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import { parseForm } from '../parse-form.ts';
import type { Value, View } from '../view.ts';
import { formatAccount } from './payout-parts.ts';

function createResultView(
  { text }: BaseContext,
  { batchId, warning, rows }: { batchId: string; warning: string; rows: [string, Value][] },
): View {
  const { result } = text.payouts;
  return createConfirmView({
    title: result.action,
    summary: { type: 'details', rows },
    warning,
    fields: [
      {
        name: 'state',
        control: 'radios',
        label: result.state,
        options: createOptions(result.states),
      },
      { name: 'reason', label: result.reason, hint: result.reasonHint, isOptional: true },
    ],
    submitLabel: result.action,
    backUrl: `/console/payouts/batches/${batchId}`,
  });
}

const batchResultPage = definePage({
  path: '/payouts/batches/:id/result',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const { batches } = context.text.payouts;
    const batch = await getBatchProgress(context.dependencies.db, context.params.id);
    return createResultView(context, {
      batchId: batch.id,
      warning: batches.resultWarning,
      rows: [
        [batches.batch, context.format.instant(batch.createdAt)],
        [batches.appliesTo, batches.pendingCount(batch.pendingCount)],
      ],
    });
  },
  submit: async ({ dependencies, operator, params, form }) => {
    await recordBatchResult(dependencies, operator, params.id, parseForm(batchResultSchema, form));
    return { redirectUrl: `/console/payouts/batches/${params.id}`, notice: 'resultRecorded' };
  },
});

const payoutResultPage = definePage({
  path: '/payouts/:id/result',
  access: 'admin',
  params: idParamsSchema,
  query: z.object({ batchId: idSchema }),
  render: async (context) => {
    const { dependencies, text, params, query } = context;
    const payout = await getPayout(dependencies.db, params.id);
    return createResultView(context, {
      batchId: query.batchId,
      warning: text.payouts.result.warning,
      rows: [
        [text.partners.partner, payout.partnerName],
        [text.payouts.account, formatAccount(payout.account)],
        [text.common.amount, `${formatMoney(payout.amountMxn)} MXN`],
      ],
    });
  },
  submit: async ({ dependencies, operator, params, query, form }) => {
    const result = parseForm(payoutResultSchema, { ...form, ...query });
    await recordPayoutResult(dependencies, operator, params.id, result);
    return { redirectUrl: `/console/payouts/batches/${query.batchId}`, notice: 'resultRecorded' };
  },
});

const attachCfdiPage = definePage({
  path: '/payouts/:id/cfdi',
  access: 'admin',
  params: idParamsSchema,
  upload: CFDI_UPLOAD,
  render: async ({ dependencies, locale, text, params }) => {
    const { cfdi } = text.payouts;
    const payout = await getOperatorPayout(dependencies, params.id, locale);
    const title = payout.cfdiUuid ? cfdi.replace : cfdi.attach;
    return createConfirmView({
      title,
      summary: {
        type: 'details',
        rows: [
          [text.partners.partner, payout.partnerName],
          [cfdi.partnerRfc, payout.taxData?.rfc],
          [cfdi.operatorRfc, dependencies.config.OPERATOR_RFC],
          [text.common.amount, `${formatMoney(payout.amountMxn)} MXN`],
        ],
      },
      warning: payout.cfdiUuid ? cfdi.replaceWarning(payout.cfdiUuid) : cfdi.warning,
      fields: [
        { name: 'replacesUuid', control: 'hidden', value: payout.cfdiUuid },
        { name: 'xml', control: 'file', label: cfdi.xml, attributes: { accept: '.xml' } },
        { name: 'pdf', control: 'file', label: cfdi.pdf, attributes: { accept: '.pdf' } },
      ],
      submitLabel: title,
      isDestructive: payout.cfdiUuid !== null,
      backUrl: `/console/payouts/${payout.id}`,
    });
  },
  submit: async ({ dependencies, operator, params, form, files }) => {
    await attachCfdi(dependencies, operator, params.id, {
      ...files,
      ...parseForm(cfdiFieldsSchema, form),
    });
    return { redirectUrl: `/console/payouts/${params.id}`, notice: 'cfdiAttached' };
  },
});

const cfdiFilePage = definePage({
  path: '/payouts/:id/cfdi/:format',
  access: 'admin',
  params: idParamsSchema.extend({ format: z.enum(['pdf', 'xml']) }),
  render: async ({ dependencies, params, response }) => {
    await sendCfdiFile(dependencies, response, { payoutId: params.id, format: params.format });
    return undefined;
  },
});

export const payoutActionPages = [batchResultPage, payoutResultPage, attachCfdiPage, cfdiFilePage];
