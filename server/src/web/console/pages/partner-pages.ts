import { formatMoney } from '../../../domain/money.ts';
import { idParamsSchema } from '../../../http/field-schemas.ts';
import { changePartnerStatus } from '../../../modules/partners/change-partner-status.ts';
import { getPartner } from '../../../modules/partners/get-partner.ts';
import { listPartners } from '../../../modules/partners/list-partners.ts';
import { partnerQuerySchema } from '../../../modules/partners/schemas.ts';
import { createConfirmView, createOptions, createSearchField, createTable } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import { chooseEmptyState } from '../empty-states.ts';
import { toStatus } from '../status-values.ts';
import { createPartnerFilterFields, toPartnerLink } from './partner-parts.ts';

function toPartnerStatus(
  { text }: BaseContext,
  partner: { suspendedAt: Date | null; deletedAt: Date | null },
) {
  const state = partner.deletedAt ? 'inactive' : partner.suspendedAt ? 'suspended' : 'active';
  return toStatus(text.partners.states, state);
}

const partnerListPage = definePage({
  path: '/partners',
  access: 'admin',
  query: partnerQuerySchema,
  render: async (context) => {
    const { dependencies, text, query } = context;
    const { partners, common } = text;
    return {
      title: text.sections.partners,
      blocks: [
        {
          type: 'filters',
          fields: [
            createSearchField(partners.search, query.q),
            ...(await createPartnerFilterFields(context, query)),
          ],
          chips: {
            name: 'status',
            value: query.status,
            options: createOptions(partners.filters, common.all),
          },
        },
        createTable(
          await listPartners(dependencies.db, query),
          [
            {
              label: partners.partner,
              getValue: ({ id, name, email }) => ({
                ...toPartnerLink(context, id, name),
                caption: email,
              }),
            },
            {
              label: partners.type,
              getValue: ({ partnerType, zone }) =>
                partnerType && { text: partners.types[partnerType], caption: zone },
            },
            { label: partners.team, getValue: (partner) => partner.teamName },
            {
              label: text.sections.identity,
              getValue: (partner) => toStatus(text.identity.states, partner.kycState),
            },
            { label: partners.account, getValue: (partner) => toPartnerStatus(context, partner) },
          ],
          chooseEmptyState(context, '/console/partners', { iconName: 'people', ...partners.empty }),
        ),
      ],
    };
  },
});

const partnerDetailPage = definePage({
  path: '/partners/:id',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const { dependencies, text, format, params } = context;
    const { partners, sections, common } = text;
    const partner = await getPartner(dependencies.db, params.id);
    const { id, kycSubmission, suspendedAt, deletedAt } = partner;
    const url = `/console/partners/${id}`;
    return {
      title: partner.name || partners.unnamed,
      status: toPartnerStatus(context, partner),
      backUrl: '/console/partners',
      actions: [
        !deletedAt &&
          !suspendedAt && {
            label: partners.suspend.action,
            href: `${url}/suspend`,
            variant: 'danger',
          },
        !deletedAt &&
          suspendedAt && {
            label: partners.restore.action,
            href: `${url}/restore`,
            variant: 'primary',
          },
      ],
      blocks: [
        {
          type: 'stats',
          items: [
            { label: sections.sales, value: partner.saleCount },
            { label: partners.owed, value: formatMoney(partner.owedMxn), tone: 'success' },
          ],
        },
        {
          type: 'details',
          title: partners.account,
          rows: [
            [common.email, deletedAt ? null : partner.email],
            [partners.type, partner.partnerType && partners.types[partner.partnerType]],
            [common.zone, partner.zone],
            [partners.team, partner.teamName],
            [common.language, common.languages[partner.locale]],
            [sections.identity, toStatus(text.identity.states, partner.kycState)],
            [
              'CLABE',
              partner.hasClabe ? partners.hasClabe : { text: partners.noClabe, tone: 'warning' },
            ],
            [partners.createdAt, format.instant(partner.createdAt)],
            [partners.suspendedAt, suspendedAt && format.instant(suspendedAt)],
          ],
        },
      ],
      asideBlocks: [
        {
          type: 'links',
          items: [
            { label: sections.sales, href: `/console/sales?sellerId=${id}`, iconName: 'receipt' },
            {
              label: sections.leads,
              href: `/console/leads?assignedTo=${id}`,
              iconName: 'chatbubbles',
            },
            { label: sections.payouts, href: `/console/payouts?userId=${id}`, iconName: 'wallet' },
            ...(kycSubmission
              ? [
                  {
                    label: sections.identity,
                    href: `/console/identity/${kycSubmission.id}`,
                    iconName: 'idCard' as const,
                  },
                ]
              : []),
            { label: sections.audit, href: `/console/audit?entityId=${id}`, iconName: 'time' },
          ],
        },
      ],
    };
  },
});

function defineStatusPage(action: 'suspend' | 'restore') {
  return definePage({
    path: `/partners/:id/${action}`,
    access: 'admin',
    params: idParamsSchema,
    render: async ({ dependencies, text: { partners, common }, params }) => {
      const partner = await getPartner(dependencies.db, params.id);
      return createConfirmView({
        ...partners[action],
        summary: {
          type: 'details',
          rows: [
            [partners.partner, partner.name],
            [common.email, partner.email],
          ],
        },
        submitLabel: partners[action].action,
        isDestructive: action === 'suspend',
        backUrl: `/console/partners/${partner.id}`,
      });
    },
    submit: async ({ dependencies, operator, params }) => {
      await changePartnerStatus(dependencies, operator, params.id, action);
      const notice = action === 'suspend' ? 'suspended' : 'restored';
      return { redirectUrl: `/console/partners/${params.id}`, notice };
    },
  });
}

export const partnerPages = [
  partnerListPage,
  partnerDetailPage,
  defineStatusPage('suspend'),
  defineStatusPage('restore'),
];
