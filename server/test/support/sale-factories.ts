import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { captureSalePayment } from '../../dev/fake-gateway/capture-sale-payment.ts';
import { addDays, toCancunDate } from '../../src/domain/calendar.ts';
import type { newSaleSchema } from '../../src/modules/sales/schemas.ts';
import { createTestProduct, type TestPartner } from './factories.ts';
import type { TestServer } from './test-server.ts';

type SaleBody = z.input<typeof newSaleSchema>;

/** The fields of the API's Sale that typed callers use. */
export interface TestSale {
  id: string;
  code: string;
  productId: string;
  date: string;
  slot: string;
  customerEmail: string;
  totalMxn: number;
  shareMxn: number;
  paymentLinkUrl: string;
  expiresAt: string;
}

/** 2 adults at 09:00, two days after the clock's date. Creates the base product unless given one. */
export async function buildSaleBody(
  server: TestServer,
  overrides: Partial<SaleBody> = {},
): Promise<SaleBody> {
  return {
    productId: overrides.productId ?? (await createTestProduct(server)).id,
    date: addDays(toCancunDate(server.clock.getTime()), 2),
    slot: '09:00',
    adults: 2,
    children: 0,
    customerName: 'Emily Carter',
    customerPhone: '+12125550123',
    customerEmail: 'emily@example.com',
    customerLocale: 'en',
    ...overrides,
  };
}

export function postSale(
  partner: Pick<TestPartner, 'api'>,
  body: object,
  idempotencyKey: string = randomUUID(),
) {
  return partner.api.post('/sales').set('Idempotency-Key', idempotencyKey).send(body);
}

export async function createTestSale(
  server: TestServer,
  partner: Pick<TestPartner, 'api'>,
  overrides: Partial<SaleBody> = {},
): Promise<TestSale> {
  const response = await postSale(partner, await buildSaleBody(server, overrides));
  if (!response.ok) throw new Error(`POST /sales responded ${response.status}: ${response.text}`);
  return response.body;
}

/** Pays at the clock's time and returns the sale's row. The voucher is mailed by `runJobs`. */
export function payTestSale(server: TestServer, sale: { id: string }) {
  return captureSalePayment(server.dependencies, server.gateway, sale.id);
}
