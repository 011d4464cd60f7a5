import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { fetchNotification, type Notification } from '@/store/api/notifications';
import { subscribeToRealtimeEvents } from '@/store/realtime';
import { reportError } from '@/store/report-error';
import { showToast } from '@/utils/toast';
import { NOTIFICATION_STYLES } from './notification-styles';
import { useOpenNotification } from './use-open-notification';

/** A traveller scans these screens and must not read about payouts or other customers. */
const CUSTOMER_FACING_ROUTES = new Set<string | undefined>(['PaymentQr', 'PersonalPage']);

/** Shows each notification that arrives while the app is open. A suppressed one stays in the inbox. */
export function NotificationToasts() {
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const { isCommissionHidden } = useCommissionVisibility();

  const showNotification = useEffectEvent((notification: Notification) => {
    const { toastTone, revealsEarnings } = NOTIFICATION_STYLES[notification.kind];
    if (CUSTOMER_FACING_ROUTES.has(navigation.getState()?.routes.at(-1)?.name)) return;
    if (isCommissionHidden && revealsEarnings) return;
    showToast({
      title: notification.title,
      message: notification.body,
      tone: toastTone,
      onPress: () => openNotification(notification),
    });
  });

  useEffect(() => {
    let isMounted = true;
    async function loadNotification(notificationId: string) {
      const notification = await fetchNotification(notificationId);
      // The partner may have signed out during the request.
      if (isMounted) showNotification(notification);
    }
    const unsubscribe = subscribeToRealtimeEvents((event) => {
      if (event.type === 'notification.created') loadNotification(event.id).catch(reportError);
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, []);

  return null;
}
