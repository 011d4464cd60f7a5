import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seedDemoData } from '../../dev/demo/seed-demo-data.ts';
import { users } from '../../src/db/schema/accounts.ts';
import { leads } from '../../src/db/schema/leads.ts';
import { payoutAdjustments } from '../../src/db/schema/payouts.ts';
import { sales } from '../../src/db/schema/sales.ts';
import { LEAD_STATES } from '../../src/domain/lead.ts';
import { KYC_STATES, PARTNER_TYPES } from '../../src/domain/partner.ts';
import { PAYOUT_STATUSES } from '../../src/domain/payout.ts';
import { SALE_STATES } from '../../src/domain/sale-state.ts';
import { listPayouts } from '../../src/modules/payouts/list-payouts.ts';
import { startTestServer } from '../support/test-server.ts';

const SEED_TIMEOUT_MS = 180_000;

// The tests only read, so they share one seed.
const server = await startTestServer();
beforeAll(async () => {
  await seedDemoData(server.dependencies, server.gateway);
}, SEED_TIMEOUT_MS);
afterAll(() => server.stop());

function collectValues<Row, Key extends keyof Row>(rows: Row[], key: Key) {
  return new Set(rows.map((row) => row[key]));
}

async function listAllPayouts() {
  return (await listPayouts(server.dependencies, { limit: 200 })).items;
}

describe('the demo data', () => {
  it('has a sale in every state', async () => {
    expect(collectValues(await server.db.select().from(sales), 'state')).toEqual(
      new Set(SALE_STATES),
    );
  });

  it('has a payout in every status', async () => {
    expect(collectValues(await listAllPayouts(), 'status')).toEqual(new Set(PAYOUT_STATUSES));
  });

  it('has a payout with a CFDI', async () => {
    expect(collectValues(await listAllPayouts(), 'cfdiStatus')).toContain('issued');
  });

  it('has a payout with a negative adjustment', async () => {
    expect(await server.db.select().from(payoutAdjustments)).toMatchObject([
      { amountMxn: -30_000, payoutId: expect.any(String) },
    ]);
  });

  it('has a lead in every state', async () => {
    expect(collectValues(await server.db.select().from(leads), 'state')).toEqual(
      new Set(LEAD_STATES),
    );
  });

  it('has a login for every partner type', async () => {
    expect(collectValues(await server.db.select().from(users), 'partnerType')).toEqual(
      new Set(PARTNER_TYPES),
    );
  });

  it('has a login for every identity state', async () => {
    expect(collectValues(await server.db.select().from(users), 'kycState')).toEqual(
      new Set(KYC_STATES),
    );
  });

  it('mails no customer, even after the jobs run', async () => {
    await server.runJobs();

    const recipients = (await server.db.select().from(sales)).map((sale) => sale.customerEmail);
    expect(recipients.flatMap(server.inbox.getMails)).toEqual([]);
  });

  it('sends no push, even after the jobs run', async () => {
    await server.runJobs();

    expect(server.pushes).toEqual([]);
  });
});
