import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { UNAUTHORIZED_CLOSE_CODE } from '@domain/realtime-event';
import { queryClient } from '@/store/query-client';
import { connectRealtime, refetchIfDisconnected } from '@/store/realtime';
import { startSession } from '@/store/session';
import { FakeWebSocket } from '../support/fake-web-socket';
import { mockApi } from '../support/mock-api';
import { TEST_TOKENS } from '../support/test-services';

let disconnect;
let stopObserving;
let fetchSales;

beforeEach(async () => {
  await startSession(TEST_TOKENS);
  jest.useFakeTimers();
  fetchSales = jest.fn(async () => []);
  const options = { queryKey: ['sales'], queryFn: fetchSales, initialData: [], gcTime: Infinity };
  stopObserving = new QueryObserver(queryClient, options).subscribe(() => undefined);
  disconnect = connectRealtime('https://api.sacbe.test');
});

afterEach(() => {
  disconnect();
  stopObserving();
  jest.useRealTimers();
});

async function receiveMessage(message) {
  FakeWebSocket.getLatest().receive(message);
  await jest.advanceTimersByTimeAsync(1);
}

/** Drops the socket and returns the milliseconds until the next one is created. */
function measureReconnectDelay(): number {
  const droppedSocket = FakeWebSocket.getLatest();
  const startMs = Date.now();
  droppedSocket.drop();
  while (FakeWebSocket.getLatest() === droppedSocket && jest.getTimerCount() > 0) {
    jest.advanceTimersToNextTimer();
  }
  return Date.now() - startMs;
}

describe('the realtime socket', () => {
  it('authenticates with its first message', () => {
    FakeWebSocket.getLatest().onopen();
    expect(FakeWebSocket.getLatest().sentMessages).toEqual([
      { type: 'auth', token: TEST_TOKENS.sessionToken },
    ]);
  });

  it('refetches the sales on sale.updated', async () => {
    await receiveMessage({ type: 'sale.updated', id: 'sale-1' });
    expect(fetchSales).toHaveBeenCalledTimes(1);
  });

  it('refetches what it may have missed once it is ready', async () => {
    await receiveMessage({ type: 'ready' });
    expect(fetchSales).toHaveBeenCalledTimes(1);
  });

  it('doubles the delay after each failed connection, up to a maximum', () => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
    const delaysMs = Array.from({ length: 7 }, measureReconnectDelay);
    randomSpy.mockRestore();
    expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
  });

  it('refreshes the session when the server rejects its token', async () => {
    mockApi
      .onPost('/auth/refresh')
      .reply(200, { sessionToken: 'new-session-token', refreshToken: 'new-refresh-token' });
    FakeWebSocket.getLatest().drop(UNAUTHORIZED_CLOSE_CODE);
    await jest.advanceTimersByTimeAsync(1000);
    FakeWebSocket.getLatest().onopen();
    expect(FakeWebSocket.getLatest().sentMessages).toEqual([
      { type: 'auth', token: 'new-session-token' },
    ]);
  });

  it('reconnects at once when the network returns', () => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('leaves refreshing to screen focus while it is down', () => {
    refetchIfDisconnected();
    expect(fetchSales).toHaveBeenCalledTimes(1);
  });
});
