import { getOnlyRow } from '../../db/query-helpers.ts';
import { type OperatorRole, operators } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { generateToken, hashToken } from '../../tokens.ts';

/** Creates an operator, or replaces the role and API key of the one with that `email`. */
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
  return { operator: getOnlyRow(rows), apiKey };
}
