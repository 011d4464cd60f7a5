import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isAdultsOnly } from '@domain/availability';
import { formatDuration } from '@domain/product';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { Product } from '@/store/api/catalog';
import { TAG_ICONS } from '../catalog-icons';

function Fact({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row style={styles.fact}>
      <Icon name={icon} size={16} color="primary" />
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function ProductTitle({ product }: { product: Product }) {
  const { t } = useTranslation();
  const mainTag = isAdultsOnly(product) ? 'adults_only' : product.tags[0];
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Icon name="shield-checkmark" size={15} color="primary" />
        <Text variant="caption" weight="semibold" color="primary" style={styles.label}>
          {t('catalog.product.verified')}
        </Text>
      </Row>
      <Text role="heading" variant="title">
        {product.name}
      </Text>
      <Row wrap style={styles.facts}>
        {product.durationMinutes !== null && (
          <Fact icon="time-outline" label={formatDuration(product.durationMinutes)} />
        )}
        <Fact icon="location-outline" label={product.zone} />
        {mainTag && <Fact icon={TAG_ICONS[mainTag]} label={t(`catalog.tag.${mainTag}`)} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: spacing.xs },
  fact: {
    gap: 6,
    maxWidth: '100%',
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.primaryWash,
  },
  label: { flexShrink: 1 },
});
