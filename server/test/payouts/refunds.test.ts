import { describe, expect, it } from 'vitest';
import { getOwedAmount } from '../../src/modules/payouts/get-owed-amount.ts';
import { refundTestSale } from '../support/check-in-factories.ts';
import {
  createPartnerWithClabe,
  earnTestCommission,
  getAsPartner,
  getLatestTestPayout,
  listTestPayouts,
  runTestPayouts,
  saveTestPayoutProfile,
  settleTestBatch,
} from '../support/payout-factories.ts';
import { createTestTeam } from '../support/team-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

/** 300 is paid out and refunded; 500 is earned the next week, which is then run. */
async function createPayoutWithAdjustment() {
  const partner = await createPartnerWithClabe(server);
  const refundedSale = await earnTestCommission(server, partner, 30_000);
  await settleTestBatch(server, '2027-01-22');
  await refundTestSale(server, refundedSale);
  const nextSale = await earnTestCommission(server, partner, 50_000);
  await runTestPayouts(server, '2027-01-25');
  return { partner, refundedSale, nextSale };
}

describe('a refund before the first export', () => {
  it('keeps the share out of the run', async () => {
    const partner = await createPartnerWithClabe(server);
    await refundTestSale(server, await earnTestCommission(server, partner));

    await runTestPayouts(server, '2027-01-18');

    expect(await listTestPayouts(server, partner)).toEqual([]);
  });

  it('removes the share from its payout', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await earnTestCommission(server, partner, 30_000);
    await earnTestCommission(server, partner, 50_000);
    await runTestPayouts(server, '2027-01-18');

    await refundTestSale(server, sale);

    expect(await listTestPayouts(server, partner)).toMatchObject([
      { amountMxn: 50_000, saleCount: 1 },
    ]);
  });

  it('deletes a payout of 500 − 300 when the 500 is refunded, and carries −300 over', async () => {
    const { partner, nextSale } = await createPayoutWithAdjustment();

    await refundTestSale(server, nextSale);

    expect(await listTestPayouts(server, partner)).toMatchObject([{ payDate: '2027-01-22' }]);
    expect((await getAsPartner(server, partner, '/wallet')).body.carryOverMxn).toBe(-30_000);
  });
});

describe('a refund after the first export', () => {
  it('leaves the old payout at 300 and makes the next one 500 − 300', async () => {
    const { partner } = await createPayoutWithAdjustment();

    expect(await listTestPayouts(server, partner)).toMatchObject([
      { payDate: '2027-01-29', amountMxn: 20_000, saleCount: 1 },
      { payDate: '2027-01-22', amountMxn: 30_000, state: 'paid' },
    ]);
  });

  it('shows the adjustment with its sale', async () => {
    const { partner, refundedSale } = await createPayoutWithAdjustment();
    const payout = await getLatestTestPayout(server, partner);

    const response = await getAsPartner(server, partner, `/payouts/${payout.id}`);

    expect(response.body.lines).toContainEqual(
      expect.objectContaining({ kind: 'adjustment', amountMxn: -30_000, code: refundedSale.code }),
    );
  });

  it("keeps a failed payout's amount frozen", async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await earnTestCommission(server, partner);
    await settleTestBatch(server, '2027-01-22', { state: 'failed' });

    await refundTestSale(server, sale);

    expect(await listTestPayouts(server, partner)).toMatchObject([{ amountMxn: 30_000 }]);
    expect(await getOwedAmount(server.db, partner.id)).toBe(0);
  });

  it('adjusts only the teammate whose payout was exported', async () => {
    const { owner, member } = await createTestTeam(server);
    await saveTestPayoutProfile(server, owner);
    const sale = await earnTestCommission(server, member, 30_000);
    await settleTestBatch(server, '2027-01-22');

    await refundTestSale(server, sale);

    expect(await getOwedAmount(server.db, owner.id)).toBe(-21_000);
    expect(await getOwedAmount(server.db, member.id)).toBe(0);
  });
});
