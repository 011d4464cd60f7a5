import { accountTasks } from '../modules/accounts/tasks.ts';
import { leadTasks } from '../modules/leads/tasks.ts';
import { notificationTasks } from '../modules/notifications/tasks.ts';
import { operatorTasks } from '../modules/operators/tasks.ts';
import { payoutProfileTasks } from '../modules/payout-profiles/tasks.ts';
import { payoutTasks } from '../modules/payouts/tasks.ts';
import { saleTasks } from '../modules/sales/tasks.ts';
import { teamTasks } from '../modules/teams/tasks.ts';
import { defineScheduledTask, type Task } from './define-job.ts';
import { unlockAbandonedJobs } from './unlock-abandoned-jobs.ts';

export const tasks: Task[] = [
  ...accountTasks,
  ...leadTasks,
  ...notificationTasks,
  ...operatorTasks,
  ...payoutProfileTasks,
  ...payoutTasks,
  ...saleTasks,
  ...teamTasks,
  defineScheduledTask('unlock_abandoned_jobs', '*/5 * * * *', unlockAbandonedJobs),
];
