import { beforeEach, describe, expect, it } from 'vitest';
import { productSchema } from '../../src/modules/catalog/schemas.ts';
import { createApiClient, createTestPartner, createTestProduct } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let partner;

beforeEach(async () => {
  partner = await createTestPartner(server, { partnerType: 'driver' });
});

function createNamedProduct(name, overrides = {}) {
  server.clock.advance(1000);
  return createTestProduct(server, {
    name: { es: name, en: name },
    category: 'tour',
    ...overrides,
  });
}

async function listNames(query = {}) {
  const { body } = await partner.api.get('/products').query(query).expect(200);
  return body.items.map((product) => product.name);
}

describe('GET /products', () => {
  it('requires a session', async () => {
    await createApiClient(server).get('/products').expect(401);
  });

  it('lets an unverified partner browse', async () => {
    await createTestProduct(server);
    const { api } = await createTestPartner(server, { kycState: 'none' });
    expect((await api.get('/products')).body.items).toHaveLength(1);
  });

  it('sends exactly the documented fields', async () => {
    await createTestProduct(server);
    const [product] = (await partner.api.get('/products')).body.items;
    expect(productSchema.parse(product)).toEqual(product);
  });

  it.each([
    [undefined, 'Isla Mujeres en catamarán'],
    ['en-US,en;q=0.9', 'Isla Mujeres by catamaran'],
  ])('selects the text for Accept-Language %s', async (language, expectedName) => {
    await createTestProduct(server);
    const headers = language ? { 'Accept-Language': language } : {};
    const { body } = await partner.api.get('/products').set(headers);
    expect(body.items[0].name).toBe(expectedName);
  });

  it('omits an inactive product', async () => {
    await createTestProduct(server, { active: false });
    expect(await listNames()).toEqual([]);
  });

  it.each([
    [{ category: 'diving' }, { category: 'diving' }],
    [{ zone: 'Tulum' }, { zone: 'Tulum' }],
    [{ zone: 'bahia principe' }, { zone: 'Bahía Príncipe' }],
    [{ minPriceMxn: 150_001 }, { priceAdultMxn: 150_001 }],
    [{ maxPriceMxn: 100_000 }, { priceAdultMxn: 100_000 }],
    [{ durations: 'short,half_day' }, { durationMinutes: 360 }],
    [{ tags: 'families,wheelchair_access' }, { tags: ['families', 'wheelchair_access'] }],
    [{ recommended: 'true' }, { partnerTypes: ['driver'] }],
  ])('filters by %j', async (query, overrides) => {
    await createNamedProduct('Other', {
      durationMinutes: 361,
      tags: ['families'],
      partnerTypes: ['guide'],
    });
    await createNamedProduct('Match', overrides);
    expect(await listNames(query)).toEqual(['Match']);
  });

  it("ranks the products for the caller's partner type first", async () => {
    await createNamedProduct('For drivers', { partnerTypes: ['driver'] });
    await createNamedProduct('For guides', { partnerTypes: ['guide'] });
    expect(await listNames()).toEqual(['For drivers', 'For guides']);
  });

  it('ranks the same request differently for another partner type', async () => {
    await createNamedProduct('For guides', { partnerTypes: ['guide'] });
    await createNamedProduct('For drivers', { partnerTypes: ['driver'] });
    await listNames();
    partner = await createTestPartner(server, { partnerType: 'guide' });
    expect(await listNames()).toEqual(['For guides', 'For drivers']);
  });

  it.each([
    ['commission', ['Fixed 200', 'Percent 150', 'Percent 100']],
    ['price_asc', ['Fixed 200', 'Percent 150', 'Percent 100']],
    ['price_desc', ['Percent 100', 'Percent 150', 'Fixed 200']],
  ])('sorts by %s', async (sort, expectedNames) => {
    await createNamedProduct('Percent 100', { priceAdultMxn: 200_000, commissionValue: 5 });
    await createNamedProduct('Fixed 200', {
      priceAdultMxn: 100_000,
      commissionType: 'fixed',
      commissionValue: 20_000,
    });
    await createNamedProduct('Percent 150');
    expect(await listNames({ sort })).toEqual(expectedNames);
  });

  it('repeats no product when one is added between pages', async () => {
    for (const name of ['Third', 'Second', 'First']) await createNamedProduct(name);
    const { body } = await partner.api.get('/products').query({ limit: 2 });
    await createNamedProduct('Added');
    expect(await listNames({ limit: 2, cursor: body.nextCursor })).toEqual(['Third']);
  });

  it.each([{ category: 'spa' }, { limit: 201 }, { cursor: 'x' }, { tags: 'pets' }])(
    'refuses %j',
    async (query) => {
      await partner.api.get('/products').query(query).expect(422);
    },
  );
});

describe('product search', () => {
  it.each(['catamaran', 'CATAMARÁN', '  vela   catamaran ', 'sunset sail', 'atardecer sail'])(
    'finds a product by "%s"',
    async (q) => {
      const name = { es: 'Catamarán de vela al atardecer', en: 'Sunset sail' };
      await createNamedProduct('', { name });
      await createNamedProduct('Ruinas');
      expect(await listNames({ q })).toEqual([name.es]);
    },
  );

  it.each([
    ['%', '100% selva'],
    ['_', 'Club_21'],
  ])('treats %s as text', async (q, expectedName) => {
    for (const name of ['100% selva', 'Club_21', 'Ruinas']) await createNamedProduct(name);
    expect(await listNames({ q })).toEqual([expectedName]);
  });

  it("finds a product by its category's name", async () => {
    await createNamedProduct('Aeropuerto a Tulum', { category: 'transfer' });
    expect(await listNames({ q: 'traslado' })).toEqual(['Aeropuerto a Tulum']);
  });

  it('ranks a match in the name above a match in the description', async () => {
    await createNamedProduct('Tortugas de Akumal');
    await createNamedProduct('Arrecife', { description: { es: 'Con tortugas.', en: 'Turtles.' } });
    expect(await listNames({ q: 'tortugas' })).toEqual(['Tortugas de Akumal', 'Arrecife']);
  });
});

describe('GET /products/:id', () => {
  it('returns the details in the requested language', async () => {
    const { id } = await createTestProduct(server, {
      inclusions: [{ kind: 'meal', label: { es: 'Comida', en: 'Lunch' } }],
    });
    const { body } = await partner.api.get(`/products/${id}`).set('Accept-Language', 'en');
    expect(body).toMatchObject({
      inclusions: [{ kind: 'meal', label: 'Lunch' }],
      pageUrl: `${server.url}/p/${id}`,
    });
  });

  it('answers 404 for an inactive product', async () => {
    const { id } = await createTestProduct(server, { active: false });
    await partner.api.get(`/products/${id}`).expect(404);
  });
});

describe('GET /products/:id/name', () => {
  it('comes in both languages', async () => {
    const product = await createTestProduct(server);
    expect((await partner.api.get(`/products/${product.id}/name`)).body).toEqual(product.name);
  });

  it('is not found for an inactive product', async () => {
    const product = await createTestProduct(server, { active: false });
    expect((await partner.api.get(`/products/${product.id}/name`)).status).toBe(404);
  });
});

describe('GET /zones', () => {
  it('lists the zones of active products, largest first', async () => {
    for (const zone of ['Cancún', 'Tulum', 'Tulum']) await createTestProduct(server, { zone });
    await createTestProduct(server, { zone: 'Bacalar', active: false });
    expect((await partner.api.get('/zones')).body.items).toEqual(['Tulum', 'Cancún']);
  });
});
