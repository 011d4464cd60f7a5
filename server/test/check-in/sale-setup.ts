import type { TestServer } from '../support/test-server.ts';
import { createTestOperator, createTestPartner } from '../support/factories.ts';
import { createTestSale, payTestSale } from '../support/sale-factories.ts';

/** The test clock's date. */
export const TODAY = '2027-01-11';

/** A paid sale for today at 14:00, its seller, an admin and a scanner. */
export async function setUpPaidSale(
  server: TestServer,
  overrides: Parameters<typeof createTestSale>[2] = {},
) {
  const partner = await createTestPartner(server);
  const sale = await createTestSale(server, partner, { date: TODAY, slot: '14:00', ...overrides });
  await payTestSale(server, sale);
  const { voucher } = (await partner.api.get(`/sales/${sale.id}`)).body;
  return {
    partner,
    sale: { ...sale, qrPayload: String(voucher.qrPayload) },
    admin: await createTestOperator(server),
    scanner: await createTestOperator(server, 'scanner'),
  };
}
