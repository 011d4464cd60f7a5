import { eq } from 'drizzle-orm';
import type { Mailer } from '../../adapters/mailer.ts';
import type { Database } from '../../db/connection.ts';
import { operators } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { createValidationError } from '../../errors.ts';
import { consumeCode } from '../accounts/consume-code.ts';
import { requestCode } from '../accounts/request-code.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { createConsoleSession } from './console-sessions.ts';

const discardingMailer: Mailer = { send: () => Promise.resolve() };

async function findOperatorByEmail(db: Database, email: string) {
  const [operator] = await db.select().from(operators).where(eq(operators.email, email));
  return operator;
}

/**
 * Mails a code to an operator. Any other address gets a stored code and no mail, so that the
 * limits and the wrong-code errors do not reveal which addresses belong to operators.
 */
export async function requestConsoleCode(
  dependencies: Dependencies,
  email: string,
  locale: Locale,
): Promise<void> {
  const operator = await findOperatorByEmail(dependencies.db, email);
  const mailer = operator ? dependencies.mailer : discardingMailer;
  await requestCode({ ...dependencies, mailer }, { email, purpose: 'console' }, locale);
}

/** Exchanges a code for a console session's token. */
export async function signInToConsole(
  dependencies: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<string> {
  const { db, clock } = dependencies;
  await consumeCode(dependencies, { email, purpose: 'console' }, code);
  const operator = await findOperatorByEmail(db, email);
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
