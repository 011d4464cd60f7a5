import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { countPayoutsNeedingAction } from '../../src/modules/payouts/count-payouts.ts';
import { createTestOperator, createTestPartner } from '../support/factories.ts';
import {
  BANORTE_CLABE,
  BBVA_CLABE,
  createPartnerWithClabe,
  earnTestCommission,
  exportTestBatch,
  getLatestTestPayout,
  runTestPayouts,
  saveTestPayoutProfile,
  settleTestBatch,
  TEST_TAX_DATA,
} from '../support/payout-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function createEarningPartner(commissionMxn?: number) {
  const partner = await createPartnerWithClabe(server);
  await earnTestCommission(server, partner, commissionMxn);
  return partner;
}

async function postAsAdmin(path: string, body: object = {}) {
  return (await createTestOperator(server)).api.post(path).send(body);
}

async function getAsAdmin(path: string) {
  return (await createTestOperator(server)).api.get(path);
}

async function readCsv(batch: { id: string }, query = ''): Promise<string> {
  return (await getAsAdmin(`/operator/payout-batches/${batch.id}/csv${query}`)).text;
}

async function readTransfers(batch: { id: string }, query?: string) {
  return parse<Record<string, string>>(await readCsv(batch, query), { columns: true });
}

async function postResult(partner: { id: string }, batch: { id: string }, state: string) {
  const payout = await getLatestTestPayout(server, partner);
  return postAsAdmin(`/operator/payouts/${payout.id}/result`, {
    batchId: batch.id,
    state,
    reason: 'Cuenta cancelada',
  });
}

describe('POST /operator/payout-batches', () => {
  it.each([
    ['2027-01-21', 0],
    ['2027-01-22', 1],
  ])('on %s exports %i payouts dated 22 January', async (date, payoutCount) => {
    await createEarningPartner();
    await runTestPayouts(server, date);

    expect((await postAsAdmin('/operator/payout-batches')).body).toMatchObject({ payoutCount });
  });

  it('exports a held payout only after a CLABE is saved', async () => {
    const partner = await createTestPartner(server);
    await earnTestCommission(server, partner);

    const heldBatch = await exportTestBatch(server, '2027-01-22');
    await saveTestPayoutProfile(server, partner);
    const releasedBatch = await exportTestBatch(server, '2027-01-23');

    expect([heldBatch.payoutCount, releasedBatch.payoutCount]).toEqual([0, 1]);
  });

  it.each([
    ['awaits a result', exportTestBatch],
    ['is paid', settleTestBatch],
  ])('skips a payout that %s', async (_description, exportPayout) => {
    await createEarningPartner();
    await exportPayout(server, '2027-01-22');

    expect((await postAsAdmin('/operator/payout-batches')).body.payoutCount).toBe(0);
  });

  it('sends a failed payout to the new CLABE and keeps the first file unchanged', async () => {
    const partner = await createEarningPartner();
    const firstBatch = await settleTestBatch(server, '2027-01-22', { state: 'failed' });
    await saveTestPayoutProfile(server, partner, { clabe: BANORTE_CLABE });

    const secondBatch = await exportTestBatch(server, '2027-01-25');

    expect(await readTransfers(secondBatch)).toMatchObject([{ clabe: BANORTE_CLABE }]);
    expect(await readTransfers(firstBatch)).toMatchObject([{ clabe: BBVA_CLABE }]);
  });
});

describe('GET /operator/payout-batches/:id/csv', () => {
  it('has a row per payout, with the amount in pesos', async () => {
    const partner = await createEarningPartner(428_650);

    const transfers = await readTransfers(await exportTestBatch(server, '2027-01-22'));

    expect(transfers).toEqual([
      {
        payout_id: (await getLatestTestPayout(server, partner)).id,
        clabe: BBVA_CLABE,
        bank: 'BBVA',
        legal_name: 'Valeria Ríos',
        amount_mxn: '4286.50',
        concept: 'Comisiones Sacbe 20270122',
      },
    ]);
  });

  it('quotes the CLABE, so that an importer reads it as text', async () => {
    await createEarningPartner();

    const csv = await readCsv(await exportTestBatch(server, '2027-01-22'));

    expect(csv).toContain(`,"${BBVA_CLABE}",`);
  });

  it('with format=excel writes the CLABE as a formula that keeps all 18 digits', async () => {
    await createEarningPartner();

    const transfers = await readTransfers(
      await exportTestBatch(server, '2027-01-22'),
      '?format=excel',
    );

    expect(transfers).toMatchObject([{ clabe: `="${BBVA_CLABE}"` }]);
  });

  it.each([
    ['plain', false],
    ['excel', true],
  ])('with format=%s has a byte order mark: %s', async (format, hasByteOrderMark) => {
    const csv = await readCsv(await exportTestBatch(server, '2027-01-22'), `?format=${format}`);

    expect(csv.startsWith('\uFEFF')).toBe(hasByteOrderMark);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Ana "La Güera",\nLópez', 'Ana "La Güera",\nLópez'],
  ])('keeps the name %j as text', async (name, expectedCell) => {
    const partner = await createTestPartner(server, { name });
    await saveTestPayoutProfile(server, partner);
    await earnTestCommission(server, partner);

    const transfers = await readTransfers(await exportTestBatch(server, '2027-01-22'));

    expect(transfers).toMatchObject([{ legal_name: expectedCell }]);
  });
});

