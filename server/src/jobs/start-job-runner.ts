import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { serializeError } from '../logger.ts';
import { tasks } from './tasks.ts';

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
    logger: new Logger(() => (level, message) => {
      logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
    }),
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = tasks.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [],
  );
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: 5,
    parsedCronItems: parseCronItems(cronItems),
  });
}
