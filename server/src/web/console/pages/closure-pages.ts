import { z } from 'zod';
import { addDays } from '../../../domain/calendar.ts';
import { formatMoney } from '../../../domain/money.ts';
import { getOperatorProduct } from '../../../modules/catalog/get-product.ts';
import { reopenSlot } from '../../../modules/catalog/reopen-slot.ts';
import { closeDeparture } from '../../../modules/check-in/close-departure.ts';
import { previewClosure } from '../../../modules/check-in/preview-closure.ts';
import {
  closureSchema,
  departureSchema,
  manifestQuerySchema,
  productDepartureSchema,
} from '../../../modules/check-in/schemas.ts';
import { createConfirmView, createDateFilterField, createOptions } from '../blocks.ts';
import { definePage } from '../define-page.ts';
import { parseForm } from '../parse-form.ts';
import type { Field } from '../view.ts';
import { buildBookingsUrl, createDepartureFields, createProductField } from './booking-parts.ts';

const chooseDeparturePage = definePage({
  path: '/manifest/choose',
  access: 'admin',
  query: manifestQuerySchema,
  render: async (context) => {
    const { dependencies, text, format, today, query } = context;
    const { productId, date = today } = query;
    const productField = await createProductField(context, {
      label: text.sales.product,
      blankLabel: text.manifest.chooseProduct,
      value: productId,
    });
    const product = productId ? await getOperatorProduct(dependencies, productId) : undefined;
    return {
      title: text.manifest.closeDeparture,
      subtitle: text.manifest.chooseSubtitle,
      backUrl: `/console/manifest?date=${date}`,
      isNarrow: true,
      blocks: [
        { type: 'filters', fields: [productField, createDateFilterField(text.common.date, date)] },
        product && {
          type: 'links',
          items: product.slots.map((slot) => ({
            label: format.departure({ date, slot }),
            href: `/console/manifest/close?${new URLSearchParams({ productId: product.id, date, slot })}`,
            iconName: 'time',
          })),
        },
      ],
    };
  },
});

const closePage = definePage({
  path: '/manifest/close',
  access: 'admin',
  query: productDepartureSchema,
  render: async (context) => {
    const { dependencies, locale, text, format, query } = context;
    const { close } = text.manifest;
    const closure = await previewClosure(dependencies.db, query);
    const nextDay = { date: addDays(query.date, 1), slot: query.slot };
    const paidSaleFields: Field[] = [
      {
        name: 'resolution',
        control: 'radios',
        label: close.resolution,
        options: createOptions(close.resolutions),
      },
      ...createDepartureFields(context, closure.product.slots, nextDay),
    ];
    // Without a choice on the form, a sale that is paid in the meantime is refunded.
    const refundField: Field = { name: 'resolution', control: 'hidden', value: 'refund' };
    return createConfirmView({
      title: close.title,
      summary: {
        type: 'details',
        rows: [
          [text.sales.product, closure.product.name[locale]],
          [text.sales.departure, format.departure(query)],
          [close.paidSales, `${closure.paidCount} · ${formatMoney(closure.paidMxn)} MXN`],
          [close.unpaidSales, closure.unpaidCount],
        ],
      },
      warning: closure.isClosed ? close.alreadyClosed : close.warning,
      fields: [
        ...(closure.paidCount > 0 ? paidSaleFields : [refundField]),
        { name: 'reason', control: 'textarea', label: text.common.reason },
      ],
      submitLabel: close.action,
      isDestructive: true,
      backUrl: `/console/manifest?date=${query.date}`,
    });
  },
  submit: async ({ dependencies, operator, query, form }) => {
    const { resolution } = parseForm(z.object({ resolution: z.enum(['move', 'refund']) }), form);
    const moveTo = resolution === 'move' ? parseForm(departureSchema, form) : undefined;
    const closure = parseForm(closureSchema, { ...query, reason: form.reason, moveTo });
    await closeDeparture(dependencies, operator, closure);
    return { redirectUrl: `/console/manifest?date=${query.date}`, notice: 'departureClosed' };
  },
});

const reopenPage = definePage({
  path: '/manifest/reopen',
  access: 'admin',
  query: productDepartureSchema,
  render: async ({ dependencies, locale, text, format, query }) => {
    const product = await getOperatorProduct(dependencies, query.productId);
    return createConfirmView({
      ...text.manifest.reopen,
      summary: {
        type: 'details',
        rows: [
          [text.sales.product, product.name[locale]],
          [text.sales.departure, format.departure(query)],
        ],
      },
      submitLabel: text.manifest.reopen.action,
      backUrl: buildBookingsUrl(query),
    });
  },
  submit: async ({ dependencies, operator, query }) => {
    await reopenSlot(dependencies, operator, query);
    return { redirectUrl: `/console/manifest?date=${query.date}`, notice: 'departureReopened' };
  },
});

export const closurePages = [chooseDeparturePage, closePage, reopenPage];
