import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { sales } from '../../src/db/schema/sales.ts';
import { DAY_MS } from '../../src/domain/calendar.ts';
import {
  checkInTestSale,
  markTestSaleNoShow,
  refundTestSale,
} from '../support/check-in-factories.ts';
import { createTestPartner, createTestProduct } from '../support/factories.ts';
import { createOpenedSale } from '../support/payment-helpers.ts';
import { createTestSale, payTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const QR_IMAGE_PREFIX = 'data:image/png';

const readPage = async (url: string) => (await fetch(url)).text();

const createSale = async (overrides = {}) =>
  createTestSale(server, await createTestPartner(server), overrides);

async function readVoucherPage(overrides = {}) {
  const sale = await createSale(overrides);
  await payTestSale(server, sale);
  return readPage(sale.paymentLinkUrl);
}

describe('the payment page', () => {
  it('changes nothing when a link preview fetches it three times', async () => {
    const sale = await createSale();
    const rowsBefore = await server.db.select().from(sales);
    for (const method of ['HEAD', 'GET', 'GET']) await fetch(sale.paymentLinkUrl, { method });
    expect(await server.db.select().from(sales)).toEqual(rowsBefore);
    expect(server.gateway.listIntents()).toEqual([]);
  });

  it.each([
    ['', 'Fri 15 Jan 2027'],
    ['?lang=es', 'Vie 15 ene 2027'],
  ])("with the query '%s' names the date as %s", async (query, expectedDate) => {
    const sale = await createSale({ date: '2027-01-15' });
    expect(await readPage(sale.paymentLinkUrl + query)).toContain(expectedDate);
  });

  it('allows no inline script or style', async () => {
    const { headers } = await fetch((await createSale()).paymentLinkUrl);
    expect(headers.get('Content-Security-Policy')).toContain(
      "script-src 'self'; style-src 'self';",
    );
  });

  it('is at most 60 KB compressed with its styles, script, logo and fonts', async () => {
    const page = await readPage((await createSale()).paymentLinkUrl);
    const stylesheet = await readPage(`${server.url}/static/base.css`);
    let byteCount = gzipSync(page).length;
    for (const path of new Set((page + stylesheet).match(/\/static\/[\w./-]+/g))) {
      byteCount += gzipSync(await (await fetch(server.url + path)).arrayBuffer()).length;
    }
    expect(byteCount).toBeLessThanOrEqual(60_000);
  });

  it('opens when the link was pasted with a full stop', async () => {
    expect((await fetch(`${(await createSale()).paymentLinkUrl}.`)).status).toBe(200);
  });

  it.each(['unknown', '%00', '%E0'])('says that the link %s is not found', async (token) => {
    const response = await fetch(`${server.url}/pay/${token}?lang=en`);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('We can’t find this link');
  });

  it('says that a cancelled link was cancelled', async () => {
    const { partner, sale } = await createOpenedSale(server);
    await partner.api.post(`/sales/${sale.id}/cancel`);
    expect(await readPage(sale.paymentLinkUrl)).toContain('This link was cancelled');
  });

  it('has no card form past expiresAt', async () => {
    const sale = await createSale();
    server.clock.advance(DAY_MS);
    expect(await readPage(sale.paymentLinkUrl)).not.toContain('<iframe');
  });
});

describe.each([
  ['payment', async (overrides) => readPage((await createSale(overrides)).paymentLinkUrl)],
  ['voucher', readVoucherPage],
])('the %s page', (_pageName, openPage) => {
  it('names the operator, support, the cancellation policy and the currency', async () => {
    const cancellationPolicy = {
      es: 'Gratis hasta un día antes.',
      en: 'Free until the day before.',
    };
    const product = await createTestProduct(server, { cancellationPolicy });
    const page = await openPage({ productId: product.id });
    const facts = [
      'Sacbé Experiencias',
      '+52 998 555 0100',
      cancellationPolicy.en,
      'Mexican pesos',
    ];
    expect(facts.filter((fact) => !page.includes(fact))).toEqual([]);
  });

  it('names the product and not the customer in its preview', async () => {
    const [head] = (await openPage({})).split('</head>');
    expect(head).toContain('og:title" content="Isla Mujeres by catamaran"');
    expect(head).not.toContain('Emily');
  });

  it('names no commission', async () => {
    expect(await openPage({})).not.toMatch(/commission|\$300\b/i);
  });
});

describe('the return page', () => {
  it('shows that the payment is processing while the gateway is down', async () => {
    const { sale } = await createOpenedSale(server);
    server.gateway.setAvailable(false);
    expect(await readPage(`${sale.paymentLinkUrl}/return`)).toContain('Confirming your payment');
  });

  it('learns of a capture by polling when no callback arrives', async () => {
    const { sale, intentId } = await createOpenedSale(server);
    await server.gateway.overwriteIntent(intentId, { state: 'succeeded' });
    const response = await fetch(`${sale.paymentLinkUrl}/sync`, { method: 'POST' });
    expect(await response.json()).toEqual({ state: 'paid' });
  });
});

describe('the voucher', () => {
  it('has the QR and the meeting point with a map link', async () => {
    const page = await readVoucherPage();
    expect(page).toContain(QR_IMAGE_PREFIX);
    expect(page).toMatch(/Marina Punta Norte, pier 2[^]*query=21.1441,-86.7874/);
  });

  it('has the pickup location instead of the meeting point', async () => {
    const page = await readVoucherPage({ pickupLocation: 'Hotel Coral lobby' });
    expect(page).toContain('Hotel Coral lobby');
    expect(page).not.toContain('Marina Punta Norte');
  });

  it("keeps a customer's name as text", async () => {
    const page = await readVoucherPage({ customerName: '<script>alert(1)</script>' });
    expect(page).toContain('&lt;script&gt;alert(1)');
    expect(page).not.toContain('<script>');
  });

  it.each([
    ['This voucher was used', checkInTestSale],
    ['We didn’t see you check in', markTestSaleNoShow],
    ['We’re refunding MX$3,000', refundTestSale],
  ])('says "%s" and has no QR once that happened', async (expectedText, advanceSale) => {
    const sale = await createSale();
    await payTestSale(server, sale);
    server.clock.setTime('2027-01-13T10:00:00-05:00');
    await advanceSale(server, sale);
    const page = await readPage(sale.paymentLinkUrl);
    expect(page).toContain(expectedText);
    expect(page).not.toContain(QR_IMAGE_PREFIX);
  });

  it('has a calendar file that starts at the slot in Cancún', async () => {
    const sale = await createSale();
    await payTestSale(server, sale);
    const response = await fetch(`${sale.paymentLinkUrl}/calendar.ics`);
    expect(response.headers.get('Content-Type')).toContain('text/calendar');
    expect(await response.text()).toContain('DTSTART:20270113T140000Z');
  });

  it('has no calendar file before payment', async () => {
    expect((await fetch(`${(await createSale()).paymentLinkUrl}/calendar.ics`)).status).toBe(404);
  });
});
