import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { type Product, useCatalog } from '@/store/api/catalog';
import { queryClient } from '@/store/query-client';
import { ProductRow } from './product-row';
import { ActiveFilters } from './search/active-filters';
import { NoResults } from './search/no-results';
import { RecentSearches } from './search/recent-searches';
import { ResultsHeader } from './search/results-header';
import { SearchControls } from './search/search-controls';
import type { ProductSearch } from './search/use-product-search';

interface ProductBrowserProps {
  search: ProductSearch;
  /** Must keep its identity between renders, or every row renders again. */
  onSelect: (product: Product) => void;
  /** Shown above the list while nothing narrows it. */
  highlights: ReactNode;
  /** The products that `highlights` shows as cards. */
  featuredProducts?: Product[];
  skeleton: ReactNode;
}

// A new search must show its first result, not follow a row that stayed in the list.
const NO_POSITION_ANCHOR = { disabled: true };

const getProductId = (product: Product) => product.id;
const refetchActiveQueries = () => queryClient.refetchQueries({ type: 'active' });

/** The search controls and the product list, with its loading, empty, error and offline states. */
export function ProductBrowser({
  search,
  onSelect,
  highlights,
  featuredProducts,
  skeleton,
}: ProductBrowserProps) {
  const { t } = useTranslation();
  const catalogQuery = useCatalog();
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl(refetchActiveQueries);
  const listRef = useRef<FlashListRef<Product>>(null);
  const [isSearching, setSearching] = useState(false);
  const { state, update, products, otherZoneCount, isFiltered } = search;

  // In the recommended order the rows continue after the cards instead of repeating them.
  const rows = useMemo(() => {
    if (!featuredProducts || isFiltered || state.sort !== 'recommended') return products;
    const featuredIds = new Set(featuredProducts.map(getProductId));
    const otherProducts = products.filter(({ id }) => !featuredIds.has(id));
    return otherProducts.length > 0 ? otherProducts : products;
  }, [products, featuredProducts, isFiltered, state.sort]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [state.q, state.zone, state.group, state.filters]);

  const selectProduct = useCallback(
    (product: Product) => {
      Keyboard.dismiss();
      onSelect(product);
    },
    [onSelect],
  );
  const renderRow = useCallback(
    ({ item }: { item: Product }) => (
      <View style={styles.row}>
        <ProductRow product={item} onPress={selectProduct} />
      </View>
    ),
    [selectProduct],
  );

  const header = (
    <Column gap="md" style={styles.header}>
      <OfflineBanner query={catalogQuery} message={t('catalog.pricesMayHaveChanged')} />
      {isSearching && !isFiltered && <RecentSearches onSelect={(q) => update({ q })} />}
      <ActiveFilters filters={state.filters} onChange={(filters) => update({ filters })} />
      {!isFiltered && products.length > 0 && highlights}
      {products.length > 0 && (
        <ResultsHeader search={search} omitsFeatured={rows.length < products.length} />
      )}
    </Column>
  );
  const footer = products.length > 0 && otherZoneCount > 0 && (
    <Button
      variant="outline"
      icon="map-outline"
      label={t('catalog.otherZones', { count: otherZoneCount })}
      onPress={() => update({ zone: null })}
    />
  );

  return (
    <>
      <SearchControls
        search={search}
        onFocus={() => {
          setSearching(true);
          listRef.current?.scrollToOffset({ offset: 0 });
        }}
      />
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getProductId}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onScrollBeginDrag={() => setSearching(false)}
        ListHeaderComponent={catalogQuery.data ? header : null}
        ListFooterComponent={footer || null}
        ListEmptyComponent={
          catalogQuery.data ? (
            <NoResults search={search} />
          ) : (
            <View style={styles.header}>
              <QueryPlaceholder query={catalogQuery} skeleton={skeleton} />
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  row: { paddingBottom: 10 },
});
