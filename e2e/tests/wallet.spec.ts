import { checkInTestSale } from '../../server/test/support/check-in-factories.ts';
import { signInTestPartner } from '../../server/test/support/factories.ts';
import {
  BBVA_CLABE,
  createPaidTestSale,
  createPartnerWithClabe,
  earnTestCommission,
  setCancunTime,
} from '../../server/test/support/payout-factories.ts';
import { expect, test } from '../support/fixtures.ts';

test("acceptance check 7: a Wednesday check-in moves to next Friday's payout live", async ({
  app,
  server,
}) => {
  const partner = await createPartnerWithClabe(server);
  const sale = await createPaidTestSale(server, partner);
  setCancunTime(server, '2027-01-13');
  await app.open(await signInTestPartner(server, partner));
  await app.openTab('Wallet');
  await expect(app.getButton('Waiting for check-in')).toContainText('$300');

  await checkInTestSale(server, sale);

  await expect(app.getButton('Next payout · Friday 22 Jan')).toContainText('$300');
  await expect(app.getButton('Waiting for check-in')).toContainText('$0');
});

test('the wallet opens offline from a cache that holds no CLABE', async ({ app, server }) => {
  const partner = await createPartnerWithClabe(server);
  await earnTestCommission(server, partner);
  const readStorage = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await app.open(partner);
  await app.openTab('Wallet');
  await expect.poll(readStorage).toContain('upcomingPayouts');

  await app.setOffline(true);
  await app.restart();
  await app.openTab('Wallet');

  await expect(app.getButton('Next payout · Friday 22 Jan')).toContainText('$300');
  expect(await readStorage()).not.toContain(BBVA_CLABE);
});
