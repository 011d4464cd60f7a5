import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.ts';
import { notifications, notificationSettings } from '../../db/schema/notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { DEFAULT_PUSH_SETTINGS } from '../../domain/notification.ts';

/** Sends a notification in its partner's language, if the partner has that kind enabled. */
export async function sendPush(
  { db, pushSender }: Dependencies,
  { notificationId }: { notificationId: string },
): Promise<void> {
  const [row] = await db
    .select({
      notification: notifications,
      locale: users.locale,
      isPushEnabled: notificationSettings.isPushEnabled,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(
      notificationSettings,
      and(
        eq(notificationSettings.userId, users.id),
        eq(notificationSettings.kind, notifications.kind),
      ),
    )
    .where(eq(notifications.id, notificationId));
  if (!row || !(row.isPushEnabled ?? DEFAULT_PUSH_SETTINGS[row.notification.kind])) return;

  const { title, body } = row.notification.text[row.locale];
  await pushSender.send(row.notification.userId, title, body);
}
