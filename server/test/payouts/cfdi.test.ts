import { describe, expect, it } from 'vitest';
import { buildSampleCfdiPdf, buildSampleCfdiXml } from '../../dev/sample-cfdi.ts';
import { MINUTE_MS } from '../../src/domain/calendar.ts';
import { createTestOperator, createTestPartner, signInTestPartner } from '../support/factories.ts';
import {
  attachTestCfdi,
  createPartnerWithClabe,
  earnTestCommission,
  exportTestBatch,
  getAsPartner,
  getLatestTestPayout,
  runTestPayouts,
  settleTestBatch,
  TEST_TAX_DATA,
} from '../support/payout-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const { OPERATOR_RFC } = server.dependencies.config;
const UUID = '7B1F3C52-90AD-4E6B-8C27-5D04A9E1F368';
const OTHER_UUID = '0C9E44D1-27B8-4F05-A3D6-E81B7C20945A';
const PDF = buildSampleCfdiPdf(['CFDI']);

function buildXml(overrides: Partial<Parameters<typeof buildSampleCfdiXml>[0]> = {}): string {
  return buildSampleCfdiXml({
    issuerRfc: TEST_TAX_DATA.rfc,
    receiverRfc: OPERATOR_RFC,
    subtotalMxn: 30_000,
    uuid: UUID,
    ...overrides,
  }).toString();
}

async function createEarningPartner(taxData: object = TEST_TAX_DATA) {
  const partner = await createPartnerWithClabe(server, taxData);
  await earnTestCommission(server, partner, 30_000);
  return partner;
}

async function createExportedPayout(taxData?: object) {
  const partner = await createEarningPartner(taxData);
  await exportTestBatch(server, '2027-01-22');
  return { partner, ...(await getLatestTestPayout(server, partner)) };
}

async function postCfdi(payout: { id: string }, { xml = buildXml(), pdf = PDF, fields = {} } = {}) {
  const admin = await createTestOperator(server);
  return admin.api
    .post(`/operator/payouts/${payout.id}/cfdi`)
    .field(fields)
    .attach('xml', Buffer.from(xml), 'cfdi.xml')
    .attach('pdf', pdf, 'cfdi.pdf');
}

