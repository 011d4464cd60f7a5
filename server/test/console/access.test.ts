import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { apiRoutes } from '../../src/api-routes.ts';
import { consolePages } from '../../src/web/console/console-pages.ts';
import { createConsoleClient, createTestConsole } from '../support/console-client.ts';
import { createApiClient, createTestOperator, createTestPartner } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

// These lists repeat the declarations on purpose: widening a route's access must fail a test.
const SCANNER_API_ROUTES = [
  'post /operator/check-ins',
  'post /operator/sales/:id/no-show',
  'get /operator/manifest',
];
const PUBLIC_PAGE_PATHS = ['/sign-in', '/sign-in/code'];
const SCANNER_PAGE_PATHS = [
  '/',
  '/csrf-token',
  '/menu',
  '/sign-out',
  '/check-in',
  '/manifest',
  '/manifest/bookings',
  '/sales/:id/check-in',
  '/sales/:id/no-show',
];

const operatorRoutes = apiRoutes.filter(({ path }) => path.startsWith('/operator'));
const pageRoutes = consolePages
  .filter(({ path }) => !PUBLIC_PAGE_PATHS.includes(path))
  .flatMap(({ path, submit }) =>
    (submit ? ['get', 'post'] : ['get']).map((method) => ({ method, path })),
  );

const getRouteName = ({ method, path }) => `${method} ${path}`;

/** Requests each route with unknown ids and returns the names of those whose response passes `isMatch`. */
async function findRoutes(client, routes, isMatch, prefix = '') {
  const names = [];
  for (const route of routes) {
    const response = await client[route.method](prefix + route.path.replace(/:\w+/g, randomUUID()));
    if (isMatch(response)) names.push(getRouteName(route));
  }
  return names;
}

describe('the operator API', () => {
  it('refuses an anonymous caller on every route', async () => {
    const refusedRoutes = await findRoutes(
      createApiClient(server),
      operatorRoutes,
      ({ status }) => status === 401,
    );
    expect(refusedRoutes).toEqual(operatorRoutes.map(getRouteName));
  });

  it('refuses a partner on every route', async () => {
    const { api } = await createTestPartner(server);
    const refusedRoutes = await findRoutes(api, operatorRoutes, ({ status }) => status === 401);
    expect(refusedRoutes).toEqual(operatorRoutes.map(getRouteName));
  });

  it('admits a scanner only to check-in, no-show and the manifest', async () => {
    const { api } = await createTestOperator(server, 'scanner');
    expect(await findRoutes(api, operatorRoutes, ({ status }) => status !== 403)).toEqual(
      SCANNER_API_ROUTES,
    );
  });

  it('answers an admin without a refusal or a server error on every route', async () => {
    const { api } = await createTestOperator(server);
    const isFailure = ({ status }) => [401, 403].includes(status) || status >= 500;
    expect(await findRoutes(api, operatorRoutes, isFailure)).toEqual([]);
  });

  it('does not accept a console session as an API key', async () => {
    const { sessionToken } = await createTestConsole(server);
    expect((await createApiClient(server, sessionToken).get('/operator/sales')).status).toBe(401);
  });
});

describe('the console', () => {
  const isSentToSignIn = ({ headers }) => headers.location?.startsWith('/console/sign-in?');

  it('sends an anonymous visitor to sign-in from every page', async () => {
    const { agent } = createConsoleClient(server);
    expect(await findRoutes(agent, pageRoutes, isSentToSignIn, '/console')).toEqual(
      pageRoutes.map(getRouteName),
    );
  });

  it('sends a partner to sign-in from every page', async () => {
    const { sessionToken } = await createTestPartner(server);
    const agent = createConsoleClient(server, sessionToken).agent.auth(sessionToken, {
      type: 'bearer',
    });
    expect(await findRoutes(agent, pageRoutes, isSentToSignIn, '/console')).toEqual(
      pageRoutes.map(getRouteName),
    );
  });

  it('admits a scanner only to check-in, no-show and the manifest', async () => {
    const { agent } = await createTestConsole(server, 'scanner');
    const isAdmitted = ({ text }) => !text.includes('This page is for admins');
    expect(await findRoutes(agent, pageRoutes, isAdmitted, '/console')).toEqual(
      pageRoutes.filter(({ path }) => SCANNER_PAGE_PATHS.includes(path)).map(getRouteName),
    );
  });

  it.each(['es', 'en'])(
    'renders every page of an empty database in language %s without a server error',
    async (locale) => {
      const { agent, get } = await createTestConsole(server);
      await get(`/overview?lang=${locale}`);
      const isBroken = ({ status, text }) => status >= 500 || /undefined|\[object/.test(text);
      expect(await findRoutes(agent, pageRoutes, isBroken, '/console')).toEqual([]);
    },
  );

  it.each([
    '/sales?cursor=x',
    '/sales?date=2027-13-45',
    '/sales?q=a&q=b',
    '/sales/not-an-id',
    '/unknown',
    '/sales/%E0',
  ])('answers %s with a not-found page', async (path) => {
    const client = await createTestConsole(server);
    const { status, text } = await client.get(path);
    expect([status, text.includes('find this page')]).toEqual([404, true]);
  });
});
