import { useCallback } from 'react';
import { useOpenTarget } from '@/hooks/use-open-target';
import { type Notification, useMarkNotificationRead } from '@/store/api/notifications';

/** Returns the function that opens a notification's target and marks it read. */
export function useOpenNotification() {
  const openTarget = useOpenTarget();
  const { mutate: markRead } = useMarkNotificationRead();
  return useCallback(
    (notification: Notification) => {
      if (!notification.readAt) markRead(notification.id);
      openTarget(notification);
    },
    [markRead, openTarget],
  );
}
