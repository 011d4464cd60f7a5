import { and, eq } from 'drizzle-orm';
import { teamInvitations } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { sendInvitationMailJob } from './jobs.ts';
import { assertTeamOwner } from './lock-team.ts';
import { getTeamOfMember, matchPendingInvitations } from './team-queries.ts';

/** Per invitation. */
const RESEND_RATE_LIMIT: RateLimit = {
  name: 'invitation_resend',
  maxRequestCount: 3,
  windowMinutes: 24 * 60,
};

export async function resendInvitation(
  dependencies: Dependencies,
  ownerId: string,
  invitationId: string,
): Promise<void> {
  const { db } = dependencies;
  const team = await getTeamOfMember(db, ownerId);
  assertTeamOwner(team, ownerId);
  const matchCount = await db.$count(
    teamInvitations,
    and(matchPendingInvitations(team.id), eq(teamInvitations.id, invitationId)),
  );
  if (matchCount === 0) throw createNotFoundError('Pending invitation');
  await consumeRateLimit(dependencies, RESEND_RATE_LIMIT, invitationId);
  await enqueueJobs(db, sendInvitationMailJob, [{ invitationId }]);
}
