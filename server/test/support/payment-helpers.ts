import { eq } from 'drizzle-orm';
import { notifications } from '../../src/db/schema/notifications.ts';
import type { NotificationKind } from '../../src/domain/notification.ts';
import { readBooking } from '../../src/modules/sales/read-booking.ts';
import { createTestPartner } from './factories.ts';
import { createTestSale, type TestSale } from './sale-factories.ts';
import type { TestServer } from './test-server.ts';

export function requestIntent(sale: TestSale): Promise<Response> {
  return fetch(`${sale.paymentLinkUrl}/intent`, { method: 'POST' });
}

/** A new partner's sale whose customer has opened the card form. */
export async function createOpenedSale(
  server: TestServer,
  overrides?: Parameters<typeof createTestSale>[2],
) {
  const partner = await createTestPartner(server);
  const sale = await createTestSale(server, partner, overrides);
  const { cardFormUrl } = (await (await requestIntent(sale)).json()) as { cardFormUrl: string };
  const intentId = String((await readBooking(server.db, sale.id)).sale.paymentIntentId);
  return { partner, sale, intentId, cardFormUrl };
}

/** Submits the fake gateway's card form and follows its redirects, as the frame does. */
export function submitCardForm(cardFormUrl: string, fields: Record<string, string>) {
  const body = new URLSearchParams({ expiry: '12 / 39', securityCode: '123', ...fields });
  return fetch(cardFormUrl, { method: 'POST', body });
}

/** The stored states of a sale and of its voucher, refund and intent; undefined where absent. */
export async function readPaymentStatus(server: TestServer, { id }: { id: string }) {
  const { sale, voucher, refund } = await readBooking(server.db, id);
  return {
    state: sale.state,
    deliveryState: voucher?.deliveryState,
    refundCause: refund?.cause,
    intentState: server.gateway.listIntents().find((intent) => intent.id === sale.paymentIntentId)
      ?.state,
  };
}

export function listNotifications(server: TestServer, kind: NotificationKind) {
  return server.db.select().from(notifications).where(eq(notifications.kind, kind));
}

/** Loses every queued job, as a killed worker would. */
export async function deleteQueuedJobs(server: TestServer): Promise<void> {
  await server.dependencies.pool.query('delete from graphile_worker._private_jobs');
}

export async function runReconciliation(server: TestServer): Promise<void> {
  await server.runScheduledTask('reconcile_payments');
  await server.runJobs();
}
