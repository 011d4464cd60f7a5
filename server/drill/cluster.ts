import { setTimeout } from 'node:timers/promises';
import type { ServerProcess } from '../test/support/server-process.ts';
import { CallbackSender } from '../dev/fake-gateway/callback-sender.ts';
import { startProductionProcess } from '../test/support/production-process.ts';
import type { TestServer } from '../test/support/test-server.ts';

const MAX_ATTEMPT_COUNT = 120;
const RETRY_DELAY_MS = 500;
/** The app's own timeout. */
const REQUEST_TIMEOUT_MS = 15_000;

interface PostOptions {
  token?: string;
  body?: object;
  headers?: Record<string, string>;
}

/** Two production processes on the database of `server`, used in turn as a load balancer would. */
export async function startCluster(server: TestServer, nodeArguments: string[]) {
  const processes: ServerProcess[] = [];
  try {
    while (processes.length < 2) {
      processes.push(await startProductionProcess(server, { nodeArguments }));
    }
  } catch (error) {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    throw error;
  }
  const urls = processes.map(({ url }) => url);
  const secret = server.dependencies.config.PAYMENT_GATEWAY_SECRET;
  const senders = urls.map((url) => new CallbackSender(`${url}/webhooks/payment`, secret));
  const counts = { requestCount: 0, retryCount: 0, callbackCount: 0 };

  async function postOnce(path: string, { token, body = {}, headers }: PostOptions) {
    const response = await fetch(`${urls[counts.requestCount++ % urls.length]}${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}`, ...headers },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { status: response.status, text: await response.text() };
  }

  return {
    urls,
    counts,
    /** Repeats the request after a network error or a 5xx. A 409 is a normal result of a race. */
    async post(path: string, options: PostOptions = {}): Promise<string> {
      for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
        const response = await postOnce(path, options).catch(() => undefined);
        if (response && (response.status < 300 || response.status === 409)) return response.text;
        if (response && response.status < 500) {
          throw new Error(`POST ${path} responded ${response.status}: ${response.text}`);
        }
        counts.retryCount++;
        await setTimeout(RETRY_DELAY_MS);
      }
      throw new Error(`POST ${path} failed ${MAX_ATTEMPT_COUNT} times`);
    },
    async sendCallback(intentId: string): Promise<void> {
      await senders[counts.callbackCount++ % senders.length]?.send(intentId);
    },
    /** Sends SIGKILL and starts a replacement on the same port. Throws if it had already crashed. */
    async killProcess(index: number): Promise<void> {
      const killedProcess = processes[index];
      if (!killedProcess) throw new Error(`No process has index ${index}`);
      process.kill(killedProcess.pid, 'SIGKILL');
      await killedProcess.stop();
      const port = Number(new URL(killedProcess.url).port);
      processes[index] = await startProductionProcess(server, { nodeArguments, port });
    },
    async stop(): Promise<void> {
      await Promise.all(senders.map((sender) => sender.reset()));
      await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
