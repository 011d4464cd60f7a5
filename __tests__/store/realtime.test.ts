import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { queryClient } from '@/store/query-client';
import { connectRealtime, refetchIfDisconnected } from '@/store/realtime';
import { startSession } from '@/store/session';
import { FakeWebSocket } from '../support/fake-web-socket';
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

  it('waits longer after each failed connection', () => {
    for (const delayMs of [1000, 2000, 4000]) {
      FakeWebSocket.getLatest().drop();
      jest.advanceTimersByTime(delayMs);
    }
    FakeWebSocket.getLatest().drop();
    jest.advanceTimersByTime(3999);
    expect(FakeWebSocket.instances).toHaveLength(4);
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
