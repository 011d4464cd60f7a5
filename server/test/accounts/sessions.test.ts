import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { sessions } from '../../src/db/schema/accounts.ts';
import { DAY_MS, HOUR_MS } from '../../src/domain/calendar.ts';
import { UNAUTHORIZED_CLOSE_CODE } from '../../src/domain/realtime-event.ts';
import { createNotifications } from '../../src/modules/notifications/create-notifications.ts';
import { createApiClient, createTestPartner } from '../support/factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const refreshTokens = (refreshToken) =>
  createApiClient(server).post('/auth/refresh').send({ refreshToken });

describe('tokens', () => {
  it('expires a session token after an hour', async () => {
    const partner = await createTestPartner(server);
    server.clock.advance(HOUR_MS);
    expect((await partner.api.get('/me')).status).toBe(401);
  });

  it('expires a refresh token after 90 days', async () => {
    const partner = await createTestPartner(server);
    server.clock.advance(90 * DAY_MS);
    expect((await refreshTokens(partner.refreshToken)).status).toBe(401);
  });

  it('accepts a refresh token again while its successor is unused', async () => {
    const partner = await createTestPartner(server);
    await refreshTokens(partner.refreshToken);
    expect((await refreshTokens(partner.refreshToken)).status).toBe(200);
  });

  it('refuses a refresh token once its successor was used', async () => {
    const partner = await createTestPartner(server);
    const successor = await refreshTokens(partner.refreshToken);
    await refreshTokens(successor.body.refreshToken);
    expect((await refreshTokens(partner.refreshToken)).status).toBe(401);
  });

  it('revokes the refresh token on sign-out', async () => {
    const partner = await createTestPartner(server);
    await partner.api.post('/auth/sign-out');
    expect((await refreshTokens(partner.refreshToken)).status).toBe(401);
  });
});

describe('delete_expired_credentials', () => {
  it('deletes only the sessions whose refresh token has expired', async () => {
    await createTestPartner(server);
    server.clock.advance(2 * DAY_MS);
    const laterPartner = await createTestPartner(server);
    server.clock.advance(89 * DAY_MS);
    await server.runScheduledTask('delete_expired_credentials');
    expect(await server.db.select().from(sessions)).toMatchObject([{ userId: laterPartner.id }]);
  });
});

describe('the realtime socket', () => {
  const createNotification = (userId) => {
    const message = { title: 'Title', body: 'Body' };
    const createdAt = server.clock.getTime();
    return createNotifications(server.db, [
      { userId, kind: 'team', target: 'team', text: { es: message, en: message }, createdAt },
    ]);
  };

  it("delivers only the partner's own events", async () => {
    const [partner, otherPartner] = [
      await createTestPartner(server),
      await createTestPartner(server),
    ];
    const { events } = await connectTestSocket(server, partner.sessionToken);
    await createNotification(otherPartner.id);
    await createNotification(partner.id);
    await expect
      .poll(() => events)
      .toEqual([{ type: 'notification.created', id: expect.any(String) }]);
  });

  it('closes when the token is invalid', async () => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`);
    socket.on('open', () => socket.send(JSON.stringify({ type: 'auth', token: 'invalid' })));
    expect((await once(socket, 'close'))[0]).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  it('closes when the client never authenticates', async () => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`);
    expect((await once(socket, 'close'))[0]).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  it('closes on sign-out', async () => {
    const partner = await createTestPartner(server);
    const { socket } = await connectTestSocket(server, partner.sessionToken);
    const [[closeCode]] = await Promise.all([
      once(socket, 'close'),
      partner.api.post('/auth/sign-out'),
    ]);
    expect(closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});
