import type { Page } from '@playwright/test';
import { CONSOLE_SESSION_LIFETIME_MS } from '../../server/src/modules/operators/console-sessions.ts';
import { createTestOperator } from '../../server/test/support/factories.ts';
import {
  DESKTOP_OPTIONS,
  getSubmitButton,
  signInToConsole,
  submitConsoleForm,
} from '../support/console-driver.ts';
import { createConsoleScenario } from '../support/console-scenario.ts';
import { expect, test } from '../support/fixtures.ts';

type Scenario = Awaited<ReturnType<typeof createConsoleScenario>>;

const LETTER_PRINTABLE_AREA = { width: 740, height: 980 };

const EMPTY_PAGE_PATHS = [
  'overview',
  'overview/jobs',
  'manifest',
  'sales',
  'leads',
  'leads/new',
  'products',
  'identity',
  'partners',
  'payouts',
  'payouts/runs',
  'payouts/batches',
  'payouts/batches/new',
  'unknown',
];

function listPagePaths({
  sales,
  lead,
  concierge,
  driver,
  applicant,
  batch,
  payout,
  today,
}: Scenario) {
  const { id: saleId, productId, slot } = sales.paid;
  const departure = new URLSearchParams({ productId, date: today, slot });
  return {
    overview: '/overview',
    jobs: '/overview/jobs',
    menu: '/menu',
    manifest: '/manifest',
    'manifest-bookings': '/manifest/bookings',
    'manifest-choose': `/manifest/choose?productId=${productId}`,
    'manifest-close': `/manifest/close?${departure}`,
    'manifest-reopen': `/manifest/reopen?${departure}`,
    sales: '/sales',
    'sales-past-date': '/sales?problem=past_date',
    'sales-no-match': '/sales?q=nobody',
    sale: `/sales/${saleId}`,
    'sale-overdue': `/sales/${sales.overdue.id}`,
    'sale-refunded': `/sales/${sales.refunded.id}`,
    'sale-check-in': `/sales/${sales.overdue.id}/check-in`,
    'sale-no-show': `/sales/${saleId}/no-show`,
    'sale-reschedule': `/sales/${saleId}/reschedule`,
    'sale-refund': `/sales/${saleId}/refund`,
    'sale-resend': `/sales/${saleId}/resend-voucher`,
    leads: '/leads',
    lead: `/leads/${lead.id}`,
    'lead-assignees': '/leads/new',
    'lead-new': `/leads/new/${driver.id}`,
    'lead-edit': `/leads/${lead.id}/edit`,
    'lead-reassign': `/leads/${lead.id}/reassign/${driver.id}`,
    products: '/products',
    product: `/products/${productId}`,
    'product-photos': `/products/${productId}/photos`,
    identity: '/identity',
    'identity-review': `/identity/${applicant.submissionId}`,
    'identity-approve': `/identity/${applicant.submissionId}/approve`,
    'identity-reject': `/identity/${applicant.submissionId}/reject`,
    partners: '/partners',
    partner: `/partners/${concierge.id}`,
    'partner-suspend': `/partners/${concierge.id}/suspend`,
    payouts: '/payouts',
    payout: `/payouts/${payout.id}`,
    'payout-result': `/payouts/${payout.id}/result?batchId=${batch.id}`,
    'payout-cfdi': `/payouts/${payout.id}/cfdi`,
    'payout-runs': '/payouts/runs',
    'payout-run-preview': '/payouts/runs/new?periodStart=2027-01-11',
    'payout-run-done': '/payouts/runs/new',
    'payout-batches': '/payouts/batches',
    'payout-batch-new': '/payouts/batches/new',
    'payout-batch': `/payouts/batches/${batch.id}`,
    'payout-batch-result': `/payouts/batches/${batch.id}/result`,
    audit: '/audit',
  };
}

async function expectNoHorizontalOverflow(page: Page, name: string): Promise<void> {
  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect
    .soft(contentWidth, `width of ${name}`)
    .toBeLessThanOrEqual(page.viewportSize()?.width ?? 0);
}

