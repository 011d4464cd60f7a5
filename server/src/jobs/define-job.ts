import { sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import type { Dependencies } from '../dependencies.ts';

/** A queued job's name and payload type. A payload holds ids, never personal data. */
export interface Job<Payload> {
  name: string;
  /** Of the jobs that are due, those with a lower value run first. */
  priority: number;
  /** Jobs with equal keys collapse into one while they wait. */
  getKey(payload: Payload): string;
}

export interface Task {
  name: string;
  /** A cron expression in UTC. */
  schedule?: string;
  run(dependencies: Dependencies, payload: unknown): Promise<unknown>;
}

export function defineJob<Payload>(
  name: string,
  getId: (payload: Payload) => string,
  { priority = 0 } = {},
): Job<Payload> {
  return { name, priority, getKey: (payload) => `${name}:${getId(payload)}` };
}

/** A task that throws is retried with exponential backoff, so `run` must be idempotent. */
export function defineJobTask<Payload>(
  job: Job<Payload>,
  run: (dependencies: Dependencies, payload: Payload) => Promise<unknown>,
): Task {
  return { name: job.name, run };
}

export function defineScheduledTask(
  name: string,
  schedule: string,
  run: (dependencies: Dependencies) => Promise<unknown>,
): Task {
  return { name, schedule, run };
}

/** Enqueues one job per payload. Inside a transaction they commit or roll back with it. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: job.name,
    payload,
    priority: job.priority,
    job_key: job.getKey(payload),
  }));
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`);
}
