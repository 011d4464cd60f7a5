import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { type BadgeColor, spacing } from '@/constants/theme';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import type { Product } from '@/store/api/catalog';
import { INCLUSION_ICONS } from '../catalog-icons';
import { ProductSection } from './product-section';

const BADGE_COLORS: BadgeColor[] = ['blue', 'pink', 'green', 'orange'];

export function Inclusions({ inclusions }: Pick<Product, 'inclusions'>) {
  const { t } = useTranslation();
  const itemWidth = useIsCompactWidth() ? '33.3%' : '25%';
  if (inclusions.length === 0) return null;

  return (
    <ProductSection title={t('catalog.product.included')}>
      <View style={styles.grid}>
        {inclusions.map(({ kind, label }, index) => (
          <Column key={index} gap="xs" align="center" style={[styles.item, { width: itemWidth }]}>
            <IconBadge
              icon={INCLUSION_ICONS[kind]}
              color={BADGE_COLORS[index % BADGE_COLORS.length]}
              size={48}
            />
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </View>
    </ProductSection>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  item: { paddingHorizontal: 2 },
});
