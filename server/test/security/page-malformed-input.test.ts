import { describe, expect, it } from 'vitest';
import { rateLimits } from '../../src/db/schema/rate-limits.ts';
import { consolePages } from '../../src/web/console/console-pages.ts';
import type { Page } from '../../src/web/console/define-page.ts';
import { createTestConsole } from '../support/console-client.ts';
import { createApiClient } from '../support/factories.ts';
import { postTestInquiry } from '../support/partner-page-factories.ts';
import { createPopulatedAccount } from '../support/populated-account.ts';
import { useTestServer } from '../support/use-test-server.ts';
import {
  buildUrl,
  listMalformedTexts,
  listPathNames,
  MALFORMED_TEXTS,
} from './malformed-values.ts';
import { buildValidValues, pickValues } from './valid-values.ts';

const server = await useTestServer();

const CUSTOMER_PATHS = [
  '/pay/:token',
  '/pay/:token/return',
  '/pay/:token/calendar.ics',
  '/p/:productId',
  '/with/:slug',
  '/with/:slug/card',
  '/with/:slug/ask',
  '/with/:slug/sent',
  '/terms',
  '/privacy',
  '/delete-account',
];
const CUSTOMER_QUERY_NAMES = ['lang', 'partner', 'product', 'productId'];

/** A repeated field arrives as an array. */
const MALFORMED_FORM_VALUES = [...MALFORMED_TEXTS, ['a', 'b']];

/** The URLs of `path` with one malformed, repeated or undecodable parameter each. */
function listMalformedUrls(path: string, values: Record<string, unknown>, queryNames: string[]) {
  return [
    ...[...listPathNames(path), ...queryNames].flatMap((name) =>
      listMalformedTexts(name).map((text) =>
        buildUrl(path, { ...values, [name]: text }, queryNames),
      ),
    ),
    ...queryNames.map((name) => `${buildUrl(path, values, queryNames)}&${name}=a&${name}=b`),
    path.replace(/:\w+/g, '%E0%A4%A'),
  ];
}

async function listFailingUrls(urls: string[], get: (url: string) => Promise<{ status: number }>) {
  const failingUrls: string[] = [];
  for (const url of urls) if ((await get(url)).status >= 500) failingUrls.push(url.slice(0, 200));
  return failingUrls;
}

/** The named controls of `html`, each with its first value. */
function readFormFields(html: string): Record<string, string> {
  const controls = [...html.matchAll(/<(?:input|select|textarea|button)\b[^>]*>/g)].reverse();
  const entries = controls.map(([tag]) => [
    tag.match(/\bname="([^"]+)"/)?.[1],
    tag.match(/\bvalue="([^"]*)"/)?.[1] ?? '',
  ]);
  return Object.fromEntries(entries.filter(([name]) => name));
}

describe('customer pages', { timeout: 120_000 }, () => {
  it('answer malformed URLs without a 5xx', async () => {
    const account = await createPopulatedAccount(server);
    const urls = CUSTOMER_PATHS.flatMap((path) =>
      listMalformedUrls(path, buildValidValues(account, path), CUSTOMER_QUERY_NAMES),
    );
    expect(await listFailingUrls(urls, (url) => createApiClient(server).get(url))).toEqual([]);
  });

  it('answer a malformed inquiry without a 5xx', async () => {
    const account = await createPopulatedAccount(server);
    const { text } = await createApiClient(server).get(`/with/${account.slug}/ask`).expect(200);
    const failures: string[] = [];
    for (const name of Object.keys(readFormFields(text))) {
      await server.db.delete(rateLimits);
      for (const value of MALFORMED_FORM_VALUES) {
        const { status } = await postTestInquiry(server, account, { [name]: value });
        if (status >= 500) failures.push(`${name}=${JSON.stringify(value).slice(0, 60)}`);
      }
    }
    expect(failures).toEqual([]);
  });

  it('send a strict CSP, no referrer and noindex, also for an unknown link', async () => {
    const account = await createPopulatedAccount(server);
    const pagePaths = CUSTOMER_PATHS.filter((path) => !/return|calendar/.test(path));
    const urls = pagePaths.map((path) => buildUrl(path, buildValidValues(account, path)));
    urls.push(new URL(account.paidSale.paymentLinkUrl).pathname, '/pay/unknown', '/with/unknown');
    for (const url of urls) {
      const { headers } = await createApiClient(server).get(url);
      expect(headers, url).toMatchObject({
        'content-security-policy': expect.stringMatching(/^default-src 'none'; script-src 'self';/),
        'referrer-policy': 'no-referrer',
        'x-robots-tag': 'noindex',
      });
      expect(headers['content-security-policy'], url).not.toContain('unsafe');
    }
  });
});

describe('the console', { timeout: 120_000 }, () => {
  const getSection = ({ path }: Page) => path.split('/')[1];
  const sections = [...new Set(consolePages.map(getSection))];

  async function listPageFailures(page: Page, validValues: Record<string, unknown>) {
    const client = await createTestConsole(server);
    const queryShape = page.query?.shape ?? {};
    const queryNames = Object.keys(queryShape);
    const requiredNames = queryNames.filter(
      (name) => !queryShape[name].safeParse(undefined).success,
    );
    const urlValues = pickValues(validValues, [...listPathNames(page.path), ...requiredNames]);
    const urls = listMalformedUrls(page.path, urlValues, queryNames);
    const failures = await listFailingUrls(urls, client.get);
    if (!page.submit) return failures;

    const url = buildUrl(page.path, urlValues, queryNames);
    // Without a submissionId, no request is answered with an earlier result.
    const { submissionId, ...form } = readFormFields((await client.get(url)).text);
    for (const [name, value] of Object.entries(form)) {
      const validValue = validValues[name];
      if (!value && validValue !== undefined) form[name] = String(validValue);
    }
    for (const name of Object.keys(form)) {
      for (const value of MALFORMED_FORM_VALUES) {
        const { status } = await client.post(url, { ...form, [name]: value });
        if (status >= 500) failures.push(`${url} ${name}=${JSON.stringify(value).slice(0, 60)}`);
      }
    }
    return failures;
  }

  it.each(sections)('answers malformed URLs and forms below /%s without a 5xx', async (section) => {
    const account = await createPopulatedAccount(server);
    const failures: string[] = [];
    for (const page of consolePages.filter((candidate) => getSection(candidate) === section)) {
      failures.push(...(await listPageFailures(page, buildValidValues(account, page.path))));
    }
    expect(failures).toEqual([]);
  });
});
