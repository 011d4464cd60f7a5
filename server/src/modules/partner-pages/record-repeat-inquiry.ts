import { and, eq } from 'drizzle-orm';
import { type Lead, leadActivities } from '../../db/schema/leads.ts';
import type { Dependencies } from '../../dependencies.ts';
import { type Locale, mapLocales } from '../../domain/locale.ts';
import { inquiryText } from '../../i18n/inquiry.ts';
import { leadsText } from '../../i18n/leads.ts';
import { lockLead } from '../leads/lock-lead.ts';
import type { NewLead } from '../leads/operator-schemas.ts';
import { recordActivity } from '../leads/record-activity.ts';
import { createNotifications } from '../notifications/create-notifications.ts';

function formatNote(inquiry: Lead | NewLead, locale: Locale): string {
  const lines = [inquiryText[locale].repeatTitle(inquiry.name), leadsText[locale].summary(inquiry)];
  return [...lines, inquiry.email].filter(Boolean).join('\n');
}

/**
 * Adds a further inquiry to an open lead as a note, unless it repeats an earlier one. Anyone can
 * type a phone number, so the lead's own fields are never overwritten.
 */
export async function recordRepeatInquiry(
  { db, clock }: Dependencies,
  { leadId, inquiry, partnerLocale }: { leadId: string; inquiry: NewLead; partnerLocale: Locale },
): Promise<void> {
  const text = formatNote(inquiry, partnerLocale);
  const createdAt = clock.getTime();
  await db.transaction(async (tx) => {
    const lead = await lockLead(tx, leadId);
    if (!lead || formatNote(lead, partnerLocale) === text) return;
    const isSameNote = and(
      eq(leadActivities.partnerId, lead.assignedTo),
      eq(leadActivities.leadId, leadId),
      eq(leadActivities.text, text),
    );
    if ((await tx.$count(leadActivities, isSameNote)) > 0) return;

    await recordActivity(tx, lead, { type: 'note', text, createdAt });
    await createNotifications(tx, [
      {
        userId: lead.assignedTo,
        kind: 'lead_assigned',
        target: 'lead',
        targetId: leadId,
        text: mapLocales((locale) => ({
          title: inquiryText[locale].repeatTitle(inquiry.name),
          body: leadsText[locale].summary(inquiry),
        })),
        createdAt,
      },
    ]);
  });
}
