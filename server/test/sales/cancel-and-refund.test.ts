import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PaymentGatewayError } from '../../src/adapters/payment-gateway.ts';
import { refunds } from '../../src/db/schema/sales.ts';
import { DAY_MS } from '../../src/domain/calendar.ts';
import { applyIntent } from '../../src/modules/sales/apply-intent.ts';
import { completeRefund } from '../../src/modules/sales/complete-refund.ts';
import { lockSale } from '../../src/modules/sales/lock-sale.ts';
import {
  checkInTestSale,
  markTestSaleNoShow,
  refundTestSale,
} from '../support/check-in-factories.ts';
import { createTestOperator, signInTestPartner } from '../support/factories.ts';
import { runContended } from '../support/lock-helpers.ts';
import {
  createOpenedSale,
  deleteQueuedJobs,
  listNotifications,
  readPaymentStatus,
  requestIntent,
  runReconciliation,
} from '../support/payment-helpers.ts';
import { createTestSale, payTestSale } from '../support/sale-factories.ts';
import { createTestTeam } from '../support/team-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const { gateway, clock } = server;

const cancelSale = (partner, sale) => partner.api.post(`/sales/${sale.id}/cancel`).send({});

async function createPaidSale() {
  const openedSale = await createOpenedSale(server);
  await gateway.captureIntent(openedSale.intentId);
  await server.runJobs();
  return openedSale;
}

/** The server's next read of the intent returns `pending`, although the capture precedes its return. */
function captureAfterNextRead(intentId: string): void {
  const { paymentGateway } = server.dependencies;
  const getIntent = vi.spyOn(paymentGateway, 'getIntent').mockImplementationOnce(async () => {
    const pendingIntent = await paymentGateway.getIntent(intentId);
    await gateway.captureIntent(intentId);
    return pendingIntent;
  });
  onTestFinished(() => getIntent.mockRestore());
}

const REFUNDED_CANCELLATION = {
  state: 'cancelled',
  refundCause: 'late_capture',
  intentState: 'refunded',
};

describe('cancelling', () => {
  it('cancels the sale and its intent', async () => {
    const { partner, sale } = await createOpenedSale(server);
    expect((await cancelSale(partner, sale)).body.state).toBe('cancelled');
    await server.runJobs();
    expect((await readPaymentStatus(server, sale)).intentState).toBe('cancelled');
  });

  it('withdraws the card form', async () => {
    const { partner, sale } = await createOpenedSale(server);
    await cancelSale(partner, sale);
    expect((await requestIntent(sale)).status).toBe(409);
  });

  it('can be repeated', async () => {
    const { partner, sale } = await createOpenedSale(server);
    await cancelSale(partner, sale);
    const { body } = await cancelSale(partner, sale);
    expect(body.timeline).toMatchObject([{ type: 'created' }, { type: 'cancelled' }]);
  });

  it('works while the gateway is down', async () => {
    const { partner, sale } = await createOpenedSale(server);
    gateway.setAvailable(false);
    expect((await cancelSale(partner, sale)).body.state).toBe('cancelled');
  });

  it('is refused once the customer has paid, even before the callback', async () => {
    const { partner, sale, intentId } = await createOpenedSale(server);
    gateway.callbacks.mode = 'delay';
    await gateway.captureIntent(intentId);
    const { status, body } = await cancelSale(partner, sale);
    expect([status, body.details]).toEqual([409, { state: 'paid' }]);
  });

  it('is refused when the sale is paid just after its intent was read', async () => {
    const { partner, sale, intentId } = await createOpenedSale(server);
    captureAfterNextRead(intentId);
    expect((await cancelSale(partner, sale)).body.details).toEqual({ state: 'paid' });
  });

  it('is refused after expiry', async () => {
    const { partner, sale } = await createOpenedSale(server);
    clock.advance(DAY_MS);
    expect((await cancelSale(await signInTestPartner(server, partner), sale)).status).toBe(409);
  });

  it("is not found for a teammate's sale", async () => {
    const { owner, member } = await createTestTeam(server);
    expect((await cancelSale(member, await createTestSale(server, owner))).status).toBe(404);
  });

  it('refunds a later capture once, without a voucher', async () => {
    const { partner, sale, intentId } = await createOpenedSale(server);
    await cancelSale(partner, sale);
    await gateway.captureIntent(intentId);
    await gateway.callbacks.send(intentId);
    await server.runJobs();
    expect(await readPaymentStatus(server, sale)).toEqual(REFUNDED_CANCELLATION);
    expect(server.inbox.getMails(sale.customerEmail)).toHaveLength(1);
  });

  it('refunds a capture made just after its intent was read, whose callback arrives later', async () => {
    const { partner, sale, intentId } = await createOpenedSale(server);
    gateway.callbacks.mode = 'delay';
    captureAfterNextRead(intentId);
    await cancelSale(partner, sale).expect(200);
    await gateway.callbacks.release();
    await server.runJobs();
    expect(await readPaymentStatus(server, sale)).toEqual(REFUNDED_CANCELLATION);
  });

  it("never keeps a cancelled sale's money when it waits for the same lock as a callback", async () => {
    const { partner, sale, intentId } = await createOpenedSale(server);
    await runContended<unknown>(server, (tx) => lockSale(tx, sale.id), [
      () => cancelSale(partner, sale),
      () => gateway.captureIntent(intentId),
    ]);
    await server.runJobs();
    expect([
      { state: 'paid', deliveryState: 'sent', intentState: 'succeeded' },
      REFUNDED_CANCELLATION,
    ]).toContainEqual(await readPaymentStatus(server, sale));
  });
});

