import { screen, waitFor } from '@testing-library/react-native';
import { addMilliseconds, DAY_MS } from '@domain/calendar';
import { NotificationsScreen } from '@/app/notifications/notifications-screen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import type { Notification } from '@/store/api/notifications';
import { hideCommission } from '../support/hide-commission';
import { createPage, getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen } from '../support/render';
import { createNotification } from './notification-fixtures';

jest.useFakeTimers({ now: new Date('2027-01-11T14:41:00Z') });

function mockInbox(notifications: Notification[]) {
  const unreadCount = notifications.filter((notification) => !notification.readAt).length;
  mockApi.onGet('/notifications').reply(200, createPage(notifications));
  mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount });
}

function renderInbox(notifications: Notification[]) {
  mockInbox(notifications);
  mockApi.onPost(/^\/notifications\//).reply(204);
  return renderScreen(NotificationsScreen, { routeNames: ['Lead', 'Sale', 'Payout'] });
}

describe('the bell', () => {
  it('states the unread count and opens the inbox', async () => {
    mockInbox([createNotification()]);
    await renderScreen(NotificationBell, { routeNames: ['Notifications'] });
    await pressControl('Notifications, 1 unread');
    expect(getCurrentRoute()?.name).toBe('Notifications');
  });
});

describe('the inbox', () => {
  it('has an empty state', async () => {
    await renderInbox([]);
    expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
  });

  it('groups notifications by day', async () => {
    const createdAt = addMilliseconds(new Date(), -DAY_MS).toISOString();
    await renderInbox([createNotification(), createNotification({ id: 'older', createdAt })]);
    expect(await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  it.each([
    ['lead', { name: 'Lead', params: { leadId: 'target-1' } }],
    ['sale', { name: 'Sale', params: { saleId: 'target-1' } }],
    ['payout', { name: 'Payout', params: { payoutId: 'target-1' } }],
  ] as const)('opens a %s', async (target, expectedRoute) => {
    await renderInbox([createNotification({ target, targetId: 'target-1' })]);
    await pressControl(/Olivia Walsh/);
    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('marks an opened notification as read', async () => {
    await renderInbox([createNotification()]);
    await pressControl(/^Unread\. New lead/);
    await waitFor(() =>
      expect(getRequestBodies('post', '/notifications/notification-1/read')).toHaveLength(1),
    );
  });

  it('marks every notification as read', async () => {
    await renderInbox([createNotification()]);
    await screen.findByRole('button', { name: /^Unread/ });
    mockInbox([createNotification({ readAt: new Date().toISOString() })]);
    await pressControl('Mark all as read');
    expect(await screen.findByRole('button', { name: /^New lead/ })).toBeOnTheScreen();
  });
});

describe('the inbox while commission is hidden', () => {
  beforeEach(hideCommission);

  it.each(['payout', 'team', 'sale_checked_in', 'identity'] as const)(
    'shows no amount for %s',
    async (kind) => {
      await renderInbox([createNotification({ kind, title: 'We paid $3,120', body: 'Of $4,000' })]);
      await screen.findByText('Hidden in guest view.');
      expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
    },
  );

  it('gives a screen reader no amount', async () => {
    await renderInbox([createNotification({ kind: 'payout', body: 'We transferred $3,120.' })]);
    expect(await screen.findByRole('button', { name: /^Unread/ })).not.toHaveAccessibleName(/\$/);
  });

  it('shows a lead in full', async () => {
    await renderInbox([createNotification()]);
    expect(await screen.findByText('New lead: Olivia Walsh')).toBeOnTheScreen();
  });
});
