import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { products } from '../../src/db/schema/catalog.ts';
import { getCatalog } from '../../src/modules/catalog/catalog-cache.ts';
import { catalogSchema } from '../../src/modules/catalog/schemas.ts';
import { publishEvents } from '../../src/realtime/publish-events.ts';
import { createTestOperator, createTestPartner, createTestProduct } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let partner;
let product;

beforeEach(async () => {
  partner = await createTestPartner(server);
  product = await createTestProduct(server);
});

async function getSegments(knownSegments = [], language = 'es') {
  const { body } = await partner.api
    .get('/catalog')
    .query({ knownVersions: knownSegments.map((segment) => segment.version).join(',') })
    .set('Accept-Language', language)
    .expect(200);
  return catalogSchema.parse(body).segments;
}

const listSentSegments = (segments) => segments.filter((segment) => segment.products !== null);
const listProducts = (segments) => segments.flatMap((segment) => segment.products ?? []);

async function getListedPrice() {
  return (await partner.api.get('/products')).body.items[0].priceAdultMxn;
}

function updatePriceInDatabase(priceAdultMxn) {
  return server.db.update(products).set({ priceAdultMxn }).where(eq(products.id, product.id));
}

describe('GET /catalog', () => {
  it('sends every active product once', async () => {
    for (let index = 0; index < 40; index++) await createTestProduct(server);
    await createTestProduct(server, { active: false });
    expect(listProducts(await getSegments())).toHaveLength(41);
  });

  it('sends no product when nothing changed', async () => {
    expect(listSentSegments(await getSegments(await getSegments()))).toEqual([]);
  });

  it("sends only an edited product's segment", async () => {
    const knownSegments = await getSegments();
    const operator = await createTestOperator(server);
    await operator.api.patch(`/operator/products/${product.id}`).send({ priceAdultMxn: 160_000 });
    expect(listSentSegments(await getSegments(knownSegments))).toMatchObject([
      { products: [{ priceAdultMxn: 160_000 }] },
    ]);
  });

  it('sends the products again in another language', async () => {
    const segments = await getSegments(await getSegments(), 'en');
    expect(listProducts(segments)).toMatchObject([{ name: 'Isla Mujeres by catamaran' }]);
  });
});

describe('the catalog cache', () => {
  it('reloads when another process publishes an edit', async () => {
    await getListedPrice();
    await updatePriceInDatabase(160_000);
    await publishEvents(server.db, [{ type: 'product.updated', id: product.id, userId: null }]);
    await expect.poll(getListedPrice).toBe(160_000);
  });

  it('reloads after the event listener reconnects', async () => {
    await getListedPrice();
    await updatePriceInDatabase(160_000);
    server.dependencies.eventListener.emit('reconnect');
    expect(await getListedPrice()).toBe(160_000);
  });

  it('discards a load that an invalidation overtakes', async () => {
    const overtakenLoad = getCatalog(server.dependencies);
    server.dependencies.eventListener.emit('reconnect');
    await overtakenLoad;
    await updatePriceInDatabase(160_000);
    expect(await getListedPrice()).toBe(160_000);
  });

  it('retries after a failed load', async () => {
    vi.spyOn(server.dependencies.pool, 'query').mockRejectedValueOnce(new Error('Connection lost'));
    await expect(getCatalog(server.dependencies)).rejects.toThrow();
    expect(await getListedPrice()).toBe(150_000);
  });
});
