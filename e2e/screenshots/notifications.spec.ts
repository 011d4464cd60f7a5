import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../server/src/domain/calendar.ts';
import { createTestPartner, signInTestPartner } from '../../server/test/support/factories.ts';
import { createTestLead } from '../../server/test/support/lead-factories.ts';
import {
  earnTestCommission,
  runTestPayouts,
  setCancunTime,
} from '../../server/test/support/payout-factories.ts';
import { createTestSale, payTestSale } from '../../server/test/support/sale-factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';

test('inbox without notifications', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  const stopPending = await app.breakRoute('/notifications', 'pending');
  await app.open(partner);
  await app.navigate('Notifications');
  await capture('notifications-loading');

  await stopPending();
  const stopFailing = await app.breakRoute('/notifications', 'error');
  await app.restart();
  await app.navigate('Notifications');
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('notifications-error');

  await stopFailing();
  await app.getButton(app.translate('common.retry')).click();
  await expect(app.getText(app.translate('notifications.emptyTitle'))).toBeVisible();
  await capture('notifications-empty');
});

test('inbox, toast and settings', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  const lead = await createTestLead(server, partner);
  const followUpAt = addMilliseconds(server.clock.getTime(), DAY_MS);
  await partner.api.patch(`/leads/${lead.id}`).send({ followUpAt });
  await partner.api.post('/notifications/read-all');
  server.clock.advance(DAY_MS);
  await server.runScheduledTask('send_follow_up_reminders');
  server.clock.advance(35 * MINUTE_MS);
  const signedInPartner = await signInTestPartner(server, partner);
  await payTestSale(server, await createTestSale(server, signedInPartner));

  await app.open(signedInPartner);
  await app.getButton(app.translate('notifications.title')).click();
  await expect(app.getButton(app.translate('notifications.markAllRead'))).toBeVisible();
  await capture('notifications-inbox');

  await app.getButton(app.translate('notifications.settingsTitle')).click();
  await expect(app.getText(app.translate('notifications.settingsMessage'))).toBeVisible();
  await capture('notifications-settings');

  await createTestLead(server, partner, { name: 'María Guadalupe Hernández de la Garza' });
  await expect(app.page.getByTestId('toast')).toBeVisible();
  await capture('notifications-toast');

  await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
  await app.setOffline(true);
  await app.getButton(app.translate('common.back')).click();
  await capture('notifications-offline');
});

test('settings before they have loaded', async ({ app, server, capture }) => {
  await app.open(await createTestPartner(server, { locale: app.locale }));
  const stopPending = await app.breakRoute('/notification-settings', 'pending');
  await app.navigate('NotificationSettings');
  await capture('notifications-settings-loading');

  await stopPending();
  await app.breakRoute('/notification-settings', 'error');
  await app.restart();
  await app.navigate('NotificationSettings');
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('notifications-settings-error');

  await app.setOffline(true);
  await app.restart();
  await app.navigate('NotificationSettings');
  await expect(app.getText(app.translate('common.offlineMessage'))).toBeVisible();
  await capture('notifications-settings-offline');
});

test('a payout in guest view and with large text', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  setCancunTime(server, '2027-01-16');
  await earnTestCommission(server, partner);
  await runTestPayouts(server, '2027-01-18');
  await app.open(await signInTestPartner(server, partner));
  const bell = app.getButton(app.translate('notifications.title'));

  await app.getButton(app.translate('catalog.hideCommission')).click();
  await bell.click();
  await expect(app.getText(app.translate('notifications.hiddenBody'))).toBeVisible();
  await capture('notifications-guest-view');

  await app.getButton(app.translate('common.back')).click();
  await app.getButton(app.translate('catalog.leaveGuestView')).click();
  await bell.click();
  await expect(app.getButton(app.translate('notifications.markAllRead'))).toBeVisible();
  await enlargeText(app.page);
  await capture('notifications-inbox-large-text');

  await app.getButton(app.translate('notifications.settingsTitle')).click();
  await expect(app.getText(app.translate('notifications.settingsMessage'))).toBeVisible();
  await enlargeText(app.page);
  await capture('notifications-settings-large-text');
});
