import { readSnapshot } from '../../db/read-snapshot.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { createTeam } from './create-team.ts';
import { dissolveTeam } from './dissolve-team.ts';
import { getTeamWeek } from './get-team-week.ts';
import { getTeam } from './get-team.ts';
import { invitationRoutes } from './invitation-routes.ts';
import { listTeamChanges } from './list-team-changes.ts';
import { removeMember } from './remove-member.ts';
import { renameTeam } from './rename-team.ts';
import {
  memberIdSchema,
  splitsInputSchema,
  teamChangeSchema,
  teamInputSchema,
  teamSchema,
  teamWeekSchema,
} from './schemas.ts';
import { transferOwnership } from './transfer-ownership.ts';
import { updateSplits } from './update-splits.ts';

export const teamRoutes = [
  defineRoute({
    method: 'get',
    path: '/team',
    summary: "The caller's team; 404 without one",
    access: 'partner',
    response: teamSchema,
    handle: ({ dependencies, partner }) =>
      readSnapshot(dependencies.db, (tx) => getTeam(tx, partner.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/team',
    summary: 'Create a team that the caller owns',
    access: 'partner',
    body: teamInputSchema,
    response: teamSchema,
    status: 201,
    handle: ({ dependencies, partner, body }) => createTeam(dependencies, partner, body.name),
  }),
  defineRoute({
    method: 'patch',
    path: '/team',
    summary: 'Rename the team',
    access: 'partner',
    body: teamInputSchema,
    response: teamSchema,
    handle: ({ dependencies, partner, body }) => renameTeam(dependencies, partner.id, body.name),
  }),
  defineRoute({
    method: 'delete',
    path: '/team',
    summary: 'Dissolve the team',
    access: 'partner',
    handle: ({ dependencies, partner }) => dissolveTeam(dependencies, partner.id),
  }),
  defineRoute({
    method: 'put',
    path: '/team/splits',
    summary: "Set every member's percentage; they must total 100",
    access: 'partner',
    body: splitsInputSchema,
    response: teamSchema,
    handle: ({ dependencies, partner, body }) =>
      updateSplits(dependencies, partner.id, body.splits),
  }),
  defineRoute({
    method: 'put',
    path: '/team/owner',
    summary: 'Transfer ownership to a member and revoke the pending invitations',
    access: 'partner',
    body: memberIdSchema,
    response: teamSchema,
    handle: ({ dependencies, partner, body }) =>
      transferOwnership(dependencies, { ownerId: partner.id, newOwnerId: body.userId }),
  }),
  defineRoute({
    method: 'delete',
    path: '/team/members/:userId',
    summary: 'Leave the team, or remove a member as its owner',
    access: 'partner',
    params: memberIdSchema,
    handle: ({ dependencies, partner, params }) =>
      removeMember(dependencies, { actorId: partner.id, memberId: params.userId }),
  }),
  defineRoute({
    method: 'get',
    path: '/team/week',
    summary: "This week's sales and commission per member, for the owner",
    access: 'partner',
    response: teamWeekSchema,
    handle: ({ dependencies, partner }) => getTeamWeek(dependencies, partner.id),
  }),
  defineRoute({
    method: 'get',
    path: '/team/changes',
    summary: "The team's history, newest first",
    access: 'partner',
    query: pageQuerySchema,
    response: createPageSchema(teamChangeSchema),
    handle: ({ dependencies, partner, query }) =>
      listTeamChanges(dependencies.db, partner.id, query),
  }),
  ...invitationRoutes,
];
