import { execFile } from 'node:child_process';
import { describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/local-database.ts';
import { createApiClient } from '../support/factories.ts';
import { buildSourceArguments } from '../support/production-process.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const busyPort = server.dependencies.config.PORT;

function runEntry(entryPath: string, overrides: object = {}, commandArguments: string[] = []) {
  const env = { ...server.variables, PORT: '0', HOST: '127.0.0.1', ...overrides };
  const nodeArguments = [...buildSourceArguments(entryPath), ...commandArguments];
  const splitLines = (text: string) => text.split('\n').filter(Boolean);
  return new Promise<{ exitCode: unknown; output: string[]; errors: string[] }>((resolve) => {
    execFile(process.execPath, nodeArguments, { env, timeout: 50_000 }, (error, stdout, stderr) =>
      resolve({
        exitCode: error ? error.code : 0,
        output: splitLines(stdout),
        errors: splitLines(stderr),
      }),
    );
  });
}

const matchFailure = (line: RegExp) => ({ exitCode: 1, errors: [expect.stringMatching(line)] });

describe('the production entry', { timeout: 60_000 }, () => {
  it('names each missing or invalid variable in one line, without its value', async () => {
    const overrides = { SMTP_URL: undefined, ENCRYPTION_KEY: 'c2hvcnQ=', PORT: 'eighty' };
    const result = await runEntry('src/main.ts', overrides);
    expect(result).toMatchObject(matchFailure(/PORT: .*SMTP_URL: .*ENCRYPTION_KEY: /));
    expect(result.errors[0]).not.toContain(overrides.ENCRYPTION_KEY);
  });

  it('reports a busy port in one line', async () => {
    const result = await runEntry('src/main.ts', { PORT: String(busyPort) });
    expect(result).toMatchObject(matchFailure(/EADDRINUSE/));
  });
});

describe('the dev entry', { timeout: 60_000 }, () => {
  it('reports a busy port in one line', async () => {
    // The inbox's SMTP port is the first that it opens.
    const result = await runEntry('dev/main.ts', { PORT: String(busyPort - 3) });
    expect(result).toMatchObject(matchFailure(new RegExp(`^Port ${busyPort} is in use`)));
  });
});

describe('migrate', { timeout: 60_000 }, () => {
  it('succeeds twice at once on an empty database', async () => {
    const databaseUrl = await createTestDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));
    const migrate = () => runEntry('src/commands/migrate.ts', { DATABASE_URL: databaseUrl });
    const expected = { exitCode: 0, output: ['The database is up to date.'] };
    expect(await Promise.all([migrate(), migrate()])).toMatchObject([expected, expected]);
  });

  it('names a missing DATABASE_URL', async () => {
    const result = await runEntry('src/commands/migrate.ts', { DATABASE_URL: undefined });
    expect(result).toMatchObject(matchFailure(/DATABASE_URL/));
  });
});

describe('create-operator', { timeout: 60_000 }, () => {
  const createOperator = (role: string) =>
    runEntry('src/commands/create-operator.ts', {}, ['--email', 'ana@example.com', '--role', role]);

  it('prints a working API key on its last line', async () => {
    const { output } = await createOperator('admin');
    const response = await createApiClient(server, output.at(-1)).get('/operator/partners');
    expect(response.status).toBe(200);
  });

  it('names an invalid role', async () => {
    expect(await createOperator('owner')).toMatchObject(matchFailure(/^role: /));
  });
});
