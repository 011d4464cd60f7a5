import type { Database } from '../../db/connection.ts';
import { teamChanges } from '../../db/schema/teams.ts';
import { type Locale, mapLocales } from '../../domain/locale.ts';
import type { SplitChange, TeamChangeType } from '../../domain/team.ts';
import { teamsText } from '../../i18n/teams.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { publishTeamUpdate } from './publish-team-update.ts';
import { listMembers, type Member, type TeamWithMembers } from './team-queries.ts';

interface TeamChange {
  type: TeamChangeType;
  /** `team.members` are the members before the change. */
  team: TeamWithMembers;
  actorId: string;
  /** The removed member or the new owner. */
  subjectId?: string;
  now: Date;
}

function findPercent(members: Member[], userId: string): number | null {
  return members.find((member) => member.userId === userId)?.splitPercent ?? null;
}

function describeShare({ fromPercent, toPercent }: SplitChange, locale: Locale): string {
  const text = teamsText[locale];
  if (toPercent === null) return text.membershipEnded;
  if (fromPercent === null || fromPercent === toPercent) return text.shareUnchanged(toPercent);
  return text.shareChanged(fromPercent, toPercent);
}

function describeChange(
  { type, team, actorId, subjectId = actorId }: TeamChange,
  namesById: Map<string, string>,
  recipientId: string,
  locale: Locale,
): string {
  const text = teamsText[locale];
  if (recipientId === subjectId) {
    return type === 'member_removed' ? text.removedTitle(team.name) : text.newOwnerTitle(team.name);
  }
  return text.changeTitles[type]({
    teamName: team.name,
    actorName: namesById.get(actorId) ?? '',
    subjectName: namesById.get(subjectId) ?? '',
  });
}

/** Call after writing a change: adds it to the history and tells past and present members. */
export async function recordTeamChange(tx: Database, change: TeamChange): Promise<void> {
  const { type, team, actorId, subjectId = actorId, now } = change;
  const currentMembers = await listMembers(tx, team.id);
  const namesById = new Map(
    [...team.members, ...currentMembers].map((member) => [member.userId, member.name]),
  );
  const affectedIds = [...namesById.keys()];
  const splitChanges = affectedIds.map((userId) => ({
    userId,
    fromPercent: findPercent(team.members, userId),
    toPercent: findPercent(currentMembers, userId),
  }));

  await tx.insert(teamChanges).values({
    teamId: team.id,
    type,
    actorId,
    subjectId,
    teamName: team.name,
    splitChanges: splitChanges.filter(({ fromPercent, toPercent }) => fromPercent !== toPercent),
    createdAt: now,
  });
  await publishTeamUpdate(tx, team.id, affectedIds);
  await createNotifications(
    tx,
    splitChanges
      .filter(({ userId }) => userId !== actorId)
      .map((splitChange) => ({
        userId: splitChange.userId,
        kind: 'team',
        target: 'team',
        text: mapLocales((locale) => ({
          title: describeChange(change, namesById, splitChange.userId, locale),
          body: describeShare(splitChange, locale),
        })),
        createdAt: now,
      })),
  );
}
