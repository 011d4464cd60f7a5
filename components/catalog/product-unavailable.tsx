import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

/** Without `action` it offers the catalog. */
export function ProductUnavailable({ action }: { action?: ButtonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogAction = {
    label: t('common.browseCatalog'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true }),
  };
  return (
    <EmptyState
      icon="pricetag"
      color="orange"
      title={t('catalog.product.unavailableTitle')}
      message={t('catalog.product.unavailableMessage')}
      action={action ?? catalogAction}
    />
  );
}
