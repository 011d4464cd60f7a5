import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/domain/calendar.ts';
import { checkInTestSale, refundTestSale } from '../support/check-in-factories.ts';
import { createTestPartner, signInTestPartner } from '../support/factories.ts';
import { setCancunTime } from '../support/payout-factories.ts';
import { createTestSale, payTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';
import { setUpPaidSale, TODAY } from './sale-setup.ts';

const server = await useTestServer();

const listSaleIds = async (admin, query) =>
  (await admin.api.get('/operator/sales').query(query).expect(200)).body.items.map(
    (sale) => sale.id,
  );

describe('the manifest', () => {
  it("lists today's paid bookings with their pickups", async () => {
    const { scanner, partner, sale } = await setUpPaidSale(server, {
      pickupLocation: 'Hotel Coral',
    });
    await createTestSale(server, partner, { date: TODAY, slot: '14:00' });
    await payTestSale(server, await createTestSale(server, partner, { date: '2027-01-12' }));
    const { body } = await scanner.api.get('/operator/manifest');
    expect(body.bookings).toMatchObject([{ id: sale.id, pickupLocation: 'Hotel Coral' }]);
  });

  it('counts the guests of each departure', async () => {
    const { scanner, partner, sale } = await setUpPaidSale(server);
    const departure = { productId: sale.productId, date: TODAY, slot: '14:00' };
    await payTestSale(server, await createTestSale(server, partner, { ...departure, children: 1 }));
    await checkInTestSale(server, sale);
    const { body } = await scanner.api.get('/operator/manifest');
    expect(body.departures).toMatchObject([
      { bookingCount: 2, guestCount: 5, checkedInGuestCount: 2 },
    ]);
  });

  it('has no contact details, amounts or seller', async () => {
    const { scanner } = await setUpPaidSale(server);
    expect((await scanner.api.get('/operator/manifest').expect(200)).text).not.toMatch(
      /Mxn|customerPhone|customerEmail|seller/,
    );
  });

  it.each([
    ['scanner', '2027-01-12', 200],
    ['scanner', '2027-01-13', 403],
    ['scanner', '2027-01-09', 403],
    ['admin', '2027-01-13', 200],
  ])('answers role %s for %s with status %i', async (role, date, expectedStatus) => {
    const operator = (await setUpPaidSale(server))[role];
    expect((await operator.api.get(`/operator/manifest?date=${date}`)).status).toBe(expectedStatus);
  });
});

describe("the operator's sale search", () => {
  it('ignores case and accents', async () => {
    const { admin, partner, sale } = await setUpPaidSale(server, { customerName: 'Ana Beltrán' });
    await createTestSale(server, partner);
    expect(await listSaleIds(admin, { q: 'BELTRAN' })).toEqual([sale.id]);
  });

  it('continues after the cursor', async () => {
    const { admin, partner, sale } = await setUpPaidSale(server);
    server.clock.advance(MINUTE_MS);
    await createTestSale(server, partner);
    const { nextCursor } = (await admin.api.get('/operator/sales?limit=1')).body;
    expect(await listSaleIds(admin, { limit: 1, cursor: nextCursor })).toEqual([sale.id]);
  });

  it.each([
    [TODAY, 0],
    ['2027-01-12', 1],
  ])('on %s queues %i paid sales as past their date', async (date, expectedCount) => {
    const { admin } = await setUpPaidSale(server);
    setCancunTime(server, date, '23:59');
    expect(await listSaleIds(admin, { problem: 'past_date' })).toHaveLength(expectedCount);
  });

  it('finds a voucher that could not be mailed', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    server.inbox.setAvailable(false);
    await server.runJobs();
    expect(await listSaleIds(admin, { problem: 'voucher_failed' })).toEqual([sale.id]);
  });

  it('finds a refund that fails at the gateway', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    server.gateway.setAvailable(false);
    await refundTestSale(server, sale);
    await server.runJobs();
    expect(await listSaleIds(admin, { problem: 'refund_failing' })).toEqual([sale.id]);
  });
});

describe('a missing check-in report', () => {
  async function postReport(partner, sale) {
    const { api } = await signInTestPartner(server, partner);
    return api.post(`/sales/${sale.id}/missing-check-in-report`);
  }

  it("appears in the operator's queue", async () => {
    const { admin, partner, sale } = await setUpPaidSale(server);
    setCancunTime(server, '2027-01-12');
    await postReport(partner, sale);
    expect(await listSaleIds(admin, { problem: 'reported_missing_check_in' })).toEqual([sale.id]);
  });

  it('leaves the queue with the check-in', async () => {
    const { admin, partner, sale } = await setUpPaidSale(server);
    setCancunTime(server, '2027-01-12');
    await postReport(partner, sale);
    await checkInTestSale(server, sale);
    expect(await listSaleIds(admin, { problem: 'reported_missing_check_in' })).toEqual([]);
  });

  it('keeps the time of the first report', async () => {
    const { partner, sale } = await setUpPaidSale(server);
    setCancunTime(server, '2027-01-12', '10:00');
    await postReport(partner, sale);
    setCancunTime(server, '2027-01-13');
    expect((await postReport(partner, sale)).body).toEqual({
      reportedAt: '2027-01-12T15:00:00.000Z',
    });
  });

  it("is refused on the sale's date", async () => {
    const { partner, sale } = await setUpPaidSale(server);
    expect((await postReport(partner, sale)).body.code).toBe('sale_not_overdue');
  });

  it("does not find another partner's sale", async () => {
    const { sale } = await setUpPaidSale(server);
    setCancunTime(server, '2027-01-12');
    expect((await postReport(await createTestPartner(server), sale)).status).toBe(404);
  });
});
