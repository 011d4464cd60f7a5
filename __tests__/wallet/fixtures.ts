import type { Payout, PayoutLine, PendingLine, UpcomingPayout, Wallet } from '@/store/api/wallet';
import { sumAmounts } from '@domain/payout';
import { createPage } from '../support/mock-api';

const BBVA_ACCOUNT = { bankName: 'BBVA', lastDigits: '7719' };

export function createUpcomingPayout(overrides: Partial<UpcomingPayout> = {}): UpcomingPayout {
  return {
    payoutId: 'payout-next',
    payDate: '2027-01-15',
    amountMxn: 428_650,
    saleCount: 11,
    status: 'scheduled',
    holdReason: null,
    account: BBVA_ACCOUNT,
    ...overrides,
  };
}

export function createWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    today: '2027-01-13',
    pendingCheckInMxn: 117_600,
    pendingCheckInCount: 2,
    overdueCheckInCount: 0,
    upcomingPayouts: [
      createUpcomingPayout(),
      createUpcomingPayout({ payoutId: null, payDate: '2027-01-22', amountMxn: 51_300 }),
    ],
    carryOverMxn: 0,
    recentWeeks: [
      { payDate: '2027-01-08', amountMxn: 312_000 },
      { payDate: '2027-01-15', amountMxn: 428_650 },
    ],
    account: BBVA_ACCOUNT,
    firstEarnedOn: '2026-12-29',
    ...overrides,
  };
}

export function createPayout(overrides: Partial<Payout> = {}): Payout {
  return {
    id: 'payout-paid',
    userId: 'user-1',
    periodStart: '2026-12-28',
    periodEnd: '2027-01-03',
    payDate: '2027-01-08',
    amountMxn: 312_000,
    saleCount: 8,
    state: 'paid',
    status: 'paid',
    holdReason: null,
    account: BBVA_ACCOUNT,
    failureReason: null,
    paidAt: '2027-01-08T16:00:00.000Z',
    cfdiStatus: 'not_requested',
    cfdiUuid: null,
    ...overrides,
  };
}

const SALE_FIELDS = {
  id: 'line-1',
  saleId: 'sale-1',
  code: 'K7M4Q9XT',
  productName: 'Isla Mujeres by catamaran',
  date: '2026-12-29',
  customerName: 'Emily Carter',
  amountMxn: 30_000,
};

export function createLine(overrides: Partial<PayoutLine> = {}): PayoutLine {
  return { ...SALE_FIELDS, kind: 'share', occurredAt: '2026-12-29T14:00:00.000Z', ...overrides };
}

export function createPendingLine(overrides: Partial<PendingLine> = {}): PendingLine {
  return {
    ...SALE_FIELDS,
    slot: '09:00',
    isOverdue: false,
    missingCheckInReportedAt: null,
    ...overrides,
  };
}

export function createLinePage(lines: (PayoutLine | PendingLine)[]) {
  return { ...createPage(lines), totalMxn: sumAmounts(lines) };
}
