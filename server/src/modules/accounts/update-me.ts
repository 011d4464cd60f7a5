import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { type User, users } from '../../db/schema/accounts.ts';
import { getMe } from './get-me.ts';

export async function updateMe(
  db: Database,
  partner: User,
  changes: Partial<Pick<User, 'name' | 'partnerType' | 'zone' | 'locale'>>,
) {
  // Drizzle refuses an update without columns.
  if (Object.keys(changes).length === 0) return getMe(db, partner);
  const rows = await db.update(users).set(changes).where(eq(users.id, partner.id)).returning();
  return getMe(db, getOnlyRow(rows));
}
