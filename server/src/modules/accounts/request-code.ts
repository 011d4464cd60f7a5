import { randomInt } from 'node:crypto';
import { eq, max } from 'drizzle-orm';
import type { Mail } from '../../adapters/mailer.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { oneTimeCodes } from '../../db/schema/accounts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, HOUR_MS } from '../../domain/calendar.ts';
import type { Locale } from '../../domain/locale.ts';
import { ApiError } from '../../errors.ts';
import { accountsText } from '../../i18n/accounts.ts';
import { renderMessageMail } from '../../rendering/render-mail.ts';
import { signMessage } from '../../tokens.ts';
import {
  type CodeScope,
  lockAndCheckDailyLimit,
  matchCodesSince,
  matchOutstandingCodes,
} from './code-queries.ts';

const MAX_REQUESTS_PER_HOUR = 5;

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Returns the id of the code's row. Throws a 429 past the address's limits. */
export function storeCode({ db, clock, config }: Dependencies, scope: CodeScope, code: string) {
  const now = clock.getTime();
  return db.transaction(async (tx) => {
    await lockAndCheckDailyLimit(tx, scope, now);
    const requestCount = await tx.$count(
      oneTimeCodes,
      matchCodesSince(scope, addMilliseconds(now, -HOUR_MS)),
    );
    if (requestCount >= MAX_REQUESTS_PER_HOUR) {
      const message = `An address allows ${MAX_REQUESTS_PER_HOUR} code requests an hour`;
      throw new ApiError(429, 'too_many_code_requests', message);
    }
    // The new code inherits the wrong tries of the outstanding ones: a resend does not reset them.
    const [outstanding] = await tx
      .select({ wrongTryCount: max(oneTimeCodes.wrongTryCount) })
      .from(oneTimeCodes)
      .where(matchOutstandingCodes(scope, now));
    const rows = await tx
      .insert(oneTimeCodes)
      .values({
        ...scope,
        codeHash: signMessage(config.ENCRYPTION_KEY, code),
        wrongTryCount: outstanding?.wrongTryCount ?? 0,
        createdAt: now,
      })
      .returning({ id: oneTimeCodes.id });
    return getOnlyRow(rows).id;
  });
}

export function renderCodeMail({ email, purpose }: CodeScope, code: string, locale: Locale): Mail {
  const text = accountsText[locale];
  const { title, instructions } = text.codePurposes[purpose];
  return renderMessageMail({
    to: email,
    locale,
    subject: text.codeSubject(code),
    title,
    highlight: code,
    paragraphs: [`${instructions} ${text.codeLifetime}`],
    footer: text.codeWarning,
  });
}

/** Mails a random six-digit code. Behaves the same for a known and an unknown address. */
export async function requestCode(
  dependencies: Dependencies,
  scope: CodeScope,
  locale: Locale,
): Promise<void> {
  const { db, logger, mailer } = dependencies;
  const code = generateCode();
  const codeId = await storeCode(dependencies, scope, code);
  try {
    await mailer.send(renderCodeMail(scope, code, locale));
  } catch (error) {
    // A code that was not delivered must not count towards the hourly limit.
    await db.delete(oneTimeCodes).where(eq(oneTimeCodes.id, codeId));
    logger.error({ err: error }, 'Code mail failed');
    throw new ApiError(503, 'mail_unavailable', 'The code could not be sent');
  }
}
