import { screen } from '@testing-library/react-native';
import { CatalogScreen } from '@/app/catalog/catalog-screen';
import { mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen } from '../support/render';
import { createProduct, mockCatalog } from './catalog-fixtures';
import { waitForQueries } from './wait-for-queries';

jest.useFakeTimers();

const PICK = createProduct({ id: 'a', name: 'Airport transfer', partnerTypes: ['driver'] });
const OTHER_PRODUCT = createProduct({ id: 'b', name: 'Hidden cenote', partnerTypes: [] });
const SHORTCUT_NAME = /My page and QR card/;

async function renderCatalog({ partnerType = 'driver', isPageEnabled = true } = {}) {
  mockCatalog([PICK, OTHER_PRODUCT]);
  mockApi.onGet('/personal-page').reply(200, { isEnabled: isPageEnabled });
  await renderScreen(CatalogScreen, { me: { partnerType }, routeNames: ['PersonalPage'] });
  await waitForQueries();
}

describe('a featured product', () => {
  it("is under a title that names the partner's type", async () => {
    await renderCatalog();
    expect(screen.getByRole('heading', { name: 'Picked for drivers' })).toBeOnTheScreen();
  });

  it('is not repeated in the recommended list', async () => {
    await renderCatalog();
    expect(screen.getAllByText('Airport transfer')).toHaveLength(1);
  });

  it('joins the list in another order', async () => {
    await renderCatalog();
    await pressControl('Sort by: Recommended');
    await pressControl('Lowest price', 'radio');
    expect(screen.getAllByText('Airport transfer')).toHaveLength(2);
  });
});

describe('the personal page shortcut', () => {
  it("opens a driver's QR card", async () => {
    await renderCatalog();
    await pressControl(SHORTCUT_NAME);
    expect(getCurrentRoute()).toMatchObject({ name: 'PersonalPage' });
  });

  it('is absent while the page is off', async () => {
    await renderCatalog({ isPageEnabled: false });
    expect(screen.queryByText(SHORTCUT_NAME)).not.toBeOnTheScreen();
  });

  it('is absent for a concierge', async () => {
    await renderCatalog({ partnerType: 'concierge' });
    expect(screen.queryByText(SHORTCUT_NAME)).not.toBeOnTheScreen();
  });
});
