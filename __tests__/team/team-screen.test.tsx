import { screen, userEvent, within } from '@testing-library/react-native';
import { TeamHistoryScreen } from '@/app/team/team-history-screen';
import { TeamScreen } from '@/app/team/team-screen';
import { createPage, getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen } from '../support/render';
import { mockTeam, RECEIVED_INVITATION, TEAM } from './fixtures';

const getDeletedUrls = () => mockApi.history.delete.map((request) => request.url);

async function confirmSheet(title: string, confirmLabel: string) {
  const sheet = within(await screen.findByLabelText(title));
  await userEvent.press(sheet.getByRole('button', { name: confirmLabel }));
}

describe('without a team', () => {
  it('offers to create one', async () => {
    mockTeam(null);
    await renderScreen(TeamScreen, { routeNames: ['TeamName'] });
    await pressControl('Create team');
    expect(getCurrentRoute()?.name).toBe('TeamName');
  });

  it('sends an unverified partner to verification instead', async () => {
    mockTeam(null);
    await renderScreen(TeamScreen, { me: { kycState: 'none' }, routeNames: ['Identity'] });
    await pressControl('View my verification');
    expect(getCurrentRoute()?.name).toBe('Identity');
  });

  it('opens a received invitation', async () => {
    mockTeam(null, [RECEIVED_INVITATION]);
    await renderScreen(TeamScreen, { routeNames: ['TeamInvitation'] });
    await pressControl(/Mateo Pech offers you 15%/);
    expect(getCurrentRoute()?.params).toEqual({ invitationId: 'invitation-1' });
  });

  it('does not show a failure as having no team', async () => {
    mockApi.onGet('/team').reply(500);
    await renderScreen(TeamScreen);
    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByRole('button', { name: 'Create team' })).not.toBeOnTheScreen();
  });
});

describe('as the owner', () => {
  async function renderOwnerScreen() {
    mockTeam(TEAM);
    await renderScreen(TeamScreen);
    await screen.findByText('Team commission');
  }

  it('shows what each member sold this week', async () => {
    await renderOwnerScreen();
    expect(screen.getByText('2 sales · brought in $600')).toBeOnTheScreen();
  });

  it('removes a member after stating where their percentage goes', async () => {
    mockApi.onDelete().reply(204);
    await renderOwnerScreen();
    await pressControl(/Diego Mena/);
    await pressControl('Remove from team');
    await screen.findByText(/Their 30% returns to you/);
    await confirmSheet('Remove Diego Mena?', 'Remove from team');
    await screen.findByText('Diego Mena is no longer in the team');
    expect(getDeletedUrls()).toEqual(['/team/members/user-2']);
  });

  it('transfers ownership to the chosen member', async () => {
    mockApi.onPut('/team/owner').reply(200, TEAM);
    await renderOwnerScreen();
    await pressControl('Transfer ownership');
    await pressControl(/user-2@example.com/);
    await confirmSheet('Make Diego Mena the owner?', 'Transfer ownership');
    await screen.findByText('Diego Mena now owns the team');
    expect(getRequestBodies('put', '/team/owner')).toEqual([{ userId: 'user-2' }]);
  });

  it('shows a failed dissolution in its sheet', async () => {
    mockApi.onDelete('/team').networkError();
    await renderOwnerScreen();
    await pressControl('Dissolve team');
    await confirmSheet('Dissolve Hotel Coral desk?', 'Dissolve team');
    expect(await screen.findByText('Can’t connect, try again')).toBeOnTheScreen();
  });

  it('resends an invitation', async () => {
    mockApi.onPost('/team/invitations/invitation-1/resend').reply(204);
    await renderOwnerScreen();
    await pressControl(/paola@example.com/);
    await pressControl('Resend invitation');
    expect(await screen.findByText('Invitation sent again')).toBeOnTheScreen();
  });

  it('revokes an invitation after confirmation', async () => {
    mockApi.onDelete().reply(204);
    await renderOwnerScreen();
    await pressControl(/paola@example.com/);
    await pressControl('Revoke invitation');
    await confirmSheet('Revoke the invitation?', 'Revoke invitation');
    await screen.findByText('Invitation revoked');
    expect(getDeletedUrls()).toEqual(['/team/invitations/invitation-1']);
  });
});

describe('as a member', () => {
  async function renderMemberScreen() {
    mockTeam({ ...TEAM, invitations: [] });
    await renderScreen(TeamScreen, { me: { id: 'user-2' } });
    await screen.findByText('Diego (you)');
  }

  it("offers none of the owner's actions", async () => {
    await renderMemberScreen();
    expect(
      screen.queryByRole('button', { name: /Edit splits|Invite|Dissolve|Rename/ }),
    ).not.toBeOnTheScreen();
  });

  it('returns to the introduction after leaving', async () => {
    mockApi.onDelete('/team/members/user-2').reply(204);
    await renderMemberScreen();
    await pressControl('Leave team');
    mockTeam(null);
    await confirmSheet('Leave Hotel Coral desk?', 'Leave team');
    await screen.findByText('You left the team');
    expect(await screen.findByRole('button', { name: 'Create team' })).toBeOnTheScreen();
  });

  it('reads the former and new percentage in the history', async () => {
    const change = {
      id: '1',
      type: 'splits_changed',
      actorName: 'Valeria Ríos',
      subjectName: 'Valeria Ríos',
      teamName: TEAM.name,
      splitChanges: [{ userId: 'user-2', name: 'Diego Mena', fromPercent: 30, toPercent: 40 }],
      createdAt: TEAM.createdAt,
    };
    mockApi.onGet('/team/changes').reply(200, createPage([change]));
    await renderScreen(TeamHistoryScreen, { me: { id: 'user-2', teamId: TEAM.id } });
    expect(await screen.findByText('30% → 40%')).toBeOnTheScreen();
  });
});
