import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { formatBookingCode } from '../../src/domain/text.ts';
import { refundTestSale } from '../support/check-in-factories.ts';
import { createTestPartner, signInTestPartner } from '../support/factories.ts';
import {
  createPartnerWithClabe,
  earnTestCommission,
  getLatestTestPayout,
  setCancunTime,
  settleTestBatch,
} from '../support/payout-factories.ts';
import { createTestTeam } from '../support/team-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function createStatementUrl(partner: { id: string }, month = '2027-01'): Promise<string> {
  const { api } = await signInTestPartner(server, partner);
  const response = await api
    .post('/wallet/statement-links')
    .set('Accept-Language', 'en')
    .send({ month });
  return response.body.url;
}

async function readStatement(partner: { id: string }, month?: string) {
  const response = await fetch(await createStatementUrl(partner, month));
  return parse<Record<string, string>>(await response.text(), { columns: true });
}

it('lists a commission with the payout that settled it', async () => {
  const partner = await createPartnerWithClabe(server);
  const sale = await earnTestCommission(server, partner, 42_750);
  await settleTestBatch(server, '2027-01-22');

  expect(await readStatement(partner)).toEqual([
    {
      Date: '2027-01-11',
      Type: 'Commission',
      Code: formatBookingCode(sale.code),
      Experience: 'Isla Mujeres by catamaran',
      'Experience date': '2027-01-13',
      Customer: 'Emily Carter',
      'Amount (MXN)': '427.50',
      'Pay date': '2027-01-22',
      'Payout status': 'Paid',
      'Payout ID': (await getLatestTestPayout(server, partner)).id,
      'CFDI UUID': '',
    },
  ]);
});

it('writes an adjustment as a negative number', async () => {
  const partner = await createPartnerWithClabe(server);
  const sale = await earnTestCommission(server, partner);
  await settleTestBatch(server, '2027-01-22');
  await refundTestSale(server, sale);

  expect((await readStatement(partner)).at(-1)).toMatchObject({
    Type: 'Refund adjustment',
    'Amount (MXN)': '-300.00',
    'Payout status': 'Carried over',
  });
});

it('ends the month at midnight in Cancún', async () => {
  const partner = await createPartnerWithClabe(server);
  setCancunTime(server, '2027-01-31', '23:59');
  await earnTestCommission(server, partner, 10_000);
  setCancunTime(server, '2027-02-01', '00:00');
  await earnTestCommission(server, partner, 20_000);

  expect(await readStatement(partner, '2027-01')).toMatchObject([{ 'Amount (MXN)': '100.00' }]);
  expect(await readStatement(partner, '2027-02')).toMatchObject([{ 'Amount (MXN)': '200.00' }]);
});

it("keeps a customer's name from becoming a formula", async () => {
  const partner = await createPartnerWithClabe(server);
  await earnTestCommission(server, partner, 30_000, { customerName: '=1+1' });

  expect(await readStatement(partner)).toMatchObject([{ Customer: "'=1+1" }]);
});

it("leaves out a teammate's customer", async () => {
  const { owner, member } = await createTestTeam(server);
  await earnTestCommission(server, owner);

  expect(await readStatement(member)).toMatchObject([{ Customer: '', 'Amount (MXN)': '90.00' }]);
});

it('downloads as a named file with the byte order mark that Excel needs', async () => {
  const response = await fetch(await createStatementUrl(await createTestPartner(server)));

  expect(response.headers.get('content-disposition')).toContain('sacbe-statement-2027-01.csv');
  expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\uFEFFDate,.*\r\n$/);
});

it("does not open another partner's statement with an edited link", async () => {
  const partner = await createTestPartner(server);
  const otherPartner = await createTestPartner(server);
  const url = await createStatementUrl(partner);

  expect((await fetch(url.replace(partner.id, otherPartner.id))).status).toBe(404);
});
