import { defineJobTask } from '../../jobs/define-job.ts';
import { sendClabeMailJob } from './jobs.ts';
import { sendClabeMail } from './send-clabe-mail.ts';

export const payoutProfileTasks = [defineJobTask(sendClabeMailJob, sendClabeMail)];
