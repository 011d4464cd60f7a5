import { and, isNull } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.ts';

/** A condition on `users`: the account is neither deleted nor suspended. */
export const isActivePartner = and(isNull(users.deletedAt), isNull(users.suspendedAt));
