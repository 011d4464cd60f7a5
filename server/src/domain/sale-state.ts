export const SALE_STATES = [
  'awaiting_payment',
  'paid',
  'checked_in',
  'no_show',
  'cancelled',
  'refunded',
  'expired',
] as const;
export type SaleState = (typeof SALE_STATES)[number];

/** A sale occupies its seats while its stored state is one of these. */
export const SEAT_HOLDING_STATES = ['awaiting_payment', 'paid', 'checked_in', 'no_show'] as const;

const NEXT_STATES: Record<SaleState, readonly SaleState[]> = {
  awaiting_payment: ['paid', 'cancelled', 'expired'],
  paid: ['checked_in', 'no_show', 'refunded'],
  checked_in: ['refunded'],
  no_show: ['checked_in', 'refunded'],
  expired: ['paid'],
  cancelled: [],
  refunded: [],
};

export function canTransition(fromState: SaleState, toState: SaleState): boolean {
  return NEXT_STATES[fromState].includes(toState);
}

/** An unpaid sale past `expiresAt` is expired even before the expiry job stores that state. */
export function getEffectiveState(
  sale: { state: SaleState; expiresAt: Date | string },
  now: Date,
): SaleState {
  const isOverdue = sale.state === 'awaiting_payment' && new Date(sale.expiresAt) <= now;
  return isOverdue ? 'expired' : sale.state;
}
