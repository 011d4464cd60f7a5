import { eq } from 'drizzle-orm';
import { notificationSettings } from '../../db/schema/notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { DEFAULT_PUSH_SETTINGS } from '../../domain/notification.ts';

/** Whether each kind goes to `PushSender`. Every kind reaches the inbox regardless. */
export async function getNotificationSettings({ db }: Dependencies, userId: string) {
  const rows = await db
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
  const settings = { ...DEFAULT_PUSH_SETTINGS };
  for (const row of rows) settings[row.kind] = row.isPushEnabled;
  return settings;
}

export async function saveNotificationSetting(
  { db }: Dependencies,
  setting: typeof notificationSettings.$inferInsert,
): Promise<void> {
  await db
    .insert(notificationSettings)
    .values(setting)
    .onConflictDoUpdate({
      target: [notificationSettings.userId, notificationSettings.kind],
      set: { isPushEnabled: setting.isPushEnabled },
    });
}
