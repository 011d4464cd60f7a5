import { act, fireEvent, screen } from '@testing-library/react-native';
import { CatalogScreen } from '@/app/catalog/catalog-screen';
import { LeadsScreen } from '@/app/leads/leads-screen';
import { NewSaleScreen } from '@/app/sales/new-sale-screen';
import { SalesScreen } from '@/app/sales/sales-screen';
import * as textModule from '@/components/ui/text';
import { createProduct, mockCatalog } from '../catalog/catalog-fixtures';
import { createLead, mockLeadList } from '../leads/lead-fixtures';
import { createSale, getDateFromToday } from '../sales/sale-fixtures';
import { createPage, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { renderScreen } from '../support/render';

jest.useFakeTimers({ now: new Date('2027-01-11T14:41:00Z') });

// Every row and field draws its name with Text, so Text's renders show which of them rendered.
const textSpy = jest.spyOn(textModule, 'Text');

const listRenderedTexts = () => textSpy.mock.calls.map(([props]) => props.children);

/** Lets pending requests and frames finish, then types `text` and returns the texts that rendered. */
async function recordKeystroke(input, text: string) {
  await act(() => jest.advanceTimersByTimeAsync(100));
  textSpy.mockClear();
  await act(async () => fireEvent.changeText(input, text));
  return listRenderedTexts();
}

describe('a keystroke in the sale form', () => {
  it.each([
    ['Customer name', 'E', ['Customer name']],
    ['Phone', '2', ['Phone', 'Country']],
    ['Email', 'e', ['Email', expect.stringContaining('voucher')]],
  ])('renders only the field %s', async (label, text, expectedTexts) => {
    const departure = { date: getDateFromToday(1), slot: '09:00', remainingSeatCount: null };
    mockCatalog([createProduct()], { availability: [departure] });
    mockLeadList([createLead()]);
    await renderScreen(NewSaleScreen, { params: { productId: 'product-1' } });
    await screen.findByRole('button', { name: 'Choose a date' });
    expect(await recordKeystroke(screen.getByLabelText(label), text)).toEqual(expectedTexts);
  });
});

describe('a keystroke in a search', () => {
  it('renders no product that stays in the list', async () => {
    mockCatalog([createProduct({ name: 'Catamaran' })]);
    await renderScreen(CatalogScreen);
    await screen.findAllByText('Catamaran');
    expect(await recordKeystroke(screen.getByRole('searchbox'), 'c')).not.toContain('Catamaran');
  });

  it('renders a product that enters the list', async () => {
    mockCatalog([createProduct({ name: 'Catamaran' })]);
    await renderScreen(CatalogScreen);
    await recordKeystroke(screen.getByRole('searchbox'), 'x');
    expect(await recordKeystroke(screen.getByRole('searchbox'), '')).toContain('Catamaran');
  });

  it('renders no sale', async () => {
    mockApi.onGet('/sales').reply(200, createPage([createSale()]));
    await renderScreen(SalesScreen);
    await screen.findByText('Emily Carter');
    expect(await recordKeystroke(screen.getByRole('searchbox'), 'e')).not.toContain('Emily Carter');
  });

  it('renders no lead', async () => {
    mockLeadList([createLead()]);
    await renderScreen(LeadsScreen);
    await screen.findByText('Olivia Walsh');
    await pressControl(/^Search/);
    expect(await recordKeystroke(screen.getByRole('searchbox'), 'o')).not.toContain('Olivia Walsh');
  });

  it.each([
    ['sale', SalesScreen, 'Emily Carter'],
    ['lead', LeadsScreen, 'Olivia Walsh'],
  ])('renders no %s that the results still hold', async (kind, listScreen, name) => {
    mockApi.onGet('/sales').reply(200, createPage([createSale()]));
    mockLeadList([createLead()]);
    await renderScreen(listScreen);
    await screen.findByText(name);
    if (kind === 'lead') await pressControl(/^Search/);
    await recordKeystroke(screen.getByRole('searchbox'), name[0]);
    await act(() => jest.advanceTimersByTimeAsync(500));
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(mockApi.history.get.map(({ params }) => params?.q)).toContain(name[0]);
    expect(listRenderedTexts()).not.toContain(name);
  });
});
