import type { TestOperator, TestPartner } from '../test/support/factories.ts';
import { buildSaleBody, type TestSale } from '../test/support/sale-factories.ts';
import type { TestServer } from '../test/support/test-server.ts';
import type { Cluster } from './cluster.ts';

interface Participants {
  sellers: TestPartner[];
  operator: TestOperator;
  productId: string;
}

export interface DrillSale extends TestSale {
  sellerToken?: string;
}

/** What sellers, customers, the gateway and the operator do with the sale of each `index`. */
export function createSaleSteps(
  server: TestServer,
  cluster: Cluster,
  { sellers, operator, productId }: Participants,
) {
  const { gateway } = server;
  const delayedIntentIds = new Map<string, string>();

  const cancel = (sale: DrillSale) =>
    cluster.post(`/sales/${sale.id}/cancel`, { token: sale.sellerToken });

  const checkIn = (sale: DrillSale) =>
    cluster.post('/operator/check-ins', {
      token: operator.apiKey,
      body: { bookingCode: sale.code, allowDateMismatch: true },
    });

  const refund = (sale: DrillSale) =>
    cluster.post(`/operator/sales/${sale.id}/refund`, {
      token: operator.apiKey,
      body: { reason: 'The port is closed' },
    });

  async function createSale(index: number): Promise<DrillSale> {
    const sellerToken = sellers[index % sellers.length]?.sessionToken;
    const body = await buildSaleBody(server, {
      productId,
      adults: 1 + (index % 4),
      customerEmail: `customer-${index}@example.com`,
    });
    const headers = { 'Idempotency-Key': `drill-${index}` };
    const text = await cluster.post('/sales', { token: sellerToken, body, headers });
    return { ...JSON.parse(text), sellerToken };
  }

  /** Of ten sales, one is cancelled, one is cancelled during its capture, and the rest are paid. */
  async function paySale(sale: DrillSale, index: number): Promise<unknown> {
    await cluster.post(`${new URL(sale.paymentLinkUrl).pathname}/intent`);
    const intent = gateway.listIntents().find((entry) => entry.merchantReference === sale.id);
    if (!intent) throw new Error(`Sale ${sale.id} has no intent`);
    const capture = () => gateway.captureIntent(intent.id);
    const sendCallback = () => cluster.sendCallback(intent.id);

    switch (index % 10) {
      case 0:
        return cancel(sale);
      case 1:
        return Promise.all([cancel(sale), capture().then(sendCallback)]);
      case 2:
        // The callback is dropped.
        return capture();
      case 3:
        delayedIntentIds.set(sale.id, intent.id);
        return capture();
      case 4:
        await capture();
        return Promise.all([sendCallback(), sendCallback(), sendCallback()]);
      case 5:
        // The customer pays in a card form that is still open after the cancellation.
        await cancel(sale);
        return capture().then(sendCallback);
      default:
        return capture().then(sendCallback);
    }
  }

  /** A modulus of 7 combines each of these with each way to pay. */
  async function fulfilSale(sale: DrillSale, index: number): Promise<unknown> {
    const delayedIntentId = delayedIntentIds.get(sale.id);
    if (delayedIntentId) await cluster.sendCallback(delayedIntentId);

    switch (index % 7) {
      case 0:
        return refund(sale);
      case 1:
        return Promise.all([checkIn(sale), refund(sale)]);
      case 2:
      case 3:
        return undefined;
      default:
        return checkIn(sale);
    }
  }

  return { createSale, paySale, fulfilSale };
}
