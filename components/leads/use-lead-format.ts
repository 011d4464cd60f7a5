import { useTranslation } from 'react-i18next';
import { countDaysBetween, toCancunDate } from '@domain/calendar';
import { isLostReasonCode } from '@domain/lead';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Lead } from '@/store/api/leads';

export function useLeadFormat() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  function formatArrival({ arrivalDate }: Lead): string {
    const dayCount = countDaysBetween(toCancunDate(new Date()), arrivalDate);
    if (dayCount === 0) return t('leads.arrivesToday');
    if (dayCount === 1) return t('leads.arrivesTomorrow');
    const date = formatDate(arrivalDate, 'dayMonth');
    return t(dayCount < 0 ? 'leads.arrivedOn' : 'leads.arrivesOn', { date });
  }

  return {
    /** `Arrives tomorrow · 4 people`. */
    formatTrip: (lead: Lead) =>
      `${formatArrival(lead)} · ${t('leads.people', { count: lead.partySize })}`,
    formatLostReason: (lostReason: string) =>
      isLostReasonCode(lostReason) ? t(`leads.lost.reasons.${lostReason}`) : lostReason,
  };
}
