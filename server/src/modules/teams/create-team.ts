import { getOnlyRow } from '../../db/query-helpers.ts';
import type { User } from '../../db/schema/accounts.ts';
import { teams } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTeam } from './get-team.ts';
import { createBlockError } from './invitation-blocks.ts';
import { lockMembership } from './lock-membership.ts';
import { insertMember } from './membership.ts';
import { recordTeamChange } from './record-team-change.ts';

/** `owner` starts as the only member, at 100%. */
export async function createTeam({ db, clock }: Dependencies, owner: User, name: string) {
  if (owner.kycState !== 'approved') throw createBlockError('kyc_required');
  const now = clock.getTime();
  return db.transaction(async (tx) => {
    await lockMembership(tx, owner.id);
    const team = getOnlyRow(
      await tx.insert(teams).values({ name, ownerId: owner.id, createdAt: now }).returning(),
    );
    await insertMember(tx, { teamId: team.id, userId: owner.id, splitPercent: 100, joinedAt: now });
    await recordTeamChange(tx, {
      type: 'created',
      team: { ...team, members: [] },
      actorId: owner.id,
      now,
    });
    return getTeam(tx, owner.id);
  });
}
