import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { products } from '../../src/db/schema/catalog.ts';
import { sales } from '../../src/db/schema/sales.ts';
import { createTestPartner, createTestProduct } from '../support/factories.ts';
import { createTestLead } from '../support/lead-factories.ts';
import { buildSaleBody, createTestSale, postSale } from '../support/sale-factories.ts';
import { createTestTeam } from '../support/team-factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function sellProduct(productOverrides = {}, bodyOverrides = {}) {
  const { id: productId } = await createTestProduct(server, productOverrides);
  const body = await buildSaleBody(server, { productId, ...bodyOverrides });
  return postSale(await createTestPartner(server), body);
}

const changePrice = (productId: string, priceAdultMxn: number) =>
  server.db.update(products).set({ priceAdultMxn }).where(eq(products.id, productId));

describe('amounts', () => {
  it('acceptance check 2: 10% on 1,500 MXN for 2 adults is 3,000 with a commission of 300', async () => {
    const response = await sellProduct();
    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      totalMxn: 300_000,
      commissionMxn: 30_000,
      shareMxn: 30_000,
      sharePercent: 100,
    });
  });

  it('calculates 35% of 1,800 as exactly 630', async () => {
    const { body } = await sellProduct({ priceAdultMxn: 90_000, commissionValue: 35 });
    expect(body.commissionMxn).toBe(63_000);
  });

  it('pays a fixed commission for children too', async () => {
    const pricing = { commissionType: 'fixed', commissionValue: 12_000 };
    expect((await sellProduct(pricing, { children: 1 })).body.commissionMxn).toBe(36_000);
  });

  it('assigns the rounding remainder of a team split to the seller', async () => {
    const { owner, member } = await createTestTeam(server);
    const product = await createTestProduct(server, { priceAdultMxn: 99_999 });
    const sale = await createTestSale(server, member, { productId: product.id, adults: 1 });
    const ownerView = await owner.api.get(`/sales/${sale.id}`);
    expect([sale.commissionMxn, ownerView.body.shareMxn, sale.shareMxn]).toEqual([
      9999, 6999, 3000,
    ]);
  });

  it('ignores amounts and a state in the request', async () => {
    const { body } = await sellProduct({}, { totalMxn: 1, commissionMxn: 1, state: 'paid' });
    expect(body).toMatchObject({ totalMxn: 300_000, state: 'awaiting_payment' });
  });

  it('answers price_changed with the new amounts when the total differs', async () => {
    const response = await sellProduct({ priceAdultMxn: 160_000 }, { expectedTotalMxn: 300_000 });
    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'price_changed',
      details: { totalMxn: 320_000, shareMxn: 32_000, priceAdultMxn: 160_000 },
    });
    expect(await server.db.$count(sales)).toBe(0);
  });

  it("answers price_changed when only the seller's share differs", async () => {
    const { member } = await createTestTeam(server);
    const body = await buildSaleBody(server, {
      expectedTotalMxn: 300_000,
      expectedShareMxn: 30_000,
    });
    expect((await postSale(member, body)).body.details.shareMxn).toBe(9000);
  });
});

