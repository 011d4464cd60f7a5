import { useTranslation } from 'react-i18next';
import type { Locale } from '@domain/locale';
import { formatCustomerMoney } from '@domain/money';
import { getFirstName } from '@domain/text';
import { useLocale } from '@/hooks/use-locale';
import { useProductLink } from '@/hooks/use-product-link';
import type { Product } from '@/store/api/catalog';
import { type Lead, useProductName } from '@/store/api/leads';

/** The message that recommends `product`. Offline it keeps the name in the partner's language. */
export function useProductMessage(lead: Lead, product: Product | undefined, locale: Locale) {
  const { t } = useTranslation();
  // The cached catalog already names the product in the partner's language.
  const needsTranslation = locale !== useLocale();
  const { data: productName, isLoading } = useProductName(
    needsTranslation ? product?.id : undefined,
  );
  const buildProductLink = useProductLink();
  const text =
    product &&
    t('leads.templates.product', {
      lng: locale,
      name: getFirstName(lead.name),
      productName: productName?.[locale] ?? product.name,
      price: formatCustomerMoney(product.priceAdultMxn),
      url: buildProductLink(product, locale),
    });
  return { text, isLoading };
}
