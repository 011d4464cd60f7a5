import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';

export function BrowseCatalogButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.browseCatalog')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true })}
    />
  );
}
