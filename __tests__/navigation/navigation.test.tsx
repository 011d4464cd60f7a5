import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { startSession } from '@/store/session';
import { createProduct, mockCatalog } from '../catalog/catalog-fixtures';
import { createLead, mockLeadList } from '../leads/lead-fixtures';
import { createSale } from '../sales/sale-fixtures';
import { createPage, mockApi } from '../support/mock-api';
import { getCurrentRoute } from '../support/render';
import { renderApp, terminateApp } from '../support/render-app';
import { TEST_TOKENS } from '../support/test-services';

const pressTab = async (name: string) =>
  userEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));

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
