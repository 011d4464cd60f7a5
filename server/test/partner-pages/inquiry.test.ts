import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { leadActivities, leads } from '../../src/db/schema/leads.ts';
import { PRIVACY_NOTICE_VERSION } from '../../src/domain/identity.ts';
import { consumeRateLimit } from '../../src/http/rate-limit.ts';
import {
  ADDRESS_RATE_LIMIT,
  PARTNER_RATE_LIMIT,
} from '../../src/modules/partner-pages/submit-inquiry.ts';
import {
  createApiClient,
  createTestOperator,
  createTestPartner,
  createTestProduct,
} from '../support/factories.ts';
import { createTestLead } from '../support/lead-factories.ts';
import { createTestPage, postTestInquiry } from '../support/partner-page-factories.ts';
import { listNotifications } from '../support/payment-helpers.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const PHONE = '+14165550123';

const listLeads = () => server.db.select().from(leads);
const listNotes = () =>
  server.db.select().from(leadActivities).where(eq(leadActivities.type, 'note'));

function listInvalidFields(html: string) {
  return [...html.matchAll(/name="(\w+)" aria-invalid="true"/g)].map(([, name]) => name);
}

describe('a valid inquiry', () => {
  it("becomes the partner's lead, with the product named in the partner's language", async () => {
    const { partner, page } = await createTestPage(server, { locale: 'es' });
    const product = await createTestProduct(server);
    await postTestInquiry(server, page, { productId: product.id, email: ' Olivia@Example.com' });
    expect(await listLeads()).toMatchObject([
      {
        assignedTo: partner.id,
        source: 'partner_page',
        name: 'Olivia Walsh',
        phone: PHONE,
        email: 'olivia@example.com',
        locale: 'en',
        productId: product.id,
        interest: 'Isla Mujeres en catamarán',
        arrivalDate: '2027-01-14',
        partySize: 4,
      },
    ]);
  });

  it("records the consent with the privacy notice's version", async () => {
    const { page } = await createTestPage(server);
    await postTestInquiry(server, page);
    const operator = await createTestOperator(server);
    expect((await operator.api.get('/operator/leads')).body.items).toMatchObject([
      { privacyNoticeVersion: PRIVACY_NOTICE_VERSION },
    ]);
  });

  it('needs no product and no email', async () => {
    const { page } = await createTestPage(server);
    await postTestInquiry(server, page);
    expect(await listLeads()).toMatchObject([
      { productId: null, email: null, interest: 'Looking for recommendations' },
    ]);
  });

  it('redirects to the confirmation, so that a reload sends nothing', async () => {
    const { page } = await createTestPage(server);
    const { headers } = await postTestInquiry(server, page).expect(303);
    expect(headers.location).toBe(`/with/${page.slug}/sent?lang=en`);
  });

  it.each([
    ['', '\u202a+1 (416) 555-0123\u202c', PHONE],
    ['MX', '+1 416 555 0123', PHONE],
    ['CA', '1 416 555 0123', PHONE],
    ['MX', '044 998 123 4567', '+529981234567'],
    ['GB', '07400 123456', '+447400123456'],
  ])('reads country "%s" and phone "%s"', async (country, phone, expectedPhone) => {
    const { page } = await createTestPage(server);
    await postTestInquiry(server, page, { country, phone });
    expect(await listLeads()).toMatchObject([{ phone: expectedPhone }]);
  });
});

