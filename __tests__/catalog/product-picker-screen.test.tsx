import { screen } from '@testing-library/react-native';
import { ProductPickerScreen } from '@/app/catalog/product-picker-screen';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen, setOnline } from '../support/render';
import { createProduct, mockCatalog } from './catalog-fixtures';
import { waitForQueries } from './wait-for-queries';

jest.useFakeTimers();

const PREFILL = { customerName: 'Emily Carter', leadId: 'lead-1' };

async function renderPicker() {
  mockCatalog([createProduct({ zone: 'Tulum' })]);
  await renderScreen(ProductPickerScreen, {
    params: { prefill: PREFILL },
    routeNames: ['NewSale'],
  });
  await waitForQueries();
}

describe('the product picker', () => {
  it('forwards its prefill to the sale form', async () => {
    await renderPicker();
    await pressControl(/^Isla Mujeres/);
    expect(getCurrentRoute()).toMatchObject({
      name: 'NewSale',
      params: { productId: 'product-1', prefill: PREFILL },
    });
  });

  it('explains why it cannot continue offline', async () => {
    await renderPicker();
    setOnline(false);
    await pressControl(/^Isla Mujeres/);
    expect(await screen.findByText('Connect to create a sale.')).toBeOnTheScreen();
  });
});
