import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { sales } from '../../server/src/db/schema/sales.ts';
import { createTestPartner, createTestProduct } from '../../server/test/support/factories.ts';
import { createTestSale } from '../../server/test/support/sale-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import type { AppDriver } from '../support/app-driver.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillSaleForm, payInBrowser, submitSaleForm, TEST_CUSTOMER } from '../support/sale-flow.ts';

async function signInByEmail(app: AppDriver, server: TestServer, email: string) {
  await app.getButton('Continue with email').click();
  await app.getInput('Email').fill(email);
  await app.getButton('Send code').click();
  await expect(app.getInput('Six-digit code')).toBeAttached();
  await app.getInput('Six-digit code').fill(server.inbox.getLatestCode(email));
  await expect(app.page.getByRole('tablist')).toBeVisible();
}

test('acceptance checks 2 and 5: a partner signs in and sells, and the customer pays and gets the voucher', async ({
  app,
  server,
  page,
}) => {
  const partner = await createTestPartner(server);
  await createTestProduct(server);
  await app.open();
  await signInByEmail(app, server, partner.email);

  await app.getButton(/Isla Mujeres by catamaran/).click();
  await app.getButton('Create sale').click();
  await fillSaleForm(app);
  await expect(app.getText('$3,000 MXN')).toBeVisible();
  await expect(app.getText(/^\$300$/)).toBeVisible();
  const paymentLinkUrl = await submitSaleForm(app);

  const customerPage = await payInBrowser(page, paymentLinkUrl);
  await expect(customerPage.getByText('Marina Punta Norte, pier 2')).toBeVisible();
  await expect(app.getText('Emily has paid. The booking is confirmed.')).toBeVisible();
  await server.runJobs();
  expect(server.inbox.getMails(TEST_CUSTOMER.email)).toMatchObject([
    { text: expect.stringContaining('Marina Punta Norte') },
  ]);
  await expect(app.getText(/^Sent today/)).toBeVisible();
});

test('a shared payment link takes six taps from the catalog, a chosen date and slot included', async ({
  app,
  server,
  context,
  page,
}) => {
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: '' }));
  await createTestProduct(server);
  await app.open(await createTestPartner(server));

  await app.getButton(/Isla Mujeres by catamaran/).click();
  await app.getButton('Create sale').click();
  await page.getByRole('radio', { name: 'Wednesday 13 Jan' }).click();
  await page.getByRole('radio', { name: '14:00' }).click();
  await fillSaleForm(app);
  await app.getButton('Create payment link').click();
  const [request] = await Promise.all([
    context.waitForEvent('request', (candidate) => candidate.url().includes('wa.me')),
    app.getButton('Send via WhatsApp').click(),
  ]);

  expect(decodeURIComponent(request.url())).toMatch(
    /wa\.me\/12125550123\?text=Hi Emily!.*Wed 13 Jan at 14:00.*MX\$3,000.*\/pay\//s,
  );
});

test('a lost response and a restart create one sale', async ({ app, server, page }) => {
  const product = await createTestProduct(server);
  await app.open(await createTestPartner(server));
  await app.navigate('NewSale', { productId: product.id });
  await fillSaleForm(app);
  await page.route(
    `${server.url}/sales`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await app.getButton('Create payment link').click();
  await expect(app.getText(/We got no answer/)).toBeVisible();

  await app.restart();
  await app.navigate('NewSale', { productId: product.id });
  await expect(app.getInput('Customer name')).toHaveValue(TEST_CUSTOMER.name);
  await submitSaleForm(app);

  expect(await server.db.$count(sales)).toBe(1);
});

test("the next partner finds nothing of the previous one's, on screen or on disk", async ({
  app,
  server,
  page,
}) => {
  const product = await createTestProduct(server);
  await app.open(await createTestPartner(server));
  await app.navigate('NewSale', { productId: product.id });
  await fillSaleForm(app);
  await submitSaleForm(app);
  await app.getButton('Back').click();
  await app.openTab('Profile');
  await app.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  const nextPartner = await createTestPartner(server, { name: 'Diego Mena' });
  await signInByEmail(app, server, nextPartner.email);
  await app.setOffline(true);
  await app.openTab('Sales');
  await expect(page.getByRole('heading', { name: 'Sales' })).toBeVisible();

  const readableText = await page.evaluate(
    () => JSON.stringify(localStorage) + document.body.textContent,
  );
  expect(readableText).not.toMatch(/Emily|Valeria/);
});

test('the QR on the screen decodes to the payment link', async ({ app, server, page }) => {
  const partner = await createTestPartner(server);
  const sale = await createTestSale(server, partner);
  await app.open(partner);
  await app.navigate('Sale', { saleId: sale.id });
  await app.getButton('Show QR to Emily').click();

  const image = PNG.sync.read(await page.getByRole('img', { name: /QR code/ }).screenshot());
  expect(jsQR(image.data, image.width, image.height).data).toBe(sale.paymentLinkUrl);
});
