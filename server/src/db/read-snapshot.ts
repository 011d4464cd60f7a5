import type { Database } from './connection.ts';

/** Runs `read` on one snapshot, so that its statements agree whatever commits between them. */
export function readSnapshot<Result>(
  db: Database,
  read: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