describe('an invalid inquiry', () => {
  it.each([
    ['name', ' \u0000'],
    ['name', 'a'.repeat(121)],
    ['country', ''],
    ['country', 'constructor'],
    ['phone', '555'],
    ['email', 'olivia@'],
    ['date', '2027-01-10'],
    ['date', '2028-01-12'],
    ['date', '2027-02-30'],
    ['partySize', '0'],
    ['partySize', '2.5'],
    ['partySize', '1e99'],
    ['consent', ''],
    ['productId', 'unknown'],
  ])('marks %s for %j and creates no lead', async (field, value) => {
    const { page } = await createTestPage(server);
    await createTestProduct(server);
    const response = await postTestInquiry(server, page, { [field]: value }).expect(422);
    expect([listInvalidFields(response.text), await listLeads()]).toEqual([[field], []]);
  });

  it('keeps what was typed, as text', async () => {
    const { page } = await createTestPage(server);
    await createTestProduct(server, { partnerTypes: ['concierge'] });
    const { id: productId } = await createTestProduct(server);
    const overrides = { productId, name: '"><b>Olivia', email: 'olivia@' };
    const { text } = await postTestInquiry(server, page, overrides);
    for (const expectedHtml of [
      `value="${productId}" selected`,
      'value="&quot;&gt;&lt;b&gt;Olivia"',
      'value="CA" selected',
      'value="(416) 555-0123"',
      'value="olivia@"',
      'value="2027-01-14"',
      'value="4"',
      ' checked>',
    ]) {
      expect(text).toContain(expectedHtml);
    }
  });

  it('shows the form for a request without a body', async () => {
    const { page } = await createTestPage(server);
    const response = await createApiClient(server).post(`/with/${page.slug}/ask`).expect(422);
    expect(listInvalidFields(response.text)).toContain('name');
  });

  it('is refused while the page is off', async () => {
    const { partner, page } = await createTestPage(server);
    await partner.api.patch('/personal-page').send({ isEnabled: false });
    await postTestInquiry(server, page).expect(404);
    expect(await listLeads()).toEqual([]);
  });
});

describe('a phone that is already a lead', () => {
  it('gives one lead and one notification for concurrent identical submissions', async () => {
    const { page } = await createTestPage(server);
    await Promise.all([1, 2, 3].map(() => postTestInquiry(server, page).expect(303)));
    expect(await listLeads()).toHaveLength(1);
    expect(await listNotifications(server, 'lead_assigned')).toHaveLength(1);
  });

  it('gets the same answer as a new one', async () => {
    const { page } = await createTestPage(server);
    const first = await postTestInquiry(server, page);
    const second = await postTestInquiry(server, page, { partySize: '6' });
    expect([second.status, second.text]).toEqual([first.status, first.text]);
  });

  it('adds a different inquiry to the open lead as one note', async () => {
    const { page } = await createTestPage(server);
    const { id: productId } = await createTestProduct(server);
    await postTestInquiry(server, page);
    await Promise.all([1, 2].map(() => postTestInquiry(server, page, { productId })));
    expect(await listNotes()).toMatchObject([
      {
        text: 'Olivia Walsh asked on your page\nArrival: 14 Jan · 4 people · Isla Mujeres by catamaran',
      },
    ]);
  });

  it("never overwrites the lead's fields", async () => {
    const { page } = await createTestPage(server);
    await postTestInquiry(server, page);
    await postTestInquiry(server, page, { name: 'Someone Else', email: 'other@example.com' });
    expect(await listLeads()).toMatchObject([{ name: 'Olivia Walsh', email: null }]);
  });

  it("reaches this partner although it is another partner's lead", async () => {
    await createTestLead(server, await createTestPartner(server), { phone: PHONE });
    const { partner, page } = await createTestPage(server);
    await postTestInquiry(server, page);
    expect(await server.db.$count(leads, eq(leads.assignedTo, partner.id))).toBe(1);
  });
});

describe('rate limits', () => {
  it('refuses an address past its limit on any page, and keeps the input', async () => {
    const { page } = await createTestPage(server);
    for (let count = 0; count < ADDRESS_RATE_LIMIT.maxRequestCount; count++) {
      await postTestInquiry(server, page).expect(303);
    }
    const { page: otherPage } = await createTestPage(server);
    const response = await postTestInquiry(server, otherPage).expect(429);
    expect(response.text).toMatch(/too many requests.*value="Olivia Walsh"/s);
  });

  it('does not count a submission with an invalid field', async () => {
    const { page } = await createTestPage(server);
    for (let count = 0; count < ADDRESS_RATE_LIMIT.maxRequestCount; count++) {
      await postTestInquiry(server, page, { consent: '' });
    }
    expect((await postTestInquiry(server, page)).status).toBe(303);
  });

  it("refuses a new address once the partner's limit is reached", async () => {
    const { partner, page } = await createTestPage(server);
    for (let count = 0; count < PARTNER_RATE_LIMIT.maxRequestCount; count++) {
      await consumeRateLimit(server.dependencies, PARTNER_RATE_LIMIT, partner.id);
    }
    expect((await postTestInquiry(server, page)).status).toBe(429);
  });
});
