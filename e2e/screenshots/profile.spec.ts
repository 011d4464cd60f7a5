import { MINUTE_MS } from '../../server/src/domain/calendar.ts';
import { checkInTestSale } from '../../server/test/support/check-in-factories.ts';
import {
  createTestPartner,
  createTestProduct,
  signInTestPartner,
} from '../../server/test/support/factories.ts';
import { createTestSale, payTestSale } from '../../server/test/support/sale-factories.ts';
import { createTestTeam } from '../../server/test/support/team-factories.ts';
import { test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';
import { enterMailedCode } from '../support/onboarding-steps.ts';

const NAMES = { en: 'Valeria Ríos', es: 'María Guadalupe Hernández de la Torre' };

test('profile', async ({ app, server, capture }) => {
  for (const zone of ['Cancún', 'Playa del Carmen', 'Tulum']) {
    await createTestProduct(server, { zone });
  }
  const { owner } = await createTestTeam(server);
  await owner.api.patch('/me').send({ name: NAMES[app.locale], locale: app.locale });
  await owner.api.put('/payout-profile').send({
    clabe: '012691001234567715',
    wantsCfdi: true,
    taxLegalName: 'Valeria Ríos Canul',
    taxRegime: '612',
    taxPostalCode: '77500',
  });
  await app.open(owner);
  await app.openTab('Profile');
  await app.getText(/BBVA/).waitFor();
  await capture('profile');

  const closeButton = app.page
    .getByRole('button', { name: app.translate('common.close'), exact: true })
    .last();
  await app.getButton(app.translate('profile.language')).click();
  await capture('profile-language');
  await closeButton.click();
  await app.page.mouse.wheel(0, 2000);
  await capture('profile-end');
  await app.getButton(app.translate('common.signOut')).click();
  await capture('profile-sign-out');
  await closeButton.click();

  await app.navigate('EditProfile');
  await capture('profile-edit');
  await app.getButton(app.translate('profile.partnerType')).click();
  await capture('profile-edit-type');
  await closeButton.click();

  await app.navigate('Help');
  await app.getButton(app.translate('help.questions.refund.question')).click();
  await app.page.mouse.wheel(0, 2000);
  await capture('profile-help-end');
});

test('profile states', async ({ app, server, capture }) => {
  const accounts = {
    unverified: { kycState: 'none', partnerType: 'guide' },
    pending: { kycState: 'pending', partnerType: 'creator' },
    rejected: { kycState: 'rejected', partnerType: 'sales_team', zone: 'Playa del Carmen' },
    suspended: { suspendedAt: server.clock.getTime() },
  } as const;
  for (const [stateName, account] of Object.entries(accounts)) {
    await app.open(await createTestPartner(server, { ...account, locale: app.locale }));
    await app.openTab('Profile');
    await capture(`profile-state-${stateName}`);
  }
  await app.setOffline(true);
  await capture('profile-state-offline');

  await app.setOffline(false);
  await app.breakRoute('/payout-profile', 'pending');
  await app.open(await createTestPartner(server, { locale: app.locale }));
  await app.openTab('Profile');
  await capture('profile-state-loading');
});

test('large text', async ({ app, server, capture }) => {
  await createTestProduct(server);
  const account = { locale: app.locale, name: NAMES[app.locale], partnerType: 'agency' } as const;
  await app.open(await createTestPartner(server, account));
  await app.getText(app.translate('gettingStarted.titles.agency')).waitFor();
  await enlargeText(app.page);
  await capture('audience-catalog-large-text');

  await app.openTab('Profile');
  await app.getText(app.translate('profile.addClabe')).waitFor();
  await enlargeText(app.page);
  await capture('profile-large-text');

  await app.navigate('Help');
  await app.getText(app.translate('help.moneyTitle')).waitFor();
  await enlargeText(app.page);
  await capture('profile-help-large-text');
});

test('account deletion', async ({ app, server, capture }) => {
  const { owner } = await createTestTeam(server);
  const sale = await createTestSale(server, owner);
  await payTestSale(server, sale);
  await checkInTestSale(server, sale);
  const blockedPartner = await signInTestPartner(server, owner);
  await createTestSale(server, blockedPartner);
  await app.open(blockedPartner);
  const restoreBlockers = await app.breakRoute('/me/deletion-blockers', 'error');
  await app.navigate('DeleteAccount');
  await capture('deletion-loading');
  const retryButton = app.getButton(app.translate('common.retry'));
  await retryButton.waitFor();
  await capture('deletion-error');
  await restoreBlockers();
  await retryButton.click();
  await app.getText(app.translate('accountDeletion.blockedTitle')).waitFor();
  await capture('deletion-blocked');

  const partner = await createTestPartner(server, { locale: app.locale });
  server.clock.advance(20 * MINUTE_MS);
  await app.open(partner);
  await app.navigate('DeleteAccount');
  await app.getText(app.translate('accountDeletion.readyTitle')).waitFor();
  await capture('deletion-ready');
  await app.setOffline(true);
  await capture('deletion-offline');
  await app.setOffline(false);
  await app.getButton(app.translate('accountDeletion.action')).click();
  await capture('deletion-confirmation');
  await app.getButton(app.translate('accountDeletion.confirm')).click();
  await app.getInput(app.translate('auth.codeLabel')).waitFor();
  await capture('deletion-code');
  await enterMailedCode(app, server, partner.email);
  await app.getText(app.translate('accountDeletion.deleted')).waitFor();
  await capture('deletion-done');
});

test('legal pages', async ({ app, server, capture }) => {
  for (const pageName of ['terms', 'privacy', 'delete-account']) {
    await app.page.goto(`${server.url}/${pageName}?lang=${app.locale}`);
    await capture(`legal-${pageName}`, { fullPage: true });
  }
});
