import { beforeEach, describe, expect, it } from 'vitest';
import type { Lead } from '../../src/db/schema/leads.ts';
import { createTestPartner, type TestPartner } from '../support/factories.ts';
import { createTestLead } from '../support/lead-factories.ts';
import { createTestSale, payTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let partner: TestPartner;
let lead: Lead;

beforeEach(async () => {
  partner = await createTestPartner(server);
  lead = await createTestLead(server, partner);
});

const createLinkedSale = () => createTestSale(server, partner, { leadId: lead.id });
const getLead = async () => (await partner.api.get(`/leads/${lead.id}`)).body;
const updateLead = (changes: object) => partner.api.patch(`/leads/${lead.id}`).send(changes);

describe('linked sales', () => {
  it('stays open while the sale is unpaid', async () => {
    await createLinkedSale();
    expect((await getLead()).state).toBe('new');
  });

  it('adds a linked sale to the timeline', async () => {
    const sale = await createLinkedSale();
    expect((await getLead()).activities[0]).toMatchObject({
      type: 'sale_created',
      saleId: sale.id,
      productName: 'Isla Mujeres en catamarán',
    });
  });

  it('becomes won and loses its follow-up when the sale is paid', async () => {
    await updateLead({ followUpAt: '2027-01-12T15:00:00Z' });
    await payTestSale(server, await createLinkedSale());
    expect(await getLead()).toMatchObject({ state: 'won', followUpAt: null });
  });

  it('becomes won although it was marked lost before the payment', async () => {
    const sale = await createLinkedSale();
    await updateLead({ state: 'lost', lostReason: 'no_response' });
    await payTestSale(server, sale);
    expect(await getLead()).toMatchObject({ state: 'won', lostReason: null });
  });

  it('is won once when two concurrent sales are paid', async () => {
    const sales = await Promise.all([createLinkedSale(), createLinkedSale()]);
    await Promise.all(sales.map((sale) => payTestSale(server, sale)));
    expect((await getLead()).activities).toMatchObject(
      ['won', 'sale_created', 'sale_created', 'assigned'].map((type) => ({ type })),
    );
  });

  it('cannot be marked lost once won', async () => {
    await payTestSale(server, await createLinkedSale());
    const { body } = await updateLead({ state: 'lost', lostReason: 'no_response' });
    expect(body.code).toBe('lead_won');
  });
});
