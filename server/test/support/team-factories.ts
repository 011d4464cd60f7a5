import { createTestPartner, type TestPartner } from './factories.ts';
import type { TestServer } from './test-server.ts';

/** Returns the invitation's id. */
export async function inviteTestPartner(
  owner: TestPartner,
  email: string,
  splitPercent: number,
): Promise<string> {
  const response = await owner.api
    .post('/team/invitations')
    .send({ email, splitPercent })
    .expect(201);
  return response.body.id;
}

export async function addTestMember(owner: TestPartner, member: TestPartner, splitPercent: number) {
  const invitationId = await inviteTestPartner(owner, member.email, splitPercent);
  await member.api.post(`/team/invitations/${invitationId}/accept`).send({}).expect(200);
}

/** "Hotel Coral desk": owner Valeria Ríos at 70% and member Diego Mena at 30%. */
export async function createTestTeam(server: TestServer) {
  const owner = await createTestPartner(server);
  const member = await createTestPartner(server, { name: 'Diego Mena' });
  const response = await owner.api.post('/team').send({ name: 'Hotel Coral desk' }).expect(201);
  await addTestMember(owner, member, 30);
  const teamId: string = response.body.id;
  return { teamId, owner, member };
}

/** Sends PUT /team/splits with the percentages of `percentsByUserId`. */
export function putTestSplits(caller: TestPartner, percentsByUserId: Record<string, number>) {
  const splits = Object.entries(percentsByUserId).map(([userId, splitPercent]) => ({
    userId,
    splitPercent,
  }));
  return caller.api.put('/team/splits').send({ splits });
}

/** The percentages of the team of `caller`, keyed by user id. */
export async function getTestSplits(caller: TestPartner): Promise<Record<string, number>> {
  const response = await caller.api.get('/team').expect(200);
  const members: { userId: string; splitPercent: number }[] = response.body.members;
  return Object.fromEntries(members.map((member) => [member.userId, member.splitPercent]));
}
