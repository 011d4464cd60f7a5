import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { Clock } from '../../src/adapters/clock.ts';
import { createNotFoundError } from '../../src/errors.ts';
import { createErrorHandler } from '../../src/http/handle-errors.ts';
import { createLogger } from '../../src/logger.ts';
import { createApiRouter } from './api-router.ts';
import { CallbackSender } from './callback-sender.ts';
import { createCardFormRouter } from './card-form-router.ts';
import type { FakeIntent, IntentRegistry, IntentStore } from './fake-intent.ts';

interface FakeGatewayOptions {
  clock: Clock;
  secret: string;
  callbackUrl: string;
  /** Defaults to a free port. */
  port?: number;
  /** The name in card form URLs. Without it the gateway listens on loopback only. */
  publicHostname?: string;
  store?: IntentStore;
}

const PREVIOUS_STATES = { succeeded: 'pending', cancelled: 'pending', refunded: 'succeeded' };

/** An HTTP server that speaks the gateway protocol and takes test cards. It moves no money. */
export async function startFakeGateway(options: FakeGatewayOptions) {
  const { clock, secret, callbackUrl, port = 0, publicHostname, store } = options;
  const intentsById = new Map((await store?.load())?.map((intent) => [intent.id, intent]));
  const callbacks = new CallbackSender(callbackUrl, secret);
  let isAvailable = true;

  const intents: IntentRegistry = {
    list: () => [...intentsById.values()],
    get(intentId) {
      const intent = intentsById.get(intentId);
      if (!intent) throw createNotFoundError('Intent');
      return intent;
    },
    async save(intent) {
      intentsById.set(intent.id, intent);
      await store?.save(intent);
    },
    async changeState(intentId, state) {
      const intent = intents.get(intentId);
      if (intent.state !== PREVIOUS_STATES[state]) return;
      const capturedAt = state === 'succeeded' ? clock.getTime().toISOString() : intent.capturedAt;
      await intents.save({ ...intent, state, capturedAt });
      callbacks.announceChange(intentId);
    },
  };

  const httpServer = createServer();
  await once(httpServer.listen(port, publicHostname ? undefined : '127.0.0.1'), 'listening');
  const listeningPort = (httpServer.address() as AddressInfo).port;
  const publicUrl = `http://${publicHostname ?? '127.0.0.1'}:${listeningPort}`;
  const app = express()
    .use((_request, response, next) => (isAvailable ? next() : response.sendStatus(503)))
    .use('/payment-intents', createApiRouter(intents, secret, publicUrl))
    .use(createCardFormRouter(intents, clock))
    .use(createErrorHandler(createLogger('error')));
  httpServer.on('request', app);

  return {
    url: `http://127.0.0.1:${listeningPort}`,
    callbacks,
    listIntents: intents.list,
    /** Approves the payment, as a test card does, and waits for the callback's first attempt. */
    async captureIntent(intentId: string) {
      await intents.changeState(intentId, 'succeeded');
      await callbacks.waitUntilIdle();
    },
    /** Writes any fields, without a callback. */
    overwriteIntent: (intentId: string, changes: Partial<FakeIntent>) =>
      intents.save({ ...intents.get(intentId), ...changes }),
    /** While unavailable, every request gets a 503. */
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    async reset() {
      await callbacks.reset();
      intentsById.clear();
      isAvailable = true;
    },
    async stop() {
      await callbacks.reset();
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}

export type FakeGateway = Awaited<ReturnType<typeof startFakeGateway>>;
