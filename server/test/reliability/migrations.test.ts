import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, describe, expect, it } from 'vitest';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate-database.ts';
import { createApiClient, signInTestPartner } from '../support/factories.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { startTestServer } from '../support/test-server.ts';

async function applyFirstMigration(databaseUrl: string): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'sacbe-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );
  await migrateDatabase(databaseUrl, directory);
  await rm(directory, { recursive: true });
}

async function insertFirstMigrationRows(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL('first-migration-rows.sql', import.meta.url), 'utf8'));
  await client.end();
}

const databaseUrl = await createTestDatabase();
await applyFirstMigration(databaseUrl);
await insertFirstMigrationRows(databaseUrl);
// Applies every later migration.
const server = await startTestServer({ databaseUrl });
afterAll(() => server.stop());
const { api } = await signInTestPartner(server, { id: '00000000-0000-4000-8000-000000000001' });

describe('rows of the first migration, after the last one', () => {
  it.each([
    ['/me', { email: 'valeria@example.com', kycState: 'approved' }],
    ['/kyc', { legalName: 'Valeria Ríos Canul', state: 'approved' }],
    ['/payout-profile', { clabe: '012691001234577190' }],
    ['/team', { name: 'Coral desk', members: [{ splitPercent: 100 }] }],
    ['/products', { items: [{ priceAdultMxn: 150_000 }] }],
    ['/leads?state=won', { items: [{ name: 'Olivia Walsh' }] }],
    ['/sales?q=emily', { items: [{ state: 'checked_in', totalMxn: 300_000 }] }],
    ['/payouts', { items: [{ payDate: '2027-01-15', amountMxn: 30_000 }] }],
    ['/wallet', { pendingCheckInMxn: 15_000, upcomingPayouts: [{ amountMxn: 30_000 }] }],
  ])('are read by GET %s', async (path, expectedBody) => {
    expect((await api.get(path)).body).toMatchObject(expectedBody);
  });

  it("keep the customer's link working", async () => {
    const response = await createApiClient(server).get('/pay/paid-sale-link-token-00000000002');
    expect(response.text).toContain('FHJK-3467');
  });
});
