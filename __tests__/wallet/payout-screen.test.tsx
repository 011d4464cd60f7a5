import { act, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { PayoutScreen } from '@/app/wallet/payout-screen';
import type { Payout } from '@/store/api/wallet';
import { invalidateQueryRoots } from '@/store/query-client';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen } from '../support/render';
import { createLine, createPayout, createWallet } from './fixtures';

async function renderPayout(overrides: Partial<Payout> = {}, lines = [createLine()]) {
  mockApi.onGet('/wallet').reply(200, createWallet());
  mockApi.onGet('/payouts/payout-paid').reply(200, { ...createPayout(overrides), lines });
  await renderScreen(PayoutScreen, {
    params: { payoutId: 'payout-paid' },
    routeNames: ['Sale', 'TaxData'],
  });
  await screen.findByText('What’s included');
}

it.each(['Paid', '28 Dec – 3 Jan', 'Fri 8 Jan 2027', /BBVA ····\s7719/])(
  'shows %s in the summary',
  async (text) => {
    await renderPayout();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('shows an adjustment with its sale', async () => {
  await renderPayout({}, [createLine({ kind: 'adjustment', amountMxn: -30_000 })]);

  expect(await screen.findByRole('button', { name: /Isla Mujeres/ })).toHaveTextContent(
    /−\$300.*Refunded Tue 29 Dec · K7M4-Q9XT/,
  );
});

it('totals the adjustments apart from the commissions', async () => {
  await renderPayout({}, [
    createLine({ id: 'line-1', amountMxn: 90_000 }),
    createLine({ id: 'line-2', kind: 'adjustment', amountMxn: -30_000 }),
    createLine({ id: 'line-3', kind: 'adjustment', amountMxn: -15_000 }),
  ]);

  expect(screen.getByText('−$450')).toBeOnTheScreen();
});

it("labels a teammate's sale instead of naming a customer", async () => {
  await renderPayout({}, [createLine({ customerName: null })]);

  expect(await screen.findByText('Team sale')).toBeOnTheScreen();
});

it("opens a line's sale", async () => {
  await renderPayout();

  await pressControl(/Isla Mujeres/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Sale', params: { saleId: 'sale-1' } });
});

it("shows the bank's reason for a failure", async () => {
  await renderPayout({ state: 'failed', status: 'failed', failureReason: 'Cuenta cancelada' });

  expect(screen.getByText('Cuenta cancelada')).toBeOnTheScreen();
});

it.each([
  ['PDF', 'pdf'],
  ['XML', 'xml'],
])("opens the CFDI's %s through a signed link", async (label, format) => {
  const url = 'https://api.sacbe.test/downloads/cfdi';
  mockApi.onPost('/payouts/payout-paid/cfdi-links').reply(200, { url });
  await renderPayout({ cfdiStatus: 'issued', cfdiUuid: '7B1F3C52-90AD-4E6B-8C27-5D04A9E1F368' });

  await pressControl(`Open the CFDI’s ${label}`);

  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(url));
  expect(getRequestBodies('post', '/payouts/payout-paid/cfdi-links')).toEqual([{ format }]);
});

it('acceptance check 9: leads from a payout without a CFDI to the tax data', async () => {
  await renderPayout({ cfdiStatus: 'missing_tax_data' });

  await pressControl(/Complete your tax data/);

  expect(getCurrentRoute()?.name).toBe('TaxData');
});

it('stops showing a payout that a refund deleted', async () => {
  await renderPayout();
  mockApi.onGet('/payouts/payout-paid').reply(404, { code: 'not_found' });

  await act(() => invalidateQueryRoots('payouts'));

  expect(await screen.findByText('We can’t find it')).toBeOnTheScreen();
});
