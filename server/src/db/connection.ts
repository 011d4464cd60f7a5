import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The database or an open transaction. A parameter named `tx` must be a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const CONNECTION_TIMEOUT_MS = 10_000;

export function connectDatabase(databaseUrl: string, logger: Logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners a terminated connection would crash the process.
  const logError = (error: Error) => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return { pool, db: drizzle(pool, { casing: 'snake_case' }) };
}
