import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';

/** Explains a disabled "Create sale". Renders nothing while online. */
export function OfflineSaleNote() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('catalog.product.offlineSale')}
    </Text>
  );
}
