import { eq } from 'drizzle-orm';
import { operators } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { createValidationError } from '../../errors.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { generateToken } from '../../tokens.ts';
import { consumeCode } from '../accounts/consume-code.ts';
import { storeCode } from '../accounts/request-code.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { createConsoleSession } from './console-sessions.ts';
import { sendConsoleCodeJob } from './send-console-code.ts';

/**
 * Does the same work for every address, so that neither the response time nor the limits and
 * wrong-code errors reveal which addresses belong to operators. A job mails only those.
 */
export async function requestConsoleCode(
  dependencies: Dependencies,
  email: string,
  locale: Locale,
): Promise<void> {
  // No six-digit code matches this placeholder; the job replaces it.
  const codeId = await storeCode(dependencies, { email, purpose: 'console' }, generateToken());
  await enqueueJobs(dependencies.db, sendConsoleCodeJob, [{ codeId, locale }]);
}

/** Exchanges a code for a console session's token. */
export async function signInToConsole(
  dependencies: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<string> {
  const { db, clock } = dependencies;
  await consumeCode(dependencies, { email, purpose: 'console' }, code);
  const [operator] = await db.select().from(operators).where(eq(operators.email, email));
  if (!operator) {
    const message = 'does not match an outstanding code';
    throw createValidationError({ path: 'code', code: 'code_incorrect', message });
  }
  await recordAuditEntry(db, {
    operatorId: operator.id,
    action: 'operator.sign_in',
    entityId: operator.id,
    createdAt: clock.getTime(),
  });
  return createConsoleSession(dependencies, operator.id);
}
