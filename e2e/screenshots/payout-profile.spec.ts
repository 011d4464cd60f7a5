import { MINUTE_MS } from '../../server/src/domain/calendar.ts';
import { createTestPartner } from '../../server/test/support/factories.ts';
import {
  BBVA_CLABE,
  saveTestPayoutProfile,
  TEST_TAX_DATA,
} from '../../server/test/support/payout-factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';
import { enterMailedCode } from '../support/onboarding-steps.ts';

test('payout account', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  server.clock.advance(20 * MINUTE_MS);
  await app.open(partner);
  await app.navigate('PayoutAccount');
  const clabeInput = app.getInput(app.translate('payoutAccount.clabe'));
  const saveButton = app.getButton(app.translate('payoutAccount.save'));
  await expect(clabeInput).toBeVisible();
  await capture('payout-account-empty');

  await clabeInput.fill('4152 3131 2345 6789');
  await saveButton.click();
  await capture('payout-account-card-number');

  await clabeInput.fill('0126 9145 8812 7771 98');
  await saveButton.click();
  await app.getInput(app.translate('auth.codeLabel')).waitFor();
  await capture('payout-account-code');

  await enterMailedCode(app, server, partner.email);
  await expect(app.getText(app.translate('payoutAccount.saved'))).toBeVisible();
  await app.restart();
  await app.navigate('PayoutAccount');
  await app.getInput(app.translate('payoutAccount.newClabe')).fill('0726943');
  await expect(app.getText('Banorte')).toBeVisible();
  await capture('payout-account-saved');
});

test('tax data', async ({ app, server, capture }) => {
  await app.open(await createTestPartner(server, { locale: app.locale }));
  const restoreRoute = await app.breakRoute('/payout-profile', 'pending');
  await app.restart();
  await app.navigate('TaxData');
  await capture('tax-data-loading');

  await restoreRoute();
  await app.setOffline(true);
  await capture('tax-data-offline');

  await app.restart();
  await app.setOffline(false);
  await app.navigate('TaxData');
  await app.page.getByRole('switch').click();
  await app.page.mouse.wheel(0, 1000);
  await capture('tax-data-missing');

  const rfcInput = app.getInput(app.translate('taxData.rfc'));
  await rfcInput.fill('RIGV920314K73');
  await app.getInput(app.translate('taxData.legalName')).fill('VALERIA RÍOS GÓMEZ');
  await app.getButton(app.translate('taxData.regime')).click();
  await capture('tax-data-regimes');

  await app.page.getByRole('radio', { name: '612' }).click();
  const postalCodeInput = app.getInput(app.translate('taxData.postalCode'));
  await postalCodeInput.fill('77500');
  await capture('tax-data-complete');

  await rfcInput.fill('HCO150622AB1');
  await postalCodeInput.fill('775');
  await app.getButton(app.translate('taxData.save')).click();
  await capture('tax-data-invalid');
});

test('failed requests', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  server.clock.advance(20 * MINUTE_MS);
  const restoreRoute = await app.breakRoute('/payout-profile', 'error');
  await app.open(partner);
  await app.navigate('PayoutAccount');
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('payout-account-error');

  await restoreRoute();
  await app.getButton(app.translate('common.retry')).click();
  await app.getInput(app.translate('payoutAccount.clabe')).fill(BBVA_CLABE);
  await app.breakRoute('/auth/reauthentication/request-code', 'error');
  await app.getButton(app.translate('payoutAccount.save')).click();
  await expect(app.getText(app.translate('errors.internal_error'))).toBeVisible();
  await capture('payout-account-code-error');

  await app.getButton(app.translate('common.close')).click();
  await app.setOffline(true);
  await capture('payout-account-offline');
});

test('large text', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  await saveTestPayoutProfile(server, partner, { clabe: BBVA_CLABE, ...TEST_TAX_DATA });
  await app.open(partner);
  await app.navigate('PayoutAccount');
  const clabeInput = app.getInput(app.translate('payoutAccount.newClabe'));
  await clabeInput.waitFor();
  await enlargeText(app.page);
  await capture('payout-account-large-text');
  await clabeInput.fill('0126 9145 8812 7771 98');
  await app.getText(app.translate('payoutAccount.findTitle')).scrollIntoViewIfNeeded();
  await capture('payout-account-end-large-text');

  await app.navigate('TaxData');
  const postalCodeInput = app.getInput(app.translate('taxData.postalCode'));
  await postalCodeInput.waitFor();
  await enlargeText(app.page);
  await capture('tax-data-large-text');
  await postalCodeInput.scrollIntoViewIfNeeded();
  await capture('tax-data-end-large-text');
});
