import type { PartnerType } from './partner.ts';

/** What only the app can observe, and reports to the server. */
export const GETTING_STARTED_ACTIONS = [
  'hide_commission',
  'show_qr_card',
  'share_page',
  'dismiss',
] as const;
export type GettingStartedAction = (typeof GETTING_STARTED_ACTIONS)[number];

export const GETTING_STARTED_STEPS = [
  'verify_identity',
  'add_clabe',
  'hide_commission',
  'show_qr_card',
  'share_page',
  'create_team',
  'create_sale',
] as const;
export type GettingStartedStep = (typeof GETTING_STARTED_STEPS)[number];

const STEP_BY_PARTNER_TYPE: Record<PartnerType, GettingStartedStep> = {
  concierge: 'hide_commission',
  driver: 'show_qr_card',
  guide: 'show_qr_card',
  creator: 'share_page',
  agency: 'create_team',
  sales_team: 'create_team',
};

export function listGettingStartedSteps(partnerType: PartnerType | null): GettingStartedStep[] {
  const typeSteps = partnerType ? [STEP_BY_PARTNER_TYPE[partnerType]] : [];
  return ['verify_identity', 'add_clabe', ...typeSteps, 'create_sale'];
}
