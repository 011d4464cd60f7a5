import { useTranslation } from 'react-i18next';
import { toCancunDate } from '@domain/calendar';
import type { LeadState } from '@domain/lead';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Lead } from '@/store/api/leads';

export const LEAD_STATE_TONES: Record<LeadState, Tone> = {
  new: 'primary',
  contacted: 'neutral',
  won: 'success',
  lost: 'danger',
};

export function hasFollowUpByToday(lead: Lead, now: Date): boolean {
  return lead.followUpAt !== null && toCancunDate(lead.followUpAt) <= toCancunDate(now);
}

/** A card's status: a follow-up for today, or else the state, with a new lead's waiting time. */
export function LeadStatusPill({ lead, now }: { lead: Lead; now: Date }) {
  const { t } = useTranslation();
  const { formatElapsed } = useDateFormat();
  if (hasFollowUpByToday(lead, now)) {
    const isDue = lead.urgency === 'follow_up_due';
    return <Pill tone="warning" label={t(isDue ? 'leads.followUpNow' : 'leads.followUpToday')} />;
  }
  const stateName = t(`leads.states.${lead.state}`);
  return (
    <Pill
      tone={LEAD_STATE_TONES[lead.state]}
      label={
        lead.state === 'new' ? `${stateName} · ${formatElapsed(lead.assignedAt, now)}` : stateName
      }
    />
  );
}
