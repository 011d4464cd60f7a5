import type { Server } from 'node:http';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { UNAUTHORIZED_CLOSE_CODE } from '../domain/realtime-event.ts';
import { findSession } from '../modules/accounts/find-session.ts';
import type { PublishedEvent } from './publish-events.ts';

const AUTHENTICATION_TIMEOUT_MS = 5000;
export const PING_INTERVAL_MS = 30_000;
const SERVICE_RESTART_CLOSE_CODE = 1012;

const authMessageSchema = z.object({ type: z.literal('auth'), token: z.string() });

function readToken(message: RawData): string | undefined {
  try {
    return authMessageSchema.parse(JSON.parse(String(message))).token;
  } catch {
    return undefined;
  }
}

export function attachRealtimeServer(httpServer: Server, dependencies: Dependencies) {
  const { clock, eventListener, logger } = dependencies;
  const server = new WebSocketServer({ server: httpServer, path: '/realtime', maxPayload: 1024 });
  /** For each user, their sockets and the session that each belongs to. */
  const socketsByUserId = new Map<string, Map<WebSocket, string>>();
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  async function authenticateSocket(
    socket: WebSocket,
    message: RawData,
    closeTimer: NodeJS.Timeout,
  ) {
    const token = readToken(message);
    const caller = token ? await findSession(dependencies, token) : undefined;
    if (!caller) return socket.close(UNAUTHORIZED_CLOSE_CODE);
    if (socket.readyState !== socket.OPEN) return;

    clearTimeout(closeTimer);
    const expiryTimer = setTimeout(
      () => socket.close(UNAUTHORIZED_CLOSE_CODE),
      caller.tokenExpiresAt.getTime() - clock.getTime().getTime(),
    );
    const userId = caller.partner.id;
    const userSockets = socketsByUserId.get(userId) ?? new Map<WebSocket, string>();
    socketsByUserId.set(userId, userSockets.set(socket, caller.session.id));
    socket.on('close', () => {
      clearTimeout(expiryTimer);
      userSockets.delete(socket);
      if (userSockets.size === 0) socketsByUserId.delete(userId);
    });
    socket.send(JSON.stringify({ type: 'ready' }));
  }

  function deliverEvent({ userId, type, id }: PublishedEvent) {
    const recipients = userId ? [socketsByUserId.get(userId) ?? []] : socketsByUserId.values();
    for (const userSockets of recipients) {
      for (const [socket, sessionId] of userSockets) {
        if (type !== 'session.revoked') socket.send(JSON.stringify({ type, id }));
        else if (sessionId === id) socket.close(UNAUTHORIZED_CLOSE_CODE);
      }
    }
  }

  function closeAllSockets() {
    for (const socket of server.clients) socket.close(SERVICE_RESTART_CLOSE_CODE);
  }

  /** Keeps proxies from closing idle sockets, and drops those that ignored the previous ping. */
  function pingSockets() {
    for (const socket of server.clients) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      socketsAwaitingPong.add(socket);
    }
  }

  server.on('connection', (socket) => {
    const closeTimer = setTimeout(
      () => socket.close(UNAUTHORIZED_CLOSE_CODE),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.on('close', () => clearTimeout(closeTimer));
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    socket.once('message', (message) => {
      authenticateSocket(socket, message, closeTimer).catch((error: unknown) => {
        logger.error({ err: error }, 'Socket authentication failed');
        socket.close(SERVICE_RESTART_CLOSE_CODE);
      });
    });
  });
  // The HTTP server's errors are repeated here; whoever calls `listen` handles them.
  server.on('error', (error) => logger.debug({ err: error }, 'HTTP server failed'));
  eventListener.on('event', deliverEvent);
  // Clients refetch when they reconnect, which recovers the events that the listener missed.
  eventListener.on('reconnect', closeAllSockets);
  const pingTimer = setInterval(pingSockets, PING_INTERVAL_MS);

  return {
    close() {
      clearInterval(pingTimer);
      server.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  };
}
