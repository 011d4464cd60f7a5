import { defineJob } from '../../jobs/define-job.ts';

export const sendClabeMailJob = defineJob<{ clabeChangeId: string }>(
  'send_clabe_mail',
  (payload) => payload.clabeChangeId,
);
