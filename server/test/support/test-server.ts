import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runOnce } from 'graphile-worker';
import { dropDatabase } from '../../dev/local-database.ts';
import { MovableClock } from '../../dev/movable-clock.ts';
import { readConfig } from '../../src/config.ts';
import { type AppOptions, createApp } from '../../src/create-app.ts';
import { migrateDatabase } from '../../src/db/migrate-database.ts';
import { createDependencies, type Dependencies } from '../../src/dependencies.ts';
import { createRunnerOptions } from '../../src/jobs/start-job-runner.ts';
import { tasks } from '../../src/jobs/tasks.ts';
import { createLogger } from '../../src/logger.ts';
import { attachRealtimeServer } from '../../src/realtime/attach-realtime-server.ts';
import { startExternalServices } from './external-services.ts';
import { LOOPBACK_HOST } from './server-process.ts';
import { createTestDatabase, deleteAllRows } from './test-database.ts';

/** Monday 11 January 2027, 09:41 in Cancún. */
const TEST_START_TIME = new Date('2027-01-11T14:41:00Z');

/** The real app on its own database, with a movable clock. Jobs run only when a test asks. */
export async function startTestServer(options: AppOptions & { databaseUrl?: string } = {}) {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase());
  await migrateDatabase(databaseUrl);
  const httpServer = createServer();
  await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const clock = new MovableClock(TEST_START_TIME);
  const { url, inbox, gateway, variables } = await startExternalServices(databaseUrl, port, clock);

  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).msg === 'Request failed') console.error(line);
    },
  });
  const pushes: { userId: string; title: string; body: string }[] = [];
  const dependencies: Dependencies = {
    ...createDependencies(readConfig(variables), logger),
    clock,
    pushSender: {
      async send(userId, title, body) {
        pushes.push({ userId, title, body });
      },
    },
  };
  const { db, pool, eventListener } = dependencies;
  await eventListener.start();
  httpServer.on('request', createApp(dependencies, options));
  const realtimeServer = attachRealtimeServer(httpServer, dependencies);

  return {
    url,
    variables,
    dependencies,
    db,
    clock,
    inbox,
    gateway,
    pushes,
    logLines,
    /** Runs every queued job once, including those that wait for a retry. */
    async runJobs() {
      await pool.query('update graphile_worker._private_jobs set run_at = now()');
      await runOnce(createRunnerOptions(dependencies));
      await gateway.callbacks.waitUntilIdle();
    },
    async runScheduledTask(name: string) {
      const task = tasks.find((candidate) => candidate.name === name);
      if (!task) throw new Error(`Unknown task name ${name}`);
      await task.run(dependencies, {});
    },
    async reset() {
      await gateway.reset();
      await deleteAllRows(pool);
      clock.setTime(TEST_START_TIME);
      inbox.reset();
      pushes.length = 0;
      logLines.length = 0;
      // Empties this process's caches and closes the previous test's sockets.
      eventListener.emit('reconnect');
    },
    async stop() {
      await gateway.stop();
      realtimeServer.close();
      httpServer.close();
      httpServer.closeAllConnections();
      await Promise.all([inbox.stop(), eventListener.stop(), pool.end()]);
      await dropDatabase(databaseUrl);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
