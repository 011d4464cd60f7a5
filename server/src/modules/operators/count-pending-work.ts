import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { kycSubmissions } from '../../db/schema/identity.ts';
import { leads } from '../../db/schema/leads.ts';
import { listFailingJobs } from './list-failing-jobs.ts';

export async function countPendingWork(db: Database) {
  const [identityReviewCount, newLeadCount, failingJobs] = await Promise.all([
    db.$count(kycSubmissions, eq(kycSubmissions.state, 'pending')),
    db.$count(leads, eq(leads.state, 'new')),
    listFailingJobs(db),
  ]);
  const failingJobCount = failingJobs.reduce((total, { jobCount }) => total + jobCount, 0);
  return { identityReviewCount, newLeadCount, failingJobCount };
}
