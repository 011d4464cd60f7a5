import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { users } from '../db/schema/accounts.ts';
import { notificationsText } from '../i18n/notifications.ts';
import { renderMessageMail } from '../rendering/render-mail.ts';
import type { Mailer } from './mailer.ts';

export interface PushSender {
  send(userId: string, title: string, body: string): Promise<void>;
}

/** No push vendor is chosen, so production delivers each push as a mail. */
export function createMailPushSender(db: Database, mailer: Mailer): PushSender {
  return {
    async send(userId, title, body) {
      const [user] = await db
        .select({ email: users.email, locale: users.locale })
        .from(users)
        .where(and(eq(users.id, userId), isNull(users.deletedAt)));
      if (!user) return;
      await mailer.send(
        renderMessageMail({
          to: user.email,
          locale: user.locale,
          title,
          paragraphs: [body],
          footer: notificationsText[user.locale].mailFooter,
        }),
      );
    },
  };
}
