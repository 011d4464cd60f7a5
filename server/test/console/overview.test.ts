import { describe, expect, it } from 'vitest';
import { TASK_LABELS } from '../../src/i18n/console/task-labels.ts';
import { tasks } from '../../src/jobs/tasks.ts';
import { setUpPaidSale } from '../check-in/sale-setup.ts';
import { refundTestSale } from '../support/check-in-factories.ts';
import { createTestConsole } from '../support/console-client.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function failRefundThreeTimes() {
  const { sale } = await setUpPaidSale(server);
  server.gateway.setAvailable(false);
  await refundTestSale(server, sale);
  for (let attempt = 0; attempt < 3; attempt++) await server.runJobs();
}

describe('the overview', () => {
  it('lists jobs that failed three times', async () => {
    await failRefundThreeTimes();
    const client = await createTestConsole(server);
    expect((await client.get('/overview')).text).toMatch(/Failing refunds.*Failing jobs/s);
  });

  it("names a failing job in the operator's language", async () => {
    await failRefundThreeTimes();
    const client = await createTestConsole(server);
    expect((await client.get('/overview/jobs')).text).toContain('Complete a refund');
  });

  it('has a label for every task', () => {
    expect(Object.keys(TASK_LABELS).sort()).toEqual(tasks.map(({ name }) => name).sort());
  });
});
