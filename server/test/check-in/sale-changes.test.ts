import { describe, expect, it } from 'vitest';
import { checkInTestSale } from '../support/check-in-factories.ts';
import { createTestProduct } from '../support/factories.ts';
import { buildSaleBody, createTestSale, payTestSale, postSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';
import { setUpPaidSale, TODAY } from './sale-setup.ts';

const server = await useTestServer();
const NEW_DEPARTURE = { date: '2027-01-15', slot: '09:00' };

const postAction = (operator, sale, action, body) =>
  operator.api.post(`/operator/sales/${sale.id}/${action}`).send(body);
const getSale = async (operator, sale) =>
  (await operator.api.get(`/operator/sales/${sale.id}`)).body;

describe('refund', () => {
  const REASON = { reason: 'The port is closed' };

  it('is accepted while the gateway is down, and shown as not completed', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    server.gateway.setAvailable(false);
    const { body } = await postAction(admin, sale, 'refund', REASON);
    expect(body.refund).toMatchObject({ ...REASON, completedAt: null });
  });

  it('is shown as completed once its job has run', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    await postAction(admin, sale, 'refund', REASON);
    await server.runJobs();
    expect((await getSale(admin, sale)).refund.completedAt).toBe('2027-01-11T14:41:00.000Z');
  });

  it('voids the commission of a checked-in sale', async () => {
    const { admin, sale, partner } = await setUpPaidSale(server);
    await checkInTestSale(server, sale);
    await postAction(admin, sale, 'refund', REASON);
    expect((await partner.api.get('/wallet')).body.upcomingPayouts).toEqual([]);
  });

  it('is refused the second time', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    await postAction(admin, sale, 'refund', REASON);
    expect((await postAction(admin, sale, 'refund', REASON)).status).toBe(409);
  });

  it('is refused for an unpaid sale', async () => {
    const { admin, partner } = await setUpPaidSale(server);
    const unpaidSale = await createTestSale(server, partner);
    expect((await postAction(admin, unpaidSale, 'refund', REASON)).status).toBe(409);
  });

  it('needs a reason', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    const { body } = await postAction(admin, sale, 'refund', { reason: '  ' });
    expect(body.fieldErrors).toMatchObject([{ path: 'reason', code: 'required' }]);
  });
});

describe('reschedule', () => {
  it('keeps the amounts and the QR', async () => {
    const { admin, sale, partner } = await setUpPaidSale(server);
    await admin.api
      .patch(`/operator/products/${sale.productId}`)
      .send({ priceAdultMxn: 999_900 })
      .expect(200);
    await postAction(admin, sale, 'reschedule', NEW_DEPARTURE);
    expect((await partner.api.get(`/sales/${sale.id}`)).body).toMatchObject({
      ...NEW_DEPARTURE,
      totalMxn: 300_000,
      voucher: { qrPayload: sale.qrPayload },
    });
  });

  it('mails the voucher again with the new date', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    await server.runJobs();
    await postAction(admin, sale, 'reschedule', NEW_DEPARTURE);
    await server.runJobs();
    expect(server.inbox.getMails(sale.customerEmail)[1].text).toContain('15 Jan');
  });

  it('notifies the seller once when it is repeated', async () => {
    const { admin, sale, partner } = await setUpPaidSale(server);
    await postAction(admin, sale, 'reschedule', NEW_DEPARTURE);
    await postAction(admin, sale, 'reschedule', NEW_DEPARTURE).expect(200);
    const { items } = (await partner.api.get('/notifications')).body;
    expect(items.filter(({ kind }) => kind === 'sale_changed')).toHaveLength(1);
  });

  it('refuses a departure without enough seats', async () => {
    const productId = (await createTestProduct(server, { slotCapacity: 3 })).id;
    const { admin, sale, partner } = await setUpPaidSale(server, { productId });
    await createTestSale(server, partner, { productId, ...NEW_DEPARTURE });
    expect((await postAction(admin, sale, 'reschedule', NEW_DEPARTURE)).body.code).toBe(
      'not_enough_seats',
    );
  });

  it('refuses a checked-in sale', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    await checkInTestSale(server, sale);
    expect((await postAction(admin, sale, 'reschedule', NEW_DEPARTURE)).status).toBe(409);
  });
});

