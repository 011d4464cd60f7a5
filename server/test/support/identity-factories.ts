import sharp from 'sharp';
import type { KycPhotoName } from '../../src/modules/identity/schemas.ts';
import { createTestPartner, type TestOperator, type TestPartner } from './factories.ts';
import type { TestServer } from './test-server.ts';

export const TEST_IDENTITY = {
  legalName: 'Valeria Ríos Canul',
  birthDate: '1992-03-14',
  curp: 'RICV920314MQRSNL04',
  hasConsented: 'true',
};

export function createTestPhoto({ width = 640, height = 400, background = '#8fb8de' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

/** Posts a valid submission, changed by `fields` and `photos`. */
export async function postTestKyc(
  partner: Pick<TestPartner, 'api'>,
  fields: Record<string, string> = {},
  photos: Partial<Record<KycPhotoName, Buffer>> = {},
) {
  const photo = await createTestPhoto().toBuffer();
  return partner.api
    .post('/kyc')
    .field({ ...TEST_IDENTITY, ...fields })
    .attach('idPhoto', photos.idPhoto ?? photo, 'id.jpg')
    .attach('selfie', photos.selfie ?? photo, 'selfie.jpg');
}

/** A partner whose submission awaits review. */
export async function createTestApplicant(
  server: TestServer,
  overrides?: Parameters<typeof createTestPartner>[1],
) {
  const partner = await createTestPartner(server, { ...overrides, kycState: 'none' });
  const submissionId: string = (await postTestKyc(partner)).body.id;
  return { ...partner, submissionId };
}

export function postTestKycDecision(
  operator: TestOperator,
  submissionId: string,
  decision: { state: 'approved' | 'rejected'; reason?: string },
) {
  return operator.api.post(`/operator/kyc-submissions/${submissionId}/decision`).send(decision);
}
