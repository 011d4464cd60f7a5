import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { auditQuerySchema, listAuditEntries } from './list-audit-entries.ts';

const auditEntrySchema = z
  .object({
    id: z.string(),
    operatorId: z.string().nullable(),
    operatorEmail: z.string().nullable(),
    action: z.string(),
    entityId: z.string(),
    entityName: z.string().nullable(),
    details: z.record(z.string(), z.unknown()),
    createdAt: z.date(),
  })
  .meta({ id: 'AuditEntry' });

export const auditOperatorRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/audit-entries',
    summary: 'The audit log, newest first',
    access: 'admin',
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
    handle: ({ dependencies, query, locale }) => listAuditEntries(dependencies.db, query, locale),
  }),
];
