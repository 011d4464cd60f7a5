import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { WalletScreen } from '@/app/wallet/wallet-screen';
import type { Wallet } from '@/store/api/wallet';
import { createPage, getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen, setOnline } from '../support/render';
import { createPayout, createUpcomingPayout, createWallet } from './fixtures';

const routeNames = ['Payout', 'PayoutLines', 'PendingCheckIns', 'CarryOver', 'PayoutAccount'];

async function renderWallet(overrides: Partial<Wallet> = {}, payouts = [createPayout()]) {
  mockApi.onGet('/wallet').reply(200, createWallet(overrides));
  mockApi.onGet('/payouts').reply(200, createPage(payouts));
  await renderScreen(WalletScreen, { routeNames });
}

it("shows the next payout's date, amount and account", async () => {
  await renderWallet();

  const card = await screen.findByRole('button', { name: /Next payout · Friday 15 Jan/ });

  expect(card).toHaveTextContent(/\$4,286\.50 MXN.*11 sales · to BBVA ····\s7719/);
});

it.each([
  [/Next payout/, 'Payout', { payoutId: 'payout-next' }],
  [/This week, pays Friday 22 Jan/, 'PayoutLines', { from: '2027-01-22', to: '2027-01-22' }],
  [/Waiting for check-in/, 'PendingCheckIns', undefined],
  [/Negative balance/, 'CarryOver', undefined],
  ['Total of the last 2 weeks: $7,406.50', 'PayoutLines', { from: '2027-01-08', to: '2027-01-15' }],
  ['8 January 2027: $3,120', 'PayoutLines', { from: '2027-01-08', to: '2027-01-08' }],
  [/Fri 8 Jan/, 'Payout', { payoutId: 'payout-paid' }],
])('opens the lines behind %s', async (buttonName, name, params) => {
  await renderWallet({ carryOverMxn: -30_000 });

  await pressControl(buttonName);

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

it('leaves the payout on the card out of the history', async () => {
  await renderWallet({}, [
    createPayout({ id: 'payout-next', payDate: '2027-01-15' }),
    createPayout(),
  ]);

  await screen.findByText('Fri 8 Jan');

  expect(screen.queryByText('Fri 15 Jan')).not.toBeOnTheScreen();
});

it('keeps a late payout on the card when no other is upcoming', async () => {
  await renderWallet({ upcomingPayouts: [createUpcomingPayout({ payDate: '2027-01-08' })] });

  expect(await screen.findByText('Outstanding payout · Friday 8 Jan')).toBeOnTheScreen();
});

it.each([
  ['held', null, /Add your CLABE to receive \$4,286\.50/],
  ['failed', createWallet().account, /The bank rejected \$4,286\.50/],
] as const)('leads from a %s payout to the payout account', async (status, account, bannerText) => {
  await renderWallet({ account, upcomingPayouts: [createUpcomingPayout({ status, account })] });

  await pressControl(bannerText);

  expect(getCurrentRoute()?.name).toBe('PayoutAccount');
});

it('says where a failed payout goes once the CLABE is replaced', async () => {
  await renderWallet({
    account: { bankName: 'Banorte', lastDigits: '3210' },
    upcomingPayouts: [createUpcomingPayout({ status: 'failed' })],
  });

  expect(await screen.findByText(/again, this time to Banorte/)).toBeOnTheScreen();
});

it('acceptance check 12: shows an empty state to a new partner', async () => {
  await renderWallet({ firstEarnedOn: null, pendingCheckInCount: 0, upcomingPayouts: [] }, []);

  expect(await screen.findByText('No commissions yet')).toBeOnTheScreen();
});

it('loads the wallet on retry after a failure', async () => {
  mockApi.onGet('/wallet').replyOnce(500).onGet('/wallet').replyOnce(200, createWallet());
  mockApi.onGet('/payouts').reply(200, createPage([]));
  await renderScreen(WalletScreen);

  await pressControl('Try again');

  expect(await screen.findByText('Next payout · Friday 15 Jan')).toBeOnTheScreen();
});

it('keeps the amounts under a banner while offline', async () => {
  await renderWallet();
  await screen.findByText('Fri 8 Jan');

  setOnline(false);

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('$1,176')).toBeOnTheScreen();
});

describe('the statement', () => {
  async function chooseMonth(name: string) {
    await renderWallet();
    await pressControl('Download statement');
    await pressControl(name);
  }

  it("opens the chosen month's link in the browser", async () => {
    const url = 'https://api.sacbe.test/downloads/statement';
    mockApi.onPost('/wallet/statement-links').reply(200, { url });

    await chooseMonth('December 2026');

    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(url));
    expect(getRequestBodies('post', '/wallet/statement-links')).toEqual([{ month: '2026-12' }]);
  });

  it('shows a failure in its sheet', async () => {
    mockApi.onPost('/wallet/statement-links').networkError();

    await chooseMonth('December 2026');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t connect, try again/);
  });
});
