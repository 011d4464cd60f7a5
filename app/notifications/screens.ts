import { NotificationSettingsScreen } from './notification-settings-screen';
import { NotificationsScreen } from './notifications-screen';

export type NotificationParams = { Notifications: undefined; NotificationSettings: undefined };

export const notificationScreens = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};
