import { addDays } from '../../src/domain/calendar.ts';
import { CATAMARANS } from './catalog/catamarans.ts';
import { CENOTES } from './catalog/cenotes.ts';
import { DIVES } from './catalog/dives.ts';
import { NIGHTLIFE } from './catalog/nightlife.ts';
import { RESTAURANTS } from './catalog/restaurants.ts';
import { TOURS } from './catalog/tours.ts';
import { TRANSFERS } from './catalog/transfers.ts';
import { createDemoSale, type SalePlan } from './create-demo-sale.ts';
import { createCustomer } from './customers.ts';
import { type DemoContext, MINUTES_PER_DAY } from './demo-context.ts';

interface FeaturedSale extends Omit<SalePlan, 'earliestDate'> {
  ageMinutes: number;
  /** The sale's date, in days after today. */
  dayOffset: number;
}

const COUPLE = { adults: 2, children: 0 };

const FEATURED_SALES: FeaturedSale[] = [
  // Still awaiting payment when the history ends.
  {
    seller: 'concierge',
    product: CATAMARANS.islaMujeres,
    customer: createCustomer('Emily Carter', 'en'),
    party: COUPLE,
    ageMinutes: 2,
    dayOffset: 2,
    outcome: 'expired',
  },
  {
    seller: 'teamMember',
    product: CATAMARANS.islaMujeres,
    customer: createCustomer('Isaac Romero', 'es'),
    party: COUPLE,
    ageMinutes: 25,
    dayOffset: 3,
    outcome: 'expired',
  },

  // Paid, for a later date.
  {
    seller: 'concierge',
    product: RESTAURANTS.lagoonDinner,
    customer: createCustomer('Lucas Moreau', 'en'),
    party: COUPLE,
    ageMinutes: 50,
    dayOffset: 1,
    outcome: 'paid',
    details: { notes: 'Aniversario: mesa junto al agua.' },
  },
  {
    seller: 'concierge',
    product: TRANSFERS.airportTransfer,
    customer: createCustomer('Sofía Rey', 'es'),
    party: COUPLE,
    ageMinutes: 1500,
    dayOffset: 3,
    slot: '14:00',
    outcome: 'paid',
    details: { flightNumber: 'AM512', pickupLocation: 'Terminal 4' },
  },
  // The team's week has a sale on a Monday morning too.
  {
    seller: 'teamOwner',
    product: CENOTES.zipLines,
    customer: createCustomer('Grace Whitman', 'en'),
    party: { adults: 4, children: 0 },
    ageMinutes: 70,
    dayOffset: 4,
    outcome: 'paid',
  },

  // Paid for today, for the console to scan.
  {
    seller: 'concierge',
    product: CATAMARANS.islaMujeres,
    customer: createCustomer('Hannah Lindqvist', 'en'),
    party: { adults: 2, children: 1 },
    ageMinutes: MINUTES_PER_DAY + 20,
    dayOffset: 0,
    slot: '14:00',
    outcome: 'paid',
  },
  {
    seller: 'teamMember',
    product: NIGHTLIFE.rooftopNight,
    customer: createCustomer('Caleb Wright', 'en'),
    party: { adults: 4, children: 0 },
    ageMinutes: MINUTES_PER_DAY + 90,
    dayOffset: 0,
    outcome: 'paid',
  },

  // Paid for yesterday and never scanned, so it waits in the operator's queue.
  {
    seller: 'concierge',
    product: DIVES.reefDive,
    customer: createCustomer('Daniel Osei', 'en'),
    party: COUPLE,
    ageMinutes: 3 * MINUTES_PER_DAY,
    dayOffset: -1,
    outcome: 'paid',
  },

  // One of each final state.
  {
    seller: 'concierge',
    product: TOURS.chichenItza,
    customer: createCustomer('Ana Beltrán', 'es'),
    party: COUPLE,
    ageMinutes: 3 * MINUTES_PER_DAY + 70,
    dayOffset: -1,
    outcome: 'checked_in',
  },
  {
    seller: 'concierge',
    product: NIGHTLIFE.rooftopNight,
    customer: createCustomer('Noah Fischer', 'en'),
    party: COUPLE,
    ageMinutes: 2 * MINUTES_PER_DAY + 30,
    dayOffset: -1,
    outcome: 'expired',
  },
  {
    seller: 'concierge',
    product: CATAMARANS.sunsetSail,
    customer: createCustomer('Amelia Grant', 'en'),
    party: COUPLE,
    ageMinutes: 4 * MINUTES_PER_DAY,
    dayOffset: -2,
    outcome: 'cancelled',
  },
  {
    seller: 'concierge',
    product: CENOTES.hiddenCenotes,
    customer: createCustomer('Pablo Estrada', 'es'),
    party: COUPLE,
    ageMinutes: 6 * MINUTES_PER_DAY,
    dayOffset: -4,
    outcome: 'no_show',
  },
  {
    seller: 'concierge',
    product: NIGHTLIFE.cabaret,
    customer: createCustomer('Ruby Collins', 'en'),
    party: COUPLE,
    ageMinutes: 8 * MINUTES_PER_DAY,
    dayOffset: -5,
    outcome: 'refunded',
  },
  {
    seller: 'concierge',
    product: CATAMARANS.islaMujeres,
    customer: createCustomer('Victor Lang', 'en'),
    party: COUPLE,
    ageMinutes: 28 * MINUTES_PER_DAY,
    dayOffset: -26,
    outcome: 'reversed',
  },

  // In two days the catamaran has 4 seats left at 11:30 and none at 14:00.
  {
    seller: 'agency',
    product: CATAMARANS.islaMujeres,
    customer: createCustomer('Megan Foster', 'en'),
    party: { adults: 20, children: 0 },
    ageMinutes: 5 * MINUTES_PER_DAY,
    dayOffset: 2,
    slot: '11:30',
    outcome: 'paid',
    details: { notes: 'Invitados de la boda Foster.' },
  },
  {
    seller: 'agency',
    product: CATAMARANS.islaMujeres,
    customer: createCustomer('Rodrigo Villaseñor', 'es'),
    party: { adults: 14, children: 4 },
    ageMinutes: 4 * MINUTES_PER_DAY,
    dayOffset: 2,
    slot: '14:00',
    outcome: 'paid',
  },
  {
    seller: 'teamOwner',
    product: CATAMARANS.islaMujeres,
    customer: createCustomer('Tessa Morgan', 'en'),
    party: { adults: 6, children: 0 },
    ageMinutes: 2 * MINUTES_PER_DAY,
    dayOffset: 2,
    slot: '14:00',
    outcome: 'paid',
  },
];

/** The sales that put every state on screen, whatever the day and hour. */
export function scheduleFeaturedSales(context: DemoContext): void {
  const { timeline } = context;
  for (const { ageMinutes, dayOffset, ...plan } of FEATURED_SALES) {
    timeline.schedule(timeline.getTimeBeforeEnd(ageMinutes), () =>
      createDemoSale(context, { ...plan, earliestDate: addDays(timeline.endDate, dayOffset) }),
    );
  }
}
