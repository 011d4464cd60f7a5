export type NotificationParams = { Notifications: undefined; NotificationSettings: undefined };

export const notificationScreens = {};
