import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.ts';
import { MINUTE_MS } from '../../src/domain/calendar.ts';
import { createTestOperator, createTestPartner } from '../support/factories.ts';
import {
  createTestApplicant,
  createTestPhoto,
  postTestKyc,
  postTestKycDecision,
} from '../support/identity-factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const APPROVAL = { state: 'approved' } as const;
const REJECTION = { state: 'rejected', reason: 'The ID photo is blurred.' } as const;

async function arrangeReview() {
  return { partner: await createTestApplicant(server), operator: await createTestOperator(server) };
}

describe('the review queue', () => {
  it('pages through pending submissions, oldest first', async () => {
    const { partner, operator } = await arrangeReview();
    server.clock.advance(MINUTE_MS);
    const laterPartner = await createTestApplicant(server);
    const path = '/operator/kyc-submissions?state=pending&limit=1';
    const firstPage = (await operator.api.get(path)).body;
    const secondPage = (await operator.api.get(path).query({ cursor: firstPage.nextCursor })).body;
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { partner: { email: partner.email } },
      { partner: { email: laterPartner.email } },
    ]);
  });

  it('omits a decided submission', async () => {
    const { partner, operator } = await arrangeReview();
    await postTestKycDecision(operator, partner.submissionId, APPROVAL);
    const response = await operator.api.get('/operator/kyc-submissions?state=pending');
    expect(response.body.items).toEqual([]);
  });

  it('flags a CURP that another account is approved with', async () => {
    const { partner, operator } = await arrangeReview();
    await postTestKycDecision(operator, partner.submissionId, APPROVAL);
    const duplicate = await createTestApplicant(server);
    const response = await operator.api.get(`/operator/kyc-submissions/${duplicate.submissionId}`);
    expect(response.body.isCurpInUse).toBe(true);
  });
});

describe('reading a photo', () => {
  const getPhotoPath = (id: string) => `/operator/kyc-submissions/${id}/photos/selfie`;

  it('returns an upright JPEG without metadata', async () => {
    const partner = await createTestPartner(server, { kycState: 'none' });
    const selfie = await createTestPhoto({ width: 600, height: 300 })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const submission = (await postTestKyc(partner, {}, { selfie })).body;
    const operator = await createTestOperator(server);
    const photo = (await operator.api.get(getPhotoPath(submission.id))).body;
    const { format, width, height, exif } = await sharp(photo).metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 300, height: 600 });
  });

  it('audits each access', async () => {
    const { partner, operator } = await arrangeReview();
    await operator.api.get(getPhotoPath(partner.submissionId));
    await operator.api.get(getPhotoPath(partner.submissionId));
    const expectedEntry = {
      action: 'kyc_submission.view_photo',
      operatorId: operator.id,
      entityId: partner.submissionId,
    };
    expect(await server.db.select().from(auditEntries)).toMatchObject([
      expectedEntry,
      expectedEntry,
    ]);
  });

  it('forbids caching', async () => {
    const { partner, operator } = await arrangeReview();
    const response = await operator.api.get(getPhotoPath(partner.submissionId));
    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('refuses a scanner', async () => {
    const partner = await createTestApplicant(server);
    const scanner = await createTestOperator(server, 'scanner');
    expect((await scanner.api.get(getPhotoPath(partner.submissionId))).status).toBe(403);
  });

  it('refuses the partner', async () => {
    const partner = await createTestApplicant(server);
    expect((await partner.api.get(getPhotoPath(partner.submissionId))).status).toBe(401);
  });
});

describe('the decision', () => {
  it('approves the account', async () => {
    const { partner, operator } = await arrangeReview();
    await postTestKycDecision(operator, partner.submissionId, APPROVAL);
    expect((await partner.api.get('/me')).body.kycState).toBe('approved');
  });

  it('shows the partner the reason for a rejection', async () => {
    const { partner, operator } = await arrangeReview();
    await postTestKycDecision(operator, partner.submissionId, REJECTION);
    const { body } = await partner.api.get('/me');
    expect(body).toMatchObject({ kycState: 'rejected', kycRejectReason: REJECTION.reason });
  });

  it('requires a reason for a rejection', async () => {
    const { partner, operator } = await arrangeReview();
    const decision = { state: 'rejected', reason: ' ' } as const;
    const response = await postTestKycDecision(operator, partner.submissionId, decision);
    expect(response.body.fieldErrors).toMatchObject([{ path: 'reason', code: 'required' }]);
  });

  it('publishes kyc.updated to the partner', async () => {
    const { partner, operator } = await arrangeReview();
    const { events } = await connectTestSocket(server, partner.sessionToken);
    await postTestKycDecision(operator, partner.submissionId, APPROVAL);
    await expect
      .poll(() => events)
      .toContainEqual({ type: 'kyc.updated', id: partner.submissionId });
  });

  it("notifies the partner in the partner's language", async () => {
    const partner = await createTestApplicant(server, { locale: 'es' });
    await postTestKycDecision(await createTestOperator(server), partner.submissionId, APPROVAL);
    await server.runJobs();
    expect(server.pushes).toMatchObject([
      { userId: partner.id, title: 'Verificamos tu identidad' },
    ]);
  });

  it('applies one of two concurrent decisions', async () => {
    const { partner, operator } = await arrangeReview();
    const responses = await Promise.all([
      postTestKycDecision(operator, partner.submissionId, APPROVAL),
      postTestKycDecision(operator, partner.submissionId, REJECTION),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('approves one account per CURP', async () => {
    const { partner, operator } = await arrangeReview();
    const duplicate = await createTestApplicant(server);
    await postTestKycDecision(operator, partner.submissionId, APPROVAL);
    const response = await postTestKycDecision(operator, duplicate.submissionId, APPROVAL);
    expect(response.body.code).toBe('curp_in_use');
  });
});
