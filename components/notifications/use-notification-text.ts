import { useTranslation } from 'react-i18next';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import type { Notification } from '@/store/api/notifications';
import { NOTIFICATION_STYLES } from './notification-styles';

/** While commission is hidden, a notification that can reveal earnings shows only its kind. */
export function useNotificationText({ kind, title, body }: Notification) {
  const { t } = useTranslation();
  const { isCommissionHidden } = useCommissionVisibility();
  return isCommissionHidden && NOTIFICATION_STYLES[kind].revealsEarnings
    ? { title: t(`notifications.kinds.${kind}`), body: t('notifications.hiddenBody') }
    : { title, body };
}
