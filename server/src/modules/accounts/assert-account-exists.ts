import { type Placeholder, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { createUnauthorizedError } from '../../errors.ts';

// An account can be deleted between a request's authentication and its transaction.

/** Waits for a deletion in progress, and makes a later one wait until the transaction ends. */
export function buildAccountExistsCondition(userId: string | Placeholder) {
  return sql<boolean>`exists (
    select from users where users.id = ${userId} and users.deleted_at is null for key share)`;
}

export function createDeletedAccountError() {
  return createUnauthorizedError('The account was deleted');
}

export async function assertAccountExists(tx: Database, userId: string): Promise<void> {
  const { rowCount } = await tx.execute(sql`select where ${buildAccountExistsCondition(userId)}`);
  if (rowCount === 0) throw createDeletedAccountError();
}
