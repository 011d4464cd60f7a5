import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 120_000;

export async function waitUntil(description: string, check: () => Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await check())) {
    if (Date.now() > deadlineMs) throw new Error(`Timeout of ${TIMEOUT_MS} ms: ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
