import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type User, users } from '../../db/schema/accounts.ts';
import { createNotFoundError } from '../../errors.ts';

/**
 * Serializes changes to an account's state, and waits for transactions that insert rows referring
 * to it. A deleted account is not found.
 */
export async function lockPartner(tx: Database, partnerId: string): Promise<User> {
  const [partner] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, partnerId), isNull(users.deletedAt)))
    .for('update');
  if (!partner) throw createNotFoundError('Partner');
  return partner;
}
