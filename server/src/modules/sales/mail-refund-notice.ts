import type { Refund } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { formatCustomerMoney } from '../../domain/money.ts';
import { bookingText } from '../../i18n/booking.ts';
import { renderMessageMail } from '../../rendering/render-mail.ts';
import { describeBooking } from './describe-booking.ts';
import { readBooking } from './read-booking.ts';

/** What the customer reads about a refund. The operator's `reason` is internal. */
export function describeRefund(refund: Refund, locale: Locale) {
  const text = bookingText[locale];
  const amount = formatCustomerMoney(refund.amountMxn);
  return {
    title: text.refundTitle(amount),
    message: `${text.refundCauses[refund.cause]} ${text.refundTiming}`,
  };
}

export async function mailRefundNotice(
  { db, config, mailer }: Dependencies,
  saleId: string,
): Promise<void> {
  const booking = await readBooking(db, saleId);
  if (!booking.refund) throw new Error(`Sale ${saleId} has no refund`);
  const { customerEmail, customerLocale: locale } = booking.sale;
  const text = bookingText[locale];
  const { productName, longDate, code, supportUrl, mailFooter } = describeBooking(
    config,
    booking,
    locale,
  );
  const { title, message } = describeRefund(booking.refund, locale);
  await mailer.send(
    renderMessageMail({
      to: customerEmail,
      locale,
      title,
      subject: `${title} · ${code}`,
      paragraphs: [`${productName} · ${longDate} · ${code}`, message],
      footer: mailFooter,
      action: { label: text.contactSupport, url: supportUrl },
    }),
  );
}
