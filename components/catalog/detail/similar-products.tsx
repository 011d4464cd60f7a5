import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { selectProducts } from '@domain/catalog-filter';
import { sizes } from '@/constants/theme';
import { useMe } from '@/store/api/account';
import { type Product, useCatalog } from '@/store/api/catalog';
import { FeaturedCard } from '../featured-card';
import { ProductCarousel } from '../product-carousel';
import { sortZoneFirst } from '../zone-order';

const MAX_SIMILAR_COUNT = 5;

interface SimilarProductsProps {
  product: Product;
  onSelect: (product: Product) => void;
}

/** Alternatives to offer when `product` is full or does not suit: its category, its zone first. */
export function SimilarProducts({ product, onSelect }: SimilarProductsProps) {
  const { t } = useTranslation();
  const { partnerType } = useMe();
  const { data: catalog } = useCatalog();
  const products = useMemo(() => {
    const candidates = selectProducts(catalog ?? [], { category: product.category, partnerType });
    return sortZoneFirst(candidates, product.zone)
      .filter(({ id }) => id !== product.id)
      .slice(0, MAX_SIMILAR_COUNT);
  }, [catalog, product, partnerType]);
  if (products.length === 0) return null;

  return (
    <ProductCarousel title={t('catalog.product.similar')} cardWidth={sizes.featuredCardWidth}>
      {products.map((similarProduct) => (
        <FeaturedCard key={similarProduct.id} product={similarProduct} onPress={onSelect} />
      ))}
    </ProductCarousel>
  );
}
