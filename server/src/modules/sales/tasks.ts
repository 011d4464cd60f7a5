import type { Task } from '../../jobs/define-job.ts';

export const saleTasks: Task[] = [];
