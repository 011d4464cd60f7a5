import type { LeadState } from '@domain/lead';
import type { Lead } from '@/store/api/leads';

export type MessageTemplate = 'introduction' | 'follow_up' | 'thanks';

const DEFAULT_TEMPLATES: Record<LeadState, MessageTemplate> = {
  new: 'introduction',
  contacted: 'follow_up',
  won: 'thanks',
  lost: 'follow_up',
};

export function getDefaultTemplate(lead: Lead): MessageTemplate {
  return DEFAULT_TEMPLATES[lead.state];
}

export function listTemplates(lead: Lead): MessageTemplate[] {
  return lead.state === 'won' ? ['thanks'] : ['introduction', 'follow_up'];
}
