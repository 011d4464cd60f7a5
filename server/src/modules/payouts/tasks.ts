import { getLastClosedWeek } from '../../domain/payout.ts';
import { defineScheduledTask } from '../../jobs/define-job.ts';
import { runPayouts } from './run-payouts.ts';

export const payoutTasks = [
  // The first tick after the week closes, Monday 00:10 in Cancún, creates the payouts. The other
  // ticks change nothing, unless the server was down at that time.
  defineScheduledTask('run_weekly_payouts', '10 * * * *', (dependencies) =>
    runPayouts(dependencies, null, {
      periodStart: getLastClosedWeek(dependencies.clock.getTime()),
    }),
  ),
];
