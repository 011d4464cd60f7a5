import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createValidationError } from '../errors.ts';
import { idSchema, instantInputSchema } from './field-schemas.ts';

const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(20),
  cursor: z.string().max(500).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from `rows` that were selected with `limit + 1`. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  const sortKey = lastItem && JSON.stringify(getSortKey(lastItem));
  return { items, nextCursor: sortKey ? Buffer.from(sortKey).toString('base64url') : null };
}

/** Returns the sort key that `toPage` encoded. */
export function decodeCursor<Key>(cursor: string, sortKeySchema: z.ZodType<Key>): Key {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError({
      path: 'cursor',
      code: 'invalid',
      message: 'must be the nextCursor of an earlier page',
    });
  }
}

/** The condition for the next page of a list ordered by `(instantColumn, idColumn)` descending. */
export function matchOlderThanCursor(
  instantColumn: Column,
  idColumn: Column,
  cursor: string | undefined,
): SQL | undefined {
  if (!cursor) return undefined;
  const [instant, id] = decodeCursor(cursor, z.tuple([instantInputSchema, idSchema]));
  return sql`(${instantColumn}, ${idColumn}) < (${instant.toISOString()}, ${id})`;
}
