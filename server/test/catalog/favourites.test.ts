import { beforeEach, describe, expect, it } from 'vitest';
import { createTestPartner, createTestProduct } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let partner;
let product;

beforeEach(async () => {
  partner = await createTestPartner(server);
  product = await createTestProduct(server);
  await partner.api.put(`/favourites/${product.id}`).expect(204);
});

async function listFavourites({ api }) {
  return (await api.get('/favourites').expect(200)).body.productIds;
}

describe('favourites', () => {
  it('stores a product once when it is added twice', async () => {
    await partner.api.put(`/favourites/${product.id}`).expect(204);
    expect(await listFavourites(partner)).toEqual([product.id]);
  });

  it('removes a product', async () => {
    await partner.api.delete(`/favourites/${product.id}`).expect(204);
    expect(await listFavourites(partner)).toEqual([]);
  });

  it("does not list another partner's favourites", async () => {
    expect(await listFavourites(await createTestPartner(server))).toEqual([]);
  });

  it('answers 404 for an unknown product', async () => {
    await partner.api.put(`/favourites/${crypto.randomUUID()}`).expect(404);
  });
});
