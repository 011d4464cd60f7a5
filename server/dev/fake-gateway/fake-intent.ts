import type { PaymentIntent, PaymentIntentRequest } from '../../src/adapters/payment-gateway.ts';

export interface FakeIntent extends PaymentIntentRequest {
  id: string;
  idempotencyKey: string;
  state: PaymentIntent['state'];
  /** An ISO 8601 instant. */
  capturedAt: string | null;
}

/** What the API and the card form do with intents. */
export interface IntentRegistry {
  list(): FakeIntent[];
  /** Throws a 404 for an unknown `intentId`. */
  get(intentId: string): FakeIntent;
  save(intent: FakeIntent): Promise<void>;
  /** Moves the intent to `state` and posts the callback, unless its current state forbids that. */
  changeState(intentId: string, state: Exclude<FakeIntent['state'], 'pending'>): Promise<void>;
}

/** Keeps intents across restarts. */
export interface IntentStore {
  load(): Promise<FakeIntent[]>;
  save(intent: FakeIntent): Promise<void>;
}
