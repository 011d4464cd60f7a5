import type { Page } from '@playwright/test';
import { getOperatorProduct } from '../../server/src/modules/catalog/get-product.ts';
import { CONSOLE_SESSION_LIFETIME_MS } from '../../server/src/modules/operators/console-sessions.ts';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
} from '../../server/test/support/factories.ts';
import { createTestPhoto } from '../../server/test/support/identity-factories.ts';
import { createPaidTestSale } from '../../server/test/support/payout-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import {
  getSubmitButton,
  signInToConsole,
  submitConsoleForm,
  submitSignInForms,
} from '../support/console-driver.ts';
import { expect, test } from '../support/fixtures.ts';

/** Submits the form after its session ended, and follows the alert's link to sign in again. */
async function submitAcrossSessions(page: Page, server: TestServer, email: string): Promise<void> {
  server.clock.advance(CONSOLE_SESSION_LIFETIME_MS);
  await getSubmitButton(page).click();
  const [signInPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('alert').getByRole('link', { name: 'Sign in' }).click(),
  ]);
  await signInPage.waitForLoadState();
  await submitSignInForms(signInPage, server, email);
  await signInPage.close();
  await submitConsoleForm(page);
}

async function submitBookingCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Booking code').fill(code);
  await page.getByRole('button', { name: 'Check', exact: true }).click();
}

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

test('a form keeps its text when the session ends before it is submitted', async ({
  page,
  server,
}) => {
  const product = await createTestProduct(server);
  const { email } = await createTestOperator(server);
  await signInToConsole(page, server, email);
  await page.goto(`${server.url}/console/products/${product.id}`);
  await page.getByLabel('Name · English').fill('Sunset sail');

  await submitAcrossSessions(page, server, email);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sunset sail');
});

test('a form keeps its file when the session ends before it is submitted', async ({
  page,
  server,
}) => {
  const product = await createTestProduct(server);
  const { email } = await createTestOperator(server);
  await signInToConsole(page, server, email);
  await page.goto(`${server.url}/console/products/${product.id}/photos`);
  const buffer = await createTestPhoto().toBuffer();
  await page
    .getByLabel('Image')
    .setInputFiles({ name: 'sail.jpg', mimeType: 'image/jpeg', buffer });

  await submitAcrossSessions(page, server, email);

  await expect(page.getByRole('status')).toContainText('Photo added');
});

test('a form keeps its text when the connection fails', async ({ page, server, context }) => {
  await signInToConsole(page, server, (await createTestOperator(server)).email);
  await page.goto(`${server.url}/console/products/new`);
  await page.getByLabel('Name · English').fill('Sunset sail');
  await context.setOffline(true);

  await getSubmitButton(page).click();

  await expect(page.getByRole('alert')).toContainText('We got no answer');
  await expect(page.getByLabel('Name · English')).toHaveValue('Sunset sail');
});

test("a scanner admits another date's voucher after its warning", async ({ page, server }) => {
  const sale = await createPaidTestSale(server, await createTestPartner(server));
  await signInToConsole(page, server, (await createTestOperator(server, 'scanner')).email);

  await submitBookingCode(page, sale.code);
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

  await submitBookingCode(page, 'K7M4-Q9XT');

  await expect(page.getByRole('alert')).toContainText('We got no answer');
  await expect(page.getByLabel('Booking code')).toHaveValue('K7M4-Q9XT');
});

test('the scanner keeps the typed code when the session ends', async ({ page, server }) => {
  const { email } = await createTestOperator(server, 'scanner');
  await signInToConsole(page, server, email);
  server.clock.advance(CONSOLE_SESSION_LIFETIME_MS);

  await submitBookingCode(page, 'K7M4-Q9XT');
  await page.waitForURL(/sign-in/);
  await submitSignInForms(page, server, email);

  await expect(page.getByLabel('Booking code')).toHaveValue('K7M4-Q9XT');
});

test('the scanner keeps an unknown code for its correction', async ({ page, server }) => {
  await signInToConsole(page, server, (await createTestOperator(server, 'scanner')).email);

  await submitBookingCode(page, 'K7M4-Q9XT');
  await page.getByRole('dialog', { name: 'Not found' }).getByRole('button').click();

  await expect(page.getByLabel('Booking code')).toHaveValue('K7M4-Q9XT');
});
