import { and, eq, exists, getTableColumns, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { kycSubmissions } from '../../db/schema/identity.ts';

const otherSubmissions = alias(kycSubmissions, 'other_submissions');

/** Submissions with what a reviewer needs to know about their partners. */
export function selectKycSubmissions(db: Database) {
  const sameCurpQuery = db
    .select({ id: otherSubmissions.id })
    .from(otherSubmissions)
    .where(
      and(
        eq(otherSubmissions.curp, kycSubmissions.curp),
        eq(otherSubmissions.state, 'approved'),
        ne(otherSubmissions.userId, kycSubmissions.userId),
      ),
    );
  return db
    .select({
      ...getTableColumns(kycSubmissions),
      partner: {
        name: users.name,
        email: users.email,
        partnerType: users.partnerType,
        zone: users.zone,
        locale: users.locale,
      },
      isCurpInUse: exists(sameCurpQuery).mapWith(Boolean),
    })
    .from(kycSubmissions)
    .innerJoin(users, eq(users.id, kycSubmissions.userId));
}
