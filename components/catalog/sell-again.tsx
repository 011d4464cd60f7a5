import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { type Product, useCatalog, useRecentlySoldProductIds } from '@/store/api/catalog';
import { ProductCarousel } from './product-carousel';
import type { ProductCardProps } from './product-row';
import { useProductSummary } from './use-product-summary';

const CARD_WIDTH = 232;

function SoldProductCard({ product, onPress }: ProductCardProps) {
  const { t } = useTranslation();
  const { earning } = useProductSummary(product);
  return (
    <Card
      accessibilityLabel={`${t('catalog.sellAgain')}: ${product.name}, ${earning}`}
      onPress={() => onPress(product)}
      style={styles.card}
    >
      <Photo photo={product.photos[0]} style={styles.photo} />
      <Column fill>
        <Text weight="semibold" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="chip" color="success">
          {earning}
        </Text>
      </Column>
    </Card>
  );
}

/** Shortcuts to the products of the partner's latest sales; not for a guest's eyes. */
export function SellAgain({ onSelect }: { onSelect: (product: Product) => void }) {
  const { t } = useTranslation();
  const { isCommissionHidden } = useCommissionVisibility();
  const { data: catalog = [] } = useCatalog();
  const { data: productIds = [] } = useRecentlySoldProductIds();
  const products = productIds.flatMap((id) => catalog.find((product) => product.id === id) ?? []);
  if (isCommissionHidden || products.length === 0) return null;

  return (
    <ProductCarousel title={t('catalog.sellAgain')} cardWidth={CARD_WIDTH}>
      {products.map((product) => (
        <SoldProductCard key={product.id} product={product} onPress={onSelect} />
      ))}
    </ProductCarousel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: CARD_WIDTH,
    padding: spacing.sm,
  },
  photo: { width: 56, height: 56, borderRadius: radii.input },
});
