import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';

export function ProductUnavailable() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="pricetag"
      color="orange"
      title={t('catalog.product.unavailableTitle')}
      message={t('catalog.product.unavailableMessage')}
      action={{
        label: t('common.browseCatalog'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true }),
      }}
    />
  );
}
