import { z } from 'zod';
import { formatMoney } from '../../../domain/money.ts';
import { idParamsSchema } from '../../../http/field-schemas.ts';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { countPayoutsNeedingAction } from '../../../modules/payouts/count-payouts.ts';
import { createPayoutBatch } from '../../../modules/payouts/create-batch.ts';
import { exportBatchCsv } from '../../../modules/payouts/export-batch-csv.ts';
import { getBatchProgress, selectTransfers } from '../../../modules/payouts/get-batch.ts';
import { listPayoutBatches } from '../../../modules/payouts/list-batches.ts';
import { maskAccount } from '../../../modules/payouts/mask-account.ts';
import { transferFileQuerySchema } from '../../../modules/payouts/operator-schemas.ts';
import { sendCsv } from '../../../rendering/render-csv.ts';
import { createConfirmView, createTable } from '../blocks.ts';
import { definePage } from '../define-page.ts';
import { toStatus } from '../status-values.ts';
import { createPayoutSectionView, formatAccount } from './payout-parts.ts';

const TRANSFER_PAGE_SIZE = 100;

const batchListPage = definePage({
  path: '/payouts/batches',
  access: 'admin',
  query: pageQuerySchema,
  render: async (context) => {
    const { dependencies, text, format, query } = context;
    const { batches } = text.payouts;
    return createPayoutSectionView(context, [
      createTable(
        await listPayoutBatches(dependencies.db, query),
        [
          {
            label: batches.createdAt,
            getValue: (batch) => ({
              text: format.instant(batch.createdAt),
              href: `/console/payouts/batches/${batch.id}`,
            }),
          },
          {
            label: text.common.status,
            getValue: ({ pendingCount, failedCount }) => {
              if (pendingCount > 0)
                return { text: batches.pendingCount(pendingCount), tone: 'warning' };
              if (failedCount > 0)
                return { text: batches.failedCount(failedCount), tone: 'danger' };
              return { text: batches.allPaid, tone: 'success' };
            },
          },
          { label: text.sections.payouts, isNumeric: true, getValue: (batch) => batch.payoutCount },
          {
            label: text.common.total,
            isNumeric: true,
            getValue: (batch) => formatMoney(batch.totalMxn),
          },
        ],
        { iconName: 'business', ...batches.empty },
      ),
    ]);
  },
});

const newBatchPage = definePage({
  path: '/payouts/batches/new',
  access: 'admin',
  render: async ({ dependencies, text }) => {
    const { batches, filters } = text.payouts;
    const { dueCount, dueMxn, heldCount } = await countPayoutsNeedingAction(dependencies);
    const header = { title: batches.export, backUrl: '/console/payouts/batches' };
    if (dueCount === 0) {
      return {
        ...header,
        blocks: [{ type: 'empty-state', iconName: 'wallet', ...batches.nothingDue }],
      };
    }
    return createConfirmView({
      ...header,
      summary: {
        type: 'details',
        rows: [
          [filters.due, { text: String(dueCount), href: '/console/payouts?filter=due' }],
          [text.common.total, `${formatMoney(dueMxn)} MXN`],
          [batches.excludedHeld, heldCount || null],
        ],
      },
      warning: batches.warning,
      submitLabel: batches.export,
    });
  },
  submit: async ({ dependencies, operator }) => {
    const batch = await createPayoutBatch(dependencies, operator);
    if (batch.payoutCount === 0) return { redirectUrl: '/console/payouts/batches/new' };
    return { redirectUrl: `/console/payouts/batches/${batch.id}`, notice: 'batchCreated' };
  },
});

const batchDetailPage = definePage({
  path: '/payouts/batches/:id',
  access: 'admin',
  params: idParamsSchema,
  query: z.object({ cursor: z.coerce.number().int().min(0).default(0) }),
  render: async ({ dependencies, text, format, params, query }) => {
    const { payouts, common } = text;
    const { batches, transferStates } = payouts;
    const batch = await getBatchProgress(dependencies.db, params.id);
    const url = `/console/payouts/batches/${batch.id}`;
    // A batch's transfers never change order, so an offset is a stable cursor.
    const endIndex = query.cursor + TRANSFER_PAGE_SIZE;
    const page = {
      items: await selectTransfers(dependencies.db, batch.id)
        .offset(query.cursor)
        .limit(TRANSFER_PAGE_SIZE),
      nextCursor: endIndex < batch.payoutCount ? String(endIndex) : null,
    };
    return {
      title: batches.batch,
      subtitle: format.instant(batch.createdAt),
      backUrl: '/console/payouts/batches',
      actions: [
        { label: batches.bankFile, href: `${url}/csv`, iconName: 'downloadOutline' },
        { label: batches.excelFile, href: `${url}/csv?format=excel`, iconName: 'downloadOutline' },
        batch.pendingCount > 0 && {
          label: batches.recordAll,
          href: `${url}/result`,
          variant: 'primary',
        },
      ],
      blocks: [
        {
          type: 'stats',
          items: [
            { label: common.total, value: formatMoney(batch.totalMxn), tone: 'success' },
            { label: payouts.filters.processing, value: batch.pendingCount },
            { label: payouts.filters.paid, value: batch.paidCount },
            { label: payouts.filters.failed, value: batch.failedCount },
          ],
        },
        createTable(page, [
          {
            label: batches.beneficiary,
            getValue: ({ legalName, clabe, payoutId }) => ({
              text: legalName,
              caption: formatAccount(maskAccount(clabe)),
              href: `/console/payouts/${payoutId}`,
            }),
          },
          {
            label: common.status,
            getValue: ({ state, failureReason }) => ({
              ...toStatus(transferStates, state),
              caption: failureReason,
            }),
          },
          {
            label: common.amount,
            isNumeric: true,
            getValue: (transfer) => formatMoney(transfer.amountMxn),
          },
          {
            label: common.actions,
            isActions: true,
            getValue: ({ state, payoutId }) =>
              state === 'pending'
                ? [
                    {
                      label: payouts.result.action,
                      href: `/console/payouts/${payoutId}/result?batchId=${batch.id}`,
                    },
                  ]
                : [],
          },
        ]),
      ],
    };
  },
});

const batchCsvPage = definePage({
  path: '/payouts/batches/:id/csv',
  access: 'admin',
  params: idParamsSchema,
  query: transferFileQuerySchema,
  render: async ({ dependencies, operator, params, query, response }) => {
    sendCsv(response, await exportBatchCsv(dependencies, operator, params.id, query.format));
    return undefined;
  },
});

export const payoutBatchPages = [batchListPage, newBatchPage, batchDetailPage, batchCsvPage];
