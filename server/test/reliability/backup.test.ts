import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createApiClient } from '../support/factories.ts';
import { createPopulatedAccount, type PopulatedAccount } from '../support/populated-account.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { startTestServer, type TestServer } from '../support/test-server.ts';

const runProgram = promisify(execFile);

let original: TestServer;
let restored: TestServer;
let account: PopulatedAccount;

beforeAll(async () => {
  original = await startTestServer();
  account = await createPopulatedAccount(original);
  const outputDirectory = await mkdtemp(join(tmpdir(), 'sacbe-backup-'));
  const dumpPath = join(outputDirectory, 'sacbe.dump');
  const { DATABASE_URL } = original.dependencies.config;
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, DATABASE_URL]);
  const databaseUrl = await createTestDatabase();
  await runProgram('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`, dumpPath]);
  await rm(outputDirectory, { recursive: true });
  restored = await startTestServer({ databaseUrl });
  restored.clock.setTime(original.clock.getTime());
});

afterAll(() => Promise.all([original.stop(), restored.stop()]));

async function readAllTables({ dependencies: { pool } }: TestServer) {
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowsByTable: Record<string, unknown> = {};
  for (const { tablename } of tables.rows) {
    const query = `select entry::text from ${tablename} as entry order by 1`;
    rowsByTable[tablename] = (await pool.query(query)).rows;
  }
  return rowsByTable;
}

async function expectSameBody(path: string, token?: string): Promise<void> {
  const [actual, expected] = await Promise.all(
    [restored, original].map((server) => createApiClient(server, token).get(path).expect(200)),
  );
  expect(actual?.body).toEqual(expected?.body);
}

describe('a restored pg_dump', () => {
  it('has every row', async () => {
    expect(await readAllTables(restored)).toEqual(await readAllTables(original));
  });

  it("shows the wallet to the partner's existing session", async () => {
    await expectSameBody('/wallet', account.partner.sessionToken);
  });

  it('serves the product photos', async () => {
    await expectSameBody(new URL(account.photo.cardUrl).pathname);
  });

  it('decrypts the identity photos with the same key', async () => {
    const path = `/operator/kyc-submissions/${account.partner.submissionId}/photos/selfie`;
    await expectSameBody(path, account.operator.apiKey);
  });

  it('runs the jobs that were queued', async () => {
    await restored.runJobs();
    const subjects = restored.inbox.getMails('emily@example.com').map((mail) => mail.subject);
    expect(subjects).toContainEqual(expect.stringContaining('24 January 2027'));
  });
});
