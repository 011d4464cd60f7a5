import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../domain/calendar.ts';
import type { Locale } from '../../domain/locale.ts';
import { createNotFoundError } from '../../errors.ts';
import { matchOlderThanCursor, type PageQuery, toPage } from '../../http/pagination.ts';

const RETENTION_DAYS = 180;

interface NotificationKey {
  userId: string;
  notificationId: string;
}

function matchKey({ userId, notificationId }: NotificationKey) {
  return and(eq(notifications.id, notificationId), eq(notifications.userId, userId));
}

function matchUnread(userId: string) {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

function localizeNotification(notification: typeof notifications.$inferSelect, locale: Locale) {
  return { ...notification, ...notification.text[locale] };
}

export async function listNotifications(
  { db }: Dependencies,
  userId: string,
  { limit, cursor }: PageQuery,
  locale: Locale,
) {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        matchOlderThanCursor(notifications.createdAt, notifications.id, cursor),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit + 1);
  const items = rows.map((row) => localizeNotification(row, locale));
  return toPage(items, limit, (item) => [item.createdAt, item.id]);
}

export async function getNotification({ db }: Dependencies, key: NotificationKey, locale: Locale) {
  const [notification] = await db.select().from(notifications).where(matchKey(key));
  if (!notification) throw createNotFoundError('Notification');
  return localizeNotification(notification, locale);
}

export async function countUnreadNotifications({ db }: Dependencies, userId: string) {
  return { unreadCount: await db.$count(notifications, matchUnread(userId)) };
}

export async function markNotificationRead({ db, clock }: Dependencies, key: NotificationKey) {
  const { rowCount } = await db
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${clock.getTime()})` })
    .where(matchKey(key));
  if (rowCount === 0) throw createNotFoundError('Notification');
}

export async function markAllNotificationsRead({ db, clock }: Dependencies, userId: string) {
  await db.update(notifications).set({ readAt: clock.getTime() }).where(matchUnread(userId));
}

export async function deleteOldNotifications({ db, clock }: Dependencies): Promise<void> {
  const cutoffTime = addMilliseconds(clock.getTime(), -RETENTION_DAYS * DAY_MS);
  await db.delete(notifications).where(lt(notifications.createdAt, cutoffTime));
}
