import { isAdultsOnly } from '../../src/domain/availability.ts';
import { addDays, getDayOfWeek, getWeekStart, toInstant } from '../../src/domain/calendar.ts';
import { DEMO_PRODUCTS } from './catalog/demo-products.ts';
import { createDemoSale, type SaleOutcome, type SalePlan } from './create-demo-sale.ts';
import { generateCustomer } from './customers.ts';
import { type DemoContext, getCyclicItem } from './demo-context.ts';
import { PARTNER_PROFILES } from './partner-profiles.ts';
import { PARTNER_KEYS } from './seed-partners.ts';
import type { PartnerKey } from './test-logins.ts';

const PARTIES = [
  { adults: 2, children: 0 },
  { adults: 2, children: 1 },
  { adults: 2, children: 0 },
  { adults: 3, children: 0 },
  { adults: 1, children: 0 },
  { adults: 2, children: 2 },
  { adults: 2, children: 0 },
];
const CREATION_TIMES = ['09:24', '17:48', '11:06', '19:31', '13:15', '10:42', '16:09', '20:17'];
const FAILURE_OUTCOMES: SaleOutcome[] = ['expired', 'cancelled', 'no_show', 'expired', 'refunded'];
const FAILURE_INTERVAL = 6;
const BOOKING_LEAD_DAYS = 2;

interface WeeklySale {
  seller: PartnerKey;
  date: string;
  isFirstOfWeek: boolean;
}

/** Spreads each week's sales over its days. */
function listWeeklySales(seller: PartnerKey, today: string): WeeklySale[] {
  const { weeklySaleCounts = [] } = PARTNER_PROFILES[seller];
  return weeklySaleCounts.flatMap((saleCount, weekIndex) =>
    Array.from({ length: saleCount }, (_, saleIndex) => ({
      seller,
      date: addDays(getWeekStart(today), -7 * weekIndex + ((weekIndex + 3 * saleIndex) % 7)),
      isFirstOfWeek: saleIndex === 0,
    })),
  );
}

/** A week's first sale always succeeds, so that each week with sales has a payout. */
function chooseOutcome({ isFirstOfWeek }: WeeklySale, index: number): SaleOutcome {
  if (isFirstOfWeek || index % FAILURE_INTERVAL !== 0) return 'checked_in';
  return getCyclicItem(FAILURE_OUTCOMES, index);
}

function planSale(weeklySale: WeeklySale, index: number): SalePlan {
  const { seller, date } = weeklySale;
  const products = DEMO_PRODUCTS.filter(
    ({ partnerTypes, operatingDaysOfWeek }) =>
      partnerTypes?.includes(PARTNER_PROFILES[seller].partnerType) &&
      (operatingDaysOfWeek?.includes(getDayOfWeek(date)) ?? true),
  );
  const product = getCyclicItem(products, index);
  const party = getCyclicItem(PARTIES, index);
  return {
    seller,
    product,
    customer: generateCustomer(index),
    party: isAdultsOnly({ tags: product.tags ?? [] }) ? { ...party, children: 0 } : party,
    earliestDate: date,
    outcome: chooseOutcome(weeklySale, index),
  };
}

/** The bulk of the history. It uses no randomness, so it depends only on the day of the week. */
export function scheduleWeeklySales(context: DemoContext): void {
  const { timeline } = context;
  const weeklySales = PARTNER_KEYS.flatMap((seller) => listWeeklySales(seller, timeline.endDate));
  for (const [index, weeklySale] of weeklySales.entries()) {
    const creationDate = addDays(weeklySale.date, -BOOKING_LEAD_DAYS);
    timeline.schedule(toInstant(creationDate, getCyclicItem(CREATION_TIMES, index)), () =>
      createDemoSale(context, planSale(weeklySale, index)),
    );
  }
}
