import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { serializeError } from '../logger.ts';
import { tasks } from './tasks.ts';

const RESTART_DELAY_MS = 1000;

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { logger, pool } = dependencies;
  const taskEntries = tasks.map((task) => [
    task.name,
    (payload: unknown) =>
      task.run(dependencies, payload).catch((error: unknown) => {
        // The worker stores and logs this message, so it must hold no personal data.
        const { type, message } = serializeError(error);
        throw new Error(`${type}: ${message}`);
      }),
  ]);
  return {
    pgPool: pool,
    taskList: Object.fromEntries(taskEntries),
    noHandleSignals: true,
    // Without batching, the worker does not await the statement that releases a job: its failure
    // would crash the process, and neither `stop` nor `runOnce` would wait for it.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
    }),
  };
}

function startRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = tasks.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [],
  );
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: 5,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the jobs and the schedule until `stop`, which waits for the jobs in progress. */
export async function startJobRunner(dependencies: Dependencies) {
  const { logger } = dependencies;
  let runner = await startRunner(dependencies);
  let isStopping = false;

  // A runner stops itself when a lost connection keeps it from releasing a job.
  async function restartUntilStopped() {
    await runner.promise;
    while (!isStopping) {
      await setTimeout(RESTART_DELAY_MS);
      try {
        runner = await startRunner(dependencies);
        logger.warn('Job runner restarted');
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        logger.error({ err: error }, 'Job runner failed to restart');
      }
    }
  }
  const supervision = restartUntilStopped();

  return {
    async stop() {
      isStopping = true;
      // `runner.stop` rejects when the runner has already stopped itself.
      await Promise.allSettled([runner.stop(), supervision]);
    },
  };
}
