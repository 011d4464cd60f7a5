import { setTimeout } from 'node:timers/promises';
import { waitUntil } from '../test/support/wait-until.ts';
import { DAY_MS, HOUR_MS } from '../src/domain/calendar.ts';
import { createTestOperator, createTestProduct } from '../test/support/factories.ts';
import { createPartnerWithClabe } from '../test/support/payout-factories.ts';
import { terminateConnections } from '../test/support/production-process.ts';
import { createTestTeam } from '../test/support/team-factories.ts';
import { startTestServer, type TestServer } from '../test/support/test-server.ts';
import { type Cluster, startCluster } from './cluster.ts';
import { findViolations } from './find-violations.ts';
import { runWithFaults } from './run-with-faults.ts';
import { createSaleSteps, type DrillSale } from './sale-steps.ts';

const OUTAGE_MS = 3000;

interface DrillOptions {
  saleCount: number;
  /** Node's arguments for the production entry. */
  nodeArguments: string[];
}

async function causeOutage(service: { setAvailable(value: boolean): void }): Promise<void> {
  service.setAvailable(false);
  await setTimeout(OUTAGE_MS);
  service.setAvailable(true);
}

async function sellWithFaults(server: TestServer, cluster: Cluster, saleCount: number) {
  const { owner, member } = await createTestTeam(server);
  const steps = createSaleSteps(server, cluster, {
    sellers: [owner, member, await createPartnerWithClabe(server)],
    operator: await createTestOperator(server),
    // The commission does not divide evenly at 70 and 30 percent.
    productId: (await createTestProduct(server, { priceAdultMxn: 123_457 })).id,
  });
  const createFaults = (killedIndex: number) => [
    () => causeOutage(server.inbox),
    () => terminateConnections(server),
    () => causeOutage(server.gateway),
    () => cluster.killProcess(killedIndex),
  ];

  const sales: DrillSale[] = [];
  const indexes = [...Array(saleCount).keys()];
  const createSale = async (index: number) => (sales[index] = await steps.createSale(index));
  await runWithFaults(indexes, createSale, createFaults(0));
  await runWithFaults(sales, steps.paySale, createFaults(1));
  await runWithFaults(sales, steps.fulfilSale, createFaults(0));
}

/** Triggers the scheduled tasks instead of waiting for them. The two processes run the jobs. */
async function recover(server: TestServer): Promise<void> {
  // Past the delay after which reconciliation enqueues a voucher whose job was lost.
  server.clock.setTime(new Date(Date.now() + 7 * HOUR_MS));
  await server.runScheduledTask('reconcile_payments');
  // After a timeout the caller reports the violations that remain.
  await waitUntil('no invariant is broken', async () => {
    await setTimeout(500);
    return (await findViolations(server)).length === 0;
  }).catch(() => undefined);
  server.clock.advance(7 * DAY_MS);
  await server.runScheduledTask('run_weekly_payouts');
}

async function findUnhealthyProcesses(cluster: Cluster): Promise<string[]> {
  const problems: string[] = [];
  for (const url of cluster.urls) {
    const response = await fetch(`${url}/health`).catch(() => undefined);
    if (!response?.ok) problems.push(`${url} is unhealthy`);
  }
  return problems;
}

async function readTotals({ dependencies, gateway }: TestServer) {
  const { rows } = await dependencies.pool.query<Record<string, number>>(`
    select count(*)::int as "saleCount",
      count(*) filter (where state = 'paid')::int as "paidCount",
      count(*) filter (where state = 'checked_in')::int as "checkedInCount",
      count(*) filter (where state = 'refunded')::int as "refundedCount",
      count(*) filter (where state = 'cancelled')::int as "cancelledCount",
      (select count(*)::int from refunds where cause = 'late_capture') as "lateCaptureCount",
      sum(total_mxn) filter (where state in ('paid', 'checked_in'))::int as "keptMxn",
      (select sum(amount_mxn)::int from refunds) as "refundedMxn",
      sum(commission_mxn) filter (where state = 'checked_in')::int as "earnedMxn",
      (select sum(amount_mxn)::int from payouts) as "payoutMxn"
    from sales`);
  const captures = gateway.listIntents().filter((intent) => intent.capturedAt);
  const capturedMxn = captures.reduce((totalMxn, intent) => totalMxn + intent.amountMxn, 0);
  return { ...rows[0], captureCount: captures.length, capturedMxn } as Record<string, number>;
}

/** Sells through two processes while faults are injected, then audits the money. */
export async function runDrill({ saleCount, nodeArguments }: DrillOptions) {
  // Provides the database, the gateway, the inbox and the factories; it serves no sale.
  const server = await startTestServer();
  let cluster: Cluster | undefined;
  try {
    server.clock.setTime(new Date());
    server.gateway.callbacks.mode = 'drop';
    cluster = await startCluster(server, nodeArguments);
    await sellWithFaults(server, cluster, saleCount);
    await recover(server);

    const totals = await readTotals(server);
    const violations = await findViolations(server);
    violations.push(...(await findUnhealthyProcesses(cluster)));
    if (totals.saleCount !== saleCount) {
      violations.push(`${saleCount} idempotency keys created ${totals.saleCount} sales`);
    }
    if (totals.payoutMxn !== totals.earnedMxn) {
      violations.push(`payoutMxn ${totals.payoutMxn} differs from earnedMxn ${totals.earnedMxn}`);
    }
    return { totals: { ...totals, ...cluster.counts } as Record<string, number>, violations };
  } finally {
    await cluster?.stop();
    await server.stop();
  }
}
