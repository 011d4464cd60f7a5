import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { payouts } from '../../src/db/schema/payouts.ts';
import { sumAmounts } from '../../src/domain/payout.ts';
import { getOwedAmount } from '../../src/modules/payouts/get-owed-amount.ts';
import { refundTestSale } from '../support/check-in-factories.ts';
import { createTestOperator } from '../support/factories.ts';
import { runContended } from '../support/lock-helpers.ts';
import {
  createPartnerWithClabe,
  earnTestCommission,
  exportTestBatch,
  getAsPartner,
  getLatestTestPayout,
  listTestPayouts,
  runTestPayouts,
  setCancunTime,
} from '../support/payout-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

type AdminRequest = [path: string, body?: object];

const RUN: AdminRequest = ['/operator/payout-runs', { periodStart: '2027-01-11' }];
const EXPORT: AdminRequest = ['/operator/payout-batches'];

function buildRefund(sale: { id: string }): AdminRequest {
  return [`/operator/sales/${sale.id}/refund`, { reason: 'Chargeback' }];
}

/** Blocks writes to `payouts` until every request waits on a lock, so that all of them overlap. */
async function postConcurrently(requests: AdminRequest[]) {
  const admin = await createTestOperator(server);
  const postRequest = ([path, body]: AdminRequest) => admin.api.post(path).send(body);
  return runContended(
    server,
    (tx) => tx.execute(sql`lock table ${payouts} in share mode`),
    requests.map((request) => () => postRequest(request)),
  );
}

async function createPartnerWithTwoSales() {
  const partner = await createPartnerWithClabe(server);
  const firstSale = await earnTestCommission(server, partner, 30_000);
  const secondSale = await earnTestCommission(server, partner, 50_000);
  return { partner, firstSale, secondSale };
}

it('creates one payout from concurrent runs', async () => {
  const { partner } = await createPartnerWithTwoSales();
  setCancunTime(server, '2027-01-18');

  const responses = await postConcurrently([RUN, RUN, RUN]);

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  expect(await listTestPayouts(server, partner)).toMatchObject([{ amountMxn: 80_000 }]);
});

it('exports a payout in one of several concurrent batches', async () => {
  await createPartnerWithTwoSales();
  await runTestPayouts(server, '2027-01-22');

  const responses = await postConcurrently([EXPORT, EXPORT, EXPORT]);

  expect(responses.map((response) => response.body.payoutCount)).toEqual([1, 0, 0]);
});

it('applies the first of two contradicting results', async () => {
  const { partner } = await createPartnerWithTwoSales();
  const { id: batchId } = await exportTestBatch(server, '2027-01-22');
  const path = `/operator/payouts/${(await getLatestTestPayout(server, partner)).id}/result`;

  const responses = await postConcurrently([
    [path, { batchId, state: 'paid' }],
    [path, { batchId, state: 'failed' }],
  ]);

  expect(responses.map((response) => response.status)).toEqual([200, 409]);
});

it('subtracts both of two concurrent refunds from one payout', async () => {
  const { partner, firstSale, secondSale } = await createPartnerWithTwoSales();
  await earnTestCommission(server, partner, 10_000);
  // The first refund in a database registers its job names, which would serialize the two below.
  await refundTestSale(server, await earnTestCommission(server, partner));
  await runTestPayouts(server, '2027-01-18');

  await postConcurrently([buildRefund(firstSale), buildRefund(secondSale)]);

  expect(await listTestPayouts(server, partner)).toMatchObject([{ amountMxn: 10_000 }]);
});

it('removes a share that is refunded during the run from the new payout', async () => {
  const { partner, firstSale } = await createPartnerWithTwoSales();
  setCancunTime(server, '2027-01-18');

  await postConcurrently([RUN, buildRefund(firstSale)]);

  const { id } = await getLatestTestPayout(server, partner);
  const { body: payout } = await getAsPartner(server, partner, `/payouts/${id}`);
  expect([payout.amountMxn, sumAmounts(payout.lines)]).toEqual([50_000, 50_000]);
});

it('makes an adjustment for a share that is refunded during the export', async () => {
  const { partner, firstSale } = await createPartnerWithTwoSales();
  await runTestPayouts(server, '2027-01-22');

  await postConcurrently([EXPORT, buildRefund(firstSale)]);

  expect(await listTestPayouts(server, partner)).toMatchObject([{ amountMxn: 80_000 }]);
  expect(await getOwedAmount(server.db, partner.id)).toBe(50_000);
});

it('exports the reduced amount when the refund starts first', async () => {
  const { firstSale } = await createPartnerWithTwoSales();
  await runTestPayouts(server, '2027-01-22');

  const [, batchResponse] = await postConcurrently([buildRefund(firstSale), EXPORT]);

  expect(batchResponse?.body.totalMxn).toBe(50_000);
});
