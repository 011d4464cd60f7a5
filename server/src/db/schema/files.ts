import { pgTable, text } from 'drizzle-orm/pg-core';
import { bytesColumn, idColumn, instantColumn } from '../columns.ts';

export const files = pgTable('files', {
  id: idColumn(),
  /** Only a `public` file is served at /files/:id. */
  protection: text({ enum: ['public', 'private', 'encrypted'] }).notNull(),
  contentType: text().notNull(),
  content: bytesColumn().notNull(),
  createdAt: instantColumn().notNull(),
});
