import { describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.ts';
import { checkInTestSale } from '../support/check-in-factories.ts';
import { createTestOperator, createTestPartner, signInTestPartner } from '../support/factories.ts';
import {
  createPaidTestSale,
  createPartnerWithClabe,
  earnTestCommission,
  listTestPayouts,
  runTestPayouts,
  setCancunTime,
} from '../support/payout-factories.ts';
import { createTestTeam } from '../support/team-factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function postRun(periodStart: string) {
  const admin = await createTestOperator(server);
  return admin.api.post('/operator/payout-runs').send({ periodStart });
}

describe('POST /operator/payout-runs', () => {
  it("creates one payout from a partner's shares of the week", async () => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner, 30_000);
    await earnTestCommission(server, partner, 12_345);
    setCancunTime(server, '2027-01-18');

    await postRun('2027-01-11');

    expect(await listTestPayouts(server, partner)).toMatchObject([
      {
        periodStart: '2027-01-11',
        periodEnd: '2027-01-17',
        payDate: '2027-01-22',
        amountMxn: 42_345,
        saleCount: 2,
        state: 'scheduled',
      },
    ]);
  });

  it('pays each team member their own share', async () => {
    const { owner, member } = await createTestTeam(server);
    await earnTestCommission(server, member, 30_000);
    setCancunTime(server, '2027-01-18');

    await postRun('2027-01-11');

    expect(await listTestPayouts(server, owner)).toMatchObject([{ amountMxn: 21_000 }]);
    expect(await listTestPayouts(server, member)).toMatchObject([{ amountMxn: 9000 }]);
  });

  it.each([
    ['2027-01-17T23:59:30-05:00', '2027-01-22'],
    ['2027-01-18T00:00:00-05:00', '2027-01-29'],
  ])('pays a check-in at %s on %s', async (checkInTime, payDate) => {
    const partner = await createPartnerWithClabe(server);
    const sale = await createPaidTestSale(server, partner);
    server.clock.setTime(checkInTime);
    await checkInTestSale(server, sale);
    setCancunTime(server, '2027-01-25');

    await postRun('2027-01-18');

    expect(await listTestPayouts(server, partner)).toMatchObject([{ payDate }]);
  });

  it('first runs the earlier weeks that were missed', async () => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner, 30_000);
    setCancunTime(server, '2027-01-27');
    await earnTestCommission(server, partner, 50_000);
    setCancunTime(server, '2027-02-01');

    await postRun('2027-01-25');

    expect(await listTestPayouts(server, partner)).toMatchObject([
      { payDate: '2027-02-05', amountMxn: 50_000 },
      { payDate: '2027-01-22', amountMxn: 30_000 },
    ]);
  });

  it('changes nothing when it is repeated', async () => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner);
    setCancunTime(server, '2027-01-18');
    const firstResponse = await postRun('2027-01-11');
    const payoutsBefore = await listTestPayouts(server, partner);

    const secondResponse = await postRun('2027-01-11');

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await listTestPayouts(server, partner)).toEqual(payoutsBefore);
  });

  it('carries a sum under 1 MXN over to the week that completes it', async () => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner, 99);
    await runTestPayouts(server, '2027-01-18');
    await earnTestCommission(server, partner, 1);

    await runTestPayouts(server, '2027-01-25');

    expect(await listTestPayouts(server, partner)).toMatchObject([
      { payDate: '2027-01-29', amountMxn: 100 },
    ]);
  });

  it('pays a check-in that commits after its week was run in the next week', async () => {
    const partner = await createPartnerWithClabe(server);
    const sale = await createPaidTestSale(server, partner);
    await runTestPayouts(server, '2027-01-18');
    setCancunTime(server, '2027-01-17', '23:59');
    await checkInTestSale(server, sale);

    await runTestPayouts(server, '2027-01-25');

    expect(await listTestPayouts(server, partner)).toMatchObject([{ payDate: '2027-01-29' }]);
  });

  it.each([
    ['2027-01-11', 'week_not_closed'],
    ['2027-01-05', 'not_monday'],
    ['2027-02-30', 'invalid'],
  ])('refuses periodStart %s with %s', async (periodStart, code) => {
    const response = await postRun(periodStart);

    expect(response.body.fieldErrors).toMatchObject([{ path: 'periodStart', code }]);
  });

  it('refuses a scanner', async () => {
    const scanner = await createTestOperator(server, 'scanner');

    await scanner.api.post('/operator/payout-runs').send({ periodStart: '2027-01-04' }).expect(403);
  });

  it('writes an audit entry', async () => {
    await postRun('2027-01-04');

    expect(await server.db.select().from(auditEntries)).toMatchObject([
      { action: 'payout_run.create', entityId: '2027-01-04', operatorId: expect.any(String) },
    ]);
  });

  it('sends payout.updated to the partner', async () => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner);
    setCancunTime(server, '2027-01-18');
    const { sessionToken } = await signInTestPartner(server, partner);
    const { events } = await connectTestSocket(server, sessionToken);

    await postRun('2027-01-11');

    await expect.poll(() => events.map((event) => event.type)).toContain('payout.updated');
  });

  it('asks a partner without a CLABE to add one', async () => {
    const partner = await createTestPartner(server);
    await earnTestCommission(server, partner);
    setCancunTime(server, '2027-01-18');

    await postRun('2027-01-11');
    await server.runJobs();

    expect(server.pushes.map((push) => push.title)).toContain('Add your CLABE to get paid');
  });
});

describe('run_weekly_payouts', () => {
  it.each([
    ['2027-01-17', '23:10', 0],
    ['2027-01-18', '00:10', 1],
    ['2027-01-20', '15:10', 1],
  ])('on %s at %s leaves %i payouts', async (date, time, payoutCount) => {
    const partner = await createPartnerWithClabe(server);
    await earnTestCommission(server, partner);
    setCancunTime(server, date, time);

    await server.runScheduledTask('run_weekly_payouts');

    expect(await listTestPayouts(server, partner)).toHaveLength(payoutCount);
  });
});

describe('GET /operator/payout-runs', () => {
  it('lists the runs with their totals, latest first', async () => {
    await earnTestCommission(server, await createTestPartner(server));
    await runTestPayouts(server, '2027-01-25');
    const admin = await createTestOperator(server);

    const response = await admin.api.get('/operator/payout-runs');

    expect(response.body.items).toMatchObject([
      { periodStart: '2027-01-18', payoutCount: 0, totalMxn: 0 },
      { periodStart: '2027-01-11', payoutCount: 1, totalMxn: 30_000 },
    ]);
  });

  it('previews the totals that the run then creates', async () => {
    await earnTestCommission(server, await createPartnerWithClabe(server), 30_000);
    await earnTestCommission(server, await createTestPartner(server), 50_000);
    await earnTestCommission(server, await createTestPartner(server), 50);
    setCancunTime(server, '2027-01-18');
    const admin = await createTestOperator(server);
    const totals = { payoutCount: 2, totalMxn: 80_000 };

    const preview = await admin.api.get('/operator/payout-runs/preview?periodStart=2027-01-11');

    expect(preview.body).toMatchObject({
      ...totals,
      heldCount: 1,
      carryOverCount: 1,
      isRun: false,
    });
    expect((await postRun('2027-01-11')).body).toMatchObject(totals);
  });
});
