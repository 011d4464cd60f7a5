import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMilliseconds, DAY_MS } from '@domain/calendar';
import { DEFAULT_PUSH_SETTINGS } from '@domain/notification';
import { NotificationSettingsScreen } from '@/app/notifications/notification-settings-screen';
import { NotificationsScreen } from '@/app/notifications/notifications-screen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import type { Notification } from '@/store/api/notifications';
import { pressControl } from '../catalog/press-control';
import { createPage, getRequestBodies, mockApi } from '../support/mock-api';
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
    expect(getRequestBodies('post', '/notifications/notification-1/read')).toHaveLength(1);
  });

  it('marks every notification as read', async () => {
    await renderInbox([createNotification()]);
    await screen.findByRole('button', { name: /^Unread/ });
    mockInbox([createNotification({ readAt: new Date().toISOString() })]);
    await pressControl('Mark all as read');
    expect(await screen.findByRole('button', { name: /^New lead/ })).toBeOnTheScreen();
  });
});

describe('the settings', () => {
  const SETTING_URL = '/notification-settings/sale_expired';

  // toBeChecked does not know Android's switch, whose prop is `on`.
  function isSwitchOn(): boolean {
    const { props } = screen.getByLabelText('Link expired');
    return props.on ?? props.value;
  }

  async function enableExpiredLinks() {
    mockApi.onGet('/notification-settings').reply(200, DEFAULT_PUSH_SETTINGS);
    await renderScreen(NotificationSettingsScreen);
    const toggle = await screen.findByLabelText('Link expired');
    await act(async () => fireEvent(toggle, 'valueChange', true));
  }

  it('saves a kind', async () => {
    mockApi.onPut(SETTING_URL).reply(204);
    await enableExpiredLinks();
    await waitFor(() => expect(isSwitchOn()).toBe(true));
    expect(getRequestBodies('put', SETTING_URL)).toEqual([{ isPushEnabled: true }]);
  });

  it('restores the switch when the save fails', async () => {
    mockApi.onPut(SETTING_URL).networkError();
    await enableExpiredLinks();
    await screen.findByText('Can’t connect, try again');
    await waitFor(() => expect(isSwitchOn()).toBe(false));
  });
});
