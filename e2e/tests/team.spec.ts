import { createTestPartner, createTestProduct } from '../../server/test/support/factories.ts';
import { createTestTeam, getTestSplits } from '../../server/test/support/team-factories.ts';
import type { AppDriver } from '../support/app-driver.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillSaleForm, submitSaleForm } from '../support/sale-flow.ts';

async function openTeam(app: AppDriver) {
  await app.openTab('Profile');
  await app.getButton(/^Team/).click();
}

test('acceptance check 3: at 70/30 a member sells a commission of 300 and sees 90, and the owner sees 210', async ({
  app,
  server,
  page,
}) => {
  const { owner, member } = await createTestTeam(server);
  await createTestProduct(server);

  await app.open(member);
  await app.getButton(/Isla Mujeres by catamaran/).click();
  await app.getButton('Create sale').click();
  await fillSaleForm(app);
  await expect(app.getText(/^\$90$/)).toBeVisible();
  await submitSaleForm(app);
  await expect(app.getText(/^Your share \(30%\)\s*\$90$/)).toBeVisible();

  await app.open(owner);
  await app.openTab('Sales');
  await page.getByRole('radio', { name: 'Team' }).click();
  await app.getButton(/Emily Carter/).click();
  await expect(app.getText(/^Your share \(70%\)\s*\$210$/)).toBeVisible();
});

test('acceptance check 4: splits of 60/30 are refused with "must total 100", and 60/40 are saved', async ({
  app,
  server,
}) => {
  const { owner, member } = await createTestTeam(server);
  await app.open(owner);
  await openTeam(app);
  await app.getButton('Edit splits').click();

  await app.getInput('Percentage for Valeria Ríos').fill('60');
  await app.getButton('Save splits').click();
  await expect(app.getText('The splits were not saved')).toBeVisible();
  await expect(app.getText('Splits must total 100. 10% is not assigned.')).toBeVisible();
  expect(await getTestSplits(owner)).toEqual({ [owner.id]: 70, [member.id]: 30 });

  await app.getButton('Increase: Percentage for Diego Mena').click({ clickCount: 2 });
  await app.getButton('Save splits').click();
  await expect(app.getButton(/Diego Mena.*40%/)).toBeVisible();
  expect(await getTestSplits(owner)).toEqual({ [owner.id]: 60, [member.id]: 40 });
});

test('a partner creates a team and invites a new address, whose owner joins and leaves', async ({
  app,
  server,
  page,
}) => {
  await createTestProduct(server);
  await app.open(await createTestPartner(server));
  await openTeam(app);
  await app.getButton('Create team').click();
  await app.getInput('Team name').fill('Hotel Coral desk');
  await app.getButton('Create team').click();
  await app.getButton('Invite by email').click();
  await app.getInput('Email').fill('paola@example.com');
  await app.getButton('Send invitation').click();
  await expect(app.getText('Offered 20% from your share')).toBeVisible();

  await app.open(
    await createTestPartner(server, { name: 'Paola Cruz', email: 'paola@example.com' }),
  );
  await openTeam(app);
  await app.getButton(/Valeria Ríos offers you 20%/).click();
  await app.getButton('Accept and join').click();
  await expect(app.getButton('Leave team')).toBeVisible();
  await app.getButton('Back').click();
  await app.openTab('Catalog');
  // 20% of the commission of 150 for one adult.
  await expect(app.getButton(/Isla Mujeres by catamaran.*\$30\b/)).toBeVisible();

  await openTeam(app);
  await app.getButton('Leave team').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave team' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getButton('Create team')).toBeVisible();
});
