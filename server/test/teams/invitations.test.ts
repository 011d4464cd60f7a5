import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/domain/calendar.ts';
import { MAX_TEAM_SIZE } from '../../src/domain/team.ts';
import { createTestPartner, signInTestPartner, type TestPartner } from '../support/factories.ts';
import {
  createTestTeam,
  getTestSplits,
  inviteTestPartner,
  putTestSplits,
} from '../support/team-factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

/** The 70/30 team, with a pending offer of 15% to Paola. */
async function createInvitedTeam(inviteeOverrides: Parameters<typeof createTestPartner>[1] = {}) {
  const team = await createTestTeam(server);
  const invitee = await createTestPartner(server, { name: 'Paola Cruz', ...inviteeOverrides });
  const invitationId = await inviteTestPartner(team.owner, invitee.email, 15);
  return { ...team, invitee, invitationPath: `/team/invitations/${invitationId}` };
}
type InvitedTeam = Awaited<ReturnType<typeof createInvitedTeam>>;

const listReceived = async (partner: TestPartner) =>
  (await partner.api.get('/team/invitations')).body.items;

describe('inviting', () => {
  it('mails the pooling rule and the offer in pesos to an address without an account', async () => {
    const { owner } = await createTestTeam(server);
    await inviteTestPartner(owner, ' Paola@Example.com', 15);
    await server.runJobs();
    expect(server.inbox.getMails('paola@example.com')).toMatchObject([
      {
        subject: 'Valeria Ríos invited you to Hotel Coral desk',
        text: expect.stringContaining('pooled, yours too: of a $300 commission you get $45'),
      },
    ]);
  });

  it("mails an existing partner in that partner's language", async () => {
    const { invitee } = await createInvitedTeam({ locale: 'es' });
    await server.runJobs();
    expect(server.inbox.getMails(invitee.email)).toMatchObject([
      { subject: 'Valeria Ríos te invita a Hotel Coral desk' },
    ]);
  });

  it('shows the invitation to an account that is created later', async () => {
    const { owner } = await createTestTeam(server);
    await inviteTestPartner(owner, 'paola@example.com', 15);
    const invitee = await createTestPartner(server, { email: 'paola@example.com' });
    expect(await listReceived(invitee)).toMatchObject([{ teamName: 'Hotel Coral desk' }]);
  });

  it('shows the invitee the resulting split', async () => {
    const { invitee } = await createInvitedTeam();
    const [invitation] = await listReceived(invitee);
    expect(invitation.resultingSplits).toEqual([
      { userId: expect.any(String), name: 'Valeria Ríos', splitPercent: 55 },
      { userId: expect.any(String), name: 'Diego Mena', splitPercent: 30 },
      { userId: invitee.id, name: 'Paola Cruz', splitPercent: 15 },
    ]);
  });

  it('changes no percentage before acceptance', async () => {
    const { owner, member } = await createInvitedTeam();
    expect(await getTestSplits(owner)).toEqual({ [owner.id]: 70, [member.id]: 30 });
  });

  it.each([
    ['already_member', ({ member }: InvitedTeam) => ({ email: member.email, splitPercent: 5 })],
    ['already_invited', ({ invitee }: InvitedTeam) => ({ email: invitee.email, splitPercent: 5 })],
    ['exceeds_owner_share', () => ({ email: 'mateo@example.com', splitPercent: 71 })],
  ])('refuses an offer with %s', async (code, buildOffer) => {
    const team = await createInvitedTeam();
    const response = await team.owner.api.post('/team/invitations').send(buildOffer(team));
    expect(response.body.fieldErrors).toMatchObject([{ code }]);
  });

  it('counts pending invitations towards the 50 members', async () => {
    const { owner } = await createTestTeam(server);
    for (let index = 2; index < MAX_TEAM_SIZE; index++) {
      await inviteTestPartner(owner, `invitee-${index}@example.com`, 1);
    }
    const offer = { email: 'mateo@example.com', splitPercent: 1 };
    const response = await owner.api.post('/team/invitations').send(offer);
    expect([response.status, response.body.code]).toEqual([422, 'team_full']);
  });
});

describe('resending and revoking', () => {
  it('mails the invitation again', async () => {
    const { owner, invitee, invitationPath } = await createInvitedTeam();
    await server.runJobs();
    await owner.api.post(`${invitationPath}/resend`);
    await server.runJobs();
    expect(server.inbox.getMails(invitee.email)).toHaveLength(2);
  });

  it('refuses the fourth resend of a day', async () => {
    const { owner, invitationPath } = await createInvitedTeam();
    for (let index = 0; index < 3; index++)
      await owner.api.post(`${invitationPath}/resend`).expect(204);
    expect((await owner.api.post(`${invitationPath}/resend`)).status).toBe(429);
  });

  it('does not mail an invitation that was revoked before its job ran', async () => {
    const { owner, invitee, invitationPath } = await createInvitedTeam();
    await owner.api.delete(invitationPath);
    await server.runJobs();
    expect(server.inbox.getMails(invitee.email)).toEqual([]);
  });

  it('publishes team.updated to the invitee of a revoked invitation', async () => {
    const { teamId, owner, invitee, invitationPath } = await createInvitedTeam();
    const { events } = await connectTestSocket(server, invitee.sessionToken);
    await owner.api.delete(invitationPath);
    await expect.poll(() => events).toContainEqual({ type: 'team.updated', id: teamId });
  });

  it('stops listing a revoked invitation after a week', async () => {
    const { owner, invitee, invitationPath } = await createInvitedTeam();
    await owner.api.delete(invitationPath);
    server.clock.advance(7 * DAY_MS);
    expect(await listReceived(await signInTestPartner(server, invitee))).toEqual([]);
  });

  it('does not accept a new offer through the id of the revoked one', async () => {
    const { owner, invitee, invitationPath } = await createInvitedTeam();
    await owner.api.delete(invitationPath);
    await inviteTestPartner(owner, invitee.email, 5);
    expect((await invitee.api.post(`${invitationPath}/accept`)).status).toBe(404);
  });

  it("answers 404 to another team's owner", async () => {
    const { invitationPath } = await createInvitedTeam();
    const otherTeam = await createTestTeam(server);
    expect((await otherTeam.owner.api.delete(invitationPath)).status).toBe(404);
  });
});

