import { describe, expect, it } from 'vitest';
import { refundTestSale } from '../support/check-in-factories.ts';
import { createTestPartner, signInTestPartner } from '../support/factories.ts';
import {
  createPaidTestSale,
  createPartnerWithClabe,
  earnTestCommission,
  getAsPartner,
  getLatestTestPayout,
  runTestPayouts,
  setCancunTime,
  settleTestBatch,
} from '../support/payout-factories.ts';
import { createTestTeam } from '../support/team-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function getBody(partner: { id: string }, path: string) {
  return (await getAsPartner(server, partner, path)).body;
}

describe('GET /wallet/pending-lines', () => {
  it('pages the paid sales by departure, with their total', async () => {
    const partner = await createTestPartner(server);
    const laterSale = await createPaidTestSale(server, partner, 10_000, { date: '2027-01-20' });
    const earlierSale = await createPaidTestSale(server, partner, 20_000, { date: '2027-01-12' });

    const firstPage = await getBody(partner, '/wallet/pending-lines?limit=1');
    const secondPage = await getBody(
      partner,
      `/wallet/pending-lines?cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage).toMatchObject({ totalMxn: 30_000, items: [{ saleId: earlierSale.id }] });
    expect(secondPage).toMatchObject({ nextCursor: null, items: [{ saleId: laterSale.id }] });
  });

  it.each([
    ['2027-01-13', false],
    ['2027-01-14', true],
  ])('on %s at 23:00, a sale for 13 January has isOverdue %s', async (today, isOverdue) => {
    const partner = await createTestPartner(server);
    await createPaidTestSale(server, partner);
    setCancunTime(server, today, '23:00');

    expect((await getBody(partner, '/wallet/pending-lines')).items).toMatchObject([{ isOverdue }]);
  });

  it('shows that a missing check-in was reported', async () => {
    const partner = await createTestPartner(server);
    const sale = await createPaidTestSale(server, partner);
    setCancunTime(server, '2027-01-14');
    const { api } = await signInTestPartner(server, partner);

    await api.post(`/sales/${sale.id}/missing-check-in-report`);

    expect((await getBody(partner, '/wallet/pending-lines')).items).toMatchObject([
      { missingCheckInReportedAt: '2027-01-14T15:00:00.000Z' },
    ]);
  });
});

describe('GET /wallet/lines', () => {
  it('lists the same lines for a pay date before and after the run', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await earnTestCommission(server, partner, 30_000);
    setCancunTime(server, '2027-01-19');
    await earnTestCommission(server, partner, 50_000);
    const path = '/wallet/lines?from=2027-01-22&to=2027-01-22';

    const linesBefore = await getBody(partner, path);
    await runTestPayouts(server, '2027-01-19');

    expect(linesBefore).toMatchObject({ totalMxn: 30_000, items: [{ saleId: sale.id }] });
    expect(await getBody(partner, path)).toEqual(linesBefore);
  });

  it('pages across paid and upcoming payouts', async () => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner, 30_000);
    await settleTestBatch(server, '2027-01-22');
    await earnTestCommission(server, partner, 50_000);
    const path = '/wallet/lines?from=2027-01-01&to=2027-01-29&limit=1';

    const firstPage = await getBody(partner, path);
    const secondPage = await getBody(partner, `${path}&cursor=${firstPage.nextCursor}`);

    expect(firstPage).toMatchObject({ totalMxn: 80_000, items: [{ amountMxn: 50_000 }] });
    expect(secondPage).toMatchObject({ nextCursor: null, items: [{ amountMxn: 30_000 }] });
  });
});

describe('GET /wallet/carry-over-lines', () => {
  it('lists the adjustment and the shares that it absorbs', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await earnTestCommission(server, partner, 30_000);
    await settleTestBatch(server, '2027-01-22');
    await refundTestSale(server, sale);
    setCancunTime(server, '2027-01-23');
    await earnTestCommission(server, partner, 10_000);

    expect(await getBody(partner, '/wallet/carry-over-lines')).toMatchObject({
      totalMxn: -20_000,
      items: [
        { kind: 'share', amountMxn: 10_000 },
        { kind: 'adjustment', amountMxn: -30_000, saleId: sale.id },
      ],
    });
  });
});

describe('privacy', () => {
  it.each(['/wallet/pending-lines', '/wallet/lines?from=2027-01-22&to=2027-01-22'])(
    '%s names the customer to the seller only',
    async (path) => {
      const { owner, member } = await createTestTeam(server);
      await createPaidTestSale(server, owner);
      await earnTestCommission(server, owner);

      expect((await getBody(owner, path)).items).toMatchObject([
        { amountMxn: 21_000, customerName: 'Emily Carter' },
      ]);
      expect((await getBody(member, path)).items).toMatchObject([
        { amountMxn: 9000, customerName: null },
      ]);
    },
  );

  it("leaves a teammate's customer out of a payout", async () => {
    const { owner, member } = await createTestTeam(server);
    await earnTestCommission(server, owner);
    await runTestPayouts(server, '2027-01-18');
    const payout = await getLatestTestPayout(server, member);

    const response = await getAsPartner(server, member, `/payouts/${payout.id}`);

    expect(response.body.lines).toHaveLength(1);
    expect(response.text).not.toContain('Emily');
  });

  it("does not find another partner's payout", async () => {
    const partner = await createTestPartner(server);
    await earnTestCommission(server, partner);
    await runTestPayouts(server, '2027-01-18');
    const payout = await getLatestTestPayout(server, partner);
    const otherPartner = await createTestPartner(server);

    await otherPartner.api.get(`/payouts/${payout.id}`).expect(404);
  });
});
