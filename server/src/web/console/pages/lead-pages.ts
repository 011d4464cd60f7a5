import { idParamsSchema } from '../../../http/field-schemas.ts';
import { findText } from '../../../i18n/console/console-text.ts';
import { editLead } from '../../../modules/leads/edit-lead.ts';
import { getOperatorLead, listOperatorLeads } from '../../../modules/leads/list-operator-leads.ts';
import { operatorLeadListQuerySchema } from '../../../modules/leads/operator-schemas.ts';
import { createOptions, createSearchField, createTable } from '../blocks.ts';
import { definePage } from '../define-page.ts';
import { chooseEmptyState } from '../empty-states.ts';
import { toStatus } from '../status-values.ts';
import type { Link } from '../view.ts';
import { createLeadForm, parseLeadForm } from './lead-form.ts';
import { toPartnerLink } from './partner-parts.ts';

const leadListPage = definePage({
  path: '/leads',
  access: 'admin',
  query: operatorLeadListQuerySchema,
  render: async (context) => {
    const { dependencies, text, format, query } = context;
    const { leads, common } = text;
    const createLink: Link = {
      label: leads.create,
      href: '/console/leads/new',
      iconName: 'add',
      variant: 'primary',
    };
    return {
      title: text.sections.leads,
      backUrl: query.assignedTo && `/console/partners/${query.assignedTo}`,
      actions: [createLink],
      blocks: [
        {
          type: 'filters',
          fields: [
            createSearchField(leads.search, query.q),
            {
              name: 'assignee',
              control: 'select',
              label: leads.assignee,
              value: query.assignee,
              options: createOptions({ inactive: leads.inactiveAssignee }, leads.anyAssignee),
            },
            { name: 'assignedTo', control: 'hidden', value: query.assignedTo },
          ],
          chips: {
            name: 'state',
            value: query.state,
            options: createOptions(leads.states, common.all),
          },
        },
        createTable(
          await listOperatorLeads(dependencies, query),
          [
            {
              label: leads.lead,
              getValue: ({ id, name, interest }) => ({
                text: name,
                caption: interest,
                href: `/console/leads/${id}`,
              }),
            },
            {
              label: leads.arrival,
              getValue: (lead) => ({
                text: format.date(lead.arrivalDate),
                caption: text.manifest.guestCount(lead.partySize),
              }),
            },
            {
              label: leads.assignee,
              getValue: (lead) => ({
                text: lead.assigneeName,
                caption: lead.isAssigneeActive
                  ? format.instant(lead.assignedAt)
                  : leads.inactiveAssignee,
              }),
            },
            { label: common.status, getValue: (lead) => toStatus(leads.states, lead.state) },
          ],
          chooseEmptyState(context, '/console/leads', { iconName: 'chatbubbles', ...leads.empty }),
        ),
      ],
    };
  },
});

const leadDetailPage = definePage({
  path: '/leads/:id',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const { dependencies, text, format, params } = context;
    const { leads, common } = text;
    const lead = await getOperatorLead(dependencies, params.id);
    const { lostReason } = lead;
    return {
      title: lead.name,
      status: toStatus(leads.states, lead.state),
      backUrl: '/console/leads',
      actions: [
        lead.state !== 'won' && {
          label: leads.reassign,
          href: `/console/leads/${lead.id}/reassign`,
          variant: 'primary',
        },
        { label: common.edit, href: `/console/leads/${lead.id}/edit` },
      ],
      blocks: [
        {
          type: 'details',
          title: leads.traveller,
          rows: [
            [leads.interest, lead.interest],
            [leads.arrival, format.date(lead.arrivalDate)],
            [leads.partySize, lead.partySize],
            [common.phone, { text: format.phone(lead.phone), href: `tel:${lead.phone}` }],
            [common.email, lead.email],
            [common.language, common.languages[lead.locale]],
            [leads.source, leads.sources[lead.source]],
          ],
        },
      ],
      asideBlocks: [
        !lead.isAssigneeActive && {
          type: 'banner',
          tone: 'warning',
          message: leads.inactiveAssigneeWarning,
        },
        {
          type: 'details',
          title: leads.progress,
          rows: [
            [leads.assignee, toPartnerLink(context, lead.assignedTo, lead.assigneeName)],
            [leads.assignedAt, format.instant(lead.assignedAt)],
            [
              leads.contactedAt,
              lead.contactedAt ? format.instant(lead.contactedAt) : leads.notContacted,
            ],
            [leads.followUpAt, lead.followUpAt && format.instant(lead.followUpAt)],
            [common.reason, lostReason && (findText(leads.lostReasons, lostReason) ?? lostReason)],
          ],
        },
      ],
    };
  },
});

const editLeadPage = definePage({
  path: '/leads/:id/edit',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const lead = await getOperatorLead(context.dependencies, context.params.id);
    const backUrl = `/console/leads/${lead.id}`;
    const footer = { submitLabel: context.text.common.save, cancelUrl: backUrl };
    return {
      title: lead.name,
      backUrl,
      isNarrow: true,
      blocks: [createLeadForm(context, lead, footer)],
    };
  },
  submit: async ({ dependencies, operator, params, form }) => {
    const lead = await getOperatorLead(dependencies, params.id);
    await editLead(dependencies, operator, lead.id, parseLeadForm(form, lead.assignedTo));
    return { redirectUrl: `/console/leads/${lead.id}`, notice: 'saved' };
  },
});

export const leadPages = [leadListPage, leadDetailPage, editLeadPage];
