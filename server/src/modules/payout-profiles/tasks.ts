import type { Task } from '../../jobs/define-job.ts';

export const payoutProfileTasks: Task[] = [];
