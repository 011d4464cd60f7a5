import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { commissionShares } from '../../src/db/schema/payouts.ts';
import { createTestPartner, createTestProduct } from '../support/factories.ts';
import { runContended } from '../support/lock-helpers.ts';
import { createTestSale } from '../support/sale-factories.ts';
import {
  createTestTeam,
  getTestSplits,
  inviteTestPartner,
  putTestSplits,
} from '../support/team-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

/** The 70/30 team, with a pending offer of 15%. */
async function createRaceFixture() {
  const { owner, member } = await createTestTeam(server);
  const invitee = await createTestPartner(server);
  const invitationId = await inviteTestPartner(owner, invitee.email, 15);
  const product = await createTestProduct(server);
  const createSale = (seller = owner) => createTestSale(server, seller, { productId: product.id });
  const initialSplits = { [owner.id]: 70, [member.id]: 30 };
  return { owner, member, invitee, invitationId, createSale, initialSplits };
}
type Fixture = Awaited<ReturnType<typeof createRaceFixture>>;

const CHANGES = [
  {
    name: 'a split edit',
    sendChange: ({ owner, member }: Fixture) =>
      putTestSplits(owner, { [owner.id]: 40, [member.id]: 60 }),
    getExpectedSplits: ({ owner, member }: Fixture) => ({ [owner.id]: 40, [member.id]: 60 }),
  },
  {
    name: 'a departure',
    sendChange: ({ member }: Fixture) => member.api.delete(`/team/members/${member.id}`),
    getExpectedSplits: ({ owner }: Fixture) => ({ [owner.id]: 100 }),
  },
  {
    name: 'an acceptance',
    sendChange: ({ invitee, invitationId }: Fixture) =>
      invitee.api.post(`/team/invitations/${invitationId}/accept`),
    getExpectedSplits: ({ owner, member, invitee }: Fixture) => ({
      [owner.id]: 55,
      [member.id]: 30,
      [invitee.id]: 15,
    }),
  },
];

async function getSaleSplits(sale: { id: string }) {
  const shares = await server.db
    .select()
    .from(commissionShares)
    .where(eq(commissionShares.saleId, sale.id));
  return Object.fromEntries(shares.map((share) => [share.userId, share.percent]));
}

/**
 * Suspends the first request at its write to `tableName`, in the middle of its transaction, until
 * the second request waits for a lock too. Fails when the second request does not wait.
 */
function interleaveRequests(tableName: string, ...requests: (() => PromiseLike<unknown>)[]) {
  return runContended(
    server,
    (tx) => tx.execute(sql`lock table ${sql.identifier(tableName)} in exclusive mode`),
    requests,
  );
}

describe.each(CHANGES)('$name racing a sale', ({ sendChange, getExpectedSplits }) => {
  it('gives the new split to a sale that starts during the change', async () => {
    const fixture = await createRaceFixture();
    const [, sale] = await interleaveRequests(
      'team_changes',
      () => sendChange(fixture),
      () => fixture.createSale(),
    );
    expect(await getSaleSplits(sale)).toEqual(getExpectedSplits(fixture));
  });

  it('waits for a sale that has already read the former split', async () => {
    const fixture = await createRaceFixture();
    const [sale] = await interleaveRequests(
      'commission_shares',
      () => fixture.createSale(),
      () => sendChange(fixture),
    );
    expect(await getSaleSplits(sale)).toEqual(fixture.initialSplits);
    expect(await getTestSplits(fixture.owner)).toEqual(getExpectedSplits(fixture));
  });

  it('puts each of eight concurrent sales wholly on the former or the new split', async () => {
    const fixture = await createRaceFixture();
    const [, ...sales] = await Promise.all([
      sendChange(fixture),
      ...Array.from({ length: 8 }, () => fixture.createSale()),
    ]);
    for (const sale of sales) {
      expect(await getSaleSplits(sale)).toBeOneOf([
        fixture.initialSplits,
        getExpectedSplits(fixture),
      ]);
    }
  });
});

describe('other races', () => {
  it("makes a sale solo when it starts during its seller's departure", async () => {
    const { member, createSale } = await createRaceFixture();
    const [, sale] = await interleaveRequests(
      'team_changes',
      () => member.api.delete(`/team/members/${member.id}`),
      () => createSale(member),
    );
    expect(await getSaleSplits(sale)).toEqual({ [member.id]: 100 });
  });

  it.each([1, 2, 3, 4, 5])(
    'leaves the percentages at 100 when all three changes race a sale (round %i)',
    async () => {
      const fixture = await createRaceFixture();
      await Promise.all([
        fixture.createSale(),
        ...CHANGES.map(({ sendChange }) => sendChange(fixture)),
      ]);
      const percents = Object.values(await getTestSplits(fixture.owner));
      expect(percents.reduce((total, percent) => total + percent)).toBe(100);
    },
  );
});
