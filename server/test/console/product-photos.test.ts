import { describe, expect, it } from 'vitest';
import { createTestConsole, readFieldErrors } from '../support/console-client.ts';
import { createTestProduct } from '../support/factories.ts';
import { createTestPhoto } from '../support/identity-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

/** A product with a red and a blue photo, each uploaded from a newly opened form. */
async function setUpPhotos() {
  const client = await createTestConsole(server);
  const { id } = await createTestProduct(server);
  const path = `/products/${id}/photos`;
  async function uploadPhoto(background: string, hiddenFields: Record<string, string>) {
    const photo = await createTestPhoto({ background }).toBuffer();
    await client.postFiles(path, hiddenFields, { photo }).expect(303);
  }
  async function listPhotoIds(): Promise<string[]> {
    const { body } = await client.operator.api.get(`/operator/products/${id}`);
    return body.photos.map((photo) => photo.id);
  }
  await uploadPhoto('red', await client.readHiddenFields(path));
  await uploadPhoto('blue', await client.readHiddenFields(path));
  return { client, path, uploadPhoto, listPhotoIds, photoIds: await listPhotoIds() };
}

describe('the photo forms', () => {
  it('make a photo the cover', async () => {
    const { client, path, photoIds, listPhotoIds } = await setUpPhotos();
    await client.submit(`${path}/${photoIds[1]}/cover`);
    expect(await listPhotoIds()).toEqual(photoIds.toReversed());
  });

  it('delete a photo', async () => {
    const { client, path, photoIds, listPhotoIds } = await setUpPhotos();
    await client.submit(`${path}/${photoIds[0]}/delete`);
    expect(await listPhotoIds()).toEqual([photoIds[1]]);
  });

  it('add another photo from a form that the back button restored', async () => {
    const { client, path, uploadPhoto, listPhotoIds } = await setUpPhotos();
    const hiddenFields = await client.readHiddenFields(path);
    await uploadPhoto('green', hiddenFields);
    await uploadPhoto('yellow', hiddenFields);
    expect(await listPhotoIds()).toHaveLength(4);
  });

  it('name the cause when the file is not an image', async () => {
    const { client, path } = await setUpPhotos();
    const files = { photo: Buffer.from('%PDF-1.7') };
    const { text } = await client.postFiles(path, await client.readHiddenFields(path), files);
    expect(readFieldErrors(text)).toEqual({ photo: 'Upload a JPEG, PNG or WebP image.' });
  });
});
