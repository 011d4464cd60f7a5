import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigation-ref';
import type { Notification } from '@/store/api/notifications';
import { mockCatalog } from '../catalog/catalog-fixtures';
import { FakeWebSocket } from '../support/fake-web-socket';
import { mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { renderApp } from '../support/render-app';
import { createNotification } from './notification-fixtures';

jest.useFakeTimers({ now: new Date('2027-01-11T14:41:00Z') });

const PAYOUT_NOTIFICATION = createNotification({ kind: 'payout', title: 'We paid you $3,120' });
const LEAD_NOTIFICATION = createNotification();

async function receiveNotification(notification: Notification) {
  mockApi.onGet(`/notifications/${notification.id}`).reply(200, notification);
  await act(async () => {
    FakeWebSocket.getLatest()?.receive({ type: 'notification.created', id: notification.id });
    await jest.advanceTimersByTimeAsync(500);
  });
}

beforeEach(async () => {
  mockCatalog([]);
  await renderApp();
  await screen.findByRole('button', { name: 'Hide commission' });
});

describe('a notification toast', () => {
  it('announces a payout', async () => {
    await receiveNotification(PAYOUT_NOTIFICATION);
    expect(screen.getByText(PAYOUT_NOTIFICATION.title)).toBeOnTheScreen();
  });

  it.each(['payout', 'team', 'sale_checked_in'])(
    'does not announce %s while commission is hidden',
    async (kind) => {
      const notification = createNotification({ kind });
      await pressControl('Hide commission');
      await receiveNotification(notification);
      expect(screen.queryByText(notification.title)).not.toBeOnTheScreen();
    },
  );

  it('announces a lead while commission is hidden', async () => {
    await pressControl('Hide commission');
    await receiveNotification(LEAD_NOTIFICATION);
    expect(screen.getByText(LEAD_NOTIFICATION.title)).toBeOnTheScreen();
  });

  it('does not appear over the payment QR', async () => {
    await act(async () => navigationRef.navigate('PaymentQr', { saleId: 'sale-1' }));
    await receiveNotification(LEAD_NOTIFICATION);
    expect(screen.queryByText(LEAD_NOTIFICATION.title)).not.toBeOnTheScreen();
  });
});
