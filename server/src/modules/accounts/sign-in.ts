import { getOnlyRow } from '../../db/query-helpers.ts';
import { users } from '../../db/schema/accounts.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { consumeCode } from './consume-code.ts';
import { createSession, type Tokens } from './create-session.ts';

/** Starts a session; the first sign-in of an address creates its account. */
export async function signIn(
  dependencies: Dependencies,
  { email, code, locale }: { email: string; code: string; locale: Locale },
): Promise<Tokens> {
  await consumeCode(dependencies, { email, purpose: 'sign_in' }, code);
  const now = dependencies.clock.getTime();
  return dependencies.db.transaction(async (tx) => {
    // The no-op update makes `returning` yield the existing row.
    const rows = await tx
      .insert(users)
      .values({ email, locale, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id });
    return createSession(tx, getOnlyRow(rows).id, now);
  });
}
