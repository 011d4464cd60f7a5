import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { selectProducts } from '@domain/catalog-filter';
import { sizes } from '@/constants/theme';
import { useMe } from '@/store/api/account';
import { type Product, useCatalog } from '@/store/api/catalog';
import { FeaturedCard } from './featured-card';
import { ProductCarousel } from './product-carousel';
import { usePicksTitle } from './search/use-picks-title';

const MAX_CARD_COUNT = 8;

interface PickedProductsProps {
  zone: string | null;
  onSelect: (product: Product) => void;
  onSeeAll: () => void;
}

/** The zone's products that the operator marked for the partner's type, best commission first. */
export function PickedProducts({ zone, onSelect, onSeeAll }: PickedProductsProps) {
  const { t } = useTranslation();
  const title = usePicksTitle();
  const { partnerType } = useMe();
  const { data: catalog = [] } = useCatalog();
  const products = useMemo(
    () =>
      selectProducts(catalog, {
        zone: zone ?? undefined,
        recommended: true,
        partnerType,
        sort: 'commission',
      }),
    [catalog, zone, partnerType],
  );
  if (products.length === 0) return null;

  return (
    <ProductCarousel
      title={title}
      action={{ label: t('catalog.seeAll'), onPress: onSeeAll }}
      cardWidth={sizes.featuredCardWidth}
    >
      {products.slice(0, MAX_CARD_COUNT).map((product) => (
        <FeaturedCard key={product.id} product={product} onPress={onSelect} />
      ))}
    </ProductCarousel>
  );
}
