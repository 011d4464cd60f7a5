import { screen } from '@testing-library/react-native';
import { ReauthenticationSheet } from '@/components/auth/reauthentication-sheet';
import { mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { renderScreen } from '../support/render';

const REQUEST_URL = '/auth/reauthentication/request-code';

function OpenSheet() {
  return <ReauthenticationSheet isOpen onClose={jest.fn()} onVerified={jest.fn()} />;
}

it('sends another code at once after the first request failed', async () => {
  mockApi.onPost(REQUEST_URL).networkErrorOnce();
  mockApi.onPost(REQUEST_URL).reply(204);
  await renderScreen(OpenSheet);
  await screen.findByText('Can’t connect, try again');
  await pressControl(/^Send another code$/);
  expect(await screen.findByText('We sent you another code')).toBeOnTheScreen();
});
