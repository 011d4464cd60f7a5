import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database } from './connection.ts';
import { memoizeByKey } from './query-helpers.ts';

const getClientDatabase = memoizeByKey((client: pg.PoolClient) =>
  drizzle(client, { casing: 'snake_case' }),
);

/**
 * Like `db.transaction`, but `tx` is the same object whenever a connection is reused. A statement
 * that is memoized on it with `memoizeByKey` is then built once per connection instead of once per
 * transaction. `action` must not call `tx.transaction`, which would commit early.
 */
export async function runPreparedTransaction<Result>(
  pool: pg.Pool,
  action: (tx: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const clientDatabase = getClientDatabase(client);
    return await clientDatabase.transaction(() => action(clientDatabase));
  } finally {
    client.release();
  }
}
