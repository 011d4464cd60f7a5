import { useTranslation } from 'react-i18next';
import { getFirstName } from '@domain/text';
import { Banner } from '@/components/ui/banner';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Lead, LeadDetail } from '@/store/api/leads';
import { useLeadFormat } from './use-lead-format';

interface LeadStatusBannerProps {
  lead: Lead;
  activities: LeadDetail['activities'] | undefined;
  onEditFollowUp: () => void;
}

/** Says that the lead is won or lost, or when its follow-up is. */
export function LeadStatusBanner({ lead, activities, onEditFollowUp }: LeadStatusBannerProps) {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const { formatLostReason } = useLeadFormat();

  if (lead.state === 'won') {
    const isWonByFormerPartner = activities?.some(({ type, saleId }) => type === 'won' && !saleId);
    return (
      <Banner
        tone="success"
        icon="trophy"
        title={t('leads.wonTitle')}
        message={t(isWonByFormerPartner ? 'leads.wonByOtherMessage' : 'leads.wonMessage', {
          name: getFirstName(lead.name),
        })}
      />
    );
  }
  if (lead.lostReason) {
    return (
      <Banner
        tone="neutral"
        icon="close-circle"
        title={t('leads.lostTitle')}
        message={formatLostReason(lead.lostReason)}
      />
    );
  }
  if (!lead.followUpAt) return null;
  const isDue = lead.urgency === 'follow_up_due';
  return (
    <Banner
      tone={isDue ? 'warning' : 'primary'}
      icon="alarm"
      title={t(isDue ? 'leads.followUp.due' : 'leads.followUp.scheduled')}
      message={formatInstant(lead.followUpAt)}
      onPress={onEditFollowUp}
    />
  );
}
