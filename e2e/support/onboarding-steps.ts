import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { TEST_IDENTITY } from '../../server/test/support/identity-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import type { AppDriver } from './app-driver.ts';

const PHOTO_PATH = fileURLToPath(new URL('../../assets/images/welcome.jpg', import.meta.url));

type PhotoName = 'idPhoto' | 'selfie';

/** Waits for the first code mailed to `email`, and types it. */
export async function enterMailedCode(app: AppDriver, server: TestServer, email: string) {
  await expect.poll(() => server.inbox.getLatestCode(email)).not.toBe('');
  await app.getInput(app.translate('auth.codeLabel')).fill(server.inbox.getLatestCode(email));
}

export async function signInWithEmail(app: AppDriver, server: TestServer, email: string) {
  await app.getButton(app.translate('auth.continueWithEmail')).click();
  await app.getInput(app.translate('common.email')).fill(email);
  await app.getButton(app.translate('auth.sendCode')).click();
  await enterMailedCode(app, server, email);
}

/** Steps 1 and 2, as a concierge in Cancún. */
export async function completeProfileSteps(app: AppDriver) {
  await app.getInput(app.translate('onboarding.name')).fill('Valeria Ríos');
  await app.page.getByRole('radio', { name: 'Cancún' }).click();
  await app.getButton(app.translate('common.continue')).click();
  const typeTitle = app.translate('onboarding.types.concierge.title');
  await app.page.getByRole('radio', { name: typeTitle }).click();
  await app.getButton(app.translate('common.continue')).click();
}

export async function fillIdentityDetails(app: AppDriver) {
  await app.getInput(app.translate('identity.legalName')).fill(TEST_IDENTITY.legalName);
  await app.getButton(app.translate('identity.birthDate')).click();
  await app.page.getByTestId('picker-input').fill(TEST_IDENTITY.birthDate);
  await app.getButton(app.translate('common.done')).click();
  await app.getInput(app.translate('identity.curp')).fill(TEST_IDENTITY.curp);
}

export async function choosePhoto(
  app: AppDriver,
  photoName: PhotoName,
  file: string | { name: string; mimeType: string; buffer: Buffer } = PHOTO_PATH,
) {
  await app.getButton(app.translate(`identity.${photoName}.label`)).click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton(app.translate('identity.choosePhoto')).click();
  await (await fileChooser).setFiles(file);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

export async function addPhotosAndConsent(app: AppDriver) {
  await choosePhoto(app, 'idPhoto');
  await choosePhoto(app, 'selfie');
  await expect(app.page.getByText(app.translate('identity.retake'))).toHaveCount(2);
  await app.page.getByRole('checkbox', { name: app.translate('identity.consentLabel') }).click();
}
