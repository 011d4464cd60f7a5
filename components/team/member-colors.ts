import { badgeColors } from '@/constants/theme';

const MEMBER_COLORS = [
  { fill: badgeColors.blue, tone: 'primary' },
  { fill: badgeColors.green, tone: 'success' },
  { fill: badgeColors.orange, tone: 'warning' },
  { fill: badgeColors.pink, tone: 'danger' },
] as const;

/** Pairs a member's segment of the split bar with the tone of their avatar. */
export function getMemberColors(index: number) {
  return MEMBER_COLORS[index % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}
