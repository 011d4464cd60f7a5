import { accountTasks } from '../modules/accounts/tasks.ts';
import { leadTasks } from '../modules/leads/tasks.ts';
import { notificationTasks } from '../modules/notifications/tasks.ts';
import { operatorTasks } from '../modules/operators/tasks.ts';
import { payoutProfileTasks } from '../modules/payout-profiles/tasks.ts';
import { payoutTasks } from '../modules/payouts/tasks.ts';
import { saleTasks } from '../modules/sales/tasks.ts';
import { teamTasks } from '../modules/teams/tasks.ts';
import type { Task } from './define-job.ts';

export const tasks: Task[] = [
  ...accountTasks,
  ...leadTasks,
  ...notificationTasks,
  ...operatorTasks,
  ...payoutProfileTasks,
  ...payoutTasks,
  ...saleTasks,
  ...teamTasks,
];
