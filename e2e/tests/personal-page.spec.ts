import { createTestPartner, createTestProduct } from '../../server/test/support/factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillInquiryForm, submitInquiryForm } from '../support/inquiry-flow.ts';

test("a traveller asks on a partner's page and becomes their lead", async ({
  app,
  page,
  server,
}) => {
  await createTestProduct(server, { partnerTypes: ['driver'] });
  await app.open(await createTestPartner(server, { partnerType: 'driver' }));

  const pageUrl = await test.step('the partner copies the link', async () => {
    await app.openTab('Profile');
    await app.getButton('My page and QR card').click();
    await app.getButton('Copy link').click();
    await expect(app.getText('Link copied')).toBeVisible();
    return page.evaluate(() => navigator.clipboard.readText());
  });

  await test.step('the traveller picks a product and asks', async () => {
    const travellerPage = await page.context().newPage();
    await travellerPage.goto(pageUrl);
    await travellerPage.getByRole('link', { name: /Isla Mujeres by catamaran/ }).click();
    await expect(travellerPage.getByText('Recommended by Valeria')).toBeVisible();
    await fillInquiryForm(travellerPage, 'en');
    await submitInquiryForm(travellerPage, 'en');
    await expect(travellerPage.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  });

  await test.step('the lead is in the app', async () => {
    await page.bringToFront();
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await app.getButton('Back').click();
    await app.openTab('Leads');
    await expect(app.getButton('Contact Olivia Walsh')).toBeVisible();
    await expect(app.getText(/Isla Mujeres by catamaran/)).toBeVisible();
  });
});
