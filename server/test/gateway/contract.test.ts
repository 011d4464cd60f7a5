// Checks an implementation of the gateway protocol; by default the fake gateway. For your own:
//
//   CONTRACT_GATEWAY_URL=… CONTRACT_GATEWAY_SECRET=… CONTRACT_CALLBACK_PORT=… \
//     npx vitest run test/gateway/contract
//
// Use its sandbox, send its callbacks to that port on 127.0.0.1, and pay the one card form whose
// address the suite prints.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startFakeGateway } from '../../dev/fake-gateway/start-fake-gateway.ts';
import { TEST_CARDS } from '../../dev/fake-gateway/test-cards.ts';
import { systemClock } from '../../src/adapters/clock.ts';
import {
  createHttpPaymentGateway,
  PaymentGatewayError,
} from '../../src/adapters/payment-gateway.ts';
import { MINUTE_MS } from '../../src/domain/calendar.ts';
import { signMessage } from '../../src/tokens.ts';
import { submitCardForm } from '../support/payment-helpers.ts';

const PAYMENT_TIMEOUT_MS = 5 * MINUTE_MS;
const {
  CONTRACT_GATEWAY_URL: externalUrl,
  CONTRACT_GATEWAY_SECRET: secret = 'contract-secret',
  CONTRACT_CALLBACK_PORT: callbackPort = 0,
} = process.env;

// The receiver refuses the first callback of each intent, to provoke a retry.
const callbacks = [];
const findCallbacks = (intentId) => callbacks.filter(({ body }) => body.includes(intentId));
const receiver = createServer(async (request, response) => {
  if (request.method !== 'POST') return response.end();
  const body = await text(request);
  const isRetry = callbacks.some((callback) => callback.body === body);
  callbacks.push({ body, signature: request.headers['x-signature'] });
  response.writeHead(isRetry ? 204 : 503).end();
});
await once(receiver.listen(Number(callbackPort), '127.0.0.1'), 'listening');
const receiverUrl = `http://127.0.0.1:${receiver.address().port}`;

const fakeGateway = externalUrl
  ? undefined
  : await startFakeGateway({ clock: systemClock, secret, callbackUrl: receiverUrl });
const gatewayUrl = externalUrl ?? fakeGateway.url;
const gateway = createHttpPaymentGateway(gatewayUrl, secret);

afterAll(async () => {
  await fakeGateway?.stop();
  receiver.close();
});

const createIntent = (merchantReference = randomUUID()) =>
  gateway.createIntent({
    amountMxn: 12_345,
    merchantReference,
    locale: 'es',
    returnUrl: receiverUrl,
  });

describe('a new intent', () => {
  it('is pending, with the amount and reference of its request', async () => {
    const merchantReference = randomUUID();
    const { id } = await createIntent(merchantReference);
    const expectedIntent = { state: 'pending', amountMxn: 12_345, merchantReference };
    expect(await gateway.getIntent(id)).toMatchObject(expectedIntent);
  });

  it('is the same for concurrent requests with one Idempotency-Key', async () => {
    const merchantReference = randomUUID();
    const intents = await Promise.all([1, 2, 3].map(() => createIntent(merchantReference)));
    expect(new Set(intents.map(({ id }) => id)).size).toBe(1);
  });

  it('has a card form that may be shown in a frame', async () => {
    const response = await fetch((await createIntent()).cardFormUrl);
    expect([response.status, response.headers.get('X-Frame-Options')]).toEqual([200, null]);
  });

  it('can be cancelled twice', async () => {
    const { id } = await createIntent();
    await gateway.cancelIntent(id);
    expect((await gateway.cancelIntent(id)).state).toBe('cancelled');
  });

  it('cannot be read with another secret', async () => {
    const { id } = await createIntent();
    const request = createHttpPaymentGateway(gatewayUrl, 'another-secret').getIntent(id);
    await expect(request).rejects.toThrow(PaymentGatewayError);
  });
});

// These share one payment, because a person may have to make it. The refund comes last.
describe('a paid intent', () => {
  let intent;

  beforeAll(async () => {
    const { id, cardFormUrl } = await createIntent();
    if (fakeGateway) await submitCardForm(cardFormUrl, { cardNumber: TEST_CARDS.approved });
    else console.log(`Pay with a sandbox card at ${cardFormUrl}`);
    await vi.waitUntil(async () => (await gateway.getIntent(id)).state === 'succeeded', {
      timeout: PAYMENT_TIMEOUT_MS,
      interval: 1000,
    });
    intent = await gateway.getIntent(id);
  }, PAYMENT_TIMEOUT_MS);

  it('has the time of its capture', () => {
    expect(Math.abs(Date.now() - intent.capturedAt)).toBeLessThan(MINUTE_MS);
  });

  it('is announced by a callback that is signed over its raw body', async () => {
    const { body, signature } = await vi.waitUntil(() => findCallbacks(intent.id)[0], 20_000);
    expect(JSON.parse(body)).toMatchObject({ paymentIntentId: intent.id });
    expect(signature).toBe(signMessage(secret, body));
  });

  it('has a refused callback retried', { timeout: PAYMENT_TIMEOUT_MS }, async () => {
    await expect
      .poll(() => findCallbacks(intent.id).length, { timeout: PAYMENT_TIMEOUT_MS })
      .toBeGreaterThan(1);
  });

  it('stays succeeded when it is cancelled', async () => {
    expect((await gateway.cancelIntent(intent.id)).state).toBe('succeeded');
  });

  it('can be refunded twice', async () => {
    await gateway.refundIntent(intent.id);
    expect((await gateway.refundIntent(intent.id)).state).toBe('refunded');
  });
});
