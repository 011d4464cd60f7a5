import { describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const api = createApiClient(server);

const BROWSER_HEADERS = { Accept: 'text/html,*/*;q=0.8', 'Accept-Language': 'en' };

describe('an unknown path', () => {
  it.each(['/', '/pay', '/with/', '/pay/token/extra'])(
    'shows a browser the 404 page for %s',
    async (path) => {
      const response = await api.get(path).set(BROWSER_HEADERS).expect(404);
      expect(response.text).toContain('We can’t find this link');
    },
  );

  it('answers an API client with JSON', async () => {
    const response = await api.get('/unknown').set('Accept', '*/*').expect(404);
    expect(response.body.code).toBe('not_found');
  });
});

describe('a page that fails', () => {
  it('offers to open the same address again', async () => {
    // The test server prints each unexpected failure.
    vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    vi.spyOn(server.dependencies.pool, 'query').mockRejectedValueOnce(new Error('Connection lost'));
    const response = await api.get('/pay/token?lang=en').expect(500);
    expect(response.text).toContain('href="">Try again</a>');
  });
});
