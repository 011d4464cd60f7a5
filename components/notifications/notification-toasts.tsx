import { useEffect } from 'react';
import { fetchNotification } from '@/store/api/notifications';
import { subscribeToRealtimeEvents } from '@/store/realtime';
import { reportError } from '@/store/report-error';
import { showToast } from '@/utils/toast';
import { NOTIFICATION_STYLES } from './notification-styles';
import { useOpenNotification } from './use-open-notification';

/** Shows each notification that arrives while the app is open. */
export function NotificationToasts() {
  const openNotification = useOpenNotification();

  useEffect(() => {
    let isMounted = true;
    async function showNotification(notificationId: string) {
      const notification = await fetchNotification(notificationId);
      // The partner may have signed out during the request.
      if (!isMounted) return;
      showToast({
        title: notification.title,
        message: notification.body,
        tone: NOTIFICATION_STYLES[notification.kind].toastTone,
        onPress: () => openNotification(notification),
      });
    }
    const unsubscribe = subscribeToRealtimeEvents((event) => {
      if (event.type === 'notification.created') showNotification(event.id).catch(reportError);
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [openNotification]);

  return null;
}
