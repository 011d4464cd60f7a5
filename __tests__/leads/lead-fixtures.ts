import { addDays, toCancunDate } from '@domain/calendar';
import type { LeadActivity, LeadCounts, LeadDetail } from '@/store/api/leads';
import { createPage, mockApi } from '../support/mock-api';

export const LEAD_ID = '6f1c2a34-0b5d-4e7f-8a9b-0c1d2e3f4a5b';
export const LEAD_URL = `/leads/${LEAD_ID}`;

export function createActivity(overrides: Partial<LeadActivity> = {}): LeadActivity {
  const createdAt = new Date().toISOString();
  return {
    id: 1,
    type: 'assigned',
    text: null,
    followUpAt: null,
    saleId: null,
    productName: null,
    createdAt,
    ...overrides,
  };
}

/** Assigned just now; four people who arrive tomorrow. */
export function createLead(overrides: Partial<LeadDetail> = {}): LeadDetail {
  return {
    id: LEAD_ID,
    assignedTo: 'user-1',
    name: 'Olivia Walsh',
    phone: '+14165550123',
    email: 'olivia@example.com',
    locale: 'en',
    interest: 'Catamaran & snorkel',
    productId: null,
    arrivalDate: addDays(toCancunDate(new Date()), 1),
    partySize: 4,
    source: 'operator',
    state: 'new',
    urgency: 'arriving_soon',
    lostReason: null,
    followUpAt: null,
    contactedAt: null,
    closedAt: null,
    assignedAt: new Date().toISOString(),
    activities: [createActivity()],
    ...overrides,
  };
}

export function mockLeadList(leads: LeadDetail[], counts: Partial<LeadCounts> = {}): void {
  mockApi.onGet('/leads').reply(200, createPage(leads));
  const defaultCounts = {
    open: leads.length,
    new: 0,
    contacted: 0,
    won: 0,
    lost: 0,
    actionable: 0,
  };
  mockApi.onGet('/leads/counts').reply(200, { ...defaultCounts, ...counts });
}

/** Serves the lead, and applies `changes` to it when the app next writes to it. */
export function mockLead(lead = createLead(), changes: Partial<LeadDetail> = {}): void {
  let currentLead = lead;
  const applyChanges = (): [number, LeadDetail] => {
    currentLead = { ...lead, ...changes };
    return [200, currentLead];
  };
  mockApi.onGet(LEAD_URL).reply(() => [200, currentLead]);
  mockApi.onPatch(LEAD_URL).reply(applyChanges);
  mockApi.onPost(`${LEAD_URL}/contacts`).reply(applyChanges);
  mockApi.onPost(`${LEAD_URL}/notes`).reply(applyChanges);
  mockApi.onDelete(new RegExp(`${LEAD_URL}/notes/`)).reply(applyChanges);
}
