import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute } from '../support/render';
import { renderApp } from '../support/render-app';
import { TEST_TOKENS } from '../support/test-services';

type AppOptions = Parameters<typeof renderApp>[0];

async function submitEmail(email: string, options?: AppOptions) {
  const app = await renderApp({ isSignedIn: false, ...options });
  await pressControl('Continue with email');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressControl('Send code');
  return app;
}

async function submitCode(code: string, options?: AppOptions) {
  mockApi.onPost('/auth/request-code').reply(204);
  const app = await submitEmail('valeria@example.com', options);
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
  return app;
}

describe('signing in', () => {
  it('shows the error under a malformed address', async () => {
    await submitEmail('valeria@');
    expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
  });

  it('says so when the server is unreachable', async () => {
    mockApi.onPost('/auth/request-code').networkError();
    await submitEmail('valeria@example.com');
    expect(await screen.findByText('Can’t connect, try again')).toBeOnTheScreen();
  });

  it('submits the code from a pasted mail subject', async () => {
    mockApi.onPost('/auth/verify').reply(200, TEST_TOKENS);
    await submitCode('482 913 is your Sacbé code');
    await screen.findByRole('tab', { name: 'Catalog' });
    expect(getRequestBodies('post', '/auth/verify')).toEqual([
      { email: 'valeria@example.com', code: '482913' },
    ]);
  });

  it('stores the tokens', async () => {
    mockApi.onPost('/auth/verify').reply(200, TEST_TOKENS);
    const { services } = await submitCode('482913');
    await screen.findByRole('tab', { name: 'Catalog' });
    expect(await services.tokenStorage.read()).toEqual(TEST_TOKENS);
  });

  it('explains a wrong code', async () => {
    const fieldErrors = [{ path: 'code', code: 'code_incorrect', message: '' }];
    mockApi.onPost('/auth/verify').reply(422, { code: 'validation_failed', fieldErrors });
    await submitCode('111111');
    expect(await screen.findByText('That code isn’t right. Check it.')).toBeOnTheScreen();
  });

  it('keeps the code for a retry after a lost connection', async () => {
    mockApi.onPost('/auth/verify').networkErrorOnce();
    mockApi.onPost('/auth/verify').reply(200, TEST_TOKENS);
    await submitCode('482913');
    await pressControl('Try again');
    expect(await screen.findByRole('tab', { name: 'Catalog' })).toBeOnTheScreen();
  });

  it('disables resending during the countdown', async () => {
    await submitCode('');
    expect(screen.getByRole('button', { name: /Send another code in \d+ s/ })).toBeDisabled();
  });

  it('lands an unverified partner on verification', async () => {
    mockApi.onPost('/auth/verify').reply(200, TEST_TOKENS);
    await submitCode('482913', { me: { kycState: 'none' } });
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Identity'));
  });
});
