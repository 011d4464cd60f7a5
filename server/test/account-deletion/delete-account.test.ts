import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/db/schema/accounts.ts';
import { files } from '../../src/db/schema/files.ts';
import { notifications } from '../../src/db/schema/notifications.ts';
import { payoutProfiles } from '../../src/db/schema/payout-profiles.ts';
import { sales } from '../../src/db/schema/sales.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/domain/calendar.ts';
import { checkInTestSale } from '../support/check-in-factories.ts';
import {
  createApiClient,
  createTestOperator,
  createTestPartner,
  signInTestPartner,
  type TestPartner,
} from '../support/factories.ts';
import { createTestApplicant, postTestKycDecision } from '../support/identity-factories.ts';
import { createTestLead } from '../support/lead-factories.ts';
import { createTestSale, payTestSale } from '../support/sale-factories.ts';
import { createTestTeam, getTestSplits } from '../support/team-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const PAYOUT_PROFILE = { clabe: '012691001234567715', rfc: 'RICV920314K71' };

async function createPartnerWithCancelledSale() {
  const partner = await createTestPartner(server);
  const sale = await createTestSale(server, partner);
  await partner.api.post(`/sales/${sale.id}/cancel`).send({}).expect(200);
  return partner;
}

async function createPartnerWithCommission(): Promise<TestPartner> {
  const partner = await createTestPartner(server);
  const sale = await createTestSale(server, partner);
  await payTestSale(server, sale);
  await checkInTestSale(server, sale);
  return signInTestPartner(server, partner);
}

describe('DELETE /me', () => {
  it('signs out every device', async () => {
    const partner = await createTestPartner(server);
    const otherDevice = await signInTestPartner(server, partner);
    await partner.api.delete('/me').expect(204);
    expect((await otherDevice.api.get('/me')).status).toBe(401);
  });

  it('deletes the identity photos', async () => {
    const partner = await createTestApplicant(server);
    await partner.api.delete('/me');
    expect(await server.db.$count(files)).toBe(0);
  });

  it('erases the name and address of a partner who never had a commission', async () => {
    const partner = await createTestPartner(server);
    await partner.api.delete('/me');
    expect(await server.db.select().from(users)).toMatchObject([
      { name: '', email: `${partner.id}@deleted.invalid` },
    ]);
  });

  it('keeps the sales, with the name of their seller', async () => {
    const partner = await createPartnerWithCancelledSale();
    await partner.api.delete('/me').expect(204);
    const rows = await server.db
      .select({ name: users.name })
      .from(sales)
      .innerJoin(users, eq(users.id, sales.sellerId));
    expect(rows).toEqual([{ name: partner.name }]);
  });

  it('keeps the tax data of a partner with sales, without the CLABE', async () => {
    const partner = await createPartnerWithCancelledSale();
    await partner.api.put('/payout-profile').send(PAYOUT_PROFILE).expect(200);
    await partner.api.delete('/me');
    expect(await server.db.select().from(payoutProfiles)).toMatchObject([
      { clabe: null, rfc: PAYOUT_PROFILE.rfc },
    ]);
  });

  it('gives the address a new account at its next sign-in', async () => {
    const { api: partnerApi, email } = await createTestPartner(server);
    await partnerApi.delete('/me');
    const api = createApiClient(server);
    await api.post('/auth/request-code').send({ email });
    const code = server.inbox.getLatestCode(email);
    const { sessionToken } = (await api.post('/auth/verify').send({ email, code })).body;
    const response = await createApiClient(server, sessionToken).get('/me');
    expect(response.body).toMatchObject({ name: '', kycState: 'none' });
  });

  it('frees the CURP for another account', async () => {
    const operator = await createTestOperator(server);
    const partner = await createTestApplicant(server);
    await postTestKycDecision(operator, partner.submissionId, { state: 'approved' });
    await partner.api.delete('/me');
    const { submissionId } = await createTestApplicant(server);
    expect((await postTestKycDecision(operator, submissionId, { state: 'approved' })).status).toBe(
      200,
    );
  });

  it("sends no reminder for a lead's follow-up afterwards", async () => {
    const partner = await createTestPartner(server);
    const lead = await createTestLead(server, partner);
    const followUpAt = addMilliseconds(server.clock.getTime(), MINUTE_MS);
    await partner.api.patch(`/leads/${lead.id}`).send({ followUpAt }).expect(200);
    await partner.api.delete('/me').expect(204);
    server.clock.advance(MINUTE_MS);
    await server.runScheduledTask('send_follow_up_reminders');
    expect(await server.db.$count(notifications)).toBe(0);
  });

  it("returns a member's percentage to the owner", async () => {
    const { owner, member } = await createTestTeam(server);
    await member.api.delete('/me');
    expect(await getTestSplits(owner)).toEqual({ [owner.id]: 100 });
  });
});

describe('a refused deletion', () => {
  it('needs a code verified in the last 15 minutes', async () => {
    const partner = await createTestPartner(server);
    server.clock.advance(16 * MINUTE_MS);
    expect((await partner.api.delete('/me')).body.code).toBe('reauthentication_required');
  });

  it('names a sale that awaits payment', async () => {
    const partner = await createTestPartner(server);
    await createTestSale(server, partner);
    expect((await partner.api.delete('/me')).body.code).toBe('account_has_open_sales');
  });

  it("names a share in a teammate's paid sale", async () => {
    const { owner, member } = await createTestTeam(server);
    await payTestSale(server, await createTestSale(server, owner));
    expect((await member.api.delete('/me')).body.code).toBe('account_has_open_sales');
  });

  it('names an unpaid commission', async () => {
    const partner = await createPartnerWithCommission();
    expect((await partner.api.delete('/me')).body.code).toBe('account_has_balance');
  });

  it('names a team with members', async () => {
    const { owner } = await createTestTeam(server);
    expect((await owner.api.delete('/me')).body.code).toBe('owner_has_members');
  });

  it('leaves the member in the team', async () => {
    const { owner, member } = await createTestTeam(server);
    await createTestSale(server, member);
    await member.api.delete('/me').expect(409);
    expect(await getTestSplits(owner)).toEqual({ [owner.id]: 70, [member.id]: 30 });
  });
});

describe('GET /me/deletion-blockers', () => {
  it('counts open sales and team members', async () => {
    const { owner } = await createTestTeam(server);
    await createTestSale(server, owner);
    const response = await owner.api.get('/me/deletion-blockers');
    expect(response.body).toEqual({ openSaleCount: 1, owedMxn: 0, teamMemberCount: 1 });
  });

  it('reports the amount owed', async () => {
    const partner = await createPartnerWithCommission();
    expect((await partner.api.get('/me/deletion-blockers')).body.owedMxn).toBe(30_000);
  });
});
