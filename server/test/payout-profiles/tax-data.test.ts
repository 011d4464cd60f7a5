import { describe, expect, it } from 'vitest';
import { createTestPartner } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const PERSON_RFC = 'RIGV920314K73';
const COMPANY_RFC = 'HCO150622AB1';
const TAX_DATA = {
  rfc: PERSON_RFC,
  taxLegalName: 'VALERIA RÍOS GÓMEZ',
  taxRegime: '612',
  taxPostalCode: '77500',
  wantsCfdi: true,
};

/** Saves each of `bodies` in turn for a new partner and returns the last response. */
async function saveProfiles(firstBody: object, ...laterBodies: object[]) {
  const { api } = await createTestPartner(server);
  let response = await api.put('/payout-profile').send(firstBody);
  for (const body of laterBodies) response = await api.put('/payout-profile').send(body);
  return response;
}

describe('tax data', () => {
  it('lists no missing field when it is complete', async () => {
    const response = await saveProfiles(TAX_DATA);
    expect(response.body).toMatchObject({ ...TAX_DATA, missingCfdiFields: [] });
  });

  it('saves a request for a CFDI without an RFC and lists it as missing (acceptance check 9)', async () => {
    const response = await saveProfiles({ ...TAX_DATA, rfc: null });
    expect(response.body).toMatchObject({ wantsCfdi: true, missingCfdiFields: ['rfc'] });
  });

  it('normalizes a pasted RFC', async () => {
    expect((await saveProfiles({ rfc: ' rigv-920314-k73 ' })).body.rfc).toBe(PERSON_RFC);
  });

  it('clears a field that is sent blank', async () => {
    const response = await saveProfiles(TAX_DATA, { taxPostalCode: '' });
    expect(response.body.missingCfdiFields).toEqual(['taxPostalCode']);
  });

  it('keeps every field for an empty body', async () => {
    expect((await saveProfiles(TAX_DATA, {})).body).toMatchObject(TAX_DATA);
  });

  it.each([
    ['rfc', 'RIGV921414K73', 'invalid_rfc'],
    ['taxRegime', '999', 'unknown_tax_regime'],
    ['taxRegime', '601', 'tax_regime_mismatch'],
    ['taxPostalCode', '7750', 'invalid_postal_code'],
    ['taxLegalName', 'A'.repeat(255), 'too_long'],
  ])('refuses a wrong %s (%#)', async (path, value, code) => {
    const response = await saveProfiles({ ...TAX_DATA, [path]: value });
    expect(response.body.fieldErrors).toMatchObject([{ path, code }]);
  });

  it("refuses a company's RFC while the stored regime is for persons", async () => {
    const response = await saveProfiles(TAX_DATA, { rfc: COMPANY_RFC });
    expect(response.body.fieldErrors).toMatchObject([{ code: 'tax_regime_mismatch' }]);
  });

  it.each([PERSON_RFC, COMPANY_RFC])('accepts regime 626 for %s', async (rfc) => {
    expect((await saveProfiles({ rfc, taxRegime: '626' })).status).toBe(200);
  });
});
