import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { hideCommission } from '../support/hide-commission';
import { mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { renderApp } from '../support/render-app';

// The tab navigator ends a transition on a timer, whose update must run inside `act`.
jest.useFakeTimers();

const NO_BLOCKERS = { openSaleCount: 0, owedMxn: 0, teamMemberCount: 0 };

const findWelcomeButton = () => screen.findByRole('button', { name: 'Continue with email' });

async function openDeletionScreen(blockers = NO_BLOCKERS) {
  mockApi.onGet('/me/deletion-blockers').reply(200, blockers);
  await renderApp();
  await screen.findByRole('tab', { name: 'Profile' });
  await act(async () => navigationRef.navigate('DeleteAccount'));
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

describe('signing out', () => {
  it('returns to the welcome screen after a confirmation', async () => {
    mockApi.onPost('/auth/sign-out').reply(204);
    await renderApp();
    await pressControl('Profile', 'tab');
    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!),
    );
    expect(await findWelcomeButton()).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('returns to the welcome screen', async () => {
    mockApi.onDelete('/me').reply(204);
    await openDeletionScreen();
    await confirmDeletion();
    expect(await findWelcomeButton()).toBeOnTheScreen();
  });

  it('asks for a code when the server requires one, then continues', async () => {
    mockApi.onDelete('/me').replyOnce(403, { code: 'reauthentication_required' });
    mockApi.onDelete('/me').reply(204);
    mockApi.onPost(/reauthentication/).reply(204);
    await openDeletionScreen();
    await confirmDeletion();
    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '482913');
    expect(await findWelcomeButton()).toBeOnTheScreen();
  });

  it('is disabled while the partner is owed money', async () => {
    await openDeletionScreen({ ...NO_BLOCKERS, owedMxn: 42_750 });
    await screen.findByText('We owe you $427.50');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('does not name the amount owed while commission is hidden', async () => {
    hideCommission();
    await openDeletionScreen({ ...NO_BLOCKERS, owedMxn: 42_750 });
    await screen.findByText('You have a payout coming');
    expect(screen.queryByText(/427/)).not.toBeOnTheScreen();
  });

  it("shows the server's refusal", async () => {
    mockApi.onDelete('/me').reply(409, { code: 'account_has_open_sales' });
    await openDeletionScreen();
    await confirmDeletion();
    expect(await screen.findByText(/You still have sales awaiting/)).toBeOnTheScreen();
  });
});
