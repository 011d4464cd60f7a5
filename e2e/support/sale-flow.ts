import { expect, type Page } from '@playwright/test';
import { TEST_CARDS } from '../../server/dev/fake-gateway/test-cards.ts';
import type { AppDriver } from './app-driver.ts';

export const TEST_CUSTOMER = {
  name: 'Emily Carter',
  phone: '+1 212 555 0123',
  email: 'emily@example.com',
};

export async function fillSaleForm(app: AppDriver, customer = TEST_CUSTOMER): Promise<void> {
  await app.getInput(app.translate('sales.form.customerName')).fill(customer.name);
  await app.getInput(app.translate('common.phone')).fill(customer.phone);
  await app.getInput(app.translate('common.email')).fill(customer.email);
}

/** Creates the sale and returns its payment link, as "Copy link" gives it. */
export async function submitSaleForm(app: AppDriver): Promise<string> {
  await app.getButton(app.translate('sales.form.submit')).click();
  await app.getButton(app.translate('common.copyLink')).click();
  await expect(app.getText(app.translate('common.linkCopied'))).toBeVisible();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

/** Pays with the approving test card in a new tab, and returns that tab once it shows the voucher. */
export async function payInBrowser(page: Page, paymentLinkUrl: string): Promise<Page> {
  const customerPage = await page.context().newPage();
  await customerPage.goto(`${paymentLinkUrl}?lang=en`);
  const cardForm = customerPage.frameLocator('iframe');
  await cardForm.getByLabel('Card number').fill(TEST_CARDS.approved);
  await cardForm.getByLabel('Expiry').fill('08 / 39');
  await cardForm.getByLabel('Security code').fill('123');
  await cardForm.getByRole('button', { name: /^Pay / }).click();
  await expect(customerPage.getByText(/You’re booked/)).toBeVisible();
  await page.bringToFront();
  return customerPage;
}
