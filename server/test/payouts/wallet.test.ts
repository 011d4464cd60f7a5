import { describe, expect, it } from 'vitest';
import { findShareStatus } from '../../src/modules/payouts/share-status.ts';
import {
  checkInTestSale,
  markTestSaleNoShow,
  refundTestSale,
} from '../support/check-in-factories.ts';
import { createTestPartner } from '../support/factories.ts';
import {
  BBVA_CLABE,
  createPaidTestSale,
  createPartnerWithClabe,
  earnTestCommission,
  getAsPartner,
  listTestPayouts,
  runTestPayouts,
  saveTestPayoutProfile,
  setCancunTime,
  settleTestBatch,
} from '../support/payout-factories.ts';
import { createTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function getWallet(partner: { id: string }) {
  return (await getAsPartner(server, partner, '/wallet')).body;
}

describe('GET /wallet', () => {
  it('is empty for a new partner', async () => {
    const partner = await createTestPartner(server);

    expect(await getWallet(partner)).toMatchObject({
      pendingCheckInMxn: 0,
      upcomingPayouts: [],
      carryOverMxn: 0,
      firstEarnedOn: null,
    });
  });

  it('counts only paid sales as waiting for check-in', async () => {
    const partner = await createTestPartner(server);
    await createTestSale(server, partner);
    await createPaidTestSale(server, partner, 45_000);

    expect(await getWallet(partner)).toMatchObject({
      pendingCheckInMxn: 45_000,
      pendingCheckInCount: 1,
    });
  });

  it("acceptance check 7: moves a Wednesday check-in from pending to next Friday's payout", async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await createPaidTestSale(server, partner);
    setCancunTime(server, '2027-01-13');

    await checkInTestSale(server, sale);

    expect(await getWallet(partner)).toMatchObject({
      pendingCheckInMxn: 0,
      upcomingPayouts: [{ payDate: '2027-01-22', amountMxn: 30_000, holdReason: null }],
    });
  });

  it('acceptance check 8: leaves a no-show out of every payout', async () => {
    const partner = await createPartnerWithClabe(server);
    await markTestSaleNoShow(server, await createPaidTestSale(server, partner));

    await settleTestBatch(server, '2027-01-22');

    expect(await getWallet(partner)).toMatchObject({ pendingCheckInMxn: 0, upcomingPayouts: [] });
    expect(await listTestPayouts(server, partner)).toEqual([]);
  });

  it('shows the same two upcoming payouts before and after the run', async () => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner, 30_000);
    setCancunTime(server, '2027-01-19');
    await earnTestCommission(server, partner, 50_000);
    const expected = [
      { payDate: '2027-01-22', amountMxn: 30_000, saleCount: 1, status: 'scheduled' },
      { payDate: '2027-01-29', amountMxn: 50_000, saleCount: 1, status: 'scheduled' },
    ];

    const walletBefore = await getWallet(partner);
    await runTestPayouts(server, '2027-01-19');

    expect(walletBefore.upcomingPayouts).toMatchObject(expected);
    expect((await getWallet(partner)).upcomingPayouts).toMatchObject(expected);
  });

  it('holds a payout until the partner saves a CLABE', async () => {
    const partner = await createTestPartner(server);
    await earnTestCommission(server, partner);
    await runTestPayouts(server, '2027-01-18');

    const walletBefore = await getWallet(partner);
    await saveTestPayoutProfile(server, partner);

    expect(walletBefore.upcomingPayouts).toMatchObject([{ holdReason: 'missing_clabe' }]);
    expect((await getWallet(partner)).upcomingPayouts).toMatchObject([{ holdReason: null }]);
  });

  it('names the account by its bank and last digits only', async () => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner);

    const wallet = await getWallet(partner);

    expect(wallet.upcomingPayouts[0].account).toEqual({ bankName: 'BBVA', lastDigits: '7190' });
    expect(JSON.stringify(wallet)).not.toContain(BBVA_CLABE);
  });

  it('shows a negative balance apart from the upcoming payouts', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await earnTestCommission(server, partner);
    await settleTestBatch(server, '2027-01-22');

    await refundTestSale(server, sale);

    expect(await getWallet(partner)).toMatchObject({ carryOverMxn: -30_000, upcomingPayouts: [] });
  });

  it('charts eight weeks that end with the next payout', async () => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner, 30_000);
    await settleTestBatch(server, '2027-01-22');
    setCancunTime(server, '2027-01-26');
    await earnTestCommission(server, partner, 50_000);

    const { recentWeeks } = await getWallet(partner);

    expect(recentWeeks).toHaveLength(8);
    expect(recentWeeks.slice(-3)).toEqual([
      { payDate: '2027-01-22', amountMxn: 30_000 },
      { payDate: '2027-01-29', amountMxn: 0 },
      { payDate: '2027-02-05', amountMxn: 50_000 },
    ]);
  });

  it.each([
    ['2027-01-15', '2027-01-15'],
    ['2027-01-16', '2027-01-22'],
  ])('on %s with nothing upcoming, ends the chart on %s', async (today, expectedPayDate) => {
    const partner = await createTestPartner(server);
    setCancunTime(server, today);

    expect((await getWallet(partner)).recentWeeks.at(-1).payDate).toBe(expectedPayDate);
  });
});

describe('findShareStatus', () => {
  function findStatus(sale: { id: string }, partner: { id: string }) {
    return findShareStatus(server.db, { saleId: sale.id, userId: partner.id });
  }

  it('waits for the check-in of a paid sale', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await createPaidTestSale(server, partner);

    expect(await findStatus(sale, partner)).toEqual({
      status: 'awaiting_check_in',
      payoutId: null,
      payDate: null,
    });
  });

  it('gives the pay date before the week is run', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await earnTestCommission(server, partner);

    expect(await findStatus(sale, partner)).toEqual({
      status: 'scheduled',
      payoutId: null,
      payDate: '2027-01-22',
    });
  });

  it('is held without a CLABE', async () => {
    const partner = await createTestPartner(server);
    const sale = await earnTestCommission(server, partner);

    expect(await findStatus(sale, partner)).toMatchObject({ status: 'held' });
  });

  it('is carried over while the balance is under 1 MXN', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await earnTestCommission(server, partner, 99);

    expect(await findStatus(sale, partner)).toMatchObject({
      status: 'carried_over',
      payDate: null,
    });
  });

  it('is reversed when the sale is refunded after its payout', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await earnTestCommission(server, partner);
    await settleTestBatch(server, '2027-01-22');
    await refundTestSale(server, sale);

    expect(await findStatus(sale, partner)).toMatchObject({ status: 'reversed' });
  });
});
