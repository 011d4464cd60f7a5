import { CATAMARANS } from '../../server/dev/demo/catalog/catamarans.ts';
import { seedDemoCatalog } from '../../server/dev/demo/catalog/seed-demo-catalog.ts';
import { TOURS } from '../../server/dev/demo/catalog/tours.ts';
import { TRANSFERS } from '../../server/dev/demo/catalog/transfers.ts';
import { DAY_MS } from '../../server/src/domain/calendar.ts';
import {
  checkInTestSale,
  markTestSaleNoShow,
  refundTestSale,
} from '../../server/test/support/check-in-factories.ts';
import {
  createTestOperator,
  createTestPartner,
  signInTestPartner,
} from '../../server/test/support/factories.ts';
import { createTestSale, payTestSale } from '../../server/test/support/sale-factories.ts';
import { capturePlaceholders, ROUTE_FAILURES } from '../support/capture-placeholders.ts';
import { expect, test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';
import { fillSaleForm, TEST_CUSTOMER } from '../support/sale-flow.ts';

const LONG_NAME = 'Maximiliano Fernández de Córdoba y Villaseñor';

async function seedCatalog(server) {
  const operator = await createTestOperator(server);
  const productIds = await seedDemoCatalog(server.dependencies, operator);
  return { operator, productIds, productId: productIds.get(CATAMARANS.islaMujeres) };
}

const scrollToText = (app, key) => app.getText(app.translate(key)).scrollIntoViewIfNeeded();
const waitForText = (app, key) => expect(app.getText(app.translate(key))).toBeVisible();

test('the sale form', async ({ app, server, capture }) => {
  const { operator, productIds, productId } = await seedCatalog(server);
  const partner = await createTestPartner(server, { locale: app.locale });
  const submitButton = app.getButton(app.translate('sales.form.submit'));
  await operator.api.patch(`/operator/products/${productId}`).send({ slotCapacity: 20 });
  await createTestSale(server, partner, { productId, slot: '11:30', adults: 16 });
  await createTestSale(server, partner, { productId, slot: '14:00', adults: 20 });
  await app.open(partner);

  const restorePendingRoute = await app.breakRoute('/products/*/availability', 'pending');
  await app.navigate('NewSale', { productId });
  await waitForText(app, 'sales.form.customerName');
  await capture('sale-form-dates-loading');
  await restorePendingRoute();

  const restoreAvailability = await app.breakRoute('/products/*/availability', 'error');
  await app.restart();
  await app.navigate('NewSale', {
    productId,
    prefill: { date: '2027-01-13', adults: app.locale === 'es' ? 14 : 2 },
  });
  await waitForText(app, 'sales.form.datesFailed');
  await capture('sale-form-dates-error');
  await restoreAvailability();
  await app.getText(app.translate('sales.form.datesFailed')).click();
  await waitForText(app, 'common.today');
  await capture('sale-form-empty');

  await submitButton.click();
  await capture('sale-form-errors');
  await app.getButton(app.translate('sales.form.countryTitle')).click();
  await capture('sale-form-countries');
  await app.getButton(app.translate('common.close')).click();

  await fillSaleForm(
    app,
    app.locale === 'es' ? { ...TEST_CUSTOMER, name: LONG_NAME } : TEST_CUSTOMER,
  );
  await scrollToText(app, 'sales.form.notes');
  await capture('sale-form-filled');
  await app.getButton(app.translate('common.back')).click();
  await capture('sale-form-discard');
  await app.getButton(app.translate('common.keepEditing')).click();

  await app.page.route(
    `${server.url}/sales`,
    async (route) => {
      await operator.api.patch(`/operator/products/${productId}`).send({ priceAdultMxn: 165_000 });
      await route.continue();
    },
    { times: 1 },
  );
  await submitButton.click();
  await waitForText(app, 'sales.form.priceChangedTitle');
  await capture('sale-form-price-changed');
  await app.breakRoute('/sales', 'error');
  await app.getButton(app.translate('sales.form.acceptAmounts')).click();
  await waitForText(app, 'sales.form.outcomeUnknown');
  await capture('sale-form-no-answer');

  await app.setOffline(true);
  await app.restart();
  await app.navigate('NewSale', { productId });
  await capture('sale-form-offline-draft');

  await app.setOffline(false);
  await app.restart();
  await app.navigate('NewSale', { productId: productIds.get(TRANSFERS.airportTransfer) });
  await app.getButton(app.translate('catalog.hideCommission')).click();
  await scrollToText(app, 'sales.form.flightNumber');
  await capture('sale-form-transfer-hidden');
});

test('the sales list and each state of a sale', async ({ app, server, capture }) => {
  const { productIds, productId } = await seedCatalog(server);
  let partner = await createTestPartner(server, { locale: app.locale });
  const adults = app.locale === 'es' ? 12 : 2;
  const sell = (customerName, overrides = {}) =>
    createTestSale(server, partner, { productId, customerName, ...overrides });

  await app.open(partner);
  await app.openTab('Sales');
  await waitForText(app, 'sales.list.emptyTitle');
  await capture('sales-empty');

  const expired = await sell('Noah Fischer');
  const overdue = await sell('Sofía Rey', { date: '2027-01-12' });
  const checkedIn = await sell('Ana Beltrán', {
    productId: productIds.get(TOURS.chichenItza),
    slot: TOURS.chichenItza.slots[0],
  });
  const refunded = await sell('Jonas Berg');
  const noShow = await sell('Hana Kim');
  for (const sale of [overdue, checkedIn, refunded, noShow]) await payTestSale(server, sale);
  await refundTestSale(server, refunded);
  await server.runJobs();
  server.clock.advance(2 * DAY_MS);
  await checkInTestSale(server, checkedIn);
  await markTestSaleNoShow(server, noShow);
  partner = await signInTestPartner(server, partner);
  const paid = await sell('Lucas Moreau', {
    pickupLocation: 'Hotel Coral, lobby',
    notes: 'Anniversary',
  });
  await payTestSale(server, paid);
  server.inbox.setAvailable(false);
  await server.runJobs();
  server.clock.advance(1000);
  const awaiting = await sell(app.locale === 'es' ? LONG_NAME : 'Emily Carter', {
    adults,
    customerLocale: app.locale,
  });

  await app.open(partner);
  await app.openTab('Sales');
  await waitForText(app, 'sales.toEarn');
  await capture('sales-list');
  await app.page.getByRole('searchbox').last().fill('zzz');
  await waitForText(app, 'sales.list.noMatchTitle');
  await capture('sales-no-match');

  for (const [name, sale] of Object.entries({
    expired,
    overdue,
    'checked-in': checkedIn,
    'no-show': noShow,
    refunded,
    paid,
    awaiting,
  })) {
    await app.navigate('Sale', { saleId: sale.id });
    await expect(app.getText(sale.code.slice(0, 4))).toBeVisible();
    await waitForText(app, 'sales.event.created');
    await capture(`sale-${name}`);
    if (sale !== paid) continue;
    await scrollToText(app, 'sales.action.requestChange');
    await capture('sale-paid-end');
    await app.getButton(app.translate('sales.action.resendVoucher')).click();
    await capture('sale-resend-voucher');
    await app.getButton(app.translate('common.close')).click();
  }
  await scrollToText(app, 'sales.action.cancel');
  await capture('sale-awaiting-end');
  await app.getButton(app.translate('sales.action.cancel')).click();
  await capture('sale-cancel');
  await app.getButton(app.translate('sales.cancel.keep')).click();
  await app.navigate('PaymentQr', { saleId: awaiting.id });
  await capture('sale-qr');
  await payTestSale(server, awaiting);
  await expect(app.getText(awaiting.customerEmail)).toBeVisible();
  await capture('sale-qr-paid');

  await app.setOffline(true);
  await app.restart();
  await app.openTab('Sales');
  await capture('sales-offline');
});

for (const failure of ROUTE_FAILURES) {
  test(`each screen with route failure ${failure}`, async ({ app, server, capture }) => {
    const partner = await createTestPartner(server, { locale: app.locale });
    const sale = await createTestSale(server, partner);
    await app.breakRoute('/(sales(/*)?|catalog)', failure);
    await app.open(partner);

    await capturePlaceholders({ app, capture }, failure, [
      ['sales', 'Tabs', { screen: 'Sales' }],
      ['sale', 'Sale', { saleId: sale.id }],
      ['sale-qr', 'PaymentQr', { saleId: sale.id }],
      ['sale-form', 'NewSale', { productId: sale.productId }],
    ]);
  });
}

test('a departure that closes while the form is open', async ({ app, server, capture }) => {
  const { operator, productId } = await seedCatalog(server);
  await app.open(await createTestPartner(server, { locale: app.locale }));
  await app.navigate('NewSale', { productId, prefill: { date: '2027-01-13' } });
  await fillSaleForm(app);
  await app.page.route(
    `${server.url}/sales`,
    async (route) => {
      await operator.api
        .patch(`/operator/products/${productId}`)
        .send({ closedDates: ['2027-01-13'] });
      await route.continue();
    },
    { times: 1 },
  );
  await app.getButton(app.translate('sales.form.submit')).click();
  await waitForText(app, 'fieldErrors.date_closed');
  await expect(app.getText(app.translate('sales.form.noDepartures'))).toBeInViewport();
  await capture('sale-form-departure-refused');
});

test('large text', async ({ app, server, capture }) => {
  const { productId } = await seedCatalog(server);
  const partner = await createTestPartner(server, { locale: app.locale });
  const sale = await createTestSale(server, partner, { productId, adults: 12 });
  await app.open(partner);

  for (const [name, routeName, params, textKey] of [
    ['sales', 'Tabs', { screen: 'Sales' }, 'sales.toEarn'],
    ['sale', 'Sale', { saleId: sale.id }, 'sales.detail.sendWhatsApp'],
    ['sale-form', 'NewSale', { productId, prefill: { adults: 12 } }, 'common.today'],
  ] as const) {
    await app.navigate(routeName, params);
    await waitForText(app, textKey);
    await enlargeText(app.page);
    await capture(`${name}-large-text`);
  }
});

test('a sale offline and with commission hidden', async ({ app, server, capture }) => {
  const { productId } = await seedCatalog(server);
  const partner = await createTestPartner(server, { locale: app.locale });
  const sale = await createTestSale(server, partner, { productId });
  await app.open(partner);
  await app.openTab('Sales');
  await waitForText(app, 'sales.toEarn');

  await app.setOffline(true);
  await app.getButton(sale.customerName).click();
  await capture('sale-offline-summary');

  await app.setOffline(false);
  await waitForText(app, 'sales.detail.sendWhatsApp');
  await app.getButton(app.translate('catalog.hideCommission')).click();
  await capture('sale-hidden');
  await app.getButton(app.translate('common.back')).click();
  await capture('sales-hidden');
});

test('a sale that can no longer be paid or made', async ({ app, server, capture }) => {
  const { operator, productId } = await seedCatalog(server);
  const partner = await createTestPartner(server, { locale: app.locale });
  const sale = await createTestSale(server, partner, { productId, customerLocale: app.locale });
  await partner.api.post(`/sales/${sale.id}/cancel`);
  await app.open(partner);
  await app.navigate('Sale', { saleId: sale.id });
  await waitForText(app, 'sales.action.createAgain');
  await capture('sale-cancelled');
  await app.navigate('PaymentQr', { saleId: sale.id });
  await capture('sale-qr-closed');

  await app.navigate('NewSale', { productId });
  await operator.api.patch(`/operator/products/${productId}`).send({ active: false });
  await waitForText(app, 'catalog.product.unavailableTitle');
  await capture('sale-form-unavailable');
});
