import { eq } from 'drizzle-orm';
import { teams } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTeam } from './get-team.ts';
import { lockOwnedTeam } from './lock-team.ts';
import { recordTeamChange } from './record-team-change.ts';

export function renameTeam({ db, clock }: Dependencies, ownerId: string, name: string) {
  return db.transaction(async (tx) => {
    const team = await lockOwnedTeam(tx, ownerId);
    if (name !== team.name) {
      await tx.update(teams).set({ name }).where(eq(teams.id, team.id));
      await recordTeamChange(tx, {
        type: 'renamed',
        team: { ...team, name },
        actorId: ownerId,
        now: clock.getTime(),
      });
    }
    return getTeam(tx, ownerId);
  });
}
