import type { z } from 'zod';
import { addDays, toCancunDate } from '../../src/domain/calendar.ts';
import type { InquiryForm } from '../../src/modules/partner-pages/parse-inquiry.ts';
import type { personalPageSchema } from '../../src/modules/partner-pages/schemas.ts';
import { createApiClient, createTestPartner } from './factories.ts';
import type { TestServer } from './test-server.ts';

/** A new approved partner and their published page. */
export async function createTestPage(
  server: TestServer,
  overrides?: Parameters<typeof createTestPartner>[1],
) {
  const partner = await createTestPartner(server, overrides);
  const response = await partner.api.get('/personal-page').expect(200);
  const page: z.output<typeof personalPageSchema> = response.body;
  return { partner, page };
}

/** Submits the English form for 4 people, three days after the clock's date, without a product. */
export function postTestInquiry(
  server: TestServer,
  { slug }: { slug: string },
  overrides: Partial<InquiryForm> = {},
) {
  return createApiClient(server)
    .post(`/with/${slug}/ask?lang=en`)
    .type('form')
    .send({
      name: 'Olivia Walsh',
      country: 'CA',
      phone: '(416) 555-0123',
      date: addDays(toCancunDate(server.clock.getTime()), 3),
      partySize: '4',
      consent: 'on',
      ...overrides,
    });
}
