import { useTranslation } from 'react-i18next';
import { getPayDate, toCancunDate } from '@domain/calendar';
import type { SaleState } from '@domain/sale-state';
import { Card } from '@/components/ui/card';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import type { Sale } from '@/store/api/sales';

const STOPPING_EVENTS = ['cancelled', 'expired', 'no_show', 'refunded'];

const REMAINING_STEPS: Partial<Record<SaleState, ('payment' | 'checkIn' | 'payout')[]>> = {
  awaiting_payment: ['payment', 'checkIn', 'payout'],
  paid: ['checkIn', 'payout'],
  checked_in: ['payout'],
};

/** What happened to the sale, followed by what is still to come. */
export function SaleTimeline({ sale, state }: { sale: Sale; state: SaleState }) {
  const { t } = useTranslation();
  const { formatDay, formatInstant } = useDateFormat();
  const { isCommissionHidden } = useCommissionVisibility();
  const today = toCancunDate(useNow());

  // The server writes the expiry event up to a minute after the link expires.
  const isExpiryPending = state === 'expired' && sale.timeline.at(-1)?.type !== 'expired';
  const events =
    isExpiryPending && sale.expiresAt
      ? [...sale.timeline, { type: 'expired' as const, createdAt: sale.expiresAt }]
      : sale.timeline;
  const pastSteps = events.map(({ type, createdAt }): TimelineStep => ({
    title: t(`sales.event.${type}`),
    time: formatInstant(createdAt),
    status: STOPPING_EVENTS.includes(type) ? 'stopped' : 'done',
  }));

  // A late check-in is paid with the week in which it is recorded.
  const earliestCheckInDate = sale.date > today ? sale.date : today;
  const payDate =
    state === 'checked_in' ? sale.commissionStatus?.payDate : getPayDate(earliestCheckInDate);
  const dates = { payment: null, checkIn: sale.date, payout: payDate };
  const nextStatus = sale.commissionStatus?.status === 'paid' ? 'done' : 'current';
  const remainingSteps = (REMAINING_STEPS[state] ?? [])
    .filter((step) => step !== 'payout' || !isCommissionHidden)
    .map((step, index): TimelineStep => ({
      title: t(`sales.step.${step}`),
      time: dates[step] ? formatDay(dates[step]) : undefined,
      status: index === 0 ? nextStatus : 'upcoming',
    }));

  return (
    <Card>
      <Timeline steps={[...pastSteps, ...remainingSteps]} />
    </Card>
  );
}
