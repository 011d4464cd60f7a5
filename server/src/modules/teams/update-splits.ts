import { eq } from 'drizzle-orm';
import { teamMembers } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { type Split, sumSplitPercents } from '../../domain/split.ts';
import { createValidationError } from '../../errors.ts';
import { getTeam } from './get-team.ts';
import { lockOwnedTeam } from './lock-team.ts';
import { recordTeamChange } from './record-team-change.ts';
import { getMember, type TeamWithMembers } from './team-queries.ts';

function assertCompleteSplits(team: TeamWithMembers, splits: Split[]): void {
  const totalPercent = sumSplitPercents(splits);
  if (totalPercent !== 100) {
    throw createValidationError({
      path: 'splits',
      code: 'splits_must_total_100',
      message: `splitPercent values must total 100, received ${totalPercent}`,
    });
  }
  const splitUserIds = new Set(splits.map((split) => split.userId));
  const hasEveryMember = team.members.every((member) => splitUserIds.has(member.userId));
  if (!hasEveryMember || splits.length !== team.members.length) {
    throw createValidationError({
      path: 'splits',
      code: 'members_mismatch',
      message: 'must list each active member exactly once',
    });
  }
}

/** Applies to sales created afterwards; existing shares do not change. */
export function updateSplits({ db, clock }: Dependencies, ownerId: string, splits: Split[]) {
  return db.transaction(async (tx) => {
    const team = await lockOwnedTeam(tx, ownerId);
    assertCompleteSplits(team, splits);
    const changedSplits = splits.filter(
      (split) => split.splitPercent !== getMember(team, split.userId).splitPercent,
    );
    for (const { userId, splitPercent } of changedSplits) {
      await tx.update(teamMembers).set({ splitPercent }).where(eq(teamMembers.userId, userId));
    }
    if (changedSplits.length > 0) {
      const now = clock.getTime();
      await recordTeamChange(tx, { type: 'splits_changed', team, actorId: ownerId, now });
    }
    return getTeam(tx, ownerId);
  });
}
