import pg from 'pg';
import { users } from '../../src/db/schema/accounts.ts';
import { products } from '../../src/db/schema/catalog.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createDatabaseIfAbsent, dropDatabase } from '../local-database.ts';

/** This empty schema exists only between the start and the end of a seed. */
const MARKER_SCHEMA = 'demo_seed_in_progress';

async function hasUnfinishedSeed(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const { rowCount } = await client.query('select from pg_namespace where nspname = $1', [
      MARKER_SCHEMA,
    ]);
    return rowCount === 1;
  } finally {
    await client.end();
  }
}

/** Recreates a database whose seed was interrupted. It was empty when that seed began. */
export async function discardUnfinishedSeed(databaseUrl: string): Promise<void> {
  if (!(await hasUnfinishedSeed(databaseUrl))) return;
  await dropDatabase(databaseUrl);
  await createDatabaseIfAbsent(databaseUrl);
}

/** Calls `seed` unless the database has a partner or a product. */
export async function seedIfEmpty(
  { db, pool }: Dependencies,
  seed: () => Promise<unknown>,
): Promise<void> {
  if ((await db.$count(users)) > 0 || (await db.$count(products)) > 0) return;
  await pool.query(`create schema ${MARKER_SCHEMA}`);
  await seed();
  await pool.query(`drop schema ${MARKER_SCHEMA}`);
}
