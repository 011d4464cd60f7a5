import { describe, expect, it } from 'vitest';
import { payoutProfiles } from '../../src/db/schema/payout-profiles.ts';
import type { PartnerType } from '../../src/domain/partner.ts';
import { createTestPartner, type TestPartner } from '../support/factories.ts';
import { createTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function listCompleteSteps(partner: TestPartner): Promise<string[]> {
  const { steps } = (await partner.api.get('/getting-started')).body;
  return steps.filter((step) => step.isComplete).map((step) => step.name);
}

const recordAction = (partner: TestPartner, action: string) =>
  partner.api.post('/getting-started/actions').send({ action });

describe('getting started', () => {
  it.each<[PartnerType, string]>([
    ['concierge', 'hide_commission'],
    ['driver', 'show_qr_card'],
    ['guide', 'show_qr_card'],
    ['creator', 'share_page'],
    ['agency', 'create_team'],
    ['sales_team', 'create_team'],
  ])('gives a new %s the step %s', async (partnerType, name) => {
    const partner = await createTestPartner(server, { partnerType, kycState: 'pending' });
    expect((await partner.api.get('/getting-started')).body.steps).toEqual([
      { name: 'verify_identity', isComplete: false },
      { name: 'add_clabe', isComplete: false },
      { name, isComplete: false },
      { name: 'create_sale', isComplete: false },
    ]);
  });

  it('completes verify_identity for an approved partner', async () => {
    expect(await listCompleteSteps(await createTestPartner(server))).toEqual(['verify_identity']);
  });

  it('completes add_clabe with a CLABE', async () => {
    const partner = await createTestPartner(server);
    await partner.api.put('/payout-profile').send({ clabe: '012691001234567715' });
    expect(await listCompleteSteps(partner)).toContain('add_clabe');
  });

  it('leaves add_clabe open for tax data without a CLABE', async () => {
    const partner = await createTestPartner(server);
    await server.db.insert(payoutProfiles).values({ userId: partner.id, wantsCfdi: true });
    expect(await listCompleteSteps(partner)).not.toContain('add_clabe');
  });

  it('completes create_team with a team', async () => {
    const partner = await createTestPartner(server, { partnerType: 'agency' });
    await partner.api.post('/team').send({ name: 'Caribe DMC' });
    expect(await listCompleteSteps(partner)).toContain('create_team');
  });

  it('completes create_sale with a sale', async () => {
    const partner = await createTestPartner(server);
    await createTestSale(server, partner);
    expect(await listCompleteSteps(partner)).toContain('create_sale');
  });

  it('completes a step that the app reports', async () => {
    const partner = await createTestPartner(server, { partnerType: 'driver' });
    await recordAction(partner, 'show_qr_card');
    expect(await listCompleteSteps(partner)).toContain('show_qr_card');
  });

  it('accepts a repeated dismissal', async () => {
    const partner = await createTestPartner(server);
    await recordAction(partner, 'dismiss');
    expect((await recordAction(partner, 'dismiss')).body.isDismissed).toBe(true);
  });

  it('refuses a report of a step that the server observes', async () => {
    const partner = await createTestPartner(server);
    expect((await recordAction(partner, 'verify_identity')).status).toBe(422);
  });
});
