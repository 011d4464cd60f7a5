import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { type PriceRange, usePriceRangeLabel } from './use-price-range-label';

const ANY_PRICE: PriceRange = { minPriceMxn: undefined, maxPriceMxn: undefined };
const PRESET_RANGES: PriceRange[] = [
  { ...ANY_PRICE, maxPriceMxn: 150_000 },
  { minPriceMxn: 150_000, maxPriceMxn: 300_000 },
  { ...ANY_PRICE, minPriceMxn: 300_000 },
];
const MAX_DIGIT_COUNT = 7;

/** Whole pesos as typed or pasted, such as `$1,500.00`, to centavos. */
function parseWholePesos(text: string): number | undefined {
  const digits = text.replace(/\.\d{1,2}(?!\d)/, '').replace(/\D/g, '');
  return digits === '' ? undefined : Number(digits.slice(0, MAX_DIGIT_COUNT)) * 100;
}

interface PriceFilterProps {
  range: PriceRange;
  onChange: (range: PriceRange) => void;
}

export function PriceFilter({ range, onChange }: PriceFilterProps) {
  const { t } = useTranslation();
  const formatRange = usePriceRangeLabel();
  const [isEditing, setEditing] = useState(false);
  const { minPriceMxn = 0, maxPriceMxn = Infinity } = range;
  // A maximum passes through values below the minimum while it is typed.
  const error =
    !isEditing && maxPriceMxn < minPriceMxn ? t('catalog.filters.priceOrder') : undefined;

  const renderField = (bound: keyof PriceRange, label: string, fieldError?: string) => (
    <Column fill>
      <TextField
        label={label}
        error={fieldError}
        placeholder="$"
        keyboardType="number-pad"
        returnKeyType="done"
        value={range[bound] === undefined ? '' : String(range[bound] / 100)}
        onChangeText={(text) => onChange({ [bound]: parseWholePesos(text) })}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
      />
    </Column>
  );

  return (
    <>
      <ChipGroup>
        {PRESET_RANGES.map((preset) => {
          const isSelected =
            preset.minPriceMxn === range.minPriceMxn && preset.maxPriceMxn === range.maxPriceMxn;
          return (
            <Chip
              key={formatRange(preset)}
              label={formatRange(preset)}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? ANY_PRICE : preset)}
            />
          );
        })}
      </ChipGroup>
      <Row gap="md" align="flex-start">
        {renderField('minPriceMxn', t('catalog.filters.minPrice'))}
        {renderField('maxPriceMxn', t('catalog.filters.maxPrice'), error)}
      </Row>
    </>
  );
}
