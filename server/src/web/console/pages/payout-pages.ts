import { formatMoney } from '../../../domain/money.ts';
import { getPeriod } from '../../../domain/payout.ts';
import { formatBookingCode } from '../../../domain/text.ts';
import { idParamsSchema } from '../../../http/field-schemas.ts';
import { countPayoutsNeedingAction } from '../../../modules/payouts/count-payouts.ts';
import { getOperatorPayout } from '../../../modules/payouts/get-operator-payout.ts';
import { listPayouts } from '../../../modules/payouts/list-payouts.ts';
import { operatorPayoutQuerySchema } from '../../../modules/payouts/operator-schemas.ts';
import { createOptions, createTable } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import { chooseEmptyState } from '../empty-states.ts';
import { toStatus } from '../status-values.ts';
import type { Block, Link } from '../view.ts';
import { toPartnerLink } from './partner-parts.ts';
import { createPayoutSectionView, formatAccount, formatPeriod } from './payout-parts.ts';

type Payout = Awaited<ReturnType<typeof getOperatorPayout>>;

const payoutListPage = definePage({
  path: '/payouts',
  access: 'admin',
  query: operatorPayoutQuerySchema,
  render: async (context) => {
    const { dependencies, text, format, query } = context;
    const { payouts, common } = text;
    const [page, counts] = await Promise.all([
      listPayouts(dependencies, query),
      countPayoutsNeedingAction(dependencies),
    ]);
    const scope = query.periodStart
      ? formatPeriod(context, getPeriod(query.periodStart))
      : query.userId && page.items[0]?.partnerName;
    const view = createPayoutSectionView(context, [
      !query.userId &&
        !query.periodStart && {
          type: 'stats',
          items: [
            { label: payouts.filters.due, value: formatMoney(counts.dueMxn), tone: 'primary' },
            { label: payouts.filters.processing, value: counts.processingCount },
            { label: payouts.filters.held, value: counts.heldCount },
          ],
        },
      {
        type: 'filters',
        chips: {
          name: 'filter',
          value: query.filter,
          options: createOptions(payouts.filters, common.all),
        },
      },
      createTable(
        page,
        [
          {
            label: text.partners.partner,
            getValue: (payout) => ({
              text: payout.partnerName,
              caption: payout.partnerDeletedAt
                ? payouts.accountDeleted
                : formatAccount(payout.account),
              href: `/console/payouts/${payout.id}`,
            }),
          },
          {
            label: payouts.payDate,
            getValue: (payout) => ({
              text: format.date(payout.payDate),
              caption: formatPeriod(context, payout),
            }),
          },
          { label: common.status, getValue: (payout) => toStatus(payouts.statuses, payout.status) },
          {
            label: 'CFDI',
            getValue: ({ cfdiStatus }) =>
              cfdiStatus === 'not_requested' ? null : toStatus(payouts.cfdi.statuses, cfdiStatus),
          },
          {
            label: common.amount,
            isNumeric: true,
            getValue: (payout) => formatMoney(payout.amountMxn),
          },
        ],
        chooseEmptyState(context, '/console/payouts', { iconName: 'wallet', ...payouts.empty }),
      ),
    ]);
    return { ...view, subtitle: scope };
  },
});

function createCfdiBlock({ text }: BaseContext, payout: Payout): Block {
  const { cfdi } = text.payouts;
  const url = `/console/payouts/${payout.id}/cfdi`;
  const taxData = payout.cfdiStatus === 'not_requested' ? null : payout.taxData;
  const issuedActions: Link[] = [
    { label: 'PDF', href: `${url}/pdf`, iconName: 'downloadOutline' },
    { label: 'XML', href: `${url}/xml`, iconName: 'downloadOutline' },
    { label: cfdi.replace, href: url },
  ];
  const canAttach = payout.cfdiStatus === 'pending' && payout.batchId;
  return {
    type: 'details',
    title: 'CFDI',
    rows: [
      [text.common.status, toStatus(cfdi.statuses, payout.cfdiStatus)],
      ['UUID', payout.cfdiUuid],
      ['RFC', taxData?.rfc],
      [cfdi.legalName, taxData?.taxLegalName],
      [cfdi.regime, taxData?.taxRegime],
      [cfdi.postalCode, taxData?.taxPostalCode],
    ],
    actions: payout.cfdiUuid ? issuedActions : canAttach ? [{ label: cfdi.attach, href: url }] : [],
  };
}

function createLineTable({ text, format }: BaseContext, payout: Payout): Block {
  const table = createTable({ items: payout.lines }, [
    {
      label: text.sales.product,
      getValue: (line) => ({
        text: line.productName,
        caption: formatBookingCode(line.code),
        href: `/console/sales/${line.saleId}`,
      }),
    },
    {
      label: text.common.date,
      getValue: (line) => ({
        text: format.instant(line.occurredAt),
        caption: text.payouts.lineKinds[line.kind],
      }),
    },
    { label: text.common.amount, isNumeric: true, getValue: (line) => formatMoney(line.amountMxn) },
  ]);
  return { ...table, title: text.payouts.lines };
}

const payoutDetailPage = definePage({
  path: '/payouts/:id',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const { dependencies, locale, text, format, params } = context;
    const { payouts, common } = text;
    const payout = await getOperatorPayout(dependencies, params.id, locale);
    const { status, failureReason } = payout;
    const resultUrl = `/console/payouts/${payout.id}/result?batchId=${payout.batchId}`;
    return {
      title: `${formatMoney(payout.amountMxn)} MXN`,
      subtitle: payout.partnerName,
      status: toStatus(payouts.statuses, status),
      backUrl: '/console/payouts',
      actions: [
        status === 'processing' && {
          label: payouts.result.action,
          href: resultUrl,
          variant: 'primary',
        },
      ],
      blocks: [
        status === 'held' && {
          type: 'banner',
          tone: 'warning',
          message: payout.partnerDeletedAt ? payouts.accountDeletedWarning : payouts.heldWarning,
        },
        status === 'failed' && { type: 'banner', tone: 'danger', message: payouts.failedWarning },
        {
          type: 'details',
          rows: [
            [text.partners.partner, toPartnerLink(context, payout.userId, payout.partnerName)],
            [payouts.week, formatPeriod(context, payout)],
            [payouts.payDate, format.date(payout.payDate)],
            [payouts.account, formatAccount(payout.account)],
            [common.reason, failureReason],
          ],
        },
        createLineTable(context, payout),
      ],
      asideBlocks: [
        createCfdiBlock(context, payout),
        payout.attempts.length > 0 && {
          type: 'links',
          title: payouts.batches.tab,
          items: payout.attempts.map((attempt) => ({
            label: format.instant(attempt.exportedAt),
            caption: `${payouts.transferStates[attempt.state]} · ${formatAccount(attempt.account)}`,
            href: `/console/payouts/batches/${attempt.batchId}`,
          })),
        },
      ],
    };
  },
});

export const payoutPages = [payoutListPage, payoutDetailPage];
