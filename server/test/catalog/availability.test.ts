import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { sales } from '../../src/db/schema/sales.ts';
import { markSlotClosed } from '../../src/modules/catalog/close-slot.ts';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
  signInTestPartner,
} from '../support/factories.ts';
import { runContended } from '../support/lock-helpers.ts';
import { buildSaleBody, createTestSale, postSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

// The clock starts on Monday 11 January 2027 at 09:41 in Cancún.
const TODAY = '2027-01-11';
const WEDNESDAY = '2027-01-13';

const server = await useTestServer();
let partner;

beforeEach(async () => {
  partner = await createTestPartner(server);
});

async function sellProduct(product, overrides = {}) {
  const body = await buildSaleBody(server, {
    productId: product.id,
    date: WEDNESDAY,
    ...overrides,
  });
  return postSale(partner, body);
}

const createSale = (product, overrides = {}) =>
  createTestSale(server, partner, { productId: product.id, date: WEDNESDAY, ...overrides });

async function listAvailability(product, from = WEDNESDAY, to = from) {
  const path = `/products/${product.id}/availability`;
  return (await partner.api.get(path).query({ from, to }).expect(200)).body.items;
}

const createLimitedProduct = (slotCapacity) =>
  createTestProduct(server, { slots: ['09:00'], slotCapacity });

const closeSlot = (product) =>
  server.db.transaction((tx) =>
    markSlotClosed(tx, { productId: product.id, date: WEDNESDAY, slot: '09:00' }),
  );

describe('GET /products/:id/availability', () => {
  it('reports null seats without a capacity', async () => {
    expect(await listAvailability(await createLimitedProduct(null))).toEqual([
      { date: WEDNESDAY, slot: '09:00', remainingSeatCount: null },
    ]);
  });

  it('omits non-operating days and closed dates', async () => {
    const product = await createTestProduct(server, {
      slots: ['14:00'],
      operatingDaysOfWeek: [2, 3, 7],
      closedDates: [WEDNESDAY],
    });
    const items = await listAvailability(product, TODAY, '2027-01-18');
    expect(items.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-17']);
  });

  it('omits a slot at its cut-off', async () => {
    const product = await createTestProduct(server, {
      slots: ['10:41', '10:42'],
      cutoffMinutes: 60,
    });
    expect(await listAvailability(product, TODAY)).toMatchObject([{ slot: '10:42' }]);
  });

  it("offers tonight's slot after midnight UTC", async () => {
    server.clock.setTime('2027-01-12T01:30:00Z');
    partner = await signInTestPartner(server, partner);
    const product = await createTestProduct(server);
    expect(await listAvailability(product, TODAY)).toMatchObject([{ date: TODAY, slot: '22:00' }]);
  });

  it('limits a wider range to today and the next 180 days', async () => {
    const product = await createTestProduct(server, { slots: ['14:00'] });
    const items = await listAvailability(product, '1990-01-01', '2099-12-31');
    expect([items[0].date, items.at(-1).date]).toEqual([TODAY, '2027-07-10']);
  });

  it('counts adults and children against the capacity', async () => {
    const product = await createLimitedProduct(7);
    await createSale(product, { adults: 2, children: 1 });
    expect(await listAvailability(product)).toMatchObject([{ remainingSeatCount: 4 }]);
  });

  it('reports 0 seats when the capacity is lowered below the seats sold', async () => {
    const product = await createLimitedProduct(7);
    await createSale(product);
    const operator = await createTestOperator(server);
    await operator.api.patch(`/operator/products/${product.id}`).send({ slotCapacity: 1 });
    expect(await listAvailability(product)).toMatchObject([{ remainingSeatCount: 0 }]);
  });

  it.each([
    ['paid', 0],
    ['checked_in', 0],
    ['no_show', 0],
    ['cancelled', 2],
    ['expired', 2],
    ['refunded', 2],
  ])('leaves the seats of a %s sale at %i', async (state, remainingSeatCount) => {
    const product = await createLimitedProduct(2);
    const sale = await createSale(product);
    await server.db.update(sales).set({ state }).where(eq(sales.id, sale.id));
    expect(await listAvailability(product)).toMatchObject([{ remainingSeatCount }]);
  });

  it('omits a closed slot', async () => {
    const product = await createLimitedProduct(null);
    await closeSlot(product);
    expect(await listAvailability(product)).toEqual([]);
  });

  it('lists a reopened slot', async () => {
    const product = await createLimitedProduct(null);
    await closeSlot(product);
    const { api } = await createTestOperator(server);
    await api.delete(`/operator/products/${product.id}/closed-slots/${WEDNESDAY}/09:00`);
    expect(await listAvailability(product)).toHaveLength(1);
  });

  it('refuses a range that ends before it starts', async () => {
    const { id } = await createTestProduct(server);
    await partner.api.get(`/products/${id}/availability?from=${WEDNESDAY}&to=${TODAY}`).expect(422);
  });
});

describe('reserving seats for a sale', () => {
  it.each([
    ['date_past', {}, { date: '2027-01-10' }],
    ['date_too_far', {}, { date: '2027-07-11' }],
    ['date_closed', { operatingDaysOfWeek: [1, 2] }, {}],
    ['date_closed', { closedDates: [WEDNESDAY] }, {}],
    ['slot_unknown', {}, { slot: '10:00' }],
    ['cutoff_passed', { cutoffMinutes: 300 }, { date: TODAY, slot: '14:00' }],
    ['adults_only', { tags: ['adults_only'] }, { children: 1 }],
  ])('refuses with %s for the product %j', async (code, productOverrides, saleOverrides) => {
    const product = await createTestProduct(server, productOverrides);
    const { body } = await sellProduct(product, saleOverrides);
    expect(body.fieldErrors).toMatchObject([{ code }]);
  });

  it('refuses a closed slot', async () => {
    const product = await createLimitedProduct(null);
    await closeSlot(product);
    const { body } = await sellProduct(product);
    expect(body.fieldErrors).toMatchObject([{ code: 'slot_closed' }]);
  });

  it('reports the remaining seats to a larger party', async () => {
    const { body } = await sellProduct(await createLimitedProduct(1));
    expect(body).toMatchObject({ code: 'not_enough_seats', details: { remainingSeatCount: 1 } });
  });

  it('stores no sale for a party that does not fit', async () => {
    await sellProduct(await createLimitedProduct(1));
    expect(await server.db.$count(sales)).toBe(0);
  });

  it('accepts one of two concurrent sales of 2 when 3 seats are left', async () => {
    const product = await createLimitedProduct(3);
    const body = await buildSaleBody(server, { productId: product.id });
    const sellers = [partner, await createTestPartner(server)];
    // Blocking inserts, but not reads, keeps both requests in their transactions at the same time.
    const responses = await runContended(
      server,
      (tx) => tx.execute(sql`lock table ${sales} in share mode`),
      sellers.map((seller) => () => postSale(seller, body)),
    );
    expect(responses.map(({ status }) => status)).toEqual([201, 409]);
  });
});

describe('GET /available-products', () => {
  it('omits the products that are full or closed on the date', async () => {
    const openProduct = await createLimitedProduct(3);
    const fullProduct = await createLimitedProduct(2);
    await createSale(openProduct);
    await createSale(fullProduct);
    await createTestProduct(server, { closedDates: [WEDNESDAY] });
    const { body } = await partner.api.get('/available-products').query({ date: WEDNESDAY });
    expect(body.productIds).toEqual([openProduct.id]);
  });
});

describe('GET /recently-sold-products', () => {
  it('lists each product once, most recent first', async () => {
    const [first, second] = [await createTestProduct(server), await createTestProduct(server)];
    for (const product of [first, second, first]) {
      server.clock.advance(1000);
      await createSale(product);
    }
    const { body } = await partner.api.get('/recently-sold-products');
    expect(body.productIds).toEqual([first.id, second.id]);
  });

  it("omits another partner's sales", async () => {
    await createSale(await createTestProduct(server));
    const { api } = await createTestPartner(server);
    expect((await api.get('/recently-sold-products')).body.productIds).toEqual([]);
  });
});
