import { describe, expect, it } from 'vitest';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/domain/calendar.ts';
import { createTestPartner, type TestPartner } from '../support/factories.ts';
import { createTestLead } from '../support/lead-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function listNames(partner: TestPartner, query: Record<string, string> = {}) {
  const { body } = await partner.api.get('/leads').query(query).expect(200);
  return body.items.map((lead: { name: string }) => lead.name);
}

function setFollowUp(partner: TestPartner, lead: { id: string }, delayMs: number) {
  const followUpAt = addMilliseconds(server.clock.getTime(), delayMs);
  return partner.api.patch(`/leads/${lead.id}`).send({ followUpAt }).expect(200);
}

/** One lead of each urgency, named after it and created in an order that differs from the list's. */
async function createLeadOfEachUrgency(partner: TestPartner) {
  const createLead = (name: string, arrivalDate: string) =>
    createTestLead(server, partner, { name, arrivalDate });
  const later = await createLead('later', '2027-01-20');
  const closed = await createLead('closed', '2027-01-12');
  const due = await createLead('follow_up_due', '2027-03-01');
  await createLead('arrival_passed', '2027-01-03');
  await createLead('new', '2027-01-25');
  await createLead('arriving_soon', '2027-01-14');
  await partner.api.patch(`/leads/${later.id}`).send({ state: 'contacted' });
  await partner.api.patch(`/leads/${closed.id}`).send({ state: 'lost', lostReason: 'no_response' });
  await setFollowUp(partner, due, MINUTE_MS);
  server.clock.advance(MINUTE_MS);
}

describe('order', () => {
  it('is empty for a new account', async () => {
    const partner = await createTestPartner(server);
    expect((await partner.api.get('/leads')).body).toEqual({ items: [], nextCursor: null });
  });

  it('lists the most urgent first', async () => {
    const partner = await createTestPartner(server);
    await createLeadOfEachUrgency(partner);
    const { body } = await partner.api.get('/leads');
    expect(body.items).toMatchObject(
      ['follow_up_due', 'arriving_soon', 'new', 'later', 'arrival_passed', 'closed'].map(
        (urgency) => ({ name: urgency, urgency }),
      ),
    );
  });

  it('orders equally urgent leads by how near their arrival is', async () => {
    const partner = await createTestPartner(server);
    await createTestLead(server, partner, { name: 'Five days ago', arrivalDate: '2027-01-06' });
    await createTestLead(server, partner, { name: 'Today', arrivalDate: '2027-01-11' });
    await createTestLead(server, partner, { name: 'In two days', arrivalDate: '2027-01-13' });
    expect(await listNames(partner)).toEqual(['Today', 'In two days', 'Five days ago']);
  });

  it("uses Cancún's date when UTC is already on the next day", async () => {
    server.clock.setTime(new Date('2027-01-12T02:00:00Z'));
    const partner = await createTestPartner(server);
    await createTestLead(server, partner, { arrivalDate: '2027-01-15' });
    expect((await partner.api.get('/leads')).body.items[0].urgency).toBe('new');
  });
});

describe('paging', () => {
  it('returns every lead once, in the order of a single page', async () => {
    const partner = await createTestPartner(server);
    await createLeadOfEachUrgency(partner);
    await createTestLead(server, partner, { name: 'Same sort key 1' });
    await createTestLead(server, partner, { name: 'Same sort key 2' });

    const names = [];
    let cursor: string | undefined;
    do {
      const { body } = await partner.api.get('/leads').query({ limit: 1, cursor }).expect(200);
      names.push(body.items[0].name);
      cursor = body.nextCursor;
    } while (cursor);

    expect(names).toEqual(await listNames(partner));
  });

  it('does not skip a lead whose follow-up falls due between two pages', async () => {
    const partner = await createTestPartner(server);
    await createTestLead(server, partner, { name: 'First' });
    const lead = await createTestLead(server, partner, {
      name: 'Second',
      arrivalDate: '2027-02-01',
    });
    await setFollowUp(partner, lead, MINUTE_MS);
    const firstPage = await partner.api.get('/leads').query({ limit: 1 });
    server.clock.advance(2 * MINUTE_MS);
    expect(await listNames(partner, { cursor: firstPage.body.nextCursor })).toEqual(['Second']);
  });

  it('refuses a malformed cursor', async () => {
    const partner = await createTestPartner(server);
    expect((await partner.api.get('/leads').query({ cursor: 'abc' })).status).toBe(422);
  });
});

describe('filters', () => {
  it.each([
    ['open', ['follow_up_due', 'arriving_soon', 'new', 'later', 'arrival_passed']],
    ['contacted', ['later']],
    ['lost', ['closed']],
    ['won', []],
  ])('state=%s keeps the matching leads', async (state, expectedNames) => {
    const partner = await createTestPartner(server);
    await createLeadOfEachUrgency(partner);
    expect(await listNames(partner, { state })).toEqual(expectedNames);
  });

  it.each(['BELTRAN ana', 'catamaran', '(998) 123-4567', '+52 1 998 123 4567', 'ana@correo'])(
    'finds a lead by %s',
    async (q) => {
      const partner = await createTestPartner(server);
      await createTestLead(server, partner, { phone: '+14165550123' });
      await createTestLead(server, partner, {
        name: 'Ana Beltrán',
        phone: '+529981234567',
        email: 'ana@correo.mx',
        interest: 'Catamarán privado',
      });
      expect(await listNames(partner, { q })).toEqual(['Ana Beltrán']);
    },
  );

  it.each(['%', '_', 'x\u0000y'])('treats the query %j as text', async (q) => {
    const partner = await createTestPartner(server);
    await createTestLead(server, partner);
    expect(await listNames(partner, { q })).toEqual([]);
  });
});

describe('counts', () => {
  it('counts the leads of each filter', async () => {
    const partner = await createTestPartner(server);
    await createLeadOfEachUrgency(partner);
    const { body } = await partner.api.get('/leads/counts');
    expect(body).toMatchObject({ open: 5, new: 4, contacted: 1, won: 0, lost: 1 });
  });

  it.each([
    [MINUTE_MS, 1],
    [HOUR_MS, 0],
  ])('counts a contacted lead as actionable once its follow-up is due', async (delayMs, count) => {
    const partner = await createTestPartner(server);
    const lead = await createTestLead(server, partner);
    await partner.api.patch(`/leads/${lead.id}`).send({ state: 'contacted' });
    await setFollowUp(partner, lead, delayMs);
    server.clock.advance(MINUTE_MS);
    expect((await partner.api.get('/leads/counts')).body.actionable).toBe(count);
  });
});
