import { createTestPartner, createTestProduct } from '../../server/test/support/factories.ts';
import { createTestSale, payTestSale } from '../../server/test/support/sale-factories.ts';
import {
  addTestMember,
  inviteTestPartner,
  putTestSplits,
} from '../../server/test/support/team-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import type { AppDriver } from '../support/app-driver.ts';
import { capturePlaceholders, ROUTE_FAILURES } from '../support/capture-placeholders.ts';
import { expect, test } from '../support/fixtures.ts';

const SAMPLES = {
  en: {
    teamName: 'Hotel Coral desk',
    ownerName: 'Valeria Ríos',
    memberName: 'Diego Mena',
    inviteeEmail: 'paola@example.com',
    priceAdultMxn: 150_000,
  },
  es: {
    teamName: 'Concierge y relaciones públicas Hotel Coral',
    ownerName: 'María Guadalupe Hernández Canul',
    memberName: 'José Francisco Villaseñor Echeverría',
    inviteeEmail: 'paola.montserrat.cruz@hotelcoralcancun.example',
    priceAdultMxn: 8_999_950,
  },
};

/** A 70/30 team with a pending offer of 15%. */
async function createSampleTeam(server: TestServer, { locale }: AppDriver) {
  const sample = SAMPLES[locale];
  const owner = await createTestPartner(server, { name: sample.ownerName, locale });
  const member = await createTestPartner(server, { name: sample.memberName, locale });
  await owner.api.post('/team').send({ name: sample.teamName });
  await addTestMember(owner, member, 30);
  const invitationId = await inviteTestPartner(owner, sample.inviteeEmail, 15);
  return { ...sample, owner, member, invitationId };
}

const pressButton = (app: AppDriver, key: string) => app.getButton(app.translate(key)).click();

async function closeSheet(app: AppDriver) {
  await pressButton(app, 'common.close');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

test('creating a team', async ({ app, server, capture }) => {
  await app.open(await createTestPartner(server, { locale: app.locale }));
  let restoreRoute = await app.breakRoute('/team', 'pending');
  await app.navigate('Team');
  await capture('team-loading');

  await restoreRoute();
  restoreRoute = await app.breakRoute('/team', 'error');
  await app.restart();
  await app.navigate('Team');
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('team-error');

  await restoreRoute();
  await pressButton(app, 'common.retry');
  await expect(app.getText(app.translate('team.intro.title'))).toBeVisible();
  await capture('team-none');

  await pressButton(app, 'team.intro.create');
  const nameInput = app.getInput(app.translate('team.name.label'));
  await nameInput.press('Enter');
  await capture('team-name');

  await nameInput.fill(SAMPLES[app.locale].teamName);
  await nameInput.press('Enter');
  await expect(app.getText(app.translate('team.week.empty'))).toBeVisible();
  await capture('team-alone');
});

test("the owner's team", async ({ app, server, capture }) => {
  const { owner, member, inviteeEmail, priceAdultMxn } = await createSampleTeam(server, app);
  const product = await createTestProduct(server, { priceAdultMxn });
  for (const seller of [owner, member, member]) {
    await payTestSale(server, await createTestSale(server, seller, { productId: product.id }));
  }
  await app.open(owner);
  await app.navigate('Team');
  await expect(app.getText(app.translate('team.week.commission'))).toBeVisible();
  await capture('team-owner');
  await app.getText(app.translate('team.week.title')).evaluate((title) => title.scrollIntoView());
  await capture('team-owner-week');

  await pressButton(app, 'team.manage.dissolve');
  await capture('team-sheet-dissolve');
  await closeSheet(app);
  await pressButton(app, 'team.manage.transfer');
  await capture('team-sheet-owner-picker');
  await app.getButton(member.email).click();
  await capture('team-sheet-transfer');
  await closeSheet(app);

  await app.getButton(member.name).click();
  await capture('team-sheet-member');
  await pressButton(app, 'team.manage.remove');
  await capture('team-sheet-remove');
  await closeSheet(app);

  await app.getButton(inviteeEmail).click();
  await capture('team-sheet-invitation');
  await pressButton(app, 'team.pending.revoke');
  await capture('team-sheet-revoke');
});

test('splits and offers', async ({ app, server, capture }) => {
  const { owner, inviteeEmail } = await createSampleTeam(server, app);
  const getPercentInput = (name: string) =>
    app.getInput(app.translate('team.splits.percentLabel', { name }));
  await app.open(owner);
  await app.navigate('TeamSplits');
  await getPercentInput(owner.name).fill('60');
  await getPercentInput(owner.name).blur();
  await capture('team-splits-incomplete');

  await getPercentInput(owner.name).fill('70');
  await pressButton(app, 'team.invite.action');
  await capture('team-invite');
  await app.getInput(app.translate('common.email')).fill(inviteeEmail);
  await pressButton(app, 'team.invite.send');
  await expect(app.getText(app.translate('fieldErrors.already_invited'))).toBeVisible();
  await getPercentInput(app.translate('team.invite.invitee')).fill('100');
  await capture('team-invite-invalid');

  for (const name of ['Itzel Pech', 'Mateo Uc', 'Renata Solís', 'Andrés Koh']) {
    await addTestMember(owner, await createTestPartner(server, { name }), 10);
  }
  await app.restart();
  await app.navigate('TeamSplits');
  await expect(getPercentInput('Andrés Koh')).toBeVisible();
  await capture('team-splits-large');
});

test("a member's team", async ({ app, server, capture }) => {
  const { owner, member } = await createSampleTeam(server, app);
  await putTestSplits(owner, { [owner.id]: 60, [member.id]: 40 });
  await owner.api.patch('/team').send({ name: 'Coral Concierge' });
  await app.open(member);
  await app.navigate('Team');
  await expect(app.getText('Coral Concierge')).toBeVisible();
  await capture('team-member');

  await pressButton(app, 'team.history.title');
  await expect(app.getText('30% → 40%')).toBeVisible();
  await capture('team-history');

  await pressButton(app, 'common.back');
  await app.setOffline(true);
  await capture('team-offline');
  await pressButton(app, 'team.manage.leave');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.translate('team.manage.leave'), exact: true })
    .click();
  await expect(app.getText(app.translate('errors.offline'))).toBeVisible();
  await capture('team-sheet-leave-offline');
});

