import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { PartnerType } from '@domain/partner';
import { EditProfileScreen } from '@/app/profile/edit-profile-screen';
import { HelpScreen } from '@/app/profile/help-screen';
import { ProfileScreen } from '@/app/profile/profile-screen';
import { queryClient } from '@/store/query-client';
import { createPage, getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { createUser, getCurrentRoute, renderScreen } from '../support/render';

const PAYOUT_PROFILE = {
  clabe: '012691001234567715',
  bankName: 'BBVA',
  wantsCfdi: false,
  missingCfdiFields: ['rfc'],
};

describe('ProfileScreen', () => {
  it('shows only the bank and the last digits of the CLABE', async () => {
    mockApi.onGet('/payout-profile').reply(200, PAYOUT_PROFILE);
    await renderScreen(ProfileScreen);
    expect(await screen.findByText(/^BBVA ····\s7715$/)).toBeOnTheScreen();
  });

  it('warns a partner who wants a CFDI and has no RFC (acceptance check 9)', async () => {
    mockApi.onGet('/payout-profile').reply(200, { ...PAYOUT_PROFILE, wantsCfdi: true });
    await renderScreen(ProfileScreen, { routeNames: ['TaxData'] });
    await pressControl(/RFC.*CFDI/);
    expect(getCurrentRoute()?.name).toBe('TaxData');
  });

  it('leads an unverified partner to verification', async () => {
    await renderScreen(ProfileScreen, { me: { kycState: 'none' }, routeNames: ['Identity'] });
    await pressControl(/Verify your identity to start selling/);
    expect(getCurrentRoute()?.name).toBe('Identity');
  });

  it('counts the open team invitations', async () => {
    mockApi
      .onGet('/team/invitations')
      .reply(200, createPage([{ state: 'invited' }, { state: 'revoked' }]));
    await renderScreen(ProfileScreen);
    expect(await screen.findByText('1 invitation')).toBeOnTheScreen();
  });

  it('switches the language', async () => {
    await renderScreen(ProfileScreen);
    await pressControl(/Language/);
    await pressControl('Español', 'radio');
    expect(await screen.findByText('Preferencias')).toBeOnTheScreen();
  });
});

describe('EditProfileScreen', () => {
  beforeEach(() => {
    mockApi.onGet('/zones').reply(200, createPage(['Cancún', 'Tulum']));
  });

  it('saves a new type and zone, then leaves', async () => {
    mockApi.onPatch('/me').reply(200, createUser({ partnerType: 'guide', zone: 'Tulum' }));
    await renderScreen(EditProfileScreen);
    await pressControl('Tulum', 'radio');
    await pressControl(/What you do/);
    await pressControl(/Guide/, 'radio');
    await pressControl('Save');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
    expect(getRequestBodies('patch', '/me')).toEqual([
      { name: 'Valeria Ríos', partnerType: 'guide', zone: 'Tulum' },
    ]);
  });

  it('shows a refusal of the name under its field', async () => {
    const fieldErrors = [{ path: 'name', code: 'required', message: '' }];
    mockApi.onPatch('/me').reply(422, { code: 'validation_failed', fieldErrors });
    await renderScreen(EditProfileScreen);
    await pressControl('Save');
    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await renderScreen(EditProfileScreen);
    fireEvent.changeText(screen.getByLabelText('Your name'), '  ');
    await pressControl('Save');
    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  it('keeps a zone that no longer has products', async () => {
    await renderScreen(EditProfileScreen, { me: { zone: 'Bacalar' } });
    expect(await screen.findByRole('radio', { name: 'Bacalar' })).toBeChecked();
  });
});

describe('HelpScreen', () => {
  it.each<[PartnerType, string]>([
    ['concierge', 'A day at your desk'],
    ['driver', 'A day on the road'],
    ['guide', 'A day on tour'],
    ['creator', 'A day with your followers'],
    ['agency', 'A day at your agency'],
    ['sales_team', 'A day with your team'],
  ])('explains selling to a %s as "%s"', async (partnerType, name) => {
    await renderScreen(HelpScreen, { me: { partnerType } });
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('expands an answer', async () => {
    await renderScreen(HelpScreen);
    await pressControl('Why is my payout on hold?');
    expect(screen.getByText(/Your CLABE is missing/)).toBeOnTheScreen();
  });

  it('opens a chat with support', async () => {
    await renderScreen(HelpScreen);
    await waitFor(() => expect(queryClient.getQueryData(['support'])).toBeDefined());
    await pressControl('Contact support');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('wa.me/529985550100'));
  });

  it("opens the privacy notice in the app's language", async () => {
    await renderScreen(HelpScreen);
    await pressControl('Privacy notice');
    expect(openBrowserAsync).toHaveBeenCalledWith('https://api.sacbe.test/privacy?lang=en');
  });
});
