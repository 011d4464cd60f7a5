import { createLineParser, createMultilineParser } from './input.ts';

export const LEAD_STATES = ['new', 'contacted', 'won', 'lost'] as const;
export type LeadState = (typeof LEAD_STATES)[number];

export const OPEN_LEAD_STATES = ['new', 'contacted'] as const;

export const LEAD_FILTERS = ['open', ...LEAD_STATES] as const;
export type LeadFilter = (typeof LEAD_FILTERS)[number];

export const LEAD_SOURCES = ['operator', 'partner_page'] as const;

/** The groups of a partner's list, most urgent first. */
export const LEAD_URGENCIES = [
  'follow_up_due',
  'arriving_soon',
  'new',
  'later',
  'arrival_passed',
  'closed',
] as const;
export type LeadUrgency = (typeof LEAD_URGENCIES)[number];

export const LEAD_ACTIVITY_TYPES = [
  'assigned',
  'contacted',
  'messaged',
  'called',
  'note',
  'follow_up_set',
  'follow_up_cleared',
  'sale_created',
  'won',
  'lost',
  'reopened',
] as const;
export type LeadActivityType = (typeof LEAD_ACTIVITY_TYPES)[number];

export const CONTACT_CHANNELS = ['message', 'call'] as const;
export type ContactChannel = (typeof CONTACT_CHANNELS)[number];

/** `lostReason` holds one of these codes, which clients translate, or the partner's own text. */
export const LOST_REASON_CODES = [
  'no_response',
  'booked_elsewhere',
  'too_expensive',
  'plans_changed',
  'wrong_number',
] as const;
export type LostReasonCode = (typeof LOST_REASON_CODES)[number];

export const MAX_LEAD_PARTY_SIZE = 200;
export const MAX_INTEREST_LENGTH = 500;
export const MAX_LOST_REASON_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_FOLLOW_UP_DAYS = 365;

export const parseLostReason = createLineParser(MAX_LOST_REASON_LENGTH);
export const parseNote = createMultilineParser(MAX_NOTE_LENGTH);

export function isLeadOpen(lead: { state: LeadState }): boolean {
  return OPEN_LEAD_STATES.some((state) => state === lead.state);
}

export function isLostReasonCode(lostReason: string): lostReason is LostReasonCode {
  return LOST_REASON_CODES.some((code) => code === lostReason);
}
