import { describe, expect, it } from 'vitest';
import { createTestPartner } from '../support/factories.ts';
import {
  createTestTeam,
  getTestSplits,
  inviteTestPartner,
  putTestSplits,
} from '../support/team-factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('creating and renaming', () => {
  it('answers 404 for a partner without a team', async () => {
    const partner = await createTestPartner(server);
    expect((await partner.api.get('/team')).status).toBe(404);
  });

  it('makes the creator the owner and only member, at 100%', async () => {
    const partner = await createTestPartner(server);
    const response = await partner.api.post('/team').send({ name: '  Coral \n desk ' });
    expect(response.body).toMatchObject({
      name: 'Coral desk',
      ownerId: partner.id,
      members: [{ userId: partner.id, splitPercent: 100, state: 'active' }],
    });
  });

  it('requires an approved identity', async () => {
    const partner = await createTestPartner(server, { kycState: 'pending' });
    const response = await partner.api.post('/team').send({ name: 'Coral desk' });
    expect([response.status, response.body.code]).toEqual([403, 'kyc_required']);
  });

  it('creates one team from two concurrent requests', async () => {
    const partner = await createTestPartner(server);
    const responses = await Promise.all(
      ['First', 'Second'].map((name) => partner.api.post('/team').send({ name })),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it.each([' ', 'a'.repeat(61)])('refuses the name %j', async (name) => {
    const partner = await createTestPartner(server);
    expect((await partner.api.post('/team').send({ name })).status).toBe(422);
  });

  it('shows a new name to the members', async () => {
    const { owner, member } = await createTestTeam(server);
    await owner.api.patch('/team').send({ name: 'Lobby' });
    expect((await member.api.get('/team')).body.name).toBe('Lobby');
  });
});

describe('splits', () => {
  it('saves percentages that total 100, zero included', async () => {
    const { owner, member } = await createTestTeam(server);
    await putTestSplits(owner, { [owner.id]: 0, [member.id]: 100 });
    expect(await getTestSplits(member)).toEqual({ [owner.id]: 0, [member.id]: 100 });
  });

  it('refuses 60/30 with "must total 100" (acceptance check 4)', async () => {
    const { owner, member } = await createTestTeam(server);
    const response = await putTestSplits(owner, { [owner.id]: 60, [member.id]: 30 });
    expect(response.status).toBe(422);
    expect(response.body.message).toContain('must total 100');
    expect(await getTestSplits(owner)).toEqual({ [owner.id]: 70, [member.id]: 30 });
  });

  it.each([
    [70, 31],
    [110, -10],
    [69.5, 30.5],
  ])('refuses %d/%d', async (ownerPercent, memberPercent) => {
    const { owner, member } = await createTestTeam(server);
    const response = await putTestSplits(owner, {
      [owner.id]: ownerPercent,
      [member.id]: memberPercent,
    });
    expect(response.status).toBe(422);
  });

  it('refuses splits that omit a member', async () => {
    const { owner } = await createTestTeam(server);
    const response = await putTestSplits(owner, { [owner.id]: 100 });
    expect(response.body.fieldErrors).toMatchObject([{ code: 'members_mismatch' }]);
  });

  it('refuses splits that include a partner outside the team', async () => {
    const { owner, member } = await createTestTeam(server);
    const otherPartner = await createTestPartner(server);
    const response = await putTestSplits(owner, {
      [owner.id]: 50,
      [member.id]: 30,
      [otherPartner.id]: 20,
    });
    expect(response.body.fieldErrors).toMatchObject([{ code: 'members_mismatch' }]);
  });

  it('refuses splits that repeat a member', async () => {
    const { owner, member } = await createTestTeam(server);
    const splits = [
      { userId: owner.id, splitPercent: 40 },
      { userId: owner.id, splitPercent: 30 },
      { userId: member.id, splitPercent: 30 },
    ];
    const response = await owner.api.put('/team/splits').send({ splits });
    expect(response.body.fieldErrors).toMatchObject([{ code: 'members_mismatch' }]);
  });

  it('tells a member their former and new percentage', async () => {
    const { owner, member } = await createTestTeam(server);
    await putTestSplits(owner, { [owner.id]: 60, [member.id]: 40 });
    await server.runJobs();
    expect(server.pushes).toContainEqual({
      userId: member.id,
      title: 'The splits of Hotel Coral desk changed',
      body: 'Your share goes from 30% to 40% on new sales.',
    });
  });

  it.each(['owner', 'member'] as const)('publishes team.updated to the %s', async (role) => {
    const team = await createTestTeam(server);
    const { events } = await connectTestSocket(server, team[role].sessionToken);
    await putTestSplits(team.owner, { [team.owner.id]: 60, [team.member.id]: 40 });
    await expect.poll(() => events).toContainEqual({ type: 'team.updated', id: team.teamId });
  });
});

describe('history', () => {
  it('shows a member who changed which percentages', async () => {
    const { owner, member } = await createTestTeam(server);
    await putTestSplits(owner, { [owner.id]: 60, [member.id]: 40 });
    const [latestChange] = (await member.api.get('/team/changes')).body.items;
    expect(latestChange).toMatchObject({
      type: 'splits_changed',
      actorName: 'Valeria Ríos',
      splitChanges: expect.arrayContaining([
        { userId: owner.id, name: 'Valeria Ríos', fromPercent: 70, toPercent: 60 },
        { userId: member.id, name: 'Diego Mena', fromPercent: 30, toPercent: 40 },
      ]),
    });
  });

  it('records nothing for a save that changes no percentage', async () => {
    const { owner, member } = await createTestTeam(server);
    await putTestSplits(owner, { [owner.id]: 70, [member.id]: 30 });
    const response = await member.api.get('/team/changes');
    expect(response.body.items).toMatchObject([{ type: 'member_joined' }, { type: 'created' }]);
  });

  it('continues from a cursor', async () => {
    const { member } = await createTestTeam(server);
    const { nextCursor } = (await member.api.get('/team/changes?limit=1')).body;
    const response = await member.api.get('/team/changes').query({ cursor: nextCursor });
    expect(response.body).toMatchObject({ items: [{ type: 'created' }], nextCursor: null });
  });
});

describe('permissions', () => {
  it.each([
    ['patch', '/team'],
    ['delete', '/team'],
    ['put', '/team/splits'],
    ['put', '/team/owner'],
    ['get', '/team/week'],
    ['post', '/team/invitations'],
    ['post', '/team/invitations/:invitationId/resend'],
    ['delete', '/team/invitations/:invitationId'],
    ['delete', '/team/members/:ownerId'],
  ] as const)('refuses %s %s for a member', async (method, pathPattern) => {
    const { owner, member } = await createTestTeam(server);
    const invitationId = await inviteTestPartner(owner, 'paola@example.com', 15);
    const path = pathPattern.replace(':invitationId', invitationId).replace(':ownerId', owner.id);
    const response = await member.api[method](path).send({
      name: 'Lobby',
      splits: [],
      userId: member.id,
      email: 'mateo@example.com',
      splitPercent: 5,
    });
    expect([response.status, response.body.code]).toEqual([403, 'not_team_owner']);
  });

  it('hides pending invitations from a member', async () => {
    const { owner, member } = await createTestTeam(server);
    await inviteTestPartner(owner, 'paola@example.com', 15);
    expect((await member.api.get('/team')).body.invitations).toEqual([]);
  });
});
