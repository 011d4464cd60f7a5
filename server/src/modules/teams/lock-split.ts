import type { Database } from '../../db/connection.ts';
import type { Split } from '../../domain/split.ts';
import { lockTeamOfMember } from './lock-team.ts';

export function createSoloSplit(sellerId: string) {
  return { teamId: null, splits: [{ userId: sellerId, splitPercent: 100 }] };
}

/** The split for a new sale by `sellerId`. Changes to that team wait until `tx` ends. */
export async function lockSplit(
  tx: Database,
  sellerId: string,
): Promise<{ teamId: string | null; splits: Split[] }> {
  const team = await lockTeamOfMember(tx, sellerId, 'share');
  if (!team) return createSoloSplit(sellerId);
  const splits = team.members.map(({ userId, splitPercent }) => ({ userId, splitPercent }));
  return { teamId: team.id, splits };
}
