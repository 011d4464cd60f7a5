import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.ts';
import { clabeChanges } from '../../db/schema/payout-profiles.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toCancunDate, toCancunTime } from '../../domain/calendar.ts';
import { formatDate } from '../../domain/date-format.ts';
import { payoutProfilesText } from '../../i18n/payout-profiles.ts';
import { formatSupportPhone } from '../../rendering/format-support-phone.ts';
import { renderMessageMail } from '../../rendering/render-mail.ts';

/** Ignores the notification settings: this mail is how a partner learns of a change by an intruder. */
export async function sendClabeMail(
  { db, mailer, config }: Dependencies,
  { clabeChangeId }: { clabeChangeId: string },
): Promise<void> {
  const [row] = await db
    .select({ change: clabeChanges, email: users.email, locale: users.locale })
    .from(clabeChanges)
    .innerJoin(users, eq(users.id, clabeChanges.userId))
    .where(and(eq(clabeChanges.id, clabeChangeId), isNull(users.deletedAt)));
  if (!row) return;

  const { bankName, lastDigits, createdAt } = row.change;
  const text = payoutProfilesText[row.locale];
  const date = formatDate(toCancunDate(createdAt), row.locale, 'long');
  await mailer.send(
    renderMessageMail({
      to: row.email,
      locale: row.locale,
      title: text.clabeSavedTitle,
      paragraphs: [
        text.clabeSavedAccount(`····\u00a0${lastDigits}${bankName ? ` (${bankName})` : ''}`),
        text.clabeSavedTime(date, toCancunTime(createdAt)),
        text.clabeSavedWarning(formatSupportPhone(config).replaceAll(' ', '\u00a0')),
      ],
    }),
  );
}
