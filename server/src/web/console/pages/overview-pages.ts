import { formatDate } from '../../../domain/date-format.ts';
import { capitalizeText } from '../../../domain/text.ts';
import { TASK_LABELS } from '../../../i18n/console/task-labels.ts';
import { listDepartures } from '../../../modules/check-in/get-manifest.ts';
import { countSaleProblems } from '../../../modules/check-in/sale-problems.ts';
import type { SaleProblem } from '../../../modules/check-in/schemas.ts';
import { countPendingWork } from '../../../modules/operators/count-pending-work.ts';
import { listFailingJobs } from '../../../modules/operators/list-failing-jobs.ts';
import { countPayoutsNeedingAction } from '../../../modules/payouts/count-payouts.ts';
import { createTable } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import type { Block, IconName } from '../view.ts';
import { createDepartureTable, sumDepartures } from './manifest-pages.ts';

const SALE_PROBLEM_ICONS: Record<SaleProblem, IconName> = {
  past_date: 'hourglass',
  reported_missing_check_in: 'flag',
  voucher_failed: 'mailUnread',
  refund_failing: 'card',
  capture_mismatch: 'alert',
};

async function createAttentionBlock({ dependencies, text }: BaseContext): Promise<Block> {
  const [pendingWork, saleProblems, payoutCounts] = await Promise.all([
    countPendingWork(dependencies.db),
    countSaleProblems(dependencies),
    countPayoutsNeedingAction(dependencies),
  ]);
  const { attention } = text.overview;
  const createItem = (
    name: keyof typeof attention,
    count: number,
    iconName: IconName,
    path: string,
  ) => ({
    ...attention[name],
    count,
    iconName,
    href: `/console/${path}`,
  });
  const items = [
    createItem('identityReviews', pendingWork.identityReviewCount, 'idCard', 'identity'),
    createItem('newLeads', pendingWork.newLeadCount, 'chatbubbles', 'leads?state=new'),
    ...saleProblems.map(({ problem, saleCount }) =>
      createItem(problem, saleCount, SALE_PROBLEM_ICONS[problem], `sales?problem=${problem}`),
    ),
    createItem('failingJobs', pendingWork.failingJobCount, 'construct', 'overview/jobs'),
    createItem('duePayouts', payoutCounts.dueCount, 'wallet', 'payouts?filter=due'),
    createItem('processingPayouts', payoutCounts.processingCount, 'business', 'payouts/batches'),
    createItem('heldPayouts', payoutCounts.heldCount, 'pause', 'payouts?filter=held'),
    createItem('dueCfdis', payoutCounts.cfdiDueCount, 'documentText', 'payouts?filter=cfdi_due'),
  ].filter((item) => item.count > 0);
  if (items.length > 0) return { type: 'links', title: text.overview.needsAttention, items };
  return { type: 'empty-state', iconName: 'checkmark', ...text.overview.nothingPending };
}

const overviewPage = definePage({
  path: '/overview',
  access: 'admin',
  render: async (context) => {
    const { dependencies, operator, locale, text, today } = context;
    const [departures, attentionBlock] = await Promise.all([
      listDepartures(dependencies, operator, { date: today }, locale),
      createAttentionBlock(context),
    ]);
    const { guestCount, bookingCount, checkedInGuestCount } = sumDepartures(departures);
    return {
      title: text.sections.overview,
      blocks: [
        {
          type: 'hero',
          label: `${text.common.today} · ${capitalizeText(formatDate(today, locale, 'longWeekdayDayMonth'))}`,
          value: String(guestCount),
          unit: text.overview.guestUnit(guestCount),
          caption: text.overview.todaySummary(bookingCount, checkedInGuestCount),
          action: { label: text.overview.scan, href: '/console/check-in', iconName: 'scanOutline' },
        },
        { ...createDepartureTable(context, today, departures), title: text.overview.departures },
      ],
      asideBlocks: [attentionBlock],
    };
  },
});

const failingJobsPage = definePage({
  path: '/overview/jobs',
  access: 'admin',
  render: async ({ dependencies, locale, text: { overview } }) => ({
    title: overview.attention.failingJobs.label,
    subtitle: overview.jobs.subtitle,
    backUrl: '/console/overview',
    blocks: [
      createTable(
        { items: await listFailingJobs(dependencies.db) },
        [
          {
            label: overview.jobs.task,
            getValue: (job) => ({
              text: TASK_LABELS[job.taskName]?.[locale] ?? job.taskName,
              caption: job.lastError,
            }),
          },
          { label: overview.jobs.jobCount, isNumeric: true, getValue: (job) => job.jobCount },
          {
            label: overview.jobs.attemptCount,
            isNumeric: true,
            getValue: (job) => job.attemptCount,
          },
        ],
        { iconName: 'checkmark', ...overview.jobs.empty },
      ),
    ],
  }),
});

export const overviewPages = [overviewPage, failingJobsPage];
