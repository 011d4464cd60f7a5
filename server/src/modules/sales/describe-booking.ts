import type { Config } from '../../config.ts';
import { toCancunDate, toCancunTime } from '../../domain/calendar.ts';
import { formatDate } from '../../domain/date-format.ts';
import type { Locale } from '../../domain/locale.ts';
import { formatCustomerMoney } from '../../domain/money.ts';
import { buildWhatsAppUrl } from '../../domain/phone.ts';
import { buildMapUrl } from '../../domain/product.ts';
import { capitalizeText, formatBookingCode, getFirstName } from '../../domain/text.ts';
import { bookingText } from '../../i18n/booking.ts';
import { formatSupportPhone } from '../../rendering/format-support-phone.ts';
import type { Booking } from './read-booking.ts';
import { buildPaymentLinkUrl } from './sale-links.ts';

export function formatInstant(instant: Date, locale: Locale): string {
  return `${formatDate(toCancunDate(instant), locale, 'weekdayDayMonth')}, ${toCancunTime(instant)}`;
}

/** The only source of what a customer's page or mail says about a sale. It has no commission. */
export function describeBooking(config: Config, booking: Booking, locale: Locale) {
  const { sale, product, sellerName } = booking;
  const text = bookingText[locale];
  const code = formatBookingCode(sale.code);
  const travellers = [
    { label: text.adults(sale.adults), count: sale.adults, priceMxn: sale.priceAdultMxn },
    { label: text.children(sale.children), count: sale.children, priceMxn: sale.priceChildMxn },
  ].filter(({ count }) => count > 0);

  return {
    code,
    productName: product.name[locale],
    customerName: sale.customerName,
    customerFirstName: getFirstName(sale.customerName),
    sellerFirstName: getFirstName(sellerName),
    date: capitalizeText(formatDate(sale.date, locale, 'weekdayDayMonthYear')),
    longDate: formatDate(sale.date, locale, 'long'),
    time: text.cancunTime(sale.slot),
    party: travellers.map(({ label }) => label).join(', '),
    priceLines: travellers.map(({ label, count, priceMxn }) => ({
      label: `${label} × ${formatCustomerMoney(priceMxn)}`,
      amount: formatCustomerMoney(count * priceMxn),
    })),
    total: formatCustomerMoney(sale.totalMxn),
    // A customer who is picked up must not also be sent to the meeting point.
    location: sale.pickupLocation
      ? { label: text.pickupAt, name: sale.pickupLocation, mapUrl: null }
      : {
          label: text.meetAt,
          name: product.meetingPoint[locale],
          mapUrl: buildMapUrl(product),
        },
    flightNumber: sale.flightNumber,
    instructions: product.instructions?.[locale] ?? text.defaultInstructions,
    whatToBring: product.whatToBring.map((item) => item[locale]),
    cancellationPolicy: product.cancellationPolicy?.[locale] ?? text.defaultCancellationPolicy,
    linkUrl: buildPaymentLinkUrl(config, sale),
    mailFooter: text.mailFooter(config.OPERATOR_NAME, formatSupportPhone(config)),
    supportUrl: buildWhatsAppUrl(config.SUPPORT_PHONE, text.supportGreeting(code)),
  };
}
export type BookingDescription = ReturnType<typeof describeBooking>;

/** The labelled facts of a voucher, in the order in which its page and its mail list them. */
export function listVoucherRows(description: BookingDescription, locale: Locale, date: string) {
  const { time, customerName, party, location, flightNumber } = description;
  const text = bookingText[locale];
  return [
    { label: text.date, value: date },
    { label: text.time, value: time },
    { label: text.name, value: customerName },
    { label: text.guests, value: party },
    { label: location.label, value: location.name },
    ...(flightNumber ? [{ label: text.flight, value: flightNumber }] : []),
  ];
}
