import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/domain/calendar.ts';
import { DEFAULT_PUSH_SETTINGS, type NotificationKind } from '../../src/domain/notification.ts';
import { createNotifications } from '../../src/modules/notifications/create-notifications.ts';
import { createTestPartner, signInTestPartner, type TestPartner } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let partner: TestPartner;

beforeEach(async () => {
  partner = await createTestPartner(server);
});

/** Notifies `partner` a minute after the previous notification and returns the new one's id. */
async function createNotification(kind: NotificationKind = 'payout'): Promise<string> {
  server.clock.advance(MINUTE_MS);
  await createNotifications(server.db, [
    {
      userId: partner.id,
      kind,
      target: 'wallet',
      text: {
        es: { title: 'Pago enviado', body: 'Hoy' },
        en: { title: 'Payout sent', body: 'Today' },
      },
      createdAt: server.clock.getTime(),
    },
  ]);
  return (await partner.api.get('/notifications')).body.items[0].id;
}

async function getUnreadCount() {
  return (await partner.api.get('/notifications/unread-count')).body.unreadCount;
}

describe('inbox', () => {
  it('pages from newest to oldest', async () => {
    const olderId = await createNotification();
    const newerId = await createNotification();
    const firstPage = (await partner.api.get('/notifications?limit=1')).body;
    const secondPage = (await partner.api.get(`/notifications?cursor=${firstPage.nextCursor}`))
      .body;
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: newerId },
      { id: olderId },
    ]);
  });

  it.each([
    ['es', 'Pago enviado'],
    ['en', 'Payout sent'],
  ])('follows Accept-Language %s', async (locale, title) => {
    const id = await createNotification();
    const { body } = await partner.api.get(`/notifications/${id}`).set('Accept-Language', locale);
    expect(body.title).toBe(title);
  });

  it('marks one notification as read', async () => {
    await createNotification();
    await partner.api.post(`/notifications/${await createNotification()}/read`).expect(204);
    expect(await getUnreadCount()).toBe(1);
  });

  it('marks every notification as read', async () => {
    await createNotification();
    await createNotification();
    await partner.api.post('/notifications/read-all').expect(204);
    expect(await getUnreadCount()).toBe(0);
  });

  it("does not show another partner's notification", async () => {
    const id = await createNotification();
    const otherPartner = await createTestPartner(server);
    expect((await otherPartner.api.get(`/notifications/${id}`)).status).toBe(404);
  });

  it("does not mark another partner's notifications as read", async () => {
    const id = await createNotification();
    const otherPartner = await createTestPartner(server);
    await otherPartner.api.post(`/notifications/${id}/read`).expect(404);
    await otherPartner.api.post('/notifications/read-all');
    expect(await getUnreadCount()).toBe(1);
  });

  it('deletes notifications after 180 days', async () => {
    await createNotification();
    server.clock.advance(181 * DAY_MS);
    partner = await signInTestPartner(server, partner);
    const recentId = await createNotification();
    await server.runScheduledTask('delete_old_notifications');
    expect((await partner.api.get('/notifications')).body.items).toMatchObject([{ id: recentId }]);
  });
});

describe('push', () => {
  const saveSetting = (kind: string, isPushEnabled: boolean) =>
    partner.api.put(`/notification-settings/${kind}`).send({ isPushEnabled });

  it('returns the defaults with the latest changes applied', async () => {
    await saveSetting('payout', true);
    await saveSetting('payout', false);
    const { body } = await partner.api.get('/notification-settings');
    expect(body).toEqual({ ...DEFAULT_PUSH_SETTINGS, payout: false });
  });

  it('refuses an unknown kind', async () => {
    expect((await saveSetting('marketing', true)).status).toBe(422);
  });

  it('keeps a disabled kind in the inbox without pushing it', async () => {
    await saveSetting('payout', false);
    await createNotification('payout');
    await server.runJobs();
    expect([await getUnreadCount(), server.pushes.length]).toEqual([1, 0]);
  });

  it('pushes a kind that the partner enabled', async () => {
    await saveSetting('sale_expired', true);
    await createNotification('sale_expired');
    await server.runJobs();
    expect(server.pushes).toEqual([{ userId: partner.id, title: 'Payout sent', body: 'Today' }]);
  });

  it('retries a push that failed', async () => {
    vi.spyOn(server.dependencies.pushSender, 'send').mockRejectedValueOnce(new Error('Timeout'));
    await createNotification();
    await server.runJobs();
    await server.runJobs();
    expect(server.pushes).toHaveLength(1);
  });
});
