import { sql } from 'drizzle-orm';
import { oneTimeCodes, wrongCodeAttempts } from '../../db/schema/accounts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError, type FieldError } from '../../errors.ts';
import { signMessage } from '../../tokens.ts';
import { type CodeScope, lockAndCheckDailyLimit, matchOutstandingCodes } from './code-queries.ts';

const MAX_WRONG_TRIES = 5;

const FAILURES = {
  expired: {
    path: 'code',
    code: 'code_expired',
    message: 'no code is outstanding; request another',
  },
  wrong: { path: 'code', code: 'code_incorrect', message: 'does not match an outstanding code' },
  voided: {
    path: 'code',
    code: 'code_tries_exceeded',
    message: `was wrong ${MAX_WRONG_TRIES} times; request another`,
  },
} satisfies Record<string, FieldError>;

/** Accepts `code` once, or throws a 422 for the field `code`. */
export async function consumeCode(
  { db, clock, config }: Dependencies,
  scope: CodeScope,
  code: string,
): Promise<void> {
  const now = clock.getTime();
  const isOutstanding = matchOutstandingCodes(scope, now);
  const codeHash = signMessage(config.ENCRYPTION_KEY, code);

  // The failure is returned instead of thrown, so that the wrong try is committed.
  const failure = await db.transaction(async (tx) => {
    await lockAndCheckDailyLimit(tx, scope, now);
    const voidCodes = () => tx.update(oneTimeCodes).set({ voidedAt: now }).where(isOutstanding);
    const codes = await tx.select().from(oneTimeCodes).where(isOutstanding);
    if (codes.length === 0) return FAILURES.expired;
    if (codes.some((row) => row.codeHash === codeHash)) {
      await voidCodes();
      return undefined;
    }

    await tx.insert(wrongCodeAttempts).values({ ...scope, createdAt: now });
    if (codes.some((row) => row.wrongTryCount + 1 >= MAX_WRONG_TRIES)) {
      await voidCodes();
      return FAILURES.voided;
    }
    await tx
      .update(oneTimeCodes)
      .set({ wrongTryCount: sql`${oneTimeCodes.wrongTryCount} + 1` })
      .where(isOutstanding);
    return FAILURES.wrong;
  });
  if (failure) throw createValidationError(failure);
}
