import { randomUUID } from 'node:crypto';
import { refundTestSale } from '../../server/test/support/check-in-factories.ts';
import { createTestPartner, signInTestPartner } from '../../server/test/support/factories.ts';
import {
  BANORTE_CLABE,
  BBVA_CLABE,
  earnTestCommission,
  exportTestBatch,
  getLatestTestPayout,
  runTestPayouts,
  saveTestPayoutProfile,
  settleTestBatch,
} from '../../server/test/support/payout-factories.ts';
import { createTestTeam } from '../../server/test/support/team-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import type { AppDriver } from '../support/app-driver.ts';
import { capturePlaceholders, ROUTE_FAILURES } from '../support/capture-placeholders.ts';
import { expect, test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';
import { createWalletHistory } from '../support/wallet-scenarios.ts';

async function openWallet(app: AppDriver, server: TestServer, partner: { id: string }) {
  await app.open(await signInTestPartner(server, partner));
  await app.openTab('Wallet');
}

async function waitForText(app: AppDriver, key: string) {
  await expect(app.getText(app.translate(key))).toBeVisible();
}

async function scrollDown(app: AppDriver, distance: number) {
  await app.page.mouse.move(160, 300);
  await app.page.mouse.wheel(0, distance);
}

function goBack(app: AppDriver) {
  return app.getButton(app.translate('common.back')).click();
}

test('a wallet with history', async ({ app, server, capture }) => {
  const { partner, paidPayout } = await createWalletHistory(server, app.locale);
  await openWallet(app, server, partner);
  await waitForText(app, 'wallet.cfdiReady');
  await capture('wallet');
  await scrollDown(app, 400);
  await capture('wallet-history');

  await app.getButton(app.translate('wallet.statement.download')).click();
  await capture('wallet-statement');
  await app.breakRoute('/wallet/statement-links', 'error');
  await app.getButton(app.translate('wallet.statement.inProgress')).click();
  await waitForText(app, 'errors.internal_error');
  await capture('wallet-statement-error');
  await app.getButton(app.translate('common.close')).click();

  await app.getButton(app.translate('wallet.noPayout')).click();
  await waitForText(app, 'wallet.payout.included');
  await capture('payout-scheduled');
  await goBack(app);

  await app.navigate('Payout', { payoutId: paidPayout.id });
  await waitForText(app, 'wallet.cfdi.title');
  await capture('payout-paid');
  await goBack(app);

  await app.navigate('PayoutLines', { from: '2026-11-27', to: '2027-01-15' });
  await waitForText(app, 'wallet.lines.checkedIn');
  await capture('wallet-lines');
  await goBack(app);

  await app.getButton(app.translate('wallet.waitingForCheckIn')).click();
  await waitForText(app, 'wallet.pending.report');
  await capture('wallet-pending');
  await app.getButton(app.translate('wallet.pending.report')).click();
  await capture('wallet-pending-report');
  await app.getButton(app.translate('wallet.pending.reportConfirm')).click();
  await waitForText(app, 'wallet.pending.reported');
  await capture('wallet-pending-reported');

  await app.setOffline(true);
  await app.restart();
  await app.openTab('Wallet');
  await waitForText(app, 'wallet.waitingForCheckIn');
  await capture('wallet-offline');
  await app.navigate('Payout', { payoutId: paidPayout.id });
  await waitForText(app, 'wallet.payout.period');
  await capture('payout-offline');
  await app.navigate('CarryOver');
  await waitForText(app, 'common.offlineTitle');
  await capture('wallet-lines-offline');
});

test('large text', async ({ app, server, capture }) => {
  const { partner, paidPayout } = await createWalletHistory(server, app.locale);
  async function captureLargeText(name: string, textKey: string) {
    await waitForText(app, textKey);
    await enlargeText(app.page);
    await capture(`${name}-large-text`);
  }

  await openWallet(app, server, partner);
  await captureLargeText('wallet', 'wallet.cfdiReady');
  await scrollDown(app, 480);
  await captureLargeText('wallet-history', 'wallet.cfdiReady');
  await app.navigate('Payout', { payoutId: paidPayout.id });
  await captureLargeText('payout', 'wallet.lines.checkedIn');
  await scrollDown(app, 400);
  await captureLargeText('payout-end', 'wallet.lines.checkedIn');
  await app.navigate('PendingCheckIns');
  await captureLargeText('wallet-pending', 'wallet.pending.report');
});

test('a wallet while commission is hidden', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  await earnTestCommission(server, partner);
  await app.open(await signInTestPartner(server, partner));
  await app.getButton(app.translate('catalog.hideCommission')).click();
  await app.openTab('Wallet');
  await waitForText(app, 'wallet.covered.title');
  await capture('wallet-covered');
  await enlargeText(app.page);
  await capture('wallet-covered-large-text');
});

