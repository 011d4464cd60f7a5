import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SalePrefill } from '@/app/navigation/routes';
import { useMe } from '@/store/api/account';
import { showToast } from '@/utils/toast';
import { useIsOnline } from './use-is-online';

/** Returns the function behind every "Create sale". Without `productId` the partner picks one first. */
export function useStartSale() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kycState, isSuspended } = useMe();
  const isOnline = useIsOnline();

  return ({ productId, prefill }: { productId?: string; prefill?: SalePrefill }) => {
    if (!isOnline) showToast({ tone: 'danger', title: t('errors.offline') });
    else if (isSuspended) showToast({ tone: 'danger', title: t('errors.account_suspended') });
    else if (kycState !== 'approved') navigation.navigate('Identity');
    else if (productId) navigation.navigate('NewSale', { productId, prefill });
    else navigation.navigate('ProductPicker', { prefill });
  };
}
