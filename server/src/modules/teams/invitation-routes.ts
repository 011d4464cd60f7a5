import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { acceptInvitation } from './accept-invitation.ts';
import { createInvitation } from './create-invitation.ts';
import { declineInvitation } from './decline-invitation.ts';
import { listReceivedInvitations } from './list-received-invitations.ts';
import { resendInvitation } from './resend-invitation.ts';
import { revokeInvitation } from './revoke-invitations.ts';
import { invitationSchema, offerSchema, receivedInvitationSchema, teamSchema } from './schemas.ts';

/** Per partner; bounds the mail that repeated inviting and revoking can send. */
const INVITATION_RATE_LIMIT: RateLimit = {
  name: 'team_invitation',
  maxRequestCount: 150,
  windowMinutes: 24 * 60,
};

export const invitationRoutes = [
  defineRoute({
    method: 'get',
    path: '/team/invitations',
    summary: "The invitations to the caller's address, each with its resulting split",
    access: 'partner',
    query: pageQuerySchema,
    response: createPageSchema(receivedInvitationSchema),
    handle: ({ dependencies, partner, query }) =>
      listReceivedInvitations(dependencies, partner, query),
  }),
  defineRoute({
    method: 'post',
    path: '/team/invitations',
    summary: "Invite an address, offering a percentage out of the owner's",
    access: 'partner',
    body: offerSchema,
    response: invitationSchema,
    status: 201,
    handle: async ({ dependencies, partner, body }) => {
      await consumeRateLimit(dependencies, INVITATION_RATE_LIMIT, partner.id);
      return createInvitation(dependencies, partner.id, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/team/invitations/:id/resend',
    summary: 'Mail a pending invitation again',
    access: 'partner',
    params: idParamsSchema,
    handle: ({ dependencies, partner, params }) =>
      resendInvitation(dependencies, partner.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/team/invitations/:id',
    summary: 'Revoke a pending invitation',
    access: 'partner',
    params: idParamsSchema,
    handle: ({ dependencies, partner, params }) =>
      revokeInvitation(dependencies, partner.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/team/invitations/:id/accept',
    summary: 'Accept an invitation and join its team',
    access: 'partner',
    params: idParamsSchema,
    response: teamSchema,
    handle: ({ dependencies, partner, params }) =>
      acceptInvitation(dependencies, partner, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/team/invitations/:id/decline',
    summary: 'Decline an invitation, or dismiss a revoked one',
    access: 'partner',
    params: idParamsSchema,
    handle: ({ dependencies, partner, params }) =>
      declineInvitation(dependencies, partner, params.id),
  }),
];
