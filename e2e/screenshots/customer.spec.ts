import type { Page } from '@playwright/test';
import { CATAMARANS } from '../../server/dev/demo/catalog/catamarans.ts';
import { seedDemoCatalog } from '../../server/dev/demo/catalog/seed-demo-catalog.ts';
import { TRANSFERS } from '../../server/dev/demo/catalog/transfers.ts';
import { TEST_CARDS } from '../../server/dev/fake-gateway/test-cards.ts';
import { createMailPushSender } from '../../server/src/adapters/push-sender.ts';
import { DAY_MS } from '../../server/src/domain/calendar.ts';
import type { Locale } from '../../server/src/domain/locale.ts';
import {
  checkInTestSale,
  markTestSaleNoShow,
  refundTestSale,
} from '../../server/test/support/check-in-factories.ts';
import {
  createApiClient,
  createTestOperator,
  createTestPartner,
} from '../../server/test/support/factories.ts';
import { BBVA_CLABE } from '../../server/test/support/payout-factories.ts';
import { createTestSale, payTestSale } from '../../server/test/support/sale-factories.ts';
import { inviteTestPartner } from '../../server/test/support/team-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import { expect, test } from '../support/fixtures.ts';

const FULL_PAGE = { fullPage: true };
const PAYMENT_PAGE_HEIGHT = 1200;

const CUSTOMERS = {
  en: { customerLocale: 'en' },
  es: { customerLocale: 'es', customerName: 'María Guadalupe Hernández de la Torre', children: 1 },
} as const;

/** Returns a partner and the functions that create their sales of two demo products. */
async function createSeller(server: TestServer, locale: Locale) {
  const partner = await createTestPartner(server, { locale });
  const productIds = await seedDemoCatalog(server.dependencies, await createTestOperator(server));
  const createTourSale = () =>
    createTestSale(server, partner, {
      ...CUSTOMERS[locale],
      productId: productIds.get(CATAMARANS.islaMujeres),
    });
  const createTransferSale = () =>
    createTestSale(server, partner, {
      ...CUSTOMERS[locale],
      productId: productIds.get(TRANSFERS.airportTransfer),
      slot: TRANSFERS.airportTransfer.slots[0],
      pickupLocation: 'Terminal 4, puerta de llegadas internacionales',
      flightNumber: 'AA1234',
    });
  return { partner, createTourSale, createTransferSale };
}

async function payWithCard(page: Page, cardNumber: string) {
  const cardForm = page.frameLocator('#card-form');
  await cardForm.locator(`[data-card-number="${cardNumber}"]`).click();
  await cardForm.locator('button.button').click();
}

/** Shows the newest mail to `recipient` as a mail app would, with its inline images. */
async function openLatestMail(page: Page, server: TestServer, recipient: string) {
  const mail = server.inbox.getMails(recipient).at(-1);
  if (!mail?.html) throw new Error(`No HTML mail was sent to ${recipient}`);
  let { html } = mail;
  for (const { cid, contentType, content } of mail.attachments) {
    html = html.replace(`cid:${cid}`, `data:${contentType};base64,${content.toString('base64')}`);
  }
  await page.goto('about:blank');
  await page.setContent(html);
}

