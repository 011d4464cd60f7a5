import { seedDemoCatalog } from '../../server/dev/demo/catalog/seed-demo-catalog.ts';
import { PARTNER_TYPES } from '../../server/src/domain/partner.ts';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
} from '../../server/test/support/factories.ts';
import {
  createTestApplicant,
  postTestKycDecision,
} from '../../server/test/support/identity-factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';
import {
  addPhotosAndConsent,
  choosePhoto,
  fillIdentityDetails,
  signInWithEmail,
} from '../support/onboarding-steps.ts';

const ZONES = ['Cancún', 'Isla Mujeres', 'Puerto Morelos', 'Playa del Carmen', 'Tulum'];

const REJECT_REASONS = {
  es: 'La foto de tu INE tiene un reflejo sobre la CURP. Tómala de nuevo, sin flash.',
  en: 'There is glare over the CURP on your ID. Take the photo again without the flash.',
};

test('the three steps', async ({ app, server, capture }) => {
  for (const zone of ZONES) await createTestProduct(server, { zone });
  await app.open();
  const restoreZones = await app.breakRoute('/zones', 'error');
  await signInWithEmail(app, server, 'valeria@example.com');
  const zonesError = app.getText(app.translate('onboarding.zonesFailed'));
  await zonesError.waitFor();
  await capture('onboarding-1-zones-error');

  await restoreZones();
  await zonesError.click();
  const continueButton = app.getButton(app.translate('common.continue'));
  await app.page.getByRole('radio', { name: 'Tulum' }).waitFor();
  await continueButton.click();
  await capture('onboarding-1-invalid');
  await app.getInput(app.translate('onboarding.name')).fill('Valeria Ríos');
  await app.page.getByRole('radio', { name: 'Cancún' }).click();
  await capture('onboarding-1');

  await continueButton.click();
  await app.getText(app.translate('onboarding.typeTitle')).waitFor();
  await continueButton.click();
  await capture('onboarding-2-invalid');
  await app.getText(app.translate('onboarding.types.concierge.title')).click();
  await capture('onboarding-2');

  await continueButton.click();
  const submitButton = app.getButton(app.translate('identity.submit'));
  await submitButton.waitFor();
  await capture('identity-form');
  await fillIdentityDetails(app);
  const curpInput = app.getInput(app.translate('identity.curp'));
  const curp = await curpInput.inputValue();
  await curpInput.fill(curp.slice(0, -1));
  await submitButton.click();
  await capture('identity-form-invalid');

  await curpInput.fill(curp);
  await app.getButton(app.translate('identity.idPhoto.label')).click();
  await capture('identity-photo-source');
  await app.getButton(app.translate('common.close')).click();
  const textFile = { name: 'id.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await choosePhoto(app, 'idPhoto', textFile);
  await expect(app.getText(app.translate('fieldErrors.invalid_image'))).toBeVisible();
  await capture('identity-photo-invalid');

  await addPhotosAndConsent(app);
  await app.breakRoute('/kyc', 'pending');
  await submitButton.click();
  await capture('identity-uploading');
});

test('the three steps with large text', async ({ app, server, capture }) => {
  for (const zone of ZONES) await createTestProduct(server, { zone });
  await app.open();
  await signInWithEmail(app, server, 'valeria@example.com');
  const continueButton = app.getButton(app.translate('common.continue'));
  await app.getInput(app.translate('onboarding.name')).fill('Valeria Ríos');
  await app.page.getByRole('radio', { name: 'Cancún' }).click();
  await enlargeText(app.page);
  await capture('onboarding-1-large-text');

  await continueButton.click();
  await app.getText(app.translate('onboarding.types.driver.title')).click();
  await enlargeText(app.page);
  await capture('onboarding-2-large-text');

  await continueButton.click();
  await app.page.getByRole('checkbox').waitFor();
  await enlargeText(app.page);
  await app.page.getByRole('checkbox').scrollIntoViewIfNeeded();
  await capture('identity-form-large-text');
});

test.describe('with every permission denied', () => {
  test.use({ permissions: [] });

  test('the camera', async ({ app, server, capture }) => {
    await app.open(await createTestPartner(server, { locale: app.locale, kycState: 'none' }));
    await app.navigate('Identity');
    await app.getButton(app.translate('identity.selfie.label')).click();
    await app.getButton(app.translate('identity.takePhoto')).click();
    await app.getText(app.translate('identity.cameraDeniedTitle')).waitFor();
    await capture('identity-camera-denied');
  });
});

test('identity states', async ({ app, server, capture }) => {
  const operator = await createTestOperator(server);
  const partner = await createTestApplicant(server, { locale: app.locale, partnerType: 'driver' });
  await app.open(partner);
  await app.navigate('Identity');
  await capture('identity-pending');

  const reason = REJECT_REASONS[app.locale];
  await postTestKycDecision(operator, partner.submissionId, { state: 'rejected', reason });
  await app.getText(app.translate('identity.rejectedTitle')).waitFor();
  await expect(app.page.getByTestId('toast')).toHaveCount(0, { timeout: 15_000 });
  await capture('identity-rejected');

  const restoreKyc = await app.breakRoute('/kyc', 'error');
  await app.getButton(app.translate('identity.resubmit')).click();
  await capture('identity-resubmission-loading');
  const retryButton = app.getButton(app.translate('common.retry'));
  await retryButton.waitFor();
  await capture('identity-resubmission-error');
  await restoreKyc();
  await retryButton.click();
  await app.getInput(app.translate('identity.curp')).waitFor();
  await capture('identity-resubmission');
  await app.setOffline(true);
  await capture('identity-offline');
  await app.setOffline(false);

  await app.open(await createTestPartner(server, { locale: app.locale, partnerType: 'driver' }));
  await app.navigate('Identity');
  await capture('identity-approved');
});

test('the catalog and help of each partner type', async ({ app, server, capture }) => {
  test.slow();
  await seedDemoCatalog(server.dependencies, await createTestOperator(server));
  for (const partnerType of PARTNER_TYPES) {
    const partner = await createTestPartner(server, { locale: app.locale, partnerType });
    await partner.api.put('/payout-profile').send({ clabe: '012691001234567715' });
    await app.open(partner);
    const cardTitle = app.getText(app.translate(`gettingStarted.titles.${partnerType}`));
    await cardTitle.waitFor();
    await app.getText(app.translate(`catalog.pickedFor.${partnerType}`)).waitFor();
    await capture(`audience-catalog-${partnerType}`);
    await app.navigate('Help');
    await capture(`audience-help-${partnerType}`);
  }

  await app.open(await createTestApplicant(server, { locale: app.locale, partnerType: 'guide' }));
  await app.getText(app.translate('gettingStarted.titles.guide')).click();
  await capture('audience-steps');
});