describe('a refund', () => {
  it.each([
    ['paid', () => undefined],
    ['checked_in', checkInTestSale],
    ['no_show', markTestSaleNoShow],
  ])('made at the gateway turns a %s sale into refunded', async (_state, advanceSale) => {
    const { sale, intentId } = await createPaidSale();
    clock.setTime('2027-01-13T10:00:00-05:00');
    await advanceSale(server, sale);
    await gateway.overwriteIntent(intentId, { state: 'refunded' });
    await gateway.callbacks.send(intentId);
    expect((await readPaymentStatus(server, sale)).state).toBe('refunded');
  });

  it('is not undone by an older report of the capture', async () => {
    const { sale, intentId } = await createOpenedSale(server);
    await gateway.overwriteIntent(intentId, { state: 'succeeded' });
    const olderReport = await server.dependencies.paymentGateway.getIntent(intentId);
    await gateway.overwriteIntent(intentId, { state: 'refunded' });
    await gateway.callbacks.send(intentId);
    expect((await applyIntent(server.dependencies, sale.id, olderReport)).state).toBe('expired');
  });

  it('voids the voucher at once while the gateway is down', async () => {
    const { sale } = await createPaidSale();
    gateway.setAvailable(false);
    await refundTestSale(server, sale);
    await expect(checkInTestSale(server, sale)).rejects.toMatchObject({ status: 409 });
  });

  it('is retried until the gateway completes it', async () => {
    const { sale } = await createPaidSale();
    gateway.setAvailable(false);
    await refundTestSale(server, sale);
    await server.runJobs();
    gateway.setAvailable(true);
    await server.runJobs();
    expect(await server.db.select().from(refunds)).toMatchObject([
      { completedAt: clock.getTime() },
    ]);
  });

  it('counts each attempt that fails at the gateway', async () => {
    const { sale } = await createPaidSale();
    gateway.setAvailable(false);
    await refundTestSale(server, sale);
    await expect(completeRefund(server.dependencies, sale.id)).rejects.toThrow(PaymentGatewayError);
    expect(await server.db.select().from(refunds)).toMatchObject([
      { failureCount: 1, completedAt: null },
    ]);
  });

  it("is mailed to the customer without the operator's reason", async () => {
    const { sale } = await createPaidSale();
    await refundTestSale(server, sale);
    await server.runJobs();
    const [, notice] = server.inbox.getMails(sale.customerEmail);
    expect(notice.text).toContain('voucher is no longer valid');
    expect(notice.text).not.toContain('The port is closed');
  });

  it('notifies each share holder without naming the customer', async () => {
    const { member } = await createTestTeam(server);
    const sale = await createTestSale(server, member);
    await payTestSale(server, sale);
    await refundTestSale(server, sale);
    const notifications = await listNotifications(server, 'sale_refunded');
    expect(notifications).toHaveLength(2);
    expect(JSON.stringify(notifications)).not.toContain('Emily');
  });
});

describe('reconciliation', () => {
  it('pays a sale whose callback never arrives', async () => {
    const { sale, intentId } = await createOpenedSale(server);
    gateway.callbacks.mode = 'drop';
    await gateway.captureIntent(intentId);
    await runReconciliation(server);
    expect((await readPaymentStatus(server, sale)).state).toBe('paid');
  });

  it('reads a paid intent daily', async () => {
    const { sale, intentId } = await createPaidSale();
    await gateway.overwriteIntent(intentId, { state: 'refunded' });
    await runReconciliation(server);
    expect((await readPaymentStatus(server, sale)).state).toBe('paid');
    clock.advance(DAY_MS);
    await runReconciliation(server);
    expect((await readPaymentStatus(server, sale)).state).toBe('refunded');
  });

  it("stops reading a paid intent 30 days after the sale's date", async () => {
    const { sale, intentId } = await createPaidSale();
    clock.setTime('2027-02-13T12:00:00-05:00');
    await runReconciliation(server);
    await gateway.overwriteIntent(intentId, { state: 'refunded' });
    clock.advance(DAY_MS);
    await runReconciliation(server);
    expect((await readPaymentStatus(server, sale)).state).toBe('paid');
  });

  it('reads a paid intent again after an old sale is rescheduled', async () => {
    const { sale, intentId } = await createPaidSale();
    clock.setTime('2027-02-13T12:00:00-05:00');
    await runReconciliation(server);
    const admin = await createTestOperator(server);
    await admin.api
      .post(`/operator/sales/${sale.id}/reschedule`)
      .send({ date: '2027-02-20', slot: '09:00' })
      .expect(200);
    await gateway.overwriteIntent(intentId, { state: 'refunded' });
    await runReconciliation(server);
    expect((await readPaymentStatus(server, sale)).state).toBe('refunded');
  });

  it('completes a refund whose job was lost', async () => {
    const { sale } = await createPaidSale();
    await refundTestSale(server, sale);
    await deleteQueuedJobs(server);
    await runReconciliation(server);
    expect((await readPaymentStatus(server, sale)).intentState).toBe('refunded');
  });

  it('cancels an intent whose job was lost', async () => {
    const { partner, sale } = await createOpenedSale(server);
    await cancelSale(partner, sale);
    await deleteQueuedJobs(server);
    await runReconciliation(server);
    await server.runJobs();
    expect((await readPaymentStatus(server, sale)).intentState).toBe('cancelled');
  });
});
