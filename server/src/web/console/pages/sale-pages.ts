import { formatMoney } from '../../../domain/money.ts';
import { canTransition } from '../../../domain/sale-state.ts';
import { formatBookingCode } from '../../../domain/text.ts';
import { idParamsSchema } from '../../../http/field-schemas.ts';
import { getOperatorSale, type OperatorSale } from '../../../modules/check-in/get-operator-sale.ts';
import { listOperatorSales } from '../../../modules/check-in/list-operator-sales.ts';
import { operatorSaleQuerySchema } from '../../../modules/check-in/schemas.ts';
import { createDateFilterField, createOptions, createSearchField, createTable } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import { chooseEmptyState } from '../empty-states.ts';
import { toStatus } from '../status-values.ts';
import type { Block, Value, View } from '../view.ts';
import { buildBookingsUrl, toSaleStatus } from './booking-parts.ts';
import { toPartnerLink } from './partner-parts.ts';

const saleListPage = definePage({
  path: '/sales',
  access: 'admin',
  query: operatorSaleQuerySchema,
  render: async (context) => {
    const { dependencies, locale, text, format, query } = context;
    const { sales, common } = text;
    const page = await listOperatorSales(dependencies, query, locale);
    const problemText = query.problem && text.overview.attention[query.problem];
    const sellerUrl = query.sellerId && `/console/partners/${query.sellerId}`;
    return {
      title: problemText?.label ?? text.sections.sales,
      subtitle: problemText?.caption ?? (query.sellerId && page.items[0]?.sellerName),
      backUrl: query.problem ? '/console/overview' : sellerUrl,
      blocks: [
        !query.problem && {
          type: 'filters',
          fields: [
            createSearchField(sales.search, query.q),
            createDateFilterField(sales.departure, query.date),
            { name: 'sellerId', control: 'hidden', value: query.sellerId },
          ],
          chips: {
            name: 'state',
            value: query.state,
            options: createOptions(sales.states, common.all),
          },
        },
        createTable(
          page,
          [
            {
              label: sales.customer,
              getValue: ({ id, customerName, code }) => ({
                text: customerName,
                caption: formatBookingCode(code),
                href: `/console/sales/${id}`,
              }),
            },
            {
              label: sales.product,
              getValue: (sale) => ({ text: sale.productName, caption: format.departure(sale) }),
            },
            { label: sales.seller, getValue: (sale) => sale.sellerName },
            {
              label: common.status,
              getValue: ({ state, missingCheckInReportedAt }) => ({
                ...toSaleStatus(context, state),
                caption: state === 'paid' && missingCheckInReportedAt ? sales.reported : null,
              }),
            },
            {
              label: common.total,
              isNumeric: true,
              getValue: (sale) => formatMoney(sale.totalMxn),
            },
          ],
          chooseEmptyState(context, '/console/sales', { iconName: 'receipt', ...sales.empty }),
        ),
      ],
    };
  },
});

function listSaleActions(
  { text: { sales } }: BaseContext,
  { id, state }: OperatorSale,
): View['actions'] {
  const url = `/console/sales/${id}`;
  const isPaid = state === 'paid';
  return [
    canTransition(state, 'checked_in') && {
      label: sales.checkIn.action,
      href: `${url}/check-in`,
      variant: 'primary',
    },
    isPaid && { label: sales.noShow.action, href: `${url}/no-show` },
    isPaid && { label: sales.reschedule.action, href: `${url}/reschedule` },
    canTransition(state, 'refunded') && {
      label: sales.refund.action,
      href: `${url}/refund`,
      variant: 'danger',
    },
  ];
}

function createWarning(
  { text, format, today }: BaseContext,
  sale: OperatorSale,
): Block | undefined {
  const { warnings } = text.sales;
  const { refund, missingCheckInReportedAt: reportedAt } = sale;
  if (refund && !refund.completedAt && refund.failureCount > 0) {
    return { type: 'banner', tone: 'danger', message: warnings.refundFailing(refund.failureCount) };
  }
  if (sale.state !== 'paid' || sale.date >= today) return undefined;
  const message = reportedAt ? warnings.reported(format.instant(reportedAt)) : warnings.pastDate;
  return { type: 'banner', tone: 'warning', message };
}

