import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import { kycSubmissions } from '../../db/schema/identity.ts';
import { idSchema, instantInputSchema } from '../../http/field-schemas.ts';
import { decodeCursor, matchOlderThanCursor, toPage } from '../../http/pagination.ts';
import type { KycSubmissionQuery } from './schemas.ts';
import { selectKycSubmissions } from './select-kyc-submissions.ts';

function matchLaterInQueue(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [submittedAt, id] = decodeCursor(cursor, z.tuple([instantInputSchema, idSchema]));
  return sql`(${kycSubmissions.submittedAt}, ${kycSubmissions.id}) > (${submittedAt.toISOString()}, ${id})`;
}

/** The `pending` queue lists the oldest submission first; any other list, the newest. */
export async function listKycSubmissions(
  db: Database,
  { state, userId, limit, cursor }: KycSubmissionQuery,
) {
  const isQueue = state === 'pending';
  const sortBy = isQueue ? asc : desc;
  const rows = await selectKycSubmissions(db)
    .where(
      and(
        state && eq(kycSubmissions.state, state),
        userId ? eq(kycSubmissions.userId, userId) : undefined,
        isQueue
          ? matchLaterInQueue(cursor)
          : matchOlderThanCursor(kycSubmissions.submittedAt, kycSubmissions.id, cursor),
      ),
    )
    .orderBy(sortBy(kycSubmissions.submittedAt), sortBy(kycSubmissions.id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.submittedAt, row.id]);
}
