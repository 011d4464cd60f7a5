import type { Page } from '@playwright/test';
import { CATAMARANS } from '../../server/dev/demo/catalog/catamarans.ts';
import { seedDemoCatalog } from '../../server/dev/demo/catalog/seed-demo-catalog.ts';
import type { Locale } from '../../server/src/domain/locale.ts';
import { inquiryText } from '../../server/src/i18n/inquiry.ts';
import { ADDRESS_RATE_LIMIT } from '../../server/src/modules/partner-pages/submit-inquiry.ts';
import { createTestOperator, createTestProduct } from '../../server/test/support/factories.ts';
import {
  createTestPage,
  postTestInquiry,
} from '../../server/test/support/partner-page-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillInquiryForm, submitInquiryForm } from '../support/inquiry-flow.ts';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const FULL_PAGE = { fullPage: true };

async function createCreatorPage(server: TestServer, locale: Locale) {
  const { partner, page } = await createTestPage(server, { partnerType: 'creator' });
  if (locale === 'es') {
    const displayName = 'María Guadalupe · Viajes por el Caribe';
    await partner.api.patch('/personal-page').send({ displayName }).expect(200);
  }
  return { partner, ...page };
}

/** Scrolls through the page, which loads its lazy photos. */
async function loadPhotos(page: Page) {
  for (const photo of await page.locator('.product-card img').all()) {
    await photo.scrollIntoViewIfNeeded();
  }
  await page.evaluate('scrollTo(0, 0)');
}

test('the partner page and the product page', async ({ app, page, server, capture }) => {
  const productIds = await seedDemoCatalog(server.dependencies, await createTestOperator(server));
  const productUrl = `${server.url}/p/${productIds.get(CATAMARANS.islaMujeres)}`;
  const { url, slug } = await createCreatorPage(server, app.locale);

  await page.goto(url);
  await capture('public-partner');
  await loadPhotos(page);
  await capture('public-partner-full', FULL_PAGE);

  await page.goto(productUrl);
  await capture('public-product-without-partner', FULL_PAGE);

  await page.goto(`${productUrl}?partner=${slug}`);
  await capture('public-product');
  await capture('public-product-full', FULL_PAGE);
  await page.locator('.action-bar a').click();
  await capture('public-product-form');

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`${productUrl}?partner=${slug}`);
  await capture('public-desktop-product', FULL_PAGE);
  await page.goto(url);
  await loadPhotos(page);
  await capture('public-desktop-partner', FULL_PAGE);
});

test('the inquiry form', async ({ app: { locale }, page, server, capture }) => {
  const partnerPage = await createCreatorPage(server, locale);
  await page.goto(partnerPage.url);
  await capture('public-partner-empty', FULL_PAGE);

  const product = await createTestProduct(server, {
    priceAdultMxn: 1_284_950,
    priceChildMxn: 1_050_050,
    maximumChildAge: 11,
  });
  await page.goto(`${partnerPage.url}/ask`);
  await capture('public-inquiry', FULL_PAGE);

  await page.goto(`${server.url}/p/${product.id}?partner=${partnerPage.slug}`);
  await capture('public-product-without-photos');

  await page.getByLabel(inquiryText[locale].labels.phone).fill('998 123 4567');
  await page.getByLabel(inquiryText[locale].labels.email).fill('olivia@');
  await page.getByLabel(inquiryText[locale].labels.partySize).fill('0');
  await submitInquiryForm(page, locale);
  await expect(page.getByText(inquiryText[locale].invalidForm)).toBeVisible();
  await capture('public-inquiry-invalid', FULL_PAGE);

  await fillInquiryForm(page, locale);
  await page.context().setOffline(true);
  await submitInquiryForm(page, locale);
  await expect(page.getByText(inquiryText[locale].offline)).toBeVisible();
  await capture('public-inquiry-offline');

  await page.context().setOffline(false);
  await submitInquiryForm(page, locale);
  await expect(page.getByText(inquiryText[locale].sentTitle)).toBeVisible();
  await capture('public-inquiry-sent', FULL_PAGE);

  for (let count = 0; count < ADDRESS_RATE_LIMIT.maxRequestCount; count++) {
    await postTestInquiry(server, partnerPage);
  }
  await page.goto(partnerPage.url);
  await fillInquiryForm(page, locale);
  await submitInquiryForm(page, locale);
  await expect(page.getByText(inquiryText[locale].rateLimited)).toBeVisible();
  await capture('public-inquiry-rate-limited', FULL_PAGE);
});

test('the QR card and unavailable pages', async ({ app, page, server, capture }) => {
  const { partner, url, cardUrl, slug } = await createCreatorPage(server, app.locale);
  const product = await createTestProduct(server, { active: false });
  await page.goto(`${server.url}/p/${product.id}?partner=${slug}`);
  await capture('public-unavailable-product');

  await page.goto(cardUrl);
  await capture('public-card', FULL_PAGE);

  await partner.api.patch('/personal-page').send({ isEnabled: false }).expect(200);
  await page.goto(url);
  await capture('public-unavailable-page');

  await partner.api.patch('/personal-page').send({ isEnabled: true }).expect(200);
  await page.setViewportSize({ width: 480, height: 640 });
  await page.goto(cardUrl);
  await page.emulateMedia({ media: 'print' });
  await capture('public-card-print');
});
