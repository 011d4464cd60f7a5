import { z } from 'zod';
import { NOTIFICATION_KINDS, NOTIFICATION_TARGETS } from '../../domain/notification.ts';

export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);

export const notificationSchema = z
  .object({
    id: z.string(),
    kind: notificationKindSchema,
    target: z.enum(NOTIFICATION_TARGETS),
    targetId: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    readAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Notification' });

export const notificationSettingsSchema = z.record(notificationKindSchema, z.boolean()).meta({
  id: 'NotificationSettings',
  description: 'Whether each kind is also sent as a push',
  required: NOTIFICATION_KINDS,
});