describe('answering', () => {
  it("takes the offer out of the owner's percentage once, also when repeated", async () => {
    const { owner, member, invitee, invitationPath } = await createInvitedTeam();
    await Promise.all([1, 2].map(() => invitee.api.post(`${invitationPath}/accept`).expect(200)));
    expect(await getTestSplits(owner)).toEqual({
      [owner.id]: 55,
      [member.id]: 30,
      [invitee.id]: 15,
    });
  });

  it("admits one of two concurrent invitees when the owner's percentage covers only one", async () => {
    const { owner, invitee, invitationPath } = await createInvitedTeam();
    const secondInvitee = await createTestPartner(server);
    const secondId = await inviteTestPartner(owner, secondInvitee.email, 60);
    const responses = await Promise.all([
      invitee.api.post(`${invitationPath}/accept`),
      secondInvitee.api.post(`/team/invitations/${secondId}/accept`),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('joins one of two teams that are accepted concurrently', async () => {
    const { invitee, invitationPath } = await createInvitedTeam();
    const otherTeam = await createTestTeam(server);
    const otherId = await inviteTestPartner(otherTeam.owner, invitee.email, 10);
    const responses = await Promise.all([
      invitee.api.post(`${invitationPath}/accept`),
      invitee.api.post(`/team/invitations/${otherId}/accept`),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it("answers 404 for another address's invitation", async () => {
    const { invitationPath } = await createInvitedTeam();
    const otherPartner = await createTestPartner(server);
    expect((await otherPartner.api.post(`${invitationPath}/accept`)).status).toBe(404);
  });

  it('answers 404 for an unknown invitation', async () => {
    const { api } = await createTestPartner(server);
    expect((await api.post(`/team/invitations/${randomUUID()}/accept`)).status).toBe(404);
  });

  it('tells the owner of a declined invitation', async () => {
    const { owner, invitee, invitationPath } = await createInvitedTeam();
    await invitee.api.post(`${invitationPath}/decline`);
    await server.runJobs();
    expect(server.pushes).toContainEqual(
      expect.objectContaining({
        userId: owner.id,
        title: `${invitee.email} declined your invitation`,
      }),
    );
  });

  it('accepts a repeated decline, so that a lost response can be retried', async () => {
    const { invitee, invitationPath } = await createInvitedTeam();
    await invitee.api.post(`${invitationPath}/decline`);
    expect((await invitee.api.post(`${invitationPath}/decline`)).status).toBe(204);
  });

  it('refuses to accept a declined invitation', async () => {
    const { invitee, invitationPath } = await createInvitedTeam();
    await invitee.api.post(`${invitationPath}/decline`);
    expect((await invitee.api.post(`${invitationPath}/accept`)).body.code).toBe(
      'invitation_answered',
    );
  });

  it('refuses to rejoin through the same invitation after removal', async () => {
    const { owner, invitee, invitationPath } = await createInvitedTeam();
    await invitee.api.post(`${invitationPath}/accept`);
    await owner.api.delete(`/team/members/${invitee.id}`);
    expect((await invitee.api.post(`${invitationPath}/accept`)).body.code).toBe(
      'invitation_answered',
    );
  });
});

describe('an invitation that no longer fits', () => {
  async function expectBlockReason({ invitee, invitationPath }: InvitedTeam, reason: string) {
    expect(await listReceived(invitee)).toMatchObject([{ blockReason: reason }]);
    expect((await invitee.api.post(`${invitationPath}/accept`)).body.code).toBe(reason);
  }

  it('names a revocation', async () => {
    const team = await createInvitedTeam();
    await team.owner.api.delete(team.invitationPath);
    await expectBlockReason(team, 'invitation_revoked');
  });

  it('is revoked by a transfer of ownership', async () => {
    const team = await createInvitedTeam();
    await team.owner.api.put('/team/owner').send({ userId: team.member.id });
    await expectBlockReason(team, 'invitation_revoked');
  });

  it('names a dissolved team', async () => {
    const team = await createInvitedTeam();
    await team.owner.api.delete('/team');
    await expectBlockReason(team, 'team_dissolved');
  });

  it("names the invitee's other team", async () => {
    const team = await createInvitedTeam();
    await team.invitee.api.post('/team').send({ name: 'Paola Tours' });
    await expectBlockReason(team, 'already_in_team');
  });

  it('names an identity that is not approved', async () => {
    await expectBlockReason(await createInvitedTeam({ kycState: 'pending' }), 'kyc_required');
  });

  it("names an owner's percentage below the offer", async () => {
    const team = await createInvitedTeam();
    await putTestSplits(team.owner, { [team.owner.id]: 14, [team.member.id]: 86 });
    await expectBlockReason(team, 'owner_share_too_small');
  });
});
