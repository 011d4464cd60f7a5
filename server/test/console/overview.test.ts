import { describe, expect, it } from 'vitest';
import { setUpPaidSale } from '../check-in/sale-setup.ts';
import { refundTestSale } from '../support/check-in-factories.ts';
import { createTestConsole } from '../support/console-client.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('the overview', () => {
  it('lists jobs that failed three times', async () => {
    const { sale } = await setUpPaidSale(server);
    server.gateway.setAvailable(false);
    await refundTestSale(server, sale);
    for (let attempt = 0; attempt < 3; attempt++) await server.runJobs();
    const client = await createTestConsole(server);
    expect((await client.get('/overview')).text).toMatch(/Failing refunds.*Failing jobs/s);
  });
});
