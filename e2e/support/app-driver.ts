import { readFileSync } from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Locale } from '../../server/src/domain/locale.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';

type Messages = { [key: string]: string | Messages };

/** Drives the app's browser preview against one test server. */
export class AppDriver {
  private readonly messages: Messages;
  private isOffline = false;

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
    readonly locale: Locale,
  ) {
    this.messages = JSON.parse(
      readFileSync(new URL(`../../i18n/${locale}.json`, import.meta.url), 'utf8'),
    );
  }

  /** Starts the app at the server clock's time, signed in when `tokens` are given. */
  async open(tokens?: { sessionToken: string; refreshToken: string }, link = ''): Promise<void> {
    const { page, server } = this;
    const values = {
      'preview:apiUrl': server.url,
      'preview:tokens': JSON.stringify(
        tokens ? { sessionToken: tokens.sessionToken, refreshToken: tokens.refreshToken } : null,
      ),
      'device:installed': 'true',
    };
    const previewUrl = process.env.PREVIEW_URL ?? '';
    await page.route(`${previewUrl}/blank`, (route) =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await page.goto(`${previewUrl}/blank`);
    await page.evaluate((entries) => {
      localStorage.clear();
      for (const [key, value] of entries) localStorage.setItem(key, value);
    }, Object.entries(values));
    await page.clock.setSystemTime(server.clock.getTime());
    await page.goto(link ? `${previewUrl}/?link=${link}` : previewUrl);
    await this.waitUntilStarted();
  }

  /** A cold start that keeps what the app stored. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Opens a route of app/navigation/routes.ts directly. Tests of a flow tap instead. */
  async navigate(routeName: string, params?: object): Promise<void> {
    await this.page.evaluate(
      `navigationRef.navigate(...${JSON.stringify([routeName, params ?? {}])})`,
    );
  }

  async openTab(name: 'Catalog' | 'Sales' | 'Leads' | 'Wallet' | 'Profile'): Promise<void> {
    await this.page.getByRole('tab', { name: this.translate(`tabs.${name}`) }).click();
  }

  /** Airplane mode. It outlasts `restart`, because only the API is cut off and not the preview's files. */
  async setOffline(isOffline: boolean): Promise<void> {
    const apiPattern = `${this.server.url}/**`;
    if (isOffline && !this.isOffline) await this.page.route(apiPattern, (route) => route.abort());
    if (!isOffline) await this.page.unroute(apiPattern);
    this.isOffline = isOffline;
    await this.page.evaluate((value) => {
      sessionStorage.setItem('preview:isOffline', String(value));
      dispatchEvent(new Event(value ? 'offline' : 'online'));
    }, isOffline);
  }

  /** Makes the API path, such as `/sales` or `/sales/*`, never answer or fail with status 500. */
  async breakRoute(
    pathPattern: string,
    failure: 'pending' | 'error',
  ): Promise<() => Promise<void>> {
    const pattern = new RegExp(
      `^${this.server.url}${pathPattern.replaceAll('*', '[^/?]+')}(\\?|$)`,
    );
    await this.page.route(pattern, async (route) => {
      if (failure === 'pending') return;
      await route.fulfill({
        status: 500,
        json: { code: 'internal_error' },
        headers: { 'Access-Control-Allow-Origin': '*' },
      });
    });
    return () => this.page.unroute(pattern);
  }

  /** The app's text for `key` in this run's language. */
  translate(key: string, values: Record<string, string | number> = {}): string {
    const message = key
      .split('.')
      .reduce<Messages[string] | undefined>(
        (node, part) => (node as Messages)?.[part],
        this.messages,
      );
    if (typeof message !== 'string') throw new Error(`Unknown translation key ${key}`);
    return message.replace(/\{\{(\w+)\}\}/g, (_match, name) => String(values[name] ?? ''));
  }

  /** Screens under the top one stay in the page, so these locators keep only visible matches. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).last();
  }

  getInput(label: string): Locator {
    return this.page.getByRole('textbox', { name: label }).last();
  }

  private async waitUntilStarted(): Promise<void> {
    const readRouteName = () =>
      this.page.evaluate('globalThis.navigationRef?.getCurrentRoute()?.name ?? "AccountLoading"');
    await expect.poll(readRouteName, { timeout: 60_000 }).not.toBe('AccountLoading');
  }
}
