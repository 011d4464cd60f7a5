import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { addDays, getDayOfWeek } from '@domain/calendar';
import { CatalogScreen } from '@/app/catalog/catalog-screen';
import * as productSummary from '@/components/catalog/use-product-summary';
import { invalidateQueryRoots } from '@/store/query-client';
import { mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen, setOnline } from '../support/render';
import { createPhoto, createProduct, getProductName, mockCatalog } from './catalog-fixtures';
import { waitForQueries } from './wait-for-queries';

jest.useFakeTimers({ now: new Date('2027-01-11T14:41:00Z') });

const CATAMARAN = createProduct({ id: 'a', name: 'Catamarán', tags: ['families'] });
const CENOTE = createProduct({
  id: 'b',
  name: 'Hidden cenote',
  category: 'cenote',
  priceAdultMxn: 190_000,
  commissionValue: 12,
  durationMinutes: 180,
});
const RUINS = createProduct({ id: 'c', name: 'Ruins', category: 'tour', zone: 'Tulum' });
const PRODUCTS = [CATAMARAN, CENOTE, RUINS];
const TOMORROW = '2027-01-12';

async function renderCatalog(products = PRODUCTS, { me = {}, ...options } = {}) {
  mockCatalog(products, options);
  await renderScreen(CatalogScreen, { me, routeNames: ['Product', 'NewSale'] });
  await waitForQueries();
}

/** FlashList recycles cells, so their position on screen decides the order, not the tree. */
function listProductNames() {
  const getTop = (element) => element.props.style?.top ?? getTop(element.parent);
  return screen
    .queryAllByRole('button', { name: /, From / })
    .sort((first, second) => getTop(first) - getTop(second))
    .map(getProductName);
}

const typeSearch = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByRole('searchbox'), text));

describe('browsing', () => {
  it("opens in the partner's zone", async () => {
    await renderCatalog(PRODUCTS, { me: { zone: 'Tulum' } });
    expect(listProductNames()).toEqual(['Ruins']);
  });

  it('switches to another zone', async () => {
    await renderCatalog();
    await pressControl('Zone: Cancún');
    await pressControl(/Tulum/, 'radio');
    expect(listProductNames()).toEqual(['Ruins']);
  });

  it('filters by category', async () => {
    await renderCatalog();
    await pressControl('Cenotes', 'radio');
    expect(listProductNames()).toEqual(['Hidden cenote']);
  });

  it('sorts by commission', async () => {
    await renderCatalog();
    await pressControl('Sort by: Recommended');
    await pressControl('Best commission', 'radio');
    expect(listProductNames()).toEqual(['Hidden cenote', 'Catamarán']);
  });

  it('lists the favourites of every zone', async () => {
    await renderCatalog(PRODUCTS, { favouriteIds: [RUINS.id] });
    await pressControl('Favourites', 'radio');
    expect(listProductNames()).toEqual(['Ruins']);
  });

  it("narrows the list to the picks for the partner's type", async () => {
    await renderCatalog([CATAMARAN, { ...CENOTE, partnerTypes: ['driver'] }], {
      me: { partnerType: 'driver' },
    });
    await pressControl('See all');
    expect(listProductNames()).toEqual(['Hidden cenote']);
  });

  it('starts a sale from "Sell again"', async () => {
    await renderCatalog(PRODUCTS, { recentlySoldIds: [RUINS.id] });
    await pressControl(/^Sell again: Ruins/);
    expect(getCurrentRoute()).toMatchObject({ name: 'NewSale', params: { productId: RUINS.id } });
  });

  it('offers the other zones when its own is empty', async () => {
    await renderCatalog([RUINS]);
    expect(screen.getByText('No products in this zone yet')).toBeOnTheScreen();
    await pressControl('See 1 in other zones');
    expect(listProductNames()).toEqual(['Ruins']);
  });

  it("keeps each row's own photo after one fails", async () => {
    await renderCatalog(
      [CATAMARAN, CENOTE].map((product) => ({ ...product, photos: [createPhoto(product.id)] })),
    );
    const listPhotos = () =>
      screen.UNSAFE_getAllByType(Image).filter((image) => image.props.recyclingKey);
    fireEvent(listPhotos()[0], 'error', { nativeEvent: { error: 'HTTP 404' } });
    await typeSearch('cenote');
    expect(listPhotos().map((image) => image.props.source.uri)).toEqual([createPhoto('b').cardUrl]);
  });
});

describe('earnings', () => {
  it('shows a fixed commission also as a percentage', async () => {
    await renderCatalog([createProduct({ commissionType: 'fixed', commissionValue: 12_000 })]);
    expect(screen.getByText('Earn $120 · 8%')).toBeOnTheScreen();
  });

  it("shows a team member's own share", async () => {
    await renderCatalog([CATAMARAN], { me: { teammatePercents: [70] } });
    expect(screen.getByText('Earn $45 · 3%')).toBeOnTheScreen();
  });

  it('mentions no commission while it is hidden', async () => {
    await renderCatalog([{ ...CATAMARAN, partnerTypes: ['concierge'] }], {
      recentlySoldIds: ['a'],
    });
    await pressControl('Sort by: Recommended');
    await pressControl('Best commission', 'radio');
    await pressControl('Hide commission');
    await pressControl(/^Sort by/);
    const mention = /earn|commission|sell again|%/i;
    expect([
      ...screen.queryAllByText(mention),
      ...screen.queryAllByLabelText(mention),
    ]).toHaveLength(0);
  });
});

