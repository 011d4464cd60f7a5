import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../errors.ts';
import { defineRoute } from './define-route.ts';

export const serviceRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Answers 200 when the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: async ({ dependencies }) => {
      await dependencies.db.execute(sql`select 1`).catch(() => {
        throw new ApiError(503, 'database_unavailable', 'The database is unavailable');
      });
      return { status: 'ok' as const };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/support',
    summary: "The operator's name and support phone",
    access: 'public',
    response: z.object({ operatorName: z.string(), supportPhone: z.string() }),
    handle: ({ dependencies: { config } }) => ({
      operatorName: config.OPERATOR_NAME,
      supportPhone: config.SUPPORT_PHONE,
    }),
  }),
];
