import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { runOnConnection } from './run-on-connection.ts';

/** The database or an open transaction. A parameter named `tx` must be a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** Several times the slowest statement, the payout run of 10,000 partners. */
const STATEMENT_TIMEOUT_MS = 60_000;

/**
 * The queries are short and read from memory or SSD. For them, starting parallel workers or the JIT
 * compiler costs more than it saves, and the default page cost, made for disks, avoids indexes.
 */
const PLANNER_OPTIONS = '-c max_parallel_workers_per_gather=0 -c jit=off -c random_page_cost=1.1';

/** TCP keep-alive detects a peer that disappeared while the connection was idle. */
export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
};

/** A query parameter of `databaseUrl`, such as `statement_timeout`, overrides the option. */
export function connectDatabase(databaseUrl: string, logger: Logger) {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    options: PLANNER_OPTIONS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Frees the locks of a server process that froze or lost its network.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // The client's own timeout, for a database that no longer answers.
    query_timeout: STATEMENT_TIMEOUT_MS + 5000,
  });
  // Without these listeners a terminated connection would crash the process.
  const logError = (error: Error) => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  const db = drizzle(pool, { casing: 'snake_case' });
  // Drizzle's pooled transaction never releases a connection whose BEGIN fails, so terminated
  // connections would exhaust the pool. It still runs the transaction; only the checkout is ours.
  (db as Database).transaction = (action, config) =>
    runOnConnection(pool, (connection) => connection.transaction(action, config));
  return { pool, db };
}
