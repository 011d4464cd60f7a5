import { runOnce } from 'graphile-worker';
import type { Dependencies } from '../../src/dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../src/domain/calendar.ts';
import { createRunnerOptions } from '../../src/jobs/start-job-runner.ts';
import { saveOperator } from '../../src/modules/operators/save-operator.ts';
import type { FakeGateway } from '../fake-gateway/start-fake-gateway.ts';
import { MovableClock } from '../movable-clock.ts';
import { seedDemoCatalog } from './catalog/seed-demo-catalog.ts';
import { type DemoContext, HISTORY_WEEK_COUNT } from './demo-context.ts';
import { scheduleFeaturedSales } from './schedule-featured-sales.ts';
import { scheduleLeads } from './schedule-leads.ts';
import { schedulePartnerActivity, scheduleTeam } from './schedule-partner-activity.ts';
import { schedulePayouts } from './schedule-payouts.ts';
import { scheduleWeeklySales } from './schedule-weekly-sales.ts';
import { seedPartners } from './seed-partners.ts';
import { OPERATOR_LOGINS } from './test-logins.ts';
import { Timeline } from './timeline.ts';

/** Precedes the first sale, which is booked shortly before the history's first Monday. */
const SETUP_AGE_MS = (7 * HISTORY_WEEK_COUNT + 10) * DAY_MS;

const discardingSender = { send: () => Promise.resolve() };

/** Fills an empty database by replaying, through the real operations, a history that ends now. */
export async function seedDemoData(liveDependencies: Dependencies, gateway: FakeGateway) {
  const endTime = liveDependencies.clock.getTime();
  const clock = new MovableClock(addMilliseconds(endTime, -SETUP_AGE_MS));
  const dependencies = {
    ...liveDependencies,
    clock,
    mailer: discardingSender,
    pushSender: discardingSender,
  };
  const { operator: admin } = await saveOperator(dependencies, OPERATOR_LOGINS.admin);
  const { operator: scanner } = await saveOperator(dependencies, OPERATOR_LOGINS.scanner);
  const context: DemoContext = {
    dependencies,
    gateway,
    timeline: new Timeline(clock, endTime),
    operators: { admin, scanner },
    productIds: await seedDemoCatalog(dependencies, admin),
    partners: await seedPartners(dependencies, admin),
  };

  scheduleTeam(context);
  schedulePartnerActivity(context);
  scheduleWeeklySales(context);
  scheduleFeaturedSales(context);
  scheduleLeads(context);
  schedulePayouts(context);

  // The history reads each intent itself, and the server may not be listening yet.
  gateway.callbacks.mode = 'drop';
  await context.timeline.runEvents();
  // Jobs left in the queue would send the history's mail and pushes once the server starts.
  await runOnce(createRunnerOptions(dependencies));
  gateway.callbacks.mode = 'deliver';

  return { partners: context.partners, productIds: context.productIds };
}