test('the payment link, from the card form to the voucher', async ({
  app,
  page,
  server,
  capture,
}) => {
  const { partner, createTourSale, createTransferSale } = await createSeller(server, app.locale);
  const cardForm = page.frameLocator('#card-form');
  const sale = await createTourSale();

  await test.step('paying', async () => {
    // A full-page screenshot resizes the window, which the card form's frame reacts to.
    await page.setViewportSize({
      width: page.viewportSize()?.width ?? 0,
      height: PAYMENT_PAGE_HEIGHT,
    });
    await page.route('**/intent', () => undefined);
    await page.goto(sale.paymentLinkUrl);
    await capture('customer-payment-loading');

    await page.unroute('**/intent');
    server.gateway.setAvailable(false);
    await page.reload();
    await expect(page.locator('#form-failure')).toBeVisible();
    await capture('customer-payment-gateway-down');

    server.gateway.setAvailable(true);
    await page.locator('#form-failure button').click();
    await expect(cardForm.locator('#cardNumber')).toBeVisible();
    await capture('customer-payment-form');

    await page.locator('summary').click();
    await expect(page.locator('.policy p')).toBeVisible();
    await capture('customer-payment-policy');

    await cardForm.locator('button.button').click();
    await expect(cardForm.locator('.field-error').first()).toBeVisible();
    await capture('customer-payment-invalid');

    await payWithCard(page, TEST_CARDS.declined);
    await expect(cardForm.locator('.banner')).toBeVisible();
    await capture('customer-payment-declined');

    await page.goto(`${sale.paymentLinkUrl}/return`);
    await capture('customer-payment-processing');

    await page.goto(sale.paymentLinkUrl);
    await payWithCard(page, TEST_CARDS.authenticated);
    await expect(cardForm.locator('.bank')).toBeVisible();
    await capture('customer-payment-bank');
  });

  await test.step('vouchers', async () => {
    await cardForm.locator('[value=authorize]').click();
    await expect(page.locator('.voucher')).toBeVisible();
    await capture('customer-voucher', FULL_PAGE);

    const printPage = await page.context().newPage();
    await printPage.setViewportSize({ width: 720, height: 840 });
    await printPage.emulateMedia({ media: 'print' });
    await printPage.goto(sale.paymentLinkUrl);
    await capture('customer-voucher-print', { page: printPage });
    await printPage.close();

    await server.runJobs();
    await openLatestMail(page, server, sale.customerEmail);
    await capture('mail-voucher', FULL_PAGE);

    await checkInTestSale(server, sale);
    await page.goto(sale.paymentLinkUrl);
    await capture('customer-voucher-checked-in', FULL_PAGE);

    const transferSale = await createTransferSale();
    await payTestSale(server, transferSale);
    await page.goto(transferSale.paymentLinkUrl);
    await capture('customer-voucher-transfer', FULL_PAGE);

    await markTestSaleNoShow(server, transferSale);
    await page.reload();
    await capture('customer-voucher-no-show', FULL_PAGE);
  });

  await test.step('links that cannot be paid', async () => {
    await refundTestSale(server, sale);
    await page.goto(sale.paymentLinkUrl);
    await capture('customer-link-refunded', FULL_PAGE);

    const cancelledSale = await createTourSale();
    await partner.api.post(`/sales/${cancelledSale.id}/cancel`).expect(200);
    await page.goto(cancelledSale.paymentLinkUrl);
    await capture('customer-link-cancelled', FULL_PAGE);

    const expiredSale = await createTourSale();
    server.clock.advance(2 * DAY_MS);
    await page.goto(expiredSale.paymentLinkUrl);
    await capture('customer-link-expired', FULL_PAGE);

    await page.goto(`${server.url}/pay/unknown`);
    await capture('customer-link-unknown');
  });
});

test('message mails', async ({ app: { locale }, page, server, capture }) => {
  const partner = await createTestPartner(server, { locale });
  async function captureMail(name: string, recipient: string) {
    await server.runJobs();
    await openLatestMail(page, server, recipient);
    await capture(name, FULL_PAGE);
  }

  await createApiClient(server)
    .post('/auth/request-code')
    .set('Accept-Language', locale)
    .send({ email: partner.email });
  await captureMail('mail-sign-in-code', partner.email);

  await partner.api.put('/payout-profile').send({ clabe: BBVA_CLABE }).expect(200);
  await captureMail('mail-clabe-change', partner.email);

  await partner.api.post('/team').send({ name: 'Hotel Coral desk' }).expect(201);
  await inviteTestPartner(partner, 'paola@example.com', 15);
  await captureMail('mail-team-invitation', 'paola@example.com');

  const sale = await createTestSale(server, partner, CUSTOMERS[locale]);
  await payTestSale(server, sale);
  await server.runJobs();
  // The test server only records pushes; production sends each one as a mail.
  const pushSender = createMailPushSender(server.db, server.dependencies.mailer);
  for (const { userId, title, body } of server.pushes) await pushSender.send(userId, title, body);
  await captureMail('mail-push', partner.email);

  await refundTestSale(server, sale);
  await captureMail('mail-refund', sale.customerEmail);
});
