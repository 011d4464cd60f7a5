import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { LineList } from '@/components/wallet/line-list';
import { renderPayoutLine } from '@/components/wallet/line-row';
import { useCarryOverLines } from '@/store/api/wallet';
import type { ScreenProps } from '../navigation/routes';

export function CarryOverScreen({ navigation }: ScreenProps<'CarryOver'>) {
  const { t } = useTranslation();
  const lines = useCarryOverLines();
  return (
    <Screen>
      <ScreenHeader title={t('wallet.carryOver.title')} />
      <LineList
        lines={lines}
        label={t('wallet.carryOver.label')}
        explanation={t('wallet.carryOver.message')}
        renderLine={renderPayoutLine}
        emptyState={
          <EmptyState
            icon="checkmark"
            color="green"
            title={t('wallet.carryOver.emptyTitle')}
            message={t('wallet.carryOver.emptyMessage')}
            action={{ label: t('wallet.backToWallet'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
