import { describe, expect, it } from 'vitest';
import { files } from '../../src/db/schema/files.ts';
import { getLatestBirthDate, PRIVACY_NOTICE_VERSION } from '../../src/domain/identity.ts';
import { createTestOperator, createTestPartner } from '../support/factories.ts';
import {
  createTestApplicant,
  createTestPhoto,
  postTestKyc,
  postTestKycDecision,
  TEST_IDENTITY,
} from '../support/identity-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const createUnverifiedPartner = () => createTestPartner(server, { kycState: 'none' });

describe('POST /kyc', () => {
  it('makes the account pending', async () => {
    const partner = await createUnverifiedPartner();
    await postTestKyc(partner);
    expect((await partner.api.get('/me')).body.kycState).toBe('pending');
  });

  it("records the consent with the privacy notice's version", async () => {
    const response = await postTestKyc(await createUnverifiedPartner());
    expect(response.body.privacyNoticeVersion).toBe(PRIVACY_NOTICE_VERSION);
  });

  it('normalizes pasted identifiers', async () => {
    const response = await postTestKyc(await createUnverifiedPartner(), {
      curp: `\u202a${TEST_IDENTITY.curp.toLowerCase().replace('920314', ' 920314 ')}\n`,
      rfc: 'ricv\u2013920314\u2013k71',
    });
    expect(response.body).toMatchObject({ curp: TEST_IDENTITY.curp, rfc: 'RICV920314K71' });
  });

  it('stores a blank RFC as null', async () => {
    const response = await postTestKyc(await createUnverifiedPartner(), { rfc: ' ' });
    expect(response.body.rfc).toBeNull();
  });

  it('accepts a partner on their 18th birthday', async () => {
    const fields = { birthDate: '2009-01-11', curp: 'PECD090111HQRCHNA0' };
    expect((await postTestKyc(await createUnverifiedPartner(), fields)).status).toBe(201);
  });

  it.each([
    ['legalName', 'required', { legalName: ' \u0000' }],
    ['birthDate', 'invalid', { birthDate: '1992-02-30' }],
    ['birthDate', 'underage', { birthDate: '2009-01-12', curp: 'PECD090112HQRCHNA1' }],
    ['curp', 'curp_length', { curp: 'RICV920314MQRSNL0' }],
    ['curp', 'invalid_curp', { curp: 'RICV920314MQRSNL05' }],
    ['curp', 'curp_birth_date_mismatch', { birthDate: '1992-03-15' }],
    ['curp', 'curp_birth_date_mismatch', { birthDate: '1909-01-11', curp: 'PECD090111HQRCHNA0' }],
    ['rfc', 'generic_rfc', { rfc: 'XAXX010101000' }],
    ['rfc', 'invalid_rfc', { rfc: 'RICV921314K71' }],
    ['hasConsented', 'consent_required', { hasConsented: 'false' }],
  ])('refuses %s with %s for %o', async (path, code, fields) => {
    const response = await postTestKyc(await createUnverifiedPartner(), fields);
    expect(response.body.fieldErrors).toMatchObject([{ path, code }]);
  });

  it('accepts one of two concurrent submissions', async () => {
    const partner = await createUnverifiedPartner();
    const responses = await Promise.all([postTestKyc(partner), postTestKyc(partner)]);
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('refuses an approved partner', async () => {
    const response = await postTestKyc(await createTestPartner(server));
    expect(response.body.code).toBe('kyc_already_submitted');
  });

  it('clears the reason when a rejected partner resubmits', async () => {
    const partner = await createTestApplicant(server);
    const operator = await createTestOperator(server);
    await postTestKycDecision(operator, partner.submissionId, {
      state: 'rejected',
      reason: 'Glare',
    });
    await postTestKyc(partner);
    const { body } = await partner.api.get('/me');
    expect(body).toMatchObject({ kycState: 'pending', kycRejectReason: null });
  });
});

describe('identity photos', () => {
  it('names the field whose file is not an image', async () => {
    const photos = { selfie: Buffer.from('%PDF-1.7') };
    const response = await postTestKyc(await createUnverifiedPartner(), {}, photos);
    expect(response.body.fieldErrors).toMatchObject([{ path: 'selfie', code: 'invalid_image' }]);
  });

  it('stores neither photo when one is refused', async () => {
    await postTestKyc(await createUnverifiedPartner(), {}, { selfie: Buffer.from('text') });
    expect(await server.db.$count(files)).toBe(0);
  });

  it('refuses a file above 15 MB', async () => {
    const photos = { idPhoto: Buffer.alloc(15 * 1024 * 1024 + 1) };
    const response = await postTestKyc(await createUnverifiedPartner(), {}, photos);
    expect(response.body.fieldErrors).toMatchObject([{ path: 'idPhoto', code: 'file_too_large' }]);
  });

  it('refuses an image above 50 megapixels', async () => {
    const idPhoto = await createTestPhoto({ width: 8000, height: 6300 }).toBuffer();
    const response = await postTestKyc(await createUnverifiedPartner(), {}, { idPhoto });
    expect(response.body.fieldErrors).toMatchObject([{ path: 'idPhoto', code: 'too_many_pixels' }]);
  });

  it('encrypts both photos', async () => {
    await createTestApplicant(server);
    const storedFiles = await server.db.select().from(files);
    const jpegSignature = Buffer.from([0xff, 0xd8, 0xff, 0xdb]);
    expect(storedFiles.map((file) => file.content.includes(jpegSignature))).toEqual([false, false]);
  });
});

describe('GET /kyc', () => {
  it('answers 404 before the first submission', async () => {
    await createTestApplicant(server);
    const partner = await createUnverifiedPartner();
    expect((await partner.api.get('/kyc')).status).toBe(404);
  });

  it('returns the resubmission instead of the rejected submission', async () => {
    const partner = await createTestApplicant(server);
    const operator = await createTestOperator(server);
    await postTestKycDecision(operator, partner.submissionId, {
      state: 'rejected',
      reason: 'Name',
    });
    await postTestKyc(partner, { legalName: 'Valeria Inés Ríos Canul' });
    expect((await partner.api.get('/kyc')).body.legalName).toBe('Valeria Inés Ríos Canul');
  });
});

describe('getLatestBirthDate', () => {
  it('returns an existing date on a leap day', () => {
    expect(getLatestBirthDate('2028-02-29')).toBe('2010-02-28');
  });
});
