import { useTranslation } from 'react-i18next';
import { formatMoney } from '@domain/money';
import { formatDuration } from '@domain/product';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useEarnings } from '@/hooks/use-earnings';
import type { Product } from '@/store/api/catalog';

const NO_BREAK_SPACE = '\u00a0';
const ONE_ADULT = { adults: 1, children: 0 };

/** The text of a product's card. `earning` is the partner's share for one adult, unless hidden. */
export function useProductSummary(product: Product) {
  const { t } = useTranslation();
  const { isCommissionHidden, formatPrice } = useCommissionVisibility();
  const { shareMxn, shareOfTotalPercent } = useEarnings()(product, ONE_ADULT);

  const facts = [
    t(`catalog.category.${product.category}`),
    product.zone,
    product.durationMinutes &&
      formatDuration(product.durationMinutes).replaceAll(' ', NO_BREAK_SPACE),
  ]
    .filter(Boolean)
    .join(' · ');
  const price = formatPrice(product.priceAdultMxn);
  const earning = isCommissionHidden
    ? undefined
    : t('catalog.earn', { amount: formatMoney(shareMxn), percent: shareOfTotalPercent });
  const accessibilityLabel = [product.name, facts, `${t('catalog.from')} ${price}`, earning]
    .filter(Boolean)
    .join(', ');
  return { facts, price, earning, accessibilityLabel };
}
