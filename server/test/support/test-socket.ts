import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { RealtimeEvent } from '../../src/domain/realtime-event.ts';

/** Opens /realtime and waits for `ready`. Assert with `expect.poll(() => socket.events)`. */
export async function connectTestSocket(server: { url: string }, sessionToken: string) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: sessionToken }));
  await once(socket, 'message');
  const events: RealtimeEvent[] = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  return { socket, events };
}
