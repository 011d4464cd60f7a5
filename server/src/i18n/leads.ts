import { formatDate } from '../domain/date-format.ts';
import type { Localized } from '../domain/locale.ts';

interface LeadSummary {
  interest: string;
  arrivalDate: string;
  partySize: number;
}

const es = {
  assignedTitle: (name: string) => `Nuevo prospecto: ${name}`,
  followUpTitle: (name: string) => `Dale seguimiento a ${name}`,
  summary: ({ interest, arrivalDate, partySize }: LeadSummary) =>
    `Llegada: ${formatDate(arrivalDate, 'es', 'dayMonth')} · ${partySize} ${partySize === 1 ? 'persona' : 'personas'} · ${interest}`,
};

const en: typeof es = {
  assignedTitle: (name) => `New lead: ${name}`,
  followUpTitle: (name) => `Follow up with ${name}`,
  summary: ({ interest, arrivalDate, partySize }) =>
    `Arrival: ${formatDate(arrivalDate, 'en', 'dayMonth')} · ${partySize} ${partySize === 1 ? 'person' : 'people'} · ${interest}`,
};

export const leadsText: Localized<typeof es> = { es, en };
