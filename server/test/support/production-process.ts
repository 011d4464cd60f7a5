import pg from 'pg';
import { findFreePort, startServerProcess } from '../../bench/server-process.ts';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';
import type { TestServer } from './test-server.ts';

/** Node's arguments for running a TypeScript entry point without a build. */
export const buildSourceArguments = (entryPath: string) => ['--import', 'tsx', entryPath];

/** The variables of a process that shares the database, gateway and inbox of `server`. */
export function buildProcessVariables(server: TestServer, port: number) {
  const { DATABASE_URL, SMTP_URL, PAYMENT_GATEWAY_URL, PUBLIC_URL } = server.dependencies.config;
  const addresses = { DATABASE_URL, SMTP_URL, PAYMENT_GATEWAY_URL, PUBLIC_URL };
  return { ...LOCAL_ENVIRONMENT, ...addresses, PORT: String(port) };
}

/** Runs the production entry beside `server`. It uses the system's clock, not `server.clock`. */
export async function startProductionProcess(
  server: TestServer,
  { nodeArguments = buildSourceArguments('src/main.ts'), port = 0 } = {},
) {
  const variables = buildProcessVariables(server, port || (await findFreePort()));
  return startServerProcess(nodeArguments, variables);
}

/** Terminates every connection to the database of `server`, and none to another database. */
export async function terminateConnections(server: TestServer): Promise<void> {
  const client = new pg.Client(server.dependencies.config.DATABASE_URL);
  await client.connect();
  await client.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and pid <> pg_backend_pid()`);
  await client.end();
}
