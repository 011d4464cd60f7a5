import { useTranslation } from 'react-i18next';
import type { LeadActivityType } from '@domain/lead';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import type { LeadActivity } from '@/store/api/leads';
import { useLeadFormat } from './use-lead-format';

const MARKERS: Partial<Record<LeadActivityType, Pick<TimelineStep, 'status' | 'icon'>>> = {
  messaged: { status: 'done', icon: 'chatbubble' },
  called: { status: 'done', icon: 'call' },
  follow_up_set: { status: 'done', icon: 'alarm' },
  follow_up_cleared: { status: 'stopped', icon: 'alarm' },
  sale_created: { status: 'done', icon: 'receipt' },
  won: { status: 'done', icon: 'trophy' },
  lost: { status: 'stopped' },
  reopened: { status: 'done', icon: 'refresh' },
};

/** Everything that happened to the lead except its notes, newest first. */
export function LeadTimeline({ activities }: { activities: LeadActivity[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatElapsed, formatInstant } = useDateFormat();
  const { formatLostReason } = useLeadFormat();

  function formatDetail({ text, followUpAt, productName }: LeadActivity): string | undefined {
    if (text) return formatLostReason(text);
    if (followUpAt) return formatInstant(followUpAt);
    return productName ?? undefined;
  }

  const steps = activities
    .filter((activity) => activity.type !== 'note')
    .map((activity): TimelineStep => ({
      title: t(`leads.activity.${activity.type}`),
      time: t('leads.timeAgo', { duration: formatElapsed(activity.createdAt, now) }),
      detail: formatDetail(activity),
      ...(MARKERS[activity.type] ?? { status: 'done' }),
    }));
  return <Timeline steps={steps} />;
}
