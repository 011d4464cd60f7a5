import { z } from 'zod';
import { idParamsSchema, idSchema } from '../../../http/field-schemas.ts';
import { createLead } from '../../../modules/leads/create-lead.ts';
import { editLead } from '../../../modules/leads/edit-lead.ts';
import { listAssignees } from '../../../modules/leads/list-assignees.ts';
import { getOperatorLead } from '../../../modules/leads/list-operator-leads.ts';
import {
  type AssigneeListQuery,
  assigneeListQuerySchema,
} from '../../../modules/leads/operator-schemas.ts';
import { getPartner } from '../../../modules/partners/get-partner.ts';
import { createConfirmView, createTable } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import { chooseEmptyState } from '../empty-states.ts';
import { readFlag } from '../form-values.ts';
import type { Block } from '../view.ts';
import { createLeadForm, parseLeadForm } from './lead-form.ts';
import { createPartnerFilterFields } from './partner-parts.ts';

function formatDuration(minutes: number): string {
  return minutes < 120 ? `${minutes} min` : `${Math.round(minutes / 60)} h`;
}

/** Lists the partners who can take a lead. A row links to `baseUrl`/<partner id>. */
async function createAssigneeBlocks(
  context: BaseContext & { query: AssigneeListQuery },
  baseUrl: string,
): Promise<Block[]> {
  const { dependencies, text, query } = context;
  const { leads, partners } = text;
  return [
    { type: 'filters', fields: await createPartnerFilterFields(context, query) },
    createTable(
      await listAssignees(dependencies, query),
      [
        {
          label: partners.partner,
          getValue: ({ id, name, email, partnerType, zone }) => ({
            text: name || email,
            caption: [partnerType && partners.types[partnerType], zone].filter(Boolean).join(' · '),
            href: `${baseUrl}/${id}`,
          }),
        },
        { label: leads.openCount, isNumeric: true, getValue: (partner) => partner.openCount },
        {
          label: leads.conversion,
          isNumeric: true,
          getValue: ({ conversionPercent, wonCount, assignedCount }) =>
            conversionPercent === null
              ? '–'
              : `${conversionPercent}% (${wonCount}/${assignedCount})`,
        },
        {
          label: leads.responseTime,
          isNumeric: true,
          getValue: ({ medianResponseMinutes: minutes }) =>
            minutes === null ? '–' : formatDuration(minutes),
        },
      ],
      chooseEmptyState(context, baseUrl, { iconName: 'people', ...leads.noAssignees }),
    ),
  ];
}

const chooseAssigneePage = definePage({
  path: '/leads/new',
  access: 'admin',
  query: assigneeListQuerySchema,
  render: async (context) => ({
    title: context.text.leads.create,
    subtitle: context.text.leads.chooseAssignee,
    backUrl: '/console/leads',
    blocks: await createAssigneeBlocks(context, '/console/leads/new'),
  }),
});

const newLeadPage = definePage({
  path: '/leads/new/:partnerId',
  access: 'admin',
  params: z.object({ partnerId: idSchema }),
  render: async (context) => {
    const { dependencies, text, params } = context;
    const partner = await getPartner(dependencies.db, params.partnerId);
    const footer = { submitLabel: text.leads.assign, cancelUrl: '/console/leads' };
    return {
      title: text.leads.create,
      subtitle: text.leads.assignedToName(partner.name),
      backUrl: '/console/leads/new',
      isNarrow: true,
      blocks: [createLeadForm(context, { partySize: 2 }, footer)],
    };
  },
  submit: async ({ dependencies, operator, params, form }) => {
    const input = parseLeadForm(form, params.partnerId);
    const lead = await createLead(dependencies, input, { source: 'operator', operator });
    return { redirectUrl: `/console/leads/${lead.id}`, notice: 'leadAssigned' };
  },
});

const chooseNewAssigneePage = definePage({
  path: '/leads/:id/reassign',
  access: 'admin',
  params: idParamsSchema,
  query: assigneeListQuerySchema,
  render: async (context) => {
    const { dependencies, text, params } = context;
    const lead = await getOperatorLead(dependencies, params.id);
    return {
      title: `${text.leads.reassign} · ${lead.name}`,
      subtitle: text.leads.chooseAssignee,
      backUrl: `/console/leads/${lead.id}`,
      blocks: await createAssigneeBlocks(context, `/console/leads/${lead.id}/reassign`),
    };
  },
});

const reassignPage = definePage({
  path: '/leads/:id/reassign/:partnerId',
  access: 'admin',
  params: idParamsSchema.extend({ partnerId: idSchema }),
  render: async ({ dependencies, text: { leads }, params }) => {
    const lead = await getOperatorLead(dependencies, params.id);
    const partner = await getPartner(dependencies.db, params.partnerId);
    const isFromPartnerPage = lead.source === 'partner_page';
    return createConfirmView({
      title: leads.reassign,
      summary: {
        type: 'details',
        rows: [
          [leads.lead, lead.name],
          [leads.currentAssignee, lead.assigneeName],
          [leads.newAssignee, partner.name],
        ],
      },
      warning: isFromPartnerPage ? leads.partnerPageWarning : leads.reassignWarning,
      fields: [
        {
          name: 'allowPartnerPageReassignment',
          control: 'hidden',
          value: String(isFromPartnerPage),
        },
      ],
      submitLabel: leads.reassign,
      isDestructive: isFromPartnerPage,
      backUrl: `/console/leads/${lead.id}/reassign`,
    });
  },
  submit: async ({ dependencies, operator, params, form }) => {
    await editLead(dependencies, operator, params.id, {
      assignedTo: params.partnerId,
      allowPartnerPageReassignment: readFlag(form, 'allowPartnerPageReassignment'),
    });
    return { redirectUrl: `/console/leads/${params.id}`, notice: 'leadAssigned' };
  },
});

export const leadAssignmentPages = [
  chooseAssigneePage,
  newLeadPage,
  chooseNewAssigneePage,
  reassignPage,
];
