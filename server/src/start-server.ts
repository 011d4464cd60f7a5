import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { type AppOptions, createApp } from './create-app.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobRunner } from './jobs/start-job-runner.ts';
import { attachRealtimeServer } from './realtime/attach-realtime-server.ts';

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
      await Promise.all([promisify(httpServer.close.bind(httpServer))(), jobRunner.stop()]);
      await eventListener.stop();
      await pool.end();
    },
  };
}
