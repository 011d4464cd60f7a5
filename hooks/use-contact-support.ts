import { useTranslation } from 'react-i18next';
import { useSupport } from '@/store/api/account';
import { openWhatsApp } from '@/utils/external-actions';
import { showToast } from '@/utils/toast';

/** Returns the function that opens a WhatsApp chat with support, with `message` prefilled. */
export function useContactSupport() {
  const { t } = useTranslation();
  const { data: support, refetch } = useSupport();
  return (message: string) => {
    if (support) return void openWhatsApp(support.supportPhone, message);
    showToast({ tone: 'danger', title: t('errors.network_error') });
    void refetch();
  };
}
