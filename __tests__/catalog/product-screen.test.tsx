import { fireEvent, screen } from '@testing-library/react-native';
import { ProductPhotosScreen } from '@/app/catalog/product-photos-screen';
import { ProductPickerScreen } from '@/app/catalog/product-picker-screen';
import { ProductScreen } from '@/app/catalog/product-screen';
import { mockPersonalPage, PAGE } from '../personal-page/fixtures';
import { mockApi } from '../support/mock-api';
import { getCurrentRoute, renderScreen, setOnline } from '../support/render';
import { createPhoto, createProduct, mockCatalog } from './catalog-fixtures';
import { pressControl } from './press-control';

const AVAILABILITY = [
  { date: '2099-01-14', slot: '09:00', remainingSeatCount: 1 },
  { date: '2099-01-14', slot: '14:00', remainingSeatCount: 2 },
];

async function renderProduct(overrides = {}, { me = {}, prefill = {}, ...options } = {}) {
  const product = createProduct(overrides);
  mockCatalog([product], { availability: AVAILABILITY, ...options });
  const result = await renderScreen(ProductScreen, {
    params: { productId: product.id, prefill },
    me,
    routeNames: ['NewSale', 'Identity', 'ProductPhotos'],
  });
  await screen.findByRole('heading', { name: product.name });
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
      prefill: { date: '2099-01-14', slot: '14:00' },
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
  it('saves a favourite on the server', async () => {
    await renderProduct();
    await pressControl('Add to favourites');
    await screen.findByRole('button', { name: 'Remove from favourites' });
    expect(mockApi.history.put).toMatchObject([{ url: '/favourites/product-1' }]);
  });

  it('restores the heart and says why when offline', async () => {
    await renderProduct();
    setOnline(false);
    await pressControl('Add to favourites');
    await screen.findByText('You’re offline. Connect to make this change.');
    expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  const photos = [createPhoto('a'), createPhoto('b')];

  it('opens the viewer from the gallery', async () => {
    await renderProduct({ photos });
    await pressControl('Enlarge photo 1 of 2');
    expect(getCurrentRoute()).toMatchObject({ name: 'ProductPhotos', params: { index: 0 } });
  });

  it('starts the viewer at the pressed photo', async () => {
    await renderScreen(ProductPhotosScreen, { params: { photos, index: 1 } });
    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });
});

describe('the product picker', () => {
  const prefill = { customerName: 'Emily Carter', leadId: 'lead-1' };

  async function renderPicker() {
    mockCatalog([createProduct({ zone: 'Tulum' })]);
    await renderScreen(ProductPickerScreen, { params: { prefill }, routeNames: ['NewSale'] });
    await screen.findByText('Isla Mujeres by catamaran');
  }

  it('forwards its prefill to the sale form', async () => {
    await renderPicker();
    await pressControl(/^Isla Mujeres/);
    expect(getCurrentRoute()).toMatchObject({
      name: 'NewSale',
      params: { productId: 'product-1', prefill },
    });
  });

  it('explains why it cannot continue offline', async () => {
    await renderPicker();
    setOnline(false);
    await pressControl(/^Isla Mujeres/);
    expect(await screen.findByText('Connect to create a sale.')).toBeOnTheScreen();
  });
});
