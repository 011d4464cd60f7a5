import type { Lead } from '../../db/schema/leads.ts';
import { mapLocales } from '../../domain/locale.ts';
import { leadsText } from '../../i18n/leads.ts';
import type { NewNotification } from '../notifications/create-notifications.ts';

const TITLE_KEYS = { lead_assigned: 'assignedTitle', lead_follow_up_due: 'followUpTitle' } as const;

export function buildLeadNotification(
  kind: keyof typeof TITLE_KEYS,
  lead: Lead,
  now: Date,
): NewNotification {
  return {
    userId: lead.assignedTo,
    kind,
    target: 'lead',
    targetId: lead.id,
    text: mapLocales((locale) => ({
      title: leadsText[locale][TITLE_KEYS[kind]](lead.name),
      body: leadsText[locale].summary(lead),
    })),
    createdAt: now,
  };
}
