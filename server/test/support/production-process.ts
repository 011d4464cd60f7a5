import pg from 'pg';
import { findFreePort, startServerProcess } from './server-process.ts';
import type { TestServer } from './test-server.ts';

/** Node's arguments for running a TypeScript entry point without a build. */
export const buildSourceArguments = (entryPath: string) => ['--import', 'tsx', entryPath];

/**
 * Runs the production entry on the database, gateway and inbox of `server`. It uses the system's
 * clock, not `server.clock`.
 */
export async function startProductionProcess(
  server: TestServer,
  { nodeArguments = buildSourceArguments('src/main.ts'), port = 0 } = {},
) {
  const PORT = String(port || (await findFreePort()));
  return startServerProcess(nodeArguments, { ...server.variables, PORT });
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
