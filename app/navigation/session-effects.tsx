import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { NotificationToasts } from '@/components/notifications/notification-toasts';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import { useOpenTarget } from '@/hooks/use-open-target';
import { useServices } from '@/services/services';
import { useMe, useSupport, useUpdateMe } from '@/store/api/account';
import { queryClient } from '@/store/query-client';
import { connectRealtime } from '@/store/realtime';
import { isNewSessionValue } from '@/store/session';
import type { usePendingLink } from './use-pending-link';

/** The server writes mail in the stored language, and product text in the requested one. */
function useLocaleSync() {
  const locale = useLocale();
  const isOnline = useIsOnline();
  const storedLocale = useMe().locale;
  const { mutate: updateMe } = useUpdateMe({ hasInlineError: true });
  useEffect(() => {
    if (isOnline && locale !== storedLocale) {
      updateMe({ locale }, { onSuccess: () => void queryClient.invalidateQueries() });
    }
  }, [isOnline, locale, storedLocale, updateMe]);
}

/** What runs while an onboarded partner is signed in. */
export function SessionEffects({
  pendingLink,
  clearPendingLink,
}: ReturnType<typeof usePendingLink>) {
  const { apiUrl } = useServices();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const { kycState } = useMe();
  useLocaleSync();
  // Loaded now so that the support phone is also known offline.
  useSupport();

  useEffect(() => connectRealtime(apiUrl), [apiUrl]);

  const openLandingScreen = useEffectEvent(() => {
    if (!isNewSessionValue.get()) return;
    isNewSessionValue.set(false);
    if (kycState !== 'approved' && !pendingLink) {
      navigation.navigate('Identity', { isOnboarding: kycState === 'none' });
    }
  });
  useEffect(() => openLandingScreen(), []);

  useEffect(() => {
    if (!pendingLink) return;
    openTarget(pendingLink);
    clearPendingLink();
  }, [pendingLink, clearPendingLink, openTarget]);

  return <NotificationToasts />;
}
