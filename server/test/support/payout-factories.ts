import { buildSampleCfdiPdf, buildSampleCfdiXml } from '../../dev/sample-cfdi.ts';
import { payoutProfiles } from '../../src/db/schema/payout-profiles.ts';
import { toInstant } from '../../src/domain/calendar.ts';
import { getLastClosedWeek } from '../../src/domain/payout.ts';
import { attachCfdi } from '../../src/modules/payouts/attach-cfdi.ts';
import { createPayoutBatch } from '../../src/modules/payouts/create-batch.ts';
import type { TransferResult } from '../../src/modules/payouts/operator-schemas.ts';
import { recordBatchResult } from '../../src/modules/payouts/record-results.ts';
import { runPayouts } from '../../src/modules/payouts/run-payouts.ts';
import { checkInTestSale } from './check-in-factories.ts';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
  signInTestPartner,
} from './factories.ts';
import { createTestSale, payTestSale } from './sale-factories.ts';
import type { TestServer } from './test-server.ts';

export const BBVA_CLABE = '012691001234577190';
export const BANORTE_CLABE = '072691009876543210';

export const TEST_TAX_DATA = {
  rfc: 'RIGV900214K72',
  taxLegalName: 'VALERIA RIOS GOMEZ',
  taxRegime: '626',
  taxPostalCode: '77500',
  wantsCfdi: true,
};

type ProfileValues = Omit<typeof payoutProfiles.$inferInsert, 'userId'>;
type SaleOverrides = Parameters<typeof createTestSale>[2];

export function setCancunTime(server: TestServer, date: string, time = '10:00'): void {
  server.clock.setTime(toInstant(date, time));
}

/** GETs `path` with a new session, so that it works after any move of the clock. */
export async function getAsPartner(server: TestServer, partner: { id: string }, path: string) {
  const { api } = await signInTestPartner(server, partner);
  return api.get(path);
}

export async function saveTestPayoutProfile(
  server: TestServer,
  partner: { id: string },
  values: ProfileValues = { clabe: BBVA_CLABE },
): Promise<void> {
  await server.db
    .insert(payoutProfiles)
    .values({ userId: partner.id, ...values })
    .onConflictDoUpdate({ target: payoutProfiles.userId, set: values });
}

export async function createPartnerWithClabe(server: TestServer, values: ProfileValues = {}) {
  const partner = await createTestPartner(server);
  await saveTestPayoutProfile(server, partner, { clabe: BBVA_CLABE, ...values });
  return partner;
}

/** A paid sale whose whole commission is `commissionMxn`. */
export async function createPaidTestSale(
  server: TestServer,
  seller: { id: string },
  commissionMxn = 30_000,
  overrides: SaleOverrides = {},
) {
  const productId =
    overrides.productId ??
    (await createTestProduct(server, { priceAdultMxn: commissionMxn * 10 })).id;
  const sale = await createTestSale(server, await signInTestPartner(server, seller), {
    productId,
    adults: 1,
    ...overrides,
  });
  await payTestSale(server, sale);
  return sale;
}

/** Sells, pays and checks in at the clock's time. */
export async function earnTestCommission(...parameters: Parameters<typeof createPaidTestSale>) {
  const sale = await createPaidTestSale(...parameters);
  await checkInTestSale(parameters[0], sale);
  return sale;
}

/** Moves the clock to `date` and runs the last closed week. */
export function runTestPayouts(server: TestServer, date: string) {
  setCancunTime(server, date);
  const periodStart = getLastClosedWeek(server.clock.getTime());
  return runPayouts(server.dependencies, null, { periodStart });
}

/** Moves the clock to `date`, runs the last closed week and exports what is due. */
export async function exportTestBatch(server: TestServer, date: string) {
  await runTestPayouts(server, date);
  return createPayoutBatch(server.dependencies, await createTestOperator(server));
}

/** Like `exportTestBatch`, and records `result` for the whole batch. */
export async function settleTestBatch(
  server: TestServer,
  date: string,
  result: TransferResult = { state: 'paid' },
) {
  const batch = await exportTestBatch(server, date);
  await recordBatchResult(server.dependencies, await createTestOperator(server), batch.id, result);
  return batch;
}

/** The partner's payouts as the API lists them, latest first. */
export async function listTestPayouts(server: TestServer, partner: { id: string }) {
  const response = await getAsPartner(server, partner, '/payouts?limit=200');
  const items: { id: string; payDate: string; amountMxn: number; state: string }[] =
    response.body.items;
  return items;
}

export async function getLatestTestPayout(server: TestServer, partner: { id: string }) {
  const [payout] = await listTestPayouts(server, partner);
  if (!payout) throw new Error(`Partner ${partner.id} has no payout`);
  return payout;
}

/** The payout's partner must have `TEST_TAX_DATA`. */
export async function attachTestCfdi(
  server: TestServer,
  payout: { id: string; amountMxn: number },
) {
  return attachCfdi(server.dependencies, await createTestOperator(server), payout.id, {
    xml: buildSampleCfdiXml({
      issuerRfc: TEST_TAX_DATA.rfc,
      receiverRfc: server.dependencies.config.OPERATOR_RFC,
      subtotalMxn: payout.amountMxn,
    }),
    pdf: buildSampleCfdiPdf(['CFDI']),
  });
}
