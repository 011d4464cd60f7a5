import type { Database } from '../../db/connection.ts';
import type { Session, User } from '../../db/schema/accounts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createConflictError } from '../../errors.ts';
import { lockPartner } from '../accounts/lock-partner.ts';
import { assertRecentlyAuthenticated } from '../accounts/reauthenticate.ts';
import { revokeSessions } from '../accounts/revoke-sessions.ts';
import { leaveTeamForDeletion } from '../teams/leave-team.ts';
import { erasePersonalData } from './erase-personal-data.ts';
import { getDeletionBlockers } from './get-deletion-blockers.ts';

async function assertNoFinancialBlockers(tx: Database, userId: string): Promise<void> {
  const { openSaleCount, owedMxn } = await getDeletionBlockers(tx, userId);
  if (openSaleCount > 0) {
    const message = `The partner has a share in ${openSaleCount} awaiting_payment or paid sales`;
    throw createConflictError('account_has_open_sales', message, { openSaleCount });
  }
  if (owedMxn > 0) {
    const message = `The partner is owed ${owedMxn} centavos`;
    throw createConflictError('account_has_balance', message, { owedMxn });
  }
}

export async function deleteAccount(
  dependencies: Dependencies,
  { partner, session }: { partner: User; session: Session },
): Promise<void> {
  const now = dependencies.clock.getTime();
  assertRecentlyAuthenticated(session, now);
  await dependencies.db.transaction(async (tx) => {
    // Both locks precede the check, so that it sees the shares of a sale created concurrently.
    await leaveTeamForDeletion(tx, dependencies, partner.id);
    const lockedPartner = await lockPartner(tx, partner.id);
    await assertNoFinancialBlockers(tx, partner.id);
    await erasePersonalData(tx, lockedPartner, now);
    await revokeSessions(tx, partner.id);
  });
}