describe('POST /operator/payouts/:id/result', () => {
  it('marks the payout paid', async () => {
    const partner = await createEarningPartner();

    await postResult(partner, await exportTestBatch(server, '2027-01-22'), 'paid');

    expect(await getLatestTestPayout(server, partner)).toMatchObject({
      state: 'paid',
      paidAt: '2027-01-22T15:00:00.000Z',
      failureReason: null,
    });
  });

  it('shows the partner why a transfer failed', async () => {
    const partner = await createEarningPartner();

    await postResult(partner, await exportTestBatch(server, '2027-01-22'), 'failed');

    expect(await getLatestTestPayout(server, partner)).toMatchObject({
      state: 'failed',
      failureReason: 'Cuenta cancelada',
    });
  });

  it('notifies the partner once when a result is repeated', async () => {
    const partner = await createEarningPartner();
    const batch = await exportTestBatch(server, '2027-01-22');

    await postResult(partner, batch, 'paid');
    await postResult(partner, batch, 'paid');
    await server.runJobs();

    expect(server.pushes.filter((push) => push.title === 'Payout sent')).toHaveLength(1);
  });

  it('ignores the first failure when it arrives again after a second export', async () => {
    const partner = await createEarningPartner();
    const firstBatch = await settleTestBatch(server, '2027-01-22', { state: 'failed' });
    const secondBatch = await exportTestBatch(server, '2027-01-25');

    const repeatedResponse = await postResult(partner, firstBatch, 'failed');
    const thirdBatch = await exportTestBatch(server, '2027-01-26');
    const paidResponse = await postResult(partner, secondBatch, 'paid');

    expect(repeatedResponse.body.status).toBe('processing');
    expect(thirdBatch.payoutCount).toBe(0);
    expect(paidResponse.body.status).toBe('paid');
  });

  it('refuses to fail an attempt that was paid', async () => {
    const partner = await createEarningPartner();
    const batch = await settleTestBatch(server, '2027-01-22');

    expect((await postResult(partner, batch, 'failed')).body.code).toBe('result_already_recorded');
  });

  it('refuses a batch that does not contain the payout', async () => {
    const partner = await createEarningPartner();
    const emptyBatch = await exportTestBatch(server, '2027-01-18');

    expect((await postResult(partner, emptyBatch, 'paid')).body.code).toBe('payout_not_in_batch');
  });
});

describe('POST /operator/payout-batches/:id/result', () => {
  it('applies only to the transfers without a result', async () => {
    const failedPartner = await createEarningPartner();
    await createEarningPartner();
    const batch = await exportTestBatch(server, '2027-01-22');
    await postResult(failedPartner, batch, 'failed');

    await postAsAdmin(`/operator/payout-batches/${batch.id}/result`, { state: 'paid' });

    expect((await getAsAdmin('/operator/payout-batches')).body.items).toMatchObject([
      { payoutCount: 2, totalMxn: 60_000, pendingCount: 0, paidCount: 1, failedCount: 1 },
    ]);
  });
});

describe('operator lists', () => {
  /** Payouts of 100 (processing, awaiting a CFDI), 200 (held) and 300 (due). */
  async function createPayoutsInThreeStatuses() {
    await saveTestPayoutProfile(server, await createEarningPartner(10_000), TEST_TAX_DATA);
    await earnTestCommission(server, await createTestPartner(server), 20_000);
    const releasedPartner = await createTestPartner(server);
    await earnTestCommission(server, releasedPartner, 30_000);
    await exportTestBatch(server, '2027-01-22');
    await saveTestPayoutProfile(server, releasedPartner);
  }

  it.each([
    ['processing', 10_000],
    ['cfdi_due', 10_000],
    ['held', 20_000],
    ['due', 30_000],
  ])('filters the payouts by %s', async (filter, amountMxn) => {
    await createPayoutsInThreeStatuses();

    const response = await getAsAdmin(`/operator/payouts?filter=${filter}`);

    expect(response.body.items).toMatchObject([{ amountMxn }]);
  });

  it('counts the payouts that need action', async () => {
    await createPayoutsInThreeStatuses();

    expect(await countPayoutsNeedingAction(server.dependencies)).toEqual({
      heldCount: 1,
      processingCount: 1,
      failedCount: 0,
      dueCount: 1,
      dueMxn: 30_000,
      cfdiDueCount: 1,
    });
  });

  it("lists a payout's attempts, latest first", async () => {
    const partner = await createEarningPartner();
    await settleTestBatch(server, '2027-01-22', { state: 'failed' });
    await settleTestBatch(server, '2027-01-25');
    const payout = await getLatestTestPayout(server, partner);

    const response = await getAsAdmin(`/operator/payouts/${payout.id}`);

    expect(response.body.attempts).toMatchObject([{ state: 'paid' }, { state: 'failed' }]);
  });

  it("lists a batch's transfers", async () => {
    const partner = await createEarningPartner();
    const batch = await exportTestBatch(server, '2027-01-22');

    const response = await getAsAdmin(`/operator/payout-batches/${batch.id}`);

    expect(response.body.transfers).toMatchObject([{ userId: partner.id, state: 'pending' }]);
  });
});
