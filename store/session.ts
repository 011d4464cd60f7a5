import { create } from 'zustand';
import type { Tokens, TokenStorage } from '@/services/services';
import { ApiError } from './api/api-error';
import { sendRequest } from './api/http';
import { runOnFirstLaunch } from './device-settings';
import { definePartnerValue, erasePartnerValues } from './partner-values';
import { eraseQueries } from './query-client';

interface SessionState {
  tokens: Tokens | null;
}

const REFRESH_ROUTE = 'POST /auth/refresh';

export const useSessionStore = create<SessionState>(() => ({ tokens: null }));

/** True from a sign-in until the tabs first show, which may be after a restart during onboarding. */
export const isNewSessionValue = definePartnerValue('isNewSession', false);

let tokenStorage: TokenStorage | undefined;
let pendingRefresh: Promise<void> | undefined;

const getTokens = () => useSessionStore.getState().tokens;

export function getSessionToken(): string | undefined {
  return getTokens()?.sessionToken;
}

export async function restoreSession(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  // The iOS keychain outlives an uninstall, and the phone may have a new owner.
  await runOnFirstLaunch(storage.clear);
  useSessionStore.setState({ tokens: await storage.read() });
}

async function erasePartnerData(): Promise<void> {
  await Promise.all([eraseQueries(), erasePartnerValues()]);
}

export async function startSession(tokens: Tokens): Promise<void> {
  // A request of the previous partner may have finished after their sign-out.
  await erasePartnerData();
  isNewSessionValue.set(true);
  await tokenStorage?.write(tokens);
  useSessionStore.setState({ tokens });
}

/** Forgets the tokens and erases the partner's data, in memory and on disk. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ tokens: null });
  await tokenStorage?.clear();
  await erasePartnerData();
}

async function exchangeRefreshToken(oldTokens: Tokens): Promise<void> {
  try {
    const data = { refreshToken: oldTokens.refreshToken };
    const tokens = await sendRequest<Tokens>(REFRESH_ROUTE, {
      method: 'post',
      url: '/auth/refresh',
      data,
    });
    // The partner may have signed out while the request was in flight.
    if (getTokens() !== oldTokens) return;
    useSessionStore.setState({ tokens });
    await tokenStorage?.write(tokens);
  } catch (error) {
    // Only a rejected refresh signs out; a network error leaves the session for the next attempt.
    const isRejected = error instanceof ApiError && error.status === 401;
    if (isRejected && getTokens() === oldTokens) await endSession();
    throw error;
  }
}

/** Returns a session token that replaces `rejectedToken`. Concurrent callers share one request. */
export async function refreshSession(rejectedToken: string): Promise<string> {
  const tokens = getTokens();
  if (tokens?.sessionToken === rejectedToken) {
    pendingRefresh ??= exchangeRefreshToken(tokens).finally(() => {
      pendingRefresh = undefined;
    });
    await pendingRefresh;
  }
  const sessionToken = getSessionToken();
  if (!sessionToken) throw new ApiError(REFRESH_ROUTE, 401, { code: 'unauthorized' });
  return sessionToken;
}
