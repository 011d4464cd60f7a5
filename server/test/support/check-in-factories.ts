import { checkInSale } from '../../src/modules/check-in/check-in-sale.ts';
import { markNoShow } from '../../src/modules/check-in/mark-no-show.ts';
import { refundSale } from '../../src/modules/check-in/refund-sale.ts';
import { createTestOperator } from './factories.ts';
import type { TestServer } from './test-server.ts';

/** Checks in a paid sale at the clock's time, whatever the sale's date. */
export async function checkInTestSale(server: TestServer, sale: { code: string }) {
  const input = { bookingCode: sale.code, allowDateMismatch: true };
  return checkInSale(server.dependencies, await createTestOperator(server, 'scanner'), input);
}

export async function markTestSaleNoShow(server: TestServer, sale: { id: string }) {
  const operator = await createTestOperator(server, 'scanner');
  return markNoShow(server.dependencies, operator, sale.id, { allowDateMismatch: true });
}

/** Decides the refund; `server.runJobs()` completes it at the gateway. */
export async function refundTestSale(server: TestServer, sale: { id: string }) {
  const operator = await createTestOperator(server);
  return refundSale(server.dependencies, operator, sale.id, { reason: 'The port is closed' });
}
