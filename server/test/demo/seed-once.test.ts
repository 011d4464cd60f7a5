import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { discardUnfinishedSeed, seedIfEmpty } from '../../dev/demo/seed-once.ts';
import { createTestPartner } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

/** Each test has its own database, because discarding a seed drops it. */
async function startOwnServer() {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  return { server, databaseUrl: server.dependencies.config.DATABASE_URL };
}

async function hasUsersTable(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rowCount } = await client.query(`select from pg_tables where tablename = 'users'`);
  await client.end();
  return rowCount === 1;
}

describe('seeding once', () => {
  it('does not seed a database that has a partner', async () => {
    const { server } = await startOwnServer();
    await createTestPartner(server);
    const seed = vi.fn();

    await seedIfEmpty(server.dependencies, seed);

    expect(seed).not.toHaveBeenCalled();
  });

  it('keeps a database whose seed finished', async () => {
    const { server, databaseUrl } = await startOwnServer();
    await seedIfEmpty(server.dependencies, () => createTestPartner(server));

    await discardUnfinishedSeed(databaseUrl);

    expect(await hasUsersTable(databaseUrl)).toBe(true);
  });

  it('empties a database whose seed was interrupted', async () => {
    const { server, databaseUrl } = await startOwnServer();
    const interruptedSeed = seedIfEmpty(server.dependencies, async () => {
      await createTestPartner(server);
      throw new Error('Interrupted');
    });
    await expect(interruptedSeed).rejects.toThrow('Interrupted');

    await discardUnfinishedSeed(databaseUrl);

    expect(await hasUsersTable(databaseUrl)).toBe(false);
  });
});
