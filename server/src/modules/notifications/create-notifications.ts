import type { Database } from '../../db/connection.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { publishEvents } from '../../realtime/publish-events.ts';
import { sendPushJob } from './jobs.ts';

export type NewNotification = Omit<typeof notifications.$inferInsert, 'id' | 'readAt'>;

/** Keeps one insert under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2000;

/** Adds each notification to its partner's inbox, announces it live and enqueues its push. */
export async function createNotifications(
  tx: Database,
  newNotifications: NewNotification[],
): Promise<void> {
  for (let offset = 0; offset < newNotifications.length; offset += INSERT_BATCH_SIZE) {
    const rows = await tx
      .insert(notifications)
      .values(newNotifications.slice(offset, offset + INSERT_BATCH_SIZE))
      .returning({ id: notifications.id, userId: notifications.userId });
    await enqueueJobs(
      tx,
      sendPushJob,
      rows.map((row) => ({ notificationId: row.id })),
    );
    await publishEvents(
      tx,
      rows.map((row) => ({ type: 'notification.created', ...row })),
    );
  }
}
