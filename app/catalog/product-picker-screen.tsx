import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProductListSkeleton } from '@/components/catalog/catalog-skeleton';
import { CommissionToggle } from '@/components/catalog/commission-toggle';
import { ProductBrowser } from '@/components/catalog/product-browser';
import { useProductSearch } from '@/components/catalog/search/use-product-search';
import { ZoneSelector } from '@/components/catalog/search/zone-selector';
import { SellAgain } from '@/components/catalog/sell-again';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Product } from '@/store/api/catalog';
import { showToast } from '@/utils/toast';
import type { ScreenProps } from '../navigation/routes';

/** Chooses the product of a sale whose customer is already known. */
export function ProductPickerScreen({ route, navigation }: ScreenProps<'ProductPicker'>) {
  const { t } = useTranslation();
  const { prefill } = route.params;
  const isOnline = useIsOnline();
  // The customer may be staying anywhere, so the search starts in every zone.
  const search = useProductSearch(null);

  const selectProduct = useCallback(
    ({ id }: Product) => {
      if (isOnline) navigation.replace('NewSale', { productId: id, prefill });
      else showToast({ tone: 'danger', title: t('catalog.product.offlineSale') });
    },
    [isOnline, navigation, prefill, t],
  );

  return (
    <Screen>
      <ScreenHeader title={t('catalog.picker.title')}>
        <CommissionToggle />
      </ScreenHeader>
      <Row gap="md" style={styles.context}>
        <Text color="textSecondary" numberOfLines={2} style={styles.customer}>
          {prefill?.customerName && t('catalog.picker.forCustomer', { name: prefill.customerName })}
        </Text>
        <ZoneSelector zone={search.state.zone} onChange={(zone) => search.update({ zone })} />
      </Row>
      <ProductBrowser
        search={search}
        onSelect={selectProduct}
        highlights={<SellAgain onSelect={selectProduct} />}
        skeleton={<ProductListSkeleton />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  context: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  customer: { flex: 1, minWidth: '35%' },
});
