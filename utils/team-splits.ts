import { calculatePercentage } from '@domain/commission';
import { formatMoney } from '@domain/money';
import type { Split } from '@domain/split';
import { EXAMPLE_COMMISSION_MXN } from '@domain/team';
import type { Team } from '@/store/api/team';

export interface NamedSplit extends Split {
  name: string;
}

/** The interpolation values for "$90 of each $300". */
export function formatExampleShare(splitPercent: number) {
  return {
    share: formatMoney(calculatePercentage(EXAMPLE_COMMISSION_MXN, splitPercent)),
    commission: formatMoney(EXAMPLE_COMMISSION_MXN),
  };
}

export function getMemberPercent(team: Team, userId: string): number {
  return team.members.find((member) => member.userId === userId)?.splitPercent ?? 0;
}

/** The members' splits after `offeredPercent` comes out of the owner's, which stops at 0. */
export function deductOffer(team: Team, offeredPercent: number): NamedSplit[] {
  return team.members.map((member) =>
    member.userId === team.ownerId
      ? { ...member, splitPercent: Math.max(0, member.splitPercent - offeredPercent) }
      : member,
  );
}
