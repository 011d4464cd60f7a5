import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function CatalogScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Catalog')} />
    </Screen>
  );
}
