import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns.ts';
import { users } from './accounts.ts';

export const teams = pgTable('teams', {
  id: idColumn(),
  name: text().notNull(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: instantColumn().notNull(),
  /** A dissolved team keeps its row because its sales refer to it. */
  dissolvedAt: instantColumn(),
});

/** Active members, the owner included. The primary key allows one team per partner. */
export const teamMembers = pgTable(
  'team_members',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    splitPercent: integer().notNull(),
    joinedAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.teamId),
    check('team_members_split_percent_check', sql`${table.splitPercent} between 0 and 100`),
  ],
);
