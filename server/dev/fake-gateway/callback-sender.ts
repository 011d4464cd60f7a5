import { signMessage } from '../../src/tokens.ts';

/** `delay` keeps callbacks until `release`; `drop` loses them. */
type CallbackMode = 'deliver' | 'delay' | 'drop';

const RETRY_DELAYS_MS = [500, 2000, 10_000, 60_000];

/** Posts signed callbacks and retries any answer but 2xx. */
export class CallbackSender {
  mode: CallbackMode = 'deliver';
  private delayedIntentIds: string[] = [];
  private readonly attempts = new Set<Promise<void>>();
  private readonly retryTimers = new Set<NodeJS.Timeout>();

  constructor(
    private readonly url: string,
    private readonly secret: string,
  ) {}

  /** Starts a callback as `mode` says, without waiting for it. */
  announceChange(intentId: string): void {
    if (this.mode === 'delay') this.delayedIntentIds.push(intentId);
    if (this.mode === 'deliver') void this.send(intentId);
  }

  /** Posts a callback whatever the mode, also as a repeat. Resolves after the first attempt. */
  send(intentId: string, retryIndex = 0): Promise<void> {
    const attempt = this.post(intentId).then((isAccepted) => {
      this.attempts.delete(attempt);
      if (!isAccepted) this.scheduleRetry(intentId, retryIndex);
    });
    this.attempts.add(attempt);
    return attempt;
  }

  /** Delivers the delayed callbacks and all that follow. */
  async release(): Promise<void> {
    this.mode = 'deliver';
    await Promise.all(this.delayedIntentIds.splice(0).map((intentId) => this.send(intentId)));
  }

  /** Also waits for a retry that starts meanwhile. */
  async waitUntilIdle(): Promise<void> {
    while (this.attempts.size > 0) await Promise.all(this.attempts);
  }

  async reset(): Promise<void> {
    await this.waitUntilIdle();
    this.retryTimers.forEach(clearTimeout);
    this.retryTimers.clear();
    this.delayedIntentIds = [];
    this.mode = 'deliver';
  }

  private post(paymentIntentId: string): Promise<boolean> {
    const body = JSON.stringify({ paymentIntentId });
    const headers = {
      'Content-Type': 'application/json',
      'X-Signature': signMessage(this.secret, body),
    };
    return fetch(this.url, { method: 'POST', headers, body }).then(
      (response) => response.ok,
      () => false,
    );
  }

  private scheduleRetry(intentId: string, retryIndex: number): void {
    const delayMs = RETRY_DELAYS_MS[retryIndex];
    if (delayMs === undefined) return;
    const timer = setTimeout(() => {
      this.retryTimers.delete(timer);
      void this.send(intentId, retryIndex + 1);
    }, delayMs);
    this.retryTimers.add(timer);
  }
}
