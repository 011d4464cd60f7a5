import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toCancunTime } from '@domain/calendar';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import type { Notification } from '@/store/api/notifications';
import { NOTIFICATION_STYLES } from './notification-styles';
import { useNotificationText } from './use-notification-text';
import { useOpenNotification } from './use-open-notification';

export function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const { title, body } = useNotificationText(notification);
  const { kind, readAt, createdAt } = notification;
  const { icon, color } = NOTIFICATION_STYLES[kind];
  const time = toCancunTime(createdAt);
  const isUnread = readAt === null;

  return (
    <Card
      accessibilityLabel={[isUnread && t('notifications.unread'), title, body, time]
        .filter(Boolean)
        .join('. ')}
      onPress={() => openNotification(notification)}
      style={isUnread && styles.unreadCard}
    >
      <Row gap="md" align="flex-start">
        <IconBadge icon={icon} color={color} size={36} />
        <Column fill>
          <Row align="flex-start">
            <Text weight={isUnread ? 'semibold' : 'medium'} style={styles.title}>
              {title}
            </Text>
            <Row gap="xs">
              <Text variant="caption" color="textSecondary">
                {time}
              </Text>
              {isUnread && <View style={styles.unreadDot} />}
            </Row>
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={4}>
            {body}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  unreadCard: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryWash },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
});
