import type { LostReasonCode } from '../../src/domain/lead.ts';
import { CATAMARANS } from './catalog/catamarans.ts';
import type { DemoProduct } from './catalog/demo-product.ts';
import { TOURS } from './catalog/tours.ts';
import { createCustomer, type Customer } from './customers.ts';
import { MINUTES_PER_DAY } from './demo-context.ts';
import type { PartnerKey } from './test-logins.ts';

export interface DemoLead {
  assignee: PartnerKey;
  customer: Customer;
  interest: string;
  partySize: number;
  ageMinutes: number;
  /** The arrival date, in days after today. */
  arrivalDayOffset: number;
  /** The product that the traveller asked about on the partner's own page. */
  pageProduct?: DemoProduct;
  /** What the partner did after writing to the traveller. Absent while the lead is new. */
  progress?: {
    note?: string;
    isFollowUpDue?: boolean;
    lostReason?: LostReasonCode;
    soldProduct?: DemoProduct;
  };
}

export const DEMO_LEADS: DemoLead[] = [
  {
    assignee: 'concierge',
    customer: createCustomer('Olivia Walsh', 'en'),
    interest: 'Cenotes with two kids',
    partySize: 4,
    ageMinutes: 12,
    arrivalDayOffset: 1,
  },
  {
    assignee: 'concierge',
    customer: createCustomer('Hana Kim', 'en'),
    interest: 'Private catamaran, sunset',
    partySize: 6,
    ageMinutes: 130,
    arrivalDayOffset: 13,
  },
  {
    assignee: 'concierge',
    customer: createCustomer('Mateo Silva', 'es'),
    interest: 'Cena de aniversario',
    partySize: 2,
    ageMinutes: 2 * MINUTES_PER_DAY,
    arrivalDayOffset: 3,
    progress: {
      note: 'Es sorpresa: escribirle solo a él. Quiere ver el atardecer.',
      isFollowUpDue: true,
    },
  },
  {
    assignee: 'concierge',
    customer: createCustomer('Jonas Berg', 'en'),
    interest: 'First dive, not certified',
    partySize: 2,
    ageMinutes: 3 * MINUTES_PER_DAY,
    arrivalDayOffset: 22,
    progress: { note: 'Confirma cuando compre sus vuelos.' },
  },
  {
    assignee: 'concierge',
    customer: createCustomer('Clara Whitfield', 'en'),
    interest: 'Mayan ruins without the crowds',
    partySize: 2,
    ageMinutes: 5 * MINUTES_PER_DAY,
    arrivalDayOffset: 3,
    progress: { soldProduct: TOURS.chichenItza },
  },
  {
    assignee: 'concierge',
    customer: createCustomer('Gabriela Ponce', 'es'),
    interest: 'Catamarán con amigas',
    partySize: 3,
    ageMinutes: 19 * MINUTES_PER_DAY,
    arrivalDayOffset: -16,
    progress: { soldProduct: CATAMARANS.islaMujeres },
  },
  {
    assignee: 'concierge',
    customer: createCustomer('Henry Dalton', 'en'),
    interest: 'Yacht for a birthday',
    partySize: 8,
    ageMinutes: 9 * MINUTES_PER_DAY,
    arrivalDayOffset: 6,
    progress: { lostReason: 'too_expensive' },
  },
  {
    assignee: 'driver',
    customer: createCustomer('Laura Bishop', 'en'),
    interest: 'Airport transfer with a child seat',
    partySize: 3,
    ageMinutes: 40,
    arrivalDayOffset: 2,
  },
  {
    assignee: 'guide',
    customer: createCustomer('Martín Echeverría', 'es'),
    interest: 'Ruinas de Cobá y un cenote',
    partySize: 2,
    ageMinutes: 75,
    arrivalDayOffset: 4,
  },
  {
    assignee: 'creator',
    customer: createCustomer('Skye Palmer', 'en'),
    interest: TOURS.pinkLagoon.name.en,
    partySize: 2,
    ageMinutes: 20,
    arrivalDayOffset: 8,
    pageProduct: TOURS.pinkLagoon,
  },
  {
    assignee: 'agency',
    customer: createCustomer('Adrian Cole', 'en'),
    interest: 'Company retreat: a yacht day and a dinner',
    partySize: 10,
    ageMinutes: MINUTES_PER_DAY,
    arrivalDayOffset: 30,
    progress: { note: 'Necesita la propuesta en inglés.' },
  },
  {
    assignee: 'teamOwner',
    customer: createCustomer('Natalia Bustos', 'es'),
    interest: 'Despedida de soltera, vida nocturna',
    partySize: 7,
    ageMinutes: 110,
    arrivalDayOffset: 9,
  },
];
