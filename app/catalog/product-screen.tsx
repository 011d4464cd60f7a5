import { useTranslation } from 'react-i18next';
import { ProductDetails } from '@/components/catalog/detail/product-details';
import { ProductUnavailable } from '@/components/catalog/product-unavailable';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { radii } from '@/constants/theme';
import { useProduct } from '@/store/api/catalog';
import type { ScreenProps } from '../navigation/routes';

function ProductSkeleton() {
  return (
    <>
      <SkeletonBlock height={220} radius={radii.featured} />
      <SkeletonBlock height={28} width="80%" />
      <SkeletonBlock height={34} width="60%" />
      <SkeletonBlock height={170} radius={radii.card} />
    </>
  );
}

export function ProductScreen({ route, navigation }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const { productId, prefill } = route.params;
  const query = useProduct(productId);
  const product = query.data;

  if (product) {
    return (
      <ProductDetails
        key={productId}
        product={product}
        prefill={prefill}
        offlineBanner={<OfflineBanner query={query} message={t('catalog.pricesMayHaveChanged')} />}
        onOpenPhoto={(index) =>
          navigation.navigate('ProductPhotos', { photos: product.photos, index })
        }
        onOpenProduct={(id, nextPrefill) =>
          navigation.push('Product', { productId: id, prefill: nextPrefill })
        }
      />
    );
  }
  // A product that the cached catalog lacks may be new, so only a current catalog proves it gone.
  const isUnavailable = product === null && query.isSuccess && query.fetchStatus === 'idle';
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        {isUnavailable ? (
          <ProductUnavailable />
        ) : (
          <QueryPlaceholder query={query} skeleton={<ProductSkeleton />} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
