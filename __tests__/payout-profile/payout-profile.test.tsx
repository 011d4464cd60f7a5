import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PayoutAccountScreen } from '@/app/payout-profile/payout-account-screen';
import { TaxDataScreen } from '@/app/payout-profile/tax-data-screen';
import type { PayoutProfile } from '@/store/api/payout-profile';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { renderScreen } from '../support/render';

const CLABE = '012691458812777198';
const EMPTY_PROFILE: PayoutProfile = {
  userId: 'user-1',
  clabe: null,
  bankName: null,
  rfc: null,
  taxLegalName: null,
  taxRegime: null,
  taxPostalCode: null,
  wantsCfdi: false,
  missingCfdiFields: ['rfc', 'taxLegalName', 'taxRegime', 'taxPostalCode'],
};

function mockProfile(overrides: Partial<PayoutProfile> = {}) {
  mockApi.onGet('/payout-profile').reply(200, { ...EMPTY_PROFILE, ...overrides });
}

describe('the payout account', () => {
  async function typeClabe(text: string) {
    mockProfile();
    mockApi.onGet('/banks/012').reply(200, { name: 'BBVA' });
    await renderScreen(PayoutAccountScreen);
    fireEvent.changeText(await screen.findByLabelText('CLABE'), text);
  }

  it('shows only the last digits of the saved account', async () => {
    mockProfile({ clabe: CLABE, bankName: 'BBVA' });
    await renderScreen(PayoutAccountScreen);
    expect(await screen.findByText('CLABE ending in 7198')).toBeOnTheScreen();
  });

  it('names the bank while the CLABE is typed', async () => {
    await typeClabe('0126 91');
    expect(await screen.findByText('BBVA · 6 of 18 digits')).toBeOnTheScreen();
  });

  it.each([
    ['4152 3131 2345 6789', /looks like a card number/],
    ['012691458812777199', /One of the digits is wrong/],
  ])('explains what is wrong with %s', async (text, expectedMessage) => {
    await typeClabe(text);
    await pressControl('Save account');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('asks for a code when the server requires one, then saves', async () => {
    mockApi.onPut('/payout-profile').replyOnce(403, { code: 'reauthentication_required' });
    mockApi.onPut('/payout-profile').replyOnce(200, { ...EMPTY_PROFILE, clabe: CLABE });
    mockApi.onPost(/^\/auth\/reauthentication/).reply(204);
    await typeClabe(CLABE);
    await pressControl('Save account');
    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '482913');
    await screen.findByText('Account saved');
    expect(getRequestBodies('put', '/payout-profile')).toEqual([
      { clabe: CLABE },
      { clabe: CLABE },
    ]);
  });
});

describe('tax data', () => {
  const TAX_DATA_WITHOUT_RFC = {
    wantsCfdi: true,
    taxLegalName: 'VALERIA RÍOS',
    taxRegime: '612',
    taxPostalCode: '77500',
  };

  async function renderTaxData(overrides: Partial<PayoutProfile> = {}) {
    mockProfile(overrides);
    await renderScreen(TaxDataScreen);
    return screen.findByLabelText('RFC');
  }

  it('warns that a CFDI needs the RFC (acceptance check 9)', async () => {
    await renderTaxData(TAX_DATA_WITHOUT_RFC);
    expect(
      screen.getByText('Add your RFC to get a CFDI. We’ll still pay you without it.'),
    ).toBeOnTheScreen();
  });

  it('names every missing field once a CFDI is requested', async () => {
    await renderTaxData();
    fireEvent(screen.getByLabelText('I want a CFDI for my payouts'), 'valueChange', true);
    expect(
      await screen.findByText(/Add your RFC, legal name, tax regime and postal code/),
    ).toBeOnTheScreen();
  });

  it("lists only company regimes for a company's RFC", async () => {
    fireEvent.changeText(await renderTaxData(), 'HCO150622AB1');
    await pressControl(/^Tax regime/);
    expect(await screen.findByRole('radio', { name: /Code 601/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Code 612/ })).not.toBeOnTheScreen();
  });

  it('refuses a regime that does not fit the RFC', async () => {
    fireEvent.changeText(await renderTaxData(TAX_DATA_WITHOUT_RFC), 'HCO150622AB1');
    await pressControl('Save tax data');
    expect(await screen.findByText(/doesn’t apply to your kind of RFC/)).toBeOnTheScreen();
  });

  it("clears the regime's error when the RFC is corrected", async () => {
    const rfcInput = await renderTaxData(TAX_DATA_WITHOUT_RFC);
    fireEvent.changeText(rfcInput, 'HCO150622AB1');
    await pressControl('Save tax data');
    const error = await screen.findByText(/doesn’t apply to your kind of RFC/);
    fireEvent.changeText(rfcInput, 'RIGV920314K73');
    await waitFor(() => expect(error).not.toBeOnTheScreen());
  });

  it('saves the tax fields without the CLABE', async () => {
    mockApi.onPut('/payout-profile').reply(200, EMPTY_PROFILE);
    fireEvent.changeText(
      await renderTaxData({ ...TAX_DATA_WITHOUT_RFC, clabe: CLABE }),
      'RIGV920314K73',
    );
    await pressControl('Save tax data');
    await screen.findByText('Tax data saved');
    expect(getRequestBodies('put', '/payout-profile')).toEqual([
      { ...TAX_DATA_WITHOUT_RFC, rfc: 'RIGV920314K73' },
    ]);
  });
});
