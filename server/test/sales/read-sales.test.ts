import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/domain/calendar.ts';
import { checkInTestSale } from '../support/check-in-factories.ts';
import { createTestPartner, signInTestPartner } from '../support/factories.ts';
import { createTestLead } from '../support/lead-factories.ts';
import { createTestSale, payTestSale } from '../support/sale-factories.ts';
import { addTestMember, createTestTeam } from '../support/team-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function listSaleIds(partner, query = {}) {
  const response = await partner.api.get('/sales').query(query).expect(200);
  return response.body.items.map((sale) => sale.id);
}

describe('GET /sales', () => {
  it("lists only the caller's sales, newest first", async () => {
    const partner = await createTestPartner(server);
    const olderSale = await createTestSale(server, partner);
    server.clock.advance(MINUTE_MS);
    const newerSale = await createTestSale(server, partner);
    await createTestSale(server, await createTestPartner(server));
    expect(await listSaleIds(partner)).toEqual([newerSale.id, olderSale.id]);
  });

  it('pages through sales created at one instant without a gap or a repeat', async () => {
    const partner = await createTestPartner(server);
    for (let index = 0; index < 3; index += 1) await createTestSale(server, partner);
    const { body } = await partner.api.get('/sales').query({ limit: 2 });
    const lastIds = await listSaleIds(partner, { limit: 2, cursor: body.nextCursor });
    expect([...body.items.map(({ id }) => id), ...lastIds]).toEqual(await listSaleIds(partner));
  });

  it('filters an overdue sale as expired before the sweep stores that', async () => {
    const seller = await createTestPartner(server);
    const sale = await createTestSale(server, seller);
    server.clock.advance(DAY_MS);
    const partner = await signInTestPartner(server, seller);
    expect(await listSaleIds(partner, { state: 'expired' })).toEqual([sale.id]);
    expect(await listSaleIds(partner, { state: 'awaiting_payment' })).toEqual([]);
  });

  it('filters by lead', async () => {
    const partner = await createTestPartner(server);
    const lead = await createTestLead(server, partner);
    const sale = await createTestSale(server, partner, { leadId: lead.id });
    await createTestSale(server, partner);
    expect(await listSaleIds(partner, { leadId: lead.id })).toEqual([sale.id]);
  });

  it.each([
    ['a name without its accent', () => 'BELTRAN ana'],
    ['a phone number', () => '998 123 4567'],
    ['a phone number with parentheses', () => '+52 (998) 123-4567'],
    ['a phone number with dots', () => '998.123.4567'],
    ['the code after a number sign', (code) => `#${code}`],
    ['the code', (code) => code],
    ['the code with its dash', (code) => `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase()],
  ])('finds a sale by %s', async (_description, buildQuery) => {
    const partner = await createTestPartner(server);
    const customer = { customerName: 'Ana Beltrán', customerPhone: '+529981234567' };
    const sale = await createTestSale(server, partner, customer);
    await createTestSale(server, partner);
    expect(await listSaleIds(partner, { q: buildQuery(sale.code) })).toEqual([sale.id]);
  });

  it.each(['%', '_', "'\u0000"])('treats the query %j as text', async (q) => {
    const partner = await createTestPartner(server);
    await createTestSale(server, partner);
    expect(await listSaleIds(partner, { q })).toEqual([]);
  });

  it('counts the sales that await payment or check-in', async () => {
    const seller = await createTestPartner(server);
    await createTestSale(server, seller);
    await payTestSale(server, await createTestSale(server, seller));
    server.clock.advance(DAY_MS);
    const partner = await signInTestPartner(server, seller);
    await createTestSale(server, partner);
    expect((await partner.api.get('/sales/counts')).body).toEqual({ awaiting_payment: 1, paid: 1 });
  });
});

describe('GET /sales/:id', () => {
  it('localizes the product', async () => {
    const partner = await createTestPartner(server);
    const sale = await createTestSale(server, partner);
    const { body } = await partner.api.get(`/sales/${sale.id}`).set('Accept-Language', 'en');
    expect([sale.productName, body.productName]).toEqual([
      'Isla Mujeres en catamarán',
      'Isla Mujeres by catamaran',
    ]);
  });

  it("also names the product in the customer's language", async () => {
    const partner = await createTestPartner(server);
    const sale = await createTestSale(server, partner, { customerLocale: 'en' });
    expect(sale.customerProductName).toBe('Isla Mujeres by catamaran');
  });

  it('has the timeline and the pay date of a checked-in sale', async () => {
    const partner = await createTestPartner(server);
    const sale = await createTestSale(server, partner);
    await payTestSale(server, sale);
    await checkInTestSale(server, sale);
    expect((await partner.api.get(`/sales/${sale.id}`)).body).toMatchObject({
      timeline: [{ type: 'created' }, { type: 'paid' }, { type: 'checked_in' }],
      commissionStatus: { payDate: '2027-01-22' },
    });
  });

  it("is not found for another partner's sale", async () => {
    const sale = await createTestSale(server, await createTestPartner(server));
    const { api } = await createTestPartner(server);
    expect((await api.get(`/sales/${sale.id}`)).status).toBe(404);
  });

  it('is not found for an unknown id', async () => {
    const { api } = await createTestPartner(server);
    expect((await api.get(`/sales/${randomUUID()}`)).status).toBe(404);
  });
});

describe('in a team', () => {
  it("shows the owner a member's sale with its customer and the owner's share", async () => {
    const { owner, member } = await createTestTeam(server);
    await createTestSale(server, member);
    expect((await owner.api.get('/sales?scope=team')).body.items).toMatchObject([
      {
        customerName: 'Emily Carter',
        sellerName: 'Diego Mena',
        shareMxn: 21_000,
        isOwnSale: false,
      },
    ]);
  });

  it("hides from the owner a member's sale from before the team", async () => {
    const { owner } = await createTestTeam(server);
    const newMember = await createTestPartner(server);
    const sale = await createTestSale(server, newMember);
    await addTestMember(owner, newMember, 10);
    expect(await listSaleIds(owner, { scope: 'team' })).toEqual([]);
    expect((await owner.api.get(`/sales/${sale.id}`)).status).toBe(404);
  });

  it("hides from a member the team's sales from before they joined", async () => {
    const { owner } = await createTestTeam(server);
    const sale = await createTestSale(server, owner);
    const newMember = await createTestPartner(server);
    await addTestMember(owner, newMember, 10);
    expect(await listSaleIds(newMember, { scope: 'team' })).toEqual([]);
    expect((await newMember.api.get(`/sales/${sale.id}`)).status).toBe(404);
  });

  it("shows a member only the code, product, date, state and own share of a teammate's sale", async () => {
    const { owner, member } = await createTestTeam(server);
    const sale = await createTestSale(server, owner, { notes: 'Suite 12' });
    await payTestSale(server, sale);
    const detail = await member.api.get(`/sales/${sale.id}`);
    const list = await member.api.get('/sales?scope=team');
    expect(detail.body).toMatchObject({
      code: sale.code,
      state: 'paid',
      shareMxn: 9000,
      customerName: null,
      paymentLinkUrl: null,
      voucher: null,
    });
    expect(list.body.items).toMatchObject([{ code: sale.code, customerName: null }]);
    expect(detail.text + list.text).not.toMatch(/emily|2125550123|Suite|\/pay\/|:300000/i);
  });

  it("lets a member find a teammate's sale by code but not by customer", async () => {
    const { owner, member } = await createTestTeam(server);
    const teammateSale = await createTestSale(server, owner);
    const ownSale = await createTestSale(server, member);
    const search = (q) => listSaleIds(member, { scope: 'team', q });
    expect(await search('emily')).toEqual([ownSale.id]);
    expect(await search(teammateSale.code)).toEqual([teammateSale.id]);
  });

  it("does not let a member filter teammates' sales by lead", async () => {
    const { owner, member } = await createTestTeam(server);
    const lead = await createTestLead(server, owner);
    await createTestSale(server, owner, { leadId: lead.id });
    expect(await listSaleIds(member, { scope: 'team', leadId: lead.id })).toEqual([]);
  });

  it('lists no team sales for a partner without a team', async () => {
    const partner = await createTestPartner(server);
    await createTestSale(server, partner);
    expect(await listSaleIds(partner, { scope: 'team' })).toEqual([]);
  });
});
