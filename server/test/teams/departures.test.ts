import { describe, expect, it } from 'vitest';
import { createTestPartner } from '../support/factories.ts';
import { addTestMember, createTestTeam, getTestSplits } from '../support/team-factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('leaving and removing', () => {
  it.each(['member', 'owner'] as const)(
    "returns the member's percentage to the owner when the %s ends the membership",
    async (role) => {
      const team = await createTestTeam(server);
      await team[role].api.delete(`/team/members/${team.member.id}`);
      expect(await getTestSplits(team.owner)).toEqual({ [team.owner.id]: 100 });
    },
  );

  it('publishes team.updated to a removed member', async () => {
    const { teamId, owner, member } = await createTestTeam(server);
    const { events } = await connectTestSocket(server, member.sessionToken);
    await owner.api.delete(`/team/members/${member.id}`);
    await expect.poll(() => events).toContainEqual({ type: 'team.updated', id: teamId });
  });

  it('tells a removed member what they keep', async () => {
    const { owner, member } = await createTestTeam(server);
    await owner.api.delete(`/team/members/${member.id}`);
    await server.runJobs();
    expect(server.pushes).toContainEqual({
      userId: member.id,
      title: 'You are no longer in Hotel Coral desk',
      body: 'You keep your share of earlier sales. New sales are 100% yours.',
    });
  });

  it('returns the percentage once when a departure and a removal are concurrent', async () => {
    const { owner, member } = await createTestTeam(server);
    const thirdMember = await createTestPartner(server);
    await addTestMember(owner, thirdMember, 40);
    await Promise.all([owner, member].map(({ api }) => api.delete(`/team/members/${member.id}`)));
    expect(await getTestSplits(owner)).toEqual({ [owner.id]: 60, [thirdMember.id]: 40 });
  });

  it('lets a former member be invited again', async () => {
    const { owner, member } = await createTestTeam(server);
    await member.api.delete(`/team/members/${member.id}`);
    await addTestMember(owner, member, 45);
    expect(await getTestSplits(owner)).toEqual({ [owner.id]: 55, [member.id]: 45 });
  });

  it("answers 404 for another team's member", async () => {
    const { owner } = await createTestTeam(server);
    const otherTeam = await createTestTeam(server);
    expect((await owner.api.delete(`/team/members/${otherTeam.member.id}`)).status).toBe(404);
  });

  it('refuses an owner who leaves while the team has members', async () => {
    const { owner } = await createTestTeam(server);
    const response = await owner.api.delete(`/team/members/${owner.id}`);
    expect([response.status, response.body.code]).toEqual([409, 'owner_has_members']);
  });

  it('dissolves the team when its only member leaves', async () => {
    const owner = await createTestPartner(server);
    await owner.api.post('/team').send({ name: 'Coral desk' });
    await owner.api.delete(`/team/members/${owner.id}`).expect(204);
    expect((await owner.api.get('/team')).status).toBe(404);
  });
});

describe('transferring ownership', () => {
  it('changes the owner and no percentage', async () => {
    const { owner, member } = await createTestTeam(server);
    const response = await owner.api.put('/team/owner').send({ userId: member.id });
    expect(response.body).toMatchObject({
      ownerId: member.id,
      members: [
        { userId: member.id, splitPercent: 30 },
        { userId: owner.id, splitPercent: 70 },
      ],
    });
  });

  it('lets the former owner leave', async () => {
    const { owner, member } = await createTestTeam(server);
    await owner.api.put('/team/owner').send({ userId: member.id });
    await owner.api.delete(`/team/members/${owner.id}`);
    expect(await getTestSplits(member)).toEqual({ [member.id]: 100 });
  });

  it('answers 404 for a partner outside the team', async () => {
    const { owner } = await createTestTeam(server);
    const otherPartner = await createTestPartner(server);
    expect((await owner.api.put('/team/owner').send({ userId: otherPartner.id })).status).toBe(404);
  });
});

describe('dissolving', () => {
  it.each(['owner', 'member'] as const)('leaves the %s without a team', async (role) => {
    const team = await createTestTeam(server);
    await team.owner.api.delete('/team');
    const response = await team[role].api.get('/me');
    expect(response.body).toMatchObject({ teamId: null, teammatePercents: [] });
  });

  it('tells the members', async () => {
    const { owner, member } = await createTestTeam(server);
    await owner.api.delete('/team');
    await server.runJobs();
    expect(server.pushes).toContainEqual(
      expect.objectContaining({
        userId: member.id,
        title: 'Valeria Ríos dissolved Hotel Coral desk',
      }),
    );
  });
});
