import type { SaleState } from '../../../domain/sale-state.ts';
import { formatBookingCode } from '../../../domain/text.ts';
import { getCatalog } from '../../../modules/catalog/catalog-cache.ts';
import type { ManifestQuery } from '../../../modules/check-in/schemas.ts';
import type { Booking } from '../../../modules/check-in/select-bookings.ts';
import type { BaseContext } from '../define-page.ts';
import { toStatus } from '../status-values.ts';
import type { Field, RichValue, Value } from '../view.ts';

export function toSaleStatus({ text }: BaseContext, state: SaleState): RichValue {
  const status = toStatus(text.sales.states, state);
  // Green marks a commission that is earned, which a sale's payment alone does not do.
  return state === 'paid' ? { ...status, tone: 'primary' } : status;
}

export function describeBooking(
  { text, format }: BaseContext,
  booking: Booking,
): [string, Value][] {
  return [
    [text.sales.customer, booking.customerName],
    [text.sales.party, format.party(booking)],
    [text.sales.product, booking.productName],
    [text.sales.departure, format.departure(booking)],
    [text.sales.code, formatBookingCode(booking.code)],
  ];
}

export function buildBookingsUrl({ date = '', productId = '', slot = '' }: ManifestQuery): string {
  return `/console/manifest/bookings?${new URLSearchParams({ date, productId, slot })}`;
}

/** A select of the active products, by name. */
export async function createProductField(
  { dependencies, locale }: BaseContext,
  field: { label: string; blankLabel: string; value?: string },
): Promise<Field> {
  const { localizedProducts } = await getCatalog(dependencies);
  const collator = new Intl.Collator(locale);
  const options = localizedProducts[locale]
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => collator.compare(first.label, second.label));
  return {
    name: 'productId',
    control: 'select',
    label: field.label,
    value: field.value,
    options: [{ value: '', label: field.blankLabel }, ...options],
  };
}

/** The date and slot of a departure of a product with `slots`. */
export function createDepartureFields(
  { text, today }: BaseContext,
  slots: string[],
  departure: { date?: string; slot?: string },
): Field[] {
  return [
    {
      name: 'date',
      control: 'date',
      label: text.sales.newDate,
      value: departure.date,
      columnSpan: 3,
      attributes: { min: today },
    },
    {
      name: 'slot',
      control: 'select',
      label: text.sales.newSlot,
      value: departure.slot,
      columnSpan: 3,
      options: slots.map((slot) => ({ value: slot, label: slot })),
    },
  ];
}
