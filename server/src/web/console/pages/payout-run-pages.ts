import { addDays } from '../../../domain/calendar.ts';
import { formatMoney } from '../../../domain/money.ts';
import { getLastClosedWeek, getPeriod } from '../../../domain/payout.ts';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { listPayoutRuns } from '../../../modules/payouts/list-runs.ts';
import { payoutRunInputSchema } from '../../../modules/payouts/operator-schemas.ts';
import { previewPayoutRun } from '../../../modules/payouts/preview-run.ts';
import { runPayouts } from '../../../modules/payouts/run-payouts.ts';
import { createTable } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import { parseForm } from '../parse-form.ts';
import { toStatus } from '../status-values.ts';
import type { Block } from '../view.ts';
import { toPartnerLink } from './partner-parts.ts';
import { createPayoutSectionView, formatPeriod } from './payout-parts.ts';

type Preview = Awaited<ReturnType<typeof previewPayoutRun>>;

const runListPage = definePage({
  path: '/payouts/runs',
  access: 'admin',
  query: pageQuerySchema,
  render: async (context) => {
    const { dependencies, text, format, query } = context;
    const { payouts } = text;
    return createPayoutSectionView(context, [
      createTable(
        await listPayoutRuns(dependencies.db, query),
        [
          {
            label: payouts.week,
            getValue: (run) => ({
              text: formatPeriod(context, run),
              href: `/console/payouts?periodStart=${run.periodStart}`,
            }),
          },
          { label: payouts.payDate, getValue: (run) => format.date(run.payDate) },
          { label: payouts.runs.createdAt, getValue: (run) => format.instant(run.createdAt) },
          { label: text.sections.payouts, isNumeric: true, getValue: (run) => run.payoutCount },
          {
            label: text.common.total,
            isNumeric: true,
            getValue: (run) => formatMoney(run.totalMxn),
          },
        ],
        { iconName: 'calendar', ...payouts.runs.empty },
      ),
    ]);
  },
});

function createPreviewBlocks(context: BaseContext, preview: Preview): Block[] {
  const { text, format } = context;
  const { payouts, common } = text;
  const table = createTable({ items: preview.items }, [
    {
      label: text.partners.partner,
      getValue: (item) => toPartnerLink(context, item.userId, item.partnerName),
    },
    { label: payouts.payDate, getValue: (item) => format.date(item.payDate) },
    {
      label: common.status,
      getValue: (item) => toStatus(payouts.statuses, item.holdReason ? 'held' : 'scheduled'),
    },
    { label: text.sections.sales, isNumeric: true, getValue: (item) => item.saleCount },
    { label: common.amount, isNumeric: true, getValue: (item) => formatMoney(item.amountMxn) },
  ]);
  const { runs } = payouts;
  const runForm: Block = {
    type: 'form',
    groups: [{ fields: [{ name: 'periodStart', control: 'hidden', value: preview.periodStart }] }],
    submitLabel: runs.submit,
  };
  const isTruncated = preview.items.length < preview.payoutCount;
  return [
    {
      type: 'stats',
      items: [
        { label: common.total, value: formatMoney(preview.totalMxn), tone: 'success' },
        { label: text.sections.payouts, value: preview.payoutCount },
        { label: payouts.filters.held, value: preview.heldCount },
        { label: runs.carryOver, value: preview.carryOverCount },
      ],
    },
    { type: 'banner', tone: 'primary', message: preview.isClosed ? runs.warning : runs.notClosed },
    ...(preview.isClosed ? [runForm] : []),
    { ...table, title: isTruncated ? runs.largest(preview.items.length) : undefined },
  ];
}

const runPreviewPage = definePage({
  path: '/payouts/runs/new',
  access: 'admin',
  query: payoutRunInputSchema.partial(),
  render: async (context) => {
    const { dependencies, text, format, query } = context;
    const { runs } = text.payouts;
    const lastClosedWeek = getLastClosedWeek(dependencies.clock.getTime());
    const { periodStart = lastClosedWeek } = query;
    const preview = await previewPayoutRun(dependencies, { periodStart });
    const weekOptions = [7, 0, -7, -14].map((dayCount) => {
      const period = getPeriod(addDays(lastClosedWeek, dayCount));
      return { value: period.periodStart, label: formatPeriod(context, period) };
    });
    const alreadyRunBlock: Block = {
      type: 'empty-state',
      iconName: 'checkmark',
      ...runs.alreadyRun,
      action: { label: runs.viewPayouts, href: `/console/payouts?periodStart=${periodStart}` },
    };
    return {
      title: runs.preview,
      subtitle: runs.paysOn(format.date(preview.payDate)),
      backUrl: '/console/payouts/runs',
      blocks: [
        {
          type: 'filters',
          chips: { name: 'periodStart', value: periodStart, options: weekOptions },
        },
        ...(preview.isRun ? [alreadyRunBlock] : createPreviewBlocks(context, preview)),
      ],
    };
  },
  submit: async ({ dependencies, operator, form }) => {
    const run = await runPayouts(dependencies, operator, parseForm(payoutRunInputSchema, form));
    return { redirectUrl: `/console/payouts?periodStart=${run.periodStart}`, notice: 'weekRun' };
  },
});

export const payoutRunPages = [runListPage, runPreviewPage];
