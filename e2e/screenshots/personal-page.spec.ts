import { createTestPartner } from '../../server/test/support/factories.ts';
import { createTestPage } from '../../server/test/support/partner-page-factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';

test('the QR card and its settings', async ({ app, server, capture }) => {
  const { partner } = await createTestPage(server, { locale: app.locale, partnerType: 'driver' });
  if (app.locale === 'es') {
    const displayName = 'María Guadalupe · Traslados del Caribe';
    await partner.api.patch('/personal-page').send({ displayName }).expect(200);
  }
  await app.open(partner);
  await app.navigate('PersonalPage');
  const qrCode = app.page.getByRole('img', { name: app.translate('personalPage.qrLabel') });
  await expect(qrCode).toBeVisible();
  await capture('personal-page-card');

  await app.setOffline(true);
  await app.restart();
  await app.navigate('PersonalPage');
  await expect(qrCode).toBeVisible();
  await capture('personal-page-card-offline');

  await app.setOffline(false);
  const turnOffButton = app.getButton(app.translate('personalPage.turnOff'));
  await turnOffButton.scrollIntoViewIfNeeded();
  await capture('personal-page-settings');

  await app.getButton(app.translate('personalPage.displayName')).click();
  const nameInput = app.getInput(app.translate('personalPage.displayName'));
  await nameInput.fill(' ');
  await app.getButton(app.translate('common.save')).click();
  await capture('personal-page-name-invalid');

  await nameInput.fill('Vale');
  await app.getButton(app.translate('common.save')).click();
  await expect(app.getText(app.translate('personalPage.nameSaved'))).toBeVisible();
  await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
  await turnOffButton.click();
  await capture('personal-page-turn-off');

  await app.getButton(new RegExp(`^${app.translate('personalPage.turnOffConfirm')}$`)).click();
  await expect(app.getText(app.translate('personalPage.offTitle'))).toBeVisible();
  await capture('personal-page-off');
});

test('large text', async ({ app, server, capture }) => {
  const { partner } = await createTestPage(server, { locale: app.locale });
  const displayName = 'María Guadalupe · Traslados del Caribe';
  await partner.api.patch('/personal-page').send({ displayName }).expect(200);
  await app.open(partner);
  await app.navigate('PersonalPage');
  const turnOffButton = app.getButton(app.translate('personalPage.turnOff'));
  await turnOffButton.waitFor();
  await enlargeText(app.page);
  await capture('personal-page-card-large-text');
  await turnOffButton.scrollIntoViewIfNeeded();
  await capture('personal-page-settings-large-text');

  await turnOffButton.click();
  await app.getText(app.translate('personalPage.turnOffTitle')).waitFor();
  await enlargeText(app.page);
  await capture('personal-page-turn-off-large-text');
});

test('before the page has loaded', async ({ app, server, capture }) => {
  const restoreRoute = await app.breakRoute('/personal-page', 'pending');
  await app.open(await createTestPartner(server, { locale: app.locale }));
  await app.navigate('PersonalPage');
  await capture('personal-page-loading');

  await app.setOffline(true);
  await capture('personal-page-offline');

  await restoreRoute();
  await app.setOffline(false);
  await app.breakRoute('/personal-page', 'error');
  await app.restart();
  await app.navigate('PersonalPage');
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('personal-page-error');
});

test('partners without a page', async ({ app, server, capture }) => {
  const partnersByState = {
    unverified: { kycState: 'none' },
    pending: { kycState: 'pending' },
    suspended: { suspendedAt: server.clock.getTime() },
  } as const;
  for (const [state, overrides] of Object.entries(partnersByState)) {
    await app.open(await createTestPartner(server, { locale: app.locale, ...overrides }));
    await app.navigate('PersonalPage');
    await capture(`personal-page-${state}`);
  }
});
