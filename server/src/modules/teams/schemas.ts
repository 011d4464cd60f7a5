import { z } from 'zod';
import {
  INVITATION_BLOCK_REASONS,
  INVITATION_STATES,
  MAX_TEAM_NAME_LENGTH,
  MAX_TEAM_SIZE,
  TEAM_CHANGE_TYPES,
} from '../../domain/team.ts';
import { createLineSchema, emailSchema, idSchema } from '../../http/field-schemas.ts';

const splitPercentSchema = z.int().min(0).max(100);

export const teamInputSchema = z.object({ name: createLineSchema(MAX_TEAM_NAME_LENGTH) });
export const memberIdSchema = z.object({ userId: idSchema });
export const offerSchema = z.object({ email: emailSchema, splitPercent: splitPercentSchema });
export const splitsInputSchema = z.object({
  splits: z.array(memberIdSchema.extend({ splitPercent: splitPercentSchema })).max(MAX_TEAM_SIZE),
});

const namedPartnerSchema = z.object({ userId: z.string(), name: z.string() });
const namedSplitSchema = namedPartnerSchema.extend({ splitPercent: z.int() });

const invitationFields = {
  id: z.string(),
  teamId: z.string(),
  email: z.string(),
  splitPercent: z.int(),
  state: z.enum(INVITATION_STATES),
  createdAt: z.date(),
};

export const invitationSchema = z.object(invitationFields).meta({ id: 'TeamInvitation' });

export const receivedInvitationSchema = z
  .object({
    ...invitationFields,
    teamName: z.string(),
    ownerName: z.string(),
    blockReason: z.enum(INVITATION_BLOCK_REASONS).nullable(),
    resultingSplits: z.array(namedSplitSchema),
  })
  .meta({ id: 'ReceivedInvitation' });

const memberSchema = namedSplitSchema
  .extend({ teamId: z.string(), email: z.string(), state: z.enum(['active']), joinedAt: z.date() })
  .meta({ id: 'TeamMember' });

export const teamSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    ownerId: z.string(),
    createdAt: z.date(),
    members: z.array(memberSchema),
    invitations: z.array(invitationSchema),
  })
  .meta({ id: 'Team' });

export const teamChangeSchema = z
  .object({
    id: z.string(),
    type: z.enum(TEAM_CHANGE_TYPES),
    actorName: z.string(),
    subjectName: z.string(),
    teamName: z.string(),
    splitChanges: z.array(
      namedPartnerSchema.extend({ fromPercent: z.int().nullable(), toPercent: z.int().nullable() }),
    ),
    createdAt: z.date(),
  })
  .meta({ id: 'TeamChange' });

const weekTotalFields = { saleCount: z.int(), commissionMxn: z.int() };

export const teamWeekSchema = z
  .object({
    periodStart: z.string(),
    periodEnd: z.string(),
    ...weekTotalFields,
    members: z.array(namedPartnerSchema.extend({ ...weekTotalFields, shareMxn: z.int() })),
  })
  .meta({ id: 'TeamWeek' });
