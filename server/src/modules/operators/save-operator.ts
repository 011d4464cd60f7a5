import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { consoleSessions, type OperatorRole, operators } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { generateToken, hashToken } from '../../tokens.ts';

/**
 * Creates an operator. For an existing `email` it replaces the role and API key, and ends that
 * operator's console sessions.
 */
export async function saveOperator(
  { db, clock }: Pick<Dependencies, 'db' | 'clock'>,
  { email, role }: { email: string; role: OperatorRole },
) {
  const apiKey = generateToken();
  const apiKeyHash = hashToken(apiKey);
  const rows = await db
    .insert(operators)
    .values({ email, role, apiKeyHash, createdAt: clock.getTime() })
    .onConflictDoUpdate({ target: operators.email, set: { role, apiKeyHash } })
    .returning();
  const operator = getOnlyRow(rows);
  await db.delete(consoleSessions).where(eq(consoleSessions.operatorId, operator.id));
  return { operator, apiKey };
}
