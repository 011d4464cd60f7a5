import { CATAMARANS } from '../../server/dev/demo/catalog/catamarans.ts';
import { CENOTES } from '../../server/dev/demo/catalog/cenotes.ts';
import { seedDemoCatalog } from '../../server/dev/demo/catalog/seed-demo-catalog.ts';
import { TRANSFERS } from '../../server/dev/demo/catalog/transfers.ts';
import { drawIdentityPhotos } from '../../server/dev/demo/draw-identity-photos.ts';
import { MINUTE_MS } from '../../server/src/domain/calendar.ts';
import { reportMissingCheckIn } from '../../server/src/modules/check-in/report-missing-check-in.ts';
import {
  checkInTestSale,
  markTestSaleNoShow,
  refundTestSale,
} from '../../server/test/support/check-in-factories.ts';
import {
  createTestOperator,
  createTestPartner,
  signInTestPartner,
} from '../../server/test/support/factories.ts';
import { postTestKyc, TEST_IDENTITY } from '../../server/test/support/identity-factories.ts';
import { createTestLead } from '../../server/test/support/lead-factories.ts';
import {
  BANORTE_CLABE,
  createPartnerWithClabe,
  exportTestBatch,
  getLatestTestPayout,
  runTestPayouts,
  saveTestPayoutProfile,
  setCancunTime,
  TEST_TAX_DATA,
} from '../../server/test/support/payout-factories.ts';
import { createTestSale, payTestSale } from '../../server/test/support/sale-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';

const CUSTOMER_NAMES = [
  'Emily Carter',
  'Lucas Moreau',
  'María Guadalupe Hernández de la Torre Villaseñor',
  'Noah Fischer',
  'Hana Kim',
];

/** A partner whose submission, with a drawn card and portrait, awaits review. */
async function createApplicant(server: TestServer) {
  const partner = await createTestPartner(server, { kycState: 'none' });
  const photos = await drawIdentityPhotos(TEST_IDENTITY, TEST_IDENTITY.birthDate);
  const submissionId: string = (await postTestKyc(partner, {}, photos)).body.id;
  return { ...partner, submissionId };
}

/** A business on Friday 15 January, with something in each of the console's queues. */
export async function createConsoleScenario(server: TestServer) {
  setCancunTime(server, '2026-12-28', '06:00');
  const admin = await createTestOperator(server);
  const productsWithIds = await seedDemoCatalog(server.dependencies, admin);
  const concierge = await createPartnerWithClabe(server, TEST_TAX_DATA);
  const driver = await createTestPartner(server, {
    name: 'Diego Mena',
    partnerType: 'driver',
    zone: 'Playa del Carmen',
  });
  const guide = await createTestPartner(server, {
    name: 'Itzel Canché Poot',
    partnerType: 'guide',
    zone: 'Tulum',
  });
  await saveTestPayoutProfile(server, driver, { clabe: BANORTE_CLABE });

  let saleCount = 0;
  async function createSale(
    date: string,
    product: Parameters<typeof productsWithIds.get>[0] = CATAMARANS.islaMujeres,
    overrides = {},
  ) {
    server.clock.advance(MINUTE_MS);
    saleCount++;
    const seller = await signInTestPartner(
      server,
      [concierge, driver, guide][saleCount % 3] ?? concierge,
    );
    const sale = await createTestSale(server, seller, {
      productId: productsWithIds.get(product),
      slot: product.slots.at(-1),
      date,
      customerName: CUSTOMER_NAMES[saleCount % CUSTOMER_NAMES.length],
      children: saleCount % 2,
      ...overrides,
    });
    return { ...sale, sellerId: seller.id };
  }
  async function createPaidSale(...parameters: Parameters<typeof createSale>) {
    const sale = await createSale(...parameters);
    await payTestSale(server, sale);
    return sale;
  }
  async function earnCommissions(date: string) {
    setCancunTime(server, date, '06:00');
    for (let index = 0; index < 4; index++)
      await checkInTestSale(server, await createPaidSale(date));
  }

  await earnCommissions('2026-12-29');
  await earnCommissions('2027-01-05');
  const batch = await exportTestBatch(server, '2027-01-08');
  const payout = await getLatestTestPayout(server, concierge);
  await runTestPayouts(server, '2027-01-11');
  await earnCommissions('2027-01-12');
  const overdueSale = await createPaidSale('2027-01-13');

  const today = '2027-01-15';
  setCancunTime(server, today, '06:00');
  await reportMissingCheckIn(server.dependencies, overdueSale.sellerId, overdueSale.id);
  const sales = {
    overdue: overdueSale,
    paid: await createPaidSale(today, undefined, {
      pickupLocation: 'Hotel Coral, lobby',
      notes: 'One guest is vegetarian',
    }),
    checkedIn: await createPaidSale(today),
    noShow: await createPaidSale(today),
    refunded: await createPaidSale(today),
    unpaid: await createSale(today),
    cenote: await createPaidSale(today, CENOTES.hiddenCenotes),
    transfer: await createPaidSale(today, TRANSFERS.airportTransfer, {
      flightNumber: 'AA1234',
      pickupLocation: 'Terminal 3',
    }),
    future: await createPaidSale('2027-01-19'),
  };
  await checkInTestSale(server, sales.checkedIn);
  await markTestSaleNoShow(server, sales.noShow);
  await refundTestSale(server, sales.refunded);
  server.gateway.setAvailable(false);
  for (let attempt = 0; attempt < 3; attempt++) await server.runJobs();

  const lead = await createTestLead(server, concierge, { arrivalDate: '2027-01-16' });
  await createTestLead(server, driver, {
    name: 'Mateo Silva',
    interest: 'Anniversary dinner',
    arrivalDate: '2027-01-24',
    partySize: 2,
  });
  const applicant = await createApplicant(server);
  return { admin, concierge, driver, applicant, lead, batch, payout, sales, today };
}
