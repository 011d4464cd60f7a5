import type { Page } from '@playwright/test';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
} from '../../server/test/support/factories.ts';
import { buildLeadInput, createTestLead } from '../../server/test/support/lead-factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { payInBrowser, submitSaleForm } from '../support/sale-flow.ts';

/** Call it before the app opens. The server sends no event until its first frame, `ready`. */
async function waitForRealtime(page: Page): Promise<void> {
  const socket = await page.waitForEvent('websocket', {
    predicate: (candidate) => candidate.url().endsWith('/realtime'),
    timeout: 60_000,
  });
  await socket.waitForEvent('framereceived');
}

test('a lead goes from assignment to won', async ({ app, page, server }) => {
  const partner = await createTestPartner(server);
  const operator = await createTestOperator(server);
  await createTestProduct(server);
  await Promise.all([waitForRealtime(page), app.open(partner)]);
  await app.openTab('Leads');
  await expect(app.getText('No leads assigned yet')).toBeVisible();

  await test.step('the toast of the assigned lead opens it', async () => {
    const lead = buildLeadInput(partner, { phone: '+14165550123', interest: 'A catamaran day' });
    await operator.api.post('/operator/leads').send(lead).expect(201);
    await app.getButton(/New lead: Olivia Walsh/).click();
    await expect(app.getText('Earn $600')).toBeVisible();
  });

  await test.step('Contact opens WhatsApp and marks the lead contacted', async () => {
    await page.context().route('https://wa.me/**', (route) => route.fulfill({ body: '' }));
    const whatsAppRequest = page.context().waitForEvent('request', {
      predicate: (request) => request.url().startsWith('https://wa.me/'),
    });
    await app.getButton(/^Contact$/).click();
    expect((await whatsAppRequest).url()).toContain('wa.me/14165550123?text=Hi%20Olivia');
    await page.bringToFront();
    await expect(app.getText('You wrote to them')).toBeVisible();
  });

  await test.step('the prefilled sale is paid and wins the lead', async () => {
    await app.getButton('Create sale').click();
    await app.getButton(/^Isla Mujeres by catamaran/).click();
    await expect(app.getInput('Email')).toHaveValue('olivia@example.com');
    await payInBrowser(page, await submitSaleForm(app));
    await expect(app.getButton('Copy link')).toBeHidden();
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await app.getButton('Back').click();
    await expect(app.getText(/Olivia has paid/)).toBeVisible();
    await expect(app.getButton(/Paid.*To earn \$600/)).toBeVisible();
  });
});

test('an assigned lead appears in the open list', async ({ app, page, server }) => {
  const partner = await createTestPartner(server);
  await Promise.all([waitForRealtime(page), app.open(partner)]);
  await app.openTab('Leads');
  await expect(app.getText('No leads assigned yet')).toBeVisible();

  await createTestLead(server, partner);
  await expect(app.getButton('Contact Olivia Walsh')).toBeVisible();
});
