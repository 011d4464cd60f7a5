import type { User } from '../../db/schema/accounts.ts';
import type { TeamInvitation } from '../../db/schema/teams.ts';
import type { InvitationBlockReason } from '../../domain/team.ts';
import { ApiError } from '../../errors.ts';
import { getMember, type TeamWithMembers } from './team-queries.ts';

const BLOCK_MESSAGES: Record<InvitationBlockReason, string> = {
  team_dissolved: 'The team was dissolved',
  invitation_revoked: 'The invitation was revoked',
  already_in_team: 'The partner already belongs to a team',
  kyc_required: 'kycState must be approved to create or join a team',
  owner_share_too_small: "The owner's splitPercent is below the invitation's splitPercent",
};

export function createBlockError(reason: InvitationBlockReason): ApiError {
  return new ApiError(reason === 'kyc_required' ? 403 : 409, reason, BLOCK_MESSAGES[reason]);
}

/** Why `invitee` cannot accept `invitation` now, or null. */
export function findBlockReason(
  invitation: TeamInvitation,
  team: TeamWithMembers,
  invitee: User & { hasTeam: boolean },
): InvitationBlockReason | null {
  if (team.dissolvedAt) return 'team_dissolved';
  if (invitation.state === 'revoked') return 'invitation_revoked';
  if (invitee.hasTeam) return 'already_in_team';
  if (invitee.kycState !== 'approved') return 'kyc_required';
  const ownerPercent = getMember(team, team.ownerId).splitPercent;
  return ownerPercent < invitation.splitPercent ? 'owner_share_too_small' : null;
}
