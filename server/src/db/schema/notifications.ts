import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Localized } from '../../domain/locale.ts';
import { NOTIFICATION_KINDS, NOTIFICATION_TARGETS } from '../../domain/notification.ts';
import { idColumn, instantColumn } from '../columns.ts';
import { users } from './accounts.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    target: text({ enum: NOTIFICATION_TARGETS }).notNull(),
    targetId: uuid(),
    text: jsonb().$type<Localized<{ title: string; body: string }>>().notNull(),
    readAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
  ],
);

/** Holds only the kinds that the partner changed. */
export const notificationSettings = pgTable(
  'notification_settings',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    isPushEnabled: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);
