import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toCancunDate } from '@domain/calendar';
import { SALE_STATES, type SaleState } from '@domain/sale-state';
import { SaleRow } from '@/components/sales/sale-row';
import { useSaleSearch } from '@/components/sales/use-sale-search';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SkeletonCards } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useMe } from '@/store/api/account';
import { type SaleScope, type SaleSummary, useSaleCounts } from '@/store/api/sales';

const SCOPES = ['own', 'team'] as const;
const renderSale = (sale: SaleSummary) => <SaleRow sale={sale} />;

export function SalesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useDateFormat();
  const { isTeamOwner } = useMe();
  const [chosenScope, setChosenScope] = useState<SaleScope>('own');
  const [state, setState] = useState<SaleState>();
  const [searchText, setSearchText] = useState('');
  const scope = isTeamOwner ? chosenScope : 'own';
  const debouncedSearchText = useDebouncedValue(searchText.trim());
  const query = useSaleSearch(scope, state, debouncedSearchText);
  const countsQuery = useSaleCounts(scope);
  const counts: Partial<Record<SaleState, number>> = countsQuery.data ?? {};
  const getHeading = useCallback(
    (sale: SaleSummary) => formatDay(toCancunDate(sale.createdAt)),
    [formatDay],
  );

  function clearFilters() {
    setState(undefined);
    setSearchText('');
  }

  const emptyState =
    state || debouncedSearchText ? (
      <EmptyState
        icon="search"
        title={t('sales.list.noMatchTitle')}
        message={t('sales.list.noMatchMessage')}
        action={{ label: t('sales.list.showAll'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="receipt"
        accentIcons={['cash', 'link']}
        title={t('sales.list.emptyTitle')}
        message={t('sales.list.emptyMessage')}
        action={{
          label: t('common.browseCatalog'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }),
        }}
      />
    );

  return (
    <Screen>
      <TabHeader title={t('tabs.Sales')}>
        {isTeamOwner && (
          <SegmentedControl
            label={t('sales.list.scopeLabel')}
            options={SCOPES.map((value) => ({ value, label: t(`sales.list.scope.${value}`) }))}
            value={scope}
            onChange={setChosenScope}
          />
        )}
      </TabHeader>
      <Column gap="sm" style={styles.filters}>
        <SearchField
          placeholder={t('sales.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipRow>
          <Chip
            label={t('sales.list.all')}
            isSelected={!state}
            onPress={() => setState(undefined)}
          />
          {SALE_STATES.map((value) => (
            <Chip
              key={value}
              label={[t(`sales.list.filter.${value}`), counts[value]].filter(Boolean).join(' ')}
              isSelected={value === state}
              onPress={() => setState(value)}
            />
          ))}
        </ChipRow>
      </Column>
      <PagedList
        key={`${scope}:${state}`}
        searchText={debouncedSearchText}
        query={query}
        renderItem={renderSale}
        getHeading={getHeading}
        skeleton={<SkeletonCards />}
        emptyState={emptyState}
        onRefresh={() => Promise.all([query.refetch(), countsQuery.refetch()])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
