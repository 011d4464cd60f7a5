import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { defineJob, enqueueJobs } from '../../src/jobs/define-job.ts';
import { createNotifications } from '../../src/modules/notifications/create-notifications.ts';
import { createTestPartner } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const { pool, pushSender } = server.dependencies;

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
  return (await pool.query('select * from graphile_worker.jobs')).rows;
}

it("stores a job's priority", async () => {
  const urgentJob = defineJob('urgent', ({ id }: { id: string }) => id, { priority: -1 });
  await enqueueJobs(server.db, urgentJob, [{ id: '1' }]);
  expect(await listJobs()).toMatchObject([{ task_identifier: 'urgent', priority: -1 }]);
});

describe('a runner on a slow database', () => {
  beforeAll(async () => {
    await pool.query(`
      create function delay_release() returns trigger language plpgsql as
        'begin perform pg_sleep(0.3); return null; end';
      create trigger delay_release after delete or update of last_error
        on graphile_worker._private_jobs for each row execute function delay_release()`);
  });
  afterAll(() => pool.query('drop function delay_release cascade'));

  it('deletes a completed job before it returns', async () => {
    await enqueuePush();
    await server.runJobs();
    expect(await listJobs()).toEqual([]);
  });

  it('unlocks a failed job before it returns', async () => {
    const send = vi.spyOn(pushSender, 'send').mockRejectedValueOnce(new Error('Timeout'));
    onTestFinished(() => send.mockRestore());
    await enqueuePush();
    await server.runJobs();
    expect(await listJobs()).toMatchObject([{ attempts: 1, locked_at: null }]);
  });
});

describe('a job that another process locked', () => {
  async function countPushesAfterSweep(lockAge: string): Promise<number> {
    await enqueuePush();
    await pool.query(
      `update graphile_worker._private_jobs
      set locked_by = 'other-process', locked_at = now() - $1::interval`,
      [lockAge],
    );
    await server.runScheduledTask('unlock_abandoned_jobs');
    await server.runJobs();
    return server.pushes.length;
  }

  it('runs again after 15 minutes', async () => {
    expect(await countPushesAfterSweep('16 minutes')).toBe(1);
  });

  it('stays locked before that', async () => {
    expect(await countPushesAfterSweep('14 minutes')).toBe(0);
  });
});
