import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  createTestOperator,
  createTestPartner,
  signInTestPartner,
} from '../../server/test/support/factories.ts';
import { createTestPhoto } from '../../server/test/support/identity-factories.ts';
import {
  BBVA_CLABE,
  saveTestPayoutProfile,
  setCancunTime,
} from '../../server/test/support/payout-factories.ts';
import { DESKTOP_OPTIONS, mockCamera, signInToConsole } from '../support/console-driver.ts';
import { expect, test } from '../support/fixtures.ts';
import { addPhotosAndConsent, fillIdentityDetails } from '../support/onboarding-steps.ts';
import { fillSaleForm, payInBrowser, submitSaleForm, TEST_CUSTOMER } from '../support/sale-flow.ts';

const PRODUCT_NAME = 'Sunset sail';

const PRODUCT_FIELDS = {
  'Name · Spanish': 'Velero al atardecer',
  'Name · English': PRODUCT_NAME,
  'Description · Spanish': 'Dos horas en la bahía.',
  'Description · English': 'Two hours on the bay.',
  Zone: 'Cancún',
  'Meeting point · Spanish': 'Muelle 2',
  'Meeting point · English': 'Pier 2',
  Coordinates: '21.1441, -86.7874',
  'Adult price': '$1,500',
  'Child price': '900',
  Commission: '10%',
  Times: '5 pm',
};

const LEAD_FIELDS = {
  Name: TEST_CUSTOMER.name,
  Phone: TEST_CUSTOMER.phone,
  'Interested in': 'A boat trip',
  Arrival: '2027-01-11',
};

async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

const clickLink = (page: Page, name: string) => page.getByRole('link', { name }).first().click();

async function submitAndExpectNotice(
  page: Page,
  buttonName: string,
  notice: string,
): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('status').first()).toContainText(notice);
}

test('a whole week: publish, approve, assign, sell, pay, scan, run, export, paid in the wallet', async ({
  app,
  server,
  browser,
}) => {
  test.slow();
  const admin = await createTestOperator(server);
  const scanner = await createTestOperator(server, 'scanner');
  const partner = await createTestPartner(server, { kycState: 'none' });
  await saveTestPayoutProfile(server, partner);
  const adminPage = await browser.newPage(DESKTOP_OPTIONS);
  const scannerPage = await browser.newPage();

  await test.step('Monday: the admin publishes a product', async () => {
    await signInToConsole(adminPage, server, admin.email);
    await clickLink(adminPage, 'Products');
    await clickLink(adminPage, 'New product');
    await fillFields(adminPage, PRODUCT_FIELDS);
    await submitAndExpectNotice(adminPage, 'Create product', 'Product created');
    const photo = {
      name: 'sail.jpg',
      mimeType: 'image/jpeg',
      buffer: await createTestPhoto().toBuffer(),
    };
    await adminPage.getByLabel('Image').setInputFiles(photo);
    await submitAndExpectNotice(adminPage, 'Upload photo', 'Photo added');
  });

  await test.step('the partner submits an identity and the admin approves it', async () => {
    await app.open(partner);
    await app.getButton(new RegExp(PRODUCT_NAME)).click();
    await app.getButton('Create sale').click();
    await fillIdentityDetails(app);
    await addPhotosAndConsent(app);
    await app.getButton('Submit for review').click();
    await expect(app.getText('We’re reviewing your details')).toBeVisible();

    await clickLink(adminPage, 'Overview');
    await clickLink(adminPage, 'Identities to review');
    await clickLink(adminPage, 'Valeria');
    await clickLink(adminPage, 'Approve');
    await submitAndExpectNotice(adminPage, 'Approve', 'Identity approved');
    await expect(app.getText('You’re ready to sell')).toBeVisible();
    await app.getButton('Browse the catalog').click();
  });

  await test.step('the admin assigns a lead', async () => {
    await clickLink(adminPage, 'Leads');
    await clickLink(adminPage, 'New lead');
    await clickLink(adminPage, 'Valeria');
    await fillFields(adminPage, LEAD_FIELDS);
    await submitAndExpectNotice(adminPage, 'Assign lead', 'Lead assigned');
  });

  const qrImage = await test.step('the partner sells to the lead, who pays', async () => {
    await app.restart();
    await app.openTab('Leads');
    await app.getButton(new RegExp(`^${TEST_CUSTOMER.name}`)).click();
    await app.getButton('Create sale').click();
    await app.getButton(new RegExp(PRODUCT_NAME)).click();
    await fillSaleForm(app);
    const customerPage = await payInBrowser(app.page, await submitSaleForm(app));
    await adminPage.reload();
    await expect(adminPage.getByText('Won', { exact: true })).toBeVisible();
    await customerPage.bringToFront();
    return customerPage.getByRole('img', { name: /QR/ }).screenshot();
  });

  await test.step("the scanner reads the voucher's QR with the camera", async () => {
    setCancunTime(server, '2027-01-11', '16:45');
    await signInToConsole(scannerPage, server, scanner.email);
    await scannerPage.getByLabel('Product you’re receiving').selectOption({ label: PRODUCT_NAME });
    await mockCamera(scannerPage, qrImage);
    await scannerPage.getByRole('button', { name: 'Scan with the camera' }).click();
    await expect(scannerPage.getByRole('dialog', { name: 'Valid' })).toContainText(
      TEST_CUSTOMER.name,
    );
  });

  await test.step('next Monday: the admin runs the week', async () => {
    setCancunTime(server, '2027-01-18');
    await signInToConsole(adminPage, server, admin.email);
    await clickLink(adminPage, 'Payouts');
    await clickLink(adminPage, 'Preview a week');
    await submitAndExpectNotice(adminPage, 'Create the payouts', 'payouts were created');
  });

  await test.step('Friday: the admin exports the batch and records that it was paid', async () => {
    setCancunTime(server, '2027-01-22');
    await signInToConsole(adminPage, server, admin.email);
    await clickLink(adminPage, 'Payouts to export');
    await clickLink(adminPage, 'Export batch');
    await submitAndExpectNotice(adminPage, 'Export batch', 'Batch created');
    const [download] = await Promise.all([
      adminPage.waitForEvent('download'),
      clickLink(adminPage, 'CSV for the bank'),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(
      new RegExp(`${BBVA_CLABE}.*300\\.00`),
    );
    await clickLink(adminPage, 'Whole batch’s result');
    await adminPage.getByLabel('It was paid').check();
    await submitAndExpectNotice(adminPage, 'Record result', 'Result recorded');
  });

  await test.step('the wallet shows the payout as paid', async () => {
    await app.page.bringToFront();
    await app.open(await signInTestPartner(server, partner));
    await app.openTab('Wallet');
    await expect(app.getButton(/Fri 22 Jan/)).toContainText(/\$300.*Paid/);
  });

  await Promise.all([adminPage.close(), scannerPage.close()]);
});
