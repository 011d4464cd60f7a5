import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '../../server/test/support/test-server.ts';
import { AppDriver } from './app-driver.ts';

const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../output/screenshots', import.meta.url));
const SETTLE_DELAY_MS = 600;

interface TestFixtures {
  /** The real server on PostgreSQL, emptied before each test. */
  server: TestServer;
  app: AppDriver;
  /** Saves output/screenshots/<language>/<name>.png and fails on serious accessibility violations. */
  capture(name: string, options?: { page?: Page; fullPage?: boolean }): Promise<void>;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Playwright reveals a control in a rising sheet by scrolling its clipped container; a finger cannot. */
function resetClippedScrollOffsets(): void {
  for (const element of Array.from(document.querySelectorAll('div'))) {
    if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
      element.scrollTop = 0;
    }
  }
}

export const test = base.extend<TestFixtures, { workerServer: TestServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern
    async ({}, use) => {
      const server = await startTestServer({ allowedOrigins: [process.env.PREVIEW_URL ?? ''] });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async server({ workerServer }, use) {
    await workerServer.reset();
    await use(workerServer);
  },
  async app({ page, server, locale }, use) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await use(new AppDriver(page, server, locale?.startsWith('es') ? 'es' : 'en'));
    expect(pageErrors).toEqual([]);
  },
  async capture({ app }, use) {
    await use(async (name, { page = app.page, fullPage } = {}) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.evaluate(resetClippedScrollOffsets);
      await page.screenshot({
        path: `${SCREENSHOT_DIRECTORY}/${app.locale}/${name}.png`,
        fullPage,
      });
      expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