test('a received invitation', async ({ app, server, capture }) => {
  const { owner, member, teamName, inviteeEmail, invitationId } = await createSampleTeam(
    server,
    app,
  );
  await app.open(
    await createTestPartner(server, {
      name: 'Paola Cruz',
      email: inviteeEmail,
      locale: app.locale,
    }),
  );
  await app.navigate('Team');
  await expect(app.getText(teamName)).toBeVisible();
  await capture('team-invited');

  await app.getButton(teamName).click();
  await capture('team-invitation');

  await putTestSplits(owner, { [owner.id]: 10, [member.id]: 90 });
  await expect(app.getText(app.translate('errors.owner_share_too_small'))).toBeVisible();
  await capture('team-invitation-blocked');

  await owner.api.delete(`/team/invitations/${invitationId}`);
  await expect(app.getText(app.translate('errors.invitation_revoked'))).toBeVisible();
  await capture('team-invitation-revoked');
});

test('an unverified invitee', async ({ app, server, capture }) => {
  const { teamName, inviteeEmail } = await createSampleTeam(server, app);
  await app.open(
    await createTestPartner(server, {
      name: 'Paola Cruz',
      email: inviteeEmail,
      kycState: 'pending',
      locale: app.locale,
    }),
  );
  await app.navigate('Team');
  await expect(app.getText(teamName)).toBeVisible();
  await capture('team-unverified');

  await app.getButton(teamName).click();
  await capture('team-invitation-unverified');
});

for (const failure of ROUTE_FAILURES) {
  test(`the team's other screens with route failure ${failure}`, async ({
    app,
    server,
    capture,
  }) => {
    const { owner, invitationId } = await createSampleTeam(server, app);
    await app.breakRoute('/team(/*)?', failure);
    await app.open(owner);

    await capturePlaceholders({ app, capture }, failure, [
      ['team-history', 'TeamHistory'],
      ['team-splits', 'TeamSplits'],
      ['team-invitation', 'TeamInvitation', { invitationId }],
    ]);
  });
}

test('screens that no longer apply', async ({ app, server, capture }) => {
  const { member, invitationId } = await createSampleTeam(server, app);
  await app.open(member);
  await app.navigate('TeamSplits');
  await expect(app.getText(app.translate('team.splits.ownerOnlyTitle'))).toBeVisible();
  await capture('team-splits-not-owner');

  await app.navigate('TeamInvitation', { invitationId });
  await expect(app.getText(app.translate('team.received.goneTitle'))).toBeVisible();
  await capture('team-invitation-gone');
});

test('team sales', async ({ app, server, capture }) => {
  const { owner, member, priceAdultMxn } = await createSampleTeam(server, app);
  const { id: productId } = await createTestProduct(server, { priceAdultMxn });
  const ownerSale = await createTestSale(server, owner, { productId });
  await payTestSale(server, ownerSale);
  await createTestSale(server, member, { productId, customerName: 'Noah Becker' });

  await app.open(member);
  await app.navigate('NewSale', { productId });
  await expect(app.getButton(app.translate('sales.form.submit'))).toBeEnabled();
  await capture('team-sale-form');
  await app.navigate('Sale', { saleId: ownerSale.id });
  await expect(app.getText(app.translate('sales.detail.teammateSale'))).toBeVisible();
  await capture('team-sale-of-teammate');

  await app.open(owner);
  await app.openTab('Sales');
  await app.page.getByRole('radio', { name: app.translate('sales.list.scope.team') }).click();
  await expect(app.getText('Noah Becker')).toBeVisible();
  await capture('team-sale-list');
  await app.getButton(/Noah Becker/).click();
  await app.getText(app.translate('sales.detail.teamCommission')).scrollIntoViewIfNeeded();
  await capture('team-sale-of-member');
});
