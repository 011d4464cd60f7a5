import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIntentStore } from '../../dev/fake-gateway/database-intent-store.ts';
import { startFakeGateway } from '../../dev/fake-gateway/start-fake-gateway.ts';
import { TEST_CARDS } from '../../dev/fake-gateway/test-cards.ts';
import { createHttpPaymentGateway } from '../../src/adapters/payment-gateway.ts';
import { createOpenedSale, submitCardForm } from '../support/payment-helpers.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('the fake gateway', () => {
  it('lists its test cards on the form', async () => {
    const page = await (await fetch((await createOpenedSale(server)).cardFormUrl)).text();
    expect(Object.values(TEST_CARDS).filter((card) => !page.includes(card))).toEqual([]);
  });

  it.each([{ cardNumber: '4111 1111 1111 1111' }, { expiry: '12 / 26' }, { securityCode: '1' }])(
    'captures nothing with %o',
    async (fields) => {
      const { cardFormUrl } = await createOpenedSale(server);
      await submitCardForm(cardFormUrl, { cardNumber: TEST_CARDS.approved, ...fields });
      expect(server.gateway.listIntents()).toMatchObject([{ state: 'pending' }]);
    },
  );

  it('keeps its intents across a restart', async () => {
    const secret = 'secret';
    const startGateway = () =>
      startFakeGateway({
        clock: server.clock,
        secret,
        callbackUrl: server.url,
        store: createDatabaseIntentStore(server.dependencies.pool),
      });
    const firstGateway = await startGateway();
    const { id } = await createHttpPaymentGateway(firstGateway.url, secret).createIntent({
      amountMxn: 100,
      merchantReference: 'sale',
      locale: 'es',
      returnUrl: server.url,
    });
    await firstGateway.stop();
    const secondGateway = await startGateway();
    onTestFinished(secondGateway.stop);
    expect(secondGateway.listIntents()).toMatchObject([{ id, state: 'pending' }]);
  });
});
