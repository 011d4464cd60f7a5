import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { sessions } from '../../db/schema/accounts.ts';
import { publishEvents } from '../../realtime/publish-events.ts';

/** Ends the session `sessionId`, or every session of `userId` without it, and closes its sockets. */
export async function revokeSessions(
  db: Database,
  userId: string,
  sessionId?: string,
): Promise<void> {
  const revokedSessions = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined))
    .returning({ id: sessions.id });
  await publishEvents(
    db,
    revokedSessions.map(({ id }) => ({ type: 'session.revoked', id, userId })),
  );
}
