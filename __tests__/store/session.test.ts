import { onlineManager } from '@tanstack/react-query';
import { api } from '@/store/api/client';
import { getSessionToken, restoreSession, startSession } from '@/store/session';
import { mockApi } from '../support/mock-api';
import { createTestServices, TEST_TOKENS } from '../support/test-services';

const NEW_TOKENS = { sessionToken: 'new-session-token', refreshToken: 'new-refresh-token' };

async function signInWithExpiredToken() {
  const { tokenStorage } = createTestServices();
  await restoreSession(tokenStorage);
  await startSession(TEST_TOKENS);
  mockApi
    .onGet('/me')
    .reply(({ headers }) =>
      headers.Authorization === `Bearer ${NEW_TOKENS.sessionToken}`
        ? [200, { id: 'user-1' }]
        : [401, { code: 'unauthorized' }],
    );
  return tokenStorage;
}

describe('the session', () => {
  it('refreshes once and retries four requests that get 401 together', async () => {
    await signInWithExpiredToken();
    mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);
    await Promise.all([1, 2, 3, 4].map(() => api.get('/me')));
    expect([mockApi.history.post.length, mockApi.history.get.length]).toEqual([1, 8]);
  });

  it('stores the refreshed tokens', async () => {
    const tokenStorage = await signInWithExpiredToken();
    mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);
    await api.get('/me');
    expect(await tokenStorage.read()).toEqual(NEW_TOKENS);
  });

  it('signs out when the refresh is rejected', async () => {
    const tokenStorage = await signInWithExpiredToken();
    mockApi.onPost('/auth/refresh').reply(401, { code: 'unauthorized' });
    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(await tokenStorage.read()).toBeNull();
  });

  it('stays signed in when the refresh meets a network error', async () => {
    await signInWithExpiredToken();
    mockApi.onPost('/auth/refresh').networkError();
    await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });
    expect(getSessionToken()).toBe(TEST_TOKENS.sessionToken);
  });

  it('discards tokens that survived a reinstall', async () => {
    await restoreSession(createTestServices(TEST_TOKENS).tokenStorage);
    expect(getSessionToken()).toBeUndefined();
  });

  it('blocks a write while offline', async () => {
    await signInWithExpiredToken();
    onlineManager.setOnline(false);
    await expect(api.patch('/me', { body: { name: 'Valeria' } })).rejects.toMatchObject({
      code: 'offline',
    });
  });
});
