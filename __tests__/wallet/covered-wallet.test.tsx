import { act, renderHook, screen } from '@testing-library/react-native';
import { CarryOverScreen } from '@/app/wallet/carry-over-screen';
import { PayoutLinesScreen } from '@/app/wallet/payout-lines-screen';
import { PayoutScreen } from '@/app/wallet/payout-screen';
import { PendingCheckInsScreen } from '@/app/wallet/pending-check-ins-screen';
import { WalletScreen } from '@/app/wallet/wallet-screen';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { createPage, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { renderScreen } from '../support/render';
import {
  createLine,
  createLinePage,
  createPayout,
  createPendingLine,
  createWallet,
} from './fixtures';

/** Hides commission once the screen shows its amounts. */
async function renderCoveredScreen(component: Parameters<typeof renderScreen>[0], params = {}) {
  mockApi.onGet('/wallet').reply(200, createWallet());
  mockApi.onGet('/wallet/pending-lines').reply(200, createLinePage([createPendingLine()]));
  mockApi.onGet(/^\/wallet\/(carry-over-)?lines$/).reply(200, createLinePage([createLine()]));
  mockApi.onGet('/payouts').reply(200, createPage([createPayout()]));
  mockApi.onGet('/payouts/payout-paid').reply(200, { ...createPayout(), lines: [createLine()] });
  const { result } = renderHook(useCommissionVisibility);
  await renderScreen(component, { params });
  await screen.findAllByText(/\$/);
  act(() => result.current.setCommissionHidden(true));
}

describe('while commission is hidden', () => {
  it.each([
    ['the wallet', WalletScreen, {}],
    ['a payout', PayoutScreen, { payoutId: 'payout-paid' }],
    ["a pay date's lines", PayoutLinesScreen, { from: '2027-01-22', to: '2027-01-22' }],
    ['the pending check-ins', PendingCheckInsScreen, {}],
    ['the carried balance', CarryOverScreen, {}],
  ])('shows no amount and names no earnings in %s', async (_name, component, params) => {
    await renderCoveredScreen(component, params);

    expect(screen.queryByText(/\$|commission|payout|earn/i)).not.toBeOnTheScreen();
  });

  it('leaves one button in the wallet', async () => {
    await renderCoveredScreen(WalletScreen);

    expect(screen.getByRole('button')).toHaveAccessibleName('Leave guest view');
  });

  it('shows the amounts again after that button is pressed', async () => {
    await renderCoveredScreen(WalletScreen);

    await pressControl('Leave guest view');

    expect(await screen.findByText('$4,286.50 MXN')).toBeOnTheScreen();
  });
});
