import { and, type Column, type SQL, sql } from 'drizzle-orm';
import pg from 'pg';
import { splitSearchTerms } from '../domain/text.ts';
import type { Database } from './connection.ts';

/** For a query that always yields a row, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

export function countWhere(...conditions: (SQL | undefined)[]) {
  return sql`count(*) filter (where ${and(...conditions)})`.mapWith(Number);
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName;
}

/** Serializes transactions that pass the same `lockKey`, until `tx` ends. */
export async function acquireLock(tx: Database, lockKey: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`);
}

/** Matches rows whose `searchText`, built with `normalizeSearchText`, has every term of `query`. */
export function matchSearchTerms(searchText: Column | SQL, query = ''): SQL | undefined {
  const toPattern = (term: string) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;
  return and(...splitSearchTerms(query).map((term) => sql`${searchText} like ${toPattern(term)}`));
}

/** Memoizes `create` per key, for example a prepared statement per database. */
export function memoizeByKey<Key extends object, Value>(create: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}
