import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/domain/calendar.ts';
import { setUpPaidSale } from '../check-in/sale-setup.ts';
import { createTestConsole } from '../support/console-client.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

/** An admin who refunded a sale and, a minute later, suspended its seller. */
async function setUpEntries() {
  const { sale, partner } = await setUpPaidSale(server);
  const client = await createTestConsole(server);
  await client.submit(`/sales/${sale.id}/refund`, { reason: 'Rain' });
  server.clock.advance(MINUTE_MS);
  await client.submit(`/partners/${partner.id}/suspend`);
  return { client, sale };
}

describe('the audit log', () => {
  it('lists the newest action first', async () => {
    const { client } = await setUpEntries();
    expect((await client.get('/audit')).text).toMatch(/Suspended a partner.*Refunded a sale/s);
  });

  it('links an entry to its record', async () => {
    const { client, sale } = await setUpEntries();
    expect((await client.get('/audit')).text).toContain(`href="/console/sales/${sale.id}"`);
  });

  it('filters by the type of record', async () => {
    const { client } = await setUpEntries();
    const { body } = await client.operator.api.get('/operator/audit-entries?entityType=partner');
    expect(body.items).toMatchObject([{ action: 'partner.suspend', entityName: 'Valeria Ríos' }]);
  });
});
