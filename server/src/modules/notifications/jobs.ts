import { defineJob } from '../../jobs/define-job.ts';

export const sendPushJob = defineJob<{ notificationId: string }>(
  'send_push',
  (payload) => payload.notificationId,
  // Runs after other jobs, so that a voucher never waits behind the pushes of a payout run.
  { priority: 1 },
);
