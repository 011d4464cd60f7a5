import { addDays, DAY_MS, toCancunDate } from '@domain/calendar';
import type { FullSale } from '@/store/api/sales';

export const getDateFromToday = (dayCount: number) => addDays(toCancunDate(new Date()), dayCount);

/** 2 adults at 1,500 MXN with 10% commission, awaiting payment. */
export function createSale(overrides: Partial<FullSale> = {}): FullSale {
  const createdAt = new Date().toISOString();
  return {
    visibility: 'full',
    id: 'sale-1',
    code: 'K7M4Q9XT',
    state: 'awaiting_payment',
    productId: 'product-1',
    productName: 'Isla Mujeres by catamaran',
    customerProductName: 'Isla Mujeres by catamaran',
    category: 'catamaran',
    coverPhoto: null,
    meetingPoint: 'Marina Punta Norte, pier 2',
    date: getDateFromToday(2),
    slot: '09:00',
    adults: 2,
    children: 0,
    customerName: 'Emily Carter',
    customerPhone: '+12125550123',
    customerEmail: 'emily@example.com',
    customerLocale: 'en',
    flightNumber: null,
    pickupLocation: null,
    notes: null,
    sellerId: 'user-1',
    sellerName: 'Valeria Ríos',
    isOwnSale: true,
    teamId: null,
    leadId: null,
    priceAdultMxn: 150_000,
    priceChildMxn: 90_000,
    totalMxn: 300_000,
    commissionMxn: 30_000,
    shareMxn: 30_000,
    sharePercent: 100,
    commissionStatus: { status: 'awaiting_payment', payoutId: null, payDate: null },
    paymentLinkUrl: 'https://sacbe.test/pay/token',
    paymentIntentId: null,
    voucher: null,
    timeline: [{ type: 'created', createdAt }],
    missingCheckInReportedAt: null,
    expiresAt: new Date(Date.now() + DAY_MS).toISOString(),
    paidAt: null,
    checkedInAt: null,
    createdAt,
    ...overrides,
  };
}
