import { createTestPartner } from '../../server/test/support/factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';
import { signInWithEmail } from '../support/onboarding-steps.ts';

test('sign-in', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, {
    email: 'maria.guadalupe.hernandez@hotelcoralcancun.example',
  });
  await app.open();
  await capture('auth-welcome');

  await app.getButton(app.translate('auth.continueWithEmail')).click();
  const emailInput = app.getInput(app.translate('common.email'));
  const sendButton = app.getButton(app.translate('auth.sendCode'));
  await emailInput.fill('valeria@');
  await sendButton.click();
  await capture('auth-email-invalid');

  await emailInput.fill(partner.email);
  await app.setOffline(true);
  await sendButton.click();
  await expect(app.getText(app.translate('errors.network_error'))).toBeVisible();
  await capture('auth-email-offline');

  await app.setOffline(false);
  await sendButton.click();
  const codeInput = app.getInput(app.translate('auth.codeLabel'));
  await codeInput.fill('482');
  await capture('auth-code');

  const code = server.inbox.getLatestCode(partner.email);
  await codeInput.fill(code === '000000' ? '000001' : '000000');
  await expect(app.getText(app.translate('fieldErrors.code_incorrect'))).toBeVisible();
  await capture('auth-code-wrong');

  const restoreRoute = await app.breakRoute('/me', 'error');
  await codeInput.fill(code);
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('auth-account-error');

  await restoreRoute();
  await app.getButton(app.translate('common.retry')).click();
  await expect(app.page.getByRole('tablist')).toBeVisible();
});

test('the account before it has loaded', async ({ app, server, capture }) => {
  await app.breakRoute('/me', 'pending');
  await app.open();
  await signInWithEmail(app, server, 'valeria@example.com');
  await app.getInput(app.translate('auth.codeLabel')).waitFor({ state: 'hidden' });
  await capture('auth-account-loading');

  await app.setOffline(true);
  await app.page.reload();
  await expect(app.getText(app.translate('common.offlineMessage'))).toBeVisible();
  await capture('auth-account-offline');
});

test('sign-in with large text', async ({ app, capture }) => {
  await app.open();
  await enlargeText(app.page);
  await capture('auth-welcome-large-text');

  await app.getButton(app.translate('auth.continueWithEmail')).click();
  const emailInput = app.getInput(app.translate('common.email'));
  await emailInput.fill('maria.guadalupe.hernandez@hotelcoralcancun.example');
  await enlargeText(app.page);
  await capture('auth-email-large-text');

  await app.getButton(app.translate('auth.sendCode')).click();
  const codeInput = app.getInput(app.translate('auth.codeLabel'));
  await codeInput.waitFor();
  await app.setOffline(true);
  await codeInput.fill('482913');
  await app.getButton(app.translate('common.retry')).waitFor();
  await enlargeText(app.page);
  await capture('auth-code-offline-large-text');
});

test('the crash screen', async ({ app, server, capture }) => {
  await app.open(await createTestPartner(server, { locale: app.locale }));
  await app.page.route(`${server.url}/sales?*`, (route) =>
    route.fulfill({ json: { items: [null] }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.openTab('Sales');
  await expect(app.getText(app.translate('common.crashTitle'))).toBeVisible();
  await capture('crash');
});
