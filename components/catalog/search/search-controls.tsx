import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Column, Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import { FilterSheet } from './filter-sheet';
import { GroupChips } from './group-chips';
import { saveRecentSearch } from './recent-searches';
import { countFilters } from './search-state';
import type { ProductSearch } from './use-product-search';

/** The search field, the filter button and the chips, which stay above the scrolling list. */
export function SearchControls({
  search,
  onFocus,
}: {
  search: ProductSearch;
  onFocus: () => void;
}) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const [isFilterSheetOpen, setFilterSheetOpen] = useState(false);
  const { state, update, products, otherZoneCount } = search;
  const filterCount = countFilters(state.filters);

  const saveSuccessfulSearch = () => {
    if (products.length + otherZoneCount > 0) saveRecentSearch(state.q);
  };
  return (
    <Column gap="sm" style={styles.controls}>
      <Row>
        <Column fill>
          <SearchField
            placeholder={t(
              isCompact ? 'catalog.shortSearchPlaceholder' : 'catalog.searchPlaceholder',
            )}
            value={state.q}
            onChangeText={(q) => update({ q })}
            onFocus={onFocus}
            onBlur={saveSuccessfulSearch}
          />
        </Column>
        <IconButton
          icon="options-outline"
          label={
            filterCount > 0
              ? t('catalog.filters.withCount', { count: filterCount })
              : t('catalog.filters.title')
          }
          isActive={filterCount > 0}
          badgeCount={filterCount}
          onPress={() => setFilterSheetOpen(true)}
        />
      </Row>
      <GroupChips group={state.group} onChange={(group) => update({ group })} />
      <FilterSheet
        isOpen={isFilterSheetOpen}
        state={state}
        onClose={() => setFilterSheetOpen(false)}
        onApply={(filters) => {
          update({ filters });
          setFilterSheetOpen(false);
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