for (const [device, options] of Object.entries({ desktop: DESKTOP_OPTIONS, phone: {} })) {
  test.describe(device, () => {
    test.use(options);
    test.describe.configure({ timeout: 400_000 });

    test('pages', async ({ page, server, capture }) => {
      const scenario = await createConsoleScenario(server);
      await signInToConsole(page, server, scenario.admin.email);
      for (const [name, path] of Object.entries(listPagePaths(scenario))) {
        const response = await page.goto(`${server.url}/console${path}`);
        expect.soft(response?.status(), `status of ${name}`).toBe(200);
        await capture(`console-${device}-${name}`, { fullPage: true });
        await expectNoHorizontalOverflow(page, name);
      }

      await page.goto(`${server.url}/console/manifest/bookings`);
      await page.setViewportSize(LETTER_PRINTABLE_AREA);
      await page.emulateMedia({ media: 'print' });
      await capture(`console-${device}-manifest-print`, { fullPage: true });
    });

    test('scanner', async ({ page, server, capture }) => {
      const { sales } = await createConsoleScenario(server);
      await signInToConsole(page, server, (await createTestOperator(server, 'scanner')).email);
      await page.locator('[name=productId]').selectOption(sales.paid.productId);
      await capture(`console-${device}-scan`);
      const codes = {
        valid: sales.paid.code,
        used: sales.checkedIn.code,
        product: sales.cenote.code,
        date: sales.future.code,
        unpaid: sales.unpaid.code,
        refunded: sales.refunded.code,
        unknown: 'ZZZZZZZZ',
      };
      for (const [outcome, code] of Object.entries(codes)) {
        await page.locator('#field-code').fill(code);
        await page.keyboard.press('Enter');
        await expect(page.getByRole('dialog')).toBeVisible();
        await capture(`console-${device}-scan-${outcome}`);
        await page.keyboard.press('Escape');
      }
      await page.goto(`${server.url}/console/sales`);
      await capture(`console-${device}-scan-forbidden`);
    });

    test('sign-in, empty and error states', async ({ page, server, capture }) => {
      const { email } = await createTestOperator(server);
      await page.goto(`${server.url}/console`);
      await capture(`console-${device}-state-sign-in`);
      await page.goto(`${server.url}/console/sign-in/code?email=${email}`);
      await page.locator('[name=code]').fill('12345');
      await submitConsoleForm(page);
      await capture(`console-${device}-state-wrong-code`);

      await signInToConsole(page, server, email);
      for (const path of EMPTY_PAGE_PATHS) {
        await page.goto(`${server.url}/console/${path}`);
        await capture(`console-${device}-state-empty-${path.replaceAll('/', '-')}`);
      }
      await page.goto(`${server.url}/console/products/new`);
      await submitConsoleForm(page);
      await capture(`console-${device}-state-form-errors`);
    });

    test('failing jobs and a server error', async ({ page, server, capture }) => {
      const { pool } = server.dependencies;
      await signInToConsole(page, server, (await createTestOperator(server)).email);
      await pool.query(`
        select graphile_worker.add_job('complete_refund');
        update graphile_worker._private_jobs
        set attempts = 4, last_error = 'PaymentGatewayError: POST /payment-intents failed'`);
      await page.goto(`${server.url}/console/overview/jobs`);
      await capture(`console-${device}-state-failing-jobs`);

      await pool.query('alter view graphile_worker.jobs rename to unreadable_jobs');
      await page.reload();
      await pool.query('alter view graphile_worker.unreadable_jobs rename to jobs');
      await capture(`console-${device}-state-server-error`);
    });

    test('failed submissions', async ({ page, context, server, capture }) => {
      await signInToConsole(page, server, (await createTestOperator(server)).email);
      await page.goto(`${server.url}/console/check-in`);
      await page.route('**/check-in', () => undefined, { times: 1 });
      await page.locator('#field-code').fill('K7M4-Q9XT');
      await page.keyboard.press('Enter');
      await capture(`console-${device}-failed-scan-pending`);
      await page.reload();
      await context.setOffline(true);
      await page.locator('#field-code').fill('K7M4-Q9XT');
      await page.keyboard.press('Enter');
      await expect(page.getByRole('alert')).toBeVisible();
      await capture(`console-${device}-failed-scan-offline`);
      await context.setOffline(false);

      await page.goto(`${server.url}/console/products/new`);
      await page.locator('[name=priceAdultMxn]').fill('USD 80');
      await page.locator('[name=slots]').fill('9:00 a 17:00');
      await page.locator('[name=closedDates]').fill('25 de diciembre');
      await submitConsoleForm(page);
      await capture(`console-${device}-failed-form-input`, { fullPage: true });
      await context.setOffline(true);
      await getSubmitButton(page).click();
      await expect(page.locator('[data-submit-error=network]')).toBeVisible();
      await capture(`console-${device}-failed-form-offline`);
      await context.setOffline(false);
      server.clock.advance(CONSOLE_SESSION_LIFETIME_MS);
      await getSubmitButton(page).click();
      await expect(page.locator('[data-submit-error=session]')).toBeVisible();
      await capture(`console-${device}-failed-form-session`);
    });
  });
}
