import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, ScrollView } from 'react-native';
import { endSession, startSession } from '@/store/session';
import { createProduct, mockCatalog } from '../catalog/catalog-fixtures';
import { createLead, LEAD_ID, mockLead, mockLeadList } from '../leads/lead-fixtures';
import { createSale } from '../sales/sale-fixtures';
import { FakeWebSocket } from '../support/fake-web-socket';
import { createPage, mockApi } from '../support/mock-api';
import { getCurrentRoute } from '../support/render';
import { renderApp, terminateApp } from '../support/render-app';
import { TEST_TOKENS } from '../support/test-services';

const pressTab = async (name: string) =>
  userEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));

async function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    for (const [eventName, listener] of calls) if (eventName === 'change') listener(appState);
  });
}

describe('a tap on the active tab', () => {
  it.each([
    ['Sales', 'Emily Carter'],
    ['Leads', 'Olivia Walsh'],
    ['Profile', 'Valeria Ríos'],
  ])('scrolls %s to the top', async (tabName, contentText) => {
    mockCatalog([createProduct()]);
    mockLeadList([createLead()]);
    mockApi.onGet('/sales').reply(200, createPage([createSale()]));
    await renderApp();
    await pressTab(tabName);
    await screen.findByText(contentText);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await pressTab(tabName);
    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
  });
});

describe('the identity step after a sign-in', () => {
  it('opens although the app was restarted during onboarding', async () => {
    await startSession(TEST_TOKENS);
    await renderApp({ me: { name: '', partnerType: null, kycState: 'none' } });
    await screen.findByLabelText('Your name');
    await terminateApp();

    await renderApp({ me: { kycState: 'none' } });
    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'Identity', params: { isOnboarding: true } }),
    );
  });

  it('does not open again on the next launch', async () => {
    await startSession(TEST_TOKENS);
    await renderApp({ me: { kycState: 'none' } });
    await screen.findByRole('button', { name: 'Later' });
    await terminateApp();

    await renderApp({ me: { kycState: 'none' } });
    await screen.findByRole('tab', { name: 'Catalog' });
    expect(getCurrentRoute()?.name).toBe('Catalog');
  });
});

describe('the link that launched the app', () => {
  it('does not open again after a sign-out and a sign-in', async () => {
    mockLead();
    await renderApp({ initialUrl: `sacbe://leads/${LEAD_ID}` });
    await screen.findByRole('heading', { name: 'Olivia Walsh' });
    await act(endSession);
    await act(() => startSession(TEST_TOKENS));
    await screen.findByRole('tab', { name: 'Catalog' });
    expect(getCurrentRoute()?.name).toBe('Catalog');
  });
});

describe('a return to the foreground', () => {
  it.each([
    ['background', 1],
    ['inactive', 0],
  ] as const)('from %s opens %i new sockets', async (appState, expectedSocketCount) => {
    await renderApp();
    await screen.findByRole('tab', { name: 'Catalog' });
    await changeAppState('active');
    FakeWebSocket.instances = [];
    await changeAppState(appState);
    await changeAppState('active');
    expect(FakeWebSocket.instances).toHaveLength(expectedSocketCount);
  });
});
