import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toCancunDate } from '@domain/calendar';
import type { ScreenProps } from '@/app/navigation/routes';
import { NotificationRow } from '@/components/notifications/notification-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { radii } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import {
  type Notification,
  refreshNotifications,
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '@/store/api/notifications';

const renderNotification = (notification: Notification) => (
  <NotificationRow notification={notification} />
);

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  const getHeading = useCallback(
    (notification: Notification) => formatDay(toCancunDate(notification.createdAt)),
    [formatDay],
  );

  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')}>
        <IconButton
          icon="settings-outline"
          label={t('notifications.settingsTitle')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ScreenHeader>
      <PagedList
        query={query}
        renderItem={renderNotification}
        getHeading={getHeading}
        onRefresh={refreshNotifications}
        header={
          query.data &&
          unreadCount > 0 && (
            <Row wrap justify="space-between">
              <Pill tone="primary" label={t('notifications.unreadCount', { count: unreadCount })} />
              <Button
                variant="text"
                label={t('notifications.markAllRead')}
                isPending={markAllRead.isPending}
                onPress={markAllRead.mutate}
              />
            </Row>
          )
        }
        skeleton={<SkeletonCards count={6} leadingSize={36} leadingRadius={radii.pill} />}
        emptyState={
          <EmptyState
            icon="notifications"
            accentIcons={['card', 'person-add']}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('common.browseCatalog'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Catalog' }),
            }}
          />
        }
      />
    </Screen>
  );
}
