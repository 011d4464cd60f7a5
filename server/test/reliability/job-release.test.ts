import { beforeAll, expect, it, vi } from 'vitest';
import { createNotifications } from '../../src/modules/notifications/create-notifications.ts';
import { createTestPartner } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const { pool } = server.dependencies;

// Delays the statements that release a job, as a loaded database does.
beforeAll(async () => {
  await pool.query(`
    create function delay_release() returns trigger language plpgsql as
      'begin perform pg_sleep(0.3); return null; end';
    create trigger delay_failure after update of last_error on graphile_worker._private_jobs
      for each row execute function delay_release();
    create trigger delay_completion after delete on graphile_worker._private_jobs
      for each row execute function delay_release()`);
});

async function enqueuePush() {
  const partner = await createTestPartner(server);
  const text = { title: 'Payout sent', body: 'Today' };
  await createNotifications(server.db, [
    {
      userId: partner.id,
      kind: 'payout',
      target: 'wallet',
      text: { es: text, en: text },
      createdAt: server.clock.getTime(),
    },
  ]);
}

async function listJobs() {
  return (await pool.query('select attempts, locked_at from graphile_worker.jobs')).rows;
}

it('deletes a completed job before the runner returns', async () => {
  await enqueuePush();
  await server.runJobs();
  expect(await listJobs()).toEqual([]);
});

it('unlocks a failed job before the runner returns', async () => {
  vi.spyOn(server.dependencies.pushSender, 'send').mockRejectedValueOnce(new Error('Timeout'));
  await enqueuePush();
  await server.runJobs();
  expect(await listJobs()).toEqual([{ attempts: 1, locked_at: null }]);
});
