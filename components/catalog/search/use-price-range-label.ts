import { useTranslation } from 'react-i18next';
import { formatMoney } from '@domain/money';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import type { ProductFilters } from './search-state';

export type PriceRange = Pick<ProductFilters, 'minPriceMxn' | 'maxPriceMxn'>;

/** Returns the function that writes `Up to $1,000`, `$1,000–$2,500` or `$2,500+`. */
export function usePriceRangeLabel() {
  const { t } = useTranslation();
  const { formatPrice } = useCommissionVisibility();
  return ({ minPriceMxn = 0, maxPriceMxn }: PriceRange) => {
    if (maxPriceMxn === undefined) return `${formatPrice(minPriceMxn)}+`;
    if (minPriceMxn === 0) return t('catalog.filters.upTo', { price: formatPrice(maxPriceMxn) });
    return `${formatPrice(minPriceMxn)}–${formatMoney(maxPriceMxn)}`;
  };
}
