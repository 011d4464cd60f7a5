import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.ts';
import { MINUTE_MS } from '../../src/domain/calendar.ts';
import { createLead } from '../../src/modules/leads/create-lead.ts';
import { markLeadWon } from '../../src/modules/leads/mark-lead-won.ts';
import {
  createTestOperator,
  createTestPartner,
  type TestOperator,
  type TestPartner,
} from '../support/factories.ts';
import { buildLeadInput, createTestLead } from '../support/lead-factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const PHONE = '+14165550123';

const server = await useTestServer();
let operator: TestOperator;
let partner: TestPartner;
let otherPartner: TestPartner;

beforeEach(async () => {
  operator = await createTestOperator(server);
  partner = await createTestPartner(server);
  otherPartner = await createTestPartner(server, {
    name: 'Diego Luna',
    partnerType: 'driver',
    zone: 'Tulum',
  });
});

const postLead = (overrides: object = {}) =>
  operator.api.post('/operator/leads').send({ ...buildLeadInput(partner), ...overrides });
const editLead = (lead: { id: string }, changes: object) =>
  operator.api.patch(`/operator/leads/${lead.id}`).send(changes);
const createPartnerPageLead = (overrides = {}) =>
  createLead(server.dependencies, buildLeadInput(partner, overrides), { source: 'partner_page' });
const markWon = (lead: { id: string }) =>
  markLeadWon(server.db, { leadId: lead.id, saleId: randomUUID(), now: server.clock.getTime() });

describe('create', () => {
  it('assigns a new lead with a normalized phone', async () => {
    const { status, body } = await postLead({ phone: '+1 (416) 555-0123' });
    expect(status).toBe(201);
    expect(body).toMatchObject({ phone: PHONE, state: 'new', assigneeName: partner.name });
  });

  it.each([
    ['+529981234567', 'es'],
    [PHONE, 'en'],
  ])('defaults the locale of %s to %s', async (phone, locale) => {
    expect((await postLead({ phone, locale: undefined })).body.locale).toBe(locale);
  });

  it('publishes lead.assigned to the assignee', async () => {
    const { events } = await connectTestSocket(server, partner.sessionToken);
    const { body } = await postLead();
    await expect.poll(() => events).toContainEqual({ type: 'lead.assigned', id: body.id });
  });

  it("pushes a notification in the assignee's language", async () => {
    await postLead();
    await server.runJobs();
    expect(server.pushes).toEqual([
      {
        userId: partner.id,
        title: 'New lead: Olivia Walsh',
        body: 'Arrival: 12 Jan · 4 people · Cenotes with two kids',
      },
    ]);
  });

  it.each([
    ['assignedTo', randomUUID()],
    ['phone', '9981234567'],
    ['partySize', 0],
    ['partySize', 1e12],
    ['arrivalDate', '2027-02-30'],
    ['interest', ' '],
    ['email', 'olivia'],
  ])('refuses an invalid %s', async (path, value) => {
    const { status, body } = await postLead({ [path]: value });
    expect([status, body.fieldErrors[0].path]).toEqual([422, path]);
  });

  it.each(['suspendedAt', 'deletedAt'])('refuses a partner with %s', async (column) => {
    const inactivePartner = await createTestPartner(server, { [column]: server.clock.getTime() });
    const { body } = await postLead({ assignedTo: inactivePartner.id });
    expect(body.fieldErrors[0].code).toBe('partner_unavailable');
  });

  it('is forbidden to a scanner', async () => {
    const scanner = await createTestOperator(server, 'scanner');
    const response = await scanner.api.post('/operator/leads').send(buildLeadInput(partner));
    expect(response.status).toBe(403);
  });
});

