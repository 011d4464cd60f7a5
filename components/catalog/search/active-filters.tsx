import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipRow } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { countFilters, hasPriceFilter, type ProductFilters, toggleValue } from './search-state';
import { usePriceRangeLabel } from './use-price-range-label';

interface ActiveFiltersProps {
  filters: ProductFilters;
  onChange: (filters: ProductFilters) => void;
}

/** One removable chip for each filter that is set. */
export function ActiveFilters({ filters, onChange }: ActiveFiltersProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const formatRange = usePriceRangeLabel();
  if (countFilters(filters) === 0) return null;

  const renderChip = (label: string, removal: Partial<ProductFilters>) => (
    <Touchable
      key={label}
      aria-label={t('catalog.filters.remove', { label })}
      onPress={() => onChange({ ...filters, ...removal })}
      style={styles.touchTarget}
    >
      <Row gap="xs" style={styles.chip}>
        <Text variant="caption" weight="medium" color="primaryText">
          {label}
        </Text>
        <Icon name="close" size={15} color="primaryText" />
      </Row>
    </Touchable>
  );
  const { date, durations, tags } = filters;
  return (
    <ChipRow>
      {date ? renderChip(formatDay(date), { date: undefined }) : null}
      {hasPriceFilter(filters) &&
        renderChip(formatRange(filters), { minPriceMxn: undefined, maxPriceMxn: undefined })}
      {durations.map((duration) =>
        renderChip(t(`catalog.duration.${duration}`), {
          durations: toggleValue(durations, duration),
        }),
      )}
      {tags.map((tag) => renderChip(t(`catalog.tag.${tag}`), { tags: toggleValue(tags, tag) }))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    minHeight: 32,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
});
