import jsQR from 'jsqr';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { vouchers } from '../../src/db/schema/sales.ts';
import { HOUR_MS } from '../../src/domain/calendar.ts';
import { deliverVoucher } from '../../src/modules/sales/deliver-voucher.ts';
import { refundTestSale } from '../support/check-in-factories.ts';
import { createTestPartner } from '../support/factories.ts';
import {
  createOpenedSale,
  deleteQueuedJobs,
  listNotifications,
  readPaymentStatus,
  runReconciliation,
} from '../support/payment-helpers.ts';
import { payTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const { inbox } = server;

/** The voucher's job is queued but has not run. */
async function createPaidSale(overrides = {}) {
  const openedSale = await createOpenedSale(server, overrides);
  await payTestSale(server, openedSale.sale);
  return openedSale;
}

async function receiveVoucherMail(overrides = {}) {
  const { partner, sale } = await createPaidSale(overrides);
  await server.runJobs();
  return { partner, sale, mail: inbox.getMails(sale.customerEmail)[0] };
}

const resendVoucher = (partner, sale, body = {}) =>
  partner.api.post(`/sales/${sale.id}/voucher/resend`).send(body);

describe('the voucher mail', () => {
  it('has a QR that decodes to qrPayload on a black background', async () => {
    const { partner, sale, mail } = await receiveVoucherMail();
    const { data, info } = await sharp(mail.attachments[0].content)
      .flatten({ background: 'black' })
      .extend({ top: 80, bottom: 80, left: 80, right: 80, background: 'black' })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { voucher } = (await partner.api.get(`/sales/${sale.id}`)).body;
    expect(jsQR(new Uint8ClampedArray(data), info.width, info.height).data).toBe(voucher.qrPayload);
  });

  it('has the booking code as text', async () => {
    const { sale, mail } = await receiveVoucherMail();
    expect(mail.text).toContain(`${sale.code.slice(0, 4)}-${sale.code.slice(4)}`);
  });

  it.each([
    ['en', '15 January 2027'],
    ['es', '15 de enero de 2027'],
  ])("in %s names the sale's date as %s", async (customerLocale, expectedDate) => {
    const { sale, mail } = await receiveVoucherMail({ date: '2027-01-15', customerLocale });
    expect(sale.date).toBe('2027-01-15');
    expect(mail.html).toContain(expectedDate);
  });

  it('names no commission', async () => {
    const { mail } = await receiveVoucherMail();
    expect(mail.html + mail.text).not.toMatch(/commission|\$300\b/i);
  });

  it("keeps a customer's name as text in the body and out of the headers", async () => {
    const { mail } = await receiveVoucherMail({ customerName: '<script>\r\nBcc: x@example.com' });
    expect(mail.html).not.toContain('<script>');
    expect(inbox.getMails('x@example.com')).toEqual([]);
  });

  it('is not sent for a sale that was refunded first', async () => {
    const { sale } = await createPaidSale();
    await refundTestSale(server, sale);
    await server.runJobs();
    expect(inbox.getMails(sale.customerEmail)).toMatchObject([{ attachments: [] }]);
  });

  it('is sent by reconciliation when its job was lost', async () => {
    const { sale } = await createPaidSale();
    await deleteQueuedJobs(server);
    server.clock.advance(HOUR_MS);
    await runReconciliation(server);
    expect(inbox.getMails(sale.customerEmail)).toHaveLength(1);
  });

  it('is left to the next reconciliation while another transaction changes its voucher', async () => {
    await createPaidSale();
    server.clock.advance(HOUR_MS);
    await server.db.transaction(async (tx) => {
      await tx.select().from(vouchers).for('no key update');
      await expect(server.runScheduledTask('reconcile_payments')).resolves.toBeUndefined();
    });
  });
});

describe('while SMTP is down', () => {
  it('keeps the sale paid, with the voucher failed and then sent', async () => {
    inbox.setAvailable(false);
    const { sale } = await receiveVoucherMail();
    const statusWhileDown = await readPaymentStatus(server, sale);
    inbox.setAvailable(true);
    await server.runJobs();
    expect(statusWhileDown).toMatchObject({ state: 'paid', deliveryState: 'failed' });
    expect((await readPaymentStatus(server, sale)).deliveryState).toBe('sent');
  });

  it('tells the seller once, however many retries fail', async () => {
    inbox.setAvailable(false);
    await receiveVoucherMail();
    await server.runJobs();
    expect(await listNotifications(server, 'voucher_failed')).toHaveLength(1);
  });
});

describe('resending', () => {
  it('mails the same voucher to a corrected address', async () => {
    const { partner, sale, mail } = await receiveVoucherMail();
    const { body } = await resendVoucher(partner, sale, { customerEmail: 'Right@example.com ' });
    await server.runJobs();
    const [resentMail] = inbox.getMails('right@example.com');
    expect(body.customerEmail).toBe('right@example.com');
    expect(resentMail.attachments[0].checksum).toBe(mail.attachments[0].checksum);
  });

  it('reaches an address that is corrected while the first mail is being sent', async () => {
    const { partner, sale } = await createPaidSale();
    const mailer = {
      send: () => resendVoucher(partner, sale, { customerEmail: 'right@example.com' }),
    };
    await deliverVoucher({ ...server.dependencies, mailer }, sale.id);
    await server.runJobs();
    expect(inbox.getMails('right@example.com')).toHaveLength(1);
  });

  it('is refused before payment', async () => {
    const { partner, sale } = await createOpenedSale(server);
    expect((await resendVoucher(partner, sale)).status).toBe(409);
  });

  it("is not found for another partner's sale", async () => {
    const { sale } = await createPaidSale();
    expect((await resendVoucher(await createTestPartner(server), sale)).status).toBe(404);
  });

  it('is limited to 10 times an hour', async () => {
    const { partner, sale } = await createPaidSale();
    for (let index = 0; index < 10; index += 1) await resendVoucher(partner, sale).expect(200);
    expect((await resendVoucher(partner, sale)).status).toBe(429);
  });
});
