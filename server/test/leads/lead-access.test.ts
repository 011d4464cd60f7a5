import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Lead } from '../../src/db/schema/leads.ts';
import { createTestOperator, createTestPartner, type TestPartner } from '../support/factories.ts';
import { createTestLead } from '../support/lead-factories.ts';
import { buildSaleBody, createTestSale, payTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let assignee: TestPartner;
let otherPartner: TestPartner;
let lead: Lead;
let noteId: number;

beforeEach(async () => {
  assignee = await createTestPartner(server);
  otherPartner = await createTestPartner(server);
  lead = await createTestLead(server, assignee);
  const { body } = await assignee.api.post(`/leads/${lead.id}/notes`).send({ text: 'Private' });
  noteId = body.activities[0].id;
});

async function postLinkedSale(partner: TestPartner, leadId: string) {
  const body = await buildSaleBody(server, { leadId });
  return partner.api.post('/sales').set('Idempotency-Key', randomUUID()).send(body);
}

async function reassignLead() {
  const operator = await createTestOperator(server);
  await operator.api.patch(`/operator/leads/${lead.id}`).send({ assignedTo: otherPartner.id });
}

describe("another partner's lead", () => {
  it.each([
    ['read', () => otherPartner.api.get(`/leads/${lead.id}`)],
    ['changed', () => otherPartner.api.patch(`/leads/${lead.id}`).send({ state: 'contacted' })],
    ['called', () => otherPartner.api.post(`/leads/${lead.id}/contacts`).send({ channel: 'call' })],
    ['given a note', () => otherPartner.api.post(`/leads/${lead.id}/notes`).send({ text: 'Hi' })],
    ['cleared of a note', () => otherPartner.api.delete(`/leads/${lead.id}/notes/${noteId}`)],
  ])('cannot be %s', async (_description, sendRequest) => {
    const readLead = async () => (await assignee.api.get(`/leads/${lead.id}`)).body;
    const leadBefore = await readLead();
    expect((await sendRequest()).status).toBe(404);
    expect(await readLead()).toEqual(leadBefore);
  });

  it('is not found by search', async () => {
    expect((await otherPartner.api.get('/leads?q=olivia')).body.items).toEqual([]);
  });

  it('is not counted', async () => {
    expect((await otherPartner.api.get('/leads/counts')).body.open).toBe(0);
  });

  it('cannot be linked to a sale', async () => {
    const { status, body } = await postLinkedSale(otherPartner, lead.id);
    expect([status, body.fieldErrors[0].path]).toEqual([422, 'leadId']);
  });

  it('is refused exactly like a lead that does not exist', async () => {
    const existing = await postLinkedSale(otherPartner, lead.id);
    const unknown = await postLinkedSale(otherPartner, randomUUID());
    expect(unknown.body).toEqual(existing.body);
  });
});

describe('after reassignment', () => {
  it('is not found by the former partner', async () => {
    await reassignLead();
    expect((await assignee.api.get(`/leads/${lead.id}`)).status).toBe(404);
  });

  it("hides the former partner's notes and timeline", async () => {
    await createTestSale(server, assignee, { leadId: lead.id });
    await reassignLead();
    const { body } = await otherPartner.api.get(`/leads/${lead.id}`);
    expect(body.activities).toMatchObject([{ type: 'assigned' }]);
  });

  it("hides the former partner's sales", async () => {
    await createTestSale(server, assignee, { leadId: lead.id });
    await reassignLead();
    const { body } = await otherPartner.api.get('/sales').query({ leadId: lead.id });
    expect(body.items).toEqual([]);
  });

  it("protects the former partner's note from deletion", async () => {
    await reassignLead();
    expect((await otherPartner.api.delete(`/leads/${lead.id}/notes/${noteId}`)).status).toBe(404);
  });

  it("is won by the former partner's sale without revealing that sale", async () => {
    const sale = await createTestSale(server, assignee, { leadId: lead.id });
    await reassignLead();
    await payTestSale(server, sale);
    const { body } = await otherPartner.api.get(`/leads/${lead.id}`);
    expect(body.activities[0]).toMatchObject({ type: 'won', saleId: null, productName: null });
  });
});
