import { readBooking } from '../../src/modules/sales/read-booking.ts';
import { createTestOperator, createTestProduct, signInTestPartner } from './factories.ts';
import { createTestApplicant, createTestPhoto, postTestKycDecision } from './identity-factories.ts';
import { createTestLead } from './lead-factories.ts';
import {
  attachTestCfdi,
  BBVA_CLABE,
  createPaidTestSale,
  earnTestCommission,
  exportTestBatch,
  getLatestTestPayout,
  saveTestPayoutProfile,
  TEST_TAX_DATA,
} from './payout-factories.ts';
import { createTestSale } from './sale-factories.ts';
import { inviteTestPartner } from './team-factories.ts';
import type { TestServer } from './test-server.ts';

/** A partner who owns one of everything. Leaves the clock on Friday 22 January 2027. */
export async function createPopulatedAccount(server: TestServer) {
  const operator = await createTestOperator(server);
  const owner = await createTestApplicant(server, { name: 'Ximena Pech' });
  await postTestKycDecision(operator, owner.submissionId, { state: 'approved' }).expect(200);
  await saveTestPayoutProfile(server, owner, { clabe: BBVA_CLABE, ...TEST_TAX_DATA });
  await earnTestCommission(server, owner);
  const batch = await exportTestBatch(server, '2027-01-22');
  const payout = await getLatestTestPayout(server, owner);
  await attachTestCfdi(server, payout);

  const partner = await signInTestPartner(server, owner);
  const productId = (await createTestProduct(server)).id;
  await operator.api
    .post(`/operator/products/${productId}/photos`)
    .attach('photo', await createTestPhoto().toBuffer(), 'photo.jpg');
  const product = (await operator.api.get(`/operator/products/${productId}`)).body;
  const photo: { id: string; cardUrl: string } = product.photos[0];

  const teamId: string = (await partner.api.post('/team').send({ name: 'Coral desk' })).body.id;
  const lead = await createTestLead(server, partner, { arrivalDate: '2027-01-23' });
  await partner.api.post(`/leads/${lead.id}/notes`).send({ text: 'Prefers mornings' });
  const notes = await server.dependencies.pool.query(
    `select id from lead_activities where type = 'note' and lead_id = $1`,
    [lead.id],
  );
  const paidSale = await createPaidTestSale(server, partner, undefined, { productId });

  return {
    operator,
    partner,
    /** Another partner, whose identity awaits review. */
    applicant: await createTestApplicant(server),
    productId,
    photo,
    teamId,
    lead,
    payout,
    batch,
    paidSale,
    booking: await readBooking(server.db, paidSale.id),
    unpaidSale: await createTestSale(server, partner, { productId }),
    invitationId: await inviteTestPartner(partner, 'invitee@example.com', 20),
    noteId: String(notes.rows[0].id),
    notificationId: String((await partner.api.get('/notifications')).body.items[0].id),
    slug: String((await partner.api.get('/personal-page')).body.slug),
  };
}

export type PopulatedAccount = Awaited<ReturnType<typeof createPopulatedAccount>>;
