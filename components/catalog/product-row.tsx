import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import type { Product } from '@/store/api/catalog';
import { useProductSummary } from './use-product-summary';

export interface ProductCardProps {
  product: Product;
  /** Must keep its identity between renders, or the card renders again. */
  onPress: (product: Product) => void;
}

interface ProductRowProps extends ProductCardProps {
  /** Set it to false where the earning for a whole party is shown beside the row. */
  hasEarning?: boolean;
}

export const ProductRow = memo(function ProductRow({
  product,
  onPress,
  hasEarning = true,
}: ProductRowProps) {
  const { t } = useTranslation();
  const { facts, price, earning, accessibilityLabel } = useProductSummary(product);
  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress(product)}
      style={styles.card}
    >
      <Photo photo={product.photos[0]} style={styles.photo} />
      <Column fill gap="sm" justify="space-between" style={styles.content}>
        <Column>
          <Text variant="label" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {facts}
          </Text>
        </Column>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption" color="textSecondary">
            {t('catalog.from')} <Text weight="semibold">{price}</Text>
          </Text>
          {hasEarning && earning ? <Pill tone="success" label={earning} /> : null}
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    minHeight: sizes.productRow,
    padding: 0,
    overflow: 'hidden',
  },
  photo: { width: '29%' },
  content: { padding: spacing.md },
});
