import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { playSelectionHaptic } from '@/utils/haptics';

export function CommissionToggle() {
  const { t } = useTranslation();
  const { isCommissionHidden, setCommissionHidden } = useCommissionVisibility();
  return (
    <IconButton
      icon={isCommissionHidden ? 'eye-off' : 'eye-off-outline'}
      // While the guest view is on, even the screen reader must not mention a commission.
      label={t(isCommissionHidden ? 'catalog.leaveGuestView' : 'catalog.hideCommission')}
      isActive={isCommissionHidden}
      onPress={() => {
        playSelectionHaptic();
        setCommissionHidden(!isCommissionHidden);
      }}
    />
  );
}
