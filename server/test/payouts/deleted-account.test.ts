import { describe, expect, it } from 'vitest';
import { getOwedAmount } from '../../src/modules/payouts/get-owed-amount.ts';
import {
  checkInTestSale,
  markTestSaleNoShow,
  refundTestSale,
} from '../support/check-in-factories.ts';
import { createTestOperator } from '../support/factories.ts';
import {
  createPaidTestSale,
  createPartnerWithClabe,
  exportTestBatch,
  runTestPayouts,
} from '../support/payout-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

/** A no-show with a commission of 300 is checked in after its seller deleted their account. */
async function correctNoShowOfDeletedAccount() {
  const partner = await createPartnerWithClabe(server);
  const sale = await createPaidTestSale(server, partner, 30_000);
  await markTestSaleNoShow(server, sale);
  await partner.api.delete('/me').expect(204);
  await checkInTestSale(server, sale);
  await runTestPayouts(server, '2027-01-18');
  return { partner, sale };
}

async function listHeldPayouts() {
  const admin = await createTestOperator(server);
  return (await admin.api.get('/operator/payouts?filter=held')).body.items;
}

describe('a commission earned after the account was deleted', () => {
  it("is a held payout that names the partner and the account's deletion", async () => {
    await correctNoShowOfDeletedAccount();

    expect(await listHeldPayouts()).toMatchObject([
      {
        amountMxn: 30_000,
        partnerName: 'Valeria Ríos',
        partnerDeletedAt: '2027-01-11T14:41:00.000Z',
      },
    ]);
  });

  it('is not exported to the former CLABE', async () => {
    await correctNoShowOfDeletedAccount();

    expect((await exportTestBatch(server, '2027-01-22')).payoutCount).toBe(0);
  });

  it('stays owed to the partner', async () => {
    const { partner } = await correctNoShowOfDeletedAccount();

    expect(await getOwedAmount(server.db, partner.id)).toBe(30_000);
  });

  it('leaves the held payouts when its sale is refunded', async () => {
    const { sale } = await correctNoShowOfDeletedAccount();

    await refundTestSale(server, sale);

    expect(await listHeldPayouts()).toEqual([]);
  });
});
