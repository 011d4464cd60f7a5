import { z } from 'zod';
import type { Operator } from '../../../db/schema/operators.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { formatMoney } from '../../../domain/money.ts';
import { idParamsSchema } from '../../../http/field-schemas.ts';
import { getOperatorProduct } from '../../../modules/catalog/get-product.ts';
import { checkInSale } from '../../../modules/check-in/check-in-sale.ts';
import { canReadManifest } from '../../../modules/check-in/get-manifest.ts';
import { getOperatorSale, type OperatorSale } from '../../../modules/check-in/get-operator-sale.ts';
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
import { type Confirmation, createConfirmView } from '../blocks.ts';
import { definePage, type OperatorContext, type Redirect } from '../define-page.ts';
import { readFlag } from '../form-values.ts';
import { parseForm } from '../parse-form.ts';
import type { Block, View } from '../view.ts';
import {
  buildBookingsUrl,
  createDepartureFields,
  describeBooking,
  toSaleStatus,
} from './booking-parts.ts';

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
    isUnusual: isAnotherDate,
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

/** An admin's form that changes one sale and returns to it. */
function defineSaleChangePage<Schema extends z.ZodType>(change: {
  name: string;
  schema: Schema;
  applyChange(
    dependencies: Dependencies,
    operator: Operator,
    saleId: string,
    input: z.output<Schema>,
  ): Promise<unknown>;
  notice: Redirect['notice'];
  createConfirmation(
    context: OperatorContext,
    sale: OperatorSale,
  ): Promise<Omit<Confirmation, 'backUrl'>>;
}) {
  return definePage({
    path: `/sales/:id/${change.name}`,
    access: 'admin',
    params: idParamsSchema,
    render: async (context) => {
      const sale = await getOperatorSale(context.dependencies, context.params.id, context.locale);
      return createConfirmView({
        ...(await change.createConfirmation(context, sale)),
        summary: createSummary(context, sale),
        backUrl: `/console/sales/${sale.id}`,
      });
    },
    submit: async ({ dependencies, operator, params, form }) => {
      await change.applyChange(dependencies, operator, params.id, parseForm(change.schema, form));
      return { redirectUrl: `/console/sales/${params.id}`, notice: change.notice };
    },
  });
}

const reschedulePage = defineSaleChangePage({
  name: 'reschedule',
  schema: departureSchema,
  applyChange: rescheduleSale,
  notice: 'rescheduled',
  createConfirmation: async (context, sale) => {
    const { reschedule } = context.text.sales;
    const { slots } = await getOperatorProduct(context.dependencies, sale.productId);
    return {
      ...reschedule,
      fields: createDepartureFields(context, slots, sale),
      submitLabel: reschedule.action,
    };
  },
});

const refundPage = defineSaleChangePage({
  name: 'refund',
  schema: refundSchema,
  applyChange: refundSale,
  notice: 'refunded',
  createConfirmation: async ({ text }, sale) => ({
    ...text.sales.refund,
    fields: [{ name: 'reason', control: 'textarea', label: text.common.reason }],
    submitLabel: `${text.sales.refund.action} ${formatMoney(sale.totalMxn)} MXN`,
    isDestructive: true,
  }),
});

const resendVoucherPage = defineSaleChangePage({
  name: 'resend-voucher',
  schema: voucherResendSchema,
  applyChange: resendSaleVoucher,
  notice: 'voucherQueued',
  createConfirmation: async ({ text }, sale) => ({
    ...text.sales.resend,
    fields: [
      {
        name: 'customerEmail',
        control: 'email',
        label: text.common.email,
        value: sale.customerEmail,
      },
    ],
    submitLabel: text.sales.resend.action,
  }),
});

export const saleActionPages = [
  checkInPage,
  noShowPage,
  reschedulePage,
  refundPage,
  resendVoucherPage,
];