describe('duplicates', () => {
  it('reports the open lead that has the same phone', async () => {
    const lead = await createTestLead(server, otherPartner, { phone: PHONE });
    const { body } = await postLead({ phone: '001 416 555 0123' });
    expect(body).toMatchObject({
      code: 'duplicate_lead',
      details: { leadId: lead.id, assigneeName: 'Diego Luna' },
    });
  });

  it('creates one of two concurrent leads with the same phone', async () => {
    const responses = await Promise.all([postLead({ phone: PHONE }), postLead({ phone: PHONE })]);
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('creates a duplicate with allowDuplicate', async () => {
    await postLead({ phone: PHONE });
    expect((await postLead({ phone: PHONE, allowDuplicate: true })).status).toBe(201);
  });

  it('ignores a closed lead', async () => {
    await markWon(await createTestLead(server, partner, { phone: PHONE }));
    expect((await postLead({ phone: PHONE })).status).toBe(201);
  });

  it('reports a corrected phone that another open lead has', async () => {
    await postLead({ phone: PHONE });
    const lead = await createTestLead(server, partner);
    expect((await editLead(lead, { phone: PHONE })).body.code).toBe('duplicate_lead');
  });

  it("accepts a partner-page lead whose phone is in another partner's lead", async () => {
    await createTestLead(server, otherPartner, { phone: PHONE });
    expect((await createPartnerPageLead({ phone: PHONE })).assignedTo).toBe(partner.id);
  });
});

describe('edit and reassign', () => {
  it('makes a corrected name searchable', async () => {
    const lead = await createTestLead(server, partner);
    await editLead(lead, { name: 'Hana Kim' });
    expect((await partner.api.get('/leads?q=hana')).body.items).toHaveLength(1);
  });

  it('keeps the state when assignedTo is unchanged', async () => {
    const lead = await createTestLead(server, partner);
    await partner.api.patch(`/leads/${lead.id}`).send({ state: 'contacted' });
    expect((await editLead(lead, { assignedTo: partner.id })).body.state).toBe('contacted');
  });

  it('gives the new partner a new lead', async () => {
    const lead = await createTestLead(server, partner);
    const changes = { state: 'contacted', followUpAt: '2027-01-12T15:00:00Z' };
    await partner.api.patch(`/leads/${lead.id}`).send(changes);
    await editLead(lead, { assignedTo: otherPartner.id });
    const { body } = await otherPartner.api.get(`/leads/${lead.id}`);
    expect(body).toMatchObject({ state: 'new', contactedAt: null, followUpAt: null });
  });

  it("tells the former partner's devices", async () => {
    const lead = await createTestLead(server, partner);
    const { events } = await connectTestSocket(server, partner.sessionToken);
    await editLead(lead, { assignedTo: otherPartner.id });
    await expect.poll(() => events).toContainEqual({ type: 'lead.updated', id: lead.id });
  });

  it('audits a reassignment', async () => {
    const lead = await createTestLead(server, partner);
    await editLead(lead, { assignedTo: otherPartner.id });
    expect(await server.db.select().from(auditEntries)).toContainEqual(
      expect.objectContaining({ action: 'lead.reassign', operatorId: operator.id }),
    );
  });

  it('warns before reassigning a partner-page lead', async () => {
    const { body } = await editLead(await createPartnerPageLead(), { assignedTo: otherPartner.id });
    expect(body.code).toBe('partner_page_lead');
  });

  it('reassigns a partner-page lead once confirmed', async () => {
    const changes = { assignedTo: otherPartner.id, allowPartnerPageReassignment: true };
    const { body } = await editLead(await createPartnerPageLead(), changes);
    expect(body.assignedTo).toBe(otherPartner.id);
  });

  it('does not reassign a won lead', async () => {
    const lead = await createTestLead(server, partner);
    await markWon(lead);
    expect((await editLead(lead, { assignedTo: otherPartner.id })).body.code).toBe('lead_won');
  });
});

describe('lists', () => {
  it('filters leads by partner', async () => {
    await createTestLead(server, partner);
    await createTestLead(server, otherPartner);
    const { body } = await operator.api
      .get('/operator/leads')
      .query({ assignedTo: otherPartner.id });
    expect(body.items).toMatchObject([{ assigneeName: 'Diego Luna' }]);
  });

  it('finds the leads of suspended partners', async () => {
    await createTestLead(server, partner);
    const lead = await createTestLead(server, otherPartner);
    await operator.api.post(`/operator/partners/${otherPartner.id}/suspend`).expect(200);
    const { body } = await operator.api.get('/operator/leads?assignee=inactive');
    expect(body.items).toMatchObject([{ id: lead.id, isAssigneeActive: false }]);
  });

  it('reports load, response time and conversion, least loaded first', async () => {
    const createPartnerLead = () => createTestLead(server, partner);
    const [wonLead, contactedLead] = [await createPartnerLead(), await createPartnerLead()];
    await createPartnerLead();
    for (const lead of [wonLead, contactedLead]) {
      server.clock.advance(10 * MINUTE_MS);
      await partner.api.patch(`/leads/${lead.id}`).send({ state: 'contacted' });
    }
    await markWon(wonLead);

    expect((await operator.api.get('/operator/lead-assignees')).body.items).toMatchObject([
      { id: otherPartner.id, openCount: 0, conversionPercent: null, medianResponseMinutes: null },
      { id: partner.id, openCount: 2, conversionPercent: 33, medianResponseMinutes: 15 },
    ]);
  });

  it.each([{ partnerType: 'driver' }, { zone: 'Tulum' }])(
    'filters assignees by %j',
    async (query) => {
      const { body } = await operator.api.get('/operator/lead-assignees').query(query);
      expect(body.items).toMatchObject([{ id: otherPartner.id }]);
    },
  );

  it('pages assignees', async () => {
    await createTestLead(server, partner);
    const firstPage = await operator.api.get('/operator/lead-assignees?limit=1');
    const cursor = firstPage.body.nextCursor;
    const { body } = await operator.api.get('/operator/lead-assignees').query({ cursor });
    expect(body.items).toMatchObject([{ id: partner.id }]);
  });
});