describe('POST /operator/payouts/:id/cfdi', () => {
  it.each([
    ['whose subtotal equals the payout', buildXml()],
    ['whose total equals the payout', buildXml({ subtotalMxn: 25_862 })],
    [
      'issued by the operator',
      buildXml({ issuerRfc: OPERATOR_RFC, receiverRfc: TEST_TAX_DATA.rfc }),
    ],
    ['with six decimals', buildXml().replace('SubTotal="300.00"', 'SubTotal="300.000000"')],
    ['with a lower-case UUID', buildXml({ uuid: UUID.toLowerCase() })],
    ['with a BOM and CRLF', `\uFEFF${buildXml().replaceAll('\n', '\r\n')}`],
    [
      'with other prefixes',
      buildXml()
        .replace(/cfdi:|:cfdi/g, '')
        .replaceAll('tfd', 'ns2'),
    ],
  ])('accepts a CFDI %s', async (_description, xml) => {
    const response = await postCfdi(await createExportedPayout(), { xml });

    expect(response.body).toMatchObject({ cfdiStatus: 'issued', cfdiUuid: UUID });
  });

  it.each([
    ['that is empty', 'cfdi_malformed', ' '],
    ['that is truncated', 'cfdi_malformed', buildXml().slice(0, -30)],
    ['that is another document', 'cfdi_malformed', '<html></html>'],
    ['with a DTD', 'cfdi_malformed', buildXml().replace('?>', '?><!DOCTYPE Comprobante>')],
    ['of version 3.3', 'cfdi_wrong_version', buildXml().replace('"4.0"', '"3.3"')],
    ['without a stamp', 'cfdi_unstamped', buildXml().replace(/<tfd:.*/, '')],
    ['stamped in an addendum', 'cfdi_unstamped', buildXml().replaceAll('Complemento', 'Addenda')],
    ['in dollars', 'cfdi_wrong_currency', buildXml().replace('MXN', 'USD')],
    ['of another partner', 'cfdi_rfc_mismatch', buildXml({ issuerRfc: 'MEPD880703H41' })],
    ['to another company', 'cfdi_rfc_mismatch', buildXml({ receiverRfc: 'H&C150320QW5' })],
    ['off by a centavo', 'cfdi_amount_mismatch', buildXml({ subtotalMxn: 30_001 })],
  ])('refuses a CFDI %s with %s', async (_description, code, xml) => {
    const response = await postCfdi(await createExportedPayout(), { xml });

    expect(response.body.fieldErrors).toMatchObject([{ path: 'xml', code }]);
  });

  it('refuses a pdf part that is not a PDF', async () => {
    const response = await postCfdi(await createExportedPayout(), { pdf: Buffer.from(buildXml()) });

    expect(response.body.fieldErrors).toMatchObject([{ path: 'pdf', code: 'invalid_pdf' }]);
  });

  it('refuses a payout that was not exported', async () => {
    const partner = await createEarningPartner();
    await runTestPayouts(server, '2027-01-18');

    const response = await postCfdi(await getLatestTestPayout(server, partner));

    expect(response.body.code).toBe('payout_not_exported');
  });

  it.each([
    ['cfdi_not_requested', { wantsCfdi: false }],
    ['missing_tax_data', { taxPostalCode: null }],
  ])('refuses with %s when the profile has %j', async (code, changes) => {
    const response = await postCfdi(await createExportedPayout({ ...TEST_TAX_DATA, ...changes }));

    expect(response.body.code).toBe(code);
  });

  it("refuses another payout's UUID", async () => {
    const otherPartner = await createEarningPartner();
    await postCfdi(await createExportedPayout());

    const response = await postCfdi(await getLatestTestPayout(server, otherPartner));

    expect(response.body.code).toBe('cfdi_uuid_in_use');
  });

  it('replaces a CFDI only when the request names it', async () => {
    const payout = await createExportedPayout();
    await postCfdi(payout);
    const xml = buildXml({ uuid: OTHER_UUID });

    const refusedResponse = await postCfdi(payout, { xml });
    const acceptedResponse = await postCfdi(payout, { xml, fields: { replacesUuid: UUID } });

    expect(refusedResponse.body.code).toBe('cfdi_already_attached');
    expect(acceptedResponse.body.cfdiUuid).toBe(OTHER_UUID);
  });
});

it('acceptance check 9: warns a partner who wants a CFDI without an RFC, and pays without it', async () => {
  const partner = await createEarningPartner({ ...TEST_TAX_DATA, rfc: null });

  await settleTestBatch(server, '2027-01-22');

  const profile = await getAsPartner(server, partner, '/payout-profile');
  expect(profile.body.missingCfdiFields).toEqual(['rfc']);
  expect(await getLatestTestPayout(server, partner)).toMatchObject({
    state: 'paid',
    cfdiUuid: null,
    cfdiStatus: 'missing_tax_data',
  });
});

describe('CFDI links', () => {
  async function requestLink(partner: { id: string }, payout: { id: string }, format = 'pdf') {
    const { api } = await signInTestPartner(server, partner);
    return api.post(`/payouts/${payout.id}/cfdi-links`).send({ format });
  }

  async function createLinkUrl(format?: string): Promise<string> {
    const payout = await createExportedPayout();
    await postCfdi(payout);
    return (await requestLink(payout.partner, payout, format)).body.url;
  }

  it.each([
    ['pdf', PDF],
    ['xml', Buffer.from(buildXml())],
  ])('serve the attached %s without a token', async (format, expectedContent) => {
    const response = await fetch(await createLinkUrl(format));

    expect(Buffer.from(await response.arrayBuffer())).toEqual(expectedContent);
  });

  it('expire after five minutes', async () => {
    const url = await createLinkUrl();

    server.clock.advance(5 * MINUTE_MS);

    expect((await fetch(url)).status).toBe(410);
  });

  it.each([
    ['path', '/pdf?', '/xml?'],
    ['expiry', 'expires=1', 'expires=2'],
  ])('stop working when the %s is edited', async (_partName, original, replacement) => {
    const url = await createLinkUrl();

    expect((await fetch(url.replace(original, replacement))).status).toBe(404);
  });

  it("are refused for another partner's payout", async () => {
    const payout = await createExportedPayout();
    await attachTestCfdi(server, payout);

    expect((await requestLink(await createTestPartner(server), payout)).status).toBe(404);
  });
});
