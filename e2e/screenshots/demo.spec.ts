import { seedDemoData } from '../../server/dev/demo/seed-demo-data.ts';
import { signInTestPartner } from '../../server/test/support/factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillSaleForm, payInBrowser, submitSaleForm } from '../support/sale-flow.ts';

const COMMISSION_PATTERN = /commission|comisi[oó]n|\bearn|\bganas\b|payout|tu pago|selling tips/i;

test('a day of each partner on the demo data', async ({ app, server, capture }) => {
  test.slow();
  const { partners } = await seedDemoData(server.dependencies, server.gateway);

  async function openAs(partnerKey: keyof typeof partners) {
    const partner = await signInTestPartner(server, partners[partnerKey]);
    await partner.api.patch('/me').send({ locale: app.locale });
    await app.open(partner);
    await app.getText(app.translate('catalog.seeAll')).waitFor();
    await app.page.waitForLoadState('networkidle');
    await capture(`demo-${partnerKey}-catalog`);
  }

  async function captureGuestView(name: string) {
    await capture(`demo-guest-${name}`);
    await expect(app.getText(COMMISSION_PATTERN)).toBeHidden();
  }

  await test.step('a concierge sells with the guest looking on', async () => {
    await openAs('concierge');
    for (const tab of ['Sales', 'Leads', 'Wallet', 'Profile'] as const) {
      await app.openTab(tab);
      await capture(`demo-concierge-${tab.toLowerCase()}`);
    }
    // A visited tab stays in the page, where the search for a commission would find the wallet.
    await app.restart();
    await app.getButton(app.translate('catalog.hideCommission')).click();
    await captureGuestView('catalog');
    await app.getButton(/^Isla Mujeres (by|en) catamar/).click();
    await captureGuestView('product');
    await app.getButton(app.translate('common.createSale')).click();
    await fillSaleForm(app);
    await captureGuestView('form');
    const paymentLinkUrl = await submitSaleForm(app);
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
    await captureGuestView('sale');
    await payInBrowser(app.page, paymentLinkUrl);
    await app.getText(app.translate('sales.event.paid')).waitFor();
    await captureGuestView('sale-paid');
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
    await app.getButton(app.translate('sales.action.sellAnother')).click();
    await captureGuestView('picker');
  });

  await test.step('a driver shows the QR card without signal', async () => {
    await openAs('driver');
    const shortcut = app.getButton(app.translate('profile.personalPage'));
    await shortcut.waitFor();
    await app.setOffline(true);
    await app.restart();
    await shortcut.click();
    await app.getText(app.translate('personalPage.offlineMessage')).waitFor();
    await capture('demo-driver-card-offline');
    await app.setOffline(false);
  });

  await test.step('a guide, a creator, an agency and a team owner', async () => {
    await openAs('guide');
    await openAs('creator');
    await app.openTab('Leads');
    await capture('demo-creator-leads');
    await openAs('agency');
    await app.openTab('Wallet');
    await capture('demo-agency-wallet');
    await openAs('teamOwner');
    await app.navigate('Team');
    await capture('demo-teamOwner-team');
  });
});
