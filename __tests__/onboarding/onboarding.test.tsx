import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { createUser, getCurrentRoute } from '../support/render';
import { renderApp } from '../support/render-app';

const NEW_ACCOUNT = { name: '', partnerType: null, zone: null, kycState: 'none' } as const;

const pressContinue = () => pressControl('Continue');

async function startOnboarding(zonesStatus = 200) {
  mockApi.onGet('/zones').reply(zonesStatus, { items: ['Cancún', 'Tulum'], nextCursor: null });
  await renderApp({ me: NEW_ACCOUNT });
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Diego Mena');
}

async function openTypeStep() {
  await startOnboarding();
  await pressControl('Tulum', 'radio');
  await pressContinue();
  await screen.findByText('How do you meet travellers?');
}

async function submitDriverType() {
  await pressControl(/Driver or host/, 'radio');
  await pressContinue();
}

describe('onboarding', () => {
  it('requires a zone when there are zones', async () => {
    await startOnboarding();
    await screen.findByRole('radio', { name: 'Tulum' });
    await pressContinue();
    expect(await screen.findByText('Choose your zone.')).toBeOnTheScreen();
  });

  it('continues without a zone when the zones fail to load', async () => {
    await startOnboarding(500);
    await screen.findByText(/We couldn’t load the zones/);
    await pressContinue();
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('PartnerType'));
  });

  it('requires a partner type', async () => {
    await openTypeStep();
    await pressContinue();
    expect(screen.getByText('Choose the one that is closest to you.')).toBeOnTheScreen();
  });

  it('describes what the app does for the chosen type', async () => {
    await openTypeStep();
    await pressControl(/Creator/, 'radio');
    expect(screen.getByText(/Put your page in your bio/)).toBeOnTheScreen();
  });

  it('saves the name, zone and type together', async () => {
    await openTypeStep();
    const savedUser = createUser({ partnerType: 'driver' });
    mockApi.onPatch('/me').reply(200, savedUser);
    mockApi.onGet('/me').reply(200, savedUser);
    await submitDriverType();
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Catalog'));
    expect(getRequestBodies('patch', '/me')).toEqual([
      { name: 'Diego Mena', zone: 'Tulum', partnerType: 'driver' },
    ]);
  });

  it('keeps the choice when saving fails', async () => {
    mockApi.onPatch('/me').networkError();
    await openTypeStep();
    await submitDriverType();
    await screen.findByText('Can’t connect, try again');
    expect(screen.getByRole('radio', { name: /Driver or host/ })).toBeChecked();
  });
});
