import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { CatalogHeader } from '@/components/catalog/catalog-header';
import { CatalogSkeleton } from '@/components/catalog/catalog-skeleton';
import { PersonalPageShortcut } from '@/components/catalog/personal-page-shortcut';
import { PickedProducts } from '@/components/catalog/picked-products';
import { ProductBrowser } from '@/components/catalog/product-browser';
import { useProductSearch } from '@/components/catalog/search/use-product-search';
import { SellAgain } from '@/components/catalog/sell-again';
import { useCoverPrefetch } from '@/components/catalog/use-cover-prefetch';
import { useFeaturedProducts } from '@/components/catalog/use-featured-products';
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
  const featuredProducts = useFeaturedProducts(zone);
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
        featuredProducts={featuredProducts}
        highlights={
          <>
            <GettingStartedCard />
            <PickedProducts
              products={featuredProducts}
              onSelect={openProduct}
              onSeeAll={() => search.update({ group: 'recommended' })}
            />
            <PersonalPageShortcut />
            <SellAgain onSelect={({ id }) => startSale({ productId: id })} />
          </>
        }
      />
    </Screen>
  );
}
