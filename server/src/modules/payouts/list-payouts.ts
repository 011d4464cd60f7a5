import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import { payoutAttempts, payouts } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getPayDate, toCancunDate } from '../../domain/calendar.ts';
import { dateSchema, idSchema } from '../../http/field-schemas.ts';
import { decodeCursor, toPage } from '../../http/pagination.ts';
import type { PayoutQuery } from './operator-schemas.ts';
import {
  matchCfdiDuePayouts,
  matchDuePayouts,
  payoutStatusExpression,
} from './payout-expressions.ts';
import { selectPayouts } from './select-payouts.ts';

function matchPayoutFilter(filter: PayoutQuery['filter'], today: string): SQL | undefined {
  switch (filter) {
    case undefined:
      return undefined;
    case 'due':
      return matchDuePayouts(today);
    case 'cfdi_due':
      return matchCfdiDuePayouts();
    case 'paid':
      return eq(payouts.state, 'paid');
    default:
      // The first condition selects the index of unpaid payouts.
      return and(ne(payouts.state, 'paid'), eq(payoutStatusExpression, filter));
  }
}

function matchBatch(db: Database, batchId: string): SQL {
  return inArray(
    payouts.id,
    db
      .select({ payoutId: payoutAttempts.payoutId })
      .from(payoutAttempts)
      .where(eq(payoutAttempts.batchId, batchId)),
  );
}

function matchEarlierThanCursor(cursor: string): SQL {
  const [payDate, id] = decodeCursor(cursor, z.tuple([dateSchema, idSchema]));
  return sql`(${payouts.payDate}, ${payouts.id}) < (${payDate}, ${id})`;
}

export async function listPayouts({ db, clock }: Dependencies, query: PayoutQuery) {
  const { filter, state, batchId, userId, periodStart, cursor, limit } = query;
  const condition = and(
    matchPayoutFilter(filter, toCancunDate(clock.getTime())),
    state ? eq(payouts.state, state) : undefined,
    batchId ? matchBatch(db, batchId) : undefined,
    userId ? eq(payouts.userId, userId) : undefined,
    periodStart ? eq(payouts.payDate, getPayDate(periodStart)) : undefined,
    cursor ? matchEarlierThanCursor(cursor) : undefined,
  );
  const rows = await selectPayouts(db, condition, limit + 1);
  return toPage(rows, limit, (payout) => [payout.payDate, payout.id]);
}
