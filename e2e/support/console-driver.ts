import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support/test-server.ts';

export const DESKTOP_OPTIONS = {
  viewport: { width: 1360, height: 850 },
  isMobile: false,
  hasTouch: false,
};

/** Finds the button in either language. */
export function getSubmitButton(page: Page): Locator {
  return page.locator('.form-footer button');
}

/** Submits the page's form and waits until the next page has loaded its scripts. */
export async function submitConsoleForm(page: Page): Promise<void> {
  await Promise.all([page.waitForEvent('load'), getSubmitButton(page).click()]);
}

/** Signs in with the mailed code, as an operator does. */
export async function signInToConsole(
  page: Page,
  server: TestServer,
  email: string,
): Promise<void> {
  await page.goto(`${server.url}/console/sign-in`);
  await submitSignInForms(page, server, email);
}

/** Continues from the sign-in page, which `page` already shows. */
export async function submitSignInForms(
  page: Page,
  server: TestServer,
  email: string,
): Promise<void> {
  await page.locator('[name=email]').fill(email);
  await submitConsoleForm(page);
  await server.runJobs();
  await page.locator('[name=code]').fill(server.inbox.getLatestCode(email));
  await submitConsoleForm(page);
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Replaces the page's camera with a video of `image`, a PNG. */
export async function mockCamera(page: Page, image: Buffer): Promise<void> {
  await page.evaluate(
    async (imageUrl) => {
      const picture = Object.assign(new Image(), { src: imageUrl });
      await picture.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('Canvas has no 2d context');
      context.fillStyle = 'white';
      // A canvas stream emits a frame only when the canvas is drawn on.
      setInterval(() => {
        context.fillRect(0, 0, canvas.width, canvas.height);
        context.drawImage(picture, 170, 90, 300, 300);
      }, 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    `data:image/png;base64,${image.toString('base64')}`,
  );
}
