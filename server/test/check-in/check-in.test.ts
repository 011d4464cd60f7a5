import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/domain/calendar.ts';
import { markTestSaleNoShow, refundTestSale } from '../support/check-in-factories.ts';
import { createTestProduct } from '../support/factories.ts';
import { createTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';
import { setUpPaidSale } from './sale-setup.ts';

const server = await useTestServer();

const postCheckIn = (operator, body) => operator.api.post('/operator/check-ins').send(body);
const listNotificationKinds = async (partner) =>
  (await partner.api.get('/notifications')).body.items.map((item) => item.kind);

describe('check-in', () => {
  it('accepts the QR payload', async () => {
    const { scanner, sale } = await setUpPaidSale(server);
    const { body } = await postCheckIn(scanner, { qrPayload: sale.qrPayload });
    expect(body).toMatchObject({
      id: sale.id,
      state: 'checked_in',
      checkedInAt: '2027-01-11T14:41:00.000Z',
    });
  });

  it('accepts the booking code as a person types it', async () => {
    const { scanner, sale } = await setUpPaidSale(server);
    const bookingCode = ` ${sale.code.slice(0, 4)}-${sale.code.slice(4)} `.toLowerCase();
    expect((await postCheckIn(scanner, { bookingCode })).body.state).toBe('checked_in');
  });

  it('moves the commission to the next payout', async () => {
    const { scanner, sale, partner } = await setUpPaidSale(server);
    await postCheckIn(scanner, { qrPayload: sale.qrPayload });
    expect((await partner.api.get('/wallet')).body).toMatchObject({
      pendingCheckInMxn: 0,
      upcomingPayouts: [{ payDate: '2027-01-22', amountMxn: 30_000 }],
    });
  });

  it('notifies the seller', async () => {
    const { scanner, sale, partner } = await setUpPaidSale(server);
    await postCheckIn(scanner, { qrPayload: sale.qrPayload });
    expect(await listNotificationKinds(partner)).toContain('sale_checked_in');
  });

  it('records the scanner in the audit log', async () => {
    const { scanner, admin, sale } = await setUpPaidSale(server);
    await postCheckIn(scanner, { qrPayload: sale.qrPayload });
    const { body } = await admin.api.get(`/operator/audit-entries?entityId=${sale.id}`);
    expect(body.items).toMatchObject([
      { action: 'sale.check_in', operatorEmail: scanner.email, entityName: sale.code },
    ]);
  });

  it('reports the time of the first scan to a second one', async () => {
    const { scanner, sale } = await setUpPaidSale(server);
    await postCheckIn(scanner, { qrPayload: sale.qrPayload });
    server.clock.advance(5 * MINUTE_MS);
    const { status, body } = await postCheckIn(scanner, { qrPayload: sale.qrPayload });
    expect([status, body.code, body.details.checkedInAt]).toEqual([
      409,
      'already_checked_in',
      '2027-01-11T14:41:00.000Z',
    ]);
  });

  it('admits one of five concurrent scans', async () => {
    const { scanner, sale } = await setUpPaidSale(server);
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postCheckIn(scanner, { qrPayload: sale.qrPayload })),
    );
    expect(responses.map(({ body }) => body.state ?? body.code).sort()).toEqual([
      ...Array(4).fill('already_checked_in'),
      'checked_in',
    ]);
  });

  it("refuses another product's voucher", async () => {
    const { scanner, sale } = await setUpPaidSale(server);
    const productId = (await createTestProduct(server)).id;
    const { body } = await postCheckIn(scanner, { qrPayload: sale.qrPayload, productId });
    expect(body.code).toBe('product_mismatch');
  });

  it("refuses another day's voucher", async () => {
    const { scanner, sale } = await setUpPaidSale(server, { date: '2027-01-12' });
    expect((await postCheckIn(scanner, { qrPayload: sale.qrPayload })).body.code).toBe(
      'date_mismatch',
    );
  });

  it("accepts another day's voucher with allowDateMismatch", async () => {
    const { scanner, sale } = await setUpPaidSale(server, { date: '2027-01-12' });
    const { body } = await postCheckIn(scanner, {
      qrPayload: sale.qrPayload,
      allowDateMismatch: true,
    });
    expect(body.state).toBe('checked_in');
  });

  it("compares dates in Cancún's time zone", async () => {
    const { scanner, sale } = await setUpPaidSale(server, { slot: '22:00' });
    server.clock.setTime(new Date('2027-01-12T03:00:00Z'));
    expect((await postCheckIn(scanner, { qrPayload: sale.qrPayload })).body.state).toBe(
      'checked_in',
    );
  });

  it('refuses an unpaid sale', async () => {
    const { scanner, partner } = await setUpPaidSale(server);
    const unpaidSale = await createTestSale(server, partner);
    expect((await postCheckIn(scanner, { bookingCode: unpaidSale.code })).body.code).toBe(
      'sale_not_paid',
    );
  });

  it('refuses a voucher that was refunded while the gateway was down', async () => {
    const { scanner, sale } = await setUpPaidSale(server);
    server.gateway.setAvailable(false);
    await refundTestSale(server, sale);
    await server.runJobs();
    expect((await postCheckIn(scanner, { qrPayload: sale.qrPayload })).body.code).toBe(
      'sale_refunded',
    );
  });

  it('corrects a no-show', async () => {
    const { scanner, sale } = await setUpPaidSale(server);
    await markTestSaleNoShow(server, sale);
    expect((await postCheckIn(scanner, { qrPayload: sale.qrPayload })).body.state).toBe(
      'checked_in',
    );
  });

  it.each([
    [{ qrPayload: 'unknown\u0000payload' }, 404],
    [{ bookingCode: '--' }, 404],
    [{}, 422],
    [{ qrPayload: 'a', bookingCode: 'b' }, 422],
  ])('answers %j with status %i', async (body, expectedStatus) => {
    const { scanner } = await setUpPaidSale(server);
    expect((await postCheckIn(scanner, body)).status).toBe(expectedStatus);
  });

  it('shows a scanner no contact details, amounts or seller', async () => {
    const { scanner, sale } = await setUpPaidSale(server);
    const { text } = await postCheckIn(scanner, { qrPayload: sale.qrPayload });
    expect(text).not.toMatch(/Mxn|customerPhone|customerEmail|seller/);
  });

  it('shows an admin the whole sale', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    const { body } = await postCheckIn(admin, { qrPayload: sale.qrPayload });
    expect(body).toMatchObject({
      totalMxn: 300_000,
      shares: [{ percent: 100, amountMxn: 30_000 }],
    });
  });
});

describe('no-show', () => {
  const postNoShow = (operator, sale, body = {}) =>
    operator.api.post(`/operator/sales/${sale.id}/no-show`).send(body);

  it('leaves the partner without a commission', async () => {
    const { scanner, sale, partner } = await setUpPaidSale(server);
    await postNoShow(scanner, sale).expect(200);
    expect((await partner.api.get('/wallet')).body).toMatchObject({
      pendingCheckInMxn: 0,
      upcomingPayouts: [],
    });
  });

  it('notifies the seller', async () => {
    const { scanner, sale, partner } = await setUpPaidSale(server);
    await postNoShow(scanner, sale);
    expect(await listNotificationKinds(partner)).toContain('sale_no_show');
  });

  it('needs allowDateMismatch on another day', async () => {
    const { scanner, sale } = await setUpPaidSale(server, { date: '2027-01-12' });
    expect((await postNoShow(scanner, sale)).body.code).toBe('date_mismatch');
  });

  it('is refused after a check-in', async () => {
    const { scanner, sale } = await setUpPaidSale(server);
    await postCheckIn(scanner, { qrPayload: sale.qrPayload });
    expect((await postNoShow(scanner, sale)).body.code).toBe('invalid_sale_state');
  });
});
