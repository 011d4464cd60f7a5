import { sql } from 'drizzle-orm';
import {
  bigserial,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { INVITATION_STATES, type SplitChange, TEAM_CHANGE_TYPES } from '../../domain/team.ts';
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
export type Team = typeof teams.$inferSelect;

const teamIdColumn = () =>
  uuid()
    .notNull()
    .references(() => teams.id);

/** Active members, the owner included. The primary key allows one team per partner. */
export const teamMembers = pgTable(
  'team_members',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    teamId: teamIdColumn(),
    splitPercent: integer().notNull(),
    joinedAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.teamId),
    check('team_members_split_percent_check', sql`${table.splitPercent} between 0 and 100`),
  ],
);

/** Addressed to an email, because the invitee may not have an account yet. */
export const teamInvitations = pgTable(
  'team_invitations',
  {
    id: idColumn(),
    teamId: teamIdColumn(),
    email: text().notNull(),
    splitPercent: integer().notNull(),
    state: text({ enum: INVITATION_STATES }).notNull(),
    createdAt: instantColumn().notNull(),
    /** When `state` stopped being `invited`. */
    closedAt: instantColumn(),
  },
  (table) => [
    unique().on(table.teamId, table.email),
    index().on(table.email),
    check('team_invitations_split_percent_check', sql`${table.splitPercent} between 0 and 100`),
  ],
);
export type TeamInvitation = typeof teamInvitations.$inferSelect;

/** A team's history. It holds ids instead of names, so that deleting an account erases the name. */
export const teamChanges = pgTable(
  'team_changes',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    teamId: teamIdColumn(),
    type: text({ enum: TEAM_CHANGE_TYPES }).notNull(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    /** The removed member or the new owner; otherwise the actor. */
    subjectId: uuid()
      .notNull()
      .references(() => users.id),
    teamName: text().notNull(),
    splitChanges: jsonb().$type<SplitChange[]>().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.teamId, table.id)],
);
