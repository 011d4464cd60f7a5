import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { connectDatabase } from '../../src/db/connection.ts';
import { runPreparedTransaction } from '../../src/db/run-prepared-transaction.ts';
import { startJobRunner } from '../../src/jobs/start-job-runner.ts';
import {
  attachRealtimeServer,
  PING_INTERVAL_MS,
} from '../../src/realtime/attach-realtime-server.ts';
import { publishEvents } from '../../src/realtime/publish-events.ts';
import { createTestPartner } from '../support/factories.ts';
import { waitForBlockedQueries } from '../support/lock-helpers.ts';
import { readPaymentStatus } from '../support/payment-helpers.ts';
import { createPaidTestSale } from '../support/payout-factories.ts';
import { terminateConnections } from '../support/production-process.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const { config, logger, eventListener, mailer, pool } = server.dependencies;

async function loseConnections(): Promise<void> {
  await Promise.all([once(eventListener, 'reconnect'), terminateConnections(server)]);
}

describe('after every database connection is terminated', () => {
  it('closes the sockets, so that their clients refetch', async () => {
    const partner = await createTestPartner(server);
    const { socket } = await connectTestSocket(server, partner.sessionToken);
    const [[closeCode]] = await Promise.all([once(socket, 'close'), loseConnections()]);
    expect(closeCode).toBe(1012);
  });

  it('delivers events again', async () => {
    const partner = await createTestPartner(server);
    await loseConnections();
    const { events } = await connectTestSocket(server, partner.sessionToken);
    const event = { type: 'sale.updated', id: crypto.randomUUID() } as const;
    await publishEvents(server.db, [{ ...event, userId: partner.id }]);
    await expect.poll(() => events).toEqual([event]);
  });
});

describe('the job runner', () => {
  it('restarts when a lost connection interrupts the release of a job', async () => {
    const partner = await createTestPartner(server);
    await createPaidTestSale(server, partner);
    // Locking the running job's row makes the statement that releases it wait.
    const lockingClient = await pool.connect();
    const send = vi.spyOn(mailer, 'send').mockImplementationOnce(async () => {
      await lockingClient.query('begin; select from graphile_worker._private_jobs for update');
    });
    const jobRunner = await startJobRunner(server.dependencies);
    onTestFinished(async () => {
      send.mockRestore();
      await jobRunner.stop();
    });
    await waitForBlockedQueries(server);
    await pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    await expect.poll(() => server.logLines.join()).toContain('Failed to complete jobs');
    lockingClient.release(true);

    const sale = await createPaidTestSale(server, partner);
    await expect
      .poll(async () => (await readPaymentStatus(server, sale)).deliveryState)
      .toBe('sent');
  });
});

describe('the pool', () => {
  function connectPool(parameters: Record<string, string> = {}) {
    const url = new URL(config.DATABASE_URL);
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
    return connectDatabase(url.href, logger);
  }

  it.each(['statement_timeout', 'idle_in_transaction_session_timeout'])('sets %s', async (name) => {
    const { rows } = await pool.query('select current_setting($1) as setting', [name]);
    expect(rows).toEqual([{ setting: '1min' }]);
  });

  describe.each([
    ['db.transaction', ({ db }, action) => db.transaction(action)],
    ['runPreparedTransaction', ({ pool }, action) => runPreparedTransaction(pool, action)],
  ])('in %s', (_name, runTransaction) => {
    it('frees the slot of a connection that is lost before BEGIN', async () => {
      const database = connectPool();
      database.pool.once('acquire', (client) => void client.end());
      await expect(runTransaction(database, async () => undefined)).rejects.toThrow('Failed query');
      expect(database.pool.totalCount).toBe(0);
      await database.pool.end();
    });

    it('never reuses a connection whose transaction timed out', async () => {
      const database = connectPool({ query_timeout: '500' });
      const transaction = runTransaction(database, (tx) => tx.execute(sql`select pg_sleep(3)`));
      await expect(transaction).rejects.toThrow();
      expect(database.pool.totalCount).toBe(0);
      await database.pool.end();
    });
  });
});

describe('a socket', () => {
  /** Authenticates a client, runs one ping interval, and resolves when the ping was handled. */
  async function connectAndPing({ autoPong }: { autoPong: boolean }) {
    const { sessionToken: token } = await createTestPartner(server);
    const httpServer = createServer().listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const realtimeServer = attachRealtimeServer(httpServer, server.dependencies);
    onTestFinished(() => {
      realtimeServer.close();
      httpServer.close();
      vi.useRealTimers();
    });
    const { port } = httpServer.address() as AddressInfo;
    const socket = new WebSocket(`ws://127.0.0.1:${port}/realtime`, { autoPong });
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'auth', token }));
    await once(socket, 'message');
    vi.advanceTimersByTime(PING_INTERVAL_MS);
    await once(socket, 'ping');
    // Frames arrive in order, so the answer to this ping follows the server's reading of any pong.
    socket.ping();
    await once(socket, 'pong');
    return socket;
  }

  it.each([
    ['is dropped when it ignores a ping', false, 'close'],
    ['stays open when it answers a ping', true, 'ping'],
  ])('%s', async (_title, autoPong, expectedEvent) => {
    const socket = await connectAndPing({ autoPong });
    vi.advanceTimersByTime(PING_INTERVAL_MS);
    const nextEvents = ['close', 'ping'].map((name) => once(socket, name).then(() => name));
    expect(await Promise.race(nextEvents)).toBe(expectedEvent);
  });
});
