import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
  type TestOperator,
} from '../../server/test/support/factories.ts';
import {
  postTestKycDecision,
  TEST_IDENTITY,
} from '../../server/test/support/identity-factories.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  addPhotosAndConsent,
  completeProfileSteps,
  fillIdentityDetails,
  signInWithEmail,
} from '../support/onboarding-steps.ts';
import { fillSaleForm, submitSaleForm } from '../support/sale-flow.ts';

const NEW_EMAIL = 'valeria@example.com';

async function decideNextSubmission(
  operator: TestOperator,
  decision: Parameters<typeof postTestKycDecision>[2],
) {
  const queue = await operator.api.get('/operator/kyc-submissions?state=pending');
  await postTestKycDecision(operator, queue.body.items[0].id, decision).expect(200);
}

test('acceptance check 1: "Create sale" sends an unverified partner to verification', async ({
  app,
  server,
}) => {
  await createTestProduct(server);
  await app.open(await createTestPartner(server, { kycState: 'none' }));

  await app.getButton(/Isla Mujeres by catamaran/).click();
  await app.getButton(/^Create sale/).click();

  await expect(app.getButton('Submit for review')).toBeVisible();
});

test('acceptance check 12: a new account has empty sales, leads and wallet', async ({
  app,
  server,
}) => {
  await createTestProduct(server);
  await app.open();
  await signInWithEmail(app, server, NEW_EMAIL);
  await completeProfileSteps(app);
  await app.getButton('Later').click();

  await app.openTab('Sales');
  await expect(app.getText('No sales yet')).toBeVisible();
  await app.openTab('Leads');
  await expect(app.getText('No leads assigned yet')).toBeVisible();
  await app.openTab('Wallet');
  await expect(app.getText('No commissions yet')).toBeVisible();
});

test('a later sign-in lands on verification while the partner is unverified', async ({
  app,
  server,
}) => {
  const partner = await createTestPartner(server, { kycState: 'none' });
  await app.open();
  await signInWithEmail(app, server, partner.email);
  await expect(app.getButton('Submit for review')).toBeVisible();
});

test('a new address is onboarded, rejected, resubmits, is approved and makes a first sale', async ({
  app,
  server,
}) => {
  const operator = await createTestOperator(server);
  await createTestProduct(server);
  await app.open();
  await signInWithEmail(app, server, NEW_EMAIL);
  await completeProfileSteps(app);
  await fillIdentityDetails(app);
  await addPhotosAndConsent(app);
  await app.getButton('Submit for review').click();
  await expect(app.getText('We’re reviewing your details')).toBeVisible();

  await decideNextSubmission(operator, { state: 'rejected', reason: 'The ID photo is blurred.' });
  await expect(app.getText('Reason: The ID photo is blurred.')).toBeVisible();
  await app.getButton('Fix and resubmit').click();
  await expect(app.getInput('CURP')).toHaveValue(TEST_IDENTITY.curp);
  await addPhotosAndConsent(app);
  await app.getButton('Submit for review').click();
  await expect(app.getText('We’re reviewing your details')).toBeVisible();

  await decideNextSubmission(operator, { state: 'approved' });
  await expect(app.getText('You’re ready to sell')).toBeVisible();
  await app.getButton('Browse the catalog').click();
  await expect(app.getText('1 of 4')).toBeVisible();
  await app.getButton(/Isla Mujeres by catamaran/).click();
  await app.getButton(/^Create sale/).click();
  await fillSaleForm(app);
  expect(await submitSaleForm(app)).toContain(`${server.url}/pay/`);
});

test('the catalog follows the type and zone that a partner saves in Profile', async ({
  app,
  server,
}) => {
  await createTestProduct(server);
  await createTestProduct(server, { zone: 'Tulum', partnerTypes: ['guide'] });
  await app.open(await createTestPartner(server, { partnerType: 'concierge', zone: 'Cancún' }));
  await app.getText('Sell from your desk').waitFor();

  await app.openTab('Profile');
  await app.getButton(/^Edit profile/).click();
  await app.page.getByRole('radio', { name: 'Tulum' }).click();
  await app.getButton(/^What you do/).click();
  await app.page.getByRole('radio', { name: /Guide/ }).click();
  await app.getButton('Save').click();
  await app.openTab('Catalog');

  await expect(app.getText('Picked for guides')).toBeVisible();
  await expect(app.getText('Sell on every tour')).toBeVisible();
});
