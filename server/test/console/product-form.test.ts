import { describe, expect, it } from 'vitest';
import { createTestConsole, readFieldErrors } from '../support/console-client.ts';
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
  return { product, fieldErrors: readFieldErrors(text) };
}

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
    ['priceAdultMxn', '1.500', 'We can’t read “1.500”'],
    ['priceAdultMxn', 'USD 80', 'Enter Mexican pesos'],
    ['priceAdultMxn', '0', 'The minimum is $0.01.'],
    ['priceAdultMxn', '99,000,000', 'The maximum is $'],
    ['priceAdultMxn', '9'.repeat(400), 'We can’t read'],
    ['priceChildMxn', '', 'This is required'],
    ['commissionValue', '12.5%', 'Enter a whole percentage'],
    ['commissionValue', '$120', 'change the commission type'],
    ['commissionValue', '120', 'can’t exceed 100%'],
    ['coordinates', '20,8653 -87,0322', 'each with a decimal point'],
    ['coordinates', '', 'This is required'],
    ['slots', '9, 25:00', '“25:00” is not a time'],
    ['slots', '9:00 a 17:00', '“9:00 a 17:00” is not a time'],
    ['slots', '', 'This is required'],
    ['closedDates', '1/1/2027, 31/02/2027', 'We can’t read the date “31/02/2027”'],
    ['closedDates', '12/25/2027', 'day/month/year'],
    ['durationMinutes', '2 horas', '“2 horas” is not a whole number'],
    ['minimumAge', '180', 'The maximum is 99.'],
  ])('names the cause when %s is "%s"', async (name, value, expectedMessage) => {
    const { fieldErrors } = await submitProduct({ [name]: value });
    expect(fieldErrors).toEqual({ [name]: expect.stringContaining(expectedMessage) });
  });

  it.each([
    ['exclusions.en', { 'exclusions.es': 'Propinas\nFotos', 'exclusions.en': 'Tips' }],
    ['inclusions.2.label.en', { 'inclusions.2.kind': 'meal', 'inclusions.2.label.es': 'Comida' }],
    ['instructions.es', { 'instructions.en': 'Arrive early.' }],
  ])('asks for the missing translation in %s', async (name, overrides) => {
    const { fieldErrors } = await submitProduct(overrides);
    expect(fieldErrors).toEqual({ [name]: expect.stringContaining('A translation is missing') });
  });
});
