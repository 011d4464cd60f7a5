import { LeadScreen } from './lead-screen';

export type LeadParams = { Lead: { leadId: string } };

export const leadScreens = { Lead: LeadScreen };
