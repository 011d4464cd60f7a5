import { waitUntil } from './wait-until.ts';
import type { Database } from '../../src/db/connection.ts';
import type { TestServer } from './test-server.ts';

export function waitForBlockedQueries(server: TestServer, expectedCount = 1): Promise<void> {
  return waitUntil(`${expectedCount} queries wait for a lock`, async () => {
    const { rows } = await server.dependencies.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length >= expectedCount;
  });
}

/**
 * Forces the order of a race: `takeLocks` runs in a transaction that commits only when each of
 * `contenders`, started in order, waits for a lock. Returns their results.
 */
export async function runContended<Result>(
  server: TestServer,
  takeLocks: (tx: Database) => Promise<unknown>,
  contenders: (() => PromiseLike<Result>)[],
): Promise<Result[]> {
  const results: Promise<Result>[] = [];
  await server.db.transaction(async (tx) => {
    await takeLocks(tx);
    for (const startContender of contenders) {
      results.push(Promise.resolve(startContender()));
      await waitForBlockedQueries(server, results.length);
    }
  });
  return Promise.all(results);
}
