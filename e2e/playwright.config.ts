import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium.ts';

const PHONE = { isMobile: true, hasTouch: true };

export default defineConfig({
  globalSetup: './support/serve-preview.ts',
  outputDir: './output/results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    ...PHONE,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // A zone far from Cancún exposes code that uses the phone's zone.
    timezoneId: 'Europe/Madrid',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: './tests' },
    { name: 'screenshots-en', testDir: './screenshots' },
    {
      name: 'screenshots-es',
      testDir: './screenshots',
      use: { viewport: { width: 320, height: 568 }, locale: 'es-MX' },
    },
  ],
});
