export const PARTNER_TYPES = [
  'concierge',
  'driver',
  'guide',
  'creator',
  'agency',
  'sales_team',
] as const;
export type PartnerType = (typeof PARTNER_TYPES)[number];

export const KYC_STATES = ['none', 'pending', 'approved', 'rejected'] as const;
export type KycState = (typeof KYC_STATES)[number];
