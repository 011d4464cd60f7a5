import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createLead } from './create-lead.ts';
import { editLead } from './edit-lead.ts';
import { listAssignees } from './list-assignees.ts';
import { getOperatorLead, listOperatorLeads } from './list-operator-leads.ts';
import {
  assigneeListQuerySchema,
  assigneeSchema,
  leadEditSchema,
  newLeadSchema,
  operatorLeadListQuerySchema,
  operatorLeadSchema,
} from './operator-schemas.ts';

export const leadOperatorRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/leads',
    summary: "Every partner's leads, newest first",
    access: 'admin',
    query: operatorLeadListQuerySchema,
    response: createPageSchema(operatorLeadSchema),
    handle: ({ dependencies, query }) => listOperatorLeads(dependencies, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/leads',
    summary: 'Create a lead and assign it; 409 duplicate_lead if an open lead has the phone',
    access: 'admin',
    body: newLeadSchema,
    response: operatorLeadSchema,
    status: 201,
    handle: async ({ dependencies, operator, body }) => {
      const lead = await createLead(dependencies, body, { source: 'operator', operator });
      return getOperatorLead(dependencies, lead.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/operator/leads/:id',
    summary: 'One lead',
    access: 'admin',
    params: idParamsSchema,
    response: operatorLeadSchema,
    handle: ({ dependencies, params }) => getOperatorLead(dependencies, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/operator/leads/:id',
    summary: "Correct or reassign a lead; 409 partner_page_lead if it came from a partner's page",
    access: 'admin',
    params: idParamsSchema,
    body: leadEditSchema,
    response: operatorLeadSchema,
    handle: async ({ dependencies, operator, params, body }) => {
      await editLead(dependencies, operator, params.id, body);
      return getOperatorLead(dependencies, params.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/operator/lead-assignees',
    summary: "Each partner's open leads, response time and conversion, least loaded first",
    access: 'admin',
    query: assigneeListQuerySchema,
    response: createPageSchema(assigneeSchema),
    handle: ({ dependencies, query }) => listAssignees(dependencies, query),
  }),
];