describe('the new sale', () => {
  it('equals what reading it returns', async () => {
    const partner = await createTestPartner(server);
    const sale = await createTestSale(server, partner);
    expect((await partner.api.get(`/sales/${sale.id}`)).body).toEqual(sale);
  });

  it('has a code without look-alike characters and a separate link token', async () => {
    const { body } = await sellProduct();
    expect(body.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(body.paymentLinkUrl).toMatch(new RegExp(`^${server.url}/pay/[\\w-]{32}$`));
  });

  it('expires 24 hours after its creation', async () => {
    expect((await sellProduct()).body.expiresAt).toBe('2027-01-12T14:41:00.000Z');
  });

  it("accepts today's 22:00 slot at 20:30 in Cancún and expires at 22:00", async () => {
    server.clock.setTime('2027-01-11T20:30:00-05:00');
    const { body } = await sellProduct({}, { date: '2027-01-11', slot: '22:00' });
    expect(body).toMatchObject({ date: '2027-01-11', expiresAt: '2027-01-12T03:00:00.000Z' });
  });

  it('normalizes pasted input', async () => {
    const { body } = await sellProduct(
      { category: 'transfer' },
      {
        customerName: '  Ana\nBeltrán\u0000 ',
        customerPhone: '\u202a+52 1 998 123 4567\u202c',
        customerEmail: ' Ana@Example.com ',
        flightNumber: 'y4-3512',
        pickupLocation: ' ',
      },
    );
    expect(body).toMatchObject({
      customerName: 'Ana Beltrán',
      customerPhone: '+529981234567',
      customerEmail: 'ana@example.com',
      flightNumber: 'Y43512',
      pickupLocation: null,
    });
  });

  it("links the seller's lead", async () => {
    const partner = await createTestPartner(server);
    const lead = await createTestLead(server, partner);
    expect((await createTestSale(server, partner, { leadId: lead.id })).leadId).toBe(lead.id);
  });

  it("is announced live to the seller's teammates", async () => {
    const { owner, member } = await createTestTeam(server);
    const { events } = await connectTestSocket(server, owner.sessionToken);
    const sale = await createTestSale(server, member);
    await expect.poll(() => events).toContainEqual({ type: 'sale.updated', id: sale.id });
  });
});

describe('refusals', () => {
  it.each([
    [{ kycState: 'none' }, 'kyc_required'],
    [{ kycState: 'pending' }, 'kyc_required'],
    [{ kycState: 'rejected' }, 'kyc_required'],
    [{ suspendedAt: new Date(0) }, 'account_suspended'],
  ])('refuses a partner with %o as %s', async (overrides, code) => {
    const partner = await createTestPartner(server, overrides);
    const response = await postSale(partner, await buildSaleBody(server));
    expect([response.status, response.body.code]).toEqual([403, code]);
  });

  it.each([
    ['adults', 'too_small', { adults: 0 }],
    ['adults', 'invalid', { adults: 1.5 }],
    ['adults', 'party_too_large', { adults: 15, children: 6 }],
    ['children', 'too_small', { children: -1 }],
    ['date', 'date_past', { date: '2027-01-10' }],
    ['date', 'date_too_far', { date: '2027-07-11' }],
    ['date', 'invalid', { date: '2027-02-30' }],
    ['slot', 'slot_unknown', { slot: '10:00' }],
    ['slot', 'cutoff_passed', { date: '2027-01-11' }],
    ['customerName', 'required', { customerName: ' ' }],
    ['customerPhone', 'missing_country_code', { customerPhone: '998 123 4567' }],
    ['customerEmail', 'invalid_email', { customerEmail: 'emily@' }],
    ['notes', 'too_long', { notes: 'n'.repeat(501) }],
    ['flightNumber', 'invalid_flight_number', { flightNumber: 'tomorrow' }],
    ['flightNumber', 'transfers_only', { flightNumber: 'AA1234' }],
    ['productId', 'product_unavailable', { productId: randomUUID() }],
    ['leadId', 'lead_not_assigned', { leadId: randomUUID() }],
  ])('refuses %s as %s', async (path, code, overrides) => {
    const response = await sellProduct({}, overrides);
    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toMatchObject([{ path, code }]);
  });

  it('refuses an inactive product', async () => {
    const { body } = await sellProduct({ active: false });
    expect(body.fieldErrors).toMatchObject([{ path: 'productId', code: 'product_unavailable' }]);
  });

  it("refuses another partner's lead", async () => {
    const lead = await createTestLead(server, await createTestPartner(server));
    const { body } = await sellProduct({}, { leadId: lead.id });
    expect(body.fieldErrors).toMatchObject([{ path: 'leadId', code: 'lead_not_assigned' }]);
  });

  it('sells the last 3 seats to only one of several concurrent parties of 2', async () => {
    const partner = await createTestPartner(server);
    const product = await createTestProduct(server, { slotCapacity: 3 });
    const body = await buildSaleBody(server, { productId: product.id });
    const responses = await Promise.all(Array.from({ length: 6 }, () => postSale(partner, body)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
  });
});

describe('Idempotency-Key', () => {
  it('is required', async () => {
    const partner = await createTestPartner(server);
    const { body } = await partner.api.post('/sales').send(await buildSaleBody(server));
    expect(body.fieldErrors).toMatchObject([{ path: 'idempotency-key', code: 'required' }]);
  });

  it.each([null, 2])(
    'makes one sale of concurrent repeats at slotCapacity %s',
    async (slotCapacity) => {
      const partner = await createTestPartner(server);
      const product = await createTestProduct(server, { slotCapacity });
      const body = await buildSaleBody(server, { productId: product.id });
      const responses = await Promise.all(
        Array.from({ length: 6 }, () => postSale(partner, body, 'key')),
      );
      const [sale, ...otherSales] = await server.db.select().from(sales);
      expect(otherSales).toEqual([]);
      expect(responses.map((response) => response.body.id)).toEqual(Array(6).fill(sale.id));
    },
  );

  it('returns the same sale although the price has changed since', async () => {
    const partner = await createTestPartner(server);
    const body = await buildSaleBody(server, { expectedTotalMxn: 300_000 });
    const firstResponse = await postSale(partner, body, 'key');
    await changePrice(body.productId, 200_000);
    expect((await postSale(partner, body, 'key')).body).toEqual(firstResponse.body);
  });

  it('refuses the same key with another body and names the existing sale', async () => {
    const partner = await createTestPartner(server);
    const body = await buildSaleBody(server);
    const firstResponse = await postSale(partner, body, 'key');
    const response = await postSale(partner, { ...body, adults: 3 }, 'key');
    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'idempotency_key_reused',
      details: { saleId: firstResponse.body.id },
    });
  });

  it('is scoped to the partner', async () => {
    const body = await buildSaleBody(server);
    await postSale(await createTestPartner(server), body, 'key');
    await postSale(await createTestPartner(server), body, 'key');
    expect(await server.db.$count(sales)).toBe(2);
  });
});
