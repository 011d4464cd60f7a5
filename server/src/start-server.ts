import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { type AppOptions, createApp } from './create-app.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobRunner } from './jobs/start-job-runner.ts';
import { attachRealtimeServer } from './realtime/attach-realtime-server.ts';

const DRAIN_TIMEOUT_MS = 20_000;

async function drainRequests(httpServer: Server): Promise<void> {
  // `close` waits for a keep-alive connection for as long as its client keeps using it.
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const timer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearTimeout(timer);
}

/** Starts HTTP, the WebSocket and the jobs. `stop` drains requests and jobs before it resolves. */
export async function startServer(dependencies: Dependencies, options?: AppOptions) {
  const { config, eventListener, pool } = dependencies;
  await eventListener.start();
  const jobRunner = await startJobRunner(dependencies);
  const httpServer = createServer(createApp(dependencies, options));
  const realtimeServer = attachRealtimeServer(httpServer, dependencies);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  return {
    async stop() {
      realtimeServer.close();
      await Promise.all([drainRequests(httpServer), jobRunner.stop()]);
      await eventListener.stop();
      await pool.end();
    },
  };
}
