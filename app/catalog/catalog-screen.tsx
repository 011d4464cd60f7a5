import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { CatalogHeader } from '@/components/catalog/catalog-header';
import { CatalogSkeleton } from '@/components/catalog/catalog-skeleton';
import { PickedProducts } from '@/components/catalog/picked-products';
import { ProductBrowser } from '@/components/catalog/product-browser';
import { useProductSearch } from '@/components/catalog/search/use-product-search';
import { SellAgain } from '@/components/catalog/sell-again';
import { useCoverPrefetch } from '@/components/catalog/use-cover-prefetch';
import { GettingStartedCard } from '@/components/onboarding/getting-started-card';
import { Screen } from '@/components/ui/screen';
import { useStartSale } from '@/hooks/use-start-sale';
import { useMe } from '@/store/api/account';
import type { Product } from '@/store/api/catalog';

export function CatalogScreen() {
  const navigation = useNavigation();
  const startSale = useStartSale();
  const search = useProductSearch(useMe().zone);
  const { zone, filters } = search.state;
  useCoverPrefetch();

  const openProduct = useCallback(
    ({ id }: Product) =>
      navigation.navigate('Product', { productId: id, prefill: { date: filters.date } }),
    [navigation, filters.date],
  );

  return (
    <Screen>
      <CatalogHeader zone={zone} onChange={(newZone) => search.update({ zone: newZone })} />
      <ProductBrowser
        search={search}
        onSelect={openProduct}
        skeleton={<CatalogSkeleton />}
        highlights={
          <>
            <GettingStartedCard />
            <PickedProducts
              zone={zone}
              onSelect={openProduct}
              onSeeAll={() => search.update({ group: 'recommended' })}
            />
            <SellAgain onSelect={({ id }) => startSale({ productId: id })} />
          </>
        }
      />
    </Screen>
  );
}
