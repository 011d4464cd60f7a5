import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

const CONNECTION_PROBLEMS: Record<string, string> = {
  ECONNREFUSED: 'PostgreSQL is not running at that address',
  ENOENT: 'PostgreSQL has no socket in that directory',
  ENOTFOUND: 'the host name does not resolve',
  '28000': 'PostgreSQL does not accept that role; create it with `createuser --createdb`',
  '28P01': 'the password is wrong',
  '42501': 'the role lacks the CREATEDB right',
};

export function getLocalDatabaseUrl(): string {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/sacbe_dev');
  // pg falls back to $USER, which containers and services leave unset.
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', userInfo().username);
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function describeProblem(error: unknown): string {
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (message.includes('password must be')) return 'the role needs a password';
  return CONNECTION_PROBLEMS[code] ?? message;
}

/** Runs `action` on the maintenance database of the server that `databaseUrl` names. */
async function runMaintenance<Result>(
  databaseUrl: string,
  action: (client: pg.Client, databaseName: string) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    return await action(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } catch (cause) {
    throw new Error(
      `Cannot use DATABASE_URL: ${describeProblem(cause)}. See server/.env.example.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, databaseName) => {
    await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
  });
}
