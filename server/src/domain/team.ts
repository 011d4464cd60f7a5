import { createLineParser } from './input.ts';

/** Counts the owner and pending invitations too. */
export const MAX_TEAM_SIZE = 50;
export const MAX_TEAM_NAME_LENGTH = 60;

/** The commission on which mail and screens illustrate a split. */
export const EXAMPLE_COMMISSION_MXN = 30_000;

export const INVITATION_STATES = ['invited', 'accepted', 'declined', 'revoked'] as const;

/** Why an invitation cannot be accepted now. Each is also the error code of the refusal. */
export const INVITATION_BLOCK_REASONS = [
  'team_dissolved',
  'invitation_revoked',
  'already_in_team',
  'kyc_required',
  'owner_share_too_small',
] as const;
export type InvitationBlockReason = (typeof INVITATION_BLOCK_REASONS)[number];

export const TEAM_CHANGE_TYPES = [
  'created',
  'renamed',
  'splits_changed',
  'member_joined',
  'member_left',
  'member_removed',
  'ownership_transferred',
  'dissolved',
] as const;
export type TeamChangeType = (typeof TEAM_CHANGE_TYPES)[number];

/** `fromPercent` is null for a partner who joined, and `toPercent` for one who departed. */
export interface SplitChange {
  userId: string;
  fromPercent: number | null;
  toPercent: number | null;
}

export const parseTeamName = createLineParser(MAX_TEAM_NAME_LENGTH);
