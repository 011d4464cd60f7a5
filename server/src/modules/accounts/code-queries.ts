import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { acquireLock } from '../../db/query-helpers.ts';
import { type CodePurpose, oneTimeCodes, wrongCodeAttempts } from '../../db/schema/accounts.ts';
import { addMilliseconds, DAY_MS } from '../../domain/calendar.ts';
import { ApiError } from '../../errors.ts';
import { CODE_LIFETIME_MS } from './lifetimes.ts';

const MAX_WRONG_CODES_PER_DAY = 20;

/** Limits count per purpose, so a stranger's sign-in attempts cannot lock out a signed-in device. */
export interface CodeScope {
  email: string;
  purpose: CodePurpose;
}

export function matchCodesSince({ email, purpose }: CodeScope, since: Date) {
  return and(
    eq(oneTimeCodes.email, email),
    eq(oneTimeCodes.purpose, purpose),
    gt(oneTimeCodes.createdAt, since),
  );
}

export function matchOutstandingCodes(scope: CodeScope, now: Date) {
  return and(
    matchCodesSince(scope, addMilliseconds(now, -CODE_LIFETIME_MS)),
    isNull(oneTimeCodes.voidedAt),
  );
}

/** Serializes the address's code operations, so that concurrent guesses cannot exceed a limit. */
export async function lockAndCheckDailyLimit(
  tx: Database,
  scope: CodeScope,
  now: Date,
): Promise<void> {
  await acquireLock(tx, `code:${scope.email}`);
  const wrongCodeCount = await tx.$count(
    wrongCodeAttempts,
    and(
      eq(wrongCodeAttempts.email, scope.email),
      eq(wrongCodeAttempts.purpose, scope.purpose),
      gt(wrongCodeAttempts.createdAt, addMilliseconds(now, -DAY_MS)),
    ),
  );
  if (wrongCodeCount >= MAX_WRONG_CODES_PER_DAY) {
    const message = `An address allows ${MAX_WRONG_CODES_PER_DAY} wrong codes a day`;
    throw new ApiError(429, 'too_many_wrong_codes', message);
  }
}
