import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { getBankName } from './clabe.ts';
import { getPayoutProfile } from './get-payout-profile.ts';
import { savePayoutProfile } from './save-payout-profile.ts';
import { payoutProfileChangesSchema, payoutProfileSchema } from './schemas.ts';

export const payoutProfileRoutes = [
  defineRoute({
    method: 'get',
    path: '/payout-profile',
    summary: 'The payout account and tax data',
    access: 'partner',
    response: payoutProfileSchema,
    handle: ({ dependencies, partner }) => getPayoutProfile(dependencies.db, partner.id),
  }),
  defineRoute({
    method: 'put',
    path: '/payout-profile',
    summary: 'Save the given fields; a new CLABE needs a recently verified code',
    access: 'partner',
    body: payoutProfileChangesSchema,
    response: payoutProfileSchema,
    handle: ({ dependencies, session, body }) => savePayoutProfile(dependencies, session, body),
  }),
  defineRoute({
    method: 'get',
    path: '/banks/:code',
    summary: "The bank for a CLABE's first three digits; name is null for an unlisted code",
    access: 'partner',
    params: z.object({ code: z.string().regex(/^\d{3}$/, 'must be three digits') }),
    response: z.object({ name: z.string().nullable() }),
    handle: ({ params }) => ({ name: getBankName(params.code) }),
  }),
];