describe('search', () => {
  it.each([true, false])('finds "Catamarán" by "catamaran" when online is %s', async (isOnline) => {
    await renderCatalog();
    setOnline(isOnline);
    await typeSearch('catamaran');
    expect(listProductNames()).toEqual(['Catamarán']);
  });

  it('renders no unchanged row again on a keystroke', async () => {
    await renderCatalog();
    await typeSearch('cata');
    const summarySpy = jest.spyOn(productSummary, 'useProductSummary');
    await typeSearch('catam');
    expect(summarySpy).not.toHaveBeenCalled();
    await typeSearch('');
    expect(summarySpy).toHaveBeenCalledWith(CENOTE);
  });

  it('points to a match in another zone', async () => {
    await renderCatalog();
    await typeSearch('ruins');
    await pressControl('See 1 in other zones');
    expect(listProductNames()).toEqual(['Ruins']);
  });

  it('clears a search that matches nothing', async () => {
    await renderCatalog();
    await typeSearch('skydive');
    await pressControl('Clear filters');
    expect(listProductNames()).toEqual(['Catamarán', 'Hidden cenote']);
  });

  it('repeats a recent search', async () => {
    await renderCatalog();
    await typeSearch('hidden');
    fireEvent(screen.getByRole('searchbox'), 'blur');
    await typeSearch('');
    fireEvent(screen.getByRole('searchbox'), 'focus');
    await pressControl('hidden');
    expect(listProductNames()).toEqual(['Hidden cenote']);
  });
});

describe('the filter sheet', () => {
  it.each([
    ['Families', 'checkbox', 'Catamarán'],
    ['Up to 3 h', 'checkbox', 'Hidden cenote'],
    ['Up to $1,500', 'radio', 'Catamarán'],
  ])('counts and applies "%s"', async (filterName, role, expectedName) => {
    await renderCatalog();
    await pressControl('Filters');
    await pressControl(filterName, role);
    await pressControl('Show 1 result');
    expect(listProductNames()).toEqual([expectedName]);
  });

  it('accepts a pasted price', async () => {
    await renderCatalog();
    await pressControl('Filters');
    fireEvent.changeText(await screen.findByLabelText('Minimum (MXN)'), '$1,600.00');
    await pressControl('Show 1 result');
    expect(listProductNames()).toEqual(['Hidden cenote']);
  });

  it('removes an applied filter', async () => {
    await renderCatalog();
    await pressControl('Filters');
    await pressControl('Families', 'checkbox');
    await pressControl('Show 1 result');
    await pressControl('Remove filter: Families');
    expect(listProductNames()).toEqual(['Catamarán', 'Hidden cenote']);
  });

  it('opens a product that has seats on the chosen date with that date', async () => {
    mockApi.onGet('/available-products').reply(200, { productIds: [CENOTE.id] });
    await renderCatalog();
    await pressControl('Filters');
    await pressControl('Tomorrow', 'radio');
    await pressControl('Show 1 result');
    await pressControl(/^Hidden cenote/);
    expect(getCurrentRoute()?.params).toEqual({ productId: 'b', prefill: { date: TOMORROW } });
  });

  it('filters a date by operating days while offline', async () => {
    const operatingDaysOfWeek = [getDayOfWeek(addDays(TOMORROW, 1))];
    await renderCatalog([CATAMARAN, { ...CENOTE, operatingDaysOfWeek }]);
    setOnline(false);
    await pressControl('Filters');
    await pressControl('Tomorrow', 'radio');
    await pressControl('Show 1 result');
    expect(listProductNames()).toEqual(['Catamarán']);
  });
});

describe('loading', () => {
  it('retries after a failure', async () => {
    mockApi.onGet('/catalog').reply(500);
    await renderScreen(CatalogScreen);
    await screen.findByText('We couldn’t load this');
    mockCatalog([CATAMARAN]);
    await pressControl('Try again');
    expect(await screen.findByText('Catamarán')).toBeOnTheScreen();
  });

  it('keeps the cached segments when the server sends only a changed one', async () => {
    await renderCatalog([CATAMARAN]);
    mockApi.onGet('/catalog').reply(({ params }) => [
      200,
      {
        segments: [
          { version: params.knownVersions, products: null },
          { version: 'version-2', products: [CENOTE] },
        ],
      },
    ]);
    await act(() => invalidateQueryRoots('catalog'));
    await waitFor(() => expect(listProductNames()).toEqual(['Catamarán', 'Hidden cenote']));
  });
});
