import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DURATION_RANGES } from '@domain/catalog-filter';
import { TRAVELLER_TAGS } from '@domain/product';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { SheetBody } from '@/components/ui/sheet-body';
import { SheetFrame } from '@/components/ui/sheet-frame';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { TAG_ICONS } from '../catalog-icons';
import { DateFilter } from './date-filter';
import { PriceFilter } from './price-filter';
import {
  countFilters,
  NO_FILTERS,
  type ProductFilters,
  type SearchState,
  toggleValue,
} from './search-state';
import { useMatchingProducts } from './use-matching-products';

interface FilterFormProps {
  state: SearchState;
  onApply: (filters: ProductFilters) => void;
  onClose: () => void;
}

interface FilterSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

function FilterSection({ title, detail, children }: FilterSectionProps) {
  return (
    <Column gap="xs">
      <Row>
        <Text role="heading" variant="label" style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" aria-live="polite">
            {detail}
          </Text>
        ) : null}
      </Row>
      {children}
    </Column>
  );
}

function FilterForm({ state, onApply, onClose }: FilterFormProps) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(state.filters);
  const { products, areSeatsUnknown } = useMatchingProducts({ ...state, filters });
  const updateFilters = (changes: Partial<ProductFilters>) =>
    setFilters({ ...filters, ...changes });

  const footer = (
    <Row gap="xl" style={styles.actions}>
      <Button
        variant="text"
        label={t('catalog.filters.reset')}
        isDisabled={countFilters(filters) === 0}
        onPress={() => setFilters(NO_FILTERS)}
      />
      <Button
        label={
          products.length > 0
            ? t('catalog.filters.show', { count: products.length })
            : t('catalog.filters.showNone')
        }
        onPress={() => onApply(filters)}
        style={styles.applyButton}
      />
    </Row>
  );

  return (
    <SheetBody title={t('catalog.filters.title')} onClose={onClose} footer={footer}>
      {/* The keyboard covers the apply button, so the count also shows beside the price fields. */}
      <FilterSection
        title={t('catalog.filters.price')}
        detail={t('catalog.resultCount', { count: products.length })}
      >
        <PriceFilter range={filters} onChange={updateFilters} />
      </FilterSection>
      <FilterSection title={t('catalog.filters.date')}>
        <DateFilter date={filters.date} onChange={(date) => updateFilters({ date })} />
        {areSeatsUnknown && (
          <Text variant="caption" color="textSecondary">
            {t('catalog.filters.seatsUnknown')}
          </Text>
        )}
      </FilterSection>
      <FilterSection title={t('catalog.filters.duration')}>
        <ChipGroup>
          {DURATION_RANGES.map((duration) => (
            <Chip
              key={duration}
              role="checkbox"
              label={t(`catalog.duration.${duration}`)}
              isSelected={filters.durations.includes(duration)}
              onPress={() => updateFilters({ durations: toggleValue(filters.durations, duration) })}
            />
          ))}
        </ChipGroup>
      </FilterSection>
      <FilterSection title={t('catalog.filters.tags')}>
        <ChipGroup>
          {TRAVELLER_TAGS.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              icon={TAG_ICONS[tag]}
              label={t(`catalog.tag.${tag}`)}
              isSelected={filters.tags.includes(tag)}
              onPress={() => updateFilters({ tags: toggleValue(filters.tags, tag) })}
            />
          ))}
        </ChipGroup>
      </FilterSection>
    </SheetBody>
  );
}

export function FilterSheet({ isOpen, ...form }: FilterFormProps & { isOpen: boolean }) {
  if (!isOpen) return null;
  return (
    <SheetFrame onClose={form.onClose}>
      <FilterForm {...form} />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  actions: { paddingLeft: spacing.xs },
  applyButton: { flex: 1 },
});
