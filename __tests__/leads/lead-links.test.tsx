import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { mockCatalog } from '../catalog/catalog-fixtures';
import { createNotification } from '../notifications/notification-fixtures';
import { FakeWebSocket } from '../support/fake-web-socket';
import { mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { renderApp } from '../support/render-app';
import { TEST_TOKENS } from '../support/test-services';
import { createLead, LEAD_ID, mockLead, mockLeadList } from './lead-fixtures';

jest.useFakeTimers({ now: new Date('2027-01-11T14:41:00Z') });

const LEAD_LINK = `sacbe://leads/${LEAD_ID}`;

const findLeadHeading = () => screen.findByRole('heading', { name: 'Olivia Walsh' });

async function renderCatalog() {
  await renderApp();
  await screen.findByRole('tab', { name: 'Leads' });
}

async function receiveEvent(type: string, id: string) {
  await act(async () => FakeWebSocket.getLatest()?.receive({ type, id }));
}

beforeEach(() => {
  mockCatalog([]);
  mockLeadList([]);
  mockLead();
});

describe('a sacbe:// link', () => {
  it('opens the lead from a cold start', async () => {
    await renderApp({ initialUrl: LEAD_LINK });
    expect(await findLeadHeading()).toBeOnTheScreen();
  });

  it('opens the lead while the app is running', async () => {
    await renderCatalog();
    await act(async () => {
      for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) {
        listener({ url: LEAD_LINK });
      }
    });
    expect(await findLeadHeading()).toBeOnTheScreen();
  });

  it('opens the lead after sign-in', async () => {
    mockApi.onPost('/auth/request-code').reply(204);
    mockApi.onPost('/auth/verify').reply(200, TEST_TOKENS);
    await renderApp({ isSignedIn: false, initialUrl: LEAD_LINK });
    await pressControl('Continue with email');
    fireEvent.changeText(await screen.findByLabelText('Email'), 'valeria@example.com');
    await pressControl('Send code');
    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');
    expect(await findLeadHeading()).toBeOnTheScreen();
  });
});

describe('a lead assigned while the app is open', () => {
  it("updates the tab's badge", async () => {
    await renderCatalog();
    mockLeadList([createLead()], { actionable: 1 });
    await receiveEvent('lead.assigned', LEAD_ID);
    expect(await screen.findByRole('tab', { name: 'Leads, 1 waiting' })).toBeOnTheScreen();
  });

  it('shows a toast that opens the lead', async () => {
    const notification = createNotification({ targetId: LEAD_ID });
    mockApi.onGet(`/notifications/${notification.id}`).reply(200, notification);
    await renderCatalog();
    await receiveEvent('notification.created', notification.id);
    await pressControl(/New lead: Olivia Walsh/);
    expect(await findLeadHeading()).toBeOnTheScreen();
  });
});
