import { MINUTE_MS } from '../../server/src/domain/calendar.ts';
import { createTestPartner } from '../../server/test/support/factories.ts';
import { expect, test } from '../support/fixtures.ts';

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
  await expect.poll(() => server.inbox.getLatestCode(partner.email)).not.toBe('');
  await capture('payout-account-code');

  await app
    .getInput(app.translate('auth.codeLabel'))
    .fill(server.inbox.getLatestCode(partner.email));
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
