import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver.ts';

export const ROUTE_FAILURES = ['pending', 'error'] as const;

type Screen = [name: string, routeName: string, params?: object];

/** Captures each screen as `<name>-loading` or `<name>-error`, after `app.breakRoute` with `failure`. */
export async function capturePlaceholders(
  { app, capture }: { app: AppDriver; capture: (name: string) => Promise<void> },
  failure: (typeof ROUTE_FAILURES)[number],
  screens: Screen[],
): Promise<void> {
  for (const [name, routeName, params] of screens) {
    await app.navigate(routeName, params);
    if (failure === 'error') {
      await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
    }
    await capture(`${name}-${failure === 'error' ? 'error' : 'loading'}`);
  }
}
