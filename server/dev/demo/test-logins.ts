import type { OperatorRole } from '../../src/db/schema/operators.ts';

export const PARTNER_LOGINS = {
  concierge: {
    email: 'concierge@sacbe.example',
    summary: 'Start here: sales, leads, payouts with CFDI',
  },
  driver: { email: 'driver@sacbe.example', summary: 'The last payout failed' },
  guide: { email: 'guide@sacbe.example', summary: 'No CLABE, so payouts are held' },
  creator: { email: 'creator@sacbe.example', summary: 'Wants a CFDI but has no RFC' },
  agency: { email: 'agency@sacbe.example', summary: 'Group sales; a payout awaits the bank' },
  teamOwner: { email: 'sales-team@sacbe.example', summary: 'Owns a team and takes 70%' },
  teamMember: { email: 'member@sacbe.example', summary: 'Belongs to that team and takes 30%' },
  invitee: { email: 'invited@sacbe.example', summary: 'Has an invitation to that team' },
  unverified: { email: 'unverified@sacbe.example', summary: 'Identity not submitted' },
  pending: { email: 'pending@sacbe.example', summary: 'Identity under review' },
  rejected: { email: 'rejected@sacbe.example', summary: 'Identity rejected' },
};
export type PartnerKey = keyof typeof PARTNER_LOGINS;

export const OPERATOR_LOGINS = {
  admin: { email: 'admin@sacbe.example', role: 'admin', summary: 'Every page' },
  scanner: { email: 'scanner@sacbe.example', role: 'scanner', summary: 'Check-in only' },
} satisfies Record<OperatorRole, { email: string; role: OperatorRole; summary: string }>;
