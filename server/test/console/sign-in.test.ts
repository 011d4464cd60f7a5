import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/create-app.ts';
import { consoleSessions } from '../../src/db/schema/operators.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/calendar.ts';
import { saveOperator } from '../../src/modules/operators/save-operator.ts';
import {
  createConsoleClient,
  createTestConsole,
  readFieldErrors,
} from '../support/console-client.ts';
import { createApiClient, createTestOperator } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

/** Returns the path of the page that takes the code. */
async function requestCode(client, email, signInPath = '/sign-in') {
  const { headers } = await client.submit(signInPath, { email });
  await server.runJobs();
  return headers.location.replace('/console', '');
}

async function signIn(email, signInPath) {
  const client = createConsoleClient(server);
  const codePath = await requestCode(client, email, signInPath);
  const response = await client.submit(codePath, { code: server.inbox.getLatestCode(email) });
  return { client, response };
}

describe('console sign-in', () => {
  it.each([
    ['admin', '/console/overview'],
    ['scanner', '/console/check-in'],
  ])('takes role %s to %s', async (role, expectedUrl) => {
    const { client } = await signIn((await createTestOperator(server, role)).email);
    expect((await client.get('/')).headers.location).toBe(expectedUrl);
  });

  it.each([
    ['/console/sales?state=paid', '/console/sales?state=paid'],
    ['https://example.com/console/', '/console'],
    ['//example.com', '/console'],
  ])('continues from next=%s to %s', async (next, expectedUrl) => {
    const { email } = await createTestOperator(server);
    const { response } = await signIn(email, `/sign-in?${new URLSearchParams({ next })}`);
    expect(response.headers.location).toBe(expectedUrl);
  });

  it('hides the session cookie from scripts and other sites', async () => {
    const { response } = await signIn((await createTestOperator(server)).email);
    expect(response.headers['set-cookie'][0]).toMatch(
      /^sacbe_session=.*; Path=\/console;.*HttpOnly; SameSite=Lax$/,
    );
  });

  it('marks cookies Secure when PUBLIC_URL is https', async () => {
    const config = { ...server.dependencies.config, PUBLIC_URL: 'https://sacbe.example' };
    const { headers } = await supertest(createApp({ ...server.dependencies, config })).get(
      '/console/sign-in',
    );
    expect(headers['set-cookie'][0]).toContain('; Secure');
  });

  it('sends no mail to an unknown address', async () => {
    await requestCode(createConsoleClient(server), 'stranger@example.com');
    expect(server.inbox.getMails('stranger@example.com')).toEqual([]);
  });

  it("answers an operator's request before any mail is sent", async () => {
    const { email } = await createTestOperator(server);
    await createConsoleClient(server).submit('/sign-in', { email });
    expect(server.inbox.getMails(email)).toEqual([]);
  });

  it('answers a known and an unknown address alike while SMTP is down', async () => {
    const { email } = await createTestOperator(server);
    server.inbox.setAvailable(false);
    const client = createConsoleClient(server);
    const knownResponse = await client.submit('/sign-in', { email });
    const unknownResponse = await client.submit('/sign-in', { email: 'stranger@example.com' });
    expect([knownResponse.status, unknownResponse.status]).toEqual([303, 303]);
  });

  it('enqueues the same job, without the address or the code, for any address', async () => {
    const { email } = await createTestOperator(server);
    const client = createConsoleClient(server);
    await client.submit('/sign-in', { email });
    await client.submit('/sign-in', { email: 'stranger@example.com' });
    const { rows } = await server.dependencies.pool.query(
      'select payload from graphile_worker._private_jobs',
    );
    const expectedJob = { payload: { codeId: expect.any(String), locale: 'en' } };
    expect(rows).toEqual([expectedJob, expectedJob]);
  });

  it('mails a valid code once SMTP is back', async () => {
    const { email } = await createTestOperator(server);
    const client = createConsoleClient(server);
    server.inbox.setAvailable(false);
    const codePath = await requestCode(client, email);
    server.inbox.setAvailable(true);
    await server.runJobs();
    const response = await client.submit(codePath, { code: server.inbox.getLatestCode(email) });
    expect(response.headers.location).toBe('/console');
  });

  it('does not mail a code that expired in the queue', async () => {
    const { email } = await createTestOperator(server);
    await createConsoleClient(server).submit('/sign-in', { email });
    server.clock.advance(10 * MINUTE_MS);
    await server.runJobs();
    expect(server.inbox.getMails(email)).toEqual([]);
  });

  it('answers a wrong code alike for a known and an unknown address', async () => {
    async function submitWrongCode(email) {
      const client = createConsoleClient(server);
      const codePath = await requestCode(client, email);
      const code = server.inbox.getLatestCode(email) === '000000' ? '000001' : '000000';
      const { status, text } = await client.submit(codePath, { code });
      return [status, readFieldErrors(text)];
    }
    const { email } = await createTestOperator(server);
    expect(await submitWrongCode('stranger@example.com')).toEqual(await submitWrongCode(email));
  });

  it("refuses a code that was mailed for the app's sign-in", async () => {
    const { email } = await createTestOperator(server);
    await createApiClient(server).post('/auth/request-code').send({ email });
    const code = server.inbox.getLatestCode(email);
    expect(
      (await createConsoleClient(server).submit(`/sign-in/code?email=${email}`, { code })).status,
    ).toBe(422);
  });
});

describe('a console session', () => {
  it('ends after 12 hours', async () => {
    const client = await createTestConsole(server);
    server.clock.advance(12 * HOUR_MS);
    expect((await client.get('/overview')).status).toBe(303);
  });

  it('ends on the server at sign-out', async () => {
    const client = await createTestConsole(server);
    await client.submit('/sign-out');
    expect((await createConsoleClient(server, client.sessionToken).get('/overview')).status).toBe(
      303,
    );
  });

  it("ends when the operator's key is replaced", async () => {
    const client = await createTestConsole(server);
    await saveOperator(server.dependencies, client.operator);
    expect((await client.get('/overview')).status).toBe(303);
  });

  it('remembers the chosen language', async () => {
    const client = await createTestConsole(server);
    await client.get('/overview?lang=es');
    expect((await client.get('/sales')).text).toContain('<h1>Ventas</h1>');
  });
});

describe('delete_expired_console_rows', () => {
  it('deletes expired sessions only', async () => {
    await createTestConsole(server);
    server.clock.advance(13 * HOUR_MS);
    const { operator } = await createTestConsole(server);
    await server.runScheduledTask('delete_expired_console_rows');
    expect(await server.db.select().from(consoleSessions)).toMatchObject([
      { operatorId: operator.id },
    ]);
  });
});
