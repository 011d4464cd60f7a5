import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeadFilter } from '@domain/lead';
import { LeadCard } from '@/components/leads/lead-card';
import { LeadFilterChips } from '@/components/leads/lead-filter-chips';
import { LeadsEmptyState } from '@/components/leads/leads-empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SkeletonCards } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { type Lead, refreshLeads, useLeadCounts, useLeads } from '@/store/api/leads';

const renderLead = (lead: Lead) => <LeadCard lead={lead} />;

export function LeadsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LeadFilter>('open');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const debouncedText = useDebouncedValue(searchText?.trim() ?? '');
  const q = isSearching ? debouncedText : '';
  const query = useLeads(q ? { q } : { state: filter });
  const { data: counts } = useLeadCounts();
  const hasNoLeads = !!counts && !counts.open && !counts.won && !counts.lost;

  // New leads sort first within "Later" and need no heading of their own.
  const getHeading = useCallback(
    ({ urgency }: Lead) => t(`leads.groups.${urgency === 'new' ? 'later' : urgency}`),
    [t],
  );
  const urgentHeadings = useMemo(
    () => [t('leads.groups.follow_up_due'), t('leads.groups.arriving_soon')],
    [t],
  );
  const isClosedFilter = !q && (filter === 'won' || filter === 'lost');
  const resetCriteria = () => {
    setSearchText(null);
    setFilter('open');
  };
  const emptyCause = q ? 'search' : filter;

  return (
    <Screen>
      <TabHeader title={t('tabs.Leads')}>
        {!hasNoLeads && (
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'leads.closeSearch' : 'leads.search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        )}
      </TabHeader>
      {!hasNoLeads && (
        <View style={styles.controls}>
          {isSearching ? (
            <SearchField
              autoFocus
              placeholder={t('leads.searchPlaceholder')}
              value={searchText}
              onChangeText={setSearchText}
            />
          ) : (
            <LeadFilterChips counts={counts} selectedFilter={filter} onSelect={setFilter} />
          )}
        </View>
      )}
      <PagedList
        // A new list starts at its top instead of at the previous list's scroll offset.
        key={filter}
        searchText={q}
        // The counts choose the empty state, so a retry or pull reloads them too.
        query={{ ...query, refetch: refreshLeads }}
        renderItem={renderLead}
        getHeading={isClosedFilter ? undefined : getHeading}
        urgentHeadings={urgentHeadings}
        skeleton={<SkeletonCards count={5} leadingSize={44} leadingRadius={radii.pill} />}
        emptyState={
          <LeadsEmptyState cause={hasNoLeads ? 'no_leads' : emptyCause} onReset={resetCriteria} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
