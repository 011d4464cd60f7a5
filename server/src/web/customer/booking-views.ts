import type { Locale } from '../../domain/locale.ts';
import type { SaleState } from '../../domain/sale-state.ts';
import { bookingText } from '../../i18n/booking.ts';
import { paymentPagesText } from '../../i18n/payment-pages.ts';
import {
  type BookingDescription,
  formatInstant,
  listVoucherRows,
} from '../../modules/sales/describe-booking.ts';
import { describeRefund } from '../../modules/sales/mail-refund-notice.ts';
import type { Booking } from '../../modules/sales/read-booking.ts';
import { renderVoucherQr } from '../../modules/sales/voucher-files.ts';

export interface ViewContext {
  booking: Booking;
  description: BookingDescription;
  /** The sale's effective state. */
  state: SaleState;
  locale: Locale;
}

/** A template in templates/customer and its values. With `isPolling` the page watches the state. */
export interface BookingView {
  template: 'payment' | 'payment-status' | 'voucher';
  isPolling?: boolean;
  values: object;
}

function buildVoucherHeading({ booking, description, state, locale }: ViewContext) {
  const text = paymentPagesText[locale];
  const { checkedInAt } = booking.sale;
  if (checkedInAt) {
    return {
      title: text.checkedInTitle(description.customerFirstName),
      message: text.checkedInMessage(formatInstant(checkedInAt, locale)),
      iconName: 'checkmarkDone',
      badgeColor: 'green',
    };
  }
  if (state === 'no_show') {
    const { noShowTitle: title, noShowMessage: message } = text;
    return { title, message, iconName: 'alert', badgeColor: 'orange' };
  }
  return {
    title: bookingText[locale].booked(description.customerFirstName),
    message: bookingText[locale].showCode,
    iconName: 'checkmark',
    badgeColor: 'green',
  };
}

async function buildVoucherView(context: ViewContext, qrPayload: string, paidAt: Date) {
  const { description, state, locale } = context;
  const qrImage = state === 'paid' ? await renderVoucherQr(qrPayload) : undefined;
  return {
    template: 'voucher' as const,
    values: {
      heading: buildVoucherHeading(context),
      qrUrl: qrImage && `data:image/png;base64,${qrImage.toString('base64')}`,
      rows: listVoucherRows(description, locale, description.date),
      paidAt: formatInstant(paidAt, locale),
    },
  };
}

/** What the payment link shows. */
export async function buildLinkView(context: ViewContext): Promise<BookingView> {
  const { booking, description, state, locale } = context;
  const { sale, voucher, refund } = booking;
  const text = paymentPagesText[locale];

  if (refund) {
    const heading = { ...describeRefund(refund, locale), iconName: 'arrowUndo' };
    return { template: 'payment-status', values: { heading } };
  }
  if (voucher && sale.paidAt) return buildVoucherView(context, voucher.qrPayload, sale.paidAt);
  if (state === 'awaiting_payment') {
    const expiresAt = formatInstant(sale.expiresAt, locale);
    return { template: 'payment', isPolling: true, values: { expiresAt } };
  }

  const isExpired = state === 'expired';
  const heading = {
    title: isExpired ? text.expiredTitle : text.cancelledTitle,
    message: text.askForNewLink(description.sellerFirstName),
    iconName: isExpired ? 'time' : 'close',
    badgeColor: 'orange',
  };
  // Until its intent is final, an expired sale may turn out to have been paid in time.
  const isPolling = isExpired && sale.intentSyncDueAt !== null;
  return { template: 'payment-status', isPolling, values: { heading } };
}

/** What the return page shows while the gateway has not confirmed the payment. */
export function buildProcessingView({ locale }: ViewContext): BookingView {
  const { processingTitle: title, processingMessage: message } = paymentPagesText[locale];
  return {
    template: 'payment-status',
    isPolling: true,
    values: { heading: { title, message }, isProcessing: true },
  };
}
