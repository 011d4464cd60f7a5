import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';
import { ProductScreen } from '@/app/catalog/product-screen';
import type { Product } from '@/store/api/catalog';
import { mockPersonalPage, PAGE } from '../personal-page/fixtures';
import { mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen, setOnline } from '../support/render';
import { createPhoto, createProduct, getProductName, mockCatalog } from './catalog-fixtures';
import { waitForQueries } from './wait-for-queries';

jest.useFakeTimers({ now: new Date('2027-01-11T14:41:00Z') });

const AVAILABILITY = [
  { date: '2027-01-14', slot: '09:00', remainingSeatCount: 1 },
  { date: '2027-01-14', slot: '14:00', remainingSeatCount: 2 },
];

async function renderProduct(
  overrides = {},
  { me = {}, prefill = {}, otherProducts = [] as Product[], ...options } = {},
) {
  const product = createProduct(overrides);
  mockCatalog([product, ...otherProducts], { availability: AVAILABILITY, ...options });
  const result = await renderScreen(ProductScreen, {
    params: { productId: product.id, prefill },
    me,
    routeNames: ['NewSale', 'Identity', 'Product', 'ProductPhotos'],
  });
  await screen.findByRole('heading', { name: product.name });
  await waitForQueries();
  return result;
}

describe('the commission preview', () => {
  it('follows the party', async () => {
    await renderProduct();
    await pressControl('Increase: Children');
    expect(screen.getByText('$390')).toBeOnTheScreen();
  });

  it("explains a team member's share", async () => {
    await renderProduct({}, { me: { teammatePercents: [70] } });
    expect(screen.getByText('$90')).toBeOnTheScreen();
    expect(screen.getByText('Your 30% of the team’s $300')).toBeOnTheScreen();
  });

  it('disappears with the selling tips while commission is hidden', async () => {
    await renderProduct({ sellingTips: ['Offer it at check-in.'] });
    await pressControl('Hide commission');
    expect(screen.queryAllByText(/earn|\$300|selling tips|offer it/i)).toHaveLength(0);
  });

  it('leaves prices that name their currency while commission is hidden', async () => {
    await renderProduct();
    await pressControl('Hide commission');
    expect(screen.getByText('MX$3,000')).toBeOnTheScreen();
  });
});

describe('the footer on a short phone', () => {
  const tallWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...tallWindow, height: 568 } }));
  afterEach(() => act(() => Dimensions.set({ window: tallWindow })));

  it('repeats the earning, whose preview is below the fold', async () => {
    await renderProduct();
    expect(screen.getByText('Earn $300')).toBeOnTheScreen();
  });

  it('omits the earning while commission is hidden', async () => {
    await renderProduct();
    await pressControl('Hide commission');
    expect(screen.queryByText('Earn $300')).not.toBeOnTheScreen();
  });
});

describe('the party', () => {
  it('stops at 20 people', async () => {
    await renderProduct({}, { prefill: { adults: 18, children: 2 } });
    expect(screen.getByRole('button', { name: 'Increase: Adults' })).toBeDisabled();
  });

  it('has no children for an adults-only product', async () => {
    await renderProduct({ tags: ['adults_only'] }, { prefill: { children: 2 } });
    expect(screen.queryByText('Children')).not.toBeOnTheScreen();
  });
});

describe('"Create sale"', () => {
  it('carries the party and the prefill into the form', async () => {
    await renderProduct({}, { prefill: { leadId: 'lead-1' } });
    await pressControl('Increase: Adults');
    await pressControl('Create sale');
    expect(getCurrentRoute()).toMatchObject({
      name: 'NewSale',
      params: { productId: 'product-1', prefill: { adults: 3, children: 0, leadId: 'lead-1' } },
    });
  });

  it('carries the chosen departure into the form', async () => {
    await renderProduct();
    await pressControl(/14:00, 2 seats left/, 'radio');
    await pressControl('Create sale');
    expect(getCurrentRoute()?.params).toMatchObject({
      prefill: { date: '2027-01-14', slot: '14:00' },
    });
  });

  it('drops a chosen departure that the party outgrows', async () => {
    await renderProduct();
    await pressControl(/14:00/, 'radio');
    await pressControl('Increase: Adults');
    await pressControl('Create sale');
    expect(getCurrentRoute()?.params).not.toHaveProperty('prefill.slot');
  });

  it('sends an unverified partner to verification', async () => {
    await renderProduct({}, { me: { kycState: 'none' } });
    await pressControl('Create sale');
    expect(getCurrentRoute()?.name).toBe('Identity');
  });

  it('is disabled offline', async () => {
    await renderProduct();
    setOnline(false);
    expect(screen.getByRole('button', { name: 'Create sale' })).toBeDisabled();
  });
});

