import { eq } from 'drizzle-orm';
import { type Session, sessions, type User } from '../../db/schema/accounts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds } from '../../domain/calendar.ts';
import { ApiError } from '../../errors.ts';
import { consumeCode } from './consume-code.ts';
import { REAUTHENTICATION_LIFETIME_MS } from './lifetimes.ts';

export async function reauthenticateSession(
  dependencies: Dependencies,
  { partner, session, code }: { partner: User; session: Session; code: string },
): Promise<void> {
  await consumeCode(dependencies, { email: partner.email, purpose: 'reauthentication' }, code);
  await dependencies.db
    .update(sessions)
    .set({ codeVerifiedAt: dependencies.clock.getTime() })
    .where(eq(sessions.id, session.id));
}

/** Guards a sensitive change: saving a CLABE or deleting the account. */
export function assertRecentlyAuthenticated(session: Session, now: Date): void {
  if (addMilliseconds(session.codeVerifiedAt, REAUTHENTICATION_LIFETIME_MS) < now) {
    const message = 'A code must have been verified on this device in the last 15 minutes';
    throw new ApiError(403, 'reauthentication_required', message);
  }
}
