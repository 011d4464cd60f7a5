import { isNotNull } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { payoutAdjustments } from '../../src/db/schema/payouts.ts';
import { sumAmounts } from '../../src/domain/payout.ts';
import { getOwedAmount } from '../../src/modules/payouts/get-owed-amount.ts';
import { getPayoutDetail } from '../../src/modules/payouts/get-payout-detail.ts';
import { getWallet } from '../../src/modules/payouts/get-wallet.ts';
import { useTestServer } from '../support/use-test-server.ts';
import { LedgerHistory, stepsArbitrary } from './ledger-history.ts';

const server = await useTestServer();

async function readBalances(history: LedgerHistory) {
  const wallets = await Promise.all(
    history.partners.map(({ id }) => getWallet(server.dependencies, id)),
  );
  return wallets.map(({ upcomingPayouts, carryOverMxn }) => ({
    carryOverMxn,
    upcomingPayouts: upcomingPayouts.map(({ payDate, amountMxn }) => ({ payDate, amountMxn })),
  }));
}

async function expectEarnedToEqualPaidPlusOwed(history: LedgerHistory, userId: string) {
  const expectedOwedMxn =
    history.getEarnedAmount(userId) - sumAmounts(history.listPaidTransfers(userId));
  const wallet = await getWallet(server.dependencies, userId);

  expect(await getOwedAmount(server.db, userId)).toBe(expectedOwedMxn);
  expect(sumAmounts(wallet.upcomingPayouts) + wallet.carryOverMxn).toBe(expectedOwedMxn);
}

async function expectEachLineToBePaidOnce(history: LedgerHistory, userId: string) {
  const paidLineKeys = [];
  for (const { payoutId, amountMxn } of history.listPaidTransfers(userId)) {
    const { lines } = await getPayoutDetail(server.db, { payoutId, locale: 'en' });
    expect(sumAmounts(lines)).toBe(amountMxn);
    paidLineKeys.push(...lines.map((line) => `${line.kind} ${line.saleId}`));
  }
  expect(paidLineKeys).toEqual([...new Set(paidLineKeys)]);
}

it('accounts for every centavo in random histories', { timeout: 300_000 }, async () => {
  let settledAdjustmentCount = 0;
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await server.reset();
    const history = await LedgerHistory.create(server);

    for (const step of steps) {
      const balancesBeforeRun = step.type === 'run' && (await readBalances(history));
      await history.apply(step);
      if (balancesBeforeRun) expect(await readBalances(history)).toEqual(balancesBeforeRun);
    }

    for (const { id } of history.partners) {
      await expectEarnedToEqualPaidPlusOwed(history, id);
      await expectEachLineToBePaidOnce(history, id);
    }
    settledAdjustmentCount += await server.db.$count(
      payoutAdjustments,
      isNotNull(payoutAdjustments.payoutId),
    );
  });

  // Shrinking a history of 120 steps would reach the timeout and hide the failure.
  await fc.assert(property, { seed: 20_270_122, numRuns: 15, endOnFailure: true });

  // Guards the generator: some history must reach a payout that deducts an exported, refunded share.
  expect(settledAdjustmentCount).toBeGreaterThan(0);
});