function createCustomerBlock({ text, format }: BaseContext, sale: OperatorSale): Block {
  const { sales, common } = text;
  // A refund voids the voucher, whatever became of its delivery.
  const voucher = sale.refund ? null : sale.voucher;
  const resendLink = {
    label: sales.resend.action,
    href: `/console/sales/${sale.id}/resend-voucher`,
  };
  return {
    type: 'details',
    title: sales.customer,
    rows: [
      [common.phone, { text: format.phone(sale.customerPhone), href: `tel:${sale.customerPhone}` }],
      [common.email, sale.customerEmail],
      [common.language, common.languages[sale.customerLocale]],
      [sales.voucher, voucher && toStatus(sales.voucherStates, voucher.deliveryState)],
    ],
    actions: sale.state === 'paid' ? [resendLink] : [],
  };
}

function createRefundBlock({ text, format }: BaseContext, { refund }: OperatorSale): Block | null {
  const { sales, common } = text;
  return (
    refund && {
      type: 'details',
      title: sales.refund.title,
      rows: [
        [common.amount, formatMoney(refund.amountMxn)],
        [common.reason, refund.reason ?? sales.refundCauses[refund.cause]],
        [
          sales.refundCompleted,
          refund.completedAt
            ? format.instant(refund.completedAt)
            : { text: sales.refundPending, tone: 'warning' },
        ],
      ],
    }
  );
}

const saleDetailPage = definePage({
  path: '/sales/:id',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const { dependencies, locale, text, format, params } = context;
    const { sales, common } = text;
    const sale = await getOperatorSale(dependencies, params.id, locale);
    const shareRows = sale.shares.map((share): [string, Value] => [
      `${share.partnerName} · ${share.percent}%`,
      {
        text: formatMoney(share.amountMxn),
        href: share.payoutId ? `/console/payouts/${share.payoutId}` : undefined,
      },
    ]);
    return {
      title: sale.customerName,
      subtitle: formatBookingCode(sale.code),
      status: toSaleStatus(context, sale.state),
      backUrl: '/console/sales',
      actions: listSaleActions(context, sale),
      blocks: [
        createWarning(context, sale),
        {
          type: 'details',
          title: sales.booking,
          rows: [
            [
              sales.product,
              { text: sale.productName, href: `/console/products/${sale.productId}` },
            ],
            [sales.departure, { text: format.departure(sale), href: buildBookingsUrl(sale) }],
            [sales.party, format.party(sale)],
            [sales.pickup, sale.pickupLocation],
            [sales.flight, sale.flightNumber],
            [sales.notes, sale.notes],
            [sales.seller, toPartnerLink(context, sale.sellerId, sale.sellerName)],
            [
              text.leads.lead,
              sale.leadId && { text: common.open, href: `/console/leads/${sale.leadId}` },
            ],
          ],
        },
        createCustomerBlock(context, sale),
        createRefundBlock(context, sale),
      ],
      asideBlocks: [
        {
          type: 'stats',
          items: [
            { label: common.total, value: `${formatMoney(sale.totalMxn)} MXN` },
            {
              label:
                sale.state === 'checked_in' ? sales.earnedCommission : sales.unearnedCommission,
              value: formatMoney(sale.commissionMxn),
              tone: sale.state === 'checked_in' ? 'success' : undefined,
            },
          ],
        },
        { type: 'details', title: sales.shares, rows: shareRows },
        {
          type: 'timeline',
          title: sales.timeline,
          items: sale.timeline.map(({ type, createdAt }) => ({
            text: sales.events[type],
            caption: format.instant(createdAt),
          })),
        },
        {
          type: 'links',
          items: [{ label: text.audit.view, href: `/console/audit?entityId=${sale.id}` }],
        },
      ],
    };
  },
});

export const salePages = [saleListPage, saleDetailPage];
