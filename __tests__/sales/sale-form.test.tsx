import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { NewSaleScreen } from '@/app/sales/new-sale-screen';
import { invalidateQueryRoots } from '@/store/query-client';
import { createProduct, mockCatalog } from '../catalog/catalog-fixtures';
import { createPage, getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen, setOnline } from '../support/render';
import { createSale, getDateFromToday } from './sale-fixtures';

const FIRST_DATE = getDateFromToday(1);
const LATER_DATE = getDateFromToday(40);
const AVAILABILITY = [
  { date: FIRST_DATE, slot: '09:00', remainingSeatCount: 0 },
  { date: FIRST_DATE, slot: '11:30', remainingSeatCount: 2 },
  { date: LATER_DATE, slot: '09:00', remainingSeatCount: null },
];

const CUTOFF_PASSED = {
  code: 'validation_failed',
  fieldErrors: [{ path: 'slot', code: 'cutoff_passed', message: '' }],
};

async function openForm({ product = {}, me = {}, prefill = {} } = {}) {
  mockCatalog([createProduct(product)], { availability: AVAILABILITY });
  mockApi.onGet('/leads').reply(200, createPage([]));
  await renderScreen(NewSaleScreen, {
    params: { productId: 'product-1', prefill },
    me,
    routeNames: ['Sale', 'ProductPicker'],
  });
  await screen.findByRole('button', { name: 'Choose a date' });
}

const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function submitForm({ phone = '+1 212 555 0123' } = {}) {
  typeInto('Customer name', 'Emily Carter');
  typeInto('Phone', phone);
  typeInto('Email', 'emily@example.com');
  await pressControl('Create payment link');
}

const waitForCreatedSale = () => waitFor(() => expect(getCurrentRoute()?.name).toBe('Sale'));
const getSentSales = () => getRequestBodies('post', '/sales');
const getSentKeys = () => mockApi.history.post.map((request) => request.headers['idempotency-key']);

describe('the amounts', () => {
  it('acceptance check 2: shows a total of 3,000 and a commission of 300 for two adults', async () => {
    await openForm();
    expect(screen.getByText('$3,000 MXN')).toBeOnTheScreen();
    expect(screen.getByText('$300')).toBeOnTheScreen();
  });

  it('shows a team member the commission and their share of it', async () => {
    await openForm({ me: { teammatePercents: [70] } });
    expect(screen.getByText('Your 30% of $300')).toBeOnTheScreen();
    expect(screen.getByText('$90')).toBeOnTheScreen();
  });

  it('shows no commission while it is hidden', async () => {
    await openForm();
    await pressControl('Hide commission');
    expect(screen.queryByText(/earn|\$300/i)).not.toBeOnTheScreen();
  });

  it('resubmits with the new amounts once the partner accepts a price change', async () => {
    await openForm();
    const details = { totalMxn: 330_000, shareMxn: 33_000 };
    mockApi.onPost('/sales').replyOnce(409, { code: 'price_changed', details });
    mockApi.onPost('/sales').reply(201, createSale());
    await submitForm();
    await pressControl('Create with these amounts');
    await waitForCreatedSale();
    expect(getSentSales()[1]).toMatchObject({
      expectedTotalMxn: 330_000,
      expectedShareMxn: 33_000,
    });
  });
});

describe('the departure', () => {
  it('starts on the first slot that seats the party', async () => {
    await openForm();
    expect(screen.getByRole('radio', { name: '11:30 · 2 seats left' })).toBeChecked();
  });

  it('disables a full slot', async () => {
    await openForm();
    expect(screen.getByRole('radio', { name: '09:00 · Full' })).toBeDisabled();
  });

  it('offers the next available date when the party outgrows the slot', async () => {
    await openForm();
    await pressControl('Increase: Adults');
    await pressControl(/no room for 3.*Next available/);
    expect(screen.getByRole('radio', { name: '09:00' })).toBeChecked();
  });

  it('explains a departure that the server refuses', async () => {
    await openForm();
    mockApi.onPost('/sales').reply(422, CUTOFF_PASSED);
    await submitForm();
    expect(await screen.findByText(/Booking for that time has closed/)).toBeOnTheScreen();
  });

  it('submits another departure after a refused one', async () => {
    await openForm();
    mockApi.onPost('/sales').replyOnce(422, CUTOFF_PASSED);
    mockApi.onPost('/sales').reply(201, createSale());
    await submitForm();
    await screen.findByText(/Booking for that time has closed/);
    await pressControl('Choose a date');
    fireEvent.changeText(screen.getByTestId('picker-input'), LATER_DATE);
    await pressControl('Create payment link');
    await waitForCreatedSale();
    expect(getSentSales()[1]).toMatchObject({ date: LATER_DATE });
  });

  it('takes a date from the picker', async () => {
    await openForm();
    mockApi.onPost('/sales').reply(201, createSale());
    await pressControl('Choose a date');
    fireEvent.changeText(screen.getByTestId('picker-input'), LATER_DATE);
    await submitForm();
    await waitForCreatedSale();
    expect(getSentSales()).toMatchObject([{ date: LATER_DATE, slot: '09:00' }]);
  });
});

