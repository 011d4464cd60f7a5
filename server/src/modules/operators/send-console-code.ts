import { and, eq } from 'drizzle-orm';
import { oneTimeCodes } from '../../db/schema/accounts.ts';
import { operators } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { defineJob } from '../../jobs/define-job.ts';
import { signMessage } from '../../tokens.ts';
import { type CodeScope, matchOutstandingCodes } from '../accounts/code-queries.ts';
import { generateCode, renderCodeMail } from '../accounts/request-code.ts';

interface ConsoleCodePayload {
  codeId: string;
  locale: Locale;
}

/** Runs ahead of queued notifications, because a person is waiting for it. */
export const sendConsoleCodeJob = defineJob<ConsoleCodePayload>(
  'send_console_code',
  ({ codeId }) => codeId,
  { priority: -1 },
);

/**
 * Generates the code of row `codeId` and mails it, if the row is outstanding and its address is an
 * operator's. Only a code's hash is stored, so a retry replaces the code.
 */
export async function sendConsoleCode(
  { db, clock, config, mailer }: Dependencies,
  { codeId, locale }: ConsoleCodePayload,
): Promise<void> {
  const [operator] = await db
    .select({ email: operators.email })
    .from(oneTimeCodes)
    .innerJoin(operators, eq(operators.email, oneTimeCodes.email))
    .where(eq(oneTimeCodes.id, codeId));
  if (!operator) return;

  const scope: CodeScope = { email: operator.email, purpose: 'console' };
  const code = generateCode();
  const updatedRows = await db
    .update(oneTimeCodes)
    .set({ codeHash: signMessage(config.ENCRYPTION_KEY, code) })
    .where(and(eq(oneTimeCodes.id, codeId), matchOutstandingCodes(scope, clock.getTime())))
    .returning({ id: oneTimeCodes.id });
  if (updatedRows.length > 0) await mailer.send(renderCodeMail(scope, code, locale));
}
