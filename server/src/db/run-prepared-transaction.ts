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
  return runOnConnection(pool, (db) => db.transaction(() => action(db)));
}
