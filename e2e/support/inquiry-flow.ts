import type { Page } from '@playwright/test';
import type { Locale } from '../../server/src/domain/locale.ts';
import { inquiryText } from '../../server/src/i18n/inquiry.ts';

/** Olivia Walsh, from Canada, asks for 4 people on 14 January 2027. */
export async function fillInquiryForm(page: Page, locale: Locale): Promise<void> {
  const { labels } = inquiryText[locale];
  await page.getByLabel(labels.date, { exact: true }).fill('2027-01-14');
  await page.getByLabel(labels.partySize).fill('4');
  await page.getByLabel(labels.name).fill('Olivia Walsh');
  await page.getByLabel(labels.country).selectOption('CA');
  await page.getByLabel(labels.phone).fill('(416) 555-0123');
  await page.getByLabel(labels.email).fill('olivia@example.com');
  await page.getByRole('checkbox').check();
}

export async function submitInquiryForm(page: Page, locale: Locale): Promise<void> {
  await page.getByRole('button', { name: inquiryText[locale].submit }).click();
}