for (const failure of ROUTE_FAILURES) {
  test(`each screen with route failure ${failure}`, async ({ app, server, capture }) => {
    await app.breakRoute('/(wallet|payouts)(/*)?', failure);
    await app.open(await createTestPartner(server, { locale: app.locale }));

    await capturePlaceholders({ app, capture }, failure, [
      ['wallet', 'Tabs', { screen: 'Wallet' }],
      ['payout', 'Payout', { payoutId: randomUUID() }],
      ['wallet-lines', 'PayoutLines', { from: '2027-01-15', to: '2027-01-15' }],
      ['wallet-pending', 'PendingCheckIns'],
      ['wallet-carry-over', 'CarryOver'],
    ]);
  });
}

test('a wallet without data', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  await openWallet(app, server, partner);
  await waitForText(app, 'wallet.emptyTitle');
  await capture('wallet-empty');

  await app.navigate('PendingCheckIns');
  await waitForText(app, 'wallet.pending.emptyTitle');
  await capture('wallet-pending-empty');

  await app.navigate('PayoutLines', { from: '2027-01-15', to: '2027-01-15' });
  await waitForText(app, 'wallet.backToWallet');
  await capture('wallet-lines-empty');

  await app.navigate('CarryOver');
  await waitForText(app, 'wallet.carryOver.emptyTitle');
  await capture('wallet-carry-over-empty');

  await app.navigate('Payout', { payoutId: randomUUID() });
  await waitForText(app, 'common.notFoundTitle');
  await capture('payout-not-found');
});

test('a payout that is held, fails and is sent again', async ({ app, server, capture }) => {
  const { owner, member } = await createTestTeam(server);
  await member.api.patch('/me').send({ locale: app.locale });
  await saveTestPayoutProfile(server, member, { wantsCfdi: true });
  await earnTestCommission(server, owner, 1_428_650);
  await earnTestCommission(server, member, 310_000);
  await runTestPayouts(server, '2027-01-22');
  const payout = await getLatestTestPayout(server, member);

  async function captureWalletAndPayout(name: string, textKey: string) {
    await expect(app.getText(app.translate(textKey))).toBeVisible();
    await expect(app.page.getByTestId('toast')).toBeHidden();
    await capture(`wallet-${name}`);
    await app.navigate('Payout', { payoutId: payout.id });
    await waitForText(app, 'wallet.payout.period');
    await capture(`payout-${name}`);
    await goBack(app);
  }

  await openWallet(app, server, member);
  await captureWalletAndPayout('held', 'wallet.banners.heldTitle');

  await saveTestPayoutProfile(server, member, { clabe: BBVA_CLABE });
  await settleTestBatch(server, '2027-01-22', { state: 'failed', reason: 'Cuenta cancelada' });
  await captureWalletAndPayout('failed', 'wallet.banners.failed');

  await saveTestPayoutProfile(server, member, { clabe: BANORTE_CLABE });
  await exportTestBatch(server, '2027-01-22');
  await captureWalletAndPayout('processing', 'wallet.status.processing');
});

test('a negative balance', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  await saveTestPayoutProfile(server, partner);
  const sale = await earnTestCommission(server, partner, 142_750);
  await settleTestBatch(server, '2027-01-22');
  await refundTestSale(server, sale);
  await earnTestCommission(server, partner, 30_000);

  await openWallet(app, server, partner);
  await waitForText(app, 'wallet.negativeBalance');
  await capture('wallet-negative');

  await app.getButton(app.translate('wallet.negativeBalance')).click();
  await waitForText(app, 'wallet.carryOver.label');
  await capture('wallet-carry-over');
});
