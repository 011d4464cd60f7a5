import { z } from 'zod';
import { formatMoney } from '../../../domain/money.ts';
import { idParamsSchema } from '../../../http/field-schemas.ts';
import { getOperatorProduct } from '../../../modules/catalog/get-product.ts';
import { checkInSale } from '../../../modules/check-in/check-in-sale.ts';
import { canReadManifest } from '../../../modules/check-in/get-manifest.ts';
import { getOperatorSale } from '../../../modules/check-in/get-operator-sale.ts';
import { markNoShow } from '../../../modules/check-in/mark-no-show.ts';
import { refundSale } from '../../../modules/check-in/refund-sale.ts';
import { rescheduleSale } from '../../../modules/check-in/reschedule-sale.ts';
import { resendSaleVoucher } from '../../../modules/check-in/resend-sale-voucher.ts';
import {
  departureSchema,
  refundSchema,
  voucherResendSchema,
} from '../../../modules/check-in/schemas.ts';
import { type Booking, getBooking } from '../../../modules/check-in/select-bookings.ts';
import { createConfirmView } from '../blocks.ts';
import { definePage, type OperatorContext } from '../define-page.ts';
import { parseForm, readFlag } from '../form-values.ts';
import type { Block, View } from '../view.ts';
import {
  buildBookingsUrl,
  createDepartureFields,
  describeBooking,
  toSaleStatus,
} from './shared-parts.ts';

const originQuerySchema = z.object({ from: z.literal('manifest').optional() });
type AttendanceContext = OperatorContext & { params: { id: string }; query: { from?: 'manifest' } };

function createSummary(context: OperatorContext, booking: Booking): Block {
  const status = toSaleStatus(context, booking.state);
  return {
    type: 'details',
    rows: [...describeBooking(context, booking), [context.text.common.status, status]],
  };
}

function getReturnUrl({ operator, query, today }: AttendanceContext, booking: Booking): string {
  if (operator.role === 'admin' && !query.from) return `/console/sales/${booking.id}`;
  return canReadManifest(operator, booking.date, today)
    ? buildBookingsUrl(booking)
    : '/console/manifest';
}

/** Confirming the page's warning about another date is what sets `allowDateMismatch`. */
async function renderAttendance(
  context: AttendanceContext,
  name: 'checkIn' | 'noShow',
): Promise<View> {
  const { dependencies, locale, text, format, today, params } = context;
  const booking = await getBooking(dependencies, params.id, locale);
  const isAnotherDate = booking.date !== today;
  const { title, warning, action } = text.sales[name];
  return createConfirmView({
    title,
    summary: createSummary(context, booking),
    warning: isAnotherDate
      ? `${text.sales.anotherDate(format.date(booking.date))} ${warning}`
      : warning,
    fields: [{ name: 'allowDateMismatch', control: 'hidden', value: String(isAnotherDate) }],
    submitLabel: action,
    isDestructive: name === 'noShow',
    backUrl: getReturnUrl(context, booking),
  });
}

const checkInPage = definePage({
  path: '/sales/:id/check-in',
  access: 'scanner',
  params: idParamsSchema,
  query: originQuerySchema,
  render: (context) => renderAttendance(context, 'checkIn'),
  submit: async (context) => {
    const { dependencies, operator, locale, params, form } = context;
    const booking = await getBooking(dependencies, params.id, locale);
    const allowDateMismatch = readFlag(form, 'allowDateMismatch');
    await checkInSale(dependencies, operator, { bookingCode: booking.code, allowDateMismatch });
    return { redirectUrl: getReturnUrl(context, booking), notice: 'checkedIn' };
  },
});

const noShowPage = definePage({
  path: '/sales/:id/no-show',
  access: 'scanner',
  params: idParamsSchema,
  query: originQuerySchema,
  render: (context) => renderAttendance(context, 'noShow'),
  submit: async (context) => {
    const { dependencies, operator, locale, params, form } = context;
    const allowDateMismatch = readFlag(form, 'allowDateMismatch');
    await markNoShow(dependencies, operator, params.id, { allowDateMismatch });
    const booking = await getBooking(dependencies, params.id, locale);
    return { redirectUrl: getReturnUrl(context, booking), notice: 'noShowMarked' };
  },
});

const reschedulePage = definePage({
  path: '/sales/:id/reschedule',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const { dependencies, locale, text, params } = context;
    const booking = await getBooking(dependencies, params.id, locale);
    const product = await getOperatorProduct(dependencies, booking.productId);
    return createConfirmView({
      ...text.sales.reschedule,
      summary: createSummary(context, booking),
      fields: createDepartureFields(context, product.slots, booking),
      submitLabel: text.sales.reschedule.action,
      backUrl: `/console/sales/${params.id}`,
    });
  },
  submit: async ({ dependencies, operator, params, form }) => {
    await rescheduleSale(dependencies, operator, params.id, parseForm(departureSchema, form));
    return { redirectUrl: `/console/sales/${params.id}`, notice: 'rescheduled' };
  },
});

const refundPage = definePage({
  path: '/sales/:id/refund',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const { dependencies, locale, text, params } = context;
    const sale = await getOperatorSale(dependencies, params.id, locale);
    return createConfirmView({
      ...text.sales.refund,
      summary: createSummary(context, sale),
      fields: [{ name: 'reason', control: 'textarea', label: text.common.reason }],
      submitLabel: `${text.sales.refund.action} ${formatMoney(sale.totalMxn)} MXN`,
      isDestructive: true,
      backUrl: `/console/sales/${params.id}`,
    });
  },
  submit: async ({ dependencies, operator, params, form }) => {
    await refundSale(dependencies, operator, params.id, parseForm(refundSchema, form));
    return { redirectUrl: `/console/sales/${params.id}`, notice: 'refunded' };
  },
});

const resendVoucherPage = definePage({
  path: '/sales/:id/resend-voucher',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const { dependencies, locale, text, params } = context;
    const sale = await getOperatorSale(dependencies, params.id, locale);
    return createConfirmView({
      ...text.sales.resend,
      summary: createSummary(context, sale),
      fields: [
        {
          name: 'customerEmail',
          control: 'email',
          label: text.common.email,
          value: sale.customerEmail,
        },
      ],
      submitLabel: text.sales.resend.action,
      backUrl: `/console/sales/${params.id}`,
    });
  },
  submit: async ({ dependencies, operator, params, form }) => {
    await resendSaleVoucher(
      dependencies,
      operator,
      params.id,
      parseForm(voucherResendSchema, form),
    );
    return { redirectUrl: `/console/sales/${params.id}`, notice: 'voucherQueued' };
  },
});

export const saleActionPages = [
  checkInPage,
  noShowPage,
  reschedulePage,
  refundPage,
  resendVoucherPage,
];
