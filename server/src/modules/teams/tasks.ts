import { defineJobTask } from '../../jobs/define-job.ts';
import { sendInvitationMailJob } from './jobs.ts';
import { sendInvitationMail } from './send-invitation-mail.ts';

export const teamTasks = [defineJobTask(sendInvitationMailJob, sendInvitationMail)];
