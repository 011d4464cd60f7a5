import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { LeadContent } from '@/components/leads/lead-content';
import { LeadSkeleton } from '@/components/leads/lead-skeleton';
import { ReassignedLeadNotice } from '@/components/leads/reassigned-lead-notice';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { hasErrorCode } from '@/store/api/api-error';
import { useLead } from '@/store/api/leads';

export function LeadScreen({ route }: ScreenProps<'Lead'>) {
  const { t } = useTranslation();
  const { leadId } = route.params;
  const { query, lead } = useLead(leadId);
  const isReassigned = hasErrorCode(query.error, 'not_found');

  // The key closes any open sheet when a notification opens another lead on this screen.
  if (lead && !isReassigned) return <LeadContent key={leadId} lead={lead} query={query} />;
  return (
    <Screen>
      <ScreenHeader title={t('leads.detailTitle')} />
      <ScreenScrollView>
        {isReassigned ? (
          <ReassignedLeadNotice leadId={leadId} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<LeadSkeleton />} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
