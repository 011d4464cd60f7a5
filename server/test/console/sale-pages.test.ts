import { describe, expect, it } from 'vitest';
import { setUpPaidSale, TODAY } from '../check-in/sale-setup.ts';
import { createTestConsole, readFieldErrors } from '../support/console-client.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const getSaleState = async (admin, sale) =>
  (await admin.api.get(`/operator/sales/${sale.id}`)).body.state;

describe('the sale forms', () => {
  it('record a no-show for another date once its warning is confirmed', async () => {
    const { admin, sale } = await setUpPaidSale(server, { date: '2027-01-12' });
    const client = await createTestConsole(server, 'scanner');
    await client.submit(`/sales/${sale.id}/no-show`);
    expect(await getSaleState(admin, sale)).toBe('no_show');
  });

  it('show why a date cannot be rescheduled to', async () => {
    const { sale } = await setUpPaidSale(server);
    const client = await createTestConsole(server);
    const { text } = await client.submit(`/sales/${sale.id}/reschedule`, {
      date: '2027-01-10',
      slot: '09:00',
    });
    expect(readFieldErrors(text).date).toContain('That date has passed');
  });

  it('close no departure before the operator chooses between moving and refunding', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    const path = `/manifest/close?productId=${sale.productId}&date=${TODAY}&slot=14:00`;
    const client = await createTestConsole(server);
    const { status } = await client.submit(path, { reason: 'Wind' });
    expect([status, await getSaleState(admin, sale)]).toEqual([422, 'paid']);
  });

  it("move a closed departure's paid sales", async () => {
    const { admin, sale } = await setUpPaidSale(server);
    const path = `/manifest/close?productId=${sale.productId}&date=${TODAY}&slot=14:00`;
    const client = await createTestConsole(server);
    await client.submit(path, {
      reason: 'Wind',
      resolution: 'move',
      date: '2027-01-12',
      slot: '09:00',
    });
    expect((await admin.api.get(`/operator/sales/${sale.id}`)).body.date).toBe('2027-01-12');
  });

  it('refund a sale', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    const client = await createTestConsole(server);
    await client.submit(`/sales/${sale.id}/refund`, { reason: 'Rain' });
    expect(await getSaleState(admin, sale)).toBe('refunded');
  });
});

describe('the sale search', () => {
  it('finds a booking code in lower case with a space', async () => {
    const { sale } = await setUpPaidSale(server);
    const client = await createTestConsole(server);
    const q = `${sale.code.slice(0, 4)} ${sale.code.slice(4)}`.toLowerCase();
    expect((await client.get('/sales').query({ q })).text).toContain(`/console/sales/${sale.id}`);
  });
});
