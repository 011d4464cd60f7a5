import { defineJobTask } from '../../jobs/define-job.ts';
import { sendPushJob } from './jobs.ts';
import { sendPush } from './send-push.ts';

export const notificationTasks = [defineJobTask(sendPushJob, sendPush)];
