import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  countUnreadNotifications,
  getNotification,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './inbox.ts';
import {
  notificationKindSchema,
  notificationSchema,
  notificationSettingsSchema,
} from './schemas.ts';
import { getNotificationSettings, saveNotificationSetting } from './settings.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    summary: 'The number of unread notifications',
    access: 'partner',
    response: z.object({ unreadCount: z.int() }),
    handle: ({ dependencies, partner }) => countUnreadNotifications(dependencies, partner.id),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'The inbox, newest first',
    access: 'partner',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ dependencies, partner, query, locale }) =>
      listNotifications(dependencies, partner.id, query, locale),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/:id',
    summary: 'One notification',
    access: 'partner',
    params: idParamsSchema,
    response: notificationSchema,
    handle: ({ dependencies, partner, params, locale }) =>
      getNotification(dependencies, { userId: partner.id, notificationId: params.id }, locale),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    access: 'partner',
    params: idParamsSchema,
    handle: ({ dependencies, partner, params }) =>
      markNotificationRead(dependencies, { userId: partner.id, notificationId: params.id }),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read-all',
    summary: 'Mark every notification as read',
    access: 'partner',
    handle: ({ dependencies, partner }) => markAllNotificationsRead(dependencies, partner.id),
  }),
  defineRoute({
    method: 'get',
    path: '/notification-settings',
    summary: 'The push setting of each kind',
    access: 'partner',
    response: notificationSettingsSchema,
    handle: ({ dependencies, partner }) => getNotificationSettings(dependencies, partner.id),
  }),
  defineRoute({
    method: 'put',
    path: '/notification-settings/:kind',
    summary: 'Enable or disable the push of one kind',
    access: 'partner',
    params: z.object({ kind: notificationKindSchema }),
    body: z.object({ isPushEnabled: z.boolean() }),
    handle: ({ dependencies, partner, params, body }) =>
      saveNotificationSetting(dependencies, { userId: partner.id, ...params, ...body }),
  }),
];
