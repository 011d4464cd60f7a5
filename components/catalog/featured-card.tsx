import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { ProductCardProps } from './product-row';
import { useProductSummary } from './use-product-summary';

const SCRIM_COLORS = [colors.transparent, colors.scrimLight, colors.scrim] as const;
const SCRIM_LOCATIONS = [0, 0.35, 1] as const;

export const FeaturedCard = memo(function FeaturedCard({ product, onPress }: ProductCardProps) {
  const { t } = useTranslation();
  const { price, earning, accessibilityLabel } = useProductSummary(product);
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress(product)} style={styles.card}>
      <Photo photo={product.photos[0]} style={StyleSheet.absoluteFill} />
      {earning ? <Pill tone="success" label={earning} style={styles.earning} /> : null}
      <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.caption}>
        <Text variant="label" color="onPrimary" numberOfLines={3}>
          {product.name}
        </Text>
        <Text variant="caption" color="onPrimary">
          {`${t('catalog.from')} ${price}`}
        </Text>
      </LinearGradient>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    width: sizes.featuredCardWidth,
    minHeight: sizes.featuredCardHeight,
    borderRadius: radii.featured,
    overflow: 'hidden',
  },
  earning: {
    alignSelf: 'flex-start',
    maxWidth: sizes.featuredCardWidth - 2 * spacing.sm,
    margin: spacing.sm,
    backgroundColor: colors.background,
  },
  caption: { marginTop: 'auto', padding: spacing.md, paddingTop: 48 },
});
