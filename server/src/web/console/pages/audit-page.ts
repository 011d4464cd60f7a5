import { formatMoney } from '../../../domain/money.ts';
import { formatBookingCode } from '../../../domain/text.ts';
import { findText } from '../../../i18n/console/console-text.ts';
import { auditQuerySchema, listAuditEntries } from '../../../modules/audit/list-audit-entries.ts';
import { createOptions, createTable } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import { chooseEmptyState } from '../empty-states.ts';
import type { Value } from '../view.ts';

type AuditEntry = Awaited<ReturnType<typeof listAuditEntries>>['items'][number];

/** Followed by the entity's id. */
const ENTITY_URL_PREFIXES: Record<string, string> = {
  sale: '/console/sales/',
  product: '/console/products/',
  lead: '/console/leads/',
  partner: '/console/partners/',
  kyc_submission: '/console/identity/',
  payout: '/console/payouts/',
  payout_batch: '/console/payouts/batches/',
  payout_run: '/console/payouts?periodStart=',
};

function toEntityLink({ text }: BaseContext, { action, entityId, entityName }: AuditEntry): Value {
  const [entityType = ''] = action.split('.');
  const urlPrefix = ENTITY_URL_PREFIXES[entityType];
  if (!urlPrefix) return null;
  const name = entityName && entityType === 'sale' ? formatBookingCode(entityName) : entityName;
  return { text: name || text.common.open, href: urlPrefix + entityId };
}

/** The details that a person can read; the API returns all of them. */
function summarizeDetails({ text, format }: BaseContext, { details }: AuditEntry): string {
  const { date, slot, state, amountMxn = details.totalMxn } = details;
  return [
    typeof date === 'string' && format.departure({ date, slot: String(slot) }),
    typeof state === 'string' && findText(text.payouts.transferStates, state),
    typeof amountMxn === 'number' && formatMoney(amountMxn),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const auditPage = definePage({
  path: '/audit',
  access: 'admin',
  query: auditQuerySchema,
  render: async (context) => {
    const { dependencies, locale, text, format, query } = context;
    const { audit, common } = text;
    const options = createOptions(audit.entityTypes, common.all);
    return {
      title: text.sections.audit,
      subtitle: audit.subtitle,
      actions: [
        query.entityId !== undefined && { label: common.clearFilters, href: '/console/audit' },
      ],
      blocks: [
        !query.entityId && {
          type: 'filters',
          chips: { name: 'entityType', value: query.entityType, options },
        },
        createTable(
          await listAuditEntries(dependencies.db, query, locale),
          [
            {
              label: audit.action,
              getValue: (entry) => ({
                text: findText(audit.actions, entry.action) ?? entry.action,
                caption: summarizeDetails(context, entry),
              }),
            },
            { label: audit.entity, getValue: (entry) => toEntityLink(context, entry) },
            { label: common.date, getValue: (entry) => format.instant(entry.createdAt) },
            { label: audit.operator, getValue: (entry) => entry.operatorEmail ?? audit.system },
          ],
          chooseEmptyState(context, '/console/audit', { iconName: 'time', ...audit.empty }),
        ),
      ],
    };
  },
});
