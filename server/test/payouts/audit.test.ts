import { describe, expect, it } from 'vitest';
import { createTestOperator } from '../support/factories.ts';
import {
  attachTestCfdi,
  createPartnerWithClabe,
  earnTestCommission,
  exportTestBatch,
  getLatestTestPayout,
  TEST_TAX_DATA,
} from '../support/payout-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function setUpExportedPayout() {
  const partner = await createPartnerWithClabe(server, TEST_TAX_DATA);
  await earnTestCommission(server, partner);
  const batch = await exportTestBatch(server, '2027-01-22');
  const payout = await getLatestTestPayout(server, partner);
  return { batch, payout, admin: await createTestOperator(server) };
}

async function listAuditedActions(entity: { id: string }): Promise<string[]> {
  const admin = await createTestOperator(server);
  const response = await admin.api.get(`/operator/audit-entries?entityId=${entity.id}`);
  return response.body.items.map(({ action }) => action);
}

describe('the audit log', () => {
  it('records an export', async () => {
    const { batch } = await setUpExportedPayout();

    expect(await listAuditedActions(batch)).toEqual(['payout_batch.create']);
  });

  it('records a download of the transfer file', async () => {
    const { batch, admin } = await setUpExportedPayout();

    await admin.api.get(`/operator/payout-batches/${batch.id}/csv`);

    expect(await listAuditedActions(batch)).toContain('payout_batch.download');
  });

  it("records a batch's result", async () => {
    const { batch, admin } = await setUpExportedPayout();

    await admin.api.post(`/operator/payout-batches/${batch.id}/result`).send({ state: 'paid' });

    expect(await listAuditedActions(batch)).toContain('payout_batch.record_result');
  });

  it("records a payout's result", async () => {
    const { batch, payout, admin } = await setUpExportedPayout();

    await admin.api
      .post(`/operator/payouts/${payout.id}/result`)
      .send({ batchId: batch.id, state: 'paid' });

    expect(await listAuditedActions(payout)).toEqual(['payout.record_result']);
  });

  it('records an attached CFDI', async () => {
    const { payout } = await setUpExportedPayout();

    await attachTestCfdi(server, payout);

    expect(await listAuditedActions(payout)).toEqual(['payout.attach_cfdi']);
  });
});
