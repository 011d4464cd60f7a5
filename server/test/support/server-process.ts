import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitUntil } from './wait-until.ts';

export const LOOPBACK_HOST = '127.0.0.1';

export async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs Node with `nodeArguments` and resolves when `/health` answers on `variables.PORT`. */
export async function startServerProcess(
  nodeArguments: string[],
  variables: Record<string, string> & { PORT: string },
) {
  // A file instead of a pipe, so that reading the log takes no time from the load generator.
  const logDirectory = await mkdtemp(join(tmpdir(), 'sacbe-server-log-'));
  const logPath = join(logDirectory, 'server.log');
  const logFile = await open(logPath, 'w');
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, NODE_ENV: 'production', HOST: LOOPBACK_HOST, ...variables },
    stdio: ['ignore', logFile.fd, 'inherit'],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  const url = `http://${LOOPBACK_HOST}:${variables.PORT}`;
  await waitUntil(`${url}/health answers`, async () => {
    if (child.exitCode !== null) throw new Error(`Server exited with code ${child.exitCode}`);
    const response = await fetch(`${url}/health`).catch(() => undefined);
    return response?.ok === true;
  });

  return {
    url,
    pid: Number(child.pid),
    readLog: () => readFile(logPath, 'utf8'),
    /** Resolves with the exit code. */
    async stop(): Promise<number | null> {
      child.kill('SIGTERM');
      const [exitCode] = await exit;
      await rm(logDirectory, { recursive: true, force: true });
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
