import type { Database } from '../../db/connection.ts';
import { auditEntries } from '../../db/schema/audit.ts';

/** Call it in the transaction that makes the change. `details` must hold no personal data. */
export async function recordAuditEntry(
  db: Database,
  entry: Omit<typeof auditEntries.$inferInsert, 'id'>,
): Promise<void> {
  await db.insert(auditEntries).values(entry);
}
