import type { Page } from '@playwright/test';
import { TEST_CARDS } from '../../server/dev/fake-gateway/test-cards.ts';
import { DAY_MS } from '../../server/src/domain/calendar.ts';
import { customerLayoutText } from '../../server/src/i18n/customer-layout.ts';
import {
  checkInTestSale,
  markTestSaleNoShow,
  refundTestSale,
} from '../../server/test/support/check-in-factories.ts';
import { createTestPartner, createTestProduct } from '../../server/test/support/factories.ts';
import { createTestSale, payTestSale } from '../../server/test/support/sale-factories.ts';
import { createLateCaptureSale, createSeller, CUSTOMERS } from '../support/customer-scenario.ts';
import { expect, test } from '../support/fixtures.ts';

const FULL_PAGE = { fullPage: true };
const PAYMENT_PAGE_HEIGHT = 1200;

async function payWithCard(page: Page, cardNumber: string) {
  const cardForm = page.frameLocator('#card-form');
  await cardForm.locator(`[data-card-number="${cardNumber}"]`).click();
  await cardForm.locator('button.button').click();
}

/** A full-page screenshot resizes the window, which the card form's frame reacts to. */
async function fitViewportToPaymentPage(page: Page) {
  await page.setViewportSize({
    width: page.viewportSize()?.width ?? 0,
    height: PAYMENT_PAGE_HEIGHT,
  });
}

test('a decline, a retry and the voucher', async ({ app, page, server, capture }) => {
  const { createTourSale } = await createSeller(server, app.locale);
  const cardForm = page.frameLocator('#card-form');
  const sale = await createTourSale();

  await page.goto(sale.paymentLinkUrl);
  await expect(cardForm.locator('#cardNumber')).toBeInViewport();
  await capture('customer-payment-first-screen');

  await cardForm.locator('button.button').click();
  await expect(cardForm.locator('.field-error').first()).toBeInViewport();
  await capture('customer-payment-invalid');

  await payWithCard(page, TEST_CARDS.declined);
  await expect(cardForm.locator('.banner')).toBeInViewport();
  await capture('customer-payment-declined');

  await payWithCard(page, TEST_CARDS.authenticated);
  await expect(cardForm.locator('[value=authorize]')).toBeInViewport();
  await capture('customer-payment-bank');

  await cardForm.locator('[value=authorize]').click();
  await expect(page.locator('.ticket-code img')).toBeInViewport({ ratio: 1 });
  await capture('customer-voucher', FULL_PAGE);

  await page.setViewportSize({ width: 720, height: 840 });
  await page.emulateMedia({ media: 'print' });
  await capture('customer-voucher-print');
});

test('the payment page while it loads or fails', async ({ app, page, server, capture }) => {
  const { createTourSale } = await createSeller(server, app.locale);
  const cardNumberInput = page.frameLocator('#card-form').locator('#cardNumber');
  const failure = page.locator('#form-failure');
  const sale = await createTourSale();
  await fitViewportToPaymentPage(page);

  await page.route('**/intent', () => undefined);
  await page.goto(sale.paymentLinkUrl);
  await capture('customer-payment-loading');

  await page.route('**/intent', (route) => route.fulfill({ body: '{"cardFormUrl":' }));
  await page.reload();
  await expect(failure).toBeVisible();

  await page.unroute('**/intent');
  await page.context().setOffline(true);
  await failure.getByRole('button').click();
  await expect(failure).toBeVisible();
  await capture('customer-payment-offline');

  await page.context().setOffline(false);
  await expect(cardNumberInput).toBeVisible();
  await capture('customer-payment-form');

  await page.locator('summary').click();
  await capture('customer-payment-policy');

  server.gateway.setAvailable(false);
  await page.reload();
  await expect(failure).toBeVisible();
  await capture('customer-payment-gateway-down');

  server.gateway.setAvailable(true);
  await failure.getByRole('button').click();
  await expect(cardNumberInput).toBeVisible();
});

test('a large sale of a product without photos', async ({ app, page, server, capture }) => {
  const { id: productId } = await createTestProduct(server, {
    name: {
      es: 'Yate privado a Isla Mujeres con chef, barra libre y snorkel al atardecer',
      en: 'Private yacht to Isla Mujeres with a chef, open bar and sunset snorkel',
    },
    priceAdultMxn: 1_284_950,
    priceChildMxn: 1_050_050,
  });
  const overrides = { ...CUSTOMERS[app.locale], productId, adults: 17, children: 3 };
  const sale = await createTestSale(server, await createTestPartner(server), overrides);

  await page.goto(`${sale.paymentLinkUrl}/return`);
  await capture('customer-payment-processing', FULL_PAGE);

  await fitViewportToPaymentPage(page);
  await page.goto(sale.paymentLinkUrl);
  await expect(page.frameLocator('#card-form').locator('#cardNumber')).toBeVisible();
  await capture('customer-payment-large');
});

test('other vouchers', async ({ app, page, server, capture }) => {
  const { createTourSale, createTransferSale } = await createSeller(server, app.locale);

  const tourSale = await createTourSale();
  await payTestSale(server, tourSale);
  await checkInTestSale(server, tourSale);
  await page.goto(tourSale.paymentLinkUrl);
  await capture('customer-voucher-checked-in', FULL_PAGE);

  const transferSale = await createTransferSale();
  await payTestSale(server, transferSale);
  await page.goto(transferSale.paymentLinkUrl);
  await capture('customer-voucher-transfer', FULL_PAGE);

  await markTestSaleNoShow(server, transferSale);
  await page.reload();
  await capture('customer-voucher-no-show', FULL_PAGE);
});

test('links that cannot be paid', async ({ app: { locale }, page, server, capture }) => {
  const partner = await createTestPartner(server);
  const createSale = () => createTestSale(server, partner, CUSTOMERS[locale]);

  const refundedSale = await createSale();
  await payTestSale(server, refundedSale);
  await refundTestSale(server, refundedSale);
  await page.goto(refundedSale.paymentLinkUrl);
  await capture('customer-link-refunded', FULL_PAGE);

  await page.goto((await createLateCaptureSale(server, locale)).paymentLinkUrl);
  await capture('customer-link-paid-late', FULL_PAGE);

  const cancelledSale = await createSale();
  await partner.api.post(`/sales/${cancelledSale.id}/cancel`).expect(200);
  await page.goto(cancelledSale.paymentLinkUrl);
  await capture('customer-link-cancelled', FULL_PAGE);

  const expiredSale = await createSale();
  server.clock.advance(2 * DAY_MS);
  await page.goto(expiredSale.paymentLinkUrl);
  await capture('customer-link-expired', FULL_PAGE);

  await page.goto(`${server.url}/pay/unknown`);
  await capture('customer-link-unknown');
});

test('a page that fails', async ({ app: { locale }, page, server, capture }) => {
  const sale = await createTestSale(server, await createTestPartner(server), CUSTOMERS[locale]);
  const { pool } = server.dependencies;
  await pool.query('alter table refunds rename to unavailable_refunds');
  try {
    await page.goto(sale.paymentLinkUrl);
  } finally {
    await pool.query('alter table unavailable_refunds rename to refunds');
  }
  await capture('customer-page-failed');

  await page.getByRole('link', { name: customerLayoutText[locale].retry }).click();
  await expect(page.locator('#card-form')).toBeVisible();
});
