import { addDays, getPayDate, getWeekStart, toCancunDate } from './calendar.ts';

/** A smaller or negative sum carries over to the next week. */
export const MIN_PAYOUT_MXN = 100;

export const PAYOUT_STATES = ['scheduled', 'paid', 'failed'] as const;

/** Refines the state `scheduled`: `held` has no CLABE, and `processing` awaits the bank's result. */
export const PAYOUT_STATUSES = ['scheduled', 'held', 'processing', 'paid', 'failed'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

/** When a partner's share of a sale is paid, or why it is not. */
export const SHARE_STATUSES = [
  ...PAYOUT_STATUSES,
  'awaiting_payment',
  'awaiting_check_in',
  'carried_over',
  'no_show',
  'refunded',
  'reversed',
  'not_sold',
] as const;
export type ShareStatus = (typeof SHARE_STATUSES)[number];

/** The lines without a payout that the run for `weekStart` is the first to consider. */
export interface OpenWeek {
  weekStart: string;
  amountMxn: number;
  saleCount: number;
}

export interface OpenBalance {
  weekStarts: string[];
  amountMxn: number;
  saleCount: number;
}

export interface PayoutProjection {
  payouts: (OpenBalance & { payDate: string })[];
  carryOver: OpenBalance;
}

export function getPeriod(periodStart: string) {
  return { periodStart, periodEnd: addDays(periodStart, 6), payDate: getPayDate(periodStart) };
}

/** The Sunday that ends the week paid on `payDate`. */
export function getPeriodEnd(payDate: string): string {
  return addDays(payDate, -5);
}

/** The Monday of the latest week that has ended. */
export function getLastClosedWeek(now: Date): string {
  return addDays(getWeekStart(toCancunDate(now)), -7);
}

/** The payouts that the coming runs will create from `openWeeks`, which are in ascending order. */
export function projectPayouts(openWeeks: readonly OpenWeek[]): PayoutProjection {
  const emptyBalance: OpenBalance = { weekStarts: [], amountMxn: 0, saleCount: 0 };
  const payouts: PayoutProjection['payouts'] = [];
  let balance = emptyBalance;
  for (const week of openWeeks) {
    balance = {
      weekStarts: [...balance.weekStarts, week.weekStart],
      amountMxn: balance.amountMxn + week.amountMxn,
      saleCount: balance.saleCount + week.saleCount,
    };
    if (balance.amountMxn >= MIN_PAYOUT_MXN) {
      payouts.push({ ...balance, payDate: getPayDate(week.weekStart) });
      balance = emptyBalance;
    }
  }
  return { payouts, carryOver: balance };
}

export function getHoldReason(status: PayoutStatus): 'missing_clabe' | null {
  return status === 'held' ? 'missing_clabe' : null;
}

export function sumAmounts(items: readonly { amountMxn: number }[]): number {
  return items.reduce((totalMxn, item) => totalMxn + item.amountMxn, 0);
}
