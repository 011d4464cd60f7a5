import { describe, expect, it } from 'vitest';
import { buildSampleCfdiPdf, buildSampleCfdiXml } from '../../dev/sample-cfdi.ts';
import { checkInTestSale, markTestSaleNoShow } from '../support/check-in-factories.ts';
import { createTestConsole, readFieldErrors } from '../support/console-client.ts';
import {
  BBVA_CLABE,
  createPaidTestSale,
  createPartnerWithClabe,
  earnTestCommission,
  exportTestBatch,
  getLatestTestPayout,
  runTestPayouts,
  TEST_TAX_DATA,
} from '../support/payout-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('the payout forms', () => {
  async function setUpExportedPayout() {
    const partner = await createPartnerWithClabe(server, TEST_TAX_DATA);
    await earnTestCommission(server, partner);
    const batch = await exportTestBatch(server, '2027-01-22');
    return {
      partner,
      batch,
      payout: await getLatestTestPayout(server, partner),
      client: await createTestConsole(server),
    };
  }

  async function uploadCfdi({ client, payout }, subtotalMxn) {
    const path = `/payouts/${payout.id}/cfdi`;
    const xml = buildSampleCfdiXml({
      issuerRfc: TEST_TAX_DATA.rfc,
      receiverRfc: server.dependencies.config.OPERATOR_RFC,
      subtotalMxn,
    });
    const files = { xml, pdf: buildSampleCfdiPdf(['CFDI']) };
    return client.postFiles(path, await client.readHiddenFields(path), files);
  }

  it("record one transfer's failure", async () => {
    const { client, partner, payout, batch } = await setUpExportedPayout();
    await client.submit(`/payouts/${payout.id}/result?batchId=${batch.id}`, {
      state: 'failed',
      reason: 'Account closed',
    });
    expect(await getLatestTestPayout(server, partner)).toMatchObject({
      state: 'failed',
      failureReason: 'Account closed',
    });
  });

  it.each([
    ['', `,"${BBVA_CLABE}",`],
    ['?format=excel', `=""${BBVA_CLABE}""`],
  ])('download the transfer file /csv%s with the CLABE as %s', async (search, expectedCell) => {
    const { client, batch } = await setUpExportedPayout();
    const { text } = await client.get(`/payouts/batches/${batch.id}/csv${search}`);
    expect(text).toContain(expectedCell);
  });

  it('attach a CFDI that can then be downloaded', async () => {
    const setup = await setUpExportedPayout();
    await uploadCfdi(setup, 30_000);
    expect((await setup.client.get(`/payouts/${setup.payout.id}/cfdi/pdf`)).type).toBe(
      'application/pdf',
    );
  });

  it('name the cause when a CFDI is refused', async () => {
    const { text } = await uploadCfdi(await setUpExportedPayout(), 12_300);
    expect(readFieldErrors(text).xml).toContain('Neither the CFDI’s subtotal');
  });
});

describe('a held payout', () => {
  it('says that it cannot be released when its partner deleted the account', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await createPaidTestSale(server, partner);
    await markTestSaleNoShow(server, sale);
    await partner.api.delete('/me').expect(204);
    await checkInTestSale(server, sale);
    await runTestPayouts(server, '2027-01-18');
    const client = await createTestConsole(server);
    const [payout] = (await client.operator.api.get('/operator/payouts')).body.items;

    expect((await client.get(`/payouts/${payout.id}`)).text).toContain('can’t be released');
  });
});
