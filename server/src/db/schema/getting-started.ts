import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { GETTING_STARTED_ACTIONS } from '../../domain/getting-started.ts';
import { users } from './accounts.ts';

export const gettingStartedActions = pgTable(
  'getting_started_actions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    action: text({ enum: GETTING_STARTED_ACTIONS }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.action] })],
);
