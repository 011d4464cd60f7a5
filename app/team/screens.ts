import { TeamHistoryScreen } from './team-history-screen';
import { TeamInvitationScreen } from './team-invitation-screen';
import { TeamInviteScreen } from './team-invite-screen';
import { TeamNameScreen } from './team-name-screen';
import { TeamScreen } from './team-screen';
import { TeamSplitsScreen } from './team-splits-screen';

export type TeamParams = {
  Team: undefined;
  TeamName: { currentName?: string };
  TeamSplits: undefined;
  TeamInvite: undefined;
  TeamInvitation: { invitationId: string };
  TeamHistory: undefined;
};

export const teamScreens = {
  Team: TeamScreen,
  TeamName: TeamNameScreen,
  TeamSplits: TeamSplitsScreen,
  TeamInvite: TeamInviteScreen,
  TeamInvitation: TeamInvitationScreen,
  TeamHistory: TeamHistoryScreen,
};
