import { useTranslation } from 'react-i18next';
import { sizes } from '@/constants/theme';
import type { Product } from '@/store/api/catalog';
import { FeaturedCard } from './featured-card';
import { ProductCarousel } from './product-carousel';
import { usePicksTitle } from './search/use-picks-title';

interface PickedProductsProps {
  products: Product[];
  onSelect: (product: Product) => void;
  onSeeAll: () => void;
}

export function PickedProducts({ products, onSelect, onSeeAll }: PickedProductsProps) {
  const { t } = useTranslation();
  const title = usePicksTitle();
  if (products.length === 0) return null;

  return (
    <ProductCarousel
      title={title}
      action={{ label: t('catalog.seeAll'), onPress: onSeeAll }}
      cardWidth={sizes.featuredCardWidth}
    >
      {products.map((product) => (
        <FeaturedCard key={product.id} product={product} onPress={onSelect} />
      ))}
    </ProductCarousel>
  );
}
