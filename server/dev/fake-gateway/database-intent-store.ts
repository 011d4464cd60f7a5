import type pg from 'pg';
import type { FakeIntent, IntentStore } from './fake-intent.ts';

/** Uses a schema of its own in the dev database, so intents last exactly as long as their sales. */
export function createDatabaseIntentStore(pool: pg.Pool): IntentStore {
  return {
    async load() {
      await pool.query(`
        create schema if not exists fake_gateway;
        create table if not exists fake_gateway.intents (id text primary key, intent jsonb not null)`);
      const { rows } = await pool.query<{ intent: FakeIntent }>(
        'select intent from fake_gateway.intents',
      );
      return rows.map((row) => row.intent);
    },
    async save(intent) {
      await pool.query(
        'insert into fake_gateway.intents values ($1, $2) on conflict (id) do update set intent = $2',
        [intent.id, intent],
      );
    },
  };
}
