import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.ts';
import { buildProductBody } from '../support/catalog-factories.ts';
import { createTestOperator, createTestPartner, createTestProduct } from '../support/factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let operator;

beforeEach(async () => {
  operator = await createTestOperator(server);
});

const postProduct = (overrides?) =>
  operator.api.post('/operator/products').send(buildProductBody(overrides));
const patchProduct = (product, changes) =>
  operator.api.patch(`/operator/products/${product.id}`).send(changes);

describe('creating a product', () => {
  it('defaults to every day, no cut-off and no capacity', async () => {
    const { body } = await postProduct().expect(201);
    expect(body).toMatchObject({
      active: true,
      operatingDaysOfWeek: [1, 2, 3, 4, 5, 6, 7],
      cutoffMinutes: 0,
      slotCapacity: null,
    });
  });

  it("lists it in the partner's next request", async () => {
    const partner = await createTestPartner(server);
    await partner.api.get('/products');
    const { body } = await postProduct();
    expect((await partner.api.get('/products')).body.items).toMatchObject([{ id: body.id }]);
  });

  it('sorts the slots and removes duplicates', async () => {
    const { body } = await postProduct({ slots: ['13:00', '08:30', '13:00'] });
    expect(body.slots).toEqual(['08:30', '13:00']);
  });

  it("adopts an existing zone's spelling", async () => {
    await createTestProduct(server, { zone: 'Cancún' });
    expect((await postProduct({ zone: ' cancun ' })).body.zone).toBe('Cancún');
  });

  it.each([
    ['name.en', { name: { es: 'Cenotes', en: ' ' } }],
    ['priceAdultMxn', { priceAdultMxn: 0 }],
    ['priceAdultMxn', { priceAdultMxn: 1500.5 }],
    ['priceChildMxn', { priceChildMxn: 1e12 }],
    ['commissionValue', { commissionValue: 101 }],
    ['commissionValue', { commissionType: 'fixed', commissionValue: 190_001 }],
    ['slots', { slots: [] }],
    ['slots.0', { slots: ['25:00'] }],
    ['closedDates.0', { closedDates: ['2027-02-30'] }],
    ['lat', { lat: 91 }],
  ])('refuses an invalid %s in %j', async (path, overrides) => {
    const { body } = await postProduct(overrides).expect(422);
    expect(body.fieldErrors).toMatchObject([{ path }]);
  });

  it('refuses a scanner', async () => {
    operator = await createTestOperator(server, 'scanner');
    await postProduct().expect(403);
  });
});

describe('editing a product', () => {
  it('keeps the fields that the request omits', async () => {
    const product = await createTestProduct(server, { slotCapacity: 12, tags: ['couples'] });
    const { body } = await patchProduct(product, { priceAdultMxn: 160_000 }).expect(200);
    expect(body).toMatchObject({ priceAdultMxn: 160_000, slotCapacity: 12, tags: ['couples'] });
  });

  it('removes the capacity when it is null', async () => {
    const product = await createTestProduct(server, { slotCapacity: 12 });
    expect((await patchProduct(product, { slotCapacity: null })).body.slotCapacity).toBeNull();
  });

  it("adopts another product's spelling of the zone", async () => {
    await createTestProduct(server, { zone: 'Cancún' });
    const product = await createTestProduct(server, { zone: 'Tulum' });
    expect((await patchProduct(product, { zone: 'cancun' })).body.zone).toBe('Cancún');
  });

  it("corrects the spelling of a zone's only product", async () => {
    const product = await createTestProduct(server, { zone: 'Bahia Principe' });
    const { body } = await patchProduct(product, { zone: 'Bahía Príncipe' });
    expect(body.zone).toBe('Bahía Príncipe');
  });

  it('refuses a price below the stored fixed commission', async () => {
    const product = await createTestProduct(server, {
      commissionType: 'fixed',
      commissionValue: 20_000,
    });
    const { body } = await patchProduct(product, { priceAdultMxn: 19_999 }).expect(422);
    expect(body.fieldErrors).toMatchObject([{ code: 'commission_exceeds_price' }]);
  });

  it('answers 404 for an unknown product', async () => {
    await patchProduct({ id: crypto.randomUUID() }, { active: false }).expect(404);
  });

  it('removes a deactivated product from the catalog', async () => {
    const product = await createTestProduct(server);
    const partner = await createTestPartner(server);
    await partner.api.get(`/products/${product.id}`).expect(200);
    await patchProduct(product, { active: false });
    await partner.api.get(`/products/${product.id}`).expect(404);
  });

  it('reaches an open app', async () => {
    const product = await createTestProduct(server);
    const { sessionToken } = await createTestPartner(server);
    const { events } = await connectTestSocket(server, sessionToken);
    await patchProduct(product, { priceAdultMxn: 160_000 });
    await expect.poll(() => events).toContainEqual({ type: 'product.updated', id: product.id });
  });

  it('records the operator and the new price in the audit log', async () => {
    const product = await createTestProduct(server);
    await patchProduct(product, { priceAdultMxn: 160_000 });
    const entries = await server.db
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.entityId, product.id));
    expect(entries).toMatchObject([
      { operatorId: operator.id, action: 'product.update', details: { priceAdultMxn: 160_000 } },
    ]);
  });
});

describe('GET /operator/products', () => {
  it('finds an inactive product, with its text in both languages', async () => {
    await createTestProduct(server);
    const { id, name } = await createTestProduct(server, { active: false });
    const { body } = await operator.api.get('/operator/products?active=false&q=catamaran');
    expect(body.items).toMatchObject([{ id, name }]);
  });
});
