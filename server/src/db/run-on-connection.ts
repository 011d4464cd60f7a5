import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Database } from './connection.ts';
import { memoizeByKey } from './query-helpers.ts';

const getClientDatabase = memoizeByKey((client: pg.PoolClient) =>
  drizzle(client, { casing: 'snake_case' }),
);

/** Runs `action` on one pooled connection. Its `db` is the same object whenever that is reused. */
export async function runOnConnection<Result>(
  pool: pg.Pool,
  action: (db: Database, client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    return await action(getClientDatabase(client), client);
  } catch (error) {
    // After a statement that got no answer, the connection may still be inside its transaction.
    isBroken = error instanceof DrizzleQueryError && !(error.cause instanceof pg.DatabaseError);
    throw error;
  } finally {
    client.release(isBroken);
  }
}
