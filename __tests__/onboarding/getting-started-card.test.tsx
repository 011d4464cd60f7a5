import { screen, waitFor } from '@testing-library/react-native';
import { type GettingStartedStep, listGettingStartedSteps } from '@domain/getting-started';
import type { KycState, PartnerType } from '@domain/partner';
import { GettingStartedCard } from '@/components/onboarding/getting-started-card';
import { queryClient } from '@/store/query-client';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen } from '../support/render';

interface CardOptions {
  partnerType?: PartnerType;
  kycState?: KycState;
  completeSteps?: GettingStartedStep[];
}

async function renderCard({
  partnerType = 'concierge',
  kycState = 'approved',
  completeSteps = ['verify_identity', 'add_clabe'],
}: CardOptions = {}) {
  const steps = listGettingStartedSteps(partnerType).map((name) => ({
    name,
    isComplete: completeSteps.includes(name),
  }));
  mockApi.onGet('/getting-started').reply(200, { isDismissed: false, steps });
  mockApi
    .onPost('/getting-started/actions')
    .reply(({ data }) => [200, { isDismissed: JSON.parse(data).action === 'dismiss', steps }]);
  await renderScreen(GettingStartedCard, {
    me: { partnerType, kycState },
    routeNames: ['PersonalPage', 'Team'],
  });
  await waitFor(() => expect(queryClient.getQueryData(['getting-started'])).toBeDefined());
}

describe('GettingStartedCard', () => {
  it.each<[PartnerType, RegExp, string]>([
    ['driver', /Show your QR card/, 'PersonalPage'],
    ['guide', /Show your QR card/, 'PersonalPage'],
    ['creator', /Share your page/, 'PersonalPage'],
    ['agency', /Create your team/, 'Team'],
    ['sales_team', /Create your team/, 'Team'],
  ])('offers a %s the step %s, which opens %s', async (partnerType, name, routeName) => {
    await renderCard({ partnerType });
    await pressControl(name);
    expect(getCurrentRoute()?.name).toBe(routeName);
  });

  it('counts the complete steps', async () => {
    await renderCard();
    expect(await screen.findByText('2 of 4')).toBeOnTheScreen();
  });

  it('suggests the CLABE while the identity is in review', async () => {
    await renderCard({ kycState: 'pending', completeSteps: [] });
    expect(await screen.findByRole('button', { name: /Add your CLABE/ })).toBeOnTheScreen();
  });

  it('records that a concierge hid commission', async () => {
    await renderCard();
    await pressControl(/Try hiding your commission/);
    await waitFor(() =>
      expect(getRequestBodies('post', '/getting-started/actions')).toEqual([
        { action: 'hide_commission' },
      ]),
    );
  });

  it('is absent while commission is hidden', async () => {
    await renderCard();
    await pressControl(/Try hiding your commission/);
    expect(screen.queryByText('Sell from your desk')).not.toBeOnTheScreen();
  });

  it('is absent after a dismissal', async () => {
    await renderCard();
    await pressControl(/Dismiss/);
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(screen.queryByText('Sell from your desk')).not.toBeOnTheScreen();
  });

  it('is absent when every step is complete', async () => {
    await renderCard({ completeSteps: listGettingStartedSteps('concierge') });
    expect(screen.queryByText('Sell from your desk')).not.toBeOnTheScreen();
  });
});
