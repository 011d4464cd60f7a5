import supertest from 'supertest';
import type { OperatorRole } from '../../src/db/schema/operators.ts';
import { createConsoleSession } from '../../src/modules/operators/console-sessions.ts';
import { createTestOperator } from './factories.ts';
import type { TestServer } from './test-server.ts';

type FormValues = Record<string, string | string[]>;

/** An English-speaking browser without scripts: it keeps cookies and sends hidden fields back. */
export function createConsoleClient(server: TestServer, sessionToken?: string) {
  const agent = supertest.agent(server.url).set('Accept-Language', 'en');
  if (sessionToken) agent.jar.setCookie(`sacbe_session=${sessionToken}`, '127.0.0.1', '/console');

  async function readHiddenFields(path: string): Promise<Record<string, string>> {
    const { text } = await agent.get(`/console${path}`);
    const matches = text.matchAll(/<input type="hidden" name="([^"]+)" value="([^"]*)">/g);
    return Object.fromEntries([...matches].map(([, name, value]) => [name, value]));
  }
  const postForm = (path: string, values: FormValues) =>
    agent.post(`/console${path}`).type('form').send(toFormBody(values));

  return {
    agent,
    readHiddenFields,
    post: postForm,
    get: (path: string) => agent.get(`/console${path}`),
    /** Opens the page and submits its form with `values`. */
    async submit(path: string, values: FormValues = {}) {
      return postForm(path, { ...(await readHiddenFields(path)), ...values });
    },
    postFiles(path: string, fields: Record<string, string>, files: Record<string, Buffer>) {
      const request = agent.post(`/console${path}`).field(fields);
      for (const [name, content] of Object.entries(files)) request.attach(name, content, name);
      return request;
    },
  };
}

function toFormBody(values: FormValues): string {
  const entries = Object.entries(values).flatMap(([name, value]) =>
    [value].flat().map((item): [string, string] => [name, item]),
  );
  return new URLSearchParams(entries).toString();
}

/** The error messages in a refused form's `html`, by field name. */
export function readFieldErrors(html: string): Record<string, string> {
  const matches = html.matchAll(/id="field-([\w.]+)-error">(.*?)</g);
  return Object.fromEntries([...matches].map(([, name, message]) => [name, message]));
}

/** A new operator, signed in to the console at the clock's time. */
export async function createTestConsole(server: TestServer, role: OperatorRole = 'admin') {
  const operator = await createTestOperator(server, role);
  const sessionToken = await createConsoleSession(server.dependencies, operator.id);
  return { ...createConsoleClient(server, sessionToken), operator, sessionToken };
}
