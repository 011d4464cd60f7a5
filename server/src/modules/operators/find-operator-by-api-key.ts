import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type Operator, operators } from '../../db/schema/operators.ts';
import { hashToken } from '../../tokens.ts';

export async function findOperatorByApiKey(
  db: Database,
  apiKey: string,
): Promise<Operator | undefined> {
  const [operator] = await db
    .select()
    .from(operators)
    .where(eq(operators.apiKeyHash, hashToken(apiKey)));
  return operator;
}
