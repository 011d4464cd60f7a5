import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { CONNECTION_OPTIONS } from './connection.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(
  databaseUrl: string,
  migrationsFolder = MIGRATIONS_DIRECTORY,
): Promise<void> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
  await client.connect();
  try {
    // Concurrent migrations fail, so they queue on a lock that ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await runMigrations({ connectionString: databaseUrl });
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
