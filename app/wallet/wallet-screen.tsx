import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function WalletScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Wallet')} />
    </Screen>
  );
}
