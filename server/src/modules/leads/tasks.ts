import { defineScheduledTask } from '../../jobs/define-job.ts';
import { sendFollowUpReminders } from './send-follow-up-reminders.ts';

export const leadTasks = [
  defineScheduledTask('send_follow_up_reminders', '* * * * *', sendFollowUpReminders),
];
