import { randomBytes } from 'node:crypto';
import type pg from 'pg';
import {
  createDatabaseIfAbsent,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/local-database.ts';

/** Creates an empty database with a random name and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseName = `sacbe_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getLocalDatabaseUrl(), databaseName);
  await createDatabaseIfAbsent(databaseUrl);
  return databaseUrl;
}

export async function deleteAllRows(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  // One statement defers the foreign key checks to its end, and is much faster than TRUNCATE.
  const deletions = rows.map(
    ({ tablename }) => `delete_${tablename} as (delete from ${tablename})`,
  );
  await pool.query(`with ${deletions.join(', ')} delete from graphile_worker._private_jobs`);
}
