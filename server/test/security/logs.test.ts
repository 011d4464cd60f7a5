import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient, createTestPartner } from '../support/factories.ts';
import { postTestKyc, TEST_IDENTITY } from '../support/identity-factories.ts';
import { requestIntent } from '../support/payment-helpers.ts';
import { BANORTE_CLABE, BBVA_CLABE } from '../support/payout-factories.ts';
import { createPopulatedAccount } from '../support/populated-account.ts';
import { buildSaleBody, postSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const { logger, mailer, pool } = server.dependencies;

const CUSTOMER_CONTACT = ['Emily', '2125550123', 'emily@example.com'];

const readLog = () => server.logLines.join('');
const findLoggedValues = (values: string[]) => values.filter((value) => readLog().includes(value));

/** Makes every write to `tableName` fail with an error whose detail holds the whole row. */
async function refuseWrites(tableName: string): Promise<void> {
  const consoleError = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  await pool.query(`alter table ${tableName} add constraint refuse_writes check (false) not valid`);
  onTestFinished(async () => {
    consoleError.mockRestore();
    await pool.query(`alter table ${tableName} drop constraint refuse_writes`);
  });
}

describe('the log', () => {
  it('holds no secret or personal value of successful requests and jobs', async () => {
    const { partner, operator, booking, lead, paidSale } = await createPopulatedAccount(server);
    const api = createApiClient(server);
    await api.post('/auth/request-code').send({ email: partner.email }).expect(204);
    const code = server.inbox.getLatestCode(partner.email);
    await api.post('/auth/verify').send({ email: partner.email, code }).expect(200);
    await api.post('/auth/refresh').send({ refreshToken: partner.refreshToken }).expect(200);
    await partner.api.get('/sales?q=Emily').expect(200);
    await fetch(paidSale.paymentLinkUrl);
    await fetch(`${paidSale.paymentLinkUrl}/unknown`);
    await server.runJobs();

    expect(readLog()).toContain('/pay/:token');
    // A bare six-digit code could equal part of a timestamp.
    expect(readLog()).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(
      findLoggedValues([
        ...[partner.sessionToken, partner.refreshToken, operator.apiKey, booking.sale.linkToken],
        ...[partner.email, TEST_IDENTITY.curp, BBVA_CLABE, lead.phone, ...CUSTOMER_CONTACT],
      ]),
    ).toEqual([]);
  });

  it('holds no customer contact of a sale that failed in the database', async () => {
    const partner = await createTestPartner(server);
    await refuseWrites('sales');
    await postSale(partner, await buildSaleBody(server)).expect(500);
    expect(findLoggedValues(['refuse_writes', ...CUSTOMER_CONTACT])).toEqual(['refuse_writes']);
  });

  it('holds no CURP of a submission that failed in the database', async () => {
    const partner = await createTestPartner(server, { kycState: 'none' });
    await refuseWrites('kyc_submissions');
    await postTestKyc(partner);
    expect(findLoggedValues(['refuse_writes', TEST_IDENTITY.curp])).toEqual(['refuse_writes']);
  });

  it('holds no CLABE of a save that failed in the database', async () => {
    const { partner } = await createPopulatedAccount(server);
    await refuseWrites('payout_profiles');
    await partner.api.put('/payout-profile').send({ clabe: BANORTE_CLABE }).expect(500);
    expect(findLoggedValues(['refuse_writes', BANORTE_CLABE])).toEqual(['refuse_writes']);
  });

  it('holds no value that PostgreSQL quotes in an error', async () => {
    await server.db.execute(sql`select ${BBVA_CLABE}::integer`).catch((error: unknown) => {
      logger.error({ err: error }, 'Query failed');
    });
    expect(findLoggedValues(['out of range', BBVA_CLABE])).toEqual(['out of range']);
  });

  it('holds no link token of a failed gateway call', async () => {
    const { unpaidSale } = await createPopulatedAccount(server);
    server.gateway.setAvailable(false);
    await requestIntent(unpaidSale);
    const linkPath = new URL(unpaidSale.paymentLinkUrl).pathname;
    expect(findLoggedValues(['status 503', linkPath])).toEqual(['status 503']);
  });

  it('holds no recipient that SMTP refused, nor does the stored job', async () => {
    await createPopulatedAccount(server);
    const send = vi.spyOn(mailer, 'send').mockImplementation(async ({ to }) => {
      throw new Error(`550 <${to}>: Recipient address rejected`);
    });
    onTestFinished(() => send.mockRestore());
    await server.runJobs();
    const { rows } = await pool.query('select last_error from graphile_worker.jobs');
    const recordedText = readLog() + JSON.stringify(rows);
    expect(recordedText).toContain('Recipient address rejected');
    expect(recordedText).not.toContain('@example.com');
  });
});
