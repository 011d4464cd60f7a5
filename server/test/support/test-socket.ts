import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { RealtimeEvent } from '../../src/domain/realtime-event.ts';

/** Opens /realtime and waits for `ready`. Assert with `expect.poll(() => socket.events)`. */
export async function connectTestSocket(server: { url: string }, sessionToken: string) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`);
  await once(socket, 'open');
  // An event can arrive in the same packet as `ready`, before an awaiting caller resumes.
  const events: RealtimeEvent[] = [];
  socket.on('message', (data) => {
    const message = JSON.parse(String(data));
    if (message.type !== 'ready') events.push(message);
  });
  socket.send(JSON.stringify({ type: 'auth', token: sessionToken }));
  await once(socket, 'message');
  return { socket, events };
}
