import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { DisplayNameScreen } from '@/app/personal-page/display-name-screen';
import { PersonalPageScreen } from '@/app/personal-page/personal-page-screen';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen, setOnline } from '../support/render';
import { mockPersonalPage, PAGE } from './fixtures';

const findQrCode = () => screen.findByRole('img', { name: 'QR code of your page' });
const getRecordedActions = () => getRequestBodies('post', '/getting-started/actions');

async function renderCard() {
  mockPersonalPage();
  const result = await renderScreen(PersonalPageScreen);
  await findQrCode();
  return result;
}

describe('the QR card', () => {
  it('invites a traveller in both languages', async () => {
    await renderCard();
    expect(screen.getAllByText(/^(Scan to pick|Escanea y elige)/)).toHaveLength(2);
  });

  it('stays on screen offline', async () => {
    await renderCard();
    setOnline(false);
    expect(await findQrCode()).toBeOnTheScreen();
  });

  it('completes its getting-started step once it is shown', async () => {
    await renderCard();
    await waitFor(() => expect(getRecordedActions()).toEqual([{ action: 'show_qr_card' }]));
  });
});

describe('the actions', () => {
  it('shares the link', async () => {
    const { services } = await renderCard();
    await pressControl('Share my page');
    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(PAGE.url));
  });

  it('copies the bare link', async () => {
    await renderCard();
    await pressControl('Copy link');
    await screen.findByText('Link copied');
    expect(setStringAsync).toHaveBeenCalledWith(PAGE.url);
  });

  it.each(['Share my page', 'Copy link'])('completes the sharing step with %s', async (name) => {
    await renderCard();
    await pressControl(name);
    await waitFor(() => expect(getRecordedActions()).toContainEqual({ action: 'share_page' }));
  });

  it.each([
    ['Open my page', PAGE.url],
    ['Print my QR card', PAGE.cardUrl],
  ])("%s opens the browser in the app's language", async (name, url) => {
    await renderCard();
    await pressControl(name);
    expect(openBrowserAsync).toHaveBeenCalledWith(`${url}?lang=en`);
  });

  it('opens no browser offline', async () => {
    await renderCard();
    setOnline(false);
    await pressControl('Print my QR card');
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });
});

describe('turning the page off and on', () => {
  it('turns it off after a confirmation', async () => {
    await renderCard();
    await pressControl('Turn off my page');
    await pressControl('Turn off');
    expect(await screen.findByText('Your page is off')).toBeOnTheScreen();
  });

  it('shows the card once it is on again', async () => {
    mockPersonalPage({ isEnabled: false });
    await renderScreen(PersonalPageScreen);
    await pressControl('Turn on my page');
    expect(await findQrCode()).toBeOnTheScreen();
  });
});

describe('without a page', () => {
  it('leads an unverified partner to verification', async () => {
    await renderScreen(PersonalPageScreen, { me: { kycState: 'none' }, routeNames: ['Identity'] });
    await pressControl('Verify my identity');
    expect(getCurrentRoute()?.name).toBe('Identity');
  });

  it('tells a suspended partner why it is not visible', async () => {
    await renderScreen(PersonalPageScreen, { me: { isSuspended: true } });
    expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
  });

  it('loads it on a retry after a failure', async () => {
    mockApi.onGet('/personal-page').replyOnce(500, { code: 'internal_error' });
    await renderScreen(PersonalPageScreen);
    mockPersonalPage();
    await pressControl('Try again');
    expect(await findQrCode()).toBeOnTheScreen();
  });
});

describe('the display name', () => {
  async function saveName(displayName: string) {
    await renderScreen(DisplayNameScreen, { params: { displayName: 'Valeria' } });
    fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
    await pressControl('Save');
  }

  it('is saved', async () => {
    mockPersonalPage();
    await saveName('Vale Mar');
    await screen.findByText('Name saved');
    expect(getRequestBodies('patch', '/personal-page')).toEqual([{ displayName: 'Vale Mar' }]);
  });

  it('is not sent when blank', async () => {
    await saveName(' ');
    await screen.findByText('Fill in this field.');
    expect(mockApi.history.patch).toHaveLength(0);
  });

  it('stays in the field after a failure', async () => {
    mockApi.onPatch('/personal-page').reply(500, { code: 'internal_error' });
    await saveName('Vale Mar');
    await screen.findByTestId('toast');
    expect(screen.getByDisplayValue('Vale Mar')).toBeOnTheScreen();
  });
});
