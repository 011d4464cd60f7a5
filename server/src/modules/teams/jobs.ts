import { defineJob } from '../../jobs/define-job.ts';

export const sendInvitationMailJob = defineJob<{ invitationId: string }>(
  'send_invitation_mail',
  (payload) => payload.invitationId,
);