describe('the customer', () => {
  it('asks for the country instead of assuming one', async () => {
    await openForm();
    await submitForm({ phone: '(415) 555-0123' });
    expect(await screen.findByText('Choose the number’s country.')).toBeOnTheScreen();
  });

  it('combines the searched country with a national number', async () => {
    await openForm();
    mockApi.onPost('/sales').reply(201, createSale());
    await pressControl(/Country code/);
    fireEvent.changeText(await screen.findByLabelText('Country or code'), 'mexico');
    await userEvent.press(screen.getByRole('radio', { name: /Mexico/ }));
    await submitForm({ phone: '044 984 765 4321' });
    await waitForCreatedSale();
    expect(getSentSales()).toMatchObject([
      { customerPhone: '+529847654321', customerLocale: 'es' },
    ]);
  });

  it.each([
    ['transfer', 1],
    ['catamaran', 0],
  ])('gives a %s %i flight number fields', async (category, fieldCount) => {
    await openForm({ product: { category } });
    expect(screen.queryAllByLabelText('Flight number (optional)')).toHaveLength(fieldCount);
  });

  it('sends no prefilled flight number for a product that is not a transfer', async () => {
    await openForm({ prefill: { flightNumber: 'AA1234' } });
    mockApi.onPost('/sales').reply(201, createSale());
    await submitForm();
    await waitForCreatedSale();
    expect(getSentSales()).toMatchObject([{ flightNumber: '' }]);
  });

  it("shows the server's field error and keeps the input", async () => {
    await openForm();
    const fieldErrors = [{ path: 'customerEmail', code: 'invalid_email', message: '' }];
    mockApi.onPost('/sales').reply(422, { code: 'validation_failed', fieldErrors });
    await submitForm();
    expect(await screen.findByRole('alert', { name: /Enter an email like/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Emily Carter');
  });

  it('submits again once a refused lead is removed', async () => {
    await openForm({ prefill: { leadId: 'lead-1' } });
    const fieldErrors = [{ path: 'leadId', code: 'lead_not_assigned', message: '' }];
    mockApi.onPost('/sales').replyOnce(422, { code: 'validation_failed', fieldErrors });
    mockApi.onPost('/sales').reply(201, createSale());
    await submitForm();
    await screen.findByText(/This lead is no longer yours/);
    await pressControl(/Lead \(optional\)/);
    await userEvent.press(await screen.findByRole('radio', { name: 'No lead' }));
    await pressControl('Create payment link');
    await waitForCreatedSale();
    expect(getSentSales()[1]).toMatchObject({ leadId: null });
  });

  it('asks before leaving typed input', async () => {
    await openForm();
    typeInto('Customer name', 'Emily');
    await pressControl('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  async function reopenForm() {
    screen.unmount();
    await openForm();
  }

  beforeEach(async () => {
    await openForm();
    typeInto('Customer name', 'Emily Carter');
  });

  it('restores the typed text', async () => {
    await reopenForm();
    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Emily Carter');
  });

  it('restores a party that was changed after the last keystroke', async () => {
    await pressControl('Decrease: Adults');
    await reopenForm();
    expect(screen.getByText('$1,500 MXN')).toBeOnTheScreen();
  });

  it('restores a departure that was changed after the last keystroke', async () => {
    await pressControl('Choose a date');
    fireEvent.changeText(screen.getByTestId('picker-input'), LATER_DATE);
    await reopenForm();
    expect(screen.getByRole('radio', { name: '09:00' })).toBeChecked();
  });

  it('restores a language that was changed after the last keystroke', async () => {
    await userEvent.press(screen.getByRole('radio', { name: 'Spanish' }));
    await reopenForm();
    expect(screen.getByRole('radio', { name: 'Spanish' })).toBeChecked();
  });

  it('moves to the product picker when its product is withdrawn', async () => {
    mockCatalog([]);
    await act(() => invalidateQueryRoots('catalog'));
    await pressControl('Choose another experience');
    expect(getCurrentRoute()).toMatchObject({
      name: 'ProductPicker',
      params: { prefill: { customerName: 'Emily Carter', adults: 2, date: FIRST_DATE } },
    });
  });

  it('is emptied by "Start over"', async () => {
    await reopenForm();
    await pressControl('Start over');
    expect(await screen.findByLabelText('Customer name')).toHaveDisplayValue('');
  });
});

describe('submitting', () => {
  it('opens the created sale', async () => {
    await openForm();
    mockApi.onPost('/sales').reply(201, createSale());
    await submitForm();
    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'Sale', params: { saleId: 'sale-1' } }),
    );
  });

  it('repeats the idempotency key after a timeout', async () => {
    await openForm();
    mockApi.onPost('/sales').timeoutOnce();
    mockApi.onPost('/sales').reply(201, createSale());
    await submitForm();
    await screen.findByText(/We got no answer/);
    await pressControl('Create payment link');
    await waitForCreatedSale();
    const [firstKey] = getSentKeys();
    expect(getSentKeys()).toEqual([firstKey, firstKey]);
  });

  it('opens the sale that an earlier attempt created', async () => {
    await openForm();
    mockApi
      .onPost('/sales')
      .reply(409, { code: 'idempotency_key_reused', details: { saleId: 'sale-7' } });
    await submitForm();
    await waitFor(() => expect(getCurrentRoute().params).toEqual({ saleId: 'sale-7' }));
  });

  it('is disabled offline', async () => {
    await openForm();
    setOnline(false);
    expect(screen.getByRole('button', { name: 'Connect to create the link' })).toBeDisabled();
  });
});
