import type { Database } from '../../db/connection.ts';
import { acquireLock } from '../../db/query-helpers.ts';

/** Serializes runs, exports, results and refunds of earned shares. Take it after a sale's lock. */
export function lockPayouts(tx: Database): Promise<void> {
  return acquireLock(tx, 'payouts');
}
