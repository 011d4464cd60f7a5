import type { Mail } from '../../adapters/mailer.ts';
import type { Config } from '../../config.ts';
import { bookingText } from '../../i18n/booking.ts';
import { renderTemplate } from '../../rendering/render-template.ts';
import { describeBooking, listVoucherRows } from './describe-booking.ts';
import type { Booking } from './read-booking.ts';
import { buildCalendarFile, renderVoucherQr } from './voucher-files.ts';

const QR_CONTENT_ID = 'voucher-qr';

export async function renderVoucherMail(
  config: Config,
  booking: Booking,
  qrPayload: string,
): Promise<Mail> {
  const { customerEmail, customerLocale: locale } = booking.sale;
  const text = bookingText[locale];
  const description = describeBooking(config, booking, locale);
  const { code, productName, longDate, location, whatToBring } = description;
  const title = text.booked(description.customerFirstName);
  const rows = [
    ...listVoucherRows(description, locale, longDate),
    { label: text.paid, value: description.total },
  ];
  const sections = [
    { title: text.beforeYouGo, body: description.instructions },
    { title: text.whatToBring, body: whatToBring.join(' · ') },
    { title: text.cancellationPolicy, body: description.cancellationPolicy },
  ].filter(({ body }) => body);

  const textBlocks = [
    title,
    `${productName}\n${text.bookingCode}: ${code}`,
    rows.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    `${text.openVoucher}: ${description.linkUrl}`,
    location.mapUrl && `${text.openMap}: ${location.mapUrl}`,
    ...sections.map((section) => `${section.title}\n${section.body}`),
    description.mailFooter,
  ];
  return {
    to: customerEmail,
    subject: text.voucherSubject(productName, longDate, code),
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: renderTemplate('mail/voucher', {
      locale,
      title,
      text,
      booking: description,
      rows,
      sections,
      qrContentId: QR_CONTENT_ID,
    }),
    attachments: [
      {
        filename: `${code}.png`,
        contentType: 'image/png',
        content: await renderVoucherQr(qrPayload),
        cid: QR_CONTENT_ID,
      },
      buildCalendarFile(booking, description),
    ],
  };
}
