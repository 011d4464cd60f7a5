import type { Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, createUnauthorizedError } from '../errors.ts';
import { findSession } from '../modules/accounts/find-session.ts';
import { findOperatorByApiKey } from '../modules/operators/find-operator-by-api-key.ts';
import type { Access, Callers } from './define-route.ts';

export async function authenticateRequest(
  dependencies: Dependencies,
  access: Access,
  request: Request,
): Promise<Callers[Access]> {
  if (access === 'public') return {};

  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw createUnauthorizedError('Authorization header with a bearer token is required');

  if (access === 'partner') {
    const caller = await findSession(dependencies, token);
    if (!caller) throw createUnauthorizedError('sessionToken is invalid or expired');
    return caller;
  }

  const operator = await findOperatorByApiKey(dependencies.db, token);
  if (!operator) throw createUnauthorizedError('API key is invalid');
  if (access === 'admin' && operator.role !== 'admin') {
    throw new ApiError(403, 'forbidden', `Route requires role admin, received ${operator.role}`);
  }
  return { operator };
}
