import { CATAMARANS } from '../../server/dev/demo/catalog/catamarans.ts';
import { seedDemoCatalog } from '../../server/dev/demo/catalog/seed-demo-catalog.ts';
import { TRANSFERS } from '../../server/dev/demo/catalog/transfers.ts';
import type { Locale } from '../../server/src/domain/locale.ts';
import { createTestOperator, createTestPartner } from '../../server/test/support/factories.ts';
import { createOpenedSale } from '../../server/test/support/payment-helpers.ts';
import { createTestSale } from '../../server/test/support/sale-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';

/** The Spanish customer has a long name and a child. */
export const CUSTOMERS = {
  en: { customerLocale: 'en' },
  es: { customerLocale: 'es', customerName: 'María Guadalupe Hernández de la Torre', children: 1 },
} as const;

const PICKUP_LOCATIONS = {
  en: 'Terminal 4, international arrivals',
  es: 'Terminal 4, puerta de llegadas internacionales',
};

/** Returns a partner and the functions that create their sales of two demo products. */
export async function createSeller(server: TestServer, locale: Locale) {
  const partner = await createTestPartner(server, { locale });
  const productIds = await seedDemoCatalog(server.dependencies, await createTestOperator(server));
  const createTourSale = () =>
    createTestSale(server, partner, {
      ...CUSTOMERS[locale],
      productId: productIds.get(CATAMARANS.islaMujeres),
    });
  const createTransferSale = () =>
    createTestSale(server, partner, {
      ...CUSTOMERS[locale],
      productId: productIds.get(TRANSFERS.airportTransfer),
      slot: TRANSFERS.airportTransfer.slots[0],
      pickupLocation: PICKUP_LOCATIONS[locale],
      flightNumber: 'AA1234',
    });
  return { partner, createTourSale, createTransferSale };
}

/** A sale whose payment was captured after its cancellation, and then refunded. */
export async function createLateCaptureSale(server: TestServer, locale: Locale) {
  const { partner, sale, intentId } = await createOpenedSale(server, CUSTOMERS[locale]);
  await partner.api.post(`/sales/${sale.id}/cancel`).expect(200);
  await server.gateway.captureIntent(intentId);
  await server.runJobs();
  return sale;
}
