import { sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import type { RealtimeEvent } from '../domain/realtime-event.ts';

export const EVENT_CHANNEL = 'sacbe_events';

/** `session.revoked` closes the sockets of the session `id` and is not sent to clients. */
export type PublishedEvent = (RealtimeEvent | { type: 'session.revoked'; id: string }) & {
  /** The recipient; null reaches every connected partner. */
  userId: string | null;
};

/** Reaches every server process. Inside a transaction the events are delivered on commit. */
export async function publishEvents(db: Database, events: PublishedEvent[]): Promise<void> {
  if (events.length === 0) return;
  await db.execute(sql`
    select count(pg_notify(${EVENT_CHANNEL}, event::text))
    from json_array_elements(${JSON.stringify(events)}) as event`);
}
