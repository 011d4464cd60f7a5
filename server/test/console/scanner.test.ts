import { describe, expect, it } from 'vitest';
import { setUpPaidSale } from '../check-in/sale-setup.ts';
import { checkInTestSale, refundTestSale } from '../support/check-in-factories.ts';
import { createTestConsole } from '../support/console-client.ts';
import { createTestPartner, createTestProduct } from '../support/factories.ts';
import { createTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('the scanner page', () => {
  async function scanCode(values) {
    const client = await createTestConsole(server, 'scanner');
    const { text } = await client.submit('/check-in', values);
    return { text, title: text.match(/id="scan-result-title">(.*?)</)[1] };
  }

  it('shows the name, party, product and slot of a valid voucher', async () => {
    const { sale } = await setUpPaidSale(server);
    const { text } = await scanCode({ code: sale.qrPayload, productId: sale.productId });
    expect(text).toMatch(/>Valid<.*Emily Carter.*2 adults.*Isla Mujeres by catamaran.*14:00/s);
  });

  it('shows when a used voucher was first scanned', async () => {
    const { sale } = await setUpPaidSale(server);
    await checkInTestSale(server, sale);
    expect((await scanCode({ code: sale.code })).text).toMatch(
      /Already used.*First check-in: Mon 11 Jan, 09:41/s,
    );
  });

  it('recognizes another product', async () => {
    const { sale } = await setUpPaidSale(server);
    const productId = (await createTestProduct(server)).id;
    expect((await scanCode({ code: sale.code, productId })).title).toBe('Another product');
  });

  it('recognizes another date', async () => {
    const { sale } = await setUpPaidSale(server, { date: '2027-01-12' });
    expect((await scanCode({ code: sale.code })).title).toBe('Another date');
  });

  it('recognizes an unpaid sale', async () => {
    const sale = await createTestSale(server, await createTestPartner(server));
    expect((await scanCode({ code: sale.code })).title).toBe('Unpaid');
  });

  it('recognizes a refunded sale', async () => {
    const { sale } = await setUpPaidSale(server);
    await refundTestSale(server, sale);
    expect((await scanCode({ code: sale.code })).title).toBe('Refunded');
  });

  it.each(['', 'ZZZZ-ZZZZ', 'x'.repeat(2000)])('does not find unknown code %#', async (code) => {
    expect((await scanCode({ code })).title).toBe('Not found');
  });

  it.each([
    ['lower case', (code: string) => code.toLowerCase()],
    ['spaces', (code: string) => ` ${code.slice(0, 4)} ${code.slice(4)} `],
    ['an en dash', (code: string) => `${code.slice(0, 4)}–${code.slice(4)}`],
    ['invisible characters', (code: string) => `\u200e${code}\u200b`],
  ])('accepts a booking code with %s', async (_description, formatCode) => {
    const { sale } = await setUpPaidSale(server);
    expect((await scanCode({ code: formatCode(sale.code) })).title).toBe('Valid');
  });
});