describe('the details', () => {
  it('omits a departure without room for the party', async () => {
    await renderProduct();
    expect(await screen.findAllByRole('radio', { name: /left$/ })).toHaveLength(1);
  });

  it('keeps the address when the map fails', async () => {
    await renderProduct();
    fireEvent(screen.getByTestId('map'), 'error');
    expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
    expect(screen.getByText('Marina Punta Norte, pier 2')).toBeOnTheScreen();
  });

  it('shows the address without a map while offline', async () => {
    await renderProduct();
    setOnline(false);
    expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
  });

  it('tries a failed map again after reconnecting', async () => {
    await renderProduct();
    fireEvent(screen.getByTestId('map'), 'error');
    setOnline(false);
    setOnline(true);
    await waitForQueries();
    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('names the date when no departure follows it', async () => {
    await renderProduct({}, { prefill: { date: '2027-02-01' } });
    expect(screen.getByText(/^No departure from 1 Feb/)).toBeOnTheScreen();
  });

  it('shares the public page without the commission', async () => {
    const { services } = await renderProduct();
    await pressControl('Share');
    expect(services.shareText).toHaveBeenCalledWith(
      'Isla Mujeres by catamaran, from MX$1,500 per adult. See the photos and details: https://sacbe.test/p/product-1',
    );
  });

  it("shares a link that names the partner's page", async () => {
    mockPersonalPage();
    const { services } = await renderProduct();
    await pressControl('Share');
    expect(services.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`/p/product-1?partner=${PAGE.slug}`),
    );
  });

  it('says that a product missing from the catalog is no longer on sale', async () => {
    mockCatalog([]);
    await renderScreen(ProductScreen, { params: { productId: 'product-1' } });
    expect(await screen.findByText('No longer on sale')).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  /** Keeps every favourites request pending. Returns the function that answers them. */
  function deferFavouriteResponses() {
    let resolveResponse: (response: [number, object]) => void;
    const response = new Promise<[number, object]>((resolve) => (resolveResponse = resolve));
    mockApi.resetHandlers();
    mockApi.onAny(/^\/favourites/).reply(() => response);
    return (status: number) => {
      resolveResponse([status, { productIds: [] }]);
      return waitForQueries();
    };
  }

  it('saves a favourite on the server', async () => {
    await renderProduct();
    await pressControl('Add to favourites');
    await waitForQueries();
    expect(mockApi.history.put).toMatchObject([{ url: '/favourites/product-1' }]);
  });

  it('fills the heart before the server answers', async () => {
    await renderProduct();
    const sendResponse = deferFavouriteResponses();
    await pressControl('Add to favourites');
    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
    await sendResponse(204);
  });

  it('restores the heart when two overlapping requests both fail', async () => {
    await renderProduct();
    const sendResponse = deferFavouriteResponses();
    await pressControl('Add to favourites');
    await pressControl('Remove from favourites');
    await sendResponse(500);
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  it('restores the heart and says why when offline', async () => {
    await renderProduct();
    setOnline(false);
    await pressControl('Add to favourites');
    await screen.findByText('You’re offline. Connect to make this change.');
    expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });
});

describe('the gallery', () => {
  const photos = [createPhoto('a'), createPhoto('b')];

  it('opens the viewer at the pressed photo', async () => {
    await renderProduct({ photos });
    await pressControl('Enlarge photo 1 of 2');
    expect(getCurrentRoute()).toMatchObject({ name: 'ProductPhotos', params: { index: 0 } });
  });

  it('draws the cached card size under the hero size', async () => {
    const photo = createPhoto('a');
    await renderProduct({ photos: [photo] });
    const urls = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
    expect(urls).toEqual([photo.cardUrl, photo.heroUrl]);
  });
});

describe('similar products', () => {
  const otherProducts = [
    createProduct({ id: 'a', name: 'Tulum sail', zone: 'Tulum' }),
    createProduct({ id: 'b', name: 'Sunset sail' }),
    createProduct({ id: 'c', name: 'Ruins', category: 'tour' }),
  ];

  it('lists the others of the category, those of the same zone first', async () => {
    await renderProduct({}, { otherProducts });
    expect(screen.getAllByRole('button', { name: /, From / }).map(getProductName)).toEqual([
      'Sunset sail',
      'Tulum sail',
    ]);
  });

  it('opens one with the same party and prefill', async () => {
    await renderProduct({}, { otherProducts, prefill: { leadId: 'lead-1' } });
    await pressControl('Increase: Adults');
    await pressControl(/^Sunset sail/);
    expect(getCurrentRoute()).toMatchObject({
      name: 'Product',
      params: { productId: 'b', prefill: { adults: 3, leadId: 'lead-1' } },
    });
  });
});
