import { defineJob } from '../../jobs/define-job.ts';

export const sendPushJob = defineJob<{ notificationId: string }>(
  'send_push',
  (payload) => payload.notificationId,
);
