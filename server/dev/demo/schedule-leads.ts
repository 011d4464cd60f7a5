import { addDays, HOUR_MS, MINUTE_MS } from '../../src/domain/calendar.ts';
import { addNote } from '../../src/modules/leads/add-note.ts';
import { createLead } from '../../src/modules/leads/create-lead.ts';
import { recordContact } from '../../src/modules/leads/record-contact.ts';
import { sendFollowUpReminders } from '../../src/modules/leads/send-follow-up-reminders.ts';
import { updateLead } from '../../src/modules/leads/update-lead.ts';
import { createDemoSale } from './create-demo-sale.ts';
import { type DemoContext, getProductId } from './demo-context.ts';
import { DEMO_LEADS, type DemoLead } from './demo-leads.ts';

const DUE_FOLLOW_UP_AGE_MINUTES = 35;

function scheduleProgress(context: DemoContext, lead: DemoLead, leadId: string): void {
  if (!lead.progress) return;
  const { dependencies, timeline, partners } = context;
  const { note, isFollowUpDue, lostReason, soldProduct } = lead.progress;
  const key = { leadId, partnerId: partners[lead.assignee].id };

  timeline.scheduleAfter(9 * MINUTE_MS, () => recordContact(dependencies, key, 'message'));
  if (note) timeline.scheduleAfter(HOUR_MS / 2, () => addNote(dependencies, key, note));
  if (isFollowUpDue) {
    const followUpAt = timeline.getTimeBeforeEnd(DUE_FOLLOW_UP_AGE_MINUTES);
    timeline.scheduleAfter(HOUR_MS, () => updateLead(dependencies, key, { followUpAt }));
    timeline.schedule(followUpAt, () => sendFollowUpReminders(dependencies));
  }
  if (lostReason) {
    timeline.scheduleAfter(3 * HOUR_MS, () =>
      updateLead(dependencies, key, { state: 'lost', lostReason }),
    );
  }
  if (soldProduct) {
    timeline.scheduleAfter(2 * HOUR_MS, () =>
      createDemoSale(context, {
        seller: lead.assignee,
        product: soldProduct,
        customer: lead.customer,
        party: { adults: lead.partySize, children: 0 },
        earliestDate: addDays(timeline.endDate, lead.arrivalDayOffset + 1),
        outcome: 'checked_in',
        details: { leadId },
      }),
    );
  }
}

async function createDemoLead(context: DemoContext, lead: DemoLead): Promise<void> {
  const { dependencies, timeline, partners, operators } = context;
  const input = {
    ...lead.customer,
    assignedTo: partners[lead.assignee].id,
    interest: lead.interest,
    partySize: lead.partySize,
    arrivalDate: addDays(timeline.endDate, lead.arrivalDayOffset),
  };
  const { id } = await createLead(
    dependencies,
    input,
    lead.pageProduct
      ? { source: 'partner_page', productId: getProductId(context, lead.pageProduct) }
      : { source: 'operator', operator: operators.admin },
  );
  scheduleProgress(context, lead, id);
}

export function scheduleLeads(context: DemoContext): void {
  const { timeline } = context;
  for (const lead of DEMO_LEADS) {
    timeline.schedule(timeline.getTimeBeforeEnd(lead.ageMinutes), () =>
      createDemoLead(context, lead),
    );
  }
}
