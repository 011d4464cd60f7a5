import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/use-test-server.ts';
import { setUpPaidSale } from './sale-setup.ts';

const server = await useTestServer();

describe('the audit log', () => {
  it.each([
    ['sale.no_show', 'no-show', {}],
    ['sale.refund', 'refund', { reason: 'The port is closed' }],
    ['sale.reschedule', 'reschedule', { date: '2027-01-15', slot: '09:00' }],
    ['sale.resend_voucher', 'voucher/resend', {}],
  ])('records %s with its operator', async (action, path, body) => {
    const { admin, sale } = await setUpPaidSale(server);
    await admin.api.post(`/operator/sales/${sale.id}/${path}`).send(body).expect(200);
    const response = await admin.api.get(`/operator/audit-entries?entityId=${sale.id}`);
    expect(response.body.items).toMatchObject([{ action, operatorEmail: admin.email }]);
  });

  it('records a closure and what it did to each sale', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    const { productId, date, slot } = sale;
    await admin.api
      .post('/operator/slot-closures')
      .send({ productId, date, slot, reason: 'High winds' })
      .expect(200);
    const { items } = (await admin.api.get('/operator/audit-entries')).body;
    expect(items.map(({ action }) => action).sort()).toEqual(['product.close_slot', 'sale.refund']);
  });
});
