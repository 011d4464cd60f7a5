export type LeadParams = { Lead: { leadId: string } };

export const leadScreens = {};
