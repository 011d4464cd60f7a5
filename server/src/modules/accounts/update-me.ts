import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type User, users } from '../../db/schema/accounts.ts';
import { createDeletedAccountError } from './assert-account-exists.ts';
import { getMe } from './get-me.ts';

export async function updateMe(
  db: Database,
  partner: User,
  changes: Partial<Pick<User, 'name' | 'partnerType' | 'zone' | 'locale'>>,
) {
  // Drizzle refuses an update without columns.
  if (Object.keys(changes).length === 0) return getMe(db, partner);
  const [updatedPartner] = await db
    .update(users)
    .set(changes)
    .where(and(eq(users.id, partner.id), isNull(users.deletedAt)))
    .returning();
  if (!updatedPartner) throw createDeletedAccountError();
  return getMe(db, updatedPartner);
}
