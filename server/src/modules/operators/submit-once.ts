import { eq } from 'drizzle-orm';
import { consoleSubmissions } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createConflictError } from '../../errors.ts';

/**
 * Runs `submit` once per `requestHash`; a repetition gets the first result, which must be JSON.
 * A submission that throws can be repeated.
 */
export async function submitOnce<Result>(
  { db, clock }: Dependencies,
  requestHash: string,
  submit: () => Promise<Result>,
): Promise<Result> {
  const isSubmission = eq(consoleSubmissions.requestHash, requestHash);
  const insertedRows = await db
    .insert(consoleSubmissions)
    .values({ requestHash, createdAt: clock.getTime() })
    .onConflictDoNothing()
    .returning();
  if (insertedRows.length === 0) {
    const [firstSubmission] = await db.select().from(consoleSubmissions).where(isSubmission);
    if (firstSubmission?.result) return firstSubmission.result as Result;
    throw createConflictError('submission_in_progress', 'The same form is still being processed');
  }

  const result = await submit().catch(async (error: unknown) => {
    await db.delete(consoleSubmissions).where(isSubmission);
    throw error;
  });
  await db.update(consoleSubmissions).set({ result }).where(isSubmission);
  return result;
}
