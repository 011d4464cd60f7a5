import type { ReceivedInvitation, Team, TeamInvitation, TeamMember } from '@/store/api/team';
import { createPage, mockApi } from '../support/mock-api';

const CREATED_AT = '2027-01-11T14:41:00.000Z';

function createMember(userId: string, name: string, splitPercent: number): TeamMember {
  const email = `${userId}@example.com`;
  return {
    teamId: 'team-1',
    userId,
    name,
    email,
    splitPercent,
    state: 'active',
    joinedAt: CREATED_AT,
  };
}

export const INVITATION: TeamInvitation = {
  id: 'invitation-1',
  teamId: 'team-1',
  email: 'paola@example.com',
  splitPercent: 15,
  state: 'invited',
  createdAt: CREATED_AT,
};

/** `user-1`, the signed-in partner by default, owns it. */
export const TEAM: Team = {
  id: 'team-1',
  name: 'Hotel Coral desk',
  ownerId: 'user-1',
  createdAt: CREATED_AT,
  members: [createMember('user-1', 'Valeria Ríos', 70), createMember('user-2', 'Diego Mena', 30)],
  invitations: [INVITATION],
};

export const RECEIVED_INVITATION: ReceivedInvitation = {
  ...INVITATION,
  teamName: 'Marina Sur',
  ownerName: 'Mateo Pech',
  blockReason: null,
  resultingSplits: [
    { userId: 'user-3', name: 'Mateo Pech', splitPercent: 85 },
    { userId: 'user-1', name: 'Valeria Ríos', splitPercent: 15 },
  ],
};

export function mockTeam(team: Team | null, receivedInvitations: ReceivedInvitation[] = []): void {
  mockApi.onGet('/team').reply(team ? 200 : 404, team ?? { code: 'not_found' });
  mockApi.onGet('/team/invitations').reply(200, createPage(receivedInvitations));
  mockApi.onGet('/team/week').reply(200, {
    periodStart: '2027-01-11',
    periodEnd: '2027-01-17',
    saleCount: 2,
    commissionMxn: 60_000,
    members: [
      {
        userId: 'user-2',
        name: 'Diego Mena',
        saleCount: 2,
        commissionMxn: 60_000,
        shareMxn: 18_000,
      },
    ],
  });
}
