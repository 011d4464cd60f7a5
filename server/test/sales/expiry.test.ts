import { describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/calendar.ts';
import { createTestPartner, createTestProduct, signInTestPartner } from '../support/factories.ts';
import {
  createOpenedSale,
  listNotifications,
  readPaymentStatus,
  requestIntent,
} from '../support/payment-helpers.ts';
import { createTestSale, payTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const { gateway, clock } = server;

/** Captures `offsetMs` after expiry, holds the callback, and moves to 2 minutes after expiry. */
async function captureAroundExpiry(offsetMs: number, overrides = {}) {
  const { sale, intentId } = await createOpenedSale(server, overrides);
  const expiresAt = new Date(sale.expiresAt);
  gateway.callbacks.mode = 'delay';
  clock.setTime(addMilliseconds(expiresAt, offsetMs));
  await gateway.captureIntent(intentId);
  clock.setTime(addMilliseconds(expiresAt, 2 * MINUTE_MS));
  return sale;
}

/** The sweep cannot see a capture, so it stores `expired`. */
async function expireWhileGatewayIsDown() {
  gateway.setAvailable(false);
  await server.runScheduledTask('expire_sales');
  gateway.setAvailable(true);
}

async function deliverCallbacks() {
  await gateway.callbacks.release();
  await server.runJobs();
}

const REFUNDED_LATE_CAPTURE = {
  state: 'expired',
  refundCause: 'late_capture',
  intentState: 'refunded',
};

describe('an unpaid sale', () => {
  it('acceptance check 6: is expired after 24 hours, and its link says so', async () => {
    const partner = await createTestPartner(server);
    const sale = await createTestSale(server, partner);
    clock.advance(DAY_MS);
    await server.runScheduledTask('expire_sales');
    expect((await readPaymentStatus(server, sale)).state).toBe('expired');
    expect(await (await fetch(sale.paymentLinkUrl)).text()).toContain('This link has expired');
  });

  it('is not expired a millisecond early', async () => {
    const { sale } = await createOpenedSale(server);
    clock.advance(DAY_MS - 1);
    await server.runScheduledTask('expire_sales');
    expect((await readPaymentStatus(server, sale)).state).toBe('awaiting_payment');
  });

  it('is shown as expired and gets no card form before the sweep', async () => {
    const { partner, sale } = await createOpenedSale(server);
    clock.advance(DAY_MS);
    const { api } = await signInTestPartner(server, partner);
    expect((await requestIntent(sale)).status).toBe(409);
    expect((await api.get(`/sales/${sale.id}`)).body).toMatchObject({
      state: 'expired',
      timeline: [{ type: 'created' }, { type: 'expired' }],
      commissionStatus: { status: 'not_sold' },
    });
  });

  it('has its intent cancelled on expiry', async () => {
    const { sale } = await createOpenedSale(server);
    clock.advance(DAY_MS);
    await server.runScheduledTask('expire_sales');
    await server.runJobs();
    expect((await readPaymentStatus(server, sale)).intentState).toBe('cancelled');
  });

  it('notifies the seller once when two sweeps expire it together', async () => {
    await createOpenedSale(server);
    clock.advance(DAY_MS);
    await Promise.all([1, 2].map(() => server.runScheduledTask('expire_sales')));
    expect(await listNotifications(server, 'sale_expired')).toHaveLength(1);
  });

  it.each(['cancelled', 'refunded'] as const)('expires when its intent is %s', async (state) => {
    const { sale, intentId } = await createOpenedSale(server);
    await gateway.overwriteIntent(intentId, { state });
    await gateway.callbacks.send(intentId);
    expect((await readPaymentStatus(server, sale)).state).toBe('expired');
  });
});

describe('the expiry warning', () => {
  async function countWarningsAfter(durationMs: number) {
    clock.advance(durationMs);
    await server.runScheduledTask('warn_of_expiring_sales');
    return (await listNotifications(server, 'sale_expiring')).length;
  }

  it('is sent once, two hours before expiry', async () => {
    await createOpenedSale(server);
    expect(await countWarningsAfter(21 * HOUR_MS)).toBe(0);
    expect(await countWarningsAfter(HOUR_MS)).toBe(1);
    expect(await countWarningsAfter(HOUR_MS)).toBe(1);
  });

  it('is not sent for a paid sale', async () => {
    await payTestSale(server, (await createOpenedSale(server)).sale);
    expect(await countWarningsAfter(23 * HOUR_MS)).toBe(0);
  });

  it('is not sent for a link that was just created', async () => {
    clock.setTime('2027-01-11T21:00:00-05:00');
    await createOpenedSale(server, { date: '2027-01-11', slot: '22:00' });
    expect(await countWarningsAfter(5 * MINUTE_MS)).toBe(0);
  });
});

describe('a capture 10 seconds before expiry', () => {
  it('pays the sale when the callback arrives 2 minutes after', async () => {
    const sale = await captureAroundExpiry(-10_000);
    await deliverCallbacks();
    expect((await readPaymentStatus(server, sale)).state).toBe('paid');
  });

  it('is found by the sweep', async () => {
    const sale = await captureAroundExpiry(-10_000);
    await server.runScheduledTask('expire_sales');
    expect((await readPaymentStatus(server, sale)).state).toBe('paid');
  });

  it('pays a sale already stored as expired while its seats are free', async () => {
    const product = await createTestProduct(server, { slotCapacity: 2 });
    const sale = await captureAroundExpiry(-10_000, { productId: product.id });
    await expireWhileGatewayIsDown();
    await deliverCallbacks();
    expect(await readPaymentStatus(server, sale)).toEqual({
      state: 'paid',
      deliveryState: 'sent',
      intentState: 'succeeded',
    });
  });

  it('is refunded when its seats were sold meanwhile', async () => {
    const { id: productId } = await createTestProduct(server, { slotCapacity: 2 });
    const sale = await captureAroundExpiry(-10_000, { productId });
    await expireWhileGatewayIsDown();
    await createOpenedSale(server, { productId, date: sale.date });
    await deliverCallbacks();
    expect(await readPaymentStatus(server, sale)).toEqual(REFUNDED_LATE_CAPTURE);
  });

  it('stays refunded when the seats become free after the decision', async () => {
    const { id: productId } = await createTestProduct(server, { slotCapacity: 2 });
    const sale = await captureAroundExpiry(-10_000, { productId });
    await expireWhileGatewayIsDown();
    const otherBooking = await createOpenedSale(server, { productId, date: sale.date });
    await gateway.callbacks.release();
    await otherBooking.partner.api.post(`/sales/${otherBooking.sale.id}/cancel`).expect(200);
    await fetch(`${sale.paymentLinkUrl}/return`);
    await server.runJobs();
    expect(await readPaymentStatus(server, sale)).toEqual(REFUNDED_LATE_CAPTURE);
  });

  it('is refunded when the sale is stored as expired and its slot has started', async () => {
    const sale = await captureAroundExpiry(-10_000, { date: '2027-01-11', slot: '14:00' });
    await expireWhileGatewayIsDown();
    await deliverCallbacks();
    expect(await readPaymentStatus(server, sale)).toEqual(REFUNDED_LATE_CAPTURE);
  });
});

describe('a capture after expiry', () => {
  it('is refunded', async () => {
    const sale = await captureAroundExpiry(1);
    await deliverCallbacks();
    expect(await readPaymentStatus(server, sale)).toEqual(REFUNDED_LATE_CAPTURE);
  });

  it('is explained to the customer in one mail', async () => {
    const sale = await captureAroundExpiry(1);
    await deliverCallbacks();
    await server.runJobs();
    expect(server.inbox.getMails(sale.customerEmail)).toMatchObject([
      {
        subject: expect.stringContaining('We’re refunding MX$3,000'),
        text: expect.stringContaining('after the link had expired'),
      },
    ]);
  });
});
