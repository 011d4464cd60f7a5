import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  type RealtimeEvent,
  type RealtimeEventType,
  UNAUTHORIZED_CLOSE_CODE,
} from '@domain/realtime-event';
import { invalidateQueryRoots, queryClient } from './query-client';
import { reportError } from './report-error';
import { getSessionToken, refreshSession } from './session';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The first element of the query keys that each event makes stale. */
const QUERY_ROOTS_BY_EVENT: Record<RealtimeEventType, string[]> = {
  'sale.updated': ['sales', 'wallet', 'leads', 'team', 'availability', 'getting-started'],
  'kyc.updated': ['me', 'kyc', 'team', 'getting-started', 'personal-page'],
  'lead.assigned': ['leads'],
  'lead.updated': ['leads'],
  'payout.updated': ['wallet', 'payouts', 'sales'],
  'team.updated': ['team', 'me', 'sales', 'getting-started'],
  'product.updated': ['catalog', 'availability', 'zones'],
  'account.updated': ['me'],
  'notification.created': ['notifications'],
};

const eventListeners = new Set<(event: RealtimeEvent) => void>();
let isReady = false;

/** Returns the function that unsubscribes. */
export function subscribeToRealtimeEvents(listener: (event: RealtimeEvent) => void): () => void {
  eventListeners.add(listener);
  return () => void eventListeners.delete(listener);
}

/** Without the socket nothing announces changes, so a screen refetches when it gains focus. */
export function refetchIfDisconnected(): void {
  if (!isReady) void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
}

function handleEvent(event: RealtimeEvent): void {
  void invalidateQueryRoots(...(QUERY_ROOTS_BY_EVENT[event.type] ?? []));
  for (const listener of eventListeners) listener(event);
}

/** Keeps one authenticated socket open. Returns the function that closes it for good. */
export function connectRealtime(apiUrl: string): () => void {
  let socket: WebSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket() {
    clearTimeout(retryTimer);
    isReady = false;
    if (!socket) return;
    socket.onclose = socket.onmessage = null;
    socket.close();
  }

  function openSocket() {
    closeSocket();
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    const token = getSessionToken();
    const newSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/realtime`);
    socket = newSocket;
    newSocket.onopen = () => newSocket.send(JSON.stringify({ type: 'auth', token }));
    newSocket.onmessage = (message) => {
      const event: RealtimeEvent | { type: 'ready' } = JSON.parse(message.data);
      if (event.type !== 'ready') return handleEvent(event);
      isReady = true;
      failureCount = 0;
      // Events were missed until now.
      void queryClient.invalidateQueries();
    };
    newSocket.onclose = ({ code }) => {
      isReady = false;
      if (code === UNAUTHORIZED_CLOSE_CODE && token) refreshSession(token).catch(reportError);
      // The jitter spreads the reconnections that follow a server restart.
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(openSocket, delayMs * (0.5 + Math.random() / 2));
    };
  }

  openSocket();
  // A socket can die silently in the background or on a network change, so both replace it.
  const unsubscribers = [onlineManager.subscribe(openSocket), focusManager.subscribe(openSocket)];
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    closeSocket();
  };
}
