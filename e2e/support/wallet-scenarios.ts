import { addDays } from '../../server/src/domain/calendar.ts';
import type { Locale } from '../../server/src/domain/locale.ts';
import { refundTestSale } from '../../server/test/support/check-in-factories.ts';
import { createTestPartner, createTestProduct } from '../../server/test/support/factories.ts';
import {
  attachTestCfdi,
  BBVA_CLABE,
  createPaidTestSale,
  earnTestCommission,
  getLatestTestPayout,
  runTestPayouts,
  saveTestPayoutProfile,
  setCancunTime,
  settleTestBatch,
  TEST_TAX_DATA,
} from '../../server/test/support/payout-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';

const SALES = [
  {
    name: {
      es: 'Isla Mujeres en catamarán con barra libre y esnórquel',
      en: 'Isla Mujeres by catamaran',
    },
    customerName: 'Emily Carter',
    commissionMxn: 142_750,
  },
  {
    name: { es: 'Tres cenotes y comida maya', en: 'Three cenotes and lunch' },
    customerName: 'María Guadalupe Hernández de la Torre Villaseñor',
    commissionMxn: 117_600,
  },
  {
    name: { es: 'Chichén Itzá al amanecer', en: 'Chichén Itzá at sunrise' },
    customerName: 'Lukas Weber',
    commissionMxn: 51_300,
  },
];

/** The sale count of each week from 16 November 2026. */
const WEEKLY_SALE_COUNTS = [1, 2, 1, 3, 4, 2, 2];

/** A partner with seven paid weeks, two upcoming payouts and pending sales, on Wednesday 13 January. */
export async function createWalletHistory(server: TestServer, locale: Locale) {
  // Spanish runs on the narrowest screen, so it gets the widest amounts.
  const scale = locale === 'es' ? 11 : 1;
  const partner = await createTestPartner(server, { locale });
  await saveTestPayoutProfile(server, partner, { clabe: BBVA_CLABE, ...TEST_TAX_DATA });

  async function sell(createSale: typeof createPaidTestSale, index: number, date?: string) {
    const { name, customerName, commissionMxn = 0 } = SALES[index % SALES.length] ?? {};
    const product = await createTestProduct(server, {
      name,
      priceAdultMxn: commissionMxn * scale * 10,
    });
    const overrides = { productId: product.id, customerName, ...(date && { date }) };
    return createSale(server, partner, undefined, overrides);
  }
  async function earn(saleCount: number) {
    const sales = [];
    for (let index = 0; index < saleCount; index++)
      sales.push(await sell(earnTestCommission, index));
    return sales;
  }

  let lastWeekSales: { id: string }[] = [];
  for (const [weekIndex, saleCount] of WEEKLY_SALE_COUNTS.entries()) {
    const weekStart = addDays('2026-11-16', 7 * weekIndex);
    setCancunTime(server, addDays(weekStart, 5));
    lastWeekSales = await earn(saleCount);
    await settleTestBatch(server, addDays(weekStart, 11));
    await attachTestCfdi(server, await getLatestTestPayout(server, partner));
  }
  const paidPayout = await getLatestTestPayout(server, partner);

  setCancunTime(server, '2027-01-09');
  await earn(4);
  await sell(createPaidTestSale, 0, '2027-01-11');
  for (const sale of lastWeekSales.slice(-1)) await refundTestSale(server, sale);
  await runTestPayouts(server, '2027-01-13');
  await sell(earnTestCommission, 2);
  await sell(createPaidTestSale, 1, '2027-01-14');
  await sell(createPaidTestSale, 2, '2027-01-18');
  return { partner, paidPayout };
}
