import { defineJobTask, defineScheduledTask } from '../../jobs/define-job.ts';
import { deleteOldNotifications } from './inbox.ts';
import { sendPushJob } from './jobs.ts';
import { sendPush } from './send-push.ts';

export const notificationTasks = [
  defineJobTask(sendPushJob, sendPush),
  defineScheduledTask('delete_old_notifications', '30 8 * * *', deleteOldNotifications),
];
