import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { useContactSupport } from '@/hooks/use-contact-support';
import { useUpdatePersonalPage } from '@/store/api/personal-page';

export function UnverifiedNotice({ isPending }: { isPending: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="qr-code"
      accentIcons={['shield-checkmark', 'heart']}
      title={t('personalPage.unverifiedTitle')}
      message={t(isPending ? 'personalPage.pendingMessage' : 'personalPage.unverifiedMessage')}
      action={{
        label: t(isPending ? 'personalPage.viewStatus' : 'personalPage.verify'),
        variant: isPending ? 'outline' : 'primary',
        onPress: () => navigation.navigate('Identity'),
      }}
    />
  );
}

export function SuspendedNotice() {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  return (
    <EmptyState
      icon="pause"
      color="orange"
      title={t('personalPage.suspendedTitle')}
      message={t('personalPage.suspendedMessage')}
      action={{
        label: t('help.contactSupport'),
        icon: 'logo-whatsapp',
        onPress: () => contactSupport(t('personalPage.supportMessage')),
      }}
    />
  );
}

export function DisabledNotice() {
  const { t } = useTranslation();
  const updatePage = useUpdatePersonalPage();
  return (
    <EmptyState
      icon="eye-off"
      title={t('personalPage.offTitle')}
      message={t('personalPage.offMessage')}
      action={{
        label: t('personalPage.turnOn'),
        variant: 'primary',
        isPending: updatePage.isPending,
        onPress: () => updatePage.mutate({ isEnabled: true }),
      }}
    />
  );
}
