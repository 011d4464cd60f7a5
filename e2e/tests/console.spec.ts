import { getOperatorProduct } from '../../server/src/modules/catalog/get-product.ts';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
} from '../../server/test/support/factories.ts';
import { createPaidTestSale } from '../../server/test/support/payout-factories.ts';
import { signInToConsole, submitConsoleForm } from '../support/console-driver.ts';
import { expect, test } from '../support/fixtures.ts';

test('saving an untouched product form changes nothing', async ({ page, server }) => {
  const product = await createTestProduct(server, {
    description: {
      es: 'Un día de vela.\n\nY "arrecife" & <playa>.',
      en: 'A day of sailing.\n\nAnd reef.',
    },
    priceAdultMxn: 149_950,
    commissionType: 'fixed',
    commissionValue: 12_050,
    operatingDaysOfWeek: [2, 7],
    closedDates: ['2027-02-05', '2027-12-25'],
    slotCapacity: 24,
    minimumAge: 0,
    languages: ['es', 'ja'],
    tags: ['couples'],
    partnerTypes: ['guide'],
    inclusions: [{ kind: 'meal', label: { es: 'Comida', en: 'Lunch' } }],
    exclusions: [
      { es: 'Propinas', en: 'Tips' },
      { es: 'Fotos', en: 'Photos' },
    ],
    instructions: { es: 'Llega temprano.', en: 'Arrive early.' },
    active: false,
  });
  await signInToConsole(page, server, (await createTestOperator(server)).email);

  await page.goto(`${server.url}/console/products/${product.id}`);
  await submitConsoleForm(page);

  await expect(page.getByRole('status')).toContainText('Changes saved');
  expect(await getOperatorProduct(server.dependencies, product.id)).toMatchObject(product);
});

test("a scanner admits another date's voucher after its warning", async ({ page, server }) => {
  const sale = await createPaidTestSale(server, await createTestPartner(server));
  await signInToConsole(page, server, (await createTestOperator(server, 'scanner')).email);

  await page.getByLabel('Booking code').fill(sale.code);
  await page.getByRole('button', { name: 'Check', exact: true }).click();
  await page
    .getByRole('dialog', { name: 'Another date' })
    .getByRole('button', { name: 'Check in anyway' })
    .click();

  await expect(page.getByRole('dialog', { name: 'Valid' })).toBeVisible();
});

test('the scanner keeps the typed code when the connection fails', async ({
  page,
  server,
  context,
}) => {
  await signInToConsole(page, server, (await createTestOperator(server, 'scanner')).email);
  await context.setOffline(true);

  await page.getByLabel('Booking code').fill('K7M4-Q9XT');
  await page.getByRole('button', { name: 'Check', exact: true }).click();

  await expect(page.getByRole('alert')).toContainText('We got no answer');
  await expect(page.getByLabel('Booking code')).toHaveValue('K7M4-Q9XT');
});
