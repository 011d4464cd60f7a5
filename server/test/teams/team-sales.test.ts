import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/domain/calendar.ts';
import { signInTestPartner, type TestPartner } from '../support/factories.ts';
import { createTestSale, payTestSale } from '../support/sale-factories.ts';
import { createTestTeam, putTestSplits } from '../support/team-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const getShareMxn = async (partner: TestPartner, sale: { id: string }) =>
  (await partner.api.get(`/sales/${sale.id}`)).body.shareMxn;

describe('shares', () => {
  it.each(['member', 'owner'] as const)(
    'pays 90 to the member and 210 to the owner at 70/30 when the %s sells (acceptance check 3)',
    async (sellerRole) => {
      const team = await createTestTeam(server);
      const sale = await createTestSale(server, team[sellerRole]);
      expect(await getShareMxn(team.member, sale)).toBe(9_000);
      expect(await getShareMxn(team.owner, sale)).toBe(21_000);
    },
  );

  it('applies new splits to later sales only', async () => {
    const { owner, member } = await createTestTeam(server);
    const earlierSale = await createTestSale(server, owner);
    await putTestSplits(owner, { [owner.id]: 50, [member.id]: 50 });
    const laterSale = await createTestSale(server, owner);
    expect(await getShareMxn(member, earlierSale)).toBe(9_000);
    expect(await getShareMxn(member, laterSale)).toBe(15_000);
  });

  it("keeps the share of a teammate's sale in the wallet of a member who left", async () => {
    const { owner, member } = await createTestTeam(server);
    await payTestSale(server, await createTestSale(server, owner));
    await member.api.delete(`/team/members/${member.id}`);
    expect((await member.api.get('/wallet')).body.pendingCheckInMxn).toBe(9_000);
  });

  it('gives the whole commission to the seller after the team is dissolved', async () => {
    const { owner, member } = await createTestTeam(server);
    await owner.api.delete('/team');
    expect(await createTestSale(server, member)).toMatchObject({ teamId: null, shareMxn: 30_000 });
  });
});

describe("a teammate's customer", () => {
  async function createOwnerSale() {
    const team = await createTestTeam(server);
    const sale = await createTestSale(server, team.owner);
    await payTestSale(server, sale);
    await server.runJobs();
    return { ...team, sale };
  }

  it.each([
    '/sales/:id',
    '/sales',
    '/sales?scope=team',
    '/wallet',
    '/wallet/pending-lines',
    '/notifications',
  ])('is not readable by a member through %s', async (path) => {
    const { member, sale } = await createOwnerSale();
    const response = await member.api.get(path.replace(':id', sale.id)).expect(200);
    expect(response.text).not.toMatch(/emily|carter|2125550123|\/pay\//i);
  });

  it("is not found by a member's search", async () => {
    const { member } = await createOwnerSale();
    expect((await member.api.get('/sales?scope=team&q=emily')).body.items).toEqual([]);
  });

  it('cannot be reached by a member who redirects the voucher', async () => {
    const { member, sale } = await createOwnerSale();
    const response = await member.api
      .post(`/sales/${sale.id}/voucher/resend`)
      .send({ customerEmail: member.email });
    expect(response.status).toBe(404);
  });

  it("is readable by the owner in the team's list", async () => {
    const { owner, member } = await createTestTeam(server);
    await createTestSale(server, member);
    const response = await owner.api.get('/sales?scope=team');
    expect(response.body.items).toMatchObject([{ customerName: 'Emily Carter' }]);
  });
});

describe('this week', () => {
  it('shows the owner what each member sold and their share of the total', async () => {
    const { owner, member } = await createTestTeam(server);
    await payTestSale(server, await createTestSale(server, member));
    await payTestSale(server, await createTestSale(server, member));
    expect((await owner.api.get('/team/week')).body).toMatchObject({
      periodStart: '2027-01-11',
      saleCount: 2,
      commissionMxn: 60_000,
      members: [
        { name: 'Diego Mena', saleCount: 2, commissionMxn: 60_000, shareMxn: 18_000 },
        { name: 'Valeria Ríos', saleCount: 0, commissionMxn: 0, shareMxn: 42_000 },
      ],
    });
  });

  it('leaves out an unpaid sale', async () => {
    const { owner, member } = await createTestTeam(server);
    await createTestSale(server, member);
    expect((await owner.api.get('/team/week')).body.saleCount).toBe(0);
  });

  it("leaves out last week's sale", async () => {
    const { owner, member } = await createTestTeam(server);
    await payTestSale(server, await createTestSale(server, member));
    server.clock.advance(7 * DAY_MS);
    const { api } = await signInTestPartner(server, owner);
    expect((await api.get('/team/week')).body.saleCount).toBe(0);
  });

  it('includes a former member who sold this week', async () => {
    const { owner, member } = await createTestTeam(server);
    await payTestSale(server, await createTestSale(server, member));
    await member.api.delete(`/team/members/${member.id}`);
    const response = await owner.api.get('/team/week');
    expect(response.body.members[0]).toMatchObject({ name: 'Diego Mena', saleCount: 1 });
  });
});
