import type pg from 'pg';
import type { Database } from './connection.ts';
import { runOnConnection } from './run-on-connection.ts';

/**
 * Like `db.transaction`, but `tx` is the same object whenever a connection is reused. A statement
 * that is memoized on it with `memoizeByKey` is then built once per connection instead of once per
 * transaction. `action` must not call `tx.transaction`, which would commit early.
 */
export function runPreparedTransaction<Result>(
  pool: pg.Pool,
  action: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(pool, async (tx, client) => {
    try {
      // Drizzle would build these two statements again for each transaction.
      await client.query('begin');
      const result = await action(tx);
      await client.query('commit');
      return result;
    } catch (error) {
      // A failure here is a DrizzleQueryError, for which `runOnConnection` discards the connection.
      await tx.execute('rollback');
      throw error;
    }
  });
}
