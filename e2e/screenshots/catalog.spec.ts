import { seedDemoCatalog } from '../../server/dev/demo/catalog/seed-demo-catalog.ts';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
} from '../../server/test/support/factories.ts';
import { createTestSale } from '../../server/test/support/sale-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import type { AppDriver } from '../support/app-driver.ts';
import { expect, test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';

async function seedCatalog(server: TestServer) {
  const productIds = await seedDemoCatalog(server.dependencies, await createTestOperator(server));
  return [...productIds].map(([product, id]) => ({ ...product, id }));
}

function pressButton(app: AppDriver, key: string, values?: Record<string, string>) {
  return app.getButton(app.translate(key, values)).click();
}

function chooseOption(app: AppDriver, key: string, role: 'radio' | 'checkbox' = 'radio') {
  return app.page
    .getByRole(role, { name: app.translate(key) })
    .last()
    .click();
}

function scrollToText(app: AppDriver, key: string) {
  return app.getText(app.translate(key)).evaluate((element) => {
    element.style.scrollMarginTop = '76px';
    element.scrollIntoView();
  });
}

/** Sends touch events, because a mouse would start the browser's own drag of the image. */
async function dragLeft({ page }: AppDriver, { x: startX, y }: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  for (let x = startX; x > 0; x -= 20) {
    const type = x === startX ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('browsing', async ({ app, server, capture }) => {
  await seedCatalog(server);
  const partner = await createTestPartner(server, { locale: app.locale });
  await app.open(partner);
  await expect(app.getText(app.translate('catalog.pickedFor.concierge'))).toBeVisible();
  await capture('catalog-home');
  await scrollToText(app, 'catalog.moreExperiences');
  await capture('catalog-list');

  await pressButton(app, 'catalog.sort.select');
  await capture('catalog-sort');
  await chooseOption(app, 'catalog.sort.commission');

  await pressButton(app, 'catalog.zone.select');
  await capture('catalog-zones');
  await pressButton(app, 'common.close');

  const searchInput = app.page.getByRole('searchbox');
  await searchInput.fill('catamaran');
  await capture('catalog-search');
  await searchInput.blur();
  await searchInput.fill('tulum ruinas');
  await capture('catalog-search-other-zones');
  await searchInput.blur();
  await searchInput.fill('skydive');
  await capture('catalog-search-empty');
  await searchInput.fill('');
  await capture('catalog-search-recent');

  await pressButton(app, 'catalog.filters.title');
  await chooseOption(app, 'common.tomorrow');
  await chooseOption(app, 'catalog.tag.families', 'checkbox');
  await app.getInput(app.translate('catalog.filters.maxPrice')).fill('3000');
  await scrollToText(app, 'catalog.filters.title');
  await capture('catalog-filter-sheet');
  await app.getButton(/\d+ result/).click();
  await capture('catalog-filtered');

  await app.setOffline(true);
  await app.getButton(/^Filt/).click();
  await chooseOption(app, 'common.today');
  await app.getInput(app.translate('catalog.filters.minPrice')).fill('9000');
  await app.getInput(app.translate('catalog.filters.minPrice')).blur();
  await capture('catalog-filter-sheet-offline-empty');
});

test('product', async ({ app, server, capture }) => {
  const products = await seedCatalog(server);
  const product = products.find(({ category }) => category === 'catamaran');
  const partner = await createTestPartner(server, { locale: app.locale });
  await app.open(partner);
  await app.navigate('Product', { productId: product?.id });
  await pressButton(app, 'catalog.product.addFavourite');
  await capture('product-top');

  await app.getButton(/ 1 (of|de) \d/).click();
  await capture('product-viewer');
  await app.page.mouse.dblclick(160, 290);
  await capture('product-viewer-zoomed');
  await dragLeft(app, { x: 300, y: 290 });
  await capture('product-viewer-panned');
  await pressButton(app, 'common.close');

  await app.page
    .getByRole('radio', { name: /\d\d:\d\d/ })
    .first()
    .click();
  await scrollToText(app, 'catalog.product.nextDepartures');
  await capture('product-departures');
  await scrollToText(app, 'catalog.product.whatToBring');
  await capture('product-details');
  await scrollToText(app, 'catalog.product.meetingPoint');
  await capture('product-map');
  await scrollToText(app, 'catalog.product.similar');
  await capture('product-similar');

  await pressButton(app, 'catalog.hideCommission');
  await app.getText(app.translate('catalog.product.verified')).scrollIntoViewIfNeeded();
  await capture('product-commission-hidden');
  await pressButton(app, 'common.back');
  await capture('catalog-commission-hidden');

  await pressButton(app, 'catalog.leaveGuestView');
  await chooseOption(app, 'catalog.favourites');
  await app.setOffline(true);
  await capture('catalog-favourites-offline');
  await app.navigate('Product', { productId: products.at(-1)?.id });
  await capture('product-offline');
  await scrollToText(app, 'catalog.product.meetingPoint');
  await capture('product-offline-address');
});

test('states', async ({ app, server, capture }) => {
  const product = await createTestProduct(server, { priceAdultMxn: 4_875_050, slotCapacity: 3 });
  const partner = await createTestPartner(server, { locale: app.locale, zone: 'Bacalar' });
  await createTestSale(server, partner, { productId: product.id });

  let restoreRoute = await app.breakRoute('/catalog', 'pending');
  await app.open(partner);
  await capture('catalog-state-loading');
  await app.navigate('Product', { productId: product.id });
  await capture('product-state-loading');
  await restoreRoute();

  restoreRoute = await app.breakRoute('/catalog', 'error');
  await app.restart();
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('catalog-state-error');
  await app.navigate('Product', { productId: product.id });
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('product-state-error');
  await pressButton(app, 'common.back');
  await app.setOffline(true);
  await capture('catalog-state-offline');
  await restoreRoute();

  await app.setOffline(false);
  await expect(app.getText(app.translate('catalog.empty.zoneTitle'))).toBeVisible();
  await capture('catalog-state-empty-zone');

  await app.navigate('ProductPicker', { prefill: { customerName: 'Emily Carter' } });
  await capture('catalog-state-picker');
  await app.navigate('Product', { productId: product.id, prefill: { adults: 12, children: 4 } });
  await capture('product-state-no-photos');
  await scrollToText(app, 'catalog.product.nextDepartures');
  await capture('product-state-no-departures');

  const operator = await createTestOperator(server);
  await operator.api.patch(`/operator/products/${product.id}`).send({ active: false });
  await expect(app.getText(app.translate('catalog.product.unavailableTitle'))).toBeVisible();
  await capture('product-state-unavailable');
});

test('departures', async ({ app, server, capture }) => {
  const product = await createTestProduct(server, { slotCapacity: 4 });
  await app.open(await createTestPartner(server, { locale: app.locale }));

  const stopFailing = await app.breakRoute('/products/*/availability', 'error');
  await app.navigate('Product', { productId: product.id });
  await expect(app.getText(app.translate('catalog.product.departuresFailed'))).toBeVisible();
  await scrollToText(app, 'catalog.product.nextDepartures');
  await capture('product-departures-error');
  await stopFailing();

  const stopPending = await app.breakRoute('/products/*/availability', 'pending');
  await app.restart();
  await app.navigate('Product', { productId: product.id });
  await scrollToText(app, 'catalog.product.nextDepartures');
  await capture('product-departures-loading');
  await stopPending();

  await app.restart();
  await app.navigate('Product', { productId: product.id });
  await scrollToText(app, 'catalog.product.nextDepartures');
  await capture('product-departures-few-seats');
});

test('shortcuts of a driver', async ({ app, server, capture }) => {
  const products = await seedCatalog(server);
  const partner = await createTestPartner(server, { locale: app.locale, partnerType: 'driver' });
  const dailyProducts = products.filter(
    ({ operatingDaysOfWeek }) => (operatingDaysOfWeek?.length ?? 7) === 7,
  );
  for (const { id, slots } of dailyProducts.slice(0, 2)) {
    await createTestSale(server, partner, { productId: id, slot: slots[0] });
  }
  await partner.api.put(`/favourites/${products[0]?.id}`).expect(204);
  await app.open(partner);
  await scrollToText(app, 'catalog.sellAgain');
  await capture('catalog-sell-again');

  await chooseOption(app, 'catalog.favourites');
  await app.getButton(/, (From|Desde) /).click();
  await pressButton(app, 'catalog.product.removeFavourite');
  await pressButton(app, 'common.back');
  await expect(app.getText(app.translate('catalog.empty.favouritesTitle'))).toBeVisible();
  await capture('catalog-favourites-empty');
});

test('large text', async ({ app, server, capture }) => {
  const [product] = await seedCatalog(server);
  await app.open(await createTestPartner(server, { locale: app.locale }));
  await scrollToText(app, 'catalog.moreExperiences');
  await enlargeText(app.page);
  await capture('catalog-large-text');

  await app.navigate('Product', { productId: product?.id });
  await expect(app.page.getByRole('radio', { name: /\d\d:\d\d/ }).first()).toBeAttached();
  await enlargeText(app.page);
  await capture('product-large-text');
  await scrollToText(app, 'catalog.party.children');
  await capture('product-large-text-party');
});
