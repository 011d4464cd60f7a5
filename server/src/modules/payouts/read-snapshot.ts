import type { Database } from '../../db/connection.ts';

/** Runs `read` on one snapshot, so that a concurrent run cannot show a line twice or not at all. */
export function readSnapshot<Result>(
  db: Database,
  read: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
