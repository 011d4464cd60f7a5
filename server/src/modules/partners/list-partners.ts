import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { matchSearchTerms } from '../../db/query-helpers.ts';
import { users } from '../../db/schema/accounts.ts';
import { matchOlderThanCursor, toPage } from '../../http/pagination.ts';
import type { PartnerQuery } from './schemas.ts';
import { selectPartners } from './select-partners.ts';

// The SQL equivalent of `normalizeSearchText`.
const searchText = sql`lower(regexp_replace(normalize(${users.name}, nfd), '[\\u0300-\\u036f]', '', 'g')) || ' ' || ${users.email}`;

const STATUS_CONDITIONS = {
  active: isNull(users.suspendedAt),
  suspended: isNotNull(users.suspendedAt),
};

/** Newest first, without deleted accounts. `q` matches the name and the email address. */
export async function listPartners(db: Database, query: PartnerQuery) {
  const { q, partnerType, zone, kycState, status, limit, cursor } = query;
  const rows = await selectPartners(db)
    .where(
      and(
        isNull(users.deletedAt),
        matchSearchTerms(searchText, q),
        partnerType && eq(users.partnerType, partnerType),
        zone ? eq(users.zone, zone) : undefined,
        kycState && eq(users.kycState, kycState),
        status && STATUS_CONDITIONS[status],
        matchOlderThanCursor(users.createdAt, users.id, cursor),
      ),
    )
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
