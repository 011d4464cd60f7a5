import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GettingStartedStep } from '@domain/getting-started';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useStartSale } from '@/hooks/use-start-sale';
import { showToast } from '@/utils/toast';

/** Returns the function that takes the partner to where a step is done. */
export function useStartStep(): (name: GettingStartedStep) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSale = useStartSale();
  const { setCommissionHidden } = useCommissionVisibility();
  const actions: Record<GettingStartedStep, () => void> = {
    verify_identity: () => navigation.navigate('Identity'),
    add_clabe: () => navigation.navigate('PayoutAccount'),
    hide_commission() {
      setCommissionHidden(true);
      showToast({
        tone: 'success',
        title: t('gettingStarted.commissionHiddenTitle'),
        message: t('gettingStarted.commissionHiddenMessage'),
      });
    },
    show_qr_card: () => navigation.navigate('PersonalPage'),
    share_page: () => navigation.navigate('PersonalPage'),
    create_team: () => navigation.navigate('Team'),
    create_sale: () => startSale({}),
  };
  return (name) => actions[name]();
}
