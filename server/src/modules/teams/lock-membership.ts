import type { Database } from '../../db/connection.ts';
import { acquireLock } from '../../db/query-helpers.ts';
import { assertAccountExists } from '../accounts/assert-account-exists.ts';

/**
 * Serializes creating a team, joining one and deleting the account of `userId`, who may have no
 * team to lock yet. Take it before a team's lock.
 */
export async function lockMembership(tx: Database, userId: string): Promise<void> {
  await acquireLock(tx, `membership:${userId}`);
  await assertAccountExists(tx, userId);
}
