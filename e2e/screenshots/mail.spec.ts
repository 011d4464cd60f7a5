import type { Page } from '@playwright/test';
import { createMailPushSender } from '../../server/src/adapters/push-sender.ts';
import { requestConsoleCode } from '../../server/src/modules/operators/console-sign-in.ts';
import { refundTestSale } from '../../server/test/support/check-in-factories.ts';
import {
  createApiClient,
  createTestOperator,
  createTestPartner,
} from '../../server/test/support/factories.ts';
import { BBVA_CLABE } from '../../server/test/support/payout-factories.ts';
import { createTestSale, payTestSale } from '../../server/test/support/sale-factories.ts';
import { inviteTestPartner } from '../../server/test/support/team-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import { createLateCaptureSale, createSeller, CUSTOMERS } from '../support/customer-scenario.ts';
import { test as base } from '../support/fixtures.ts';

/** Shows the newest mail to `recipient` as a mail app would, with its inline images. */
async function openLatestMail(page: Page, server: TestServer, recipient: string) {
  const mail = server.inbox.getMails(recipient).at(-1);
  if (!mail?.html) throw new Error(`No HTML mail was sent to ${recipient}`);
  let { html } = mail;
  for (const { cid, contentType, content } of mail.attachments) {
    html = html.replace(`cid:${cid}`, `data:${contentType};base64,${content.toString('base64')}`);
  }
  await page.setContent(html);
}

const test = base.extend<{ captureMail(name: string, recipient: string): Promise<void> }>({
  async captureMail({ page, server, capture }, use) {
    await use(async (name, recipient) => {
      await server.runJobs();
      await openLatestMail(page, server, recipient);
      await capture(name, { fullPage: true });
    });
  },
});

test('codes', async ({ app: { locale }, server, captureMail }) => {
  const { email, api } = await createTestPartner(server, { locale });
  const headers = { 'Accept-Language': locale };

  await createApiClient(server).post('/auth/request-code').set(headers).send({ email }).expect(204);
  await captureMail('mail-sign-in-code', email);

  await api.post('/auth/reauthentication/request-code').set(headers).expect(204);
  await captureMail('mail-reauthentication-code', email);

  const operator = await createTestOperator(server);
  await requestConsoleCode(server.dependencies, operator.email, locale);
  await captureMail('mail-console-code', operator.email);
});

test('mail to a partner', async ({ app: { locale }, server, captureMail }) => {
  const partner = await createTestPartner(server, { locale });

  await partner.api.put('/payout-profile').send({ clabe: BBVA_CLABE }).expect(200);
  await captureMail('mail-clabe-change', partner.email);

  await partner.api.post('/team').send({ name: 'Hotel Coral' }).expect(201);
  await inviteTestPartner(partner, 'paola@example.com', 15);
  await captureMail('mail-team-invitation', 'paola@example.com');

  await payTestSale(server, await createTestSale(server, partner, CUSTOMERS[locale]));
  await server.runJobs();
  // The test server only records pushes; production sends each one as a mail.
  const pushSender = createMailPushSender(server.db, server.dependencies.mailer);
  for (const { userId, title, body } of server.pushes) await pushSender.send(userId, title, body);
  await captureMail('mail-push', partner.email);
});

test('mail to a customer', async ({ app: { locale }, server, captureMail }) => {
  const { createTourSale, createTransferSale } = await createSeller(server, locale);

  const tourSale = await createTourSale();
  await payTestSale(server, tourSale);
  await captureMail('mail-voucher', tourSale.customerEmail);

  await refundTestSale(server, tourSale);
  await captureMail('mail-refund', tourSale.customerEmail);

  const transferSale = await createTransferSale();
  await payTestSale(server, transferSale);
  await captureMail('mail-voucher-transfer', transferSale.customerEmail);

  const lateCaptureSale = await createLateCaptureSale(server, locale);
  await captureMail('mail-refund-paid-late', lateCaptureSale.customerEmail);
});
