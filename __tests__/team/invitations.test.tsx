import { fireEvent, screen } from '@testing-library/react-native';
import { TeamInvitationScreen } from '@/app/team/team-invitation-screen';
import { TeamInviteScreen } from '@/app/team/team-invite-screen';
import type { ReceivedInvitation } from '@/store/api/team';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen } from '../support/render';
import { INVITATION, mockTeam, RECEIVED_INVITATION, TEAM } from './fixtures';

describe('inviting', () => {
  async function fillOffer(percent: string) {
    mockTeam(TEAM);
    await renderScreen(TeamInviteScreen);
    fireEvent.changeText(await screen.findByLabelText('Email'), 'mateo@example.com');
    fireEvent.changeText(screen.getByLabelText('Percentage for Invitee'), percent);
  }

  it("previews the owner's reduced share", async () => {
    await fillOffer('15');
    expect(await screen.findByText('$165 of each $300')).toBeOnTheScreen();
  });

  it('sends the address and the percentage', async () => {
    mockApi.onPost('/team/invitations').reply(201, INVITATION);
    await fillOffer('15');
    await pressControl('Send invitation');
    await screen.findByText('Invitation sent');
    expect(getRequestBodies('post', '/team/invitations')).toEqual([
      { email: 'mateo@example.com', splitPercent: 15 },
    ]);
  });

  it("refuses an offer above the owner's percentage", async () => {
    await fillOffer('71');
    await pressControl('Send invitation');
    expect(
      await screen.findByText('You can’t offer more than your own percentage.'),
    ).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });

  it("shows the server's refusal of the address", async () => {
    const fieldErrors = [{ path: 'email', code: 'already_member' }];
    mockApi.onPost('/team/invitations').reply(422, { code: 'validation_failed', fieldErrors });
    await fillOffer('15');
    await pressControl('Send invitation');
    expect(await screen.findByText('This person is already in your team.')).toBeOnTheScreen();
  });
});

describe('a received invitation', () => {
  async function renderInvitation(overrides: Partial<ReceivedInvitation> = {}) {
    mockTeam(null, [{ ...RECEIVED_INVITATION, ...overrides }]);
    await renderScreen(TeamInvitationScreen, { params: { invitationId: INVITATION.id } });
    await screen.findByText('Marina Sur');
  }

  it('states that every sale is pooled, with the share in pesos', async () => {
    await renderInvitation();
    expect(
      screen.getByText(/Every team sale is pooled, yours too. Of a \$300 commission you get \$45/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Accept and join', 'accept', 'You joined Marina Sur'],
    ['Decline', 'decline', 'Invitation declined'],
  ])('closes after "%s"', async (label, action, confirmation) => {
    mockApi.onPost(`/team/invitations/invitation-1/${action}`).reply(200, TEAM);
    await renderInvitation();
    mockTeam(TEAM);
    await pressControl(label);
    await screen.findByText(confirmation);
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  it.each([
    ['already_in_team', /already in a team/],
    ['kyc_required', /Verify your identity to create/],
    ['owner_share_too_small', /share is now too small/],
  ] as const)('names %s and cannot be accepted', async (blockReason, expectedMessage) => {
    await renderInvitation({ blockReason });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept and join' })).toBeDisabled();
  });

  it('says that it was revoked', async () => {
    await renderInvitation({ state: 'revoked', blockReason: 'invitation_revoked' });
    expect(screen.getByText(/This invitation was revoked/)).toBeOnTheScreen();
  });
});