describe("an operator's voucher resend", () => {
  it('goes to the corrected address', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    await postAction(admin, sale, 'voucher/resend', { customerEmail: 'emily.carter@example.com' });
    await server.runJobs();
    expect(server.inbox.getMails('emily.carter@example.com')).toHaveLength(1);
  });
});

describe('closing a departure', () => {
  async function setUpDeparture(slotCapacity = null) {
    const departure = {
      productId: (await createTestProduct(server, { slotCapacity })).id,
      date: TODAY,
      slot: '14:00',
    };
    const setup = await setUpPaidSale(server, departure);
    const closeDeparture = (body = {}) =>
      setup.admin.api
        .post('/operator/slot-closures')
        .send({ ...departure, reason: 'High winds', ...body });
    return { ...setup, departure, closeDeparture };
  }

  it('refunds its paid sales', async () => {
    const { admin, sale, closeDeparture } = await setUpDeparture();
    await closeDeparture();
    expect((await getSale(admin, sale)).state).toBe('refunded');
  });

  it('moves its paid sales to moveTo', async () => {
    const { admin, sale, closeDeparture } = await setUpDeparture();
    await closeDeparture({ moveTo: NEW_DEPARTURE });
    expect(await getSale(admin, sale)).toMatchObject({ state: 'paid', ...NEW_DEPARTURE });
  });

  it('cancels its unpaid sales', async () => {
    const { admin, partner, departure, closeDeparture } = await setUpDeparture();
    const unpaidSale = await createTestSale(server, partner, departure);
    await closeDeparture({ moveTo: NEW_DEPARTURE });
    expect((await getSale(admin, unpaidSale)).state).toBe('cancelled');
  });

  it('leaves checked-in sales and other slots alone', async () => {
    const { partner, sale, departure, closeDeparture } = await setUpDeparture();
    await checkInTestSale(server, sale);
    await payTestSale(
      server,
      await createTestSale(server, partner, { ...departure, slot: '22:00' }),
    );
    expect((await closeDeparture()).body).toEqual({
      cancelledCount: 0,
      movedCount: 0,
      refundedCount: 0,
    });
  });

  it('stops new sales', async () => {
    const { partner, departure, closeDeparture } = await setUpDeparture();
    await closeDeparture();
    const { body } = await postSale(partner, await buildSaleBody(server, departure));
    expect(body.fieldErrors).toMatchObject([{ code: 'slot_closed' }]);
  });

  it('moves no sale when moveTo has seats for only some', async () => {
    const { admin, partner, departure, closeDeparture } = await setUpDeparture(4);
    await payTestSale(server, await createTestSale(server, partner, departure));
    await createTestSale(server, partner, { ...departure, ...NEW_DEPARTURE });
    await closeDeparture({ moveTo: NEW_DEPARTURE }).expect(409);
    expect(
      (await admin.api.get(`/operator/sales?date=${TODAY}&state=paid`)).body.items,
    ).toHaveLength(2);
  });

  it('refunds each sale once when it runs twice concurrently', async () => {
    const { closeDeparture } = await setUpDeparture();
    const responses = await Promise.all([closeDeparture(), closeDeparture()]);
    expect(responses.map(({ body }) => body.refundedCount).sort()).toEqual([0, 1]);
  });

  it('refuses a slot that the product does not have', async () => {
    const { closeDeparture } = await setUpDeparture();
    expect((await closeDeparture({ slot: '03:00' })).body.fieldErrors).toMatchObject([
      { code: 'slot_unknown' },
    ]);
  });
});
