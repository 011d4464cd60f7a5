import { createLead } from '../../src/modules/leads/create-lead.ts';
import type { NewLead } from '../../src/modules/leads/operator-schemas.ts';
import { createTestOperator } from './factories.ts';
import type { TestServer } from './test-server.ts';

// Each lead gets its own phone, because two open leads with one phone are refused.
let nextSubscriberNumber = 2_200_000;

/** The body of `POST /operator/leads`: four people who arrive the day after the test clock's start. */
export function buildLeadInput(partner: { id: string }, overrides: Partial<NewLead> = {}): NewLead {
  return {
    assignedTo: partner.id,
    name: 'Olivia Walsh',
    phone: `+1416${nextSubscriberNumber++}`,
    email: 'olivia@example.com',
    locale: 'en',
    interest: 'Cenotes with two kids',
    arrivalDate: '2027-01-12',
    partySize: 4,
    ...overrides,
  };
}

/** A new lead that an operator assigned to `partner`. */
export async function createTestLead(
  server: TestServer,
  partner: { id: string },
  overrides: Partial<NewLead> = {},
) {
  const operator = await createTestOperator(server);
  return createLead(server.dependencies, buildLeadInput(partner, overrides), {
    source: 'operator',
    operator,
  });
}
