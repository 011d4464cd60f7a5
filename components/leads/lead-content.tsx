import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLeadOpen } from '@domain/lead';
import { OfflineSaleNote } from '@/components/catalog/offline-sale-note';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStartSale } from '@/hooks/use-start-sale';
import type { Product } from '@/store/api/catalog';
import type { Lead, LeadDetail } from '@/store/api/leads';
import { invalidateQueryRoots } from '@/store/query-client';
import { FollowUpSheet } from './follow-up-sheet';
import { LeadActions } from './lead-actions';
import { LeadActivitySection } from './lead-activity-section';
import { LeadMatchesSection } from './lead-matches-section';
import { LeadMenuSheet } from './lead-menu-sheet';
import { LeadProfile } from './lead-profile';
import { LeadSalesSection } from './lead-sales-section';
import { LeadStatusBanner } from './lead-status-banner';
import { LostSheet } from './lost-sheet';
import { MessageSheet } from './message-sheet';
import { NoteSheet } from './note-sheet';
import { toSalePrefill } from './sale-prefill';
import { useLeadMatches } from './use-lead-matches';

type SheetName = 'menu' | 'message' | 'follow_up' | 'lost' | 'note';

interface LeadContentProps {
  lead: Lead;
  /** Adds the timeline once it has data. */
  query: UseQueryResult<LeadDetail>;
}

export function LeadContent({ lead, query }: LeadContentProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const startSale = useStartSale();
  const { matches, maxEarningMxn } = useLeadMatches(lead);
  const hasSales = query.data?.activities.some((activity) => activity.saleId);
  const [sheet, setSheet] = useState<{ name: SheetName; product?: Product } | null>(null);
  const openSheet = (name: SheetName) => setSheet({ name });
  const closeSheet = () => setSheet(null);

  return (
    <Screen>
      <ScreenHeader title={t('leads.detailTitle')}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreOptions')}
          onPress={() => openSheet('menu')}
        />
      </ScreenHeader>
      <ScreenScrollView onRefresh={() => invalidateQueryRoots('leads', 'sales')}>
        <OfflineBanner query={query} />
        <LeadStatusBanner
          lead={lead}
          activities={query.data?.activities}
          onEditFollowUp={() => openSheet('follow_up')}
        />
        <LeadProfile lead={lead} maxEarningMxn={isLeadOpen(lead) ? maxEarningMxn : undefined} />
        <LeadActions lead={lead} onOpenSheet={openSheet} />
        {hasSales && <LeadSalesSection leadId={lead.id} />}
        {matches && lead.state !== 'lost' && (
          <LeadMatchesSection
            lead={lead}
            matches={matches}
            onSendProduct={(product) => setSheet({ name: 'message', product })}
          />
        )}
        <LeadActivitySection leadId={lead.id} query={query} onAddNote={() => openSheet('note')} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common.createSale')}
          isDisabled={!isOnline}
          onPress={() => startSale({ prefill: toSalePrefill(lead) })}
        />
        <OfflineSaleNote />
      </ScreenFooter>

      {sheet?.name === 'menu' && (
        <LeadMenuSheet lead={lead} onOpenSheet={openSheet} onClose={closeSheet} />
      )}
      {sheet?.name === 'message' && (
        <MessageSheet
          lead={lead}
          products={matches?.map((match) => match.product) ?? []}
          fixedProduct={sheet.product}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'follow_up' && <FollowUpSheet lead={lead} onClose={closeSheet} />}
      {sheet?.name === 'lost' && <LostSheet leadId={lead.id} onClose={closeSheet} />}
      {sheet?.name === 'note' && <NoteSheet leadId={lead.id} onClose={closeSheet} />}
    </Screen>
  );
}
