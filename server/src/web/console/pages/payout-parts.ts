import { formatDate } from '../../../domain/date-format.ts';
import type { BaseContext } from '../define-page.ts';
import type { View } from '../view.ts';

export function formatPeriod(
  { locale }: BaseContext,
  period: { periodStart: string; periodEnd: string },
): string {
  return [period.periodStart, period.periodEnd]
    .map((date) => formatDate(date, locale, 'dayMonth'))
    .join(' – ');
}

export function formatAccount(
  account: { bankName: string | null; lastDigits: string } | null,
): string | null {
  return account && `${account.bankName ?? 'CLABE'} ···· ${account.lastDigits}`;
}

/** The payout section's header and tabs, above `blocks`. */
export function createPayoutSectionView({ text }: BaseContext, blocks: View['blocks']): View {
  const { payouts } = text;
  const links = [
    { label: text.sections.payouts, href: '/console/payouts' },
    { label: payouts.runs.tab, href: '/console/payouts/runs' },
    { label: payouts.batches.tab, href: '/console/payouts/batches' },
  ];
  return {
    title: text.sections.payouts,
    actions: [
      { label: payouts.runs.preview, href: '/console/payouts/runs/new' },
      { label: payouts.batches.export, href: '/console/payouts/batches/new', variant: 'primary' },
    ],
    blocks: [{ type: 'tabs', links }, ...blocks],
  };
}
