import { Agent, get } from 'node:http';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import type { ServerProcess } from '../support/server-process.ts';
import { waitUntil } from '../support/wait-until.ts';
import { enqueueJobs } from '../../src/jobs/define-job.ts';
import { syncPaymentJob } from '../../src/modules/sales/jobs.ts';
import { lockSale } from '../../src/modules/sales/lock-sale.ts';
import { createApiClient } from '../support/factories.ts';
import { waitForBlockedQueries } from '../support/lock-helpers.ts';
import { createOpenedSale, readPaymentStatus } from '../support/payment-helpers.ts';
import { startProductionProcess } from '../support/production-process.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let serverProcess: ServerProcess;

beforeEach(async () => {
  server.clock.setTime(new Date());
  serverProcess = await startProductionProcess(server);
  return () => serverProcess.stop();
});

/** Sends SIGTERM while the work that `startWork` began waits for the sale's lock. */
async function terminateDuring<Result>(saleId: string, startWork: () => PromiseLike<Result>) {
  const [work, exit] = await server.db.transaction(async (tx) => {
    await lockSale(tx, saleId);
    const startedWork = Promise.resolve(startWork());
    await waitForBlockedQueries(server);
    const startedExit = serverProcess.stop();
    await waitUntil('the port is closed', () =>
      fetch(`${serverProcess.url}/health`).then(
        () => false,
        () => true,
      ),
    );
    return [startedWork, startedExit] as const;
  });
  return { result: await work, exit };
}

describe('SIGTERM', { timeout: 60_000 }, () => {
  it('finishes a request in progress, then exits with status 0', async () => {
    const { partner, sale } = await createOpenedSale(server);
    const api = createApiClient(serverProcess, partner.sessionToken);
    const { result, exit } = await terminateDuring(sale.id, () =>
      api.post(`/sales/${sale.id}/cancel`),
    );
    expect([result.body.state, await exit]).toEqual(['cancelled', 0]);
  });

  it('finishes and releases a job in progress', async () => {
    const { sale, intentId } = await createOpenedSale(server);
    server.gateway.callbacks.mode = 'drop';
    await server.gateway.captureIntent(intentId);
    const { exit } = await terminateDuring(sale.id, () =>
      enqueueJobs(server.db, syncPaymentJob, [{ saleId: sale.id }]),
    );
    await exit;
    const lockedJobs = await server.dependencies.pool.query(
      'select task_identifier from graphile_worker.jobs where locked_at is not null',
    );
    expect((await readPaymentStatus(server, sale)).state).toBe('paid');
    expect(lockedJobs.rows).toEqual([]);
  });

  it('tells a busy keep-alive connection to close', async () => {
    const { sale } = await createOpenedSale(server);
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => agent.destroy());
    const readConnectionHeader = (path: string) =>
      new Promise((resolve, reject) => {
        get(`${serverProcess.url}${path}`, { agent }, (response) =>
          resolve(response.resume().headers.connection),
        ).on('error', reject);
      });
    const returnPath = `${new URL(sale.paymentLinkUrl).pathname}/return`;
    await terminateDuring(sale.id, () => readConnectionHeader(returnPath));
    expect(await readConnectionHeader('/health')).toBe('close');
  });
});
