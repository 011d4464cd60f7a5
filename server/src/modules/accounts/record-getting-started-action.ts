import type { Database } from '../../db/connection.ts';
import type { User } from '../../db/schema/accounts.ts';
import { gettingStartedActions } from '../../db/schema/getting-started.ts';
import type { GettingStartedAction } from '../../domain/getting-started.ts';
import { getGettingStarted } from './get-getting-started.ts';

export async function recordGettingStartedAction(
  db: Database,
  partner: User,
  action: GettingStartedAction,
) {
  await db
    .insert(gettingStartedActions)
    .values({ userId: partner.id, action })
    .onConflictDoNothing();
  return getGettingStarted(db, partner);
}
