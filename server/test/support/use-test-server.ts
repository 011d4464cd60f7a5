import { afterAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer } from './test-server.ts';

/** Starts one server for the test file and empties it before each test. */
export async function useTestServer(): Promise<TestServer> {
  const server = await startTestServer();
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
