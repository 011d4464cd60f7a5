import { z } from 'zod';
import { GETTING_STARTED_ACTIONS } from '../../domain/getting-started.ts';
import { defineRoute } from '../../http/define-route.ts';
import { emailSchema } from '../../http/field-schemas.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { getGettingStarted } from './get-getting-started.ts';
import { getMe } from './get-me.ts';
import { reauthenticateSession } from './reauthenticate.ts';
import { recordGettingStartedAction } from './record-getting-started-action.ts';
import { refreshSession } from './refresh-session.ts';
import { requestCode } from './request-code.ts';
import { revokeSessions } from './revoke-sessions.ts';
import {
  codeSchema,
  gettingStartedSchema,
  tokensSchema,
  userChangesSchema,
  userSchema,
} from './schemas.ts';
import { signIn } from './sign-in.ts';
import { updateMe } from './update-me.ts';

/** Per IP address; high enough for a hotel's whole staff behind one address. */
export const SIGN_IN_RATE_LIMIT: RateLimit = {
  name: 'sign_in',
  maxRequestCount: 600,
  windowMinutes: 60,
};

export const accountRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/request-code',
    summary: 'Mail a six-digit sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
    handle: async ({ dependencies, body, locale, request }) => {
      await consumeRateLimit(dependencies, SIGN_IN_RATE_LIMIT, request.ip);
      await requestCode(dependencies, { email: body.email, purpose: 'sign_in' }, locale);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a code for tokens',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: tokensSchema,
    handle: async ({ dependencies, body, locale, request }) => {
      await consumeRateLimit(dependencies, SIGN_IN_RATE_LIMIT, request.ip);
      return signIn(dependencies, { ...body, locale });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: tokensSchema,
    handle: ({ dependencies, body }) => refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: "Revoke this device's tokens",
    access: 'partner',
    handle: ({ dependencies, partner, session }) =>
      revokeSessions(dependencies.db, partner.id, session.id),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reauthentication/request-code',
    summary: 'Mail a code that confirms a sensitive change',
    access: 'partner',
    handle: ({ dependencies, partner, locale }) =>
      requestCode(dependencies, { email: partner.email, purpose: 'reauthentication' }, locale),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reauthentication/verify',
    summary: 'Allow sensitive changes on this device for 15 minutes',
    access: 'partner',
    body: z.object({ code: codeSchema }),
    handle: ({ dependencies, partner, session, body }) =>
      reauthenticateSession(dependencies, { partner, session, code: body.code }),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'The signed-in partner',
    access: 'partner',
    response: userSchema,
    handle: ({ dependencies, partner }) => getMe(dependencies.db, partner),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change name, partner type, zone or language',
    access: 'partner',
    body: userChangesSchema,
    response: userSchema,
    handle: ({ dependencies, partner, body }) => updateMe(dependencies.db, partner, body),
  }),
  defineRoute({
    method: 'get',
    path: '/getting-started',
    summary: "The first steps for the partner's type, and which are complete",
    access: 'partner',
    response: gettingStartedSchema,
    handle: ({ dependencies, partner }) => getGettingStarted(dependencies.db, partner),
  }),
  defineRoute({
    method: 'post',
    path: '/getting-started/actions',
    summary: 'Record a step that only the app can observe, or dismiss the steps',
    access: 'partner',
    body: z.object({ action: z.enum(GETTING_STARTED_ACTIONS) }),
    response: gettingStartedSchema,
    handle: ({ dependencies, partner, body }) =>
      recordGettingStartedAction(dependencies.db, partner, body.action),
  }),
];
