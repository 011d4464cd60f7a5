import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { playSelectionHaptic } from '@/utils/haptics';

/** A wallet screen's content while commission is hidden. A guest may read it, so it names no earnings. */
export function CoveredWallet() {
  const { t } = useTranslation();
  const { setCommissionHidden } = useCommissionVisibility();

  function showCommission() {
    playSelectionHaptic();
    setCommissionHidden(false);
  }

  return (
    <ScreenScrollView>
      <EmptyState
        icon="wallet"
        accentIcons={['lock-closed', 'eye-off']}
        title={t('wallet.covered.title')}
        message={t('wallet.covered.message')}
        action={{
          label: t('catalog.leaveGuestView'),
          icon: 'eye-outline',
          onPress: showCommission,
        }}
      />
    </ScreenScrollView>
  );
}
