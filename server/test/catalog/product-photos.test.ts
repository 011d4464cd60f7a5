import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_PHOTO_COUNT } from '../../src/modules/catalog/operator-schemas.ts';
import { findCoverPhotos } from '../../src/modules/catalog/product-photos.ts';
import { createTestOperator, createTestPartner, createTestProduct } from '../support/factories.ts';
import { createTestPhoto } from '../support/identity-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let operator;
let product;
let productPath;

beforeEach(async () => {
  operator = await createTestOperator(server);
  product = await createTestProduct(server);
  productPath = `/operator/products/${product.id}`;
});

const postPhoto = (content) =>
  operator.api.post(`${productPath}/photos`).attach('photo', content, 'photo.jpg');

async function addPhoto(options?) {
  return (await postPhoto(await createTestPhoto(options).toBuffer()).expect(201)).body;
}

async function getImageWidth(url) {
  const content = await (await fetch(url)).arrayBuffer();
  return (await sharp(content).metadata()).width;
}

describe('product photos', () => {
  it('resizes an upload to the card and hero sizes', async () => {
    const { cardUrl, heroUrl } = await addPhoto({ width: 3000, height: 2000 });
    expect([await getImageWidth(cardUrl), await getImageWidth(heroUrl)]).toEqual([720, 1600]);
  });

  it("computes a placeholder with the photo's colour", async () => {
    const { placeholderHash } = await addPhoto({ background: 'teal' });
    const { r, g } = thumbHashToAverageRGBA(Buffer.from(placeholderHash, 'base64'));
    expect([r, g]).toEqual([expect.closeTo(0, 1), expect.closeTo(0.5, 1)]);
  });

  it('serves a photo with immutable caching', async () => {
    const response = await fetch((await addPhoto()).cardUrl);
    expect(response.headers.get('Cache-Control')).toContain('immutable');
  });

  it('refuses a file that is not an image', async () => {
    const { body } = await postPhoto(Buffer.from('plain text')).expect(422);
    expect(body.fieldErrors).toMatchObject([{ path: 'photo', code: 'invalid_image' }]);
  });

  it('accepts only the limit from concurrent uploads', async () => {
    const content = await createTestPhoto().toBuffer();
    const responses = await Promise.all(
      Array.from({ length: MAX_PHOTO_COUNT + 2 }, () => postPhoto(content)),
    );
    expect(responses.filter(({ status }) => status === 422)).toHaveLength(2);
  });

  it("shows partners the operator's order", async () => {
    const [first, second] = [await addPhoto(), await addPhoto()];
    await operator.api
      .put(`${productPath}/photo-order`)
      .send({ photoIds: [second.id, first.id] })
      .expect(204);
    const partner = await createTestPartner(server);
    expect((await partner.api.get(`/products/${product.id}`)).body.photos).toEqual([second, first]);
  });

  it('refuses an order that omits a photo', async () => {
    const [first] = [await addPhoto(), await addPhoto()];
    await operator.api
      .put(`${productPath}/photo-order`)
      .send({ photoIds: [first.id, first.id] })
      .expect(422);
  });

  it('makes the next photo the cover when the cover is deleted', async () => {
    const [first, second] = [await addPhoto(), await addPhoto()];
    await operator.api.delete(`${productPath}/photos/${first.id}`).expect(204);
    const covers = await findCoverPhotos(server.dependencies, [product.id]);
    expect(covers.get(product.id)).toEqual(second);
  });

  it("deletes a deleted photo's files", async () => {
    const photo = await addPhoto();
    await operator.api.delete(`${productPath}/photos/${photo.id}`);
    expect((await fetch(photo.heroUrl)).status).toBe(404);
  });
});
