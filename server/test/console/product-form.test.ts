import { describe, expect, it } from 'vitest';
import { toCentavos, toDates, toSlots } from '../../src/web/console/typed-input.ts';
import { createTestConsole } from '../support/console-client.ts';
import { createTestProduct } from '../support/factories.ts';
import { createTestPhoto } from '../support/identity-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const PRODUCT_FORM = {
  'name.es': 'Tres cenotes',
  'name.en': 'Three cenotes',
  'description.es': 'Nada en tres cavernas.',
  'description.en': 'Swim in three caverns.',
  'meetingPoint.es': 'Km 14',
  'meetingPoint.en': 'Km 14',
  category: 'cenote',
  zone: 'Puerto Morelos',
  active: 'true',
  coordinates: '(20.8653, −87.0322)',
  priceAdultMxn: '$1,899.50',
  priceChildMxn: '0',
  commissionType: 'percent',
  commissionValue: '12 %',
  operatingDaysOfWeek: ['1', '6'],
  slots: '1 pm, 8:30',
};

async function submitProduct(overrides = {}) {
  const client = await createTestConsole(server);
  const { text } = await client.submit('/products/new', { ...PRODUCT_FORM, ...overrides });
  const [product] = (await client.operator.api.get('/operator/products')).body.items;
  const invalidFieldNames = [...text.matchAll(/id="field-([\w.]+)-error"/g)].map(
    ([, name]) => name,
  );
  return { product, invalidFieldNames };
}

describe('typed input', () => {
  it.each([
    ['1500', 150_000],
    ['$1,500', 150_000],
    ['MX$ 1,500.5', 150_050],
    ['1 500 MXN', 150_000],
    ['1500,50', 150_050],
    ['1.500,50', 150_050],
    ['19.99', 1999],
    ['0', 0],
  ])('reads %s as %i centavos', (input, expectedCentavos) => {
    expect(toCentavos(input)).toBe(expectedCentavos);
  });

  it.each(['1.500', '-5', '1,50,0', '12.345', 'USD 20', '$'])(
    'does not guess the amount %s',
    (input) => {
      expect(toCentavos(input)).toBe(input);
    },
  );

  it('reads times of day', () => {
    expect(toSlots('9, 9.30; 2 p. m. 12am 12:15 PM 18h')).toEqual([
      '09:00',
      '09:30',
      '14:00',
      '00:00',
      '12:15',
      '18:00',
    ]);
  });

  it('reads dates with the day first', () => {
    expect(toDates('5/2/2027, 2027-12-25')).toEqual(['2027-02-05', '2027-12-25']);
  });
});

describe('the product form', () => {
  it('stores typed amounts, times and coordinates', async () => {
    expect((await submitProduct()).product).toMatchObject({
      priceAdultMxn: 189_950,
      commissionValue: 12,
      slots: ['08:30', '13:00'],
      operatingDaysOfWeek: [1, 6],
      lat: 20.8653,
      lng: -87.0322,
    });
  });

  it('reads a fixed commission in pesos', async () => {
    const { product } = await submitProduct({ commissionType: 'fixed', commissionValue: '$120' });
    expect(product.commissionValue).toBe(12_000);
  });

  it('pairs the lines of a list in both languages', async () => {
    const { product } = await submitProduct({
      'whatToBring.es': 'Toalla\r\n\r\nGorra',
      'whatToBring.en': 'Towel\r\nCap',
    });
    expect(product.whatToBring).toEqual([
      { es: 'Toalla', en: 'Towel' },
      { es: 'Gorra', en: 'Cap' },
    ]);
  });

  it.each([
    [{ priceAdultMxn: '1.500' }, 'priceAdultMxn'],
    [{ priceAdultMxn: '9'.repeat(400) }, 'priceAdultMxn'],
    [{ commissionValue: '120' }, 'commissionValue'],
    [{ coordinates: '20,8653 -87,0322' }, 'coordinates'],
    [{ slots: '9, 25:00' }, 'slots'],
    [{ closedDates: '31/02/2027' }, 'closedDates'],
    [{ 'exclusions.es': 'Propinas\nFotos', 'exclusions.en': 'Tips' }, 'exclusions.en'],
    [{ 'inclusions.2.kind': 'meal', 'inclusions.2.label.es': 'Comida' }, 'inclusions.2.label.en'],
  ])('marks the field of invalid input %#', async (overrides, expectedName) => {
    expect((await submitProduct(overrides)).invalidFieldNames).toEqual([expectedName]);
  });
});

describe('the photo forms', () => {
  async function setUpPhotos() {
    const client = await createTestConsole(server);
    const { id } = await createTestProduct(server);
    const path = `/products/${id}/photos`;
    for (const background of ['red', 'blue']) {
      const [hiddenFields, photo] = [
        await client.readHiddenFields(path),
        await createTestPhoto({ background }).toBuffer(),
      ];
      await client.agent
        .post(`/console${path}`)
        .field(hiddenFields)
        .attach('photo', photo, 'photo.jpg')
        .expect(303);
    }
    const listPhotoIds = async () =>
      (await client.operator.api.get(`/operator/products/${id}`)).body.photos.map(
        (photo) => photo.id,
      );
    return { client, path, listPhotoIds, photoIds: await listPhotoIds() };
  }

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
});
